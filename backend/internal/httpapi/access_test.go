package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
	"baari/internal/domain"
)

// accessPolicy holds the expected status of each of actorNames.
type accessPolicy [len(actorNames)]int

// allowed stands for any 2xx status.
const allowed = http.StatusOK

var (
	everyone      = accessPolicy{allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	signedInUsers = accessPolicy{401, allowed, allowed, allowed, allowed, allowed, allowed}
	activeMembers = accessPolicy{401, 404, 404, 404, 404, allowed, allowed}
	adminsOnly    = accessPolicy{401, 404, 404, 404, 404, 403, allowed}
	slotOwnerOnly = accessPolicy{401, 404, 404, 404, 404, allowed, 403}
	// Both admins get sole_admin.
	exceptSoleAdmins = accessPolicy{401, allowed, allowed, allowed, 422, allowed, 422}
	// A socket authenticates after the upgrade, which events_test.go and session_test.go cover.
	upgradeRequired = accessPolicy{400, 400, 400, 400, 400, 400, 400}
)

type accessCase struct {
	operationID string
	policy      accessPolicy
	path        string
	// body is a request body, or a func() any that returns a new one for each request.
	body any
}

// listAccessCases returns one case per operation, in an order in which all allowed requests succeed.
func (f *accessFixture) listAccessCases(t *testing.T) []accessCase {
	type object = apitest.Object
	draft, active := f.draft, f.active
	bilal := active.Members[0]
	linkedSlot, nameOnlySlot := draft.Members[1].Path(), draft.Members[2].Path()
	payoutOrder := []string{draft.Admin.MembershipID, draft.Members[0].MembershipID, draft.Members[1].MembershipID, draft.Members[2].MembershipID}
	rule := "/reminder-rules/" + listReminderRules(bilal, active)[0].ID
	importFields := object{"slotCount": 2, "currentRound": 1, "members": []object{{"displayName": "Me", "isSelf": true}, {"displayName": "Ammi"}}}
	newCodeRequest := func() any { return object{"email": domain.NewID() + "@example.com"} }
	newVerification := func() any {
		email := domain.NewID() + "@example.com"
		return object{"email": email, "code": issueCode(f.Server, email)}
	}

	return []accessCase{
		{"getHealth", everyone, "/healthz", nil},
		{"getJoinPage", everyone, "/join/" + draft.InviteCode, nil},
		{"getAuthChannels", everyone, "/auth/channels", nil},
		{"requestSignInCode", everyone, "/auth/code/request", newCodeRequest},
		{"verifySignInCode", everyone, "/auth/code/verify", newVerification},
		{"streamEvents", upgradeRequired, "/events", nil},

		{"refreshSession", signedInUsers, "/auth/refresh", nil},
		{"signOut", signedInUsers, "/auth/sign-out", nil},
		{"getProfile", signedInUsers, "/me", nil},
		{"updateProfile", signedInUsers, "/me", object{"locale": "ur"}},
		{"listCommittees", signedInUsers, "/committees", nil},
		{"listContributions", signedInUsers, "/contributions?filter=collectable", nil},
		{"getInvitePreview", signedInUsers, "/invites/" + f.unrelated.InviteCode, nil},
		{"joinCommittee", signedInUsers, "/memberships/join", object{"code": f.unrelated.InviteCode}},
		{"listUpcomingReminders", signedInUsers, "/reminders", nil},
		{"listNotifications", signedInUsers, "/notifications", nil},
		{"markNotificationsRead", signedInUsers, "/notifications/read", nil},
		{"registerDeviceToken", signedInUsers, "/device-tokens", object{"token": "phone", "platform": "ios"}},

		{"getCommittee", activeMembers, active.Path, nil},
		{"getLedger", activeMembers, active.Path + "/ledger", nil},
		{"exportLedger", activeMembers, active.Path + "/ledger.csv", nil},
		{"listActivity", activeMembers, "/activity?committeeId=" + active.ID, nil},
		{"getRound", activeMembers, active.GetRoundPath(1), nil},
		{"getRoundContribution", activeMembers, active.GetRoundPath(1) + "/contributions/" + bilal.MembershipID, nil},
		{"getContribution", activeMembers, "/contributions/" + f.paid.ID, nil},
		{"getProof", activeMembers, getProofPath(f.submitted), nil},
		{"listReminderRules", activeMembers, "/reminder-rules?committeeId=" + active.ID, nil},

		{"submitPayment", slotOwnerOnly, "/contributions/" + active.GetContribution(bilal, 4).ID + "/payments", apitest.NewPaymentForm(t)},
		{"acknowledgePayout", slotOwnerOnly, active.GetRoundPath(1) + "/acknowledgement", object{"received": true}},
		{"settleDebt", slotOwnerOnly, "/payments/" + f.covered.LatestPayment.ID + "/settle", nil},

		{"reviewPayment", adminsOnly, "/contributions/" + f.submitted.ID + "/review", object{"paymentId": f.submitted.LatestPayment.ID, "decision": "confirm"}},
		{"reversePayment", adminsOnly, "/payments/" + f.paid.LatestPayment.ID + "/reverse", object{"reason": "Mistake"}},
		{"recordCashPayment", adminsOnly, "/contributions/" + f.paid.ID + "/cash-payments", apitest.NewCashPayment()},
		{"uploadProof", adminsOnly, "/proofs", apitest.Form{Fields: object{"committeeId": active.ID}, Image: apitest.NewJPEG(t, 1)}},
		{"recordPayout", adminsOnly, active.GetRoundPath(2) + "/payout", object{"paidOutAt": apitest.Today}},
		{"createReminderRule", adminsOnly, "/reminder-rules", newReminderRuleBody(active, object{"scope": "committee"})},
		{"updateReminderRule", adminsOnly, rule, object{"enabled": false}},
		{"deleteReminderRule", adminsOnly, rule, nil},
		{"updateCommittee", adminsOnly, draft.Path, object{"graceDays": 3}},
		{"setPayoutOrder", adminsOnly, draft.Path + "/payout-order", object{"membershipIds": payoutOrder}},
		{"shufflePayoutOrder", adminsOnly, draft.Path + "/payout-order/shuffle", object{"pinnedMembershipIds": []string{}}},
		{"updateMembership", adminsOnly, nameOnlySlot, object{"displayName": "Khala"}},
		{"issueClaimCode", adminsOnly, nameOnlySlot + "/claim-code", nil},
		{"deleteMembership", adminsOnly, nameOnlySlot, nil},
		{"unlinkMembership", adminsOnly, linkedSlot + "/unlink", object{"reason": "Lost number"}},
		{"addMember", adminsOnly, "/memberships", object{"id": domain.NewID(), "committeeId": draft.ID, "displayName": "Abbu"}},
		{"approveMembership", adminsOnly, f.pendingRequest.Path() + "/approve", nil},
		{"startCommittee", adminsOnly, draft.Path + "/start", nil},
		{"cancelCommittee", adminsOnly, draft.Path + "/cancel", nil},

		{"createCommittee", signedInUsers, "/committees", func() any { return apitest.NewTerms() }},
		{"importCommittee", signedInUsers, "/committees/import", func() any { return apitest.NewTerms(importFields) }},
		{"deleteAccount", exceptSoleAdmins, "/me", nil},
	}
}

func getMethodsByOperationID(t *testing.T) map[string]string {
	document, err := apitest.LoadDocument()
	require.NoError(t, err)
	methods := map[string]string{}
	for _, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			methods[operation.OperationID] = method
		}
	}
	return methods
}

// sendAccessCase uses a new session of the actor, which signOut may end.
func (f *accessFixture) sendAccessCase(t *testing.T, testCase accessCase, actorIndex int) *apitest.Response {
	client, body := f.actors[actorIndex], testCase.body
	if client.Token != "" {
		client = f.NewSession(client.User)
	}
	if newBody, isFactory := body.(func() any); isFactory {
		body = newBody()
	}
	return client.Send(getMethodsByOperationID(t)[testCase.operationID], testCase.path, body)
}

func TestAccessTableCoversEveryOperation(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for _, testCase := range newAccessFixture(t).listAccessCases(t) {
		operationIDs = append(operationIDs, testCase.operationID)
	}
	assert.ElementsMatch(t, slices.Collect(maps.Keys(getMethodsByOperationID(t))), operationIDs)
}

func TestAccessIsRefusedAccordingToTheTable(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	for _, testCase := range f.listAccessCases(t) {
		for actorIndex, expectedStatus := range testCase.policy {
			if expectedStatus != allowed {
				response := f.sendAccessCase(t, testCase, actorIndex)
				assert.Equal(t, expectedStatus, response.Status, "%s: %s", actorNames[actorIndex], response)
			}
		}
	}
}

func TestAccessIsAllowedAccordingToTheTable(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	for _, testCase := range f.listAccessCases(t) {
		if testCase.policy == exceptSoleAdmins {
			f = newAccessFixture(t) // createCommittee has made every actor a sole admin.
		}
		for actorIndex, expectedStatus := range testCase.policy {
			if expectedStatus == allowed {
				response := f.sendAccessCase(t, testCase, actorIndex)
				assert.True(t, response.IsSuccess(), "%s: %s", actorNames[actorIndex], response)
			}
		}
	}
}
