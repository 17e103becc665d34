package httpapi_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

func listUpcomingReminders(member apitest.Member) []api.UpcomingReminder {
	return apitest.Decode[api.UpcomingReminderList](member.Get("/reminders")).Items
}

func TestEachUpcomingReminderIsLaterSentWithTheSameID(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	// Without grace days, the last default rule and the overdue notice share a minute.
	member := s.NewActiveCommittee(apitest.Object{"graceDays": 0}).Members[0]
	upcoming := listUpcomingReminders(member)
	require.Len(t, upcoming, 6)

	for index, reminder := range upcoming {
		s.RunJobAt(reminder.ScheduledAt.Format(time.RFC3339))

		assert.Equal(t, api.Notification{
			ID: reminder.ID, Kind: reminder.Kind, CommitteeID: reminder.CommitteeID, Payload: reminder.Payload, CreatedAt: reminder.ScheduledAt,
			ReadAt: nullable.NewNullNullable[time.Time](),
		}, getInbox(member.Client).Items[0])
		assert.Equal(t, upcoming[index+1:], listUpcomingReminders(member))
	}
}

func TestSubmissionWithdrawsTheRoundsUpcomingReminders(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)

	f.SubmitPayment(f.bilal, 1)

	assert.Equal(t, new(3), listUpcomingReminders(f.bilal)[0].Payload.RoundNumber)
}

func TestUpcomingRemindersAreTheNearestSixty(t *testing.T) {
	t.Parallel()
	admin := apitest.Member{Client: apitest.NewServer(t).NewUser("Ayesha")}
	for day := 18; day >= 10; day-- {
		committee := admin.CreateCommittee(apitest.Object{
			"slotCount": 2, "autoConfirmRecipient": false, "startDate": fmt.Sprintf("2027-01-%d", day),
		})
		committee.AddNameOnlyMember("Ammi")
		committee.Start()
	}

	upcoming := listUpcomingReminders(admin)

	require.Len(t, upcoming, 60)
	assert.Equal(t, time.Date(2027, 1, 8, 4, 0, 0, 0, time.UTC), upcoming[0].ScheduledAt)
	assert.True(t, slices.IsSortedFunc(upcoming, func(a, b api.UpcomingReminder) int { return a.ScheduledAt.Compare(b.ScheduledAt) }))
}

func TestUpcomingReminderKeepsItsLocalTimeAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewActiveCommittee(apitest.Object{"startDate": "2027-03-15"}).Members[0]
	member.Patch("/me", apitest.Object{"timeZone": "America/Toronto"}).RequireSuccess()

	upcoming := listUpcomingReminders(member)

	assert.Equal(t, time.Date(2027, 3, 13, 14, 0, 0, 0, time.UTC), upcoming[0].ScheduledAt)
	assert.Equal(t, time.Date(2027, 3, 15, 13, 0, 0, 0, time.UTC), upcoming[1].ScheduledAt)
}
