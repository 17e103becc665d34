import { expect, test } from '../support';
import { fillField, fillTerms, pressButton } from '../support/wizard';

test('2. Create a committee', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp('Ayesha Khan'));

  await pressButton(page, /^Create/);
  await fillTerms(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await pressButton(page, 'Continue');
  await fillField(page, 'Number of slots', '5');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create committee');

  await expect(page.getByRole('img', { name: 'Round 0 of 5' })).toBeVisible();
  await expect(page.getByText(/^Draft · first due/)).toBeVisible();
  await expect(page.getByText('Rs 50,000', { exact: true })).toBeVisible();
});
