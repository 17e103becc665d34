package domain

// ContributionState is the stage of a contribution.
type ContributionState string

// The contribution states.
const (
	ContributionDue       ContributionState = "due"
	ContributionSubmitted ContributionState = "submitted"
	ContributionConfirmed ContributionState = "confirmed"
	ContributionRejected  ContributionState = "rejected"
	ContributionOverdue   ContributionState = "overdue"
)

// IsUnpaid reports whether a contribution in this state awaits a payment.
func (s ContributionState) IsUnpaid() bool {
	return s != ContributionSubmitted && s != ContributionConfirmed
}

// ContributionFilter selects contributions across a user's committees.
type ContributionFilter string

// The contribution filters.
const (
	FilterPayable     ContributionFilter = "payable"
	FilterCollectable ContributionFilter = "collectable"
	FilterReviewable  ContributionFilter = "reviewable"
)

// Cell is the part of a contribution from which the ledger and all counts are computed.
// AutoConfirmed marks the recipient's own share, for which no money moves.
type Cell struct {
	RoundNumber   int               `db:"round_number" json:"-"`
	SlotNumber    int               `db:"slot_number" json:"-"`
	State         ContributionState `db:"state" json:"state"`
	PaidMinor     int64             `db:"paid_minor" json:"paidMinor"`
	AutoConfirmed bool              `db:"auto_confirmed" json:"autoConfirmed"`
}

// Contribution is what one slot owes for one round. OverdueAt is the end of its grace period, or 0
// if it never becomes overdue. LatestPaymentID is the payment that last changed its state.
type Contribution struct {
	ID string `db:"id" json:"id"`
	Cell
	CommitteeID     string    `db:"committee_id" json:"-"`
	RoundID         string    `db:"round_id" json:"roundId"`
	MembershipID    string    `db:"membership_id" json:"membershipId"`
	AmountMinor     int64     `db:"amount_minor" json:"amountMinor"`
	DueDate         Date      `db:"due_date" json:"-"`
	LatestPaymentID string    `db:"latest_payment_id" json:"-"`
	OverdueAt       Timestamp `db:"overdue_at" json:"-"`
	OwedSince       Timestamp `db:"owed_since" json:"-"`
	UpdatedAt       Timestamp `db:"updated_at" json:"updatedAt"`
}

// BalanceMinor returns the amount that confirmed payments do not cover yet.
func (c *Contribution) BalanceMinor() int64 { return c.AmountMinor - c.PaidMinor }

// ConfirmWithoutPayment confirms an auto-confirmed or onboarded contribution.
func (c *Contribution) ConfirmWithoutPayment(now Timestamp) { c.credit(c.BalanceMinor(), now) }

// RevertAutoConfirmation returns the recipient's share of a round that will not be paid to due.
func (c *Contribution) RevertAutoConfirmation(now Timestamp) {
	c.PaidMinor = 0
	c.setState(ContributionDue, now)
}

func (c *Contribution) credit(amountMinor int64, now Timestamp) {
	c.PaidMinor += amountMinor
	switch {
	case c.BalanceMinor() == 0:
		c.setState(ContributionConfirmed, now)
	case c.OverdueAt != 0 && c.OverdueAt <= now:
		c.setState(ContributionOverdue, now)
	default:
		c.setState(ContributionDue, now)
	}
}

func (c *Contribution) setState(state ContributionState, now Timestamp) {
	if state.IsUnpaid() && !c.State.IsUnpaid() {
		c.OwedSince = now
	}
	c.State, c.UpdatedAt = state, now
}
