package service

import (
	"context"
	"errors"

	"baari/internal/domain"
)

// GetInvitePreview returns the terms of the committee that an invite code or claim code refers to.
func (s *Service) GetInvitePreview(ctx context.Context, userID, code string) (domain.InvitePreview, error) {
	var preview domain.InvitePreview
	err := s.withInvite(ctx, userID, code, func(_ *transaction, invite *domain.Invite) error {
		preview = invite.Preview()
		return nil
	})
	return preview, err
}

// JoinCommittee requests membership. While a request is pending it returns that request.
func (s *Service) JoinCommittee(ctx context.Context, userID, code string) (*domain.MembershipView, error) {
	var request *domain.Membership
	err := s.withInvite(ctx, userID, code, func(tx *transaction, invite *domain.Invite) (err error) {
		if request = invite.Roster.FindByUser(userID); request != nil {
			return tx.retargetRequest(request, invite)
		}
		request, err = tx.insertRequest(userID, invite)
		return err
	})
	if err != nil {
		return nil, err
	}
	return domain.ViewOwnRequest(request), nil
}

// IssueClaimCode issues a single-use code for a name-only slot, replacing any earlier one.
func (s *Service) IssueClaimCode(ctx context.Context, userID, membershipID string) (*domain.ClaimCode, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.ClaimCode, error) {
		sc, slot, err := tx.openMembership(userID, membershipID)
		if err != nil {
			return nil, err
		}
		if err := sc.CheckEditNameOnlySlot(slot); err != nil {
			return nil, err
		}
		code, err := tx.generateJoinCode()
		if err != nil {
			return nil, err
		}
		claimCode := &domain.ClaimCode{
			Code:         code,
			CommitteeID:  slot.CommitteeID,
			MembershipID: slot.ID,
			ExpiresAt:    tx.now.Add(domain.ClaimCodeLifetime),
		}
		tx.publishToAdmins(slot.CommitteeID, sc.Roster)
		return claimCode, tx.ReplaceClaimCode(claimCode)
	})
}

// withInvite resolves code and runs operation if the user may join. It is a write transaction also for a
// preview, so that concurrent guesses cannot exceed the rate limit.
func (s *Service) withInvite(ctx context.Context, userID, code string, operation func(*transaction, *domain.Invite) error) error {
	isUnknown, err := runTransaction(ctx, s.write, func(tx *transaction) (bool, error) {
		if err := tx.CheckRateLimit(domain.UnknownInviteCodeLimit, userID, tx.now); err != nil {
			return false, err
		}
		invite, err := tx.loadInvite(domain.NormalizeCode(code))
		if errors.Is(err, domain.ErrNotFound) {
			// Returning the error here would roll back the record of the attempt.
			return true, tx.RecordRateLimitEvent(domain.UnknownInviteCodeLimit, userID, tx.now)
		}
		if err != nil {
			return false, err
		}
		if err := invite.CheckJoin(userID); err != nil {
			return false, err
		}
		return false, operation(tx, invite)
	})
	if err == nil && isUnknown {
		return domain.ErrCodeNotFound
	}
	return err
}

func (tx *transaction) loadInvite(code string) (*domain.Invite, error) {
	target, err := tx.GetCodeTarget(code, tx.now)
	if err != nil {
		return nil, err
	}
	committee, roster, err := tx.loadCommittee(target.CommitteeID)
	return &domain.Invite{Committee: committee, Roster: roster, ClaimedMembershipID: target.MembershipID}, err
}

func (tx *transaction) insertRequest(userID string, invite *domain.Invite) (*domain.Membership, error) {
	user, err := tx.getCompleteProfile(userID)
	if err != nil {
		return nil, err
	}
	request := &domain.Membership{
		ID:                  domain.NewID(),
		CommitteeID:         invite.Committee.ID,
		UserID:              userID,
		DisplayName:         user.DisplayName,
		ContactPhone:        user.Phone,
		Role:                domain.RoleMember,
		Status:              domain.MembershipPending,
		ClaimedMembershipID: invite.ClaimedMembershipID,
		JoinedAt:            tx.now,
	}
	if err := tx.InsertMembership(request); err != nil {
		return nil, err
	}
	tx.publishToAdmins(request.CommitteeID, invite.Roster)
	payload := newMemberPayload(request)
	payload.PreviousName = invite.Preview().SlotName
	adminIDs := invite.Roster.Admins().UserIDs()
	return request, tx.notifyAs(request, invite.Committee, domain.NotificationJoinRequested, payload, adminIDs)
}

// retargetRequest makes a pending request claim the slot of a claim code that its user entered later.
func (tx *transaction) retargetRequest(request *domain.Membership, invite *domain.Invite) error {
	if invite.ClaimedMembershipID == "" || invite.ClaimedMembershipID == request.ClaimedMembershipID {
		return nil
	}
	request.ClaimedMembershipID = invite.ClaimedMembershipID
	tx.publishToAdmins(request.CommitteeID, invite.Roster)
	return tx.UpdateMemberships(request)
}

// generateJoinCode returns a code that is unused as an invite code and as a claim code.
func (tx *transaction) generateJoinCode() (string, error) {
	for {
		code := domain.NewJoinCode()
		if isTaken, err := tx.IsCodeTaken(code); err != nil || !isTaken {
			return code, err
		}
	}
}
