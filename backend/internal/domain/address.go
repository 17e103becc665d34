package domain

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

const (
	defaultPhoneRegion = "PK"
	maxEmailLength     = 254
)

// NormalizeEmail trims an e-mail address and converts it to lower case.
func NormalizeEmail(value string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(value, isInvisible))
	parsed, err := mail.ParseAddress(email)
	_, host, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailLength || !strings.Contains(host, ".") {
		return "", NewValidationError("email", "must be an e-mail address")
	}
	return email, nil
}

// NormalizePhone converts a phone number in any common notation to E.164.
func NormalizePhone(field, value string) (string, error) {
	compact := strings.TrimPrefix(NormalizeCode(value), "TEL:")
	number, err := phonenumbers.Parse(compact, defaultPhoneRegion)
	// Parse maps letters to keypad digits, which would turn a typing error into another number.
	if err != nil || !phonenumbers.IsValidNumber(number) || strings.ContainsFunc(compact, unicode.IsLetter) {
		return "", NewValidationError(field, "must be a phone number")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// NormalizeOptionalPhone is NormalizePhone for a field that may be blank.
func NormalizeOptionalPhone(field, value string) (string, error) {
	if strings.TrimFunc(value, isInvisible) == "" {
		return "", nil
	}
	return NormalizePhone(field, value)
}
