package store

import "baari/internal/domain"

// InsertNotification adds a notification to its user's inbox.
func (tx *Tx) InsertNotification(notification domain.Notification) error {
	return tx.execNamed(`
		INSERT INTO notifications (id, user_id, committee_id, kind, payload, created_at)
		VALUES (:id, :user_id, :committee_id, :kind, :payload, :created_at)`, notification)
}

// ListPushTokens returns the user's device tokens, or none if the user disabled notifications.
func (tx *Tx) ListPushTokens(userID string) ([]string, error) {
	return selectRows[string](tx, `
		SELECT token FROM device_tokens JOIN users ON users.id = user_id
		WHERE user_id = ? AND notifications_enabled`, userID)
}
