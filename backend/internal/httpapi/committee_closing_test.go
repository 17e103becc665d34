package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func TestCancelNeedsEveryProofReviewed(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.SubmitPayment(f.bilal, 3)
	f.Admin.Post(f.Path+"/cancel", nil).RequireRuleError("reviews_pending")
}

func TestRepeatedCancelIsAlreadyHandled(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Cancel()
	f.Admin.Post(f.Path+"/cancel", nil).RequireAlreadyHandled()
}

func TestCancelReturnsTheRecipientsShareToDue(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.CollectRound(1)

	f.Cancel()

	share := f.GetContribution(f.Admin, 1)
	assert.Equal(t, api.ContributionStateDue, share.State)
	assert.Zero(t, share.PaidMinor)
	assert.Equal(t, api.PayoutStatusOpen, f.GetRound(1).PayoutStatus)
}

func TestClosedCommitteeRefusesChangesToItsTermsAndRoster(t *testing.T) {
	t.Parallel()
	for _, closeCommittee := range []func(*apitest.Committee){(*apitest.Committee).Cancel, (*apitest.Committee).Complete} {
		f := newActiveFixture(t)
		nameOnly := f.makeNameOnly(f.sana)
		closeCommittee(f.Committee)

		for _, response := range []*apitest.Response{
			f.Admin.Patch(f.Path, apitest.Object{"name": "Renamed"}),
			f.Admin.Put(f.Path+"/payout-order", apitest.Object{"membershipIds": []string{f.Admin.MembershipID}}),
			f.Admin.Post(f.Path+"/payout-order/shuffle", apitest.Object{"pinnedMembershipIds": []string{}}),
			f.Admin.Post("/memberships", apitest.Object{"id": domain.NewID(), "committeeId": f.ID, "displayName": "Ali"}),
			f.Admin.Patch(f.bilal.Path(), apitest.Object{"role": "admin"}),
			f.Admin.Delete(f.bilal.Path()),
			f.Admin.Post(f.bilal.Path()+"/unlink", apitest.Object{"reason": "Left"}),
			f.Admin.Post(nameOnly.Path()+"/claim-code", nil),
		} {
			response.RequireRuleError("committee_closed")
		}
		assert.Empty(t, f.GetDetail().Actions)
	}
}

func TestCancelledCommitteeRefusesChangesToItsMoney(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	cover := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.Admin.MembershipID})
	f.PayOutRound(1)
	f.Cancel()

	for _, response := range []*apitest.Response{
		f.sana.Post(f.getContributionPath(f.sana, 2)+"/payments", apitest.NewPaymentForm(t)),
		f.Admin.Post(f.getContributionPath(f.sana, 2)+"/cash-payments", apitest.NewCashPayment()),
		f.Admin.Post(f.GetRoundPath(2)+"/payout", apitest.Object{"paidOutAt": apitest.Today}),
		f.postAcknowledgement(f.Admin, 1, true),
		postReversal(f.Admin, cover),
		postSettlement(f.Admin, cover),
	} {
		response.RequireRuleError("committee_closed")
	}
}

func TestCancelledCommitteeOwesNothingAndNeverBecomesOverdue(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Cancel()

	f.server.RunJobAt("2027-02-01T12:00:00Z")

	assert.Equal(t, api.ContributionStateDue, f.GetContribution(f.bilal, 1).State)
	assert.Empty(t, listContributions(f.bilal, "payable"))
	assert.Equal(t, api.NotificationKindCommitteeCancelled, getLatestNotification(f.bilal.Client).Kind)
}

func TestCompletedCommitteeStillTakesSettlementsAndAcknowledgements(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	cover := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.sana.MembershipID})
	f.Complete()

	postSettlement(f.sana, cover).RequireSuccess()
	f.postAcknowledgement(f.sana, 3, true).RequireSuccess()
}

func TestCompletedCommitteeCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Complete()
	f.Admin.Post(f.Path+"/cancel", nil).RequireRuleError("committee_closed")
}

// Each request breaks the rule that it is expected to fail on and every rule of lower precedence.
func TestErrorPrecedence(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	paymentID := f.RecordCash(f.bilal, 1).LatestPayment.ID
	f.Cancel()
	confirmedPath := f.getContributionPath(f.bilal, 1) + "/cash-payments"
	excessive := apitest.NewCashPayment(apitest.Object{"amountMinor": apitest.ContributionMinor + 1})
	replay := excessive.Merge(apitest.Object{"id": paymentID})

	f.server.NewClient().Post(confirmedPath, replay).RequireStatus(http.StatusUnauthorized)
	f.server.NewUser("Outsider").Post(confirmedPath, replay).RequireStatus(http.StatusNotFound)
	f.sana.Post(confirmedPath, replay).RequireForbidden()
	f.Admin.Post(confirmedPath, replay).RequireSuccess()
	f.Admin.Post(confirmedPath, excessive).RequireAlreadyHandled()
	f.Admin.Post(f.getContributionPath(f.sana, 1)+"/cash-payments", excessive).RequireRuleError("committee_closed")
}
