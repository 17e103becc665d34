package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

func TestListsShowNonMembersNothingOfACommittee(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	paths := []string{
		"/committees", "/reminders",
		"/contributions?filter=payable", "/contributions?filter=collectable", "/contributions?filter=reviewable",
	}
	f.RunJobAt("2027-04-13T08:00:00+05:00")

	for _, path := range paths {
		require.Contains(t, string(f.active.Admin.Get(path).Body), f.active.ID, path)
		for _, name := range []string{"outsider", "pending", "removed", "other admin"} {
			actor := f.actors[slices.Index(actorNames[:], name)]
			assert.NotContains(t, string(actor.Get(path).RequireSuccess().Body), f.active.ID, name)
		}
	}
}

func TestNoResponseHoldsAnotherUsersAddress(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	for _, testCase := range f.listAccessCases(t) {
		if getMethodsByOperationID(t)[testCase.operationID] == http.MethodGet && testCase.operationID != "getProfile" {
			assert.NotContains(t, string(f.active.Admin.Get(testCase.path).Body), "@example.com", testCase.operationID)
		}
	}
}

// The caller is an admin of both committees, so only the check of the id itself can refuse a request.
func TestIDsInRequestsCannotReachAcrossCommittees(t *testing.T) {
	t.Parallel()
	type object = apitest.Object
	f := newAccessFixture(t)
	admin, draft, active := f.active.Admin, f.draft, f.active
	draftSlotID, activeSlotID := draft.Members[0].MembershipID, active.Members[0].MembershipID
	draftProofID := apitest.Decode[api.Proof](postPayoutProof(draft, apitest.NewJPEG(t, 1))).ID
	mixedOrder := []string{draft.Admin.MembershipID, activeSlotID, draft.Members[1].MembershipID, draft.Members[2].MembershipID}
	other := admin.CreateCommittee(object{"slotCount": 2})
	otherMember := other.AddMember(f.NewUser("Imran"))
	other.Start()
	otherPaymentID := other.SubmitPayment(otherMember, 1).LatestPayment.ID
	cashPath := "/contributions/" + active.GetContribution(active.Members[0], 4).ID + "/cash-payments"

	admin.Post(active.GetRoundPath(2)+"/payout", object{"paidOutAt": apitest.Today, "proofId": draftProofID}).
		RequireRuleError("invalid_image")
	admin.Patch(active.Members[2].Path(), object{"payerMembershipId": draftSlotID}).
		RequireRuleError("invalid_payer")
	admin.Post(cashPath, apitest.NewCashPayment(object{"creditorMembershipId": draftSlotID})).
		RequireRuleError("invalid_creditor")
	admin.Post(cashPath, apitest.NewCashPayment(object{"id": otherPaymentID})).
		RequireRuleError("id_conflict")
	admin.Post("/contributions/"+f.submitted.ID+"/review", object{"paymentId": otherPaymentID, "decision": "confirm"}).
		RequireAlreadyHandled()
	admin.Put(draft.Path+"/payout-order", object{"membershipIds": mixedOrder}).RequireFieldError("membershipIds")
	admin.Post(draft.Path+"/payout-order/shuffle", object{"pinnedMembershipIds": []string{activeSlotID}}).RequireFieldError("pinnedMembershipIds")
	admin.Get(active.GetRoundPath(1)+"/contributions/"+draftSlotID).RequireError(http.StatusNotFound, "not_found")
}

func TestUnlinkedUserCannotReadTheirEarlierProof(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	path := getProofPath(f.SubmitPayment(f.bilal, 1))

	f.makeNameOnly(f.bilal)

	f.bilal.Get(path).RequireStatus(http.StatusNotFound)
}

func TestUnlinkedUserGetsNoFurtherNotificationOrEvent(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	submitted := f.SubmitPayment(f.bilal, 1)
	f.makeNameOnly(f.bilal)
	expectedInbox, socket := getInbox(f.bilal.Client), f.bilal.Subscribe("")

	f.ReviewPayment(submitted, "reject")
	f.server.RunJobAt(overdueNoticeTime)
	f.Complete()

	assert.Equal(t, expectedInbox, getInbox(f.bilal.Client))
	requireNoPendingEvent(t, f.bilal.Client, socket)
}
