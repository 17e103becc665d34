package domain

import "cmp"

// ImportedMember is one slot of a committee that is already running.
type ImportedMember struct {
	DisplayName  string `json:"displayName"`
	IsSelf       bool   `json:"isSelf"`
	IsPaidBySelf bool   `json:"isPaidBySelf"`
}

// UnpaidContribution says that the slot with PayoutRound still owes for an earlier round.
type UnpaidContribution struct {
	PayoutRound int `json:"payoutRound"`
	RoundNumber int `json:"roundNumber"`
}

// CommitteeImport describes a committee that is already running. Members are in payout order.
type CommitteeImport struct {
	Terms
	CurrentRound        int
	Members             []ImportedMember
	UnpaidContributions []UnpaidContribution
}

// Normalize trims the text fields and returns the error of the first invalid field.
func (i *CommitteeImport) Normalize() error {
	return cmp.Or(
		i.Terms.Normalize(),
		ValidateRange("currentRound", i.CurrentRound, 1, i.SlotCount),
		i.normalizeMembers(),
		i.validateUnpaidContributions(),
	)
}

func (i *CommitteeImport) normalizeMembers() error {
	const field = "members"
	if len(i.Members) != i.SlotCount {
		return NewValidationError(field, "must have slotCount (%d) items (actual: %d)", i.SlotCount, len(i.Members))
	}
	selfCount := 0
	for index, member := range i.Members {
		name, err := NormalizeDisplayName(member.DisplayName)
		if err != nil {
			return NewValidationError(field, "has an invalid item at index %d: %v", index, err)
		}
		i.Members[index].DisplayName = name
		if member.IsSelf && member.IsPaidBySelf {
			return NewValidationError(field, "has both isSelf and isPaidBySelf at index %d", index)
		}
		if member.IsSelf {
			selfCount++
		}
	}
	if selfCount != 1 {
		return NewValidationError(field, "must have exactly 1 item with isSelf (actual: %d)", selfCount)
	}
	return nil
}

func (i *CommitteeImport) validateUnpaidContributions() error {
	const field = "unpaidContributions"
	for _, unpaid := range i.UnpaidContributions {
		switch {
		case unpaid.PayoutRound < 1 || unpaid.PayoutRound > i.SlotCount:
			return NewValidationError(field, "has payoutRound %d, outside 1 to %d", unpaid.PayoutRound, i.SlotCount)
		case unpaid.RoundNumber < 1 || unpaid.RoundNumber >= i.CurrentRound:
			return NewValidationError(field, "has roundNumber %d, which is not an earlier round", unpaid.RoundNumber)
		case i.AutoConfirmRecipient && unpaid.PayoutRound == unpaid.RoundNumber:
			return errAutoConfirmed
		}
	}
	return nil
}
