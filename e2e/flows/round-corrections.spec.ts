import type { Page } from '@playwright/test';

import { createActiveCommittee, expect, getRecords, test } from '../support';
import { submitProofForm } from '../support/proofs';
import {
  getContributionRow,
  getRoundPath,
  submitCashForm,
  submitPayoutForm,
} from '../support/rounds';
import { fillField, pressButton } from '../support/wizard';

// Four slots of Rs 5,000.05. Round 1 is paid out. Round 2 holds Bilal's own share and Rs 19.15.
const EXPECTED_TOTALS = { collected: '25,019.40', paidOut: '20,000.20', cashBalance: '19.15' };
const EXPECTED_STATEMENTS = {
  'Ayesha Khan': { paid: '5,000.05', received: '20,000.20', remaining: '15,000.15' },
  'Bilal Ahmed': { paid: '10,000.10', received: '0', remaining: '10,000.10' },
  'Nasreen Bibi': { paid: '5,000.05', received: '0', remaining: '15,000.15' },
  'Hamza Ali': { paid: '5,019.20', received: '0', remaining: '14,981' },
};

async function expectTotals(page: Page, expectedAmounts: Record<string, string>) {
  for (const [name, amount] of Object.entries(expectedAmounts)) {
    await expect(
      page.getByTestId(`total-${name}`).getByText(`Rs ${amount}`, { exact: true }),
    ).toBeVisible();
  }
}

function parseAmounts(texts: (string | undefined)[]): number[] {
  return texts.map((text) => Number(text?.replaceAll(',', '')));
}

test('the register, the statements and the CSV agree after a part payment, a reversal and a cover', async ({
  signUp,
  openApp,
}) => {
  const admin = await signUp('Ayesha Khan');
  const member = await signUp('Bilal Ahmed');
  const committee = await createActiveCommittee(admin, {
    members: [member, 'Nasreen Bibi', 'Hamza Ali'],
    contributionMinor: 500_005,
  });
  const memberPage = await openApp(member, getRoundPath(committee));
  const page = await openApp(admin, getRoundPath(committee));

  await test.step('Bilal pays in two parts', async () => {
    await pressButton(memberPage, 'Add proof');
    await fillField(memberPage, 'Amount paid', '1919.15');
    await submitProofForm(memberPage);
    await pressButton(memberPage, 'Done');
    await pressButton(page, 'Review 1 proof');
    await pressButton(page, 'Confirm');
    await expect(getContributionRow(memberPage, 'Bilal Ahmed')).toContainText('Rs 3,080.90 to go');
    await submitCashForm(page, 'Bilal Ahmed');
  });

  await test.step("Hamza's cash is recorded for Nasreen, and reversed", async () => {
    await submitCashForm(page, 'Nasreen Bibi');
    await pressButton(page, /^Nasreen Bibi/);
    await pressButton(page, 'Reverse');
    await pressButton(page, 'Wrong member');
    await pressButton(page, 'Reverse payment');
    await expect(getContributionRow(memberPage, 'Nasreen Bibi')).toContainText('Wrong member');
    await pressButton(page, 'Back');
    await submitCashForm(page, 'Hamza Ali');
  });

  await test.step('Bilal covers for Nasreen, and the round is paid out', async () => {
    await submitCashForm(page, 'Nasreen Bibi', { creditorName: 'Bilal Ahmed' });
    await expect(getContributionRow(memberPage, 'Nasreen Bibi')).toContainText(
      'Covered by Bilal Ahmed',
    );
    await submitPayoutForm(page);
    await pressButton(page, /^Round 2 is open/);
    await submitCashForm(page, 'Hamza Ali', { amount: '19.15' });
  });

  await page.goto(`/committees/${committee.id}/ledger`);
  await expectTotals(page, EXPECTED_TOTALS);
  await pressButton(page, 'Export');
  await pressButton(page, /^Spreadsheet/);
  await expect(page.getByRole('dialog')).toBeHidden();
  const csv = (await getRecords(page)).sharedFiles[0]?.text ?? '';
  const findRecord = (label: string) =>
    csv
      .split('\r\n')
      .map((line) => line.split(','))
      .find((fields) => fields.includes(label)) ?? [];

  expect(csv).toContain('1,Nasreen Bibi,Bilal Ahmed,5000.05');
  expect(
    parseAmounts(['Collected', 'Paid out', 'In hand'].map((label) => findRecord(label)[1])),
  ).toEqual(parseAmounts(Object.values(EXPECTED_TOTALS)));
  for (const [name, statement] of Object.entries(EXPECTED_STATEMENTS)) {
    expect(parseAmounts(findRecord(name).slice(-4, -1))).toEqual(
      parseAmounts(Object.values(statement)),
    );
    await pressButton(page, `Statement of ${name}`);
    await expectTotals(page, statement);
    await pressButton(page, 'Back');
  }
});
