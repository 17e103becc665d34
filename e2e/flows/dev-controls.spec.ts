import { expect, t, test } from '../support';

test.use({ isSeeded: true });

test('test logins switch between seeded users', async ({ openApp }) => {
  const page = await openApp(null, '/', { hideControls: false });

  for (const name of ['Ayesha', 'Bilal', 'Ayesha']) {
    await page.getByRole('button', { name, exact: true }).click();
    await expect(page.getByText('Test logins')).toBeHidden();
    await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
    await expect(page.getByText(`${name.toLowerCase()}@example.com`)).toBeVisible();
    await page.getByRole('button', { name: 'Dev controls' }).click();
  }
});

test('the controls show the latest sign-in code', async ({ server, signIn, openApp }) => {
  const page = await openApp(null, '/', { hideControls: false });

  await signIn('new@example.com');

  await expect(page.getByText(await server.getSignInCode('new@example.com'))).toBeVisible();
});
