import type { Contribution } from '../../api';

export function getBalanceMinor({ amountMinor, paidMinor }: Contribution): number {
  return amountMinor - paidMinor;
}

/** Returns the amount that awaits review. */
export function getSubmittedMinor({ latestPayment }: Contribution): number {
  return latestPayment?.status === 'submitted' ? latestPayment.amountMinor : 0;
}
