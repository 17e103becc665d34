import { useFormContext } from 'react-hook-form';

import { Column, FormAmountField, FormDateField, Row, useIsCompact } from '../../../components';
import { getToday, useTranslation } from '../../../i18n';

interface AmountAndDateFieldsProps {
  amountLabel: string;
  currency: string;
  disabled: boolean;
}

/** Edits `amountMinor` and `paidDate` of the surrounding FormProvider. */
export function AmountAndDateFields({ amountLabel, currency, disabled }: AmountAndDateFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ amountMinor: string; paidDate: string }>();
  const isCompact = useIsCompact();
  const FieldGroup = isCompact ? Column : Row;
  const fieldProps = { control, disabled, fill: !isCompact };

  return (
    <FieldGroup gap="md" align="stretch">
      <FormAmountField
        {...fieldProps}
        name="amountMinor"
        label={amountLabel}
        currency={currency}
        selectTextOnFocus
      />
      <FormDateField
        {...fieldProps}
        name="paidDate"
        label={t('reviews.payment.paidOn')}
        maximumDate={getToday()}
      />
    </FieldGroup>
  );
}
