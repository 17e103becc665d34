package domain

// RoundView is a round with the totals of its contributions, as the caller sees it.
type RoundView struct {
	*Round
	RecipientName      string   `json:"recipientName"`
	CollectedMinor     int64    `json:"collectedMinor"`
	HandoverMinor      int64    `json:"handoverMinor"`
	ConfirmedCount     int      `json:"confirmedCount"`
	SubmittedCount     int      `json:"submittedCount"`
	OverdueCount       int      `json:"overdueCount"`
	PendingReviewCount int      `json:"pendingReviewCount"`
	Actions            []Action `json:"actions"`
}

// RoundDetail adds the contributions, by slot number.
type RoundDetail struct {
	RoundView
	Contributions []ContributionView `json:"contributions"`
}

// ViewRoundDetail requires payments to include the latest payment of each contribution.
func (a *Access) ViewRoundDetail(round *Round, contributions []*Contribution, payments Payments) *RoundDetail {
	detail := &RoundDetail{RoundView: a.viewRound(round), Contributions: make([]ContributionView, len(contributions))}
	for index, contribution := range contributions {
		a.addToRoundTotals(&detail.RoundView, contribution.Cell)
		detail.Contributions[index] = a.viewContribution(round, contribution, payments)
	}
	return detail
}

// viewRound leaves the totals at 0.
func (a *Access) viewRound(round *Round) RoundView {
	view := RoundView{
		Round:         round,
		RecipientName: a.Roster.Find(round.RecipientMembershipID).DisplayName,
		HandoverMinor: a.Committee.PotMinor(),
		Actions: listAllowed([]checkedAction{
			{"record_payout", a.checkRecordPayout(round)},
			{"acknowledge", a.checkAcknowledge(round, AcknowledgementReceived)},
		}),
	}
	if a.Committee.AutoConfirmRecipient {
		view.HandoverMinor -= a.Committee.ContributionMinor
	}
	return view
}

func (a *Access) addToRoundTotals(view *RoundView, cell Cell) {
	view.CollectedMinor += cell.PaidMinor
	switch cell.State {
	case ContributionConfirmed:
		view.ConfirmedCount++
	case ContributionOverdue:
		view.OverdueCount++
	case ContributionSubmitted:
		view.SubmittedCount++
		if a.CheckReviewer(a.Roster.findBySlotNumber(cell.SlotNumber).ID) == nil {
			view.PendingReviewCount++
		}
	}
}
