import { captureScreen, expect, failRequests, test } from '../support';
import { enterLatestCode, requestCode } from '../support/signIn';

test('sign-in, code and profile step', async ({ openApp, server }) => {
  const page = await openApp(null);
  await captureScreen(page, 'auth/sign-in');

  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox').fill('ayesha@');
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'auth/sign-in-invalid');

  await requestCode(page, '300 1234567');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('482');
  await captureScreen(page, 'auth/code');

  const restoreRequests = await failRequests(page, /verify$/);
  await enterLatestCode(page, server);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/code-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('عائشہ خان');
  await captureScreen(page, 'auth/profile-setup');
});

test('sign-in from an invite link', async ({ openApp }) => {
  const page = await openApp(null, '/join/K7M4QX');
  await expect(page.getByText('Sign in to join.')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-invited');
});
