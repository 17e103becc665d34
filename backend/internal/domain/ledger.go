package domain

import "slices"

// Ledger is the member-by-round register with its totals. All of it is derived from contributions.
type Ledger struct {
	CollectedMinor   int64        `json:"collectedMinor"`
	PaidOutMinor     int64        `json:"paidOutMinor"`
	CashBalanceMinor int64        `json:"cashBalanceMinor"`
	Rows             []*LedgerRow `json:"rows"`
	Debts            []Debt       `json:"debts"`
}

// LedgerRow is one slot's statement. ReceivedMinor is what was collected for the slot's paid
// round, so it leaves out the arrears that are still owed to the slot.
type LedgerRow struct {
	MembershipID       string              `json:"membershipId"`
	PaidMinor          int64               `json:"paidMinor"`
	ReceivedMinor      int64               `json:"receivedMinor"`
	RemainingMinor     int64               `json:"remainingMinor"`
	NetMinor           int64               `json:"netMinor"`
	ContributionStates []ContributionState `json:"contributionStates"`
	PartPayments       []PartPayment       `json:"partPayments"`
	PaidMinorByRound   []int64             `json:"-"`
}

// PartPayment is an unconfirmed contribution with a confirmed payment.
type PartPayment struct {
	RoundNumber int   `json:"roundNumber"`
	PaidMinor   int64 `json:"paidMinor"`
}

// Cover is a confirmed, unsettled payment that one member made for another.
type Cover struct {
	Payment
	DebtorMembershipID string `db:"debtor_membership_id"`
	RoundNumber        int    `db:"round_number"`
}

// Debt is a cover as the caller sees it.
type Debt struct {
	PaymentID            string   `json:"paymentId"`
	DebtorMembershipID   string   `json:"debtorMembershipId"`
	CreditorMembershipID string   `json:"creditorMembershipId"`
	AmountMinor          int64    `json:"amountMinor"`
	RoundNumber          int      `json:"roundNumber"`
	Actions              []Action `json:"actions"`
}

// ViewLedger returns the ledger with its rows in payout order.
func (a *Access) ViewLedger(records *CommitteeRecords, covers []*Cover) *Ledger {
	ledger := &Ledger{Debts: mapSlice(covers, a.viewDebt)}
	rowsBySlotNumber := make([]*LedgerRow, MaxSlotCount+1)
	for _, slot := range a.Roster.InPayoutOrder() {
		row := &LedgerRow{
			MembershipID:       slot.ID,
			ContributionStates: slices.Repeat([]ContributionState{ContributionDue}, len(records.Rounds)),
			PartPayments:       []PartPayment{},
			PaidMinorByRound:   make([]int64, len(records.Rounds)),
		}
		ledger.Rows = append(ledger.Rows, row)
		rowsBySlotNumber[slot.SlotNumber] = row
	}
	for _, cell := range records.Cells {
		rowsBySlotNumber[cell.SlotNumber].addCell(cell)
		ledger.addCell(cell, records.Rounds[cell.RoundNumber-1])
	}
	for _, row := range ledger.Rows {
		row.NetMinor = row.PaidMinor - row.ReceivedMinor
		if a.Committee.Status != CommitteeCancelled {
			row.RemainingMinor = a.Committee.PotMinor() - row.PaidMinor
		}
	}
	return ledger
}

func (l *Ledger) addCell(cell Cell, round *Round) {
	l.CollectedMinor += cell.PaidMinor
	if round.PayoutStatus == PayoutPaid {
		l.PaidOutMinor += cell.PaidMinor
		l.Rows[round.Number-1].ReceivedMinor += cell.PaidMinor
	} else if !cell.AutoConfirmed {
		l.CashBalanceMinor += cell.PaidMinor
	}
}

func (r *LedgerRow) addCell(cell Cell) {
	r.PaidMinor += cell.PaidMinor
	r.ContributionStates[cell.RoundNumber-1] = cell.State
	r.PaidMinorByRound[cell.RoundNumber-1] = cell.PaidMinor
	if cell.State != ContributionConfirmed && cell.PaidMinor > 0 {
		r.PartPayments = append(r.PartPayments, PartPayment{RoundNumber: cell.RoundNumber, PaidMinor: cell.PaidMinor})
	}
}

func (a *Access) viewDebt(cover *Cover) Debt {
	return Debt{
		PaymentID:            cover.ID,
		DebtorMembershipID:   cover.DebtorMembershipID,
		CreditorMembershipID: cover.CreditorMembershipID,
		AmountMinor:          cover.AmountMinor,
		RoundNumber:          cover.RoundNumber,
		Actions:              listAllowed([]checkedAction{{"settle", a.checkSettle(&cover.Payment)}}),
	}
}
