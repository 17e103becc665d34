import type { Debt, Ledger, LedgerRow } from '../api';

export function buildLedgerRow(slotNumber: number, overrides: Partial<LedgerRow> = {}): LedgerRow {
  const { paidMinor = 0, receivedMinor = 0 } = overrides;
  return {
    membershipId: `membership-${slotNumber}`,
    paidMinor,
    receivedMinor,
    remainingMinor: 3_000_000 - paidMinor,
    netMinor: paidMinor - receivedMinor,
    contributionStates: ['due', 'due', 'due'],
    partPayments: [],
    ...overrides,
  };
}

/** Slot 1 covered round 1 for slot 3. */
export function buildDebt(overrides: Partial<Debt> = {}): Debt {
  return {
    paymentId: 'payment-1',
    debtorMembershipId: 'membership-3',
    creditorMembershipId: 'membership-1',
    amountMinor: 1_000_000,
    roundNumber: 1,
    actions: ['settle'],
    ...overrides,
  };
}

/** The default committee in round 2, of which slot 3 has paid Rs 4,000.05. */
export function buildLedger(overrides: Partial<Ledger> = {}): Ledger {
  return {
    collectedMinor: 4_400_005,
    paidOutMinor: 3_000_000,
    cashBalanceMinor: 400_005,
    rows: [
      buildLedgerRow(1, {
        paidMinor: 1_000_000,
        receivedMinor: 3_000_000,
        contributionStates: ['confirmed', 'due', 'due'],
      }),
      buildLedgerRow(2, {
        paidMinor: 2_000_000,
        contributionStates: ['confirmed', 'confirmed', 'overdue'],
      }),
      buildLedgerRow(3, {
        paidMinor: 1_400_005,
        contributionStates: ['confirmed', 'due', 'due'],
        partPayments: [{ roundNumber: 2, paidMinor: 400_005 }],
      }),
    ],
    debts: [],
    ...overrides,
  };
}
