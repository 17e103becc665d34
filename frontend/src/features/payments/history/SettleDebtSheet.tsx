import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { ConfirmSheet, useSheetRef, useToast } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useSettleDebtMutation } from '../mutations';

interface DebtDetails {
  paymentId: string;
  debtorName: string;
  creditorName: string;
  amountMinor: number;
  currency: string;
}

interface SettleDebtSheetProps {
  committeeId: string;
  /** The sheet is open while this is set. */
  debt?: DebtDetails;
  onClose: () => void;
}

export function SettleDebtSheet({ debt, ...props }: SettleDebtSheetProps) {
  return debt ? <VisibleSettleDebtSheet {...props} debt={debt} /> : null;
}

function VisibleSettleDebtSheet({ committeeId, debt, onClose }: Required<SettleDebtSheetProps>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const { sheetRef, dismissSheet } = useSheetRef();
  const mutation = useSettleDebtMutation(committeeId);
  const submitSettlement = useMutationSubmit(mutation);
  const { paymentId, debtorName, creditorName, amountMinor, currency } = debt;

  return (
    <ConfirmSheet
      ref={sheetRef}
      isVisible
      title={t('reviews.settle.title')}
      message={t('reviews.settle.message', {
        debtorName,
        creditorName,
        amount: formatMoney(amountMinor, currency),
      })}
      confirmLabel={t('reviews.settle.action')}
      isBusy={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onClose={onClose}
      onConfirm={() =>
        submitSettlement(paymentId, {
          onSuccess: () => showToast(t('reviews.settle.done')),
          onComplete: dismissSheet,
        })
      }
    />
  );
}
