import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { Controller, FormProvider } from 'react-hook-form';

import { Button, ErrorNotice, Sheet, useMountTapLock } from '../../../components';
import { useTranslation } from '../../../i18n';
import { AmountAndDateFields } from '../components/AmountAndDateFields';
import { ConnectionGate } from '../components/ConnectionGate';
import { ContributorRow } from '../components/ContributorRow';
import { CreditorField } from './CreditorField';
import { useCashPaymentForm, type CashPaymentSheetProps } from './useCashPaymentForm';

/** Records cash for a contribution. It opens filled in with the whole balance, paid today. */
export function CashPaymentSheet(props: CashPaymentSheetProps) {
  const { t } = useTranslation();
  const isLocked = useMountTapLock();
  const { form, submitForm, error, isBusy, isDirty } = useCashPaymentForm(props);
  const { contribution, isVisible, onClose } = props;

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
      isVisible={isVisible}
      title={t('reviews.cash.action')}
      footer={footer}
      isDirty={isDirty && !isBusy}
      onClose={onClose}
    >
      <ContributorRow contribution={contribution} />
      <FormProvider {...form}>
        <AmountAndDateFields
          amountLabel={t('reviews.payment.amount')}
          currency={contribution.currency}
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
