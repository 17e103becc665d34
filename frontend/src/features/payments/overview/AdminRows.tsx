import type { ContributionSummary } from '../../../api';
import { Avatar, ContributionStateBadge, ListRow, Text, useIsCompact } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { CashButton } from '../cash';
import { ProofThumbnail } from '../proof';
import { getOpenAmountMinor } from './aggregates';

type RowProps = { contribution: ContributionSummary };

function useAmountInRound(contribution: ContributionSummary): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = formatMoney(getOpenAmountMinor(contribution), contribution.currency);
  return t('payments.tab.amountInRound', { amount, number: contribution.roundNumber });
}

export function ReviewableRow({ contribution }: RowProps) {
  const navigation = useAppNavigation();
  const amountInRound = useAmountInRound(contribution);
  const { id: contributionId, memberName } = contribution;
  const proofId = contribution.latestPayment?.proofId;

  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={amountInRound}
      trailing={proofId ? <ProofThumbnail proofId={proofId} /> : undefined}
      onPress={() => navigation.navigate('ReviewProof', { contributionId })}
    />
  );
}

/** On a narrow screen the avatar is left out, to make room for the text. */
export function CollectableRow({
  contribution,
  onRecordCash,
}: RowProps & { onRecordCash: () => void }) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const amountInRound = useAmountInRound(contribution);
  const { committeeId, roundId, membershipId, memberName, state } = contribution;

  const cashButton = contribution.actions.includes('record_cash') && (
    <CashButton memberName={memberName} onPress={onRecordCash} />
  );

  return (
    <ListRow
      leading={!isCompact && <Avatar name={memberName} />}
      title={memberName}
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {amountInRound}
          </Text>
          {state !== 'due' && <ContributionStateBadge state={state} />}
        </>
      }
      action={cashButton}
      onPress={() => navigation.navigate('Contribution', { committeeId, roundId, membershipId })}
    />
  );
}
