package store

// IsEmpty reports whether the database has no users, and so no committees either.
func (tx *Tx) IsEmpty() (bool, error) {
	return getRow[bool](tx, `SELECT NOT EXISTS (SELECT 1 FROM users)`)
}
