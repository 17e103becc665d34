package service

import (
	"cmp"
	"context"

	"baari/internal/domain"
)

// NameOnlyMember describes a member who has no account.
type NameOnlyMember struct {
	ID           string
	CommitteeID  string
	DisplayName  string
	ContactPhone string
}

// AddMember gives a name-only member a slot in a draft.
func (s *Service) AddMember(ctx context.Context, userID string, member NameOnlyMember) (*domain.MembershipView, error) {
	slot := &domain.Membership{
		ID:           member.ID,
		CommitteeID:  member.CommitteeID,
		DisplayName:  member.DisplayName,
		ContactPhone: member.ContactPhone,
		Role:         domain.RoleMember,
		AddedBy:      userID,
	}
	if err := slot.Normalize(); err != nil {
		return nil, err
	}
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.MembershipView, error) {
		sc, err := tx.openCommittee(userID, slot.CommitteeID)
		if err != nil {
			return nil, err
		}
		existing, err := tx.GetMembership(slot.ID)
		isReplay, err := detectReplay(err, existing.AddedBy == userID && existing.CommitteeID == slot.CommitteeID)
		if err := cmp.Or(sc.CheckAdmin(), err); err != nil {
			return nil, err
		}
		if isReplay {
			return sc.loadMembershipView(existing)
		}
		if err := sc.insertNameOnlySlot(slot); err != nil {
			return nil, err
		}
		return sc.loadMembershipView(slot)
	})
}

// ApproveMembership grants a join request. For a claim it returns the claimed slot.
func (s *Service) ApproveMembership(ctx context.Context, userID, id string) (*domain.MembershipView, error) {
	return s.changeMembership(ctx, userID, id, func(sc *scope, request *domain.Membership) (*domain.Membership, error) {
		kind, payload := domain.ActivityMemberJoined, newMemberPayload(request)
		if claimed := sc.Roster.Find(request.ClaimedMembershipID); claimed != nil {
			kind, payload.MembershipID, payload.PreviousName = domain.ActivitySlotClaimed, claimed.ID, claimed.DisplayName
		}
		slot, err := sc.Approve(request, sc.now)
		if err != nil {
			return nil, err
		}
		// The request is saved first, because a user has only one live membership per committee.
		if err := sc.UpdateMemberships(request, slot); err != nil {
			return nil, err
		}
		if err := sc.revokeClaims(slot); err != nil {
			return nil, err
		}
		if err := sc.recordActivity(kind, payload); err != nil {
			return nil, err
		}
		return slot, sc.notifyUsers(domain.NotificationJoinApproved, payload, slot.UserID)
	})
}

// changeMembership runs change in a write transaction and returns the view of its result.
func (s *Service) changeMembership(
	ctx context.Context, userID, id string, change func(*scope, *domain.Membership) (*domain.Membership, error),
) (*domain.MembershipView, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.MembershipView, error) {
		sc, membership, err := tx.openMembership(userID, id)
		if err != nil {
			return nil, err
		}
		if membership, err = change(sc, membership); err != nil {
			return nil, err
		}
		return sc.loadMembershipView(membership)
	})
}

// openMembership returns a membership in any status. Unless removed, it is an element of the roster.
func (tx *transaction) openMembership(userID, id string) (*scope, *domain.Membership, error) {
	membership, err := tx.GetMembership(id)
	if err != nil {
		return nil, nil, err
	}
	sc, err := tx.openCommittee(userID, membership.CommitteeID)
	if err != nil {
		return nil, nil, err
	}
	return sc, cmp.Or(sc.Roster.Find(id), membership), nil
}

func (sc *scope) loadMembershipView(membership *domain.Membership) (*domain.MembershipView, error) {
	records, err := sc.loadDetailRecords()
	if err != nil {
		return nil, err
	}
	return sc.ViewMembership(membership, records), nil
}

func (sc *scope) insertNameOnlySlot(slot *domain.Membership) error {
	if err := sc.AddMember(slot, sc.now); err != nil {
		return err
	}
	if err := sc.InsertMembership(slot); err != nil {
		return err
	}
	return sc.recordActivity(domain.ActivityMemberAdded, newMemberPayload(slot))
}
