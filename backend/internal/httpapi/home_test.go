package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

func describeContributions(user apitest.Member, filter string) []string {
	return mapItems(listContributions(user, filter), func(c api.ContributionSummary) string {
		return fmt.Sprint(c.MemberName, " ", c.DueDate)
	})
}

func TestHomeListsActiveCommitteesByDueDateThenDraftsThenClosedOnes(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.bilal.CreateCommittee(apitest.Object{"name": "Draft"})
	f.bilal.CreateCommittee(apitest.Object{"name": "Cancelled"}).Cancel()
	f.bilal.ImportCommittee(2, 1, apitest.Object{"name": "Later", "startDate": "2027-01-20"})
	f.bilal.ImportCommittee(2, 1, apitest.Object{"name": "Sooner", "startDate": "2027-01-05"})

	cards := mapItems(getHome(f.bilal.Client).Items, func(c api.CommitteeSummary) string { return c.Name + ": " + string(c.Role) })

	assert.Equal(t, []string{"Sooner: admin", "Eid Committee: member", "Later: admin", "Draft: admin", "Cancelled: admin"}, cards)
}

func TestHomeMergesAllOwnSlotsIntoOneCard(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 400_000})
	f.ReviewPayment(f.SubmitPayment(slot, 1), "reject")

	cards := getHome(f.bilal.Client).Items

	require.Len(t, cards, 1)
	assert.EqualValues(t, 1_600_000, cards[0].BalanceMinor)
	assert.Equal(t, api.ContributionStateRejected, *cards[0].ContributionState)
	assert.Equal(t, []int{2, 3}, cards[0].OwnPayoutRounds)
	assert.Equal(t, "2027-02-10", *cards[0].NextPayoutDate)
}

func TestOnlyAdminsSeeThePendingRequestCount(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	member := committee.AddMember(s.NewUser("Bilal"))
	committee.RequestJoin(s.NewUser("Sana"))

	assert.Equal(t, 1, getHome(committee.Admin.Client).Items[0].PendingRequestCount)
	assert.Zero(t, getHome(member.Client).Items[0].PendingRequestCount)
}

func TestHomeNamesTheReadyRoundOnlyWhileTheCallerMayPayItOut(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t, apitest.Object{"autoConfirmRecipient": false})
	assert.Nil(t, getHome(f.Admin.Client).Items[0].ReadyRoundID)

	f.CollectRound(1)
	assert.Equal(t, f.GetRound(1).ID, *getHome(f.Admin.Client).Items[0].ReadyRoundID)
	assert.Nil(t, getHome(f.bilal.Client).Items[0].ReadyRoundID)

	f.Cancel()
	assert.Nil(t, getHome(f.Admin.Client).Items[0].ReadyRoundID)
}

func TestReviewCountsAndListHoldOnlyWhatTheCallerMayReview(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PromoteMember(f.bilal)
	f.SubmitPayment(f.bilal, 1)
	f.SubmitPayment(f.sana, 1)
	for expectedCount, user := range []apitest.Member{f.sana, f.bilal, f.Admin} {
		assert.Equal(t, expectedCount, getHome(user.Client).Items[0].PendingReviewCount)
		assert.Equal(t, expectedCount, apitest.Decode[api.RoundDetail](user.Get(f.GetRoundPath(1))).PendingReviewCount)
		assert.Len(t, listContributions(user, "reviewable"), expectedCount)
	}
}

func TestPayableListsCurrentAndOverdueContributionsAcrossCommittees(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.sana.ImportCommittee(2, 2, apitest.Object{"startDate": "2027-01-01"})

	assert.Equal(t, []string{"Sana 2027-01-10", "Member 1 2027-02-01"}, describeContributions(f.sana, "payable"))
	f.server.RunJobAt("2027-02-20T12:00:00Z")
	f.SubmitPayment(f.sana, 1)
	assert.Equal(t, []string{"Member 1 2027-02-01", "Sana 2027-02-10"}, describeContributions(f.sana, "payable"))
}

func TestCollectableListsOtherSlotsForAdminsOnly(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t, apitest.Object{"autoConfirmRecipient": false})
	assert.Equal(t, []string{"Bilal 2027-01-10", "Sana 2027-01-10"}, describeContributions(f.Admin, "collectable"))
	assert.Empty(t, describeContributions(f.bilal, "collectable"))
}

func TestUnknownContributionFilterIsRefused(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewUser("Ayesha").Get("/contributions?filter=all").RequireFieldError("filter")
}

func TestContributionActionsFollowTheCallersRole(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.SubmitPayment(f.bilal, 1)
	listActions := func(user apitest.Member) [][]api.ContributionAction {
		round := apitest.Decode[api.RoundDetail](user.Get(f.GetRoundPath(1)))
		return mapItems(round.Contributions, func(c api.Contribution) []api.ContributionAction { return c.Actions })
	}

	assert.Equal(t, [][]api.ContributionAction{{}, {"review"}, {"record_cash"}}, listActions(f.Admin))
	assert.Equal(t, [][]api.ContributionAction{{}, {}, {"submit"}}, listActions(f.sana))
}
