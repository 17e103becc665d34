package httpapi_test

import (
	"testing"

	"baari/api"
	"baari/internal/apitest"
)

func newDraft(t *testing.T, overrides ...apitest.Object) (*apitest.Server, *apitest.Committee) {
	s := apitest.NewServer(t)
	return s, s.NewUser("Ayesha").CreateCommittee(overrides...)
}

// activeFixture is a started committee of Ayesha (the admin), Bilal and Sana, in that payout order.
type activeFixture struct {
	*apitest.Committee
	server      *apitest.Server
	bilal, sana apitest.Member
}

func newActiveFixture(t *testing.T, overrides ...apitest.Object) activeFixture {
	s := apitest.NewServer(t)
	committee := s.NewActiveCommittee(overrides...)
	return activeFixture{Committee: committee, server: s, bilal: committee.Members[0], sana: committee.Members[1]}
}

// makeNameOnly unlinks the member and returns the slot.
func (f activeFixture) makeNameOnly(member apitest.Member) apitest.Member {
	f.Admin.Post(member.Path()+"/unlink", apitest.Object{"reason": "Lost phone"}).RequireSuccess()
	return apitest.Member{MembershipID: member.MembershipID}
}

func (f activeFixture) getContributionPath(member apitest.Member, roundNumber int) string {
	return "/contributions/" + f.GetContribution(member, roundNumber).ID
}

func postReversal(user apitest.Member, contribution api.ContributionDetail) *apitest.Response {
	return user.Post("/payments/"+contribution.LatestPayment.ID+"/reverse", apitest.Object{"reason": "The transfer bounced"})
}

func postSettlement(user apitest.Member, contribution api.ContributionDetail) *apitest.Response {
	return user.Post("/payments/"+contribution.LatestPayment.ID+"/settle", nil)
}

func postConfirmation(user apitest.Member, contribution api.ContributionDetail) *apitest.Response {
	body := apitest.Object{"paymentId": contribution.LatestPayment.ID, "decision": "confirm"}
	return user.Post("/contributions/"+contribution.ID+"/review", body)
}

func getHome(user *apitest.Client) api.CommitteeList {
	return apitest.Decode[api.CommitteeList](user.Get("/committees"))
}

func listContributions(user apitest.Member, filter string) []api.ContributionSummary {
	return apitest.Decode[api.ContributionList](user.Get("/contributions?filter=" + filter)).Items
}

func getLatestNotification(user *apitest.Client) api.Notification { return getInbox(user).Items[0] }

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

// listPayoutRounds returns the payout rounds by slot number.
func listPayoutRounds(committee *apitest.Committee) []int {
	return mapItems(committee.GetDetail().Memberships, func(m api.Membership) int { return *m.PayoutRound })
}
