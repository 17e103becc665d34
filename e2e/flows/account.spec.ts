import {
  createActiveCommittee,
  expect,
  getCommittee,
  getData,
  getRecords,
  setOffline,
  test,
} from '../support';
import { waitForPersistedCache } from '../support/proofs';
import { enterLatestCode, requestCode } from '../support/signIn';

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

test('a returning user skips the profile step', async ({ openApp, server, signUp }) => {
  await signUp('Sana Malik', 'sana@example.com');
  await server.setClock(new Date(Date.now() + 60_000));
  const page = await openApp(null);

  await requestCode(page, ' Sana@Example.COM ');
  await enterLatestCode(page, server);

  await expect(page.getByText('Salaam, Sana')).toBeVisible();
});

test('the chosen language survives a restart and reaches the server', async ({
  openApp,
  signUp,
}) => {
  const user = await signUp('Sana Malik');
  const page = await openApp(user, '/profile');

  await page.getByRole('radio', { name: 'اردو' }).click();
  await expect(page.getByRole('heading', { name: 'پروفائل' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'پروفائل' })).toBeVisible();
  await expect.poll(async () => (await getData(user.api.GET('/me'))).locale).toBe('ur');
});

test('signing out revokes the session', async ({ openApp, signUp }) => {
  const user = await signUp('Sana Malik');
  const page = await openApp(user, '/profile');

  await signOut(page);

  await expect(() => expect(user.api.GET('/me')).rejects.toThrow('401')).toPass();
});

test('signing out offline leaves nothing of the account on the device', async ({
  openApp,
  signUp,
}) => {
  const user = await signUp('Sana Malik');
  await createActiveCommittee(await signUp('Ayesha Khan'), { members: [user] });
  const page = await openApp(user);
  await waitForPersistedCache(page, 'payment_reminder');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await setOffline(page, true);

  await signOut(page);
  await page.reload();

  const storageKeys = await page.evaluate(() => Object.keys(localStorage).sort());
  expect(storageKeys).toEqual(['baari.installationId', 'preview:records']);
  expect((await getRecords(page)).scheduledNotifications).toEqual([]);
});

test('deleting an account leaves its slot as name-only', async ({ openApp, signUp }) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Sana Malik');
  const { id } = await createActiveCommittee(admin, { members: [member] });
  const page = await openApp(member, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  const { memberships } = await getCommittee(admin, id);
  expect(memberships[1]).toMatchObject({
    displayName: 'Sana Malik',
    status: 'active',
    userId: null,
  });
});
