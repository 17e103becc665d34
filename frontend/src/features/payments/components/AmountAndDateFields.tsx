import { useFormContext, useWatch } from 'react-hook-form';

import type { ContributionSummary } from '../../../api';
import {
  Column,
  FormAmountField,
  FormDateField,
  Notice,
  Row,
  useIsCompact,
} from '../../../components';
import { getToday, parseAmount, useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';

interface AmountAndDateFieldsProps {
  amountLabel: string;
  contribution: ContributionSummary;
  disabled: boolean;
}

/** Edits `amountMinor` and `paidDate` of the surrounding FormProvider, and shows what stays due. */
export function AmountAndDateFields({
  amountLabel,
  contribution,
  disabled,
}: AmountAndDateFieldsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control } = useFormContext<{ amountMinor: string; paidDate: string }>();
  const isCompact = useIsCompact();
  const FieldGroup = isCompact ? Column : Row;
  const fieldProps = { control, disabled, fill: !isCompact };
  const { currency } = contribution;
  const { amountMinor } = parseAmount(useWatch({ control, name: 'amountMinor' }), currency);
  const remainingMinor = amountMinor ? getBalanceMinor(contribution) - amountMinor : 0;

  return (
    <>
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
      {remainingMinor > 0 && (
        <Notice
          message={t('payments.form.partPayment', {
            amount: formatMoney(remainingMinor, currency),
          })}
        />
      )}
    </>
  );
}
