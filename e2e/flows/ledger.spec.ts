import type { Page } from '@playwright/test';

import {
  createActiveCommittee,
  expect,
  getRecords,
  importCommittee,
  setLocale,
  setOffline,
  test,
} from '../support';
import { createCommitteeWithEveryState } from '../support/ledger';
import { createMemberNames } from '../support/members';

async function exportRegister(page: Page, format: 'PDF' | 'Spreadsheet') {
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: format }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return (await getRecords(page)).sharedFiles.at(-1)?.text ?? '';
}

test('names stay text in both exports', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, {
    name: 'عید کمیٹی',
    members: ['=1+1', '<b>Ali</b>'],
  });
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  const csv = await exportRegister(page, 'Spreadsheet');
  expect(csv).toMatch(/^\uFEFF.*عید کمیٹی/);
  expect(csv).toContain("'=1+1");

  const html = await exportRegister(page, 'PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await expect(printPage.getByRole('heading', { name: 'عید کمیٹی' })).toBeVisible();
  await expect(printPage.getByRole('cell', { name: '<b>Ali</b>' })).toHaveCount(2);
});

test('the register, a statement and both exports agree to the paisa', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createCommitteeWithEveryState(admin);
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await expect(page.getByTestId('total-collected')).toContainText('Rs 324,000.05');
  const csv = await exportRegister(page, 'Spreadsheet');
  expect(csv).toContain('324000.05');
  expect(csv).toMatch(/Zara Sheikh.*34000\.05.*65999\.95/);
  expect(await exportRegister(page, 'PDF')).toMatch(
    /324,000\.05.*Zara Sheikh.*34,000\.05.*65,999\.95/s,
  );

  await page.getByRole('button', { name: 'Statement of Zara Sheikh' }).click();
  await expect(page.getByTestId('total-paid')).toContainText('Rs 34,000.05');
  await expect(page.getByTestId('total-remaining')).toContainText('Rs 65,999.95');
});

test('the PDF is exported without a connection', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createActiveCommittee(admin, { members: ['Bilal Ahmed'] });
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);
  await expect(page.getByTestId('total-collected')).toBeVisible();

  await setOffline(page, true);

  expect(await exportRegister(page, 'PDF')).toContain('Bilal Ahmed');
});

test('the creditor settles a cover from the register', async ({ signUp, openApp }) => {
  const admin = await signUp('Ayesha Khan');
  const committee = await createCommitteeWithEveryState(admin);
  const page = await openApp(admin, `/committees/${committee.id}/ledger`);

  await page.getByRole('radio', { name: 'Covers · 1' }).click();
  await page.getByRole('button', { name: 'Settle what Farah Iqbal owes Ayesha Khan' }).click();
  await page.getByRole('button', { name: 'Mark as settled' }).click();

  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
});

for (const locale of ['en', 'ur'] as const) {
  test(`the last cell of 50 by 50 lines up with its headers (${locale})`, async ({
    signUp,
    openApp,
  }) => {
    const admin = await signUp('Ayesha Khan');
    const committee = await importCommittee(admin, {
      currentRound: 24,
      members: [...createMemberNames(48), 'Yasmin'],
    });
    const page = await openApp(admin, `/committees/${committee.id}/ledger`);
    await expect(page.getByTestId('total-collected')).toBeVisible();
    await setLocale(page, locale);
    await expect(page.getByTestId('round-header-24')).toBeInViewport();

    await page
      .getByTestId('ledger-rows')
      .evaluate((element) => (element.scrollTop = element.scrollHeight));
    await page
      .getByTestId('ledger-columns')
      .evaluate((element) => (element.scrollLeft = element.scrollWidth));

    const cell = page.getByRole('button', { name: /Yasmin.* 50:/ });
    const header = page.getByTestId('round-header-50');
    await expect(cell).toBeInViewport();
    await expect(header).toBeInViewport();
    await expect(page.getByText('Yasmin')).toBeInViewport();
    expect((await header.boundingBox())?.x).toBe((await cell.boundingBox())?.x);
  });
}
