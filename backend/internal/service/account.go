package service

import (
	"context"

	"baari/internal/domain"
)

// DeleteAccount unlinks the user's slots and erases their personal data and reviewed proof images.
// It returns the account as it was.
func (s *Service) DeleteAccount(ctx context.Context, userID string) (domain.User, error) {
	var user domain.User
	proofIDs, err := runTransaction(ctx, s.write, func(tx *transaction) (proofIDs []string, err error) {
		if user, err = tx.GetUser(userID); err != nil {
			return nil, err
		}
		if proofIDs, err = tx.DeleteReviewedProofs(userID); err != nil {
			return nil, err
		}
		if err := tx.detachMemberships(userID); err != nil {
			return nil, err
		}
		return proofIDs, tx.EraseUser(userID)
	})
	if err != nil {
		return domain.User{}, err
	}
	for _, proofID := range proofIDs {
		_ = s.proofs.Remove(proofID) // The row is gone, so RemoveOrphanProofs retries a failure.
	}
	return user, nil
}
