import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useController, useWatch } from 'react-hook-form';

import type { ContributionSummary } from '../../../api';
import {
  Column,
  FormAmountField,
  FormDateField,
  FormSegmentedControl,
  FormTextField,
  Notice,
  Row,
  useIsCompact,
} from '../../../components';
import { getToday, parseAmount, useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import { ProofPicker } from '../proof';
import type { ProofFormControl } from './useProofForm';

const METHODS = [
  { value: 'cash', icon: Banknote },
  { value: 'bank', icon: Landmark },
  { value: 'wallet', icon: Wallet },
] as const;

interface ProofFieldsProps {
  control: ProofFormControl;
  contribution: ContributionSummary;
  disabled: boolean;
}

export function ProofFields({ control, contribution, disabled }: ProofFieldsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const image = useController({ control, name: 'image' });
  const FieldGroup = isCompact ? Column : Row;
  const fieldProps = { control, disabled };

  return (
    <Column gap="lg">
      <ProofPicker
        label={t('payments.image.label')}
        isLabelHidden
        value={image.field.value}
        onChange={image.field.onChange}
        error={image.fieldState.error?.message}
        disabled={disabled}
      />
      <FieldGroup gap="md" align="stretch">
        <FormAmountField
          {...fieldProps}
          name="amountMinor"
          label={t('payments.form.amount')}
          currency={contribution.currency}
          selectTextOnFocus
          fill={!isCompact}
        />
        <FormDateField
          {...fieldProps}
          name="paidDate"
          label={t('reviews.payment.paidOn')}
          maximumDate={getToday()}
          fill={!isCompact}
        />
      </FieldGroup>
      <PartPaymentNotice control={control} contribution={contribution} />
      <FormSegmentedControl
        {...fieldProps}
        name="method"
        label={t('payments.form.method')}
        options={METHODS.map((method) => ({
          ...method,
          label: t(`common.method.${method.value}`),
        }))}
      />
      <FormTextField
        {...fieldProps}
        name="reference"
        label={t('payments.form.reference')}
        placeholder={t('payments.form.referencePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Column>
  );
}

function PartPaymentNotice({ control, contribution }: Omit<ProofFieldsProps, 'disabled'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = contribution;
  const { amountMinor } = parseAmount(useWatch({ control, name: 'amountMinor' }), currency);
  const remainingMinor = amountMinor ? getBalanceMinor(contribution) - amountMinor : 0;
  if (remainingMinor <= 0) return null;

  const amount = formatMoney(remainingMinor, currency);
  return <Notice message={t('payments.form.partPayment', { amount })} />;
}
