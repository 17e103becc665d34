package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestConfirmedProofConfirmsTheContribution(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	contribution := f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "confirm")

	assert.Equal(t, api.ContributionStateConfirmed, contribution.State)
	assert.Equal(t, f.Admin.User.ID, *contribution.LatestPayment.ReviewedBy)
	assert.False(t, contribution.LatestPayment.SelfConfirmed)
	assert.Equal(t, api.NotificationKindPaymentConfirmed, getLatestNotification(f.bilal.Client).Kind)
}

func TestMemberSeesTheRejectReason(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	body := apitest.Object{"paymentId": f.SubmitPayment(f.bilal, 1).LatestPayment.ID, "decision": "reject", "reason": "Blurred"}
	path := f.getContributionPath(f.bilal, 1) + "/review"

	f.Admin.Post(path, body).RequireSuccess()

	contribution := listContributions(f.bilal, "payable")[0]
	assert.Equal(t, api.ContributionStateRejected, contribution.State)
	assert.Equal(t, "Blurred", *contribution.LatestPayment.RejectReason)
}

func TestRejectedProofStaysInTheHistory(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "reject")

	payments := f.SubmitPayment(f.bilal, 1).Payments

	assert.Equal(t, []api.PaymentStatus{"rejected", "submitted"}, mapItems(payments, func(p api.Payment) api.PaymentStatus { return p.Status }))
}

func TestReviewOfAPaymentThatIsNoLongerSubmittedIsAlreadyHandled(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	stale := f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "reject")

	postConfirmation(f.Admin, stale).RequireAlreadyHandled()
	f.SubmitPayment(f.bilal, 1)
	postConfirmation(f.Admin, stale).RequireAlreadyHandled()
}

func TestSoleAdminsOwnPaymentsAreSelfConfirmed(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	assert.True(t, f.ReviewPayment(f.SubmitPayment(f.Admin, 2), "confirm").LatestPayment.SelfConfirmed)
	assert.True(t, f.RecordCash(f.Admin, 3).LatestPayment.SelfConfirmed)
}

func TestOwnProofRuleCountsAdminsAtTheTimeOfReview(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	submitted := f.SubmitPayment(f.Admin, 2)
	f.PromoteMember(f.bilal)

	postConfirmation(f.Admin, submitted).RequireError(http.StatusForbidden, "self_review_forbidden")
	assert.False(t, apitest.Decode[api.ContributionDetail](postConfirmation(f.bilal, submitted)).LatestPayment.SelfConfirmed)
}

func TestOwnProofRuleCoversCashForASlotThatTheAdminPays(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.Admin)
	f.PromoteMember(f.bilal)

	response := f.Admin.Post(f.getContributionPath(slot, 1)+"/cash-payments", apitest.NewCashPayment())

	response.RequireError(http.StatusForbidden, "self_review_forbidden")
}

func TestCashIsConfirmedAtOnceAndNamesItsRecorder(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	payment := f.RecordCash(f.bilal, 1).LatestPayment

	assert.Equal(t, api.PaymentStatusConfirmed, payment.Status)
	assert.True(t, payment.RecordedByAdmin)
	assert.Equal(t, "Ayesha", *payment.ReviewedByName)
	assert.Equal(t, api.NotificationKindCashRecorded, getLatestNotification(f.bilal.Client).Kind)
}

func TestPartPaymentsConfirmTheContributionOnlyInFull(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	part := f.ReviewPayment(f.SubmitPayment(f.bilal, 1, apitest.Object{"amountMinor": 999_999}), "confirm")
	full := f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 1})

	assert.Equal(t, api.ContributionStateDue, part.State)
	assert.EqualValues(t, 999_999, part.PaidMinor)
	assert.Equal(t, api.ContributionStateConfirmed, full.State)
}

func TestReversalRejectsTheContributionAndReopensTheRound(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	firstPart := f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 400_000})
	f.CollectRound(1)

	reversed := apitest.Decode[api.ContributionDetail](postReversal(f.Admin, firstPart))

	assert.Equal(t, api.ContributionStateRejected, reversed.State)
	assert.EqualValues(t, 600_000, reversed.PaidMinor)
	assert.Equal(t, "The transfer bounced", *reversed.LatestPayment.RejectReason)
	assert.Equal(t, api.PayoutStatusOpen, f.GetRound(1).PayoutStatus)
}

func TestPaymentIsReversedOnlyOnce(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	contribution := f.RecordCash(f.bilal, 1)
	postReversal(f.Admin, contribution).RequireSuccess()
	postReversal(f.Admin, contribution).RequireAlreadyHandled()
}

func TestReversalWaitsForTheReviewOfASubmittedPayment(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	firstPart := f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 1})
	f.SubmitPayment(f.bilal, 1, apitest.Object{"amountMinor": 1})
	postReversal(f.Admin, firstPart).RequireAlreadyHandled()
}

func TestPayoutEndsReversals(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	contribution := f.RecordCash(f.bilal, 1)
	f.PayOutRound(1)
	postReversal(f.Admin, contribution).RequireRuleError("round_paid")
}
