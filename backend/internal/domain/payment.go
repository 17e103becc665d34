package domain

import (
	"cmp"
	"strings"
)

// PaymentStatus is the stage of a payment.
type PaymentStatus string

// The payment statuses.
const (
	PaymentSubmitted PaymentStatus = "submitted"
	PaymentConfirmed PaymentStatus = "confirmed"
	PaymentRejected  PaymentStatus = "rejected"
	PaymentReversed  PaymentStatus = "reversed"
)

// PaymentMethod is how the money was transferred.
type PaymentMethod string

// The payment methods.
const (
	MethodCash   PaymentMethod = "cash"
	MethodBank   PaymentMethod = "bank"
	MethodWallet PaymentMethod = "wallet"
)

// ReviewDecision is an admin's answer to a submitted payment.
type ReviewDecision string

// The review decisions.
const (
	DecisionConfirm ReviewDecision = "confirm"
	DecisionReject  ReviewDecision = "reject"
)

// PaymentInput holds the fields of a payment that the client chooses. CreditorMembershipID is the
// member who covered a cash payment.
type PaymentInput struct {
	ID                   string        `db:"id" json:"id"`
	AmountMinor          int64         `db:"amount_minor" json:"amountMinor"`
	PaidDate             Date          `db:"paid_date" json:"paidDate"`
	Method               PaymentMethod `db:"method" json:"method"`
	Reference            string        `db:"reference" json:"reference,omitempty"`
	CreditorMembershipID string        `db:"creditor_membership_id" json:"creditorMembershipId,omitempty"`
}

// Normalize trims the reference and returns the validation error of the first invalid field.
func (p *PaymentInput) Normalize() error {
	var referenceErr error
	p.Reference, referenceErr = normalizeLine("reference", p.Reference, 0, 60)
	return cmp.Or(
		ValidateID("id", p.ID),
		ValidateRange("amountMinor", p.AmountMinor, 1, MaxAmountMinor),
		p.PaidDate.Validate("paidDate"),
		ValidateEnum("method", p.Method, MethodCash, MethodBank, MethodWallet),
		referenceErr,
		ValidateOptionalID("creditorMembershipId", p.CreditorMembershipID),
	)
}

// ReferenceKey returns the form in which references are compared to detect duplicates.
func (p *PaymentInput) ReferenceKey() string {
	return strings.ToLower(NormalizeDigits(p.Reference))
}

// Payment is one attempt to pay a contribution. It is never deleted. RejectReason also holds the
// reason for a reversal.
type Payment struct {
	PaymentInput
	CommitteeID          string        `db:"committee_id" json:"-"`
	ContributionID       string        `db:"contribution_id" json:"-"`
	Status               PaymentStatus `db:"status" json:"status"`
	ProofID              string        `db:"proof_id" json:"proofId,omitempty"`
	RejectReason         string        `db:"reject_reason" json:"rejectReason,omitempty"`
	ReviewedBy           string        `db:"reviewed_by" json:"reviewedBy,omitempty"`
	ReviewedByName       string        `db:"reviewed_by_name" json:"reviewedByName,omitempty"`
	ReversedByName       string        `db:"reversed_by_name" json:"reversedByName,omitempty"`
	RecordedByAdmin      bool          `db:"recorded_by_admin" json:"recordedByAdmin"`
	SelfConfirmed        bool          `db:"self_confirmed" json:"selfConfirmed"`
	DuplicateOfPaymentID string        `db:"duplicate_of_payment_id" json:"duplicateOfPaymentId,omitempty"`
	SettledAt            Timestamp     `db:"settled_at" json:"settledAt,omitempty"`
	CreatedBy            string        `db:"created_by" json:"-"`
	CreatedAt            Timestamp     `db:"created_at" json:"createdAt"`
}

// Review is an admin's decision on the payment that the admin saw.
type Review struct {
	PaymentID string
	Decision  ReviewDecision
	Reason    string
}

// Normalize trims the reason, which only a rejection requires, and validates the fields.
func (r *Review) Normalize() error {
	var reasonErr error
	if r.Decision == DecisionReject {
		r.Reason, reasonErr = NormalizeReason(r.Reason)
	}
	return cmp.Or(
		ValidateID("paymentId", r.PaymentID),
		ValidateEnum("decision", r.Decision, DecisionConfirm, DecisionReject),
		reasonErr,
	)
}
