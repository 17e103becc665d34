import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { ContributionSummary } from '../../../api';
import { Button, EmptyState, Screen, useAnnouncement } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { PaymentDetails } from '../components/PaymentDetails';
import { PaymentCard } from '../history/PaymentCard';
import { useContributionsQuery } from '../queries';
import { QueuedProofCard, useQueuedProofs, type QueuedProof } from '../queue';
import { useRoundLabel } from '../useRoundLabel';

const APPEARANCES = {
  queued: { icon: CloudUpload, tone: 'brand' },
  submitted: { icon: Check, tone: 'success' },
  reviewable: { icon: Check, tone: 'success' },
  confirmed: { icon: Check, tone: 'success' },
  unavailable: { icon: ReceiptText, tone: 'neutral' },
} as const;

interface SubmitResultProps {
  contribution: ContributionSummary;
  unsentProof?: QueuedProof;
}

function getOutcome({ contribution: { state, actions }, unsentProof }: SubmitResultProps) {
  if (unsentProof) return unsentProof.status === 'queued' ? 'queued' : 'unavailable';
  if (actions.includes('review')) return 'reviewable';
  return state === 'submitted' || state === 'confirmed' ? state : 'unavailable';
}

/** Replaces the form once the contribution takes no further proof. */
export function SubmitResult({ contribution, unsentProof }: SubmitResultProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const outcome = getOutcome({ contribution, unsentProof });
  const payment = unsentProof ? undefined : contribution.latestPayment;
  const title = t(`payments.result.${outcome}.title`);
  useAnnouncement(title);

  const reviewAction = {
    label: t('payments.result.review'),
    variant: 'secondary',
    onPress: () =>
      navigation.replace('ReviewProof', {
        committeeId: contribution.committeeId,
        contributionId: contribution.id,
      }),
  } as const;
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <NextPaymentButton contribution={contribution} />
    </>
  );

  return (
    <Screen title={t('payments.addProof')} leading="close" footer={footer}>
      <EmptyState
        {...APPEARANCES[outcome]}
        title={title}
        message={t(`payments.result.${outcome}.message`)}
        action={outcome === 'reviewable' ? reviewAction : undefined}
      />
      {unsentProof && <QueuedProofCard proof={unsentProof} canFix={false} />}
      {payment?.status === 'submitted' && (
        <PaymentDetails contribution={contribution} payment={payment} />
      )}
      {payment?.status === 'confirmed' && (
        <PaymentCard contribution={contribution} payment={payment} />
      )}
    </Screen>
  );
}

/** Continues with the user's next unpaid slot or round in the same committee. */
function NextPaymentButton({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getRoundLabel = useRoundLabel();
  const { committeeId } = contribution;
  const excludedIds = [contribution.id, ...useQueuedProofs().map((proof) => proof.contributionId)];
  const next = useContributionsQuery('payable').data?.items.find(
    (item) => item.committeeId === committeeId && !excludedIds.includes(item.id),
  );
  if (!next) return null;

  const params = { committeeId, roundId: next.roundId, contributionId: next.id };
  return (
    <Button
      label={t('payments.result.next', { payment: getRoundLabel(next) })}
      variant="secondary"
      onPress={() => navigation.replace('SubmitProof', params)}
    />
  );
}
