package store

import "baari/internal/domain"

// InsertActivityEntry appends an entry to its committee's history.
func (tx *Tx) InsertActivityEntry(entry domain.ActivityEntry) error {
	return tx.execNamed(`
		INSERT INTO activity_entries (id, committee_id, actor_user_id, kind, payload, created_at)
		VALUES (:id, :committee_id, :actor_user_id, :kind, :payload, :created_at)`, entry)
}

// ListActivityEntries returns up to limit entries that precede beforeSequence, newest first.
func (tx *Tx) ListActivityEntries(committeeID string, beforeSequence int64, limit int) ([]domain.ActivityEntry, error) {
	return selectRows[domain.ActivityEntry](tx, `
		SELECT * FROM activity_entries WHERE committee_id = ? AND sequence < ?
		ORDER BY sequence DESC LIMIT CAST(? AS INTEGER)`, committeeID, beforeSequence, limit)
}
