package demo

import (
	"time"

	"baari/internal/domain"
)

// paymentsPerDay spreads a round's payments over the days before its end.
const paymentsPerDay = 3

func (h *history) schedulePaidRound(roundNumber int) {
	var payments []payment
	for index, name := range h.members {
		if index+1 != roundNumber {
			payments = append(payments, payment{member: name})
			if roundNumber == h.currentRound-1 {
				payments[len(payments)-1].creditor = h.covers[name]
			}
		}
	}
	dueDate := h.terms.DueDate(roundNumber)
	h.schedulePayments(roundNumber, payments, dueDate)
	h.scheduleStep(dueDate.At(20, 10, h.now.Location()), func() error {
		_, err := h.app.Service.RecordPayout(h.ctx, h.getAdminID(), h.getRoundID(roundNumber), dueDate, "")
		return err
	})
	// A recent payout is left for its recipient to acknowledge.
	acknowledgedAt := dueDate.AddDays(1).At(9, 40, h.now.Location())
	if acknowledgedAt.Before(h.now.AddDate(0, 0, -3)) {
		h.scheduleStep(acknowledgedAt, func() error { return h.acknowledgePayout(roundNumber) })
	}
}

func (h *history) scheduleCurrentRound() {
	lastDate := min(h.terms.DueDate(h.currentRound), domain.NewDate(h.now).AddDays(-1))
	h.schedulePayments(h.currentRound, h.payments, lastDate)
	if h.isCancelled {
		h.scheduleStep(lastDate.AddDays(1).At(18, 30, h.now.Location()), func() error {
			_, err := h.app.Service.CancelCommittee(h.ctx, h.getAdminID(), h.committeeID)
			return err
		})
	}
}

// schedulePayments ends with the payments of lastDate. Unreviewed ones are from the last hours instead.
func (h *history) schedulePayments(roundNumber int, payments []payment, lastDate domain.Date) {
	for index, payment := range payments {
		remainingCount := len(payments) - 1 - index
		hour, minute := 18-4*(remainingCount%paymentsPerDay), (17*index+7*roundNumber)%60
		paidAt := lastDate.AddDays(-remainingCount/paymentsPerDay).At(hour, minute, h.now.Location())
		if payment.isUnreviewed {
			paidAt = h.now.Add(-time.Duration(remainingCount)*20*time.Hour - time.Duration(minute+10)*time.Minute)
		}
		h.scheduleStep(paidAt, func() error { return h.recordPayment(roundNumber, payment, paidAt) })
	}
}

func (h *history) acknowledgePayout(roundNumber int) error {
	userID, hasAccount := h.userIDs[h.members[roundNumber-1]]
	if !hasAccount {
		return nil
	}
	_, err := h.app.Service.AcknowledgePayout(h.ctx, userID, h.getRoundID(roundNumber), true)
	return err
}

func (h *history) getRoundID(roundNumber int) string { return h.committee.Rounds[roundNumber-1].ID }
