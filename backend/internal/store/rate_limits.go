package store

import (
	"baari/internal/domain"
)

// CheckRateLimit returns a rate_limited error if subject has used up limit in the window that ends now.
func (tx *Tx) CheckRateLimit(limit domain.RateLimit, subject string, now domain.Timestamp) error {
	expiries, err := selectRows[domain.Timestamp](tx, `
		SELECT expires_at FROM rate_limit_events
		WHERE name = ? AND subject = ? AND expires_at > ? AND expires_at <= ?
		ORDER BY expires_at DESC LIMIT 1 OFFSET ?`,
		limit.Name, subject, now, now.Add(limit.Window), limit.MaxCount-1)
	if err != nil || len(expiries) == 0 {
		return err
	}
	return domain.NewRateLimitError(expiries[0].Time().Sub(now.Time()))
}

// RecordRateLimitEvent counts one event of subject against limit.
func (tx *Tx) RecordRateLimitEvent(limit domain.RateLimit, subject string, now domain.Timestamp) error {
	return tx.exec(`INSERT INTO rate_limit_events (name, subject, expires_at) VALUES (?, ?, ?)`,
		limit.Name, subject, now.Add(limit.Window))
}

// DeleteRateLimitEvent undoes the call of RecordRateLimitEvent with the same arguments.
func (tx *Tx) DeleteRateLimitEvent(limit domain.RateLimit, subject string, recordedAt domain.Timestamp) error {
	return tx.exec(`
		DELETE FROM rate_limit_events WHERE rowid =
			(SELECT rowid FROM rate_limit_events WHERE name = ? AND subject = ? AND expires_at = ?)`,
		limit.Name, subject, recordedAt.Add(limit.Window))
}

// DeleteExpiredRateLimitEvents removes the events that have left their window.
func (tx *Tx) DeleteExpiredRateLimitEvents(now domain.Timestamp) error {
	return tx.exec(`DELETE FROM rate_limit_events WHERE expires_at <= ?`, now)
}
