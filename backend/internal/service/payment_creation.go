package service

import (
	"cmp"
	"context"
	"io"

	"baari/internal/domain"
)

// SubmitPayment stores a payment and its proof image for review.
func (s *Service) SubmitPayment(
	ctx context.Context, userID, contributionID string, input domain.PaymentInput, image io.Reader,
) (*domain.ContributionDetail, error) {
	if err := input.Normalize(); err != nil {
		return nil, err
	}
	// A dry run answers a refusal or a replay before any work is spent on the image.
	dryRun, err := runTransaction(ctx, s.read, func(tx *transaction) (*domain.Payment, error) {
		cs, err := tx.openContribution(userID, contributionID)
		if err != nil {
			return nil, err
		}
		return cs.buildSubmission(input)
	})
	if err != nil {
		return nil, err
	}
	if dryRun == nil {
		return s.GetContribution(ctx, userID, contributionID)
	}
	var detail *domain.ContributionDetail
	err = s.withProofImage(ctx, userID, dryRun.CommitteeID, image, func(proof domain.Proof) (err error) {
		detail, err = s.changeContribution(ctx, userID, contributionID, func(cs *contributionScope) error {
			return cs.submitPayment(input, proof)
		})
		return err
	})
	return detail, err
}

// RecordCashPayment records cash that an admin received, or that another member covered.
func (s *Service) RecordCashPayment(ctx context.Context, userID, contributionID string, input domain.PaymentInput) (*domain.ContributionDetail, error) {
	input.Method = domain.MethodCash
	if err := input.Normalize(); err != nil {
		return nil, err
	}
	return s.changeContribution(ctx, userID, contributionID, func(cs *contributionScope) error {
		isReplay, err := cs.detectPaymentReplay(input.ID, true)
		if err := cmp.Or(cs.CheckReviewer(cs.contribution.MembershipID), err); err != nil || isReplay {
			return err
		}
		payment, err := cs.RecordCash(cs.contribution, input, cs.now)
		if err != nil {
			return err
		}
		if payment.CreditorMembershipID != "" {
			return cs.savePaymentChange(domain.ActivityPaymentCovered, payment)
		}
		return cs.savePaymentChange(domain.ActivityCashRecorded, payment)
	})
}

// buildSubmission applies the rules in memory and returns the new payment, or nil for a replay.
func (cs *contributionScope) buildSubmission(input domain.PaymentInput) (*domain.Payment, error) {
	isReplay, err := cs.detectPaymentReplay(input.ID, false)
	if err := cmp.Or(cs.CheckSubmitter(cs.contribution.MembershipID), err); err != nil || isReplay {
		return nil, err
	}
	return cs.SubmitPayment(cs.contribution, input, cs.now)
}

func (cs *contributionScope) submitPayment(input domain.PaymentInput, proof domain.Proof) error {
	payment, err := cs.buildSubmission(input)
	if err != nil || payment == nil {
		return err
	}
	payment.ProofID = proof.ID
	if payment.DuplicateOfPaymentID, err = cs.FindDuplicatePaymentID(proof, payment.ReferenceKey()); err != nil {
		return err
	}
	if err := cs.recordProof(proof); err != nil {
		return err
	}
	return cs.savePaymentChange(domain.ActivityPaymentSubmitted, payment)
}

func (cs *contributionScope) detectPaymentReplay(id string, isCash bool) (bool, error) {
	existing, err := cs.GetPayment(id)
	isSameTarget := existing.ContributionID == cs.contribution.ID && existing.RecordedByAdmin == isCash
	return detectReplay(err, existing.CreatedBy == cs.Caller.UserID && isSameTarget)
}
