import type { Contribution } from '../../api';

export function getBalanceMinor({ amountMinor, paidMinor }: Contribution): number {
  return amountMinor - paidMinor;
}
