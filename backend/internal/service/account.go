package service

import (
	"context"

	"baari/internal/domain"
)

// DeleteAccount unlinks the user's slots and erases their personal data and reviewed proof images.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	proofIDs, err := transact(ctx, s.write, func(tx *transaction) ([]string, error) {
		memberships, err := tx.ListUserMemberships(userID)
		if err != nil {
			return nil, err
		}
		if err := tx.releaseMemberships(userID); err != nil {
			return nil, err
		}
		if err := tx.EraseUser(userID); err != nil {
			return nil, err
		}
		return tx.deleteReviewedProofs(memberships)
	})
	if err != nil {
		return err
	}
	for _, proofID := range proofIDs {
		_ = s.proofs.Remove(proofID) // The row is gone, so RemoveOrphanProofs retries a failure.
	}
	return nil
}

func (tx *transaction) deleteReviewedProofs(slots []*domain.Membership) ([]string, error) {
	var proofIDs []string
	for _, slot := range slots {
		slotProofIDs, err := tx.DeleteReviewedProofs(slot)
		if err != nil {
			return nil, err
		}
		proofIDs = append(proofIDs, slotProofIDs...)
	}
	return proofIDs, nil
}
