import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_URL } from './e2e/support/environment';

export default defineConfig({
  globalSetup: './e2e/support/buildServer.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Hinting rounds glyph widths, which a phone does not.
      args: ['--font-render-hinting=none'],
      // Chromium's sandbox does not start as root.
      chromiumSandbox: process.getuid?.() !== 0,
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmark', testDir: 'e2e/benchmark', fullyParallel: false, timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: {
    command: 'npm run export --workspace dev && node e2e/support/servePreview.mjs',
    env: { PREVIEW_URL },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
