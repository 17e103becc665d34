package service

import (
	"context"

	"baari/internal/domain"
)

// SetPayoutOrder gives a draft's slots their payout rounds in the order of membershipIDs.
func (s *Service) SetPayoutOrder(ctx context.Context, userID, committeeID string, membershipIDs []string) (*domain.CommitteeDetail, error) {
	return s.changeCommittee(ctx, userID, committeeID, func(sc *scope) error {
		isChanged, err := sc.SetPayoutOrder(membershipIDs)
		if err != nil || !isChanged {
			return err
		}
		return sc.savePayoutOrder(domain.ActivityPayoutOrderChanged, nil)
	})
}

// ShufflePayoutOrder draws and saves a random order in which the pinned slots keep their payout rounds.
func (s *Service) ShufflePayoutOrder(ctx context.Context, userID, committeeID string, pinnedIDs []string) (*domain.CommitteeDetail, error) {
	return s.changeCommittee(ctx, userID, committeeID, func(sc *scope) error {
		if err := sc.ShufflePayoutOrder(pinnedIDs, domain.NewRandom()); err != nil {
			return err
		}
		return sc.savePayoutOrder(domain.ActivityPayoutOrderShuffled, pinnedIDs)
	})
}

func (sc *scope) savePayoutOrder(kind domain.ActivityKind, pinnedIDs []string) error {
	slots := sc.Roster.InPayoutOrder()
	if err := sc.RenumberSlots(sc.Committee.ID, slots); err != nil {
		return err
	}
	return sc.recordActivity(kind, domain.EventPayload{
		Order:       slots.DisplayNames(),
		PinnedNames: slots.FilterByID(pinnedIDs).DisplayNames(),
	})
}
