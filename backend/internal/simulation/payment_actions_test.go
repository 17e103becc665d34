package simulation_test

import (
	"net/http"

	"pgregory.net/rapid"

	"baari/internal/apitest"
	"baari/internal/domain"
)

func (m *machine) getToday() domain.Date { return domain.NewDate(m.server.Now()) }

// drawPayment chooses a contribution and its balance, a part of it, or too much.
func (m *machine) drawPayment(t *rapid.T) (*domain.Contribution, int64) {
	contribution := drawWithBias(t, "contribution", m.state.Contributions, func(c *domain.Contribution) bool { return c.State.IsUnpaid() })
	balance := contribution.BalanceMinor()
	amountMinor := drawOne(t, "amount", balance, balance/2, balance, 1, balance+1)
	return contribution, min(max(amountMinor, 1), domain.MaxAmountMinor)
}

// newPaymentRequest returns the fields that proofs and cash share, and a request without path and body.
func (m *machine) newPaymentRequest(name string, payment modelPayment) (request, apitest.Object) {
	id := domain.NewID()
	r := request{name: name, method: http.MethodPost, hasClientID: true, updateModel: func() { m.acknowledged[id] = &payment }}
	return r, apitest.Object{"id": id, "amountMinor": payment.amountMinor, "paidDate": m.getToday()}
}

func (m *machine) submitPayment(t *rapid.T) {
	state := m.state
	contribution, amountMinor := m.drawPayment(t)
	r, fields := m.newPaymentRequest("submit", modelPayment{contribution.ID, amountMinor, domain.PaymentSubmitted})
	r.path, r.body = "/contributions/"+contribution.ID+"/payments", apitest.NewPaymentForm(t, fields)
	r.hasRole = func(userID string) bool {
		slot := state.Roster.Find(contribution.MembershipID)
		return state.getOwnerID(slot.ID) == userID || state.isAdmin(userID) && isNameOnly(slot)
	}
	m.attemptRequest(t, r)
}

func (m *machine) newCashRequest(contribution *domain.Contribution, amountMinor int64, creditorID string) request {
	r, fields := m.newPaymentRequest("recordCash", modelPayment{contribution.ID, amountMinor, domain.PaymentConfirmed})
	if creditorID != "" {
		r.name, fields["creditorMembershipId"] = "cover", creditorID
	}
	r.path, r.body, r.hasRole = "/contributions/"+contribution.ID+"/cash-payments", fields, m.state.matchReviewers(contribution)
	return r
}

func (m *machine) recordCash(t *rapid.T) {
	contribution, amountMinor := m.drawPayment(t)
	creditorID := drawOne(t, "creditorID", drawOne(t, "creditor", m.state.Roster...).ID, "")
	m.attemptRequest(t, m.newCashRequest(contribution, amountMinor, creditorID))
}

func (m *machine) newReviewRequest(contribution *domain.Contribution, paymentID string, isConfirmed bool) request {
	decision, status := "reject", domain.PaymentRejected
	if isConfirmed {
		decision, status = "confirm", domain.PaymentConfirmed
	}
	return request{
		name:        decision,
		method:      http.MethodPost,
		path:        "/contributions/" + contribution.ID + "/review",
		body:        apitest.Object{"paymentId": paymentID, "decision": decision, "reason": "Unreadable"},
		hasRole:     m.state.matchReviewers(contribution),
		updateModel: func() { m.acknowledged[paymentID].status = status },
	}
}

func (m *machine) drawPaymentWithStatus(t *rapid.T, status domain.PaymentStatus) *domain.Payment {
	return drawWithBias(t, "payment", m.state.Payments, func(p *domain.Payment) bool { return p.Status == status })
}

func (m *machine) reviewPayment(t *rapid.T) {
	payment := m.drawPaymentWithStatus(t, domain.PaymentSubmitted)
	for _, contribution := range m.state.Contributions {
		if contribution.ID == payment.ContributionID {
			m.attemptRequest(t, m.newReviewRequest(contribution, payment.ID, rapid.Bool().Draw(t, "isConfirmed")))
		}
	}
}

func (m *machine) reversePayment(t *rapid.T) {
	payment := m.drawPaymentWithStatus(t, domain.PaymentConfirmed)
	r := m.newAdminRequest("reverse", http.MethodPost, "/payments/"+payment.ID+"/reverse", apitest.Object{"reason": "Bounced"})
	r.updateModel = func() { m.acknowledged[payment.ID].status = domain.PaymentReversed }
	m.attemptRequest(t, r)
}

func (m *machine) settleDebt(t *rapid.T) {
	payment := drawWithBias(t, "payment", m.state.Payments, func(p *domain.Payment) bool { return p.CreditorMembershipID != "" })
	r := m.newAdminRequest("settle", http.MethodPost, "/payments/"+payment.ID+"/settle", nil)
	if payment.CreditorMembershipID != "" {
		if ownerID := m.state.getOwnerID(payment.CreditorMembershipID); ownerID != "" {
			r.hasRole = func(userID string) bool { return userID == ownerID }
		}
	}
	m.attemptRequest(t, r)
}

// collectCurrentRound confirms the submitted payments of the current round and records cash for the rest.
func (m *machine) collectCurrentRound(t *rapid.T) {
	if m.state.Committee.Status != domain.CommitteeActive {
		t.SkipNow()
	}
	for index, contribution := range m.state.Contributions {
		if contribution.RoundNumber != m.state.Committee.CurrentRound {
			continue
		}
		if contribution.State == domain.ContributionSubmitted {
			m.requireAccepted(t, m.newReviewRequest(contribution, contribution.LatestPaymentID, true))
		}
		if balance := m.state.Contributions[index].BalanceMinor(); balance > 0 {
			m.requireAccepted(t, m.newCashRequest(contribution, balance, ""))
		}
	}
}

func (m *machine) newPayoutRequest(round *domain.Round) request {
	r := m.newAdminRequest("recordPayout", http.MethodPost, "/rounds/"+round.ID+"/payout", apitest.Object{"paidOutAt": m.getToday()})
	r.updateModel = func() { m.payoutCounts[round.ID]++ }
	return r
}

func (m *machine) drawRoundWithStatus(t *rapid.T, status domain.PayoutStatus) *domain.Round {
	return drawWithBias(t, "round", m.state.Rounds, func(round *domain.Round) bool { return round.PayoutStatus == status })
}

func (m *machine) recordPayout(t *rapid.T) {
	m.attemptRequest(t, m.newPayoutRequest(m.drawRoundWithStatus(t, domain.PayoutReady)))
}

func (m *machine) acknowledgePayout(t *rapid.T) {
	round := m.drawRoundWithStatus(t, domain.PayoutPaid)
	ownerID := m.state.getOwnerID(round.RecipientMembershipID)
	m.attemptRequest(t, request{
		name:    "acknowledge",
		method:  http.MethodPost,
		path:    "/rounds/" + round.ID + "/acknowledgement",
		body:    apitest.Object{"received": rapid.Bool().Draw(t, "received")},
		hasRole: func(userID string) bool { return userID == ownerID },
	})
}
