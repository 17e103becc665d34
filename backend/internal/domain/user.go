package domain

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

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName          *string
	Phone                *string
	Locale               *Locale
	TimeZone             *string
	NotificationsEnabled *bool
}

// ApplyUpdate returns the user with the normalized values of update, or a validation error.
func (u User) ApplyUpdate(update ProfileUpdate) (User, error) {
	var err error
	if update.DisplayName != nil {
		if u.DisplayName, err = NormalizeDisplayName(*update.DisplayName); err != nil {
			return User{}, err
		}
	}
	if update.Phone != nil {
		if u.Phone, err = NormalizeOptionalPhone("phone", *update.Phone); err != nil {
			return User{}, err
		}
	}
	if update.TimeZone != nil {
		if _, err = LoadTimeZone(*update.TimeZone); err != nil {
			return User{}, err
		}
		u.TimeZone = *update.TimeZone
	}
	if update.NotificationsEnabled != nil {
		u.NotificationsEnabled = *update.NotificationsEnabled
	}
	if update.Locale != nil {
		u.Locale = *update.Locale
	}
	return u, u.Locale.Validate()
}
