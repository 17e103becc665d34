import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api';
import {
  Badge,
  Button,
  Card,
  Column,
  ContributionStateBadge,
  Notice,
  Row,
  Text,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';
import { LocalProofImage } from '../proof/LocalProofImage';
import { useRoundLabel } from '../useRoundLabel';
import { DiscardProofButton } from './DiscardProofButton';
import { useProofQueue } from './ProofQueueProvider';
import type { QueuedProof } from './proofStorage';
import { getRefusalMessage, isFixable } from './refusal';

interface QueuedProofCardProps {
  proof: QueuedProof;
  /** Pass false where the form that Fix opens is known to be unavailable. */
  canFix?: boolean;
}

/** An unsent proof with its image, the cause of a refusal, and Retry, Fix and Discard. */
export function QueuedProofCard({ proof, canFix = isFixable(proof) }: QueuedProofCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { fileStorage } = useServices();
  const getRoundLabel = useRoundLabel();
  const isOnline = useIsOnline();
  const isRefused = proof.status === 'refused';

  return (
    <Card testID="queued-proof" style={styles.card}>
      <Row gap="md" align="flex-start">
        <LocalProofImage uri={fileStorage.getFileUri(proof.image.fileName)} width={56} />
        <Column fill gap="xxs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="subheading">{formatMoney(proof.amountMinor, proof.currency)}</Text>
            {isRefused ? (
              <Badge label={t('payments.queue.refused')} tone="danger" icon={CloudAlert} />
            ) : (
              <ContributionStateBadge state="queued" />
            )}
          </Row>
          <Text variant="captionStrong">{proof.committeeName}</Text>
          <Text variant="caption" color="textMuted">
            {getRoundLabel(proof)}
          </Text>
        </Column>
      </Row>
      {isRefused && <Notice tone="danger" message={getRefusalMessage(proof, t)} />}
      <Row wrap gap="xs">
        {!isRefused && (
          <Column style={styles.status}>
            <Text variant="caption" color="textMuted">
              {t(isOnline ? 'payments.queue.sending' : 'payments.queue.offline')}
            </Text>
          </Column>
        )}
        <Row wrap justify="flex-end" style={styles.actions}>
          <DiscardProofButton paymentId={proof.id} />
          {canFix && <FixButton proof={proof} />}
          {!isRefused && isOnline && <RetryButton />}
        </Row>
      </Row>
    </Card>
  );
}

function FixButton({ proof: { committeeId, roundId, contributionId } }: { proof: QueuedProof }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('payments.queue.fix')}
      icon={Pencil}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('SubmitProof', { committeeId, roundId, contributionId })}
    />
  );
}

function RetryButton() {
  const { t } = useTranslation();
  const retryMutation = useMutation({ mutationFn: useProofQueue().retryUploads });
  return (
    <Button
      label={t('common.retry')}
      icon={RotateCw}
      variant="secondary"
      size="small"
      isBusy={retryMutation.isPending}
      onPress={retryMutation.mutate}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  status: { flexBasis: 140, flexGrow: 100 },
  actions: { flexGrow: 1, maxWidth: '100%', rowGap: 0 },
});
