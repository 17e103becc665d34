import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewRecords } from '../../dev/browser/preview';
import type { Locale } from '../../frontend/src/api/schema';
import { isRTLLocale } from '../../frontend/src/i18n/locale';
import type { NotificationData } from '../../frontend/src/services/types';
import { RECEIPT_PATH } from './environment';

/** Returns what the app has shared, printed, scheduled and requested. */
export function getRecords(page: Page): Promise<PreviewRecords> {
  return page.evaluate(() => window.preview.getRecords());
}

/** Presses `button`, which opens the camera or the gallery, and picks the image at `imagePath`. */
export async function pickImage(button: Locator, imagePath = RECEIPT_PATH) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(imagePath);
}

/** Enters `value` (YYYY-MM-DD or HH:mm) in the open date or time picker and confirms it. */
export async function pickDateTime(page: Page, value: string) {
  const input = page.getByTestId('date-time-picker');
  await input.fill(value);
  await input.press('Enter');
  await expect(input).toBeHidden();
}

export async function scanQrCode(page: Page, text: string) {
  await expect(page.getByTestId('qr-scanner')).toBeAttached();
  await page.evaluate((value) => window.preview.scanQrCode(value), text);
}

export function openNotification(page: Page, data: NotificationData) {
  return page.evaluate((value) => window.preview.openNotification(value), data);
}

export async function setLocale(page: Page, locale: Locale) {
  const root = page.getByTestId('preview-root');
  await expect(root).toBeAttached();
  await page.evaluate((value) => window.preview.setLocale(value), locale);
  await expect(root).toHaveAttribute('dir', isRTLLocale(locale) ? 'rtl' : 'ltr');
}

export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
