import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { Controller } from 'react-hook-form';

import type { ContributionSummary } from '../../../api';
import {
  Button,
  Column,
  ErrorNotice,
  FormAmountField,
  FormDateField,
  Row,
  Sheet,
  useIsCompact,
  useMountTapLock,
} from '../../../components';
import { getToday, useTranslation } from '../../../i18n';
import { ContributorRow } from '../components/ContributorRow';
import { ConnectionGate } from '../components/ConnectionGate';
import { CreditorField } from './CreditorField';
import { useCashPaymentForm } from './useCashPaymentForm';

interface CashPaymentSheetProps {
  /** The sheet is open while this is set. */
  contribution?: ContributionSummary;
  onClose: () => void;
}

/** Records cash for a contribution. It opens filled in with the whole balance, paid today. */
export function CashPaymentSheet({ contribution, onClose }: CashPaymentSheetProps) {
  if (!contribution) return null;
  return (
    <VisibleCashPaymentSheet key={contribution.id} contribution={contribution} onClose={onClose} />
  );
}

function VisibleCashPaymentSheet({ contribution, onClose }: Required<CashPaymentSheetProps>) {
  const { t } = useTranslation();
  const isLocked = useMountTapLock();
  const isCompact = useIsCompact();
  const { control, submitForm, error, isBusy, isDirty } = useCashPaymentForm(contribution, onClose);
  const FieldGroup = isCompact ? Column : Row;

  const footer = (
    <ConnectionGate>
      <ErrorNotice error={error} />
      <Button
        label={t('reviews.cash.record')}
        icon={Check}
        disabled={isLocked}
        isBusy={isBusy}
        onPress={() => submitForm({ shouldShareReceipt: false })}
      />
      <Button
        label={t('reviews.cash.recordAndShare')}
        icon={Share2}
        variant="ghost"
        size="medium"
        disabled={isLocked || isBusy}
        onPress={() => submitForm({ shouldShareReceipt: true })}
      />
    </ConnectionGate>
  );

  return (
    <Sheet
      isVisible
      title={t('reviews.cash.action')}
      footer={footer}
      isDirty={isDirty && !isBusy}
      onClose={onClose}
    >
      <ContributorRow contribution={contribution} />
      <FieldGroup gap="md" align="stretch">
        <FormAmountField
          control={control}
          name="amountMinor"
          label={t('reviews.payment.amount')}
          currency={contribution.currency}
          selectTextOnFocus
          fill={!isCompact}
        />
        <FormDateField
          control={control}
          name="paidDate"
          label={t('reviews.payment.paidOn')}
          maximumDate={getToday()}
          fill={!isCompact}
        />
      </FieldGroup>
      <Controller
        control={control}
        name="creditorId"
        render={({ field }) => (
          <CreditorField
            contribution={contribution}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
