import { createActiveCommittee, expect, getCommittee, getData, test } from '../support';
import { enterLatestCode, requestCode } from '../support/signIn';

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

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(() => expect(user.api.GET('/me')).rejects.toThrow('401')).toPass();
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
  expect(memberships[1]).toMatchObject({ displayName: 'Sana Malik', status: 'active' });
  expect(memberships[1]).not.toHaveProperty('userId');
});
