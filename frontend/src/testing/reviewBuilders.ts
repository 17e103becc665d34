import type { ContributionDetail, Payment } from '../api';
import { buildContributionDetail, buildPayment } from './builders';

/** A contribution whose proof (`payment-2` for slot 2) the signed-in user may review. */
export function buildReviewableContribution(
  slotNumber: number,
  payment: Partial<Payment> = {},
): ContributionDetail {
  const latestPayment = buildPayment({
    id: `payment-${slotNumber}`,
    proofId: `proof-${slotNumber}`,
    ...payment,
  });
  return buildContributionDetail(
    { state: 'submitted', actions: ['review'], latestPayment },
    slotNumber,
  );
}

/** A contribution that one payment, reviewed by Ayesha Khan, has confirmed. */
export function buildConfirmedContribution(
  slotNumber: number,
  payment: Partial<Payment> = {},
): ContributionDetail {
  const latestPayment = buildPayment({
    id: `payment-${slotNumber}`,
    status: 'confirmed',
    reviewedByName: 'Ayesha Khan',
    ...payment,
  });
  return buildContributionDetail(
    { state: 'confirmed', paidMinor: latestPayment.amountMinor, latestPayment },
    slotNumber,
  );
}
