package domain

// Access is a committee as one active member, the caller, may see and change it. Each check method
// returns the first error in the API's order of precedence, or nil if the action is allowed. The
// same methods guard the use cases and fill the actions of the resources.
type Access struct {
	Committee *Committee
	Roster    Roster
	Caller    *Membership
}

// NewAccess returns ErrNotFound unless the user is an active member of the committee.
func NewAccess(committee *Committee, roster Roster, userID string) (*Access, error) {
	caller := roster.FindByUser(userID)
	if caller == nil || !caller.IsActive() {
		return nil, ErrNotFound
	}
	return &Access{Committee: committee, Roster: roster, Caller: caller}, nil
}

// IsOwn reports whether the caller holds the slot or is its payer.
func (a *Access) IsOwn(membershipID string) bool {
	return a.Roster.OwnerUserID(membershipID) == a.Caller.UserID
}

// CheckAdmin returns ErrForbidden unless the caller is an admin.
func (a *Access) CheckAdmin() error { return ensure(a.Caller.IsAdmin(), ErrForbidden) }

// ensure returns err unless condition holds.
func ensure(condition bool, err error) error {
	if condition {
		return nil
	}
	return err
}

// Action names something that the caller may do with a resource now.
type Action string

// checkedAction pairs an action with the result of its check method.
type checkedAction struct {
	action Action
	err    error
}

// listAllowed returns the actions whose check passed. The result is never nil.
func listAllowed(checked []checkedAction) []Action {
	actions := []Action{}
	for _, candidate := range checked {
		if candidate.err == nil {
			actions = append(actions, candidate.action)
		}
	}
	return actions
}
