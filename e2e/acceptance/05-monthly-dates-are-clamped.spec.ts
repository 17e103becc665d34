import { createDraftCommittee, expect, test } from '../support';
import { pressButton, ROSTER } from '../support/wizard';

test('5. Monthly dates are clamped', async ({ signUp, openApp }) => {
  const year = new Date().getFullYear() + 1;
  const lastDayOfFebruary = new Date(year, 2, 0).getDate();
  const admin = await signUp('Ayesha Khan');
  const { id } = await createDraftCommittee(admin, {
    startDate: `${year}-01-31`,
    members: ROSTER.slice(1, 3),
  });
  const page = await openApp(admin, `/committees/${id}`);

  await pressButton(page, 'Start committee');
  await pressButton(page, 'Start now');

  await expect(page.getByText(`Round 2 · ${lastDayOfFebruary} Feb`)).toBeVisible();
  await expect(page.getByText('Round 3 · 31 Mar')).toBeVisible();
});
