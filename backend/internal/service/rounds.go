package service

import (
	"cmp"
	"context"
	"errors"

	"baari/internal/domain"
)

// GetRound returns a round with its contributions.
func (s *Service) GetRound(ctx context.Context, userID, id string) (*domain.RoundDetail, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.RoundDetail, error) {
		sc, round, err := tx.openRound(userID, id)
		if err != nil {
			return nil, err
		}
		return sc.loadRoundDetail(round)
	})
}

// RecordPayout records that the pot was handed over, and opens the next round or completes the
// committee. proofID may be empty.
func (s *Service) RecordPayout(ctx context.Context, userID, id string, paidOutDate domain.Date, proofID string) (*domain.RoundDetail, error) {
	if err := cmp.Or(paidOutDate.Validate("paidOutAt"), domain.ValidateOptionalID("proofId", proofID)); err != nil {
		return nil, err
	}
	return s.changeRound(ctx, userID, id, func(sc *scope, round *domain.Round) error {
		if err := cmp.Or(sc.RecordPayout(round, paidOutDate, proofID, sc.now), sc.checkPayoutProof(proofID)); err != nil {
			return err
		}
		if err := sc.UpdateRound(round); err != nil {
			return err
		}
		if err := sc.broadcastEvent(domain.ActivityPayoutRecorded, sc.newRoundPayload(round)); err != nil {
			return err
		}
		if sc.Committee.Status == domain.CommitteeActive {
			return sc.beginCurrentRound()
		}
		if err := sc.saveStatusChange(); err != nil {
			return err
		}
		return sc.broadcastEvent(domain.ActivityCommitteeCompleted, domain.EventPayload{})
	})
}

// AcknowledgePayout records whether the recipient received the pot.
func (s *Service) AcknowledgePayout(ctx context.Context, userID, id string, received bool) (*domain.RoundDetail, error) {
	return s.changeRound(ctx, userID, id, func(sc *scope, round *domain.Round) error {
		if err := sc.AcknowledgePayout(round, received); err != nil {
			return err
		}
		if err := sc.UpdateRound(round); err != nil {
			return err
		}
		payload := sc.newRoundPayload(round)
		payload.Received = &received
		return sc.recordEvent(domain.ActivityPayoutAcknowledged, payload, sc.Roster.Admins().UserIDs()...)
	})
}

// changeRound runs change in a write transaction and returns the round as it is afterwards.
func (s *Service) changeRound(ctx context.Context, userID, id string, change func(*scope, *domain.Round) error) (*domain.RoundDetail, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.RoundDetail, error) {
		sc, round, err := tx.openRound(userID, id)
		if err != nil {
			return nil, err
		}
		if err := change(sc, round); err != nil {
			return nil, err
		}
		return sc.loadRoundDetail(round)
	})
}

func (tx *transaction) openRound(userID, id string) (*scope, *domain.Round, error) {
	round, err := tx.GetRound(id)
	if err != nil {
		return nil, nil, err
	}
	sc, err := tx.openCommittee(userID, round.CommitteeID)
	return sc, round, err
}

func (sc *scope) loadRoundDetail(round *domain.Round) (*domain.RoundDetail, error) {
	contributions, err := sc.ListRoundContributions(round)
	if err != nil {
		return nil, err
	}
	payments, err := sc.ListLatestPayments(contributions)
	if err != nil {
		return nil, err
	}
	return sc.ViewRoundDetail(round, contributions, payments), nil
}

func (sc *scope) checkPayoutProof(proofID string) error {
	if proofID == "" {
		return nil
	}
	proof, err := sc.GetProof(proofID)
	if errors.Is(err, domain.ErrNotFound) || err == nil && proof.CommitteeID != sc.Committee.ID {
		return &domain.Error{Code: domain.CodeInvalidImage, Field: "proofId", Message: "proofId is not an image of this committee"}
	}
	return err
}

func (sc *scope) newRoundPayload(round *domain.Round) domain.EventPayload {
	payload := newMemberPayload(sc.Roster.Find(round.RecipientMembershipID))
	payload.RoundID, payload.RoundNumber, payload.AmountMinor = round.ID, round.Number, sc.Committee.PotMinor()
	return payload
}
