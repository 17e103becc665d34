import { createActiveCommittee, expect, getContribution, submitProof, test } from '../support';
import { getContributionRow, getRoundPath } from '../support/rounds';
import { fillField, pressButton } from '../support/wizard';

test('7. Reject a proof', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await createActiveCommittee(admin, { members: [member, 'Sana Malik'] });
  await submitProof(member, await getContribution(member, committee));
  const adminPage = await openApp(admin, getRoundPath(committee));
  await pressButton(adminPage, 'Review 1 proof');
  await pressButton(adminPage, 'Reject');

  await pressButton(adminPage, 'Reject proof');

  await expect(adminPage.getByRole('alert')).toHaveText('Give a reason');
  expect((await getContribution(member, committee)).state).toBe('submitted');

  await fillField(adminPage, 'Reason', 'This receipt is from last month');
  await pressButton(adminPage, 'Reject proof');

  await expect(getContributionRow(adminPage, 'Bilal Ahmed')).toContainText('Rejected');
  const memberRow = getContributionRow(
    await openApp(member, getRoundPath(committee)),
    'Bilal Ahmed',
  );
  await expect(memberRow).toContainText('Rejected');
  await expect(memberRow).toContainText('This receipt is from last month');
});
