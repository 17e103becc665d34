import {
  collectRound,
  createActiveCommittee,
  expect,
  getCommittee,
  getDate,
  test,
} from '../support';
import { getContributionRow, getRoundPath, submitPayoutForm } from '../support/rounds';
import { pressButton } from '../support/wizard';

test('8. Round payout', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, { members: ['Bilal Ahmed', 'Sana Malik'] });
  await collectRound(admin, committee);
  const page = await openApp(admin, getRoundPath(committee));

  await submitPayoutForm(page);

  const { currentRound, rounds } = await getCommittee(admin, committee.id);
  expect(rounds[0]).toMatchObject({ payoutStatus: 'paid', paidOutAt: getDate() });
  expect(currentRound).toBe(2);

  await pressButton(page, /^Round 2 is open/);
  await expect(page.getByRole('heading', { name: 'Round 2 of 3' })).toBeVisible();
  await expect(getContributionRow(page, 'Ayesha Khan')).toContainText('Due');
  await expect(getContributionRow(page, 'Sana Malik')).toContainText('Due');

  await page.goto('/');
  await expect(page.getByTestId('committee-card')).toContainText(/Round 2 of 3.*Due/);
});
