package store

import "baari/internal/domain"

// InsertCommittee stores a new committee.
func (tx *Tx) InsertCommittee(committee *domain.Committee) error {
	return tx.execNamed(`
		INSERT INTO committees (
			id, name, currency, contribution_minor, frequency, start_date, grace_days, slot_count,
			time_zone, auto_confirm_recipient, payment_instructions, status, current_round,
			onboarded, invite_code, created_by, created_at)
		VALUES (
			:id, :name, :currency, :contribution_minor, :frequency, :start_date, :grace_days, :slot_count,
			:time_zone, :auto_confirm_recipient, :payment_instructions, :status, :current_round,
			:onboarded, :invite_code, :created_by, :created_at)`, committee)
}

// UpdateCommittee stores a committee's terms, status and current round.
func (tx *Tx) UpdateCommittee(committee *domain.Committee) error {
	return tx.execNamed(`
		UPDATE committees SET
			name = :name, currency = :currency, contribution_minor = :contribution_minor,
			frequency = :frequency, start_date = :start_date, grace_days = :grace_days,
			slot_count = :slot_count, time_zone = :time_zone, auto_confirm_recipient = :auto_confirm_recipient,
			payment_instructions = :payment_instructions, status = :status, current_round = :current_round
		WHERE id = :id`, committee)
}

// GetCommittee returns a committee without checking access.
func (tx *Tx) GetCommittee(id string) (*domain.Committee, error) {
	committee, err := getRow[domain.Committee](tx, `SELECT * FROM committees WHERE id = ?`, id)
	return &committee, err
}
