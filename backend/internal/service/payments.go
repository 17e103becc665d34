package service

import (
	"context"

	"baari/internal/domain"
)

// ReviewPayment confirms or rejects a contribution's submitted payment.
func (s *Service) ReviewPayment(ctx context.Context, userID, contributionID string, review domain.Review) (*domain.ContributionDetail, error) {
	if err := review.Normalize(); err != nil {
		return nil, err
	}
	return s.changeContribution(ctx, userID, contributionID, func(cs *contributionScope) error {
		if err := cs.CheckReview(cs.contribution); err != nil {
			return err
		}
		payment, err := cs.GetPayment(cs.contribution.LatestPaymentID)
		if err != nil {
			return err
		}
		if err := cs.ReviewPayment(cs.contribution, payment, review, cs.now); err != nil {
			return err
		}
		if review.Decision == domain.DecisionReject {
			return cs.savePaymentChange(domain.ActivityPaymentRejected, payment)
		}
		return cs.savePaymentChange(domain.ActivityPaymentConfirmed, payment)
	})
}

// ReversePayment takes back a confirmed payment.
func (s *Service) ReversePayment(ctx context.Context, userID, paymentID, reason string) (*domain.ContributionDetail, error) {
	reason, err := domain.NormalizeReason(reason)
	if err != nil {
		return nil, err
	}
	return s.changePayment(ctx, userID, paymentID, func(cs *contributionScope, payment *domain.Payment) error {
		if err := cs.ReversePayment(cs.round, cs.contribution, payment, reason, cs.now); err != nil {
			return err
		}
		return cs.savePaymentChange(domain.ActivityPaymentReversed, payment)
	})
}

// SettleDebt marks the debt of a covered payment as repaid.
func (s *Service) SettleDebt(ctx context.Context, userID, paymentID string) (*domain.ContributionDetail, error) {
	return s.changePayment(ctx, userID, paymentID, func(cs *contributionScope, payment *domain.Payment) error {
		if err := cs.SettleDebt(payment, cs.now); err != nil {
			return err
		}
		if err := cs.SavePayment(payment); err != nil {
			return err
		}
		return cs.recordPaymentEvent(domain.ActivityDebtSettled, payment)
	})
}

// changeContribution runs change in a write transaction and returns the contribution as it is afterwards.
func (s *Service) changeContribution(
	ctx context.Context, userID, id string, change func(*contributionScope) error,
) (*domain.ContributionDetail, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.ContributionDetail, error) {
		return tx.applyToContribution(userID, id, change)
	})
}

// changePayment is changeContribution for the contribution of a payment.
func (s *Service) changePayment(
	ctx context.Context, userID, id string, change func(*contributionScope, *domain.Payment) error,
) (*domain.ContributionDetail, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.ContributionDetail, error) {
		payment, err := tx.GetPayment(id)
		if err != nil {
			return nil, err
		}
		return tx.applyToContribution(userID, payment.ContributionID, func(cs *contributionScope) error {
			return change(cs, payment)
		})
	})
}

// savePaymentChange stores a payment with its effect on the contribution and the round, and announces it.
func (cs *contributionScope) savePaymentChange(kind domain.ActivityKind, payment *domain.Payment) error {
	if err := cs.SavePayment(payment); err != nil {
		return err
	}
	if err := cs.saveContribution(cs.round, cs.contribution); err != nil {
		return err
	}
	if err := cs.recordPaymentEvent(kind, payment); err != nil {
		return err
	}
	return cs.notifyIfReady(cs.round)
}

// recordPaymentEvent notifies the reviewers of a submission. It notifies the owners of the slot and
// of the creditor's slot of anything else.
func (cs *contributionScope) recordPaymentEvent(kind domain.ActivityKind, payment *domain.Payment) error {
	slotID := cs.contribution.MembershipID
	payload := newMemberPayload(cs.Roster.Find(slotID))
	payload.RoundID, payload.RoundNumber, payload.ContributionID = cs.round.ID, cs.round.Number, cs.contribution.ID
	payload.AmountMinor, payload.Reason = payment.AmountMinor, payment.RejectReason
	payload.SelfConfirmed = payment.SelfConfirmed && payment.Status == domain.PaymentConfirmed && payment.SettledAt == 0
	if creditor := cs.Roster.Find(payment.CreditorMembershipID); creditor != nil {
		payload.CreditorName = creditor.DisplayName
	}
	if kind == domain.ActivityPaymentSubmitted {
		return cs.recordEvent(kind, payload, cs.Roster.Reviewers(slotID).UserIDs()...)
	}
	return cs.recordEvent(kind, payload, cs.Roster.OwnerUserID(slotID), cs.Roster.OwnerUserID(payment.CreditorMembershipID))
}
