package store

import "baari/internal/domain"

// ReminderCheck identifies a round whose reminders the job has to evaluate.
type ReminderCheck struct {
	CommitteeID string `db:"committee_id"`
	RoundNumber int    `db:"round_number"`
}

// selectOwedContributions fixes the join order with CROSS JOIN, so that it starts from one committee's slots.
const selectOwedContributions = `
	SELECT owed.id, owed.round_id, owed.round_number, owed.due_date, owed.overdue_at,
		owed.amount_minor - owed.paid_minor AS balance_minor,
		max(owed.owed_since, ifnull(slot.owned_since, 0)) AS owed_since,
		owner.user_id, users.time_zone,
		(SELECT ifnull(group_concat(source_id), '') FROM reminder_deliveries
			WHERE round_id = owed.round_id AND user_id = owner.user_id) AS sent_source_ids
	FROM committees
	CROSS JOIN memberships AS slot ON slot.committee_id = committees.id
	CROSS JOIN memberships AS owner
		ON owner.committee_id = committees.id AND owner.id = ifnull(slot.payer_membership_id, slot.id)
	CROSS JOIN contributions AS owed INDEXED BY contributions_unpaid ON owed.membership_id = slot.id
	CROSS JOIN users ON users.id = owner.user_id
	WHERE committees.id = ? AND committees.status = 'active'
		AND owed.state IN ('due', 'rejected', 'overdue') AND NOT owed.auto_confirmed`

// ListRoundOwedContributions returns what users owe for one round.
func (tx *Tx) ListRoundOwedContributions(check ReminderCheck) ([]domain.OwedContribution, error) {
	return selectRows[domain.OwedContribution](tx, selectOwedContributions+`
		AND owed.round_number = CAST(? AS INTEGER) ORDER BY owed.slot_number`, check.CommitteeID, check.RoundNumber)
}

// ListUserOwedContributions returns what one user owes in a committee, future rounds included.
func (tx *Tx) ListUserOwedContributions(committeeID, userID string) ([]domain.OwedContribution, error) {
	return selectRows[domain.OwedContribution](tx, selectOwedContributions+`
		AND owner.user_id = ? ORDER BY owed.slot_number`, committeeID, userID)
}

// ListDueReminderChecks returns up to limit rounds whose check time has passed, longest waiting first.
func (tx *Tx) ListDueReminderChecks(now domain.Timestamp, limit int) ([]ReminderCheck, error) {
	return selectRows[ReminderCheck](tx, `
		SELECT committee_id, round_number FROM reminder_checks WHERE check_at <= ?
		ORDER BY check_at LIMIT CAST(? AS INTEGER)`, now, limit)
}

// ScheduleReminderCheck sets the round's next check time. Zero means never.
func (tx *Tx) ScheduleReminderCheck(check ReminderCheck, checkAt domain.Timestamp) error {
	return tx.exec(`UPDATE reminder_checks SET check_at = ? WHERE committee_id = ? AND round_number = ?`,
		checkAt, check.CommitteeID, check.RoundNumber)
}

// InsertReminderDeliveries marks every source of reminder as sent. It fails for one already sent.
func (tx *Tx) InsertReminderDeliveries(reminder domain.Reminder) error {
	for _, sourceID := range reminder.SourceIDs {
		err := tx.exec(`INSERT INTO reminder_deliveries (round_id, user_id, source_id) VALUES (?, ?, ?)`,
			reminder.Payload.RoundID, reminder.UserID, sourceID)
		if err != nil {
			return err
		}
	}
	return nil
}
