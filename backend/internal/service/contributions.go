package service

import (
	"context"

	"baari/internal/domain"
)

// contributionScope is a scope with one contribution and its round.
type contributionScope struct {
	*scope
	round        *domain.Round
	contribution *domain.Contribution
}

// GetContribution returns a contribution with its payments.
func (s *Service) GetContribution(ctx context.Context, userID, id string) (*domain.ContributionDetail, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.ContributionDetail, error) {
		return tx.applyToContribution(userID, id, nil)
	})
}

// GetRoundContribution returns what one slot owes for a round, with its payments.
func (s *Service) GetRoundContribution(ctx context.Context, userID, roundID, membershipID string) (*domain.ContributionDetail, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.ContributionDetail, error) {
		sc, round, err := tx.openRound(userID, roundID)
		if err != nil {
			return nil, err
		}
		contribution, err := tx.GetRoundContribution(round, membershipID)
		if err != nil {
			return nil, err
		}
		return sc.loadContributionDetail(round, contribution)
	})
}

// ListContributions returns the contributions of all the user's committees that match filter, by due date.
func (s *Service) ListContributions(ctx context.Context, userID string, filter domain.ContributionFilter) ([]domain.ContributionSummary, error) {
	if err := domain.ValidateEnum("filter", filter, domain.FilterPayable, domain.FilterCollectable, domain.FilterReviewable); err != nil {
		return nil, err
	}
	return runTransaction(ctx, s.read, func(tx *transaction) ([]domain.ContributionSummary, error) {
		candidates, err := tx.ListCandidateContributions(userID, filter)
		if err != nil {
			return nil, err
		}
		payments, err := tx.ListLatestPayments(candidates)
		if err != nil {
			return nil, err
		}
		openCommittee := memoize(func(id string) (*scope, error) { return tx.openCommittee(userID, id) })
		getRound := memoize(tx.GetRound)
		summaries := []domain.ContributionSummary{}
		for _, contribution := range candidates {
			sc, err := openCommittee(contribution.CommitteeID)
			if err != nil {
				return nil, err
			}
			round, err := getRound(contribution.RoundID)
			if err != nil {
				return nil, err
			}
			if sc.MatchesFilter(contribution, filter) {
				summaries = append(summaries, sc.ViewContributionSummary(round, contribution, payments))
			}
		}
		return summaries, nil
	})
}

// memoize returns a function that calls load at most once per id, unless load fails.
func memoize[T any](load func(id string) (T, error)) func(id string) (T, error) {
	results := map[string]T{}
	return func(id string) (T, error) {
		if result, ok := results[id]; ok {
			return result, nil
		}
		result, err := load(id)
		if err == nil {
			results[id] = result
		}
		return result, err
	}
}

// applyToContribution authorizes the user, runs change unless it is nil, and returns the contribution.
func (tx *transaction) applyToContribution(userID, id string, change func(*contributionScope) error) (*domain.ContributionDetail, error) {
	cs, err := tx.openContribution(userID, id)
	if err != nil {
		return nil, err
	}
	if change != nil {
		if err := change(cs); err != nil {
			return nil, err
		}
	}
	return cs.loadContributionDetail(cs.round, cs.contribution)
}

func (tx *transaction) openContribution(userID, id string) (*contributionScope, error) {
	contribution, err := tx.GetContribution(id)
	if err != nil {
		return nil, err
	}
	sc, round, err := tx.openRound(userID, contribution.RoundID)
	return &contributionScope{scope: sc, round: round, contribution: contribution}, err
}

func (sc *scope) loadContributionDetail(round *domain.Round, contribution *domain.Contribution) (*domain.ContributionDetail, error) {
	payments, err := sc.ListPayments(contribution.ID)
	if err != nil {
		return nil, err
	}
	detail := sc.ViewContributionDetail(round, contribution, payments)
	if latest := detail.LatestPayment; latest != nil && latest.DuplicateOfPaymentID != "" {
		detail.Duplicate, err = sc.loadDuplicate(latest.Payment)
	}
	return detail, err
}

func (sc *scope) loadDuplicate(payment *domain.Payment) (*domain.DuplicatePayment, error) {
	original, err := sc.GetPayment(payment.DuplicateOfPaymentID)
	if err != nil {
		return nil, err
	}
	cs, err := sc.openContribution(sc.Caller.UserID, original.ContributionID)
	if err != nil {
		return nil, err
	}
	isSameImage, err := sc.HaveSameImage(payment.ProofID, original.ProofID)
	return &domain.DuplicatePayment{
		Payment:     sc.ViewPayment(cs.round, cs.contribution, original),
		MemberName:  sc.Roster.Find(cs.contribution.MembershipID).DisplayName,
		RoundNumber: cs.round.Number,
		SameImage:   isSameImage,
	}, err
}
