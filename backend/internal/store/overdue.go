package store

import "baari/internal/domain"

// MarkOverdueBatch marks up to limit late contributions as overdue and returns the committee id of each.
func (tx *Tx) MarkOverdueBatch(now domain.Timestamp, limit int) ([]string, error) {
	return selectRows[string](tx, `
		UPDATE contributions SET state = 'overdue', updated_at = ?1
		WHERE (committee_id, round_number, slot_number) IN (
			SELECT committee_id, round_number, slot_number FROM contributions
			WHERE state IN ('due', 'rejected') AND overdue_at <= ?1 LIMIT ?2)
		RETURNING committee_id`, now, limit)
}

// MarkCommitteeOverdue marks one committee's late contributions as overdue.
func (tx *Tx) MarkCommitteeOverdue(committeeID string, now domain.Timestamp) error {
	return tx.exec(`
		UPDATE contributions SET state = 'overdue', updated_at = ?2
		WHERE committee_id = ?1 AND state IN ('due', 'rejected') AND overdue_at <= ?2`, committeeID, now)
}

// SetRoundDeadline moves the end of a round's grace period. An overdue contribution that is no
// longer late returns to rejected if its latest payment failed, and to due otherwise.
func (tx *Tx) SetRoundDeadline(committeeID string, roundNumber int, overdueAt, now domain.Timestamp) error {
	err := tx.exec(`
		UPDATE contributions SET overdue_at = ?
		WHERE committee_id = ? AND round_number = ? AND NOT auto_confirmed`, overdueAt, committeeID, roundNumber)
	if err != nil || overdueAt <= now {
		return err
	}
	return tx.exec(`
		UPDATE contributions SET updated_at = ?, state = iif(
			(SELECT status FROM payments WHERE id = latest_payment_id) IN ('rejected', 'reversed'), 'rejected', 'due')
		WHERE committee_id = ? AND round_number = ? AND state = 'overdue'`, now, committeeID, roundNumber)
}

// ClearDeadlines keeps the contributions of a cancelled committee from becoming overdue.
func (tx *Tx) ClearDeadlines(committeeID string) error {
	return tx.exec(`
		UPDATE contributions SET overdue_at = NULL
		WHERE committee_id = ? AND state IN ('due', 'rejected', 'overdue')`, committeeID)
}
