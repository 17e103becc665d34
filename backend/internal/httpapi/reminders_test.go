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

// reminderFixture is an active committee in which member owes round 1.
type reminderFixture struct {
	*apitest.Server
	committee *apitest.Committee
	member    apitest.Member
}

func newReminderFixture(t *testing.T, options ...apitest.Option) reminderFixture {
	s := apitest.NewServer(t, options...)
	committee := s.NewActiveCommittee()
	s.RunJobAt("2027-01-03T00:00:00Z")
	return reminderFixture{s, committee, committee.Members[0]}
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

// requireReminderAt checks that the job sends member nothing a minute before timestamp and one reminder at it.
func (f reminderFixture) requireReminderAt(t *testing.T, timestamp, kind string) {
	t.Helper()
	earlierKinds := listSentReminderKinds(f.member)
	f.SetTime(timestamp)
	f.AdvanceTime(-time.Minute)
	f.RunJob()
	require.Equal(t, earlierKinds, listSentReminderKinds(f.member))
	f.RunJobAt(timestamp)
	require.Equal(t, append(earlierKinds, kind), listSentReminderKinds(f.member))
}

func TestCommitteeAndPersonalRulesEachFireAtTheirTime(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	createReminderRule(f.member, f.committee, apitest.Object{"offsetDays": -7})

	for _, timestamp := range []string{"2027-01-03T18:30:00+05:00", firstReminderTime, dueDayReminderTime, lastReminderTime} {
		f.requireReminderAt(t, timestamp, paymentReminderKind)
	}
	assert.Len(t, listSentReminderKinds(f.committee.Members[1]), 3)
}

func TestReminderFollowsTheUsersTimeZone(t *testing.T) {
	t.Parallel()
	for timeZone, timestamp := range map[string]string{
		"America/Toronto":    "2027-01-08T09:00:00-05:00",
		"Pacific/Kiritimati": "2027-01-08T09:00:00+14:00",
	} {
		f := newReminderFixture(t)
		f.member.Patch("/me", apitest.Object{"timeZone": timeZone}).RequireSuccess()
		f.requireReminderAt(t, timestamp, paymentReminderKind)
	}
}

func TestReminderIsSentOnceAcrossConcurrentRunsAndARestart(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t, apitest.OnDisk)
	f.SetTime(firstReminderTime)
	var runs sync.WaitGroup
	for range 5 {
		runs.Go(f.RunJob)
	}
	runs.Wait()

	f.Restart()
	f.RunJob()

	assert.Len(t, listSentReminderKinds(f.member), 1)
}

func TestRemindersMissedDuringDowntimeAreSentAsOne(t *testing.T) {
	t.Parallel()
	for timestamp, expectedKind := range map[string]string{lastReminderTime: paymentReminderKind, overdueNoticeTime: overdueNoticeKind} {
		f := newReminderFixture(t)
		f.RunJobAt(timestamp)
		f.member.Patch("/me", apitest.Object{"timeZone": "Asia/Dubai"}).RequireSuccess()
		f.AdvanceTime(2 * time.Hour)
		f.RunJob()

		assert.Equal(t, []string{expectedKind}, listSentReminderKinds(f.member))
	}
}

func TestEditedRuleDoesNotFireAgainForTheRound(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.RunJobAt(firstReminderTime)

	rulePath := "/reminder-rules/" + listReminderRules(f.member, f.committee)[0].ID
	f.committee.Admin.Patch(rulePath, apitest.Object{"timeOfDay": "20:00"}).RequireSuccess()
	f.RunJobAt("2027-01-08T20:00:00+05:00")

	assert.Len(t, listSentReminderKinds(f.member), 1)
}

func TestRuleMovedEarlierFiresAtItsNewTime(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)

	rulePath := "/reminder-rules/" + listReminderRules(f.member, f.committee)[0].ID
	f.committee.Admin.Patch(rulePath, apitest.Object{"offsetDays": -4}).RequireSuccess()

	f.requireReminderAt(t, "2027-01-06T09:00:00+05:00", paymentReminderKind)
}

func TestDisabledAndDeletedRulesDoNotFire(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	rules := listReminderRules(f.member, f.committee)

	f.committee.Admin.Patch("/reminder-rules/"+rules[0].ID, apitest.Object{"enabled": false}).RequireSuccess()
	f.committee.Admin.Delete("/reminder-rules/" + rules[1].ID).RequireSuccess()

	f.requireReminderAt(t, lastReminderTime, paymentReminderKind)
}

func TestRuleIsSkippedIfItsTimePassedBeforeItExisted(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.SetTime("2027-01-07T12:00:00+05:00")

	createReminderRule(f.member, f.committee, apitest.Object{"offsetDays": -4})
	f.RunJob()

	assert.Empty(t, listSentReminderKinds(f.member))
}

func TestRuleIsSkippedIfItsTimePassedWhileNothingWasOwed(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	submitted := f.committee.SubmitPayment(f.member, 1)
	f.SetTime("2027-01-09T12:00:00+05:00")

	f.committee.ReviewPayment(submitted, "reject")

	f.requireReminderAt(t, dueDayReminderTime, paymentReminderKind)
}

func TestSubmittedConfirmedAndAutoConfirmedSharesAreNotReminded(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	recipientOfRound2, sana := f.member, f.committee.Members[1]
	f.committee.RecordCash(recipientOfRound2, 1)
	f.committee.SubmitPayment(sana, 1)
	f.committee.SubmitPayment(sana, 2)

	f.RunJobAt("2027-02-20T12:00:00+05:00")

	assert.Empty(t, listSentReminderKinds(recipientOfRound2))
	assert.Empty(t, listSentReminderKinds(sana))
	assert.Equal(t, []string{overdueNoticeKind}, listSentReminderKinds(f.committee.Admin))
}

func TestCancelledCommitteeSendsNoReminders(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	f.committee.Admin.Post(f.committee.Path+"/cancel", nil).RequireSuccess()

	f.RunJobAt(overdueNoticeTime)

	assert.Empty(t, listSentReminderKinds(f.member))
}

func TestPayerGetsOneReminderWithTheBalanceOfAllOwnSlots(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()
	payer, relative := committee.AddMember(s.NewUser("Bilal")), committee.AddNameOnlyMember("Ammi")
	committee.Admin.Patch("/memberships/"+relative.MembershipID, apitest.Object{"payerMembershipId": payer.MembershipID}).RequireSuccess()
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
