import type { Payment } from '../../api';
import type { Translator } from '../../i18n';

/** Names the admin who reviewed or recorded `payment`. Undefined while it awaits review. */
export function getReviewerText(payment: Payment, t: Translator): string | undefined {
  const name = payment.reviewedByName;
  if (!name) return undefined;
  if (payment.status === 'rejected') return t('reviews.payment.rejectedBy', { name });
  if (payment.selfConfirmed) return t('reviews.payment.selfConfirmedBy', { name });
  return t(`reviews.payment.${payment.recordedByAdmin ? 'recordedBy' : 'confirmedBy'}`, { name });
}

/** Names the member who paid instead. Undefined unless `payment` is a cover. */
export function getCoverText(payment: Payment, t: Translator): string | undefined {
  const name = payment.creditorName;
  if (!name) return undefined;
  return t(`reviews.payment.${payment.settledAt ? 'coverSettled' : 'coveredBy'}`, { name });
}
