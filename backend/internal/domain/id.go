package domain

import (
	"encoding/json"

	"github.com/google/uuid"
)

const uuidLength = 36

// NewID returns a version 7 UUID. Its time prefix keeps rows created together adjacent in indexes.
func NewID() string { return uuid.Must(uuid.NewV7()).String() }

// ValidateID returns a validation error for field unless id is a UUID in canonical form.
func ValidateID(field, id string) error {
	if len(id) != uuidLength || uuid.Validate(id) != nil {
		return NewValidationError(field, "must be a UUID")
	}
	return nil
}

// ValidateOptionalID is ValidateID for a field that may be empty.
func ValidateOptionalID(field, id string) error {
	if id == "" {
		return nil
	}
	return ValidateID(field, id)
}

// NullableID is an id that is null in JSON when it is empty.
type NullableID string

// MarshalJSON implements json.Marshaler.
func (id NullableID) MarshalJSON() ([]byte, error) {
	if id == "" {
		return []byte("null"), nil
	}
	return json.Marshal(string(id))
}
