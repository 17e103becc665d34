package service

import (
	"context"
	"slices"

	"baari/internal/domain"
)

// ListCommittees returns the user's committees and join requests, after marking the committees'
// late contributions as overdue. It takes the write lock only if there are any.
func (s *Service) ListCommittees(ctx context.Context, userID string) (*domain.CommitteeList, error) {
	var list *domain.CommitteeList
	var lateCommitteeIDs []string
	load := func(tx *transaction) (err error) {
		list, lateCommitteeIDs, err = tx.loadCommitteeList(userID)
		return err
	}
	if err := s.read(ctx, load); err != nil || len(lateCommitteeIDs) == 0 {
		return list, err
	}
	err := s.write(ctx, func(tx *transaction) error {
		for _, committeeID := range lateCommitteeIDs {
			if err := tx.MarkCommitteeOverdue(committeeID, tx.now); err != nil {
				return err
			}
		}
		if err := tx.publishToMembers(lateCommitteeIDs); err != nil {
			return err
		}
		return load(tx)
	})
	return list, err
}

// loadCommitteeList also returns the committees with late contributions that are not overdue yet.
func (tx *transaction) loadCommitteeList(userID string) (*domain.CommitteeList, []string, error) {
	slots, err := tx.ListOwnSlots(userID, tx.now)
	if err != nil {
		return nil, nil, err
	}
	list := &domain.CommitteeList{Items: domain.SummarizeCommittees(slots), PendingRequests: []domain.PendingRequest{}}
	var lateCommitteeIDs []string
	for _, slot := range slots {
		if slot.CallerStatus == domain.MembershipPending {
			request, err := tx.loadPendingRequest(userID, slot.ID)
			if err != nil {
				return nil, nil, err
			}
			list.PendingRequests = append(list.PendingRequests, request)
		} else if slot.HasUnmarkedOverdue {
			lateCommitteeIDs = append(lateCommitteeIDs, slot.ID)
		}
	}
	return list, slices.Compact(lateCommitteeIDs), nil
}

func (tx *transaction) loadPendingRequest(userID, committeeID string) (domain.PendingRequest, error) {
	committee, roster, err := tx.loadCommittee(committeeID)
	if err != nil {
		return domain.PendingRequest{}, err
	}
	request := roster.FindByUser(userID)
	invite := domain.Invite{Committee: committee, Roster: roster, ClaimedMembershipID: request.ClaimedMembershipID}
	return domain.PendingRequest{ID: request.ID, InvitePreview: invite.Preview()}, nil
}
