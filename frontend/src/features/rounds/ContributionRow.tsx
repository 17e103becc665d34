import { memo } from 'react';
import { View } from 'react-native';

import type { ContributionSummary } from '../../api';
import { Avatar, ContributionStateBadge, ListRow, Row, Text, useIsCompact } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { isUnpaid } from '../payments/balance';
import { CashButton } from '../payments/cash';
import { ProofThumbnail } from '../payments/proof';
import { useQueuedContributionIds } from '../payments/queue';
import { ContributionNotes } from './ContributionNotes';

/** A longer name needs the width that a badge beside it would take. */
const MAX_NAME_LENGTH_BESIDE_BADGE = 20;

/** The contribution is spread, so that `memo` compares its fields. */
interface ContributionRowProps extends ContributionSummary {
  onRecordCash: (contribution: ContributionSummary) => void;
}

export const ContributionRow = memo(function ContributionRow({
  onRecordCash,
  ...contribution
}: ContributionRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const { id, committeeId, roundId, membershipId } = contribution;
  const { memberName: name, state, actions, latestPayment: payment } = contribution;
  const isQueued = useQueuedContributionIds().has(id) && isUnpaid(contribution);
  const canRecordCash = actions.includes('record_cash') && !isQueued;

  function openContribution() {
    if (actions.includes('review'))
      navigation.navigate('ReviewProof', { committeeId, roundId, contributionId: id });
    else navigation.navigate('Contribution', { committeeId, roundId, membershipId });
  }

  function getCaption() {
    if (contribution.autoConfirmed) return t('rounds.row.ownShare');
    if (isUnpaid(contribution)) return undefined;
    if (!payment) return t('rounds.row.onboarded');
    return `${t(`common.method.${payment.method}`)} · ${formatDay(payment.paidDate)}`;
  }

  const caption = getCaption();
  const badge = <ContributionStateBadge state={isQueued ? 'queued' : state} />;
  const isBadgeBelowName = canRecordCash || isCompact || name.length > MAX_NAME_LENGTH_BESIDE_BADGE;
  const badgeWithCaption = (
    <Row wrap style={{ rowGap: 2 }}>
      {badge}
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Row>
  );

  return (
    <View testID="contribution-row">
      <ListRow
        leading={!isCompact && <Avatar name={name} />}
        title={name}
        subtitle={isBadgeBelowName ? badgeWithCaption : caption}
        trailing={
          <>
            {!isBadgeBelowName && badge}
            {payment?.proofId && !canRecordCash && !isQueued ? (
              <ProofThumbnail proofId={payment.proofId} />
            ) : null}
          </>
        }
        action={
          canRecordCash && (
            <CashButton memberName={name} onPress={() => onRecordCash(contribution)} />
          )
        }
        onPress={openContribution}
      />
      {!isQueued && <ContributionNotes contribution={contribution} />}
    </View>
  );
});
