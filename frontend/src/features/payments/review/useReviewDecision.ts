import type { ReviewRequest } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { playHaptic, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useReviewPaymentMutation } from '../mutations';
import type { ContributionPayment } from '../types';

export function useReviewDecision(
  { contribution, payment }: ContributionPayment,
  onComplete: () => void,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useReviewPaymentMutation(contribution.committeeId, contribution.id);
  const submitReview = useMutationSubmit(mutation);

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
    isBusy: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
