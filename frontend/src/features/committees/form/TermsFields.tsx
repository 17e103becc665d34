import { useFormContext } from 'react-hook-form';

import {
  Column,
  FormDateField,
  FormSegmentedControl,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  ListGroup,
  Notice,
  Row,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getFirstOverdueDate } from '../schedule';
import { ContributionField } from './ContributionField';
import {
  FREQUENCIES,
  GRACE_DAYS_RANGE,
  SLOT_COUNT_RANGE,
  useTermsControl,
  useTermsPreview,
  type TermsInput,
} from './termsForm';

export function NameField({ onNext }: { onNext?: () => void }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={useTermsControl()}
      name="name"
      label={t('committees.fields.name')}
      placeholder={t('committees.fields.namePlaceholder')}
      autoCapitalize="words"
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
    />
  );
}

export function GraceDaysField({ fill, hint }: { fill?: boolean; hint?: string }) {
  const { t } = useTranslation();
  return (
    <FormStepper
      {...GRACE_DAYS_RANGE}
      control={useTermsControl()}
      name="graceDays"
      label={t('committees.fields.graceDays')}
      fill={fill}
      hint={hint}
    />
  );
}

export function SlotCountField({ memberCount = 1 }: { memberCount?: number }) {
  const { t } = useTranslation();
  return (
    <FormStepper
      control={useTermsControl()}
      name="slotCount"
      label={t('committees.fields.slotCount')}
      hint={t('committees.fields.slotCountHint')}
      min={Math.max(SLOT_COUNT_RANGE.min, memberCount)}
      max={SLOT_COUNT_RANGE.max}
    />
  );
}

export function OwnShareField() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <FormSwitchRow
        control={useTermsControl()}
        name="autoConfirmRecipient"
        label={t('committees.fields.ownShare')}
        description={t('committees.fields.ownShareHint')}
      />
    </ListGroup>
  );
}

export function PaymentInstructionsField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      multiline
      control={useTermsControl()}
      name="paymentInstructions"
      label={t('committees.fields.paymentInstructions')}
      placeholder={t('committees.fields.paymentInstructionsPlaceholder')}
      hint={t('committees.fields.paymentInstructionsHint')}
    />
  );
}

/** Name, amount, frequency, start date and grace days. */
export function TermsFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<TermsInput>();
  const isCompact = useIsCompact();
  const FieldPair = isCompact ? Column : Row;

  return (
    <>
      <NameField onNext={() => setFocus('contributionMinor')} />
      <ContributionField />
      <FormSegmentedControl
        control={control}
        name="frequency"
        label={t('committees.fields.frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`common.frequency.${value}`) }))}
      />
      <FieldPair gap="md" align="stretch">
        <FormDateField
          control={control}
          name="startDate"
          label={t('committees.fields.startDate')}
          fill={!isCompact}
        />
        <GraceDaysField fill={!isCompact} />
      </FieldPair>
    </>
  );
}

export function FirstPaymentNotice() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startDate, graceDays } = useTermsPreview();
  const dueDate = formatDate(startDate, 'long');
  const overdueDate = formatDate(getFirstOverdueDate(startDate, graceDays), 'long');
  return <Notice message={t('committees.wizard.firstPayment', { dueDate, overdueDate })} />;
}
