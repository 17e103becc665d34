import { captureScreen, createDraftCommittee, expect, test } from '../support';

test('profile and its sheets', async ({ openApp, signUp }) => {
  const user = await signUp('Ayesha Khan', 'ayesha@example.com');
  await user.api.PATCH('/me', { body: { phone: '03001234567' } });
  const page = await openApp(user, '/profile');
  await expect(page.getByText('ayesha@example.com')).toBeVisible();
  await captureScreen(page, 'profile/settings');

  const sheets = { edit: 'Edit profile', 'sign-out': 'Sign out', delete: 'Delete account' };
  for (const [sheetName, buttonName] of Object.entries(sheets)) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, `profile/${sheetName}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'What Baari stores' }).click();
  await captureScreen(page, 'profile/privacy');
});

test('refused account deletion', async ({ openApp, signUp }) => {
  const user = await signUp('Ayesha Khan');
  await createDraftCommittee(user);
  const page = await openApp(user, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile/delete-refused');
});
