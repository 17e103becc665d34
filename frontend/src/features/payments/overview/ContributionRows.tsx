import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';

import type { ContributionSummary } from '../../../api';
import {
  Avatar,
  Button,
  ContributionStateBadge,
  ListRow,
  Text,
  useIsCompact,
  type ButtonProps,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { ProofImage } from '../proof';
import { useRoundLabel } from '../useRoundLabel';
import { getOpenAmountMinor } from './aggregates';

type RowProps = { contribution: ContributionSummary };

function useAmountText(contribution: ContributionSummary): string {
  return useFormatters().formatMoney(getOpenAmountMinor(contribution), contribution.currency);
}

export function PayableRow({ contribution }: RowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const getRoundLabel = useRoundLabel();
  const { id: contributionId, committeeId, roundId, dueDate, latestPayment } = contribution;
  const action = {
    label: t('payments.addProof'),
    icon: Camera,
    onPress: () => navigation.navigate('SubmitProof', { committeeId, roundId, contributionId }),
  };

  return (
    <UnpaidRow
      contribution={contribution}
      title={useAmountText(contribution)}
      details={[getRoundLabel(contribution), t('payments.tab.due', { date: formatDate(dueDate) })]}
      rejectReason={latestPayment?.rejectReason}
      action={contribution.actions.includes('submit') ? action : undefined}
    />
  );
}

export function CollectableRow({
  contribution,
  onRecordCash,
}: RowProps & { onRecordCash: () => void }) {
  const { t } = useTranslation();
  const amount = useAmountText(contribution);
  const { memberName, roundNumber } = contribution;
  const action = {
    label: t('reviews.cash.action'),
    accessibilityLabel: t('reviews.cash.actionFor', { name: memberName }),
    icon: Banknote,
    onPress: onRecordCash,
  };

  return (
    <UnpaidRow
      contribution={contribution}
      title={memberName}
      details={[t('payments.tab.amountInRound', { amount, number: roundNumber })]}
      action={contribution.actions.includes('record_cash') ? action : undefined}
    />
  );
}

export function ReviewableRow({ contribution }: RowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const amount = useAmountText(contribution);
  const { id: contributionId, memberName, roundNumber } = contribution;
  const proofId = contribution.latestPayment?.proofId;

  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={t('payments.tab.amountInRound', { amount, number: roundNumber })}
      trailing={proofId ? <ProofImage proofId={proofId} size="thumbnail" /> : undefined}
      hasChevron={!useIsCompact()}
      onPress={() => navigation.navigate('ReviewProof', { contributionId })}
    />
  );
}

interface UnpaidRowProps extends RowProps {
  title: string;
  details: string[];
  rejectReason?: string;
  action?: ButtonProps;
}

/** Opens the payment history. On a narrow screen the avatar and the icon give way to the text. */
function UnpaidRow({ contribution, title, details, rejectReason, action }: UnpaidRowProps) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const { committeeId, roundId, membershipId, memberName, state } = contribution;
  const icon = isCompact ? undefined : action?.icon;

  return (
    <ListRow
      leading={!isCompact && <Avatar name={memberName} />}
      title={title}
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {details.join('\n')}
          </Text>
          <ContributionStateBadge state={state} />
          {rejectReason ? (
            <Text variant="caption" color="danger" numberOfLines={2}>
              {rejectReason}
            </Text>
          ) : null}
        </>
      }
      action={
        action && (
          <Button
            {...action}
            icon={icon}
            variant="secondary"
            size="small"
            style={{ maxWidth: '45%' }}
          />
        )
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Contribution', { committeeId, roundId, membershipId })}
    />
  );
}
