import type { Page } from '@playwright/test';

import { createFormatters } from '../../frontend/src/i18n/formatters';
import { createTranslator } from '../../frontend/src/i18n/translator';
import { expect, getRecords, test } from '../support';
import { fillField, pressButton } from '../support/wizard';

const t = createTranslator('ur');
const { formatMoney } = createFormatters('ur');

const ADMIN_NAME = 'نسرین بی بی';
const PART_PAYER_NAME = 'شازیہ پروین';
const LATE_PAYER_NAME = 'محمد طارق';
const ROSTER = [PART_PAYER_NAME, LATE_PAYER_NAME, 'روبینہ اسلم', ADMIN_NAME];

async function importCommitteeAtRoundThree(page: Page) {
  await pressButton(page, new RegExp(t('common.addCommittee.import')));
  await fillField(page, t('committees.fields.name'), 'محلے کی کمیٹی');
  await fillField(page, t('committees.fields.contributionMinor'), '۵۰۰۰');
  await pressButton(page, t('common.continue'));
  await fillField(page, t('committees.import.roster'), ROSTER.join('\n'));
  await pressButton(page, t('common.continue'));
  await fillField(page, t('committees.import.currentRound'), '۳');
  await pressButton(page, t('common.continue'));
  await pressButton(page, t('committees.import.submit'));
}

function openCashSheet(page: Page, name: string) {
  return pressButton(page, t('reviews.cash.actionFor', { name }));
}

async function submitCashSheet(page: Page, buttonName = t('reviews.cash.record')) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function submitPayoutForm(page: Page) {
  await expect(page.getByText(t('rounds.payout.date'))).toBeVisible();
  await pressButton(page, t('rounds.payout.action'));
  await pressButton(page, t('rounds.payout.confirm'));
  await pressButton(page, t('common.done'));
}

test('an organiser runs a cash committee in Urdu to its last payout', async ({
  server,
  openApp,
}) => {
  test.slow();
  const page = await openApp(null, '/', { deviceLocale: 'ur-PK' });

  await test.step('sign in and bring the committee in', async () => {
    await fillField(page, t('auth.signIn.sms.label'), '۰۳۰۰۱۲۳۴۵۶۷');
    await pressButton(page, t('auth.signIn.sendCode'));
    await expect(page.getByRole('heading', { name: t('auth.code.title') })).toBeVisible();
    await fillField(page, t('auth.code.label'), (await server.getSignInCode()) ?? '');
    await page.getByRole('textbox', { name: 'آپ کا نام' }).fill(ADMIN_NAME);
    await pressButton(page, t('common.continue'));
    await importCommitteeAtRoundThree(page);
  });

  await test.step('round 3: her own payment, a part payment and a cover', async () => {
    await pressButton(page, new RegExp(t('committees.rounds.current', { number: 3 })));
    await pressButton(page, t('reviews.cash.ownAction'));
    await submitCashSheet(page);
    await openCashSheet(page, PART_PAYER_NAME);
    await fillField(page, t('reviews.payment.amount'), '۲۰۰۰');
    await submitCashSheet(page, t('reviews.cash.recordAndShare'));
    expect((await getRecords(page)).sharedTexts.at(-1)).toContain(
      t('reviews.receipt.balance', { amount: formatMoney(300_000, 'PKR') }),
    );
    await openCashSheet(page, LATE_PAYER_NAME);
    await pressButton(page, new RegExp(t('reviews.cash.creditor')));
    await page.getByRole('radio', { name: ADMIN_NAME }).click();
    await submitCashSheet(page);
    await openCashSheet(page, PART_PAYER_NAME);
    await submitCashSheet(page);
    await pressButton(page, t('rounds.payout.action'));
    await submitPayoutForm(page);
  });

  await test.step('round 4, her own turn, from the Payments tab', async () => {
    await pressButton(page, t('common.back'));
    await page.getByRole('tab', { name: t('common.tabs.payments') }).click();
    for (const name of ROSTER.slice(0, -1)) {
      await openCashSheet(page, name);
      await submitCashSheet(page);
    }
    await pressButton(page, new RegExp(t('committees.rounds.payOut')));
    await submitPayoutForm(page);
  });

  await expect(page.getByText(t('committees.completed.title'))).toBeVisible();
  await pressButton(page, t('committees.tiles.ledger'));
  await expect(page.getByTestId('total-paidOut')).toContainText('80,000');
});
