import Banknote from 'lucide-react-native/icons/banknote';

import type { ContributionSummary } from '../../api';
import {
  Avatar,
  Button,
  ContributionStateBadge,
  ListRow,
  Text,
  useIsCompact,
} from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { ProofImage } from '../payments/proof';
import { getContributionCaptions } from './contributionCaptions';
import { isUnpaid } from './selectors';

interface ContributionRowProps {
  contribution: ContributionSummary;
  /** A proof for the contribution is waiting on this device. */
  isQueued: boolean;
  onRecordCash: (contribution: ContributionSummary) => void;
}

export function ContributionRow({ contribution, isQueued, onRecordCash }: ContributionRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const {
    id: contributionId,
    committeeId,
    roundId,
    membershipId,
    memberName: name,
    state,
    actions,
    currency,
  } = contribution;
  const proofId = contribution.latestPayment?.proofId;
  const captions = getContributionCaptions(contribution, { currency, t, formatters });

  function openContribution() {
    if (actions.includes('review'))
      navigation.navigate('ReviewProof', { committeeId, roundId, contributionId });
    else navigation.navigate('Contribution', { committeeId, roundId, membershipId });
  }

  const canRecordCash = actions.includes('record_cash') && !isQueued;
  const badge = (
    <ContributionStateBadge state={isQueued && isUnpaid(contribution) ? 'queued' : state} />
  );
  const isBadgeBelowName = canRecordCash || isCompact;

  return (
    <ListRow
      testID="contribution-row"
      leading={<Avatar name={name} />}
      title={name}
      titleAccessory={!isBadgeBelowName && badge}
      subtitle={
        (isBadgeBelowName || captions.length > 0) && (
          <>
            {isBadgeBelowName && badge}
            {captions.map(({ text, color }) => (
              <Text key={text} variant="caption" color={color} numberOfLines={3}>
                {text}
              </Text>
            ))}
          </>
        )
      }
      trailing={
        proofId && !canRecordCash ? <ProofImage proofId={proofId} size="thumbnail" /> : null
      }
      hasChevron={false}
      action={
        canRecordCash && (
          <Button
            label={t('reviews.cash.action')}
            accessibilityLabel={t('reviews.cash.actionFor', { name })}
            icon={isCompact ? undefined : Banknote}
            variant="secondary"
            size="small"
            onPress={() => onRecordCash(contribution)}
          />
        )
      }
      onPress={openContribution}
    />
  );
}
