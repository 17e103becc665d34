package service

import (
	"cmp"
	"context"

	"baari/internal/domain"
)

// CreateCommittee creates a draft in which the user holds slot 1 as its admin.
func (s *Service) CreateCommittee(ctx context.Context, userID, id string, terms domain.Terms) (*domain.CommitteeDetail, error) {
	if err := cmp.Or(domain.ValidateID("id", id), terms.Normalize()); err != nil {
		return nil, err
	}
	committee := &domain.Committee{ID: id, Terms: terms, Status: domain.CommitteeDraft, CreatedBy: userID}
	return s.createCommittee(ctx, committee, []domain.ImportedMember{{IsSelf: true}}, func(sc *scope) error {
		return sc.recordActivity(domain.ActivityCommitteeCreated, domain.EventPayload{})
	})
}

// ImportCommittee creates a committee that is already running, active at its current round.
func (s *Service) ImportCommittee(ctx context.Context, userID, id string, input domain.CommitteeImport) (*domain.CommitteeDetail, error) {
	if err := cmp.Or(domain.ValidateID("id", id), input.Normalize()); err != nil {
		return nil, err
	}
	committee := &domain.Committee{
		ID:           id,
		Terms:        input.Terms,
		Status:       domain.CommitteeActive,
		CurrentRound: input.CurrentRound,
		Onboarded:    true,
		CreatedBy:    userID,
	}
	return s.createCommittee(ctx, committee, input.Members, func(sc *scope) error {
		schedule, err := domain.NewSchedule(sc.Committee, sc.Roster, input.UnpaidContributions, sc.now)
		if err != nil {
			return err
		}
		if err := sc.InsertSchedule(schedule); err != nil {
			return err
		}
		return sc.recordActivity(domain.ActivityCommitteeImported, domain.EventPayload{RoundNumber: input.CurrentRound})
	})
}

// createCommittee stores the committee and its members and runs initialize, unless the request is a replay.
func (s *Service) createCommittee(
	ctx context.Context, committee *domain.Committee, members []domain.ImportedMember, initialize func(*scope) error,
) (*domain.CommitteeDetail, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.CommitteeDetail, error) {
		existing, err := tx.GetCommittee(committee.ID)
		isReplay, err := detectReplay(err, existing.CreatedBy == committee.CreatedBy && existing.Onboarded == committee.Onboarded)
		if err != nil {
			return nil, err
		}
		if isReplay {
			return tx.applyToCommittee(committee.CreatedBy, committee.ID, nil)
		}
		if err := tx.insertCommittee(committee, members); err != nil {
			return nil, err
		}
		return tx.applyToCommittee(committee.CreatedBy, committee.ID, initialize)
	})
}

func (tx *transaction) insertCommittee(committee *domain.Committee, members []domain.ImportedMember) error {
	creator, err := tx.getCompleteProfile(committee.CreatedBy)
	if err != nil {
		return err
	}
	committee.CreatedAt = tx.now
	if committee.InviteCode, err = tx.generateJoinCode(); err != nil {
		return err
	}
	if err := tx.InsertCommittee(committee); err != nil {
		return err
	}
	if err := tx.insertSlots(committee, creator, members); err != nil {
		return err
	}
	return tx.createDefaultReminderRules(committee)
}

// insertSlots gives a member without a name the creator's profile name. It sets the payers last,
// because the creator's slot may follow a slot that refers to it.
func (tx *transaction) insertSlots(committee *domain.Committee, creator domain.User, members []domain.ImportedMember) error {
	var roster domain.Roster
	for _, member := range members {
		slot := &domain.Membership{
			ID:          domain.NewID(),
			CommitteeID: committee.ID,
			DisplayName: cmp.Or(member.DisplayName, creator.DisplayName),
			Role:        domain.RoleMember,
		}
		if member.IsSelf {
			slot.UserID, slot.ContactPhone, slot.Role = creator.ID, creator.Phone, domain.RoleAdmin
		}
		roster.AssignSlot(slot, tx.now)
		roster = append(roster, slot)
		if err := tx.InsertMembership(slot); err != nil {
			return err
		}
	}
	var dependents domain.Roster
	for index, slot := range roster {
		if members[index].IsPaidBySelf {
			slot.PayerMembershipID = roster.FindByUser(creator.ID).ID
			dependents = append(dependents, slot)
		}
	}
	return tx.UpdateMemberships(dependents...)
}

// getCompleteProfile returns domain.ErrProfileIncomplete before the user's profile step.
func (tx *transaction) getCompleteProfile(userID string) (domain.User, error) {
	user, err := tx.GetUser(userID)
	if err == nil && user.DisplayName == "" {
		return user, domain.ErrProfileIncomplete
	}
	return user, err
}
