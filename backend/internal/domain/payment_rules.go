package domain

import "cmp"

// SubmitPayment returns a new payment that awaits review, and marks the contribution as submitted.
func (a *Access) SubmitPayment(contribution *Contribution, input PaymentInput, now Timestamp) (*Payment, error) {
	if err := cmp.Or(a.checkSubmit(contribution), a.checkPaymentInput(contribution, input, now)); err != nil {
		return nil, err
	}
	contribution.setState(ContributionSubmitted, now)
	return a.attachPayment(contribution, input, now), nil
}

// RecordCash returns a new payment that is confirmed at once, and credits the contribution.
func (a *Access) RecordCash(contribution *Contribution, input PaymentInput, now Timestamp) (*Payment, error) {
	if err := cmp.Or(a.checkRecordCash(contribution), a.checkPaymentInput(contribution, input, now)); err != nil {
		return nil, err
	}
	payment := a.attachPayment(contribution, input, now)
	payment.RecordedByAdmin = true
	a.applyReview(contribution, payment, Review{Decision: DecisionConfirm}, now)
	return payment, nil
}

// ReviewPayment applies review to the contribution's latest payment.
func (a *Access) ReviewPayment(contribution *Contribution, latest *Payment, review Review, now Timestamp) error {
	err := cmp.Or(a.CheckReview(contribution), ensure(contribution.LatestPaymentID == review.PaymentID, ErrAlreadyHandled))
	if err != nil {
		return err
	}
	a.applyReview(contribution, latest, review, now)
	return nil
}

// ReversePayment takes a confirmed payment back and marks the contribution as rejected.
func (a *Access) ReversePayment(round *Round, contribution *Contribution, payment *Payment, reason string, now Timestamp) error {
	if err := a.checkReverse(round, contribution, payment); err != nil {
		return err
	}
	payment.Status, payment.RejectReason, payment.ReversedByName = PaymentReversed, reason, a.Caller.DisplayName
	contribution.PaidMinor -= payment.AmountMinor
	contribution.LatestPaymentID = payment.ID
	contribution.setState(ContributionRejected, now)
	return nil
}

// SettleDebt marks the debt of a covered payment as repaid.
func (a *Access) SettleDebt(payment *Payment, now Timestamp) error {
	if err := a.checkSettle(payment); err != nil {
		return err
	}
	payment.SettledAt = now
	return nil
}

func (a *Access) attachPayment(contribution *Contribution, input PaymentInput, now Timestamp) *Payment {
	contribution.LatestPaymentID = input.ID
	return &Payment{
		PaymentInput:   input,
		CommitteeID:    contribution.CommitteeID,
		ContributionID: contribution.ID,
		Status:         PaymentSubmitted,
		CreatedBy:      a.Caller.UserID,
		CreatedAt:      now,
	}
}

func (a *Access) applyReview(contribution *Contribution, payment *Payment, review Review, now Timestamp) {
	payment.ReviewedBy, payment.ReviewedByName = a.Caller.UserID, a.Caller.DisplayName
	if review.Decision == DecisionReject {
		payment.Status, payment.RejectReason = PaymentRejected, review.Reason
		contribution.setState(ContributionRejected, now)
		return
	}
	payment.Status, payment.SelfConfirmed = PaymentConfirmed, a.IsOwn(contribution.MembershipID)
	contribution.credit(payment.AmountMinor, now)
}
