package domain

import "slices"

// ValidateRange returns a validation error for field unless minimum <= value <= maximum.
func ValidateRange[T int | int64](field string, value, minimum, maximum T) error {
	if value < minimum || value > maximum {
		return NewValidationError(field, "must be from %d to %d (actual: %d)", minimum, maximum, value)
	}
	return nil
}

// ValidateEnum returns a validation error for field unless value is one of allowed.
func ValidateEnum[T ~string](field string, value T, allowed ...T) error {
	if !slices.Contains(allowed, value) {
		return NewValidationError(field, "must be one of %v", allowed)
	}
	return nil
}
