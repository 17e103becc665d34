import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { Controller, FormProvider } from 'react-hook-form';

import type { ContributionSummary } from '../../../api';
import { Button, ErrorNotice, Sheet, useMountTapLock, useSheetRef } from '../../../components';
import { useTranslation } from '../../../i18n';
import { AmountAndDateFields } from '../components/AmountAndDateFields';
import { ConnectionGate } from '../components/ConnectionGate';
import { ContributorRow } from '../components/ContributorRow';
import { CreditorField } from './CreditorField';
import { useCashPaymentForm } from './useCashPaymentForm';

interface CashPaymentSheetProps {
  contribution: ContributionSummary;
  onClose: () => void;
}

/** Records cash for a contribution. It opens filled in with the whole balance, paid today. */
export function CashPaymentSheet({ contribution, onClose }: CashPaymentSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const isLocked = useMountTapLock();
  const { form, submitForm, error, isBusy, isDirty } = useCashPaymentForm(
    contribution,
    dismissSheet,
  );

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
      ref={sheetRef}
      isVisible
      title={t('reviews.cash.action')}
      footer={footer}
      isDirty={isDirty && !isBusy}
      onClose={onClose}
    >
      <ContributorRow contribution={contribution} />
      <FormProvider {...form}>
        <AmountAndDateFields
          amountLabel={t('reviews.payment.amount')}
          contribution={contribution}
          disabled={isBusy}
        />
      </FormProvider>
      <Controller
        control={form.control}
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
