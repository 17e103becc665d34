package simulation_test

import (
	"math"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/domain"
	"baari/internal/store"
)

// defaultRuleCount is the number of committee-wide reminder rules of a new committee.
const defaultRuleCount = 3

// jumpClock moves the clock by -2 to +20 days, evaluates overdue contributions, and runs the job twice.
func (m *machine) jumpClock(t *rapid.T) {
	m.counters["clock jumps"]++
	hours := 24*drawOne(t, "days", 1, 3, 0, 7, 19, -2) + rapid.IntRange(0, 23).Draw(t, "hours")
	m.server.AdvanceTime(time.Duration(hours) * time.Hour)
	for _, user := range m.users {
		user.Token = m.server.NewSession(user.User).Token
	}
	if rapid.Bool().Draw(t, "loadsHome") {
		m.getAdmin().Get("/committees").RequireSuccess()
		m.advanceState(t)
		m.checkOverdueStates(t)
	}
	m.server.RunJob()
	m.advanceState(t)
	m.checkOverdueStates(t)
	m.server.RunJob()
	require.Equal(t, m.state, m.readSnapshot(t), "a repeated job run changed the state")
	for _, user := range m.users {
		m.checkRemindersAreSentOnce(t, user.User.ID)
	}
}

// checkOverdueStates holds right after an evaluation. A clock that moves back restores no state, so
// an overdue contribution need only have been late at the latest time seen.
func (m *machine) checkOverdueStates(t *rapid.T) {
	committee := m.state.Committee
	location, err := domain.LoadTimeZone(committee.TimeZone)
	require.NoError(t, err)
	localDate := domain.NewDate(m.server.Now().In(location))
	m.latestLocalDate = max(m.latestLocalDate, localDate)
	for _, contribution := range m.state.Contributions {
		lastDate := contribution.DueDate.AddDays(committee.GraceDays)
		switch isOverdue := contribution.State == domain.ContributionOverdue; {
		case contribution.AutoConfirmed:
			require.False(t, isOverdue, "auto-confirmed and overdue: %v", contribution)
		case isOverdue:
			require.True(t, m.latestLocalDate > lastDate || m.state.Rounds[contribution.RoundNumber-1].Onboarded, contribution)
		case contribution.State.IsUnpaid() && committee.Status != domain.CommitteeCancelled:
			require.LessOrEqual(t, localDate, lastDate, "late and not overdue: %v", contribution)
		}
	}
}

func (m *machine) checkRemindersAreSentOnce(t *rapid.T, userID string) {
	var notifications []domain.Notification
	require.NoError(t, m.server.Store.Read(t.Context(), func(tx *store.Tx) (err error) {
		notifications, err = tx.ListNotifications(userID, math.MaxInt64, math.MaxInt32)
		return err
	}))
	seenIDs, reminderCounts := map[string]bool{}, map[string]int{}
	for _, notification := range notifications {
		require.False(t, seenIDs[notification.ID], "sent twice: %v", notification)
		seenIDs[notification.ID] = true
		if notification.Kind == domain.NotificationPaymentReminder {
			reminderCounts[notification.Payload.RoundID]++
			require.LessOrEqual(t, reminderCounts[notification.Payload.RoundID], defaultRuleCount+m.addedRuleCount, notification)
		}
	}
}
