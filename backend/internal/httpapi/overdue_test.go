package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

// The grace period of the default terms' round 1 ends between these two instants.
const (
	lastGraceInstant    = "2027-01-12T23:59:59+05:00"
	firstOverdueInstant = "2027-01-13T00:00:00+05:00"
)

func TestJobMarksOverdueAtTheCommitteesMidnightAfterTheGraceDays(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.server.RunJobAt(lastGraceInstant)
	assert.Equal(t, api.ContributionStateDue, f.GetContribution(f.bilal, 1).State)
	f.server.RunJobAt(firstOverdueInstant)
	assert.Equal(t, api.ContributionStateOverdue, f.GetContribution(f.bilal, 1).State)
}

func TestJobMarksMoreContributionsThanOneBatchHolds(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").ImportCommittee(24, 1, apitest.Object{"startDate": "2024-01-01"})

	s.RunJob()

	for _, membership := range committee.GetDetail().Memberships {
		assert.Equal(t, 23, membership.OverdueCount)
	}
}

func TestLoadingHomeMarksTheWholeCommitteeOverdue(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.SetTime(firstOverdueInstant)

	assert.Equal(t, api.ContributionStateOverdue, *getHome(f.bilal.Client).Items[0].ContributionState)
	assert.Equal(t, 1, f.GetMembership(f.sana).OverdueCount)
}

func TestLaterRoundsBecomeOverdueExceptForTheRecipientsShare(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.server.RunJobAt("2027-02-20T12:00:00Z")

	assert.Equal(t, []api.ContributionState{"overdue", "due", "due"}, f.GetLedger().Rows[1].ContributionStates)
	assert.Equal(t, []api.ContributionState{"overdue", "overdue", "due"}, f.GetLedger().Rows[2].ContributionStates)
}

func TestSubmittedContributionNeverBecomesOverdue(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.RunJobAt(firstOverdueInstant)
	f.SubmitPayment(f.bilal, 1)

	f.server.RunJobAt("2027-02-01T12:00:00Z")

	assert.Equal(t, api.ContributionStateSubmitted, f.GetContribution(f.bilal, 1).State)
}

func TestLateRejectionBecomesOverdueWithItsReason(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.SetTime(firstOverdueInstant)
	require.Equal(t, api.ContributionStateRejected, f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "reject").State)

	f.server.RunJob()

	contribution := f.GetContribution(f.bilal, 1)
	assert.Equal(t, api.ContributionStateOverdue, contribution.State)
	assert.NotEmpty(t, *contribution.LatestPayment.RejectReason)
}

func TestLatePartPaymentLeavesTheContributionOverdue(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.SetTime(firstOverdueInstant)
	assert.Equal(t, api.ContributionStateOverdue, f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 1}).State)
}

func TestLongerGraceRestoresDueAndRejected(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.ReviewPayment(f.SubmitPayment(f.sana, 1), "reject")
	f.server.RunJobAt(firstOverdueInstant)

	f.Admin.Patch(f.Path, apitest.Object{"graceDays": 3}).RequireSuccess()

	assert.Equal(t, api.ContributionStateDue, f.GetContribution(f.bilal, 1).State)
	assert.Equal(t, api.ContributionStateRejected, f.GetContribution(f.sana, 1).State)
}

func TestShorterGraceMarksOverdueAtOnce(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.SetTime(lastGraceInstant)

	detail := apitest.Decode[api.CommitteeDetail](f.Admin.Patch(f.Path, apitest.Object{"graceDays": 1}))

	assert.Equal(t, 2, detail.Rounds[0].OverdueCount)
}
