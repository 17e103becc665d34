import Banknote from 'lucide-react-native/icons/banknote';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ContributionSummary } from '../../../api';
import { Button, Notice, playHaptic, Screen, useDiscardGuard, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { getRefusalMessage, type ProofSubmission, type QueuedProof } from '../queue';
import { AmountDue } from './AmountDue';
import { PaymentInstructionsCard } from './PaymentInstructionsCard';
import { ProofFields } from './ProofFields';
import { useProofForm } from './useProofForm';

interface ProofFormProps {
  contribution: ContributionSummary;
  refusedProof?: QueuedProof;
  isBusy: boolean;
  hasSaveFailed: boolean;
  onSubmit: (submission: ProofSubmission) => void;
  onRecordCash: () => void;
}

export function ProofForm({
  contribution,
  refusedProof,
  isBusy,
  hasSaveFailed,
  onSubmit,
  onRecordCash,
}: ProofFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useProofForm(contribution, refusedProof);
  const { handleSubmit, formState } = form;
  // A proof that is being uploaded is already stored, so leaving loses nothing.
  const { discardSheet } = useDiscardGuard(formState.isDirty && !isBusy);
  const { latestPayment, paymentInstructions } = contribution;
  const canRecordCash = contribution.actions.includes('record_cash');

  const submitForm = handleSubmit(
    (values) => {
      const { committeeId, committeeName, roundId, roundNumber, memberName, currency } =
        contribution;
      const target = { committeeId, committeeName, roundId, roundNumber, memberName, currency };
      Keyboard.dismiss();
      playHaptic('impact');
      onSubmit({ ...values, ...target, contributionId: contribution.id });
    },
    (errors) => {
      playHaptic('error');
      // The picker takes no focus, so its error may be scrolled out of view.
      if (errors.image) showToast(t('payments.form.imageRequired'), 'danger');
    },
  );

  const footer = (
    <>
      {refusedProof && !formState.isDirty && (
        <Notice
          tone="danger"
          title={t('payments.form.refusedTitle')}
          message={getRefusalMessage(refusedProof, t)}
        />
      )}
      {hasSaveFailed && <Notice tone="danger" message={t('payments.form.saveFailed')} />}
      <Button label={t('payments.form.submit')} isBusy={isBusy} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('payments.addProof')} leading="close" footer={footer}>
      <AmountDue contribution={contribution} />
      {latestPayment?.rejectReason ? (
        <Notice
          tone="warning"
          title={t(
            `payments.form.${latestPayment.status === 'reversed' ? 'reversed' : 'rejected'}Title`,
          )}
          message={latestPayment.rejectReason}
        />
      ) : null}
      {canRecordCash && (
        <Notice
          icon={Banknote}
          message={t('payments.form.cashNeedsNoPhoto')}
          action={isBusy ? undefined : { label: t('reviews.cash.action'), onPress: onRecordCash }}
        />
      )}
      {paymentInstructions && !canRecordCash ? (
        <PaymentInstructionsCard instructions={paymentInstructions} />
      ) : null}
      <FormProvider {...form}>
        <ProofFields
          // Each refusal replaces the stored file, from which the picker's crop starts.
          key={formState.defaultValues?.image?.uri}
          contribution={contribution}
          disabled={isBusy}
        />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
