package apitest

import (
	"slices"
	"sync/atomic"

	"baari/api"
	"baari/internal/domain"
)

// The default terms. With 2 grace days, round 1 is overdue from 13 January, 00:00 in Karachi.
const (
	ContributionMinor = 1_000_000
	StartDate         = "2027-01-10"
)

var lastImageSeed atomic.Uint64

// NewTerms returns the body that creates a monthly committee of 3 slots.
func NewTerms(overrides ...Object) Object {
	return Object{
		"id": domain.NewID(), "name": "Eid Committee", "currency": "PKR", "contributionMinor": ContributionMinor,
		"frequency": "monthly", "startDate": StartDate, "graceDays": 2, "slotCount": 3, "timeZone": "Asia/Karachi",
	}.Merge(overrides...)
}

// NewPaymentForm returns the body that submits a full payment with an image of its own.
func NewPaymentForm(t T, overrides ...Object) Form {
	fields := Object{"id": domain.NewID(), "amountMinor": ContributionMinor, "paidDate": Today, "method": "bank"}
	return Form{Fields: fields.Merge(overrides...), Image: NewJPEG(t, lastImageSeed.Add(1))}
}

// NewCashPayment returns the body that records a full cash payment.
func NewCashPayment(overrides ...Object) Object {
	return Object{"id": domain.NewID(), "amountMinor": ContributionMinor, "paidDate": Today}.Merge(overrides...)
}

// Member is a slot with the client of its holder. Client is nil for a name-only slot.
type Member struct {
	*Client
	MembershipID string
}

// Committee builds and reads a committee through the API. Every method requires success.
type Committee struct {
	ID         string
	Path       string
	InviteCode string
	Admin      Member
	// Members holds the slots other than the admin's, in the order in which they were filled.
	Members []Member
}

// CreateCommittee creates a draft whose admin is the client's user.
func (c *Client) CreateCommittee(overrides ...Object) *Committee {
	detail := Decode[api.CommitteeDetail](c.Post("/committees", NewTerms(overrides...)))
	admin := Member{c, detail.Memberships[0].ID}
	return &Committee{ID: detail.ID, Path: "/committees/" + detail.ID, InviteCode: *detail.InviteCode, Admin: admin}
}

// NewActiveCommittee starts a committee of Ayesha (the admin), Bilal and Sana, in that payout order.
func (s *Server) NewActiveCommittee(overrides ...Object) *Committee {
	committee := s.NewUser("Ayesha").CreateCommittee(overrides...)
	committee.AddMember(s.NewUser("Bilal"))
	committee.AddMember(s.NewUser("Sana"))
	committee.Start()
	return committee
}

// RequestJoin returns the pending membership of user.
func (c *Committee) RequestJoin(user *Client) Member { return user.Join(c.InviteCode) }

// AddMember makes user join and approves the request.
func (c *Committee) AddMember(user *Client) Member {
	member := c.RequestJoin(user)
	c.Admin.Post(member.Path()+"/approve", nil).RequireSuccess()
	c.Members = append(c.Members, member)
	return member
}

// AddNameOnlyMember fills a slot with a member who has no account.
func (c *Committee) AddNameOnlyMember(displayName string) Member {
	body := Object{"id": domain.NewID(), "committeeId": c.ID, "displayName": displayName}
	member := Member{MembershipID: Decode[api.Membership](c.Admin.Post("/memberships", body)).ID}
	c.Members = append(c.Members, member)
	return member
}

// RemoveMember removes member from the draft.
func (c *Committee) RemoveMember(member Member) {
	c.Admin.Delete(member.Path()).RequireSuccess()
	c.Members = slices.DeleteFunc(c.Members, func(other Member) bool { return other == member })
}

// Start starts the committee.
func (c *Committee) Start() { c.Admin.Post(c.Path+"/start", nil).RequireSuccess() }

// GetDetail returns the committee as its admin sees it.
func (c *Committee) GetDetail() api.CommitteeDetail {
	return Decode[api.CommitteeDetail](c.Admin.Get(c.Path))
}

// GetRoundPath returns the path of a round.
func (c *Committee) GetRoundPath(roundNumber int) string {
	return "/rounds/" + c.GetDetail().Rounds[roundNumber-1].ID
}

// GetContribution returns what member owes for a round, as the admin sees it.
func (c *Committee) GetContribution(member Member, roundNumber int) api.ContributionDetail {
	return Decode[api.ContributionDetail](c.Admin.Get(c.GetRoundPath(roundNumber) + "/contributions/" + member.MembershipID))
}

// SubmitPayment submits a proof as member.
func (c *Committee) SubmitPayment(member Member, roundNumber int, overrides ...Object) api.ContributionDetail {
	path := "/contributions/" + c.GetContribution(member, roundNumber).ID + "/payments"
	return Decode[api.ContributionDetail](member.Post(path, NewPaymentForm(member.server.t, overrides...)))
}

// ReviewPayment makes the admin confirm or reject the latest payment of contribution.
func (c *Committee) ReviewPayment(contribution api.ContributionDetail, decision string) api.ContributionDetail {
	body := Object{"paymentId": contribution.LatestPayment.ID, "decision": decision}
	if decision == "reject" {
		body["reason"] = "The receipt is unreadable"
	}
	return Decode[api.ContributionDetail](c.Admin.Post("/contributions/"+contribution.ID+"/review", body))
}

// RecordCash makes the admin record cash from member.
func (c *Committee) RecordCash(member Member, roundNumber int, overrides ...Object) api.ContributionDetail {
	path := "/contributions/" + c.GetContribution(member, roundNumber).ID + "/cash-payments"
	return Decode[api.ContributionDetail](c.Admin.Post(path, NewCashPayment(overrides...)))
}
