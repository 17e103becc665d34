import { getStateLabelKey } from '../cellAppearance';
import { getMemberDebts, getRowTotals, type LedgerView, type RowView } from '../ledgerView';
import { createReportContext, type ReportOptions } from '../reportContext';

/** A member's statement as text for a chat: totals, unconfirmed rounds and unsettled covers. */
export function buildStatementMessage(
  ledger: LedgerView,
  row: RowView,
  options: ReportOptions,
): string {
  const { t, formatMoney, describeDebt, timestampText } = createReportContext(ledger, options);
  const { committee } = ledger;
  const { displayName: name, payoutRound, paidCount } = row.membership;
  const openCells =
    committee.status === 'cancelled'
      ? []
      : row.cells.filter(({ state }) => state !== 'confirmed' && state !== 'upcoming');

  const paragraphs = [
    [
      t('ledger.statement.messageTitle', { name, committeeName: committee.name }),
      t('ledger.statement.messageProgress', { payoutRound, paidCount, total: committee.slotCount }),
    ],
    getRowTotals(committee, row).map(
      ({ key, amountMinor }) => `${t(`ledger.totals.${key}`)}: ${formatMoney(amountMinor)}`,
    ),
    openCells.map(({ round, state, paidMinor }) =>
      t('ledger.statement.messageRound', {
        number: round.number,
        state: t(getStateLabelKey(state)),
        amount: formatMoney(committee.contributionMinor - paidMinor),
      }),
    ),
    getMemberDebts(ledger, row.membershipId).map(describeDebt),
    [timestampText],
  ];

  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
