package domain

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
