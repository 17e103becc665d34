import type { ContributionSummary, Payment } from '../../api';

/** A payment with the contribution that it belongs to. */
export interface ContributionPayment {
  contribution: ContributionSummary;
  payment: Payment;
}
