package apitest

import (
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/domain"
)

// Path returns the path of the member's membership.
func (m Member) Path() string { return "/memberships/" + m.MembershipID }

// NewImportTerms returns the body that imports a committee whose first slot is the caller's. Round
// currentRound is due on StartDate.
func NewImportTerms(slotCount, currentRound int, overrides ...Object) Object {
	members := make([]Object, slotCount)
	for index := range members {
		members[index] = Object{"displayName": fmt.Sprint("Member ", index+1), "isSelf": index == 0}
	}
	startDate := domain.Date(StartDate).AddMonths(1 - currentRound)
	fields := Object{"slotCount": slotCount, "currentRound": currentRound, "startDate": startDate, "members": members}
	return NewTerms(fields).Merge(overrides...)
}

// ImportCommittee imports a committee whose admin is the client's user. All its Members are name-only.
func (c *Client) ImportCommittee(slotCount, currentRound int, overrides ...Object) *Committee {
	detail := Decode[api.CommitteeDetail](c.Post("/committees/import", NewImportTerms(slotCount, currentRound, overrides...)))
	committee := &Committee{ID: detail.ID, Path: "/committees/" + detail.ID, Admin: Member{c, detail.Memberships[0].ID}}
	for _, membership := range detail.Memberships[1:] {
		committee.Members = append(committee.Members, Member{MembershipID: membership.ID})
	}
	return committee
}

// IssueClaimCode returns a new claim code for a name-only slot.
func (c *Committee) IssueClaimCode(slot Member) string {
	return Decode[api.ClaimCode](c.Admin.Post(slot.Path()+"/claim-code", nil)).Code
}

// Join returns the client's pending membership for an invite code or a claim code.
func (c *Client) Join(code string) Member {
	return Member{c, Decode[api.Membership](c.Post("/memberships/join", Object{"code": code})).ID}
}

// ClaimSlot links user to a name-only slot.
func (c *Committee) ClaimSlot(slot Member, user *Client) Member {
	c.Admin.Post(user.Join(c.IssueClaimCode(slot)).Path()+"/approve", nil).RequireSuccess()
	return Member{user, slot.MembershipID}
}

// PromoteMember makes member an admin.
func (c *Committee) PromoteMember(member Member) {
	c.Admin.Patch(member.Path(), Object{"role": "admin"}).RequireSuccess()
}

// SetPayer names payer for a name-only slot, and returns the slot with the payer's client.
func (c *Committee) SetPayer(slot, payer Member) Member {
	c.Admin.Patch(slot.Path(), Object{"payerMembershipId": payer.MembershipID}).RequireSuccess()
	return Member{payer.Client, slot.MembershipID}
}

// GetMembership returns a membership as the admin sees it.
func (c *Committee) GetMembership(member Member) api.Membership {
	memberships := c.GetDetail().Memberships
	index := slices.IndexFunc(memberships, func(m api.Membership) bool { return m.ID == member.MembershipID })
	require.NotEqual(c.Admin.server.t, -1, index, "membership %s is not listed", member.MembershipID)
	return memberships[index]
}

// GetRound returns a round as the admin sees it.
func (c *Committee) GetRound(roundNumber int) api.RoundDetail {
	return Decode[api.RoundDetail](c.Admin.Get(c.GetRoundPath(roundNumber)))
}

// CollectRound makes a sole admin record cash for every balance of a round.
func (c *Committee) CollectRound(roundNumber int) {
	for _, contribution := range c.GetRound(roundNumber).Contributions {
		if balance := contribution.AmountMinor - contribution.PaidMinor; balance > 0 && !contribution.AutoConfirmed {
			body := NewCashPayment(Object{"amountMinor": balance})
			c.Admin.Post("/contributions/"+contribution.ID+"/cash-payments", body).RequireSuccess()
		}
	}
}

// PayOutRound collects a round and records its payout.
func (c *Committee) PayOutRound(roundNumber int) {
	c.CollectRound(roundNumber)
	c.Admin.Post(c.GetRoundPath(roundNumber)+"/payout", Object{"paidOutAt": Today}).RequireSuccess()
}

// Complete pays out every remaining round.
func (c *Committee) Complete() {
	detail := c.GetDetail()
	for roundNumber := detail.CurrentRound; roundNumber <= detail.SlotCount; roundNumber++ {
		c.PayOutRound(roundNumber)
	}
}

// Cancel cancels the committee.
func (c *Committee) Cancel() { c.Admin.Post(c.Path+"/cancel", nil).RequireSuccess() }

// GetLedger returns the ledger as the admin sees it.
func (c *Committee) GetLedger() api.Ledger {
	return Decode[api.Ledger](c.Admin.Get(c.Path + "/ledger"))
}

// ListActivity returns the first page of the activity, newest first.
func (c *Committee) ListActivity() []api.ActivityEntry {
	return Decode[api.ActivityList](c.Admin.Get("/activity?committeeId=" + c.ID)).Items
}
