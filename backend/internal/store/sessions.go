package store

import "baari/internal/domain"

// InsertSession stores a new session.
func (tx *Tx) InsertSession(session domain.Session) error {
	return tx.execNamed(`INSERT INTO sessions (id, user_id, expires_at) VALUES (:id, :user_id, :expires_at)`, session)
}

// GetSession returns a session that has not been revoked.
func (tx *Tx) GetSession(id string) (domain.Session, error) {
	return getRow[domain.Session](tx, `SELECT * FROM sessions WHERE id = ?`, id)
}

// UpdateSessionExpiry stores the session's ExpiresAt.
func (tx *Tx) UpdateSessionExpiry(session domain.Session) error {
	return tx.execNamed(`UPDATE sessions SET expires_at = :expires_at WHERE id = :id`, session)
}

// DeleteSession removes a session and its device token.
func (tx *Tx) DeleteSession(id string) error {
	return tx.exec(`DELETE FROM sessions WHERE id = ?`, id)
}

// DeleteExpiredSessions removes and returns the sessions that have expired.
func (tx *Tx) DeleteExpiredSessions(now domain.Timestamp) ([]domain.Session, error) {
	return selectRows[domain.Session](tx, `DELETE FROM sessions WHERE expires_at <= ? RETURNING *`, now)
}

// ReplaceDeviceToken makes device the only token of a session, and that session its only holder.
func (tx *Tx) ReplaceDeviceToken(sessionID string, device domain.DeviceToken, now domain.Timestamp) error {
	return tx.exec(`
		INSERT OR REPLACE INTO device_tokens (token, user_id, session_id, platform, updated_at)
		SELECT ?, user_id, id, ?, ? FROM sessions WHERE id = ?`, device.Token, device.Platform, now, sessionID)
}
