package service

import (
	"cmp"
	"context"

	"baari/internal/domain"
)

// UpdateMembership applies the fields of patch that differ from the slot's, each with its own rule.
func (s *Service) UpdateMembership(ctx context.Context, userID, id string, patch domain.MembershipPatch) (*domain.MembershipView, error) {
	return s.changeMembership(ctx, userID, id, func(sc *scope, slot *domain.Membership) (*domain.Membership, error) {
		patched, err := patch.Apply(*slot)
		if err := cmp.Or(err, sc.CheckPatch(slot, &patched)); err != nil {
			return nil, err
		}
		// The role is last, because an admin who steps down may not apply the other fields.
		updates := []func(slot, patched *domain.Membership) error{
			sc.updateContactPhone, sc.updateDisplayName, sc.updatePayoutRound, sc.updatePayer, sc.updateRole,
		}
		for _, update := range updates {
			if err := update(slot, &patched); err != nil {
				return nil, err
			}
		}
		return slot, sc.UpdateMemberships(slot)
	})
}

func (sc *scope) updateContactPhone(slot, patched *domain.Membership) error {
	if patched.ContactPhone != slot.ContactPhone {
		slot.ContactPhone = patched.ContactPhone
		sc.publishToAdmins(slot.CommitteeID, sc.Roster)
	}
	return nil
}

func (sc *scope) updateDisplayName(slot, patched *domain.Membership) error {
	previousName := slot.DisplayName
	if patched.DisplayName == previousName {
		return nil
	}
	slot.DisplayName = patched.DisplayName
	return sc.recordRename(slot, previousName)
}

func (sc *scope) recordRename(slot *domain.Membership, previousName string) error {
	payload := newMemberPayload(slot)
	payload.PreviousName = previousName
	return sc.recordActivity(domain.ActivityMemberRenamed, payload)
}

func (sc *scope) updatePayoutRound(slot, patched *domain.Membership) error {
	if patched.PayoutRound == slot.PayoutRound {
		return nil
	}
	if err := sc.SetPayoutRound(slot, patched.PayoutRound); err != nil {
		return err
	}
	return sc.savePayoutOrder(domain.ActivityPayoutOrderChanged, nil)
}

func (sc *scope) updatePayer(slot, patched *domain.Membership) error {
	if patched.PayerMembershipID == slot.PayerMembershipID {
		return nil
	}
	previousOwnerID := sc.Roster.OwnerUserID(slot.ID)
	if err := sc.SetPayer(slot, patched.PayerMembershipID, sc.now); err != nil {
		return err
	}
	payload := newMemberPayload(slot)
	if payer := sc.Roster.Find(slot.PayerMembershipID); payer != nil {
		payload.PayerName = payer.DisplayName
	}
	return sc.recordEvent(domain.ActivityPayerChanged, payload, previousOwnerID, sc.Roster.OwnerUserID(slot.ID))
}

func (sc *scope) updateRole(slot, patched *domain.Membership) error {
	if patched.Role == slot.Role {
		return nil
	}
	if err := sc.ChangeRole(slot, patched.Role); err != nil {
		return err
	}
	payload := newMemberPayload(slot)
	payload.Role = slot.Role
	return sc.recordEvent(domain.ActivityRoleChanged, payload, slot.UserID)
}
