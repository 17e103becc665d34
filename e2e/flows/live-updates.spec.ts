import {
  createActiveCommittee,
  expect,
  getContribution,
  recordCash,
  setOffline,
  submitProof,
  t,
  test,
  waitForLiveUpdates,
} from '../support';

let admin;
let member;
let committee;

test.beforeEach(async ({ signUp }) => {
  admin = await signUp('Ayesha Khan');
  member = await signUp('Bilal Ahmed');
  committee = await createActiveCommittee(admin, { members: [member, 'Nasreen Bibi'] });
});

test("another member's proof appears without a refresh", async ({ openApp }) => {
  await admin.api.POST('/notifications/read', { body: {} });
  const page = await openApp(admin);
  await waitForLiveUpdates(page);

  await submitProof(member, await getContribution(member, committee));

  await expect(page.getByTestId('committee-card')).toContainText('1 to review');
  await expect(page.getByRole('tab', { name: t('common.tabs.inbox') })).toContainText('1');
});

test('a change made while the device was offline appears on reconnection', async ({ openApp }) => {
  const page = await openApp(member);
  const card = page.getByTestId('committee-card');
  await expect(card).toContainText('Due');
  await setOffline(page, true);
  await recordCash(admin, await getContribution(member, committee));

  await setOffline(page, false);

  await expect(card).toContainText('Confirmed');
});

test('a session that is revoked elsewhere ends at once', async ({ openApp }) => {
  const page = await openApp(member);
  await waitForLiveUpdates(page);

  await member.api.POST('/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
