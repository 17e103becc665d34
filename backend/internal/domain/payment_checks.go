package domain

import "cmp"

var (
	errSelfReview      = NewError(CodeSelfReviewForbidden, "another admin must review the caller's own slot")
	errAutoConfirmed   = NewError(CodeContributionAutoConfirmed, "the recipient's own share takes no payment")
	errInvalidCreditor = NewError(CodeInvalidCreditor, "creditorMembershipId must be another active membership")
	errNoCreditor      = NewError(CodeInvalidCreditor, "the payment has no creditorMembershipId")
)

// checkReviewer is the own-proof rule: an admin reviews an own slot only as the sole admin.
func checkReviewer(role Role, isOwnSlot bool, adminCount int) error {
	return cmp.Or(ensure(role == RoleAdmin, ErrForbidden), ensure(!isOwnSlot || adminCount == 1, errSelfReview))
}

// CheckReviewer guards the role needed to review a slot's payment or to record cash for it.
func (a *Access) CheckReviewer(membershipID string) error {
	return checkReviewer(a.Caller.Role, a.IsOwn(membershipID), len(a.Roster.Admins()))
}

// Reviewers returns the admins who may review a slot's payment.
func (r Roster) Reviewers(membershipID string) Roster {
	admins, ownerUserID := r.Admins(), r.OwnerUserID(membershipID)
	return admins.Filter(func(m *Membership) bool {
		return checkReviewer(m.Role, m.UserID == ownerUserID, len(admins)) == nil
	})
}

// CheckSubmitter guards the role needed to submit a payment for a slot.
func (a *Access) CheckSubmitter(membershipID string) error {
	return ensure(a.IsOwn(membershipID) || a.Caller.IsAdmin() && !a.Roster.Find(membershipID).IsLinked(), ErrForbidden)
}

// checkPayable needs no case for a completed committee, whose only unpaid contributions are arrears.
func (a *Access) checkPayable(contribution *Contribution) error {
	return cmp.Or(
		ensure(contribution.State.IsUnpaid(), ErrAlreadyHandled),
		a.checkNotCancelled(),
		ensure(!contribution.AutoConfirmed, errAutoConfirmed),
	)
}

func (a *Access) checkSubmit(contribution *Contribution) error {
	return cmp.Or(a.CheckSubmitter(contribution.MembershipID), a.checkPayable(contribution))
}

func (a *Access) checkRecordCash(contribution *Contribution) error {
	return cmp.Or(a.CheckReviewer(contribution.MembershipID), a.checkPayable(contribution))
}

// CheckReview guards confirming or rejecting a contribution's submitted payment.
func (a *Access) CheckReview(contribution *Contribution) error {
	return cmp.Or(
		a.CheckReviewer(contribution.MembershipID),
		ensure(contribution.State == ContributionSubmitted, ErrAlreadyHandled),
	)
}

// checkReverse keeps arrears reversible although their onboarded round is paid.
func (a *Access) checkReverse(round *Round, contribution *Contribution, payment *Payment) error {
	err := cmp.Or(
		a.CheckAdmin(),
		ensure(payment.Status == PaymentConfirmed && contribution.State != ContributionSubmitted, ErrAlreadyHandled),
		a.checkNotCancelled(),
	)
	if err != nil || round.Onboarded {
		return err
	}
	return cmp.Or(a.Committee.CheckOpen(), ensure(round.PayoutStatus != PayoutPaid, errRoundPaid))
}

func (a *Access) checkSettle(payment *Payment) error {
	creditorID := payment.CreditorMembershipID
	if creditorID == "" {
		return cmp.Or(a.CheckAdmin(), a.checkNotCancelled(), errNoCreditor)
	}
	return cmp.Or(
		ensure(a.IsOwn(creditorID) || a.Caller.IsAdmin() && a.Roster.OwnerUserID(creditorID) == "", ErrForbidden),
		ensure(payment.Status == PaymentConfirmed && payment.SettledAt == 0, ErrAlreadyHandled),
		a.checkNotCancelled(),
	)
}

func (a *Access) checkPaymentInput(contribution *Contribution, input PaymentInput, now Timestamp) error {
	if balance := contribution.BalanceMinor(); input.AmountMinor > balance {
		return NewError(CodeAmountExceedsBalance, "amountMinor %d exceeds the balance of %d", input.AmountMinor, balance)
	}
	creditorID := input.CreditorMembershipID
	if creditorID != "" && (creditorID == contribution.MembershipID || a.Roster.Active().Find(creditorID) == nil) {
		return errInvalidCreditor
	}
	return checkNotFuture("paidDate", input.PaidDate, now)
}
