import { expect, getDate, pickDateTime, test } from '../support';
import { fillField, fillRoster, fillTerms, pressButton } from '../support/wizard';

test('10. Bring in an existing committee', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'));

  await pressButton(page, /^Bring in existing/);
  await fillTerms(page);
  await pressButton(page, 'Continue');
  await fillRoster(page);
  await pressButton(page, 'Continue');
  await fillField(page, 'Current round', '4');
  await pressButton(page, /^Round 4 is due on/);
  await pickDateTime(page, getDate(5));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Bring in committee');

  await expect(page.getByRole('img', { name: 'Round 4 of 10' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'onboarded' })).toHaveText([
    /Paid.*Round 1 /,
    /Paid.*Round 2 /,
    /Paid.*Round 3 /,
  ]);
  await expect(page.getByRole('button', { name: 'Round 4 · now' })).toContainText(
    "Sana Malik's turn",
  );
});
