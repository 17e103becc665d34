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
