import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { PotPreview } from './form/PotPreview';
import {
  FirstPaymentNotice,
  OwnShareField,
  PaymentInstructionsField,
  SlotCountField,
  TermsFields,
} from './form/TermsFields';
import { getDefaultTermsInput, useTermsForm, useTermsPreview } from './form/termsForm';
import { Wizard } from './form/Wizard';
import { useCreateCommitteeMutation } from './queries';
import { TermsSummary } from './TermsSummary';

export function CreateCommitteeScreen() {
  const { t } = useTranslation();
  const form = useTermsForm(getDefaultTermsInput());
  const mutation = useCreateCommitteeMutation();

  return (
    <Wizard
      title={t('committees.create.title')}
      submitLabel={t('committees.create.submit')}
      form={form}
      mutation={mutation}
      steps={[
        {
          heading: t('committees.wizard.termsHeading'),
          fields: ['name', 'contributionMinor'],
          content: <TermsStep />,
        },
        {
          heading: t('committees.create.slotsHeading'),
          fields: ['paymentInstructions'],
          content: <SlotsStep />,
        },
        { heading: t('committees.wizard.reviewHeading'), content: <ReviewStep /> },
      ]}
    />
  );
}

function TermsStep() {
  return (
    <>
      <TermsFields />
      <FirstPaymentNotice />
    </>
  );
}

function SlotsStep() {
  return (
    <>
      <PotPreview />
      <SlotCountField />
      <OwnShareField />
      <PaymentInstructionsField />
    </>
  );
}

function ReviewStep() {
  const { t } = useTranslation();
  return (
    <>
      <PotPreview />
      <TermsSummary terms={useTermsPreview()} />
      <Notice message={t('committees.create.draftNotice')} />
    </>
  );
}
