import path from 'node:path';

import type { Page } from '@playwright/test';

import { LOCALES } from '../../frontend/src/i18n/locale';
import { setLocale } from './device';
import { ROOT_DIRECTORY } from './environment';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LAYOUT_DELAY_MS = 150;

const ALL_VARIANTS = LOCALES.flatMap((locale) =>
  [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({ locale, colorScheme, viewport })),
  ),
);

type Variant = (typeof ALL_VARIANTS)[number];

const DEFAULT_VARIANT: Variant = { locale: 'en', colorScheme: 'light', viewport: REGULAR_VIEWPORT };
const VARIANT_FILTER = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

async function applyVariant(page: Page, { locale, colorScheme, viewport }: Variant) {
  await page.setViewportSize(viewport);
  await setLocale(page, locale);
  // react-native-web misses a colour scheme change that occurs during another render.
  await waitForRender(page);
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
}

async function waitForRender(page: Page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(() => document.fonts.ready);
}

/** Saves the current state as `screenshots/<name>.<locale>-<scheme>-<width>.png` per variant. */
export async function captureScreen(page: Page, name: string) {
  for (const variant of ALL_VARIANTS) {
    const variantName = `${variant.locale}-${variant.colorScheme}-${variant.viewport.width}`;
    if (!VARIANT_FILTER.test(variantName)) continue;
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variantName}.png`),
      animations: 'disabled',
      // A phone draws no focus ring.
      style: ':focus { outline: none !important; }',
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
