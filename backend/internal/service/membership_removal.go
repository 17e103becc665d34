package service

import (
	"context"

	"baari/internal/domain"
)

// DeleteMembership withdraws the user's own request, declines another's, or removes a member from a draft.
func (s *Service) DeleteMembership(ctx context.Context, userID, id string) error {
	return s.write(ctx, func(tx *transaction) error {
		membership, err := tx.GetMembership(id)
		if err != nil {
			return err
		}
		if membership.IsPending() && membership.UserID == userID {
			return tx.withdrawRequest(membership)
		}
		sc, membership, err := tx.openMembership(userID, id)
		if err != nil {
			return err
		}
		if err := sc.CheckRemove(membership); err != nil {
			return err
		}
		if membership.IsPending() {
			return sc.declineRequests(membership)
		}
		return sc.removeSlot(membership)
	})
}

// UnlinkMembership detaches the account from a slot, which stays as a name-only slot.
func (s *Service) UnlinkMembership(ctx context.Context, userID, id, reason string) (*domain.MembershipView, error) {
	reason, err := domain.NormalizeReason(reason)
	if err != nil {
		return nil, err
	}
	return s.changeMembership(ctx, userID, id, func(sc *scope, slot *domain.Membership) (*domain.Membership, error) {
		if err := sc.CheckUnlink(slot); err != nil {
			return nil, err
		}
		unlinkedUserID := slot.UserID
		if err := sc.unlinkSlot(slot); err != nil {
			return nil, err
		}
		payload := newMemberPayload(slot)
		payload.Reason = reason
		return slot, sc.recordEvent(domain.ActivitySlotUnlinked, payload, unlinkedUserID)
	})
}

// detachMemberships withdraws the requests and unlinks the slots of an account that is being deleted.
func (tx *transaction) detachMemberships(userID string) error {
	return tx.visitMemberships(userID, func(sc *scope) error {
		if sc.Caller.IsPending() {
			return tx.withdrawRequest(sc.Caller)
		}
		if err := sc.CheckDeleteAccount(); err != nil {
			return err
		}
		if err := sc.recordActivity(domain.ActivityAccountDeleted, newMemberPayload(sc.Caller)); err != nil {
			return err
		}
		return sc.unlinkSlot(sc.Caller)
	})
}

func (tx *transaction) withdrawRequest(request *domain.Membership) error {
	roster, err := tx.GetRoster(request.CommitteeID)
	if err != nil {
		return err
	}
	tx.publishToAdmins(request.CommitteeID, roster)
	request.Remove()
	return tx.UpdateMemberships(request)
}

func (sc *scope) declineRequests(requests ...*domain.Membership) error {
	for _, request := range requests {
		request.Remove()
		if err := sc.notifyUsers(domain.NotificationJoinDeclined, newMemberPayload(request), request.UserID); err != nil {
			return err
		}
	}
	sc.publishToAdmins(sc.Committee.ID, sc.Roster)
	return sc.UpdateMemberships(requests...)
}

func (sc *scope) removeSlot(slot *domain.Membership) error {
	slot.Remove()
	if err := sc.saveDetachedSlot(slot); err != nil {
		return err
	}
	if err := sc.revokeClaims(slot); err != nil {
		return err
	}
	return sc.recordEvent(domain.ActivityMemberRemoved, newMemberPayload(slot), slot.UserID)
}

func (sc *scope) unlinkSlot(slot *domain.Membership) error {
	slot.Unlink()
	return sc.saveDetachedSlot(slot)
}

// saveDetachedSlot stores a removed or unlinked slot, which stops being anyone's payer.
func (sc *scope) saveDetachedSlot(slot *domain.Membership) error {
	dependents := sc.Roster.Filter(func(m *domain.Membership) bool { return m.PayerMembershipID == slot.ID })
	for _, dependent := range dependents {
		dependent.PayerMembershipID = ""
	}
	return sc.UpdateMemberships(append(dependents, slot)...)
}

// revokeClaims deletes a slot's claim code and declines the pending requests that claim it.
func (sc *scope) revokeClaims(slot *domain.Membership) error {
	if err := sc.DeleteClaimCode(slot); err != nil {
		return err
	}
	claims := sc.Roster.Pending().Filter(func(m *domain.Membership) bool { return m.ClaimedMembershipID == slot.ID })
	return sc.declineRequests(claims...)
}
