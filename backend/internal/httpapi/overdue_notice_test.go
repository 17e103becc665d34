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
		f.member.Patch("/me", apitest.Object{"timeZone": timeZone}).RequireSuccess()
		f.RunJobAt("2027-01-12T19:00:00Z")
		assert.Equal(t, api.ContributionStateOverdue, f.committee.GetContribution(f.member, 1).State)

		f.requireReminderAt(t, timestamp, overdueNoticeKind)
	}
}

func TestOverdueNoticeFollowsALateRejectionAtTheNextRun(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	submitted := f.committee.SubmitPayment(f.member, 1)
	f.RunJobAt("2027-01-20T15:00:00+05:00")

	f.committee.ReviewPayment(submitted, "reject")
	f.RunJob()

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.member))
}

func TestOverdueNoticeIsSentOncePerContribution(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.RunJobAt(overdueNoticeTime)

	f.committee.ReviewPayment(f.committee.SubmitPayment(f.member, 1), "reject")
	f.RunJobAt("2027-01-20T15:00:00+05:00")

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.member))
}

func TestOverdueNoticeMovesWithTheGracePeriod(t *testing.T) {
	t.Parallel()
	for graceDays, timestamp := range map[int]string{1: "2027-01-12T09:00:00+05:00", 5: "2027-01-16T09:00:00+05:00"} {
		f := newReminderFixture(t)
		f.RunJobAt(lastReminderTime)

		f.committee.Admin.Patch(f.committee.Path, apitest.Object{"graceDays": graceDays}).RequireSuccess()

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

	admin.Patch("/memberships/"+relative.MembershipID, apitest.Object{"payerMembershipId": admin.MembershipID}).RequireSuccess()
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
	contributionID := f.committee.GetContribution(f.member, 1).ID
	createReminderRule(f.member, f.committee, apitest.Object{"id": contributionID, "offsetDays": 3, "timeOfDay": "09:00"})

	f.RunJobAt(overdueNoticeTime)

	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.member))
}
