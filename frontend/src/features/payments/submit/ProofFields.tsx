import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { ContributionSummary } from '../../../api';
import { Column, FormSegmentedControl, FormTextField, Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { AmountAndDateFields } from '../components/AmountAndDateFields';
import { ProofPicker } from '../proof';
import type { ProofFormValues } from './useProofForm';

const METHODS = [
  { value: 'cash', icon: Banknote },
  { value: 'bank', icon: Landmark },
  { value: 'wallet', icon: Wallet },
] as const;

interface ProofFieldsProps {
  contribution: ContributionSummary;
  disabled: boolean;
}

export function ProofFields({ contribution, disabled }: ProofFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ProofFormValues>();
  const image = useController({ control, name: 'image' });
  const isCash = useWatch({ control, name: 'method' }) === 'cash';
  const needsCashHint =
    isCash && !image.field.value && !contribution.actions.includes('record_cash');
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
      <AmountAndDateFields
        amountLabel={t('payments.form.amount')}
        contribution={contribution}
        disabled={disabled}
      />
      <FormSegmentedControl
        {...fieldProps}
        name="method"
        label={t('payments.form.method')}
        options={METHODS.map((method) => ({
          ...method,
          label: t(`common.method.${method.value}`),
        }))}
      />
      {needsCashHint && <Notice message={t('payments.form.cashHint')} />}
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
