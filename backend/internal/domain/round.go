package domain

import (
	"cmp"
	"time"
)

// PayoutStatus is the stage of a round.
type PayoutStatus string

// The payout statuses. An unpaid round is ready exactly when all its contributions are confirmed.
const (
	PayoutOpen  PayoutStatus = "open"
	PayoutReady PayoutStatus = "ready"
	PayoutPaid  PayoutStatus = "paid"
)

// Acknowledgement is the recipient's answer to a recorded payout.
type Acknowledgement string

// The acknowledgements.
const (
	AcknowledgementReceived    Acknowledgement = "received"
	AcknowledgementNotReceived Acknowledgement = "not_received"
)

// maxUTCOffset is the offset of the time zone in which each date begins first.
const maxUTCOffset = 14 * time.Hour

var (
	errRoundNotReady = NewError(CodeRoundNotReady, "the round is not current or has unconfirmed contributions")
	errRoundNotPaid  = NewError(CodeRoundNotPaid, "the round has not been paid out")
	errRoundPaid     = NewError(CodeRoundPaid, "the round has been paid out")
)

// Round is one collection and payout of the pot. An onboarded round was paid before the committee
// was imported.
type Round struct {
	ID                    string          `db:"id" json:"id"`
	CommitteeID           string          `db:"committee_id" json:"committeeId"`
	Number                int             `db:"number" json:"number"`
	DueDate               Date            `db:"due_date" json:"dueDate"`
	RecipientMembershipID string          `db:"recipient_membership_id" json:"recipientMembershipId"`
	PayoutStatus          PayoutStatus    `db:"payout_status" json:"payoutStatus"`
	Onboarded             bool            `db:"onboarded" json:"onboarded"`
	PaidOutDate           Date            `db:"paid_out_date" json:"paidOutAt,omitempty"`
	PayoutProofID         string          `db:"payout_proof_id" json:"payoutProofId,omitempty"`
	Acknowledgement       Acknowledgement `db:"acknowledgement" json:"acknowledgement,omitempty"`
	AcknowledgedByName    string          `db:"acknowledged_by_name" json:"acknowledgedByName,omitempty"`
}

// UpdateReadiness derives an unpaid round's status from its number of unconfirmed contributions,
// and reports whether the status changed.
func (r *Round) UpdateReadiness(unconfirmedCount int) bool {
	status := PayoutOpen
	if unconfirmedCount == 0 {
		status = PayoutReady
	}
	if r.PayoutStatus == PayoutPaid || r.PayoutStatus == status {
		return false
	}
	r.PayoutStatus = status
	return true
}

func (a *Access) checkRecordPayout(round *Round) error {
	return cmp.Or(
		a.CheckAdmin(),
		ensure(round.PayoutStatus != PayoutPaid, ErrAlreadyHandled),
		a.Committee.CheckOpen(),
		ensure(round.PayoutStatus == PayoutReady && round.Number == a.Committee.CurrentRound, errRoundNotReady),
	)
}

// RecordPayout marks the current round as paid, and advances or completes the committee.
func (a *Access) RecordPayout(round *Round, paidOutDate Date, proofID string, now Timestamp) error {
	if err := cmp.Or(a.checkRecordPayout(round), checkNotFuture("paidOutAt", paidOutDate, now)); err != nil {
		return err
	}
	round.PayoutStatus, round.PaidOutDate, round.PayoutProofID = PayoutPaid, paidOutDate, proofID
	if round.Number == a.Committee.SlotCount {
		a.Committee.Status = CommitteeCompleted
	} else {
		a.Committee.CurrentRound++
	}
	return nil
}

func (a *Access) checkAcknowledge(round *Round, answer Acknowledgement) error {
	return cmp.Or(
		ensure(a.IsOwn(round.RecipientMembershipID), ErrForbidden),
		ensure(round.Acknowledgement != AcknowledgementReceived && round.Acknowledgement != answer, ErrAlreadyHandled),
		a.checkNotCancelled(),
		ensure(round.PayoutStatus == PayoutPaid, errRoundNotPaid),
	)
}

// AcknowledgePayout records the recipient's answer. Only "not received" can be changed later.
func (a *Access) AcknowledgePayout(round *Round, received bool) error {
	answer := AcknowledgementNotReceived
	if received {
		answer = AcknowledgementReceived
	}
	if err := a.checkAcknowledge(round, answer); err != nil {
		return err
	}
	round.Acknowledgement, round.AcknowledgedByName = answer, a.Caller.DisplayName
	return nil
}

// checkNotFuture accepts any date that has begun somewhere on Earth.
func checkNotFuture(field string, date Date, now Timestamp) error {
	latest := NewDate(now.Add(maxUTCOffset).Time())
	if date > latest {
		return &Error{Code: CodeDateInFuture, Field: field, Message: field + " is after " + string(latest)}
	}
	return nil
}
