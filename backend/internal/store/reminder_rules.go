package store

import "baari/internal/domain"

const selectReminderRules = `
	SELECT id, committee_id, scope, offset_days, time_of_day, enabled, deleted, created_by, effective_at,
		ifnull(owner_user_id, '') AS owner_user_id
	FROM reminder_rules`

// InsertReminderRule stores a new rule.
func (tx *Tx) InsertReminderRule(rule domain.ReminderRule) error {
	return tx.execNamed(`
		INSERT INTO reminder_rules (
			id, committee_id, scope, owner_user_id, offset_days, time_of_day, enabled, deleted,
			created_by, effective_at)
		VALUES (
			:id, :committee_id, :scope, nullif(:owner_user_id, ''), :offset_days, :time_of_day, :enabled, :deleted,
			:created_by, :effective_at)`, rule)
}

// UpdateReminderRule stores the mutable fields of rule.
func (tx *Tx) UpdateReminderRule(rule domain.ReminderRule) error {
	return tx.execNamed(`
		UPDATE reminder_rules SET
			offset_days = :offset_days, time_of_day = :time_of_day, enabled = :enabled, deleted = :deleted,
			effective_at = :effective_at
		WHERE id = :id`, rule)
}

// GetReminderRule returns a rule, deleted or not.
func (tx *Tx) GetReminderRule(id string) (domain.ReminderRule, error) {
	return getRow[domain.ReminderRule](tx, selectReminderRules+` WHERE id = ?`, id)
}

// ListReminderRules returns a committee's rules of all owners, earliest first.
func (tx *Tx) ListReminderRules(committeeID string) ([]domain.ReminderRule, error) {
	return selectRows[domain.ReminderRule](tx, selectReminderRules+`
		WHERE committee_id = ? AND NOT deleted ORDER BY offset_days, time_of_day, id`, committeeID)
}
