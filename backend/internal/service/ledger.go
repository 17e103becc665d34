package service

import (
	"cmp"
	"context"

	"baari/internal/domain"
	"baari/internal/ledgercsv"
)

// GetLedger returns a committee's member-by-round register.
func (s *Service) GetLedger(ctx context.Context, userID, committeeID string) (*domain.Ledger, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.Ledger, error) {
		sc, err := tx.openCommittee(userID, committeeID)
		if err != nil {
			return nil, err
		}
		return sc.loadLedger()
	})
}

// ExportLedger returns the register as CSV. An empty locale selects the user's.
func (s *Service) ExportLedger(ctx context.Context, userID, committeeID string, locale domain.Locale) ([]byte, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) ([]byte, error) {
		user, err := tx.GetUser(userID)
		if err != nil {
			return nil, err
		}
		locale = cmp.Or(locale, user.Locale)
		sc, err := tx.openCommittee(userID, committeeID)
		if err := cmp.Or(locale.Validate(), err); err != nil {
			return nil, err
		}
		ledger, err := sc.loadLedger()
		if err != nil {
			return nil, err
		}
		return ledgercsv.Render(sc.Committee, sc.Roster, ledger, locale)
	})
}

func (sc *scope) loadLedger() (*domain.Ledger, error) {
	records, err := sc.loadLedgerRecords()
	if err != nil {
		return nil, err
	}
	covers, err := sc.ListCovers(sc.Committee.ID)
	if err != nil {
		return nil, err
	}
	return sc.ViewLedger(records, covers), nil
}

func (sc *scope) loadLedgerRecords() (*domain.CommitteeRecords, error) {
	rounds, err := sc.ListRounds(sc.Committee.ID)
	if err != nil {
		return nil, err
	}
	cells, err := sc.ListCells(sc.Committee.ID)
	return &domain.CommitteeRecords{Rounds: rounds, Cells: cells}, err
}
