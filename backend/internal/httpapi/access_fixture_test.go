package httpapi_test

import (
	"testing"

	"baari/api"
	"baari/internal/apitest"
)

// accessFixture has a draft and an active committee with the same people in the same roles, and a
// target in the right state for every operation.
type accessFixture struct {
	*apitest.Server
	// actors is indexed like actorNames.
	actors                   [len(actorNames)]*apitest.Client
	draft, active, unrelated *apitest.Committee
	pendingRequest           apitest.Member
	submitted, covered, paid api.ContributionDetail
}

var actorNames = [...]string{"anonymous", "outsider", "pending", "removed", "other admin", "member", "admin"}

func newAccessFixture(t *testing.T) *accessFixture {
	s := apitest.NewServer(t)
	pending, removed, otherAdmin, member, admin := s.NewUser("Omar"), s.NewUser("Hamza"), s.NewUser("Nasreen"), s.NewUser("Bilal"), s.NewUser("Ayesha")
	f := &accessFixture{Server: s, actors: [...]*apitest.Client{s.NewClient(), s.NewUser("Zara"), pending, removed, otherAdmin, member, admin}}
	otherAdmin.CreateCommittee()
	f.unrelated = s.NewUser("Farah").CreateCommittee()
	f.draft, f.active = admin.CreateCommittee(apitest.Object{"slotCount": 5}), admin.CreateCommittee(apitest.Object{"slotCount": 4})
	for _, committee := range []*apitest.Committee{f.draft, f.active} {
		committee.RemoveMember(committee.AddMember(removed))
		admin.Patch(committee.AddMember(member).Path(), apitest.Object{"payoutRound": 1}).RequireSuccess()
		committee.AddMember(s.NewUser("Sana"))
		committee.AddNameOnlyMember("Ammi")
	}
	f.pendingRequest = f.draft.RequestJoin(pending)
	f.prepareActiveCommittee(pending)
	return f
}

// prepareActiveCommittee pays out round 1, makes round 2 ready and adds payments to rounds 3 and 4.
func (f *accessFixture) prepareActiveCommittee(claimant *apitest.Client) {
	committee := f.active
	bilal, sana, ammi := committee.Members[0], committee.Members[1], committee.Members[2]
	committee.Start()
	claimant.Join(committee.IssueClaimCode(ammi))
	committee.PayOutRound(1)
	committee.CollectRound(2)
	f.submitted = committee.SubmitPayment(bilal, 3)
	f.covered = committee.RecordCash(ammi, 3, apitest.Object{"creditorMembershipId": bilal.MembershipID})
	f.paid = committee.RecordCash(sana, 4)
}
