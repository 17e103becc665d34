package httpapi_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
)

// The times of round 1's default reminders and overdue notice for a user in Karachi.
const (
	firstReminderTime   = "2027-01-08T09:00:00+05:00"
	dueDayReminderTime  = "2027-01-10T09:00:00+05:00"
	lastReminderTime    = "2027-01-11T09:00:00+05:00"
	overdueNoticeTime   = "2027-01-13T09:00:00+05:00"
	paymentReminderKind = "payment_reminder"
	overdueNoticeKind   = "payment_overdue"
)

// newReminderFixture is newActiveFixture after a job run that has scheduled round 1's first reminder.
func newReminderFixture(t *testing.T) activeFixture {
	f := newActiveFixture(t)
	f.server.RunJobAt("2027-01-03T00:00:00Z")
	return f
}

// listSentReminderKinds returns the kinds of the reminders in the member's inbox, oldest first.
func listSentReminderKinds(member apitest.Member) []string {
	var kinds []string
	for _, notification := range slices.Backward(getInbox(member.Client).Items) {
		if notification.Kind == paymentReminderKind || notification.Kind == overdueNoticeKind {
			kinds = append(kinds, string(notification.Kind))
		}
	}
	return kinds
}

// requireReminderAt checks that the job sends Bilal nothing a minute before timestamp and one reminder at it.
func (f activeFixture) requireReminderAt(t *testing.T, timestamp, kind string) {
	t.Helper()
	earlierKinds := listSentReminderKinds(f.bilal)
	f.server.SetTime(timestamp)
	f.server.AdvanceTime(-time.Minute)
	f.server.RunJob()
	require.Equal(t, earlierKinds, listSentReminderKinds(f.bilal))
	f.server.RunJobAt(timestamp)
	require.Equal(t, append(earlierKinds, kind), listSentReminderKinds(f.bilal))
}

func TestCommitteeAndPersonalRulesEachFireAtTheirTime(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	createReminderRule(f.bilal, f.Committee, apitest.Object{"offsetDays": -7})

	for _, timestamp := range []string{"2027-01-03T18:30:00+05:00", firstReminderTime, dueDayReminderTime, lastReminderTime} {
		f.requireReminderAt(t, timestamp, paymentReminderKind)
	}
	assert.Len(t, listSentReminderKinds(f.sana), 3)
}

func TestReminderFollowsTheUsersTimeZone(t *testing.T) {
	t.Parallel()
	for timeZone, timestamp := range map[string]string{
		"America/Toronto":    "2027-01-08T09:00:00-05:00",
		"Pacific/Kiritimati": "2027-01-08T09:00:00+14:00",
	} {
		f := newReminderFixture(t)
		f.bilal.Patch("/me", apitest.Object{"timeZone": timeZone}).RequireSuccess()
		f.requireReminderAt(t, timestamp, paymentReminderKind)
	}
}

func TestReminderIsSentOnceAcrossConcurrentRunsAndARestart(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	member := s.NewActiveCommittee().Members[0]
	s.SetTime(firstReminderTime)

	var runs sync.WaitGroup
	for range 5 {
		runs.Go(s.RunJob)
	}
	runs.Wait()
	s.Restart()
	s.RunJob()

	assert.Len(t, listSentReminderKinds(member), 1)
}

func TestRemindersMissedDuringDowntimeAreSentAsOne(t *testing.T) {
	t.Parallel()
	for timestamp, expectedKind := range map[string]string{lastReminderTime: paymentReminderKind, overdueNoticeTime: overdueNoticeKind} {
		f := newReminderFixture(t)
		f.server.RunJobAt(timestamp)
		f.bilal.Patch("/me", apitest.Object{"timeZone": "Asia/Dubai"}).RequireSuccess()
		f.server.AdvanceTime(2 * time.Hour)
		f.server.RunJob()

		assert.Equal(t, []string{expectedKind}, listSentReminderKinds(f.bilal))
	}
}

func TestEditedRuleDoesNotFireAgainForTheRound(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.server.RunJobAt(firstReminderTime)

	rulePath := "/reminder-rules/" + listReminderRules(f.bilal, f.Committee)[0].ID
	f.Admin.Patch(rulePath, apitest.Object{"timeOfDay": "20:00"}).RequireSuccess()
	f.server.RunJobAt("2027-01-08T20:00:00+05:00")

	assert.Len(t, listSentReminderKinds(f.bilal), 1)
}

func TestRuleMovedEarlierFiresAtItsNewTime(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)

	rulePath := "/reminder-rules/" + listReminderRules(f.bilal, f.Committee)[0].ID
	f.Admin.Patch(rulePath, apitest.Object{"offsetDays": -4}).RequireSuccess()

	f.requireReminderAt(t, "2027-01-06T09:00:00+05:00", paymentReminderKind)
}

func TestDisabledAndDeletedRulesDoNotFire(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	rules := listReminderRules(f.bilal, f.Committee)

	f.Admin.Patch("/reminder-rules/"+rules[0].ID, apitest.Object{"enabled": false}).RequireSuccess()
	f.Admin.Delete("/reminder-rules/" + rules[1].ID).RequireSuccess()

	f.requireReminderAt(t, lastReminderTime, paymentReminderKind)
}

func TestRuleIsSkippedIfItsTimePassedBeforeItExisted(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.server.SetTime("2027-01-07T12:00:00+05:00")

	createReminderRule(f.bilal, f.Committee, apitest.Object{"offsetDays": -4})
	f.server.RunJob()

	assert.Empty(t, listSentReminderKinds(f.bilal))
}

func TestRuleIsSkippedIfItsTimePassedWhileNothingWasOwed(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	submitted := f.SubmitPayment(f.bilal, 1)
	f.server.SetTime("2027-01-09T12:00:00+05:00")

	f.ReviewPayment(submitted, "reject")

	f.requireReminderAt(t, dueDayReminderTime, paymentReminderKind)
}

func TestSubmittedConfirmedAndAutoConfirmedSharesAreNotReminded(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	recipientOfRound2, sana := f.bilal, f.sana
	f.RecordCash(recipientOfRound2, 1)
	f.SubmitPayment(sana, 1)
	f.SubmitPayment(sana, 2)

	f.server.RunJobAt("2027-02-20T12:00:00+05:00")

	assert.Empty(t, listSentReminderKinds(recipientOfRound2))
	assert.Empty(t, listSentReminderKinds(sana))
	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.Admin))
}

func TestCancelledCommitteeSendsNoReminders(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.Cancel()

	f.server.RunJobAt(overdueNoticeTime)

	assert.Empty(t, listSentReminderKinds(f.bilal))
}

func TestPayerGetsOneReminderWithTheBalanceOfAllOwnSlots(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()
	payer, relative := committee.AddMember(s.NewUser("Bilal")), committee.AddNameOnlyMember("Ammi")
	committee.SetPayer(relative, payer)
	committee.Start()
	partlyPaid := committee.RecordCash(payer, 1, apitest.Object{"amountMinor": 400_000})

	s.RunJobAt(firstReminderTime)

	require.Len(t, listSentReminderKinds(payer), 1)
	payload := getInbox(payer.Client).Items[0].Payload
	assert.Equal(t, new(int64(1_600_000)), payload.AmountMinor)
	assert.Equal(t, &[]string{partlyPaid.ID, committee.GetContribution(relative, 1).ID}, payload.ContributionIds)
}

func TestJobSendsMoreRemindersThanFitOneBatch(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	admin := apitest.Member{Client: s.NewUser("Ayesha")}
	for range 11 {
		committee := admin.CreateCommittee(apitest.Object{"slotCount": 2, "autoConfirmRecipient": false})
		committee.AddNameOnlyMember("Ammi")
		committee.Start()
	}

	s.RunJobAt("2027-03-01T00:00:00Z")

	assert.Len(t, listSentReminderKinds(admin), 22)
}
