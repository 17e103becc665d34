package domain

import "slices"

// Schedule holds all rounds and contributions of a committee that has just become active.
type Schedule struct {
	Rounds        []*Round
	Contributions []*Contribution
}

// NewSchedule creates one round per slot and one contribution per round and slot. Rounds before
// the committee's current one are onboarded: paid, with every contribution confirmed except unpaid.
func NewSchedule(committee *Committee, slots Roster, unpaid []UnpaidContribution, now Timestamp) (*Schedule, error) {
	schedule := &Schedule{}
	for _, recipient := range slots.InPayoutOrder() {
		round := newRound(committee, recipient)
		overdueAt, err := committee.OverdueAt(round.Number)
		if err != nil {
			return nil, err
		}
		schedule.Rounds = append(schedule.Rounds, round)
		for _, slot := range slots {
			contribution := newContribution(committee, round, slot, now)
			switch {
			case slices.Contains(unpaid, UnpaidContribution{PayoutRound: slot.PayoutRound, RoundNumber: round.Number}):
				contribution.State, contribution.OverdueAt = ContributionOverdue, min(overdueAt, now)
			case round.Onboarded, contribution.AutoConfirmed && round.Number == committee.CurrentRound:
				contribution.ConfirmWithoutPayment(now)
			case !contribution.AutoConfirmed:
				contribution.OverdueAt = overdueAt
			}
			schedule.Contributions = append(schedule.Contributions, contribution)
		}
	}
	return schedule, nil
}

func newRound(committee *Committee, recipient *Membership) *Round {
	round := &Round{
		ID:                    NewID(),
		CommitteeID:           committee.ID,
		Number:                recipient.PayoutRound,
		DueDate:               committee.DueDate(recipient.PayoutRound),
		RecipientMembershipID: recipient.ID,
		PayoutStatus:          PayoutOpen,
	}
	if round.Number < committee.CurrentRound {
		round.PayoutStatus, round.Onboarded = PayoutPaid, true
	}
	return round
}

func newContribution(committee *Committee, round *Round, slot *Membership, now Timestamp) *Contribution {
	return &Contribution{
		Cell: Cell{
			RoundNumber:   round.Number,
			SlotNumber:    slot.SlotNumber,
			State:         ContributionDue,
			AutoConfirmed: committee.AutoConfirmRecipient && slot.ID == round.RecipientMembershipID,
		},
		ID:           NewID(),
		CommitteeID:  committee.ID,
		RoundID:      round.ID,
		MembershipID: slot.ID,
		AmountMinor:  committee.ContributionMinor,
		DueDate:      round.DueDate,
		OwedSince:    now,
		UpdatedAt:    now,
	}
}
