import type { Contribution } from '../../api';

export function getBalanceMinor({ amountMinor, paidMinor }: Contribution): number {
  return amountMinor - paidMinor;
}

/** Returns the amount that awaits review. */
export function getSubmittedMinor({ latestPayment }: Contribution): number {
  return latestPayment?.status === 'submitted' ? latestPayment.amountMinor : 0;
}

/** True while the contribution is due, rejected or overdue. */
export function isUnpaid({ state }: Contribution): boolean {
  return state !== 'submitted' && state !== 'confirmed';
}

/** True for another member's unpaid contribution that the caller collects. */
export function isCollectable({ isOwn, actions }: Contribution): boolean {
  return !isOwn && actions.includes('record_cash');
}
