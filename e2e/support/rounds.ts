import { expect, type Page } from '@playwright/test';

import type { CommitteeDetail, Contribution } from '../../frontend/src/api/schema';
import { fillField, pressButton } from './wizard';

export function getRoundPath(committee: CommitteeDetail, number = committee.currentRound): string {
  return `/committees/${committee.id}/rounds/${committee.rounds[number - 1]?.id}`;
}

export function getContributionPath(
  committee: CommitteeDetail,
  { roundId, membershipId }: Contribution,
): string {
  return `/committees/${committee.id}/rounds/${roundId}/members/${membershipId}`;
}

/** Returns the row of `memberName` on the open Round screen. */
export function getContributionRow(page: Page, memberName: string) {
  return page
    .getByTestId('contribution-row')
    .filter({ visible: true, has: page.getByText(memberName, { exact: true }) });
}

/** Records cash from the open Round screen: the whole balance, unless `amount` is given. */
export async function submitCashForm(
  page: Page,
  memberName: string,
  { amount = '', creditorName = '' } = {},
) {
  await pressButton(page, `Got cash from ${memberName}`);
  if (amount) await fillField(page, 'Amount', amount);
  if (creditorName) {
    await pressButton(page, /^Paid by/);
    await page.getByRole('radio', { name: creditorName }).click();
  }
  await pressButton(page, 'Record cash');
  await expect(page.getByRole('heading', { name: 'Got cash' })).toBeHidden();
}

/** Pays out the round of the open Round screen. */
export async function submitPayoutForm(page: Page) {
  await pressButton(page, 'Confirm payout');
  await expect(page.getByRole('heading', { name: 'Payout', exact: true })).toBeVisible();
  await pressButton(page, 'Confirm payout');
  await pressButton(page, 'Record payout');
  await expect(page.getByRole('button', { name: 'Share with the group' })).toBeVisible();
}
