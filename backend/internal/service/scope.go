package service

import "baari/internal/domain"

// scope is a transaction in which the caller is authorized as an active member of one committee.
type scope struct {
	*transaction
	*domain.Access
}

// openCommittee returns domain.ErrNotFound unless the user is an active member of the committee.
func (tx *transaction) openCommittee(userID, committeeID string) (*scope, error) {
	committee, roster, err := tx.loadCommittee(committeeID)
	if err != nil {
		return nil, err
	}
	access, err := domain.NewAccess(committee, roster, userID)
	if err != nil {
		return nil, err
	}
	return &scope{transaction: tx, Access: access}, nil
}

// loadCommittee returns a committee and its roster without checking access.
func (tx *transaction) loadCommittee(committeeID string) (*domain.Committee, domain.Roster, error) {
	committee, err := tx.GetCommittee(committeeID)
	if err != nil {
		return nil, nil, err
	}
	roster, err := tx.GetRoster(committeeID)
	return committee, roster, err
}
