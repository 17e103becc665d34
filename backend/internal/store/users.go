package store

import "baari/internal/domain"

// InsertUser stores a new account.
func (tx *Tx) InsertUser(user domain.User) error {
	return tx.execNamed(`
		INSERT INTO users (id, address, display_name, phone, locale, time_zone, notifications_enabled, created_at)
		VALUES (:id, :address, :display_name, :phone, :locale, :time_zone, :notifications_enabled, :created_at)`, user)
}

// GetUser returns an account that has not been deleted.
func (tx *Tx) GetUser(id string) (domain.User, error) {
	return getRow[domain.User](tx, `SELECT * FROM users WHERE id = ? AND address IS NOT NULL`, id)
}

// GetUserByAddress returns the account of a normalized sign-in address.
func (tx *Tx) GetUserByAddress(address string) (domain.User, error) {
	return getRow[domain.User](tx, `SELECT * FROM users WHERE address = ?`, address)
}

// UpdateUser stores the profile of user.
func (tx *Tx) UpdateUser(user domain.User) error {
	return tx.execNamed(`
		UPDATE users SET
			display_name = :display_name, phone = :phone, locale = :locale, time_zone = :time_zone,
			notifications_enabled = :notifications_enabled
		WHERE id = :id`, user)
}

// EraseUser deletes the personal data of an account. The row stays, because the history refers to it.
func (tx *Tx) EraseUser(id string) error {
	for _, statement := range []string{
		`UPDATE users SET address = NULL, display_name = '', phone = '', locale = 'en', time_zone = 'UTC',
			notifications_enabled = FALSE WHERE id = ?`,
		`DELETE FROM sessions WHERE user_id = ?`,
		`DELETE FROM reminder_rules WHERE owner_user_id = ?`,
		`DELETE FROM notifications WHERE user_id = ?`,
	} {
		if err := tx.exec(statement, id); err != nil {
			return err
		}
	}
	return nil
}

// IsEmpty reports whether the database has no users, and so no committees either.
func (tx *Tx) IsEmpty() (bool, error) {
	return getRow[bool](tx, `SELECT NOT EXISTS (SELECT 1 FROM users)`)
}
