import { useController } from 'react-hook-form';

import { FormAmountField, OptionSheet, useSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useTermsControl } from './termsForm';

const CURRENCIES = [
  'PKR',
  'AED',
  'SAR',
  'QAR',
  'OMR',
  'KWD',
  'BHD',
  'GBP',
  'EUR',
  'USD',
  'CAD',
  'AUD',
  'INR',
  'BDT',
  'MYR',
] as const;

export function ContributionField() {
  const { t } = useTranslation();
  const control = useTermsControl();
  const {
    field: { value: currency, onChange: setCurrency },
  } = useController({ control, name: 'currency' });
  const sheet = useSheet();

  return (
    <>
      <FormAmountField
        isLarge
        control={control}
        name="contributionMinor"
        label={t('committees.fields.contributionMinor')}
        currency={currency}
        onCurrencyPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('committees.fields.currency')}
        options={CURRENCIES.map((code) => ({
          value: code,
          label: t(`committees.currencies.${code}`),
          description: code,
        }))}
        value={currency}
        onSelect={setCurrency}
      />
    </>
  );
}
