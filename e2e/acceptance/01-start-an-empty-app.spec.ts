import { expect, test } from '../support';
import { enterLatestCode, requestCode } from '../support/signIn';

test('1. Start an empty app', async ({ openApp, server }) => {
  const page = await openApp(null);

  await requestCode(page, '0300-1234567');
  await enterLatestCode(page, server);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ayesha Khan');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Salaam, Ayesha')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No committees yet' })).toBeVisible();
  for (const name of ['Create', 'Bring in existing', 'Join']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
});
