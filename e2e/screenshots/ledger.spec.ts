import path from 'node:path';

import type { Page } from '@playwright/test';

import { LOCALES } from '../../frontend/src/i18n/locale';
import { createTranslator } from '../../frontend/src/i18n/translator';
import {
  captureScreen,
  createDraftCommittee,
  expect,
  failRequests,
  getContribution,
  getDate,
  getRecords,
  importCommittee,
  reviewProof,
  setLocale,
  setOffline,
  stallRequests,
  test,
  withId,
} from '../support';
import { ROOT_DIRECTORY } from '../support/environment';
import { createCommitteeWithEveryState } from '../support/ledger';
import { LARGEST_COMMITTEE, LONG_NAME, URDU_NAMES } from '../support/members';

/** Exports the open register in each language, and saves it as `screenshots/<name>.<locale>.pdf`. */
async function capturePdfs(page: Page, name: string) {
  for (const [index, locale] of LOCALES.entries()) {
    const t = createTranslator(locale);
    await setLocale(page, locale);
    await page.getByRole('button', { name: t('ledger.export.open') }).click();
    await page.getByRole('button', { name: t('ledger.export.pdf') }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    const { printedDocuments } = await getRecords(page);

    // The document needs the preview's origin, from which it loads its fonts.
    const printPage = await page.context().newPage();
    await printPage.route(/\.(js|bundle)/, (route) => route.abort());
    await printPage.goto('/');
    await printPage.setContent(printedDocuments[index]?.html ?? '');
    await printPage.evaluate(() => document.fonts.ready);
    await printPage.pdf({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${locale}.pdf`),
      preferCSSPageSize: true,
    });
    await printPage.close();
  }
  await setLocale(page, 'en');
}

test('Register', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createCommitteeWithEveryState(admin);
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await expect(page.getByTestId('total-collected')).toBeVisible();
  await captureScreen(page, 'ledger/grid');
  await capturePdfs(page, 'ledger/export');

  await page.getByRole('button', { name: 'Statement of Ayesha Khan' }).click();
  await captureScreen(page, 'ledger/statement');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Covers' }).click();
  await captureScreen(page, 'ledger/covers');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Spreadsheet' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'ledger/export-offline');
});

test('Register of a cancelled committee', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createCommitteeWithEveryState(admin);
  await reviewProof(admin, await getContribution(admin, committee, { memberName: 'Bilal Ahmed' }));
  await admin.api.POST('/committees/{id}/cancel', withId(committee.id));
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await expect(page.getByText('Who is owed')).toBeVisible();
  await captureScreen(page, 'ledger/cancelled');

  await page.getByRole('button', { name: 'Zara Sheikh' }).click();
  await captureScreen(page, 'ledger/statement-cancelled');
});

test('Register at the limits', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await importCommittee(admin, {
    ...LARGEST_COMMITTEE,
    frequency: 'weekly',
    startDate: getDate(-23 * 7),
    currentRound: 24,
  });
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await expect(page.getByTestId('total-collected')).toBeVisible();
  await captureScreen(page, 'ledger/grid-largest');
  await capturePdfs(page, 'ledger/export-largest');

  await page.getByRole('button', { name: `Statement of ${LONG_NAME}` }).click();
  await captureScreen(page, 'ledger/statement-largest');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByTestId('ledger-rows').evaluate((element) => (element.scrollTop = 1000));
  await captureScreen(page, 'ledger/grid-scrolled');
});

test('Register with Urdu names', async ({ signUp, openApp }) => {
  const admin = await signUp('عائشہ خان');
  const committee = await importCommittee(admin, { currentRound: 3, members: URDU_NAMES });
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await expect(page.getByTestId('total-collected')).toBeVisible();
  await captureScreen(page, 'ledger/grid-urdu');
});

test('Register without data', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const ledgerPath = `/committees/${(await createDraftCommittee(admin)).id}/ledger`;

  const loadingPage = await openApp(admin, ledgerPath, {
    beforeLoad: (page) => stallRequests(page, /ledger$/),
  });
  await expect(loadingPage.getByRole('heading', { name: 'Register' })).toBeVisible();
  await captureScreen(loadingPage, 'ledger/loading');

  const failingPage = await openApp(admin, ledgerPath, {
    beforeLoad: (page) => failRequests(page, /ledger$/),
  });
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'ledger/error');

  const draftPage = await openApp(admin, ledgerPath);
  await expect(draftPage.getByText('Nothing recorded yet')).toBeVisible();
  await captureScreen(draftPage, 'ledger/draft');
});
