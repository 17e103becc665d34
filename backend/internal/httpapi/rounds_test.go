package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func (f activeFixture) postPayout(roundNumber int, overrides ...apitest.Object) *apitest.Response {
	return f.Admin.Post(f.GetRoundPath(roundNumber)+"/payout", apitest.Object{"paidOutAt": apitest.Today}.Merge(overrides...))
}

func TestRecipientsShareIsConfirmedWhenTheRoundBecomesCurrent(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	require.Equal(t, api.ContributionStateDue, f.GetContribution(f.bilal, 2).State)

	f.PayOutRound(1)

	share := f.GetContribution(f.bilal, 2)
	assert.Equal(t, api.ContributionStateConfirmed, share.State)
	assert.Empty(t, share.Payments)
	assert.EqualValues(t, 2*apitest.ContributionMinor, f.GetRound(2).HandoverMinor)
}

func TestRecipientsShareTakesNoPayment(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	path := f.getContributionPath(f.bilal, 2)
	f.bilal.Post(path+"/payments", apitest.NewPaymentForm(t)).RequireRuleError("contribution_auto_confirmed")
	f.Admin.Post(path+"/cash-payments", apitest.NewCashPayment()).RequireRuleError("contribution_auto_confirmed")
}

func TestRecipientPaysLikeEveryoneWithoutAutoConfirmation(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t, apitest.Object{"autoConfirmRecipient": false})
	assert.Equal(t, api.ContributionStateDue, f.GetContribution(f.Admin, 1).State)
	assert.EqualValues(t, 3*apitest.ContributionMinor, f.GetRound(1).HandoverMinor)
}

func TestPayoutNeedsEveryContributionConfirmed(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.RecordCash(f.bilal, 1)
	f.SubmitPayment(f.sana, 1)
	f.postPayout(1).RequireRuleError("round_not_ready")
}

func TestOnlyTheCurrentRoundCanBePaidOut(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t, apitest.Object{"autoConfirmRecipient": false})
	f.CollectRound(2)

	assert.Equal(t, api.PayoutStatusReady, f.GetRound(2).PayoutStatus)
	f.postPayout(2).RequireRuleError("round_not_ready")
}

func TestReadyRoundOffersThePayoutOnTheRoundAndItsRecipient(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.CollectRound(1)

	assert.Equal(t, []api.RoundAction{"record_payout"}, f.GetRound(1).Actions)
	assert.Contains(t, f.GetMembership(f.Admin).Actions, api.MembershipActionRecordPayout)
	assert.NotContains(t, f.GetMembership(f.bilal).Actions, api.MembershipActionRecordPayout)
}

func TestRoundPaidInAdvanceIsReadyWhenItBecomesCurrent(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.CollectRound(2)

	f.PayOutRound(1)

	assert.Equal(t, api.PayoutStatusReady, f.GetRound(2).PayoutStatus)
	assert.Equal(t, api.NotificationKindRoundReady, getLatestNotification(f.bilal.Client).Kind)
}

func TestRepeatedPayoutRecordsNothing(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PayOutRound(1)
	expectedActivity := f.ListActivity()

	f.postPayout(1).RequireAlreadyHandled()

	assert.Equal(t, 2, f.GetDetail().CurrentRound)
	assert.Equal(t, expectedActivity, f.ListActivity())
}

func TestPayoutRefusesAFutureDate(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.CollectRound(1)

	f.postPayout(1, apitest.Object{"paidOutAt": "2027-01-02"}).RequireRuleError("date_in_future")

	assert.Equal(t, api.PayoutStatusReady, f.GetRound(1).PayoutStatus)
}

func TestPayoutRefusesAnUnknownImage(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.CollectRound(1)

	f.postPayout(1, apitest.Object{"proofId": domain.NewID()}).RequireRuleError("invalid_image")

	assert.Equal(t, api.PayoutStatusReady, f.GetRound(1).PayoutStatus)
}

func TestPayoutKeepsItsDateAndImage(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.CollectRound(1)
	proofID := apitest.Decode[api.Proof](postPayoutProof(f.Committee, apitest.NewJPEG(t, 1))).ID

	f.postPayout(1, apitest.Object{"paidOutAt": "2026-12-31", "proofId": proofID}).RequireSuccess()

	round := f.GetRound(1)
	assert.Equal(t, []string{"2026-12-31", proofID}, []string{*round.PaidOutAt, *round.PayoutProofID})
}

func TestLastPayoutCompletesTheCommittee(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.Complete()

	detail := f.GetDetail()
	assert.Equal(t, api.CommitteeStatusCompleted, detail.Status)
	assert.Equal(t, 3, detail.CurrentRound)
	assert.Nil(t, detail.NextDueDate)
}
