package service

import (
	"cmp"
	"context"

	"baari/internal/domain"
)

// ListActivity returns one page of a committee's history, newest first.
func (s *Service) ListActivity(ctx context.Context, userID, committeeID, cursor string) (domain.List[domain.ActivityEntry], error) {
	beforeSequence, err := domain.ParseCursor(cursor)
	if err := cmp.Or(domain.ValidateID("committeeId", committeeID), err); err != nil {
		return domain.List[domain.ActivityEntry]{}, err
	}
	entries, err := runTransaction(ctx, s.read, func(tx *transaction) ([]domain.ActivityEntry, error) {
		if _, err := tx.openCommittee(userID, committeeID); err != nil {
			return nil, err
		}
		return tx.ListActivityEntries(committeeID, beforeSequence, domain.PageSize+1)
	})
	return domain.NewPage(entries, func(entry domain.ActivityEntry) int64 { return entry.Sequence }), err
}
