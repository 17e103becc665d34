package service

import (
	"errors"

	"baari/internal/domain"
)

// detectReplay interprets the lookup of a client-chosen id. isSameRequest tells whether the row
// that was found has the caller and the target of the current request.
func detectReplay(lookupErr error, isSameRequest bool) (bool, error) {
	switch {
	case errors.Is(lookupErr, domain.ErrNotFound):
		return false, nil
	case lookupErr != nil:
		return false, lookupErr
	case !isSameRequest:
		return false, domain.ErrIDConflict
	default:
		return true, nil
	}
}
