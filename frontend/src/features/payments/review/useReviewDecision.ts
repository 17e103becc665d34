import { useEffect, useState } from 'react';

import type { ReviewRequest } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { playHaptic, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useReviewPaymentMutation } from '../mutations';
import type { ContributionPayment } from '../history/ContributionPayment';

/** Longer than a double tap, whose second tap would otherwise decide the next proof unseen. */
export const DECISION_LOCK_MS = 700;

interface ReviewDecisionOptions {
  isInitiallyLocked: boolean;
  onComplete: () => void;
}

export function useReviewDecision(
  { contribution, payment }: ContributionPayment,
  { isInitiallyLocked, onComplete }: ReviewDecisionOptions,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useReviewPaymentMutation(contribution.committeeId, contribution.id);
  const submitReview = useMutationSubmit(mutation);
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);

  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DECISION_LOCK_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  function submitDecision(decision: ReviewRequest['decision'], reason?: string) {
    const name = contribution.memberName;
    const onSuccess = () => {
      playHaptic(decision === 'confirm' ? 'success' : 'impact');
      if (decision === 'confirm') showToast(t('reviews.confirmed', { name }));
      else showToast(t('reviews.reject.done', { name }), 'info');
    };
    return submitReview({ paymentId: payment.id, decision, reason }, { onSuccess, onComplete });
  }

  return {
    submitDecision,
    isLocked,
    isBusy: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
