import { useMutation } from '@tanstack/react-query';

import { ErrorState, Screen, SkeletonList } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { useCashPaymentSheet } from '../cash';
import { QueuedProofCard, useProofQueue, useQueuedProof } from '../queue';
import { ProofForm } from './ProofForm';
import { SubmitResult } from './SubmitResult';
import { useSubmitTarget } from './useSubmitTarget';

export function SubmitProofScreen({ route }: ScreenProps<'SubmitProof'>) {
  const { t } = useTranslation();
  const { data: contribution, error, refetch } = useSubmitTarget(route.params);
  const unsentProof = useQueuedProof(route.params.contributionId);
  const submitMutation = useMutation({ mutationFn: useProofQueue().submitProof });
  const { cashSheet, openCashSheet } = useCashPaymentSheet();

  if (!contribution) {
    return (
      <Screen title={t('payments.addProof')} leading="close">
        {unsentProof && <QueuedProofCard proof={unsentProof} canFix={false} />}
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
      </Screen>
    );
  }

  const canSubmit = contribution.actions.includes('submit') && unsentProof?.status !== 'queued';

  return (
    <>
      {canSubmit || submitMutation.isPending ? (
        <ProofForm
          contribution={contribution}
          refusedProof={unsentProof?.status === 'refused' ? unsentProof : undefined}
          isBusy={submitMutation.isPending}
          hasSaveFailed={submitMutation.isError}
          onSubmit={submitMutation.mutate}
          onRecordCash={() => openCashSheet(contribution)}
        />
      ) : (
        <SubmitResult contribution={contribution} unsentProof={unsentProof} />
      )}
      {cashSheet}
    </>
  );
}
