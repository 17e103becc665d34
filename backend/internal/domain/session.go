package domain

// Session is one sign-in of a user on one installation.
type Session struct {
	ID        string    `db:"id"`
	UserID    string    `db:"user_id"`
	ExpiresAt Timestamp `db:"expires_at"`
}

// SignInCode is the latest code sent to an address. Both are stored as keyed hashes.
type SignInCode struct {
	AddressHash        string    `db:"address_hash"`
	CodeHash           string    `db:"code_hash"`
	Locale             Locale    `db:"locale"`
	FailedAttemptCount int       `db:"failed_attempt_count"`
	ExpiresAt          Timestamp `db:"expires_at"`
}

// DeviceToken identifies the installation that receives a session's pushes.
type DeviceToken struct {
	Token    string
	Platform string
}

// Validate returns a validation error for an empty or long token or an unknown platform.
func (d DeviceToken) Validate() error {
	if _, err := normalizeLine("token", d.Token, 1, 200); err != nil {
		return err
	}
	return ValidateEnum("platform", d.Platform, "ios", "android")
}
