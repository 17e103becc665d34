import { FlatList } from 'react-native';

import { ListGroupItem, ListRow, SectionLabel, Text, useScrollProps } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { DebtList } from '../balances/DebtList';
import { CellStateBadge } from '../CellStateBadge';
import { getMemberDebts, type CellView, type LedgerView, type RowView } from '../ledgerView';
import { StatementHero } from './StatementHero';

interface StatementProps {
  ledger: LedgerView;
  row: RowView;
}

export function StatementList({
  ledger,
  row,
  onRefresh,
}: StatementProps & { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={row.cells}
      keyExtractor={({ round }) => round.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={row.cells.length}>
          <StatementRow ledger={ledger} row={row} cell={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <>
          <StatementHero committee={ledger.committee} row={row} />
          <DebtList
            committeeId={ledger.committee.id}
            debts={getMemberDebts(ledger, row.membershipId)}
          />
          <SectionLabel title={t('ledger.statement.rounds')} isInList />
        </>
      }
    />
  );
}

function StatementRow({ ledger, row, cell }: StatementProps & { cell: CellView }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { navigate } = useAppNavigation();
  const { id: committeeId, contributionMinor, currency } = ledger.committee;
  const { round, paidMinor } = cell;
  const total = formatMoney(contributionMinor, currency);
  const amount = cell.isPartlyPaid
    ? t('ledger.paidOfTotal', { paid: formatMoney(paidMinor, currency), total })
    : total;

  return (
    <ListRow
      title={t('common.round', { number: round.number })}
      titleAccessory={<CellStateBadge state={cell.state} />}
      subtitle={
        <>
          <Text
            variant="caption"
            color="textMuted"
          >{`${formatDate(round.dueDate)} · ${amount}`}</Text>
          {cell.isPayoutRound && (
            <Text variant="captionStrong" color="brand">
              {round.payoutStatus === 'paid'
                ? t('ledger.statement.gotPot', { amount: formatMoney(row.receivedMinor, currency) })
                : t(row.membership.isOwn ? 'ledger.yourTurn' : 'ledger.theirTurn')}
            </Text>
          )}
        </>
      }
      onPress={() =>
        navigate('Contribution', { committeeId, roundId: round.id, membershipId: row.membershipId })
      }
    />
  );
}
