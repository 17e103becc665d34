package domain

import "time"

const day = 24 * time.Hour

// RateLimit allows MaxCount events per subject in any period of length Window.
type RateLimit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// The rate limits. A client is one sign-in address used from one IP address. Its limits are lower
// than the address's, so that one IP address cannot exhaust the quota of an account.
var (
	ClientCodeIntervalLimit = RateLimit{"client_code_interval", 1, 30 * time.Second}
	ClientCodeLimit         = RateLimit{"client_code", 10, day}
	AddressCodeLimit        = RateLimit{"address_code", 30, day}
	IPCodeLimit             = RateLimit{"ip_code", 120, 10 * time.Minute}
	ClientWrongCodeLimit    = RateLimit{"client_wrong_code", 20, day}
	AddressWrongCodeLimit   = RateLimit{"address_wrong_code", 60, day}
	IPWrongCodeLimit        = RateLimit{"ip_wrong_code", 600, 10 * time.Minute}
	UnknownInviteCodeLimit  = RateLimit{"unknown_invite_code", 20, time.Hour}
	ImageUploadLimit        = RateLimit{"image_upload", 500, day}
)
