package store

import "baari/internal/domain"

const (
	selectContributionColumns = `
		SELECT c.id, c.committee_id, c.round_id, c.round_number, c.slot_number, c.membership_id, c.state,
			c.amount_minor, c.paid_minor, c.auto_confirmed, c.due_date, c.overdue_at, c.owed_since, c.updated_at,
			ifnull(c.latest_payment_id, '') AS latest_payment_id`
	selectContributions = selectContributionColumns + ` FROM contributions c`

	// Without the cast, SQLite plans by the bound value and compiles the statement again on each run.
	whereInRound = ` WHERE committee_id = ? AND round_number = CAST(? AS INTEGER)`
)

// insertContribution binds by position, which is faster: Start runs it up to 2,500 times.
func (tx *Tx) insertContribution(c *domain.Contribution) error {
	return tx.exec(`
		INSERT INTO contributions (
			id, committee_id, round_id, round_number, slot_number, membership_id, state,
			amount_minor, paid_minor, auto_confirmed, due_date, overdue_at, owed_since, updated_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
		c.ID, c.CommitteeID, c.RoundID, c.RoundNumber, c.SlotNumber, c.MembershipID, c.State,
		c.AmountMinor, c.PaidMinor, c.AutoConfirmed, c.DueDate, c.OverdueAt, c.OwedSince, c.UpdatedAt)
}

// UpdateContribution stores a contribution's state and paid amount.
func (tx *Tx) UpdateContribution(contribution *domain.Contribution) error {
	return tx.execNamed(`
		UPDATE contributions SET
			state = :state, paid_minor = :paid_minor, latest_payment_id = nullif(:latest_payment_id, ''),
			owed_since = :owed_since, updated_at = :updated_at
		WHERE committee_id = :committee_id AND round_number = :round_number AND slot_number = :slot_number`, contribution)
}

// GetContribution returns a contribution without checking access.
func (tx *Tx) GetContribution(id string) (*domain.Contribution, error) {
	contribution, err := getRow[domain.Contribution](tx, selectContributions+` WHERE id = ?`, id)
	return &contribution, err
}

// GetRoundContribution returns what one slot owes for a round.
func (tx *Tx) GetRoundContribution(round *domain.Round, membershipID string) (*domain.Contribution, error) {
	contribution, err := getRow[domain.Contribution](tx, selectContributions+whereInRound+`
		AND membership_id = ?`, round.CommitteeID, round.Number, membershipID)
	return &contribution, err
}

// ListRoundContributions returns a round's contributions by slot number.
func (tx *Tx) ListRoundContributions(round *domain.Round) ([]*domain.Contribution, error) {
	return selectRows[*domain.Contribution](tx, selectContributions+whereInRound+`
		ORDER BY slot_number`, round.CommitteeID, round.Number)
}

// ListCells returns a committee's contributions by round, without those that are due with nothing paid.
func (tx *Tx) ListCells(committeeID string) ([]domain.Cell, error) {
	return selectRows[domain.Cell](tx, `
		SELECT round_number, slot_number, state, paid_minor, auto_confirmed FROM contributions
		WHERE committee_id = ? AND (state <> 'due' OR paid_minor > 0)
		ORDER BY round_number, slot_number`, committeeID)
}

// CountUnconfirmedContributions returns how many contributions keep a round from being ready.
func (tx *Tx) CountUnconfirmedContributions(round *domain.Round) (int, error) {
	return getRow[int](tx, `
		SELECT count(*) FROM contributions`+whereInRound+` AND state <> 'confirmed'`, round.CommitteeID, round.Number)
}

// CountSubmittedContributions returns how many of a committee's contributions await review.
func (tx *Tx) CountSubmittedContributions(committeeID string) (int, error) {
	return getRow[int](tx, `SELECT count(*) FROM contributions WHERE committee_id = ? AND state = 'submitted'`, committeeID)
}
