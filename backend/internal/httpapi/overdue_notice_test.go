package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestOverdueNoticeIsSentAtTheUsersFirstNineOClockAfterTheGracePeriod(t *testing.T) {
	t.Parallel()
	// The grace period ends on 12 January at 19:00 UTC.
	for timeZone, timestamp := range map[string]string{
		"Asia/Karachi":      overdueNoticeTime,
		"America/Toronto":   "2027-01-13T09:00:00-05:00",
		"Pacific/Pago_Pago": "2027-01-12T09:00:00-11:00",
	} {
		f := newReminderFixture(t)
		f.bilal.Patch("/me", apitest.Object{"timeZone": timeZone}).RequireSuccess()
		f.server.RunJobAt("2027-01-12T19:00:00Z")
		assert.Equal(t, api.ContributionStateOverdue, f.GetContribution(f.bilal, 1).State)

		f.requireReminderAt(t, timestamp, overdueNoticeKind)
	}
}

func TestOverdueNoticeFollowsALateRejectionAtTheNextRun(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	submitted := f.SubmitPayment(f.bilal, 1)
	f.server.RunJobAt("2027-01-20T15:00:00+05:00")

	f.ReviewPayment(submitted, "reject")
	f.server.RunJob()

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.bilal))
}

func TestOverdueNoticeIsSentOncePerContribution(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.server.RunJobAt(overdueNoticeTime)

	f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "reject")
	f.server.RunJobAt("2027-01-20T15:00:00+05:00")

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.bilal))
}

func TestOverdueNoticeMovesWithTheGracePeriod(t *testing.T) {
	t.Parallel()
	for graceDays, timestamp := range map[int]string{1: "2027-01-12T09:00:00+05:00", 5: "2027-01-16T09:00:00+05:00"} {
		f := newReminderFixture(t)
		f.server.RunJobAt(lastReminderTime)

		f.Admin.Patch(f.Path, apitest.Object{"graceDays": graceDays}).RequireSuccess()

		f.requireReminderAt(t, timestamp, overdueNoticeKind)
	}
}

func TestOverdueNoticeReachesANewPayer(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee(apitest.Object{"slotCount": 2})
	relative, admin := committee.AddNameOnlyMember("Ammi"), committee.Admin
	committee.Start()
	s.RunJobAt(overdueNoticeTime)

	committee.SetPayer(relative, admin)
	s.RunJob()

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(admin))
}

func TestOverdueNoticeIsTheOnlyReminderForImportedArrears(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	admin := apitest.Member{Client: s.NewUser("Ayesha")}
	admin.Post("/committees/import", apitest.NewTerms(apitest.Object{
		"slotCount": 2, "startDate": "2026-12-10", "currentRound": 2,
		"members":             []apitest.Object{{"displayName": "Ammi"}, {"displayName": "Ayesha", "isSelf": true}},
		"unpaidContributions": []apitest.Object{{"payoutRound": 2, "roundNumber": 1}},
	})).RequireSuccess()

	s.RunJob()

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(admin))
}

func TestRuleWithTheIDOfAContributionDoesNotStopTheJob(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	contributionID := f.GetContribution(f.bilal, 1).ID
	createReminderRule(f.bilal, f.Committee, apitest.Object{"id": contributionID, "offsetDays": 3, "timeOfDay": "09:00"})

	f.server.RunJobAt(overdueNoticeTime)

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.bilal))
}

func TestCompletedCommitteeSendsNoNoticeForArrears(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").ImportCommittee(2, 2, apitest.Object{
		"autoConfirmRecipient": false, "unpaidContributions": []apitest.Object{{"payoutRound": 1, "roundNumber": 1}},
	})
	committee.Complete()

	s.RunJob()

	assert.Empty(t, listSentReminderKinds(committee.Admin))
}
