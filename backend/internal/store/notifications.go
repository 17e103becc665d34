package store

import (
	"encoding/json"

	"baari/internal/domain"
)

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

// ListNotifications returns up to limit notifications that precede beforeSequence, newest first.
func (tx *Tx) ListNotifications(userID string, beforeSequence int64, limit int) ([]domain.Notification, error) {
	return selectRows[domain.Notification](tx, `
		SELECT * FROM notifications WHERE user_id = ? AND sequence < ?
		ORDER BY sequence DESC LIMIT CAST(? AS INTEGER)`, userID, beforeSequence, limit)
}

// CountUnreadNotifications returns the number on the user's badge.
func (tx *Tx) CountUnreadNotifications(userID string) (int, error) {
	return getRow[int](tx, `SELECT count(*) FROM notifications WHERE user_id = ? AND read_at IS NULL`, userID)
}

// MarkNotificationsRead marks the user's notifications with the given ids, or all if ids is nil.
func (tx *Tx) MarkNotificationsRead(userID string, ids []string, now domain.Timestamp) error {
	encodedIDs, err := json.Marshal(ids)
	if err != nil {
		return err
	}
	return tx.exec(`
		UPDATE notifications SET read_at = ?
		WHERE user_id = ? AND read_at IS NULL AND (? OR id IN (SELECT value FROM json_each(?)))`,
		now, userID, ids == nil, string(encodedIDs))
}
