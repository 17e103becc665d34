import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { ReasonSheet, useSheetRef, useToast } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useReversePaymentMutation } from '../mutations';
import type { ContributionPayment } from '../types';

/** Open while it is mounted. */
export function ReversePaymentSheet({
  contribution,
  payment,
  onClose,
}: ContributionPayment & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const { sheetRef, dismissSheet } = useSheetRef();
  const mutation = useReversePaymentMutation(contribution.committeeId, payment.id);
  const submitReversal = useMutationSubmit(mutation);
  const amount = formatMoney(payment.amountMinor, contribution.currency);

  return (
    <ReasonSheet
      ref={sheetRef}
      isVisible
      title={t('reviews.reverse.title')}
      message={t('reviews.reverse.message', { name: contribution.memberName, amount })}
      suggestions={[
        t('reviews.reverse.mistake'),
        t('reviews.reverse.wrongMember'),
        t('reviews.reject.wrongAmount'),
        t('reviews.reject.notReceived'),
      ]}
      confirmLabel={t('reviews.reverse.confirm')}
      isBusy={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onClose={onClose}
      onConfirm={(reason) =>
        submitReversal(reason, {
          onSuccess: () => showToast(t('reviews.reverse.done'), 'info'),
          onComplete: dismissSheet,
        })
      }
    />
  );
}
