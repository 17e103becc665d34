package service

import "baari/internal/domain"

// beginCurrentRound stores the committee's new current round and confirms its recipient's share.
// A round that was paid in advance is ready at once.
func (sc *scope) beginCurrentRound() error {
	if err := sc.UpdateCommittee(sc.Committee); err != nil {
		return err
	}
	round, err := sc.changeRecipientShare((*domain.Contribution).ConfirmWithoutPayment)
	if err != nil {
		return err
	}
	return sc.notifyIfReady(round)
}

// changeRecipientShare applies change to the current round's auto-confirmed contribution, if the
// committee has such contributions, and returns the round.
func (sc *scope) changeRecipientShare(change func(*domain.Contribution, domain.Timestamp)) (*domain.Round, error) {
	round, err := sc.GetRoundByNumber(sc.Committee.ID, sc.Committee.CurrentRound)
	if err != nil || !sc.Committee.AutoConfirmRecipient {
		return round, err
	}
	share, err := sc.GetRoundContribution(round, round.RecipientMembershipID)
	if err != nil {
		return nil, err
	}
	change(share, sc.now)
	return round, sc.saveContribution(round, share)
}

// saveContribution stores a contribution and derives its round's status.
func (sc *scope) saveContribution(round *domain.Round, contribution *domain.Contribution) error {
	if err := sc.UpdateContribution(contribution); err != nil {
		return err
	}
	unconfirmedCount, err := sc.CountUnconfirmedContributions(round)
	if err != nil || !round.UpdateReadiness(unconfirmedCount) {
		return err
	}
	return sc.UpdateRound(round)
}

// notifyIfReady tells the admins and the recipient that the current round can be paid out.
func (sc *scope) notifyIfReady(round *domain.Round) error {
	if round.PayoutStatus != domain.PayoutReady || round.Number != sc.Committee.CurrentRound {
		return nil
	}
	userIDs := append(sc.Roster.Admins().UserIDs(), sc.Roster.OwnerUserID(round.RecipientMembershipID))
	return sc.notifyUsers(domain.NotificationRoundReady, sc.newRoundPayload(round), userIDs...)
}
