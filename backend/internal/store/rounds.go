package store

import "baari/internal/domain"

const selectRounds = `
	SELECT id, committee_id, number, due_date, recipient_membership_id, payout_status, onboarded,
		paid_out_date, ifnull(payout_proof_id, '') AS payout_proof_id, acknowledgement, acknowledged_by_name
	FROM rounds`

// InsertSchedule stores the rounds and contributions of a committee.
func (tx *Tx) InsertSchedule(schedule *domain.Schedule) error {
	for _, round := range schedule.Rounds {
		err := tx.execNamed(`
			INSERT INTO rounds (
				id, committee_id, number, due_date, recipient_membership_id, payout_status, onboarded,
				paid_out_date, acknowledgement, acknowledged_by_name)
			VALUES (
				:id, :committee_id, :number, :due_date, :recipient_membership_id, :payout_status, :onboarded,
				:paid_out_date, :acknowledgement, :acknowledged_by_name)`, round)
		if err != nil {
			return err
		}
	}
	for _, contribution := range schedule.Contributions {
		if err := tx.insertContribution(contribution); err != nil {
			return err
		}
	}
	return nil
}

// UpdateRound stores a round's payout and acknowledgement.
func (tx *Tx) UpdateRound(round *domain.Round) error {
	return tx.execNamed(`
		UPDATE rounds SET
			payout_status = :payout_status, paid_out_date = :paid_out_date,
			payout_proof_id = nullif(:payout_proof_id, ''), acknowledgement = :acknowledgement,
			acknowledged_by_name = :acknowledged_by_name
		WHERE committee_id = :committee_id AND number = :number`, round)
}

// GetRound returns a round without checking access.
func (tx *Tx) GetRound(id string) (*domain.Round, error) {
	round, err := getRow[domain.Round](tx, selectRounds+` WHERE id = ?`, id)
	return &round, err
}

// GetRoundByNumber returns one round of a committee.
func (tx *Tx) GetRoundByNumber(committeeID string, number int) (*domain.Round, error) {
	round, err := getRow[domain.Round](tx, selectRounds+` WHERE committee_id = ? AND number = ?`, committeeID, number)
	return &round, err
}

// ListRounds returns a committee's rounds by number.
func (tx *Tx) ListRounds(committeeID string) ([]*domain.Round, error) {
	return selectRows[*domain.Round](tx, selectRounds+` WHERE committee_id = ? ORDER BY number`, committeeID)
}
