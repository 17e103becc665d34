package domain

import "cmp"

// defaultTimeZone applies until the app reports the device's.
const defaultTimeZone = "Asia/Karachi"

// Locale is a user interface language.
type Locale string

// The supported locales.
const (
	LocaleEnglish Locale = "en"
	LocaleUrdu    Locale = "ur"
)

// Validate returns a validation error unless the locale is supported.
func (l Locale) Validate() error { return ValidateEnum("locale", l, LocaleEnglish, LocaleUrdu) }

// User is an account with its profile. DisplayName is empty before the profile step.
type User struct {
	ID                   string    `db:"id" json:"id"`
	Address              string    `db:"address" json:"address"`
	DisplayName          string    `db:"display_name" json:"displayName"`
	Phone                string    `db:"phone" json:"phone,omitempty"`
	Locale               Locale    `db:"locale" json:"locale"`
	TimeZone             string    `db:"time_zone" json:"timeZone"`
	NotificationsEnabled bool      `db:"notifications_enabled" json:"notificationsEnabled"`
	CreatedAt            Timestamp `db:"created_at" json:"createdAt"`
}

// NewUser returns the account that the first sign-in of address creates.
func NewUser(address string, locale Locale, now Timestamp) User {
	return User{
		ID:                   NewID(),
		Address:              address,
		Locale:               locale,
		TimeZone:             defaultTimeZone,
		NotificationsEnabled: true,
		CreatedAt:            now,
	}
}

// ProfilePatch is a partial update of a profile. A nil field is left unchanged.
type ProfilePatch struct {
	DisplayName          *string
	Phone                *string
	Locale               *Locale
	TimeZone             *string
	NotificationsEnabled *bool
}

// Apply returns a normalized copy of user with the patch's fields, or a validation error.
func (p ProfilePatch) Apply(user User) (User, error) {
	var nameErr, phoneErr error
	if p.DisplayName != nil {
		user.DisplayName, nameErr = NormalizeDisplayName(*p.DisplayName)
	}
	if p.Phone != nil {
		user.Phone, phoneErr = NormalizeOptionalPhone("phone", *p.Phone)
	}
	assignIfSet(&user.Locale, p.Locale)
	assignIfSet(&user.TimeZone, p.TimeZone)
	assignIfSet(&user.NotificationsEnabled, p.NotificationsEnabled)
	_, timeZoneErr := LoadTimeZone(user.TimeZone)
	return user, cmp.Or(nameErr, phoneErr, timeZoneErr, user.Locale.Validate())
}
