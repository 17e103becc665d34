package demo

import (
	"slices"
	"time"

	"baari/internal/domain"
	"baari/internal/service"
)

const (
	minorUnitsPerRupee = 100
	joinInterval       = 37 * time.Minute
)

// history replays one scenario.
type history struct {
	*seeder
	scenario
	committeeID string
	terms       domain.Terms
	// committee is the admin's view after the latest change to the roster or the rounds' creation.
	committee *domain.CommitteeDetail
}

func (s *seeder) scheduleCommittee(scenario scenario) {
	h := &history{seeder: s, scenario: scenario, committeeID: domain.NewID(), terms: scenario.buildTerms(domain.NewDate(s.now))}
	firstRound := max(1, h.importedAtRound)
	creationDate := min(h.terms.DueDate(firstRound).AddDays(-9), domain.NewDate(s.now).AddDays(-1))
	at := creationDate.At(11, 5, s.now.Location())
	s.scheduleStep(at, h.createCommittee)
	for _, name := range slices.Concat(h.members, h.applicants) {
		at = at.Add(joinInterval)
		s.scheduleStep(at, func() error { return h.addMember(name) })
	}
	if h.currentRound == 0 {
		return
	}
	s.scheduleStep(at.Add(joinInterval), h.finishSetup)
	for roundNumber := firstRound; roundNumber < h.currentRound; roundNumber++ {
		h.schedulePaidRound(roundNumber)
	}
	h.scheduleCurrentRound()
}

func (s scenario) buildTerms(today domain.Date) domain.Terms {
	terms := domain.Terms{
		Name:                 s.name,
		Currency:             "PKR",
		ContributionMinor:    s.rupees * minorUnitsPerRupee,
		Frequency:            s.frequency,
		StartDate:            today.AddDays(s.dueInDays),
		GraceDays:            2,
		SlotCount:            len(s.members) + s.freeSlotCount,
		TimeZone:             timeZone,
		AutoConfirmRecipient: true,
		PaymentInstructions:  s.instructions,
	}
	// Round numbers below 1 count back from StartDate, which so far is the current round's due date.
	terms.StartDate = terms.DueDate(min(1, 2-s.currentRound))
	return terms
}

func (h *history) getAdminID() string { return h.userIDs[h.admin] }

func (h *history) getMembershipID(name string) string {
	for _, membership := range h.committee.Memberships {
		if membership.DisplayName == name {
			return membership.ID
		}
	}
	return ""
}

func (h *history) createCommittee() (err error) {
	if h.importedAtRound == 0 {
		h.committee, err = h.app.Service.CreateCommittee(h.ctx, h.getAdminID(), h.committeeID, h.terms)
		return err
	}
	input := domain.CommitteeImport{Terms: h.terms, CurrentRound: h.importedAtRound, UnpaidContributions: h.arrears}
	for _, name := range h.members {
		input.Members = append(input.Members, domain.ImportedMember{DisplayName: name, IsSelf: name == h.admin})
	}
	h.committee, err = h.app.Service.ImportCommittee(h.ctx, h.getAdminID(), h.committeeID, input)
	return err
}

func (h *history) addMember(name string) error {
	userID, hasAccount := h.userIDs[name]
	if name == h.admin || !hasAccount && h.committee.Onboarded {
		return nil
	}
	if !hasAccount {
		member := service.NameOnlyMember{ID: domain.NewID(), CommitteeID: h.committeeID, DisplayName: name}
		_, err := h.app.Service.AddMember(h.ctx, h.getAdminID(), member)
		return err
	}
	code := h.committee.InviteCode
	if h.committee.Onboarded {
		claimCode, err := h.app.Service.IssueClaimCode(h.ctx, h.getAdminID(), h.getMembershipID(name))
		if err != nil {
			return err
		}
		code = claimCode.Code
	}
	request, err := h.app.Service.JoinCommittee(h.ctx, userID, code)
	if err != nil || slices.Contains(h.applicants, name) {
		return err
	}
	_, err = h.app.Service.ApproveMembership(h.ctx, h.getAdminID(), request.ID)
	return err
}

// finishSetup names the payers and, for a draft, sets the payout order and starts it.
func (h *history) finishSetup() (err error) {
	if h.committee, err = h.app.Service.GetCommittee(h.ctx, h.getAdminID(), h.committeeID); err != nil {
		return err
	}
	for member, payer := range h.payers {
		patch := domain.MembershipPatch{PayerMembershipID: new(h.getMembershipID(payer))}
		if _, err := h.app.Service.UpdateMembership(h.ctx, h.getAdminID(), h.getMembershipID(member), patch); err != nil {
			return err
		}
	}
	if h.committee.Onboarded {
		return nil
	}
	var membershipIDs []string
	for _, name := range h.members {
		membershipIDs = append(membershipIDs, h.getMembershipID(name))
	}
	if _, err := h.app.Service.SetPayoutOrder(h.ctx, h.getAdminID(), h.committeeID, membershipIDs); err != nil {
		return err
	}
	h.committee, err = h.app.Service.StartCommittee(h.ctx, h.getAdminID(), h.committeeID)
	return err
}
