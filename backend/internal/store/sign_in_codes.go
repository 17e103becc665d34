package store

import "baari/internal/domain"

// ReplaceSignInCode stores code as the only code of its address.
func (tx *Tx) ReplaceSignInCode(code domain.SignInCode) error {
	return tx.execNamed(`
		INSERT OR REPLACE INTO sign_in_codes (address_hash, code_hash, locale, failed_attempt_count, expires_at)
		VALUES (:address_hash, :code_hash, :locale, :failed_attempt_count, :expires_at)`, code)
}

// GetSignInCode returns the latest code of an address, valid or not.
func (tx *Tx) GetSignInCode(addressHash string) (domain.SignInCode, error) {
	return getRow[domain.SignInCode](tx, `SELECT * FROM sign_in_codes WHERE address_hash = ?`, addressHash)
}

// IncrementFailedAttemptCount counts a wrong attempt against the code of an address, if it has one.
func (tx *Tx) IncrementFailedAttemptCount(addressHash string) error {
	return tx.exec(`
		UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE address_hash = ?`, addressHash)
}

// DeleteSignInCode removes the code of an address.
func (tx *Tx) DeleteSignInCode(addressHash string) error {
	return tx.exec(`DELETE FROM sign_in_codes WHERE address_hash = ?`, addressHash)
}

// DeleteExpiredSignInCodes removes the codes that have expired.
func (tx *Tx) DeleteExpiredSignInCodes(now domain.Timestamp) error {
	return tx.exec(`DELETE FROM sign_in_codes WHERE expires_at <= ?`, now)
}
