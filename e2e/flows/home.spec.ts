import {
  createActiveCommittee,
  createDraftCommittee,
  expect,
  requestMembership,
  setOffline,
  test,
} from '../support';

test('a member opens a committee offline without having opened it before', async ({
  openApp,
  signUp,
}) => {
  const member = await signUp('Sana Malik');
  await createActiveCommittee(await signUp('Ayesha Khan'), { members: [member] });
  let roundPrefetch;
  const page = await openApp(member, '/', {
    beforeLoad: async (newPage) => {
      roundPrefetch = newPage.waitForEvent('requestfinished', (request) =>
        request.url().includes('/rounds/'),
      );
    },
  });
  await roundPrefetch;

  await setOffline(page, true);
  await page.getByRole('button', { name: /^Family Committee/ }).click();

  await expect(page.getByText("Ayesha Khan's turn")).toBeVisible();
});

test('a user withdraws a join request', async ({ openApp, signUp }) => {
  const user = await signUp('Sana Malik');
  const committee = await createDraftCommittee(await signUp('Ayesha Khan'));
  await requestMembership(user, committee.inviteCode);
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw request' }).click();

  await expect(page.getByRole('heading', { name: 'No committees yet' })).toBeVisible();
});
