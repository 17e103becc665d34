package domain

import (
	"math/rand/v2"
	"slices"
)

// InPayoutOrder returns the active memberships sorted by payout round.
func (r Roster) InPayoutOrder() Roster {
	slots := r.Active()
	slices.SortFunc(slots, func(a, b *Membership) int { return a.PayoutRound - b.PayoutRound })
	return slots
}

// AssignSlot activates membership with the lowest free slot number and payout round.
func (r Roster) AssignSlot(membership *Membership, now Timestamp) {
	membership.SlotNumber = r.findLowestFree(func(m *Membership) int { return m.SlotNumber })
	membership.PayoutRound = r.findLowestFree(func(m *Membership) int { return m.PayoutRound })
	membership.Status, membership.JoinedAt, membership.OwnedSince = MembershipActive, now, now
}

func (r Roster) findLowestFree(getNumber func(*Membership) int) int {
	number := 1
	for slices.ContainsFunc(r, func(m *Membership) bool { return getNumber(m) == number }) {
		number++
	}
	return number
}

// compactNumbering closes the gaps in the slot numbers and in the payout rounds, keeping both orders.
func (r Roster) compactNumbering() {
	slots := r.InPayoutOrder()
	for index, slot := range slots {
		slot.PayoutRound = index + 1
	}
	slices.SortFunc(slots, func(a, b *Membership) int { return a.SlotNumber - b.SlotNumber })
	for index, slot := range slots {
		slot.SlotNumber = index + 1
	}
}

// SetPayoutOrder gives the active memberships the payout rounds 1, 2, and so on, in the order of
// membershipIDs, and reports whether any payout round changed.
func (a *Access) SetPayoutOrder(membershipIDs []string) (bool, error) {
	if err := a.checkEditDraft(); err != nil {
		return false, err
	}
	slots := a.Roster.Active()
	if len(membershipIDs) != len(slots) || len(slots.FilterByID(membershipIDs)) != len(slots) {
		return false, NewValidationError("membershipIds", "must list each of the %d active memberships once", len(slots))
	}
	isChanged := false
	for index, id := range membershipIDs {
		if slot := slots.Find(id); slot.PayoutRound != index+1 {
			slot.PayoutRound, isChanged = index+1, true
		}
	}
	return isChanged, nil
}

// ShufflePayoutOrder permutes the payout rounds of the slots that are not pinned, uniformly.
func (a *Access) ShufflePayoutOrder(pinnedIDs []string, random *rand.Rand) error {
	if err := a.checkEditDraft(); err != nil {
		return err
	}
	slots := a.Roster.Active()
	if slices.ContainsFunc(pinnedIDs, func(id string) bool { return slots.Find(id) == nil }) {
		return NewValidationError("pinnedMembershipIds", "must list active memberships of the committee")
	}
	unpinned := slots.Filter(func(m *Membership) bool { return !slices.Contains(pinnedIDs, m.ID) })
	random.Shuffle(len(unpinned), func(i, j int) {
		unpinned[i].PayoutRound, unpinned[j].PayoutRound = unpinned[j].PayoutRound, unpinned[i].PayoutRound
	})
	return nil
}

// SetPayoutRound gives slot the payout round, swapping with the round's holder if there is one.
func (a *Access) SetPayoutRound(slot *Membership, payoutRound int) error {
	if err := ValidateRange("payoutRound", payoutRound, 1, a.Committee.SlotCount); err != nil {
		return err
	}
	if err := a.checkSetPayoutRound(slot); err != nil {
		return err
	}
	if holder := a.Roster.findFirst(func(m *Membership) bool { return m.PayoutRound == payoutRound }); holder != nil {
		holder.PayoutRound = slot.PayoutRound
	}
	slot.PayoutRound = payoutRound
	return nil
}
