package domain

// PaymentView is a payment as the caller sees it.
type PaymentView struct {
	*Payment
	CreditorName string   `json:"creditorName,omitempty"`
	Actions      []Action `json:"actions"`
}

// ContributionView is a contribution as the caller sees it.
type ContributionView struct {
	*Contribution
	MemberName    string       `json:"memberName"`
	IsOwn         bool         `json:"isOwn"`
	LatestPayment *PaymentView `json:"latestPayment,omitempty"`
	Actions       []Action     `json:"actions"`
}

// ContributionSummary adds the context to show a contribution outside its round.
type ContributionSummary struct {
	ContributionView
	CommitteeID         string `json:"committeeId"`
	CommitteeName       string `json:"committeeName"`
	Currency            string `json:"currency"`
	PaymentInstructions string `json:"paymentInstructions"`
	RoundNumber         int    `json:"roundNumber"`
	DueDate             Date   `json:"dueDate"`
}

// ContributionDetail adds the payment history, oldest first.
type ContributionDetail struct {
	ContributionSummary
	Payments  []*PaymentView    `json:"payments"`
	Duplicate *DuplicatePayment `json:"duplicate,omitempty"`
}

// DuplicatePayment is an earlier payment with the same image or reference.
type DuplicatePayment struct {
	Payment     *PaymentView `json:"payment"`
	MemberName  string       `json:"memberName"`
	RoundNumber int          `json:"roundNumber"`
	SameImage   bool         `json:"sameImage"`
}

// Payments is a set of payments from which views look up the ones that they show.
type Payments []*Payment

// Find returns the payment with the id, or nil.
func (p Payments) Find(id string) *Payment {
	for _, payment := range p {
		if payment.ID == id {
			return payment
		}
	}
	return nil
}

// ViewPayment returns the caller's view of a payment.
func (a *Access) ViewPayment(round *Round, contribution *Contribution, payment *Payment) *PaymentView {
	view := &PaymentView{Payment: payment, Actions: listAllowed([]checkedAction{
		{"reverse", a.checkReverse(round, contribution, payment)},
		{"settle", a.checkSettle(payment)},
	})}
	if payment.CreditorMembershipID != "" {
		view.CreditorName = a.Roster.Find(payment.CreditorMembershipID).DisplayName
	}
	return view
}

func (a *Access) viewContribution(round *Round, contribution *Contribution, payments Payments) ContributionView {
	view := ContributionView{
		Contribution: contribution,
		MemberName:   a.Roster.Find(contribution.MembershipID).DisplayName,
		IsOwn:        a.IsOwn(contribution.MembershipID),
		Actions: listAllowed([]checkedAction{
			{"submit", a.checkSubmit(contribution)},
			{"review", a.CheckReview(contribution)},
			{"record_cash", a.checkRecordCash(contribution)},
		}),
	}
	if latest := payments.Find(contribution.LatestPaymentID); latest != nil {
		view.LatestPayment = a.ViewPayment(round, contribution, latest)
	}
	return view
}

// ViewContributionSummary requires payments to include the contribution's latest payment.
func (a *Access) ViewContributionSummary(round *Round, contribution *Contribution, payments Payments) ContributionSummary {
	return ContributionSummary{
		ContributionView:    a.viewContribution(round, contribution, payments),
		CommitteeID:         a.Committee.ID,
		CommitteeName:       a.Committee.Name,
		Currency:            a.Committee.Currency,
		PaymentInstructions: a.Committee.PaymentInstructions,
		RoundNumber:         round.Number,
		DueDate:             round.DueDate,
	}
}

// ViewContributionDetail requires payments to be the contribution's payment history.
func (a *Access) ViewContributionDetail(round *Round, contribution *Contribution, payments Payments) *ContributionDetail {
	return &ContributionDetail{
		ContributionSummary: a.ViewContributionSummary(round, contribution, payments),
		Payments:            mapSlice(payments, func(p *Payment) *PaymentView { return a.ViewPayment(round, contribution, p) }),
	}
}

// MatchesFilter reports whether the caller's list for filter includes a contribution that is in
// one of that list's states.
func (a *Access) MatchesFilter(contribution *Contribution, filter ContributionFilter) bool {
	switch filter {
	case FilterPayable:
		return a.IsOwn(contribution.MembershipID)
	case FilterCollectable:
		return a.Caller.IsAdmin() && !a.IsOwn(contribution.MembershipID)
	default:
		return a.CheckReview(contribution) == nil
	}
}
