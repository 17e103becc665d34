package service

import (
	"context"

	"baari/internal/domain"
)

// GetProfile returns the user's own account.
func (s *Service) GetProfile(ctx context.Context, userID string) (domain.User, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (domain.User, error) { return tx.GetUser(userID) })
}

// UpdateProfile changes the user's profile. A new name or phone also applies to their memberships.
func (s *Service) UpdateProfile(ctx context.Context, userID string, patch domain.ProfilePatch) (domain.User, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (domain.User, error) {
		previous, err := tx.GetUser(userID)
		if err != nil {
			return previous, err
		}
		user, err := patch.Apply(previous)
		if err != nil || user == previous {
			return user, err
		}
		if err := tx.UpdateUser(user); err != nil {
			return user, err
		}
		if user.DisplayName == previous.DisplayName && user.Phone == previous.Phone {
			return user, nil
		}
		return user, tx.visitMemberships(userID, func(sc *scope) error { return sc.copyProfileChanges(previous, user) })
	})
}

// visitMemberships calls visit with a scope for each of the user's memberships. Unlike with
// openCommittee, the scope's Caller can be pending.
func (tx *transaction) visitMemberships(userID string, visit func(*scope) error) error {
	memberships, err := tx.ListUserMemberships(userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		committee, roster, err := tx.loadCommittee(membership.CommitteeID)
		if err != nil {
			return err
		}
		access := &domain.Access{Committee: committee, Roster: roster, Caller: roster.Find(membership.ID)}
		if err := visit(&scope{transaction: tx, Access: access}); err != nil {
			return err
		}
	}
	return nil
}

// copyProfileChanges updates the caller's membership. A closed committee keeps the name it recorded.
func (sc *scope) copyProfileChanges(previous, user domain.User) error {
	previousName := sc.Caller.DisplayName
	if user.Phone != previous.Phone {
		sc.Caller.ContactPhone = user.Phone
	}
	if user.DisplayName != previous.DisplayName && sc.Committee.IsOpen() {
		sc.Caller.DisplayName = user.DisplayName
	}
	if err := sc.UpdateMemberships(sc.Caller); err != nil {
		return err
	}
	sc.publishToAdmins(sc.Committee.ID, sc.Roster)
	if sc.Caller.IsPending() || sc.Caller.DisplayName == previousName {
		return nil
	}
	return sc.recordRename(sc.Caller, previousName)
}
