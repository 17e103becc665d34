package domain

// CommitteeRecords holds the rows from which a committee's views are computed.
type CommitteeRecords struct {
	// Rounds is sorted by number.
	Rounds []*Round
	// Cells may omit the contributions that are due with nothing paid.
	Cells []Cell
	// ClaimCodes holds the unexpired codes.
	ClaimCodes []*ClaimCode
}

// MembershipView is a membership as the caller sees it.
type MembershipView struct {
	Membership
	NullableUserID NullableID `json:"userId"`
	PaidCount      int        `json:"paidCount"`
	OverdueCount   int        `json:"overdueCount"`
	ClaimCode      *ClaimCode `json:"claimCode,omitempty"`
	IsOwn          bool       `json:"isOwn"`
	Actions        []Action   `json:"actions"`
}

// CommitteeDetail is a committee as the caller sees it.
type CommitteeDetail struct {
	Committee
	Role        Role              `json:"role"`
	PotMinor    int64             `json:"potMinor"`
	NextDueDate Date              `json:"nextDueDate,omitempty"`
	Actions     []Action          `json:"actions"`
	Memberships []*MembershipView `json:"memberships"`
	Rounds      []RoundView       `json:"rounds"`
}

// ViewCommittee hides the invite code and pending requests from members who are not admins.
func (a *Access) ViewCommittee(records *CommitteeRecords) *CommitteeDetail {
	detail := &CommitteeDetail{
		Committee:   *a.Committee,
		Role:        a.Caller.Role,
		PotMinor:    a.Committee.PotMinor(),
		NextDueDate: a.Committee.upcomingDueDate(a.Committee.CurrentRound),
		Rounds:      mapSlice(records.Rounds, a.viewRound),
		Actions: listAllowed([]checkedAction{
			{"edit", a.CheckEdit()},
			{"invite", a.checkInvite()},
			{"add_member", a.checkAddMember()},
			{"reorder", a.checkEditDraft()},
			{"start", a.checkStart()},
			{"cancel", a.checkCancel()},
		}),
	}
	for _, cell := range records.Cells {
		a.addToRoundTotals(&detail.Rounds[cell.RoundNumber-1], cell)
	}
	visible := a.Roster.Active()
	if a.Caller.IsAdmin() {
		visible = append(visible, a.Roster.Pending()...)
	} else {
		detail.InviteCode = ""
	}
	detail.Memberships = mapSlice(visible, func(m *Membership) *MembershipView { return a.ViewMembership(m, records) })
	return detail
}

// ViewMembership shows the phone number and the claim code to admins only.
func (a *Access) ViewMembership(membership *Membership, records *CommitteeRecords) *MembershipView {
	view := &MembershipView{
		Membership:     *membership,
		NullableUserID: NullableID(membership.UserID),
		PaidCount:      records.countCells(membership.SlotNumber, ContributionConfirmed),
		OverdueCount:   records.countCells(membership.SlotNumber, ContributionOverdue),
		IsOwn:          a.IsOwn(membership.ID),
		Actions:        a.listMembershipActions(membership, records.Rounds),
	}
	if !a.Caller.IsAdmin() {
		view.ContactPhone = ""
		return view
	}
	for _, claimCode := range records.ClaimCodes {
		if claimCode.MembershipID == membership.ID {
			view.ClaimCode = claimCode
		}
	}
	return view
}

// ViewOwnRequest returns a pending membership as its own user sees it.
func ViewOwnRequest(request *Membership) *MembershipView {
	return &MembershipView{Membership: *request, NullableUserID: NullableID(request.UserID), IsOwn: true, Actions: []Action{"remove"}}
}

func (a *Access) listMembershipActions(membership *Membership, rounds []*Round) []Action {
	payoutErr := errRoundNotReady
	if membership.IsActive() && len(rounds) > 0 {
		payoutErr = a.checkRecordPayout(rounds[membership.PayoutRound-1])
	}
	return listAllowed([]checkedAction{
		{"approve", a.checkApprove(membership)},
		{"remove", a.CheckRemove(membership)},
		{"edit", a.CheckEditSlot(membership)},
		{"promote", a.checkEditAppMember(membership)},
		{"demote", a.checkDemote(membership)},
		{"set_payout_round", a.checkSetPayoutRound(membership)},
		{"set_payer", a.CheckEditNameOnlySlot(membership)},
		{"issue_claim_code", a.CheckEditNameOnlySlot(membership)},
		{"unlink", a.CheckUnlink(membership)},
		{"record_payout", payoutErr},
	})
}

func (r *CommitteeRecords) countCells(slotNumber int, state ContributionState) int {
	count := 0
	for index := range r.Cells {
		if cell := &r.Cells[index]; cell.SlotNumber == slotNumber && cell.State == state {
			count++
		}
	}
	return count
}
