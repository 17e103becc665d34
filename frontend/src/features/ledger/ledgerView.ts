import type {
  CommitteeDetail,
  ContributionState,
  Debt,
  Ledger,
  LedgerRow,
  Membership,
  Round,
} from '../../api';
import { findMembership } from '../members/selectors';

/** `partial` is due with a part paid. `upcoming` is due in a round that has not opened. */
export type CellState = ContributionState | 'partial' | 'upcoming';

export interface CellView {
  round: Round;
  state: CellState;
  paidMinor: number;
  isPartlyPaid: boolean;
  isPayoutRound: boolean;
}

export interface RowView extends LedgerRow {
  membership: Membership;
  cells: CellView[];
}

export interface DebtView extends Debt {
  debtorName: string;
  creditorName: string;
  currency: string;
}

export interface LedgerView extends Omit<Ledger, 'rows' | 'debts'> {
  committee: CommitteeDetail;
  rows: RowView[];
  debts: DebtView[];
}

function buildCell(committee: CommitteeDetail, row: LedgerRow, round: Round): CellView {
  const partPayment = row.partPayments.find(({ roundNumber }) => roundNumber === round.number);
  let state: CellState = row.contributionStates[round.number - 1] ?? 'due';
  if (state === 'due' && partPayment) state = 'partial';
  if (state === 'due' && round.number > committee.currentRound) state = 'upcoming';
  return {
    round,
    state,
    paidMinor: state === 'confirmed' ? committee.contributionMinor : (partPayment?.paidMinor ?? 0),
    isPartlyPaid: partPayment !== undefined,
    isPayoutRound: round.recipientMembershipId === row.membershipId,
  };
}

/** Resolves the ledger's ids and round numbers to the committee's members and rounds. */
export function buildLedgerView(committee: CommitteeDetail, ledger: Ledger): LedgerView {
  const getName = (membershipId: string) =>
    findMembership(committee, membershipId)?.displayName ?? '';
  return {
    ...ledger,
    committee,
    rows: ledger.rows.flatMap((row) => {
      const membership = findMembership(committee, row.membershipId);
      const cells = committee.rounds.map((round) => buildCell(committee, row, round));
      return membership ? { ...row, membership, cells } : [];
    }),
    debts: ledger.debts.map((debt) => ({
      ...debt,
      debtorName: getName(debt.debtorMembershipId),
      creditorName: getName(debt.creditorMembershipId),
      currency: committee.currency,
    })),
  };
}

export function getTotals({ collectedMinor, paidOutMinor, cashBalanceMinor }: LedgerView) {
  return [
    { key: 'collected', amountMinor: collectedMinor },
    { key: 'paidOut', amountMinor: paidOutMinor },
    { key: 'cashBalance', amountMinor: cashBalanceMinor },
  ] as const;
}

/** A member's figures. After a cancellation the last one is the balance to settle. */
export function getRowTotals({ status }: CommitteeDetail, row: RowView) {
  const settlement = {
    key: row.netMinor < 0 ? 'toPayBack' : 'toGetBack',
    amountMinor: Math.abs(row.netMinor),
  } as const;
  return [
    { key: 'paid', amountMinor: row.paidMinor },
    { key: 'received', amountMinor: row.receivedMinor },
    status === 'cancelled'
      ? settlement
      : ({ key: 'remaining', amountMinor: row.remainingMinor } as const),
  ] as const;
}

export function getMemberDebts({ debts }: LedgerView, membershipId: string): DebtView[] {
  return debts.filter(
    (debt) =>
      debt.debtorMembershipId === membershipId || debt.creditorMembershipId === membershipId,
  );
}
