import { expect, type Page } from '@playwright/test';

import type { DevServerClient } from '../../dev/devServer';

/** Goes from Sign-in to the code screen. `address` is typed as given. */
export async function requestCode(page: Page, address: string) {
  const isEmail = address.includes('@');
  await page.getByRole('radio', { name: isEmail ? 'E-mail' : 'Phone' }).click();
  await page
    .getByRole('textbox', { name: isEmail ? 'E-mail address' : 'Phone number' })
    .fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
}

export async function enterLatestCode(page: Page, server: DevServerClient) {
  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill((await server.getSignInCode()) ?? '');
}
