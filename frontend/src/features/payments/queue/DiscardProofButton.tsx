import { useMutation } from '@tanstack/react-query';

import { Button, ConfirmSheet, useSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useProofQueue } from './ProofQueueProvider';

export function DiscardProofButton({ paymentId }: { paymentId: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const discardMutation = useMutation({ mutationFn: useProofQueue().discardProof });

  return (
    <>
      <Button
        label={t('payments.queue.discard')}
        variant="dangerOutline"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('payments.queue.discardTitle')}
        message={t('payments.queue.discardMessage')}
        confirmLabel={t('payments.queue.discardConfirm')}
        isBusy={discardMutation.isPending}
        error={discardMutation.error}
        onConfirm={() => discardMutation.mutate(paymentId)}
      />
    </>
  );
}
