package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/domain"
	"baari/internal/rapidtest"
)

func TestMain(m *testing.M) { rapidtest.RunSeeded(m, 200) }

func drawDate(t *rapid.T) domain.Date {
	return domain.Date("2020-01-01").AddDays(rapid.IntRange(0, 5000).Draw(t, "dayCount"))
}

func TestDueDate(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		frequency   domain.Frequency
		startDate   domain.Date
		roundNumber int
		expected    domain.Date
	}{
		{domain.FrequencyWeekly, "2026-12-28", 1, "2026-12-28"},
		{domain.FrequencyWeekly, "2026-12-28", 2, "2027-01-04"},
		{domain.FrequencyFortnightly, "2027-02-20", 3, "2027-03-20"},
		{domain.FrequencyMonthly, "2027-01-31", 2, "2027-02-28"},
		{domain.FrequencyMonthly, "2027-01-31", 3, "2027-03-31"},
		{domain.FrequencyMonthly, "2027-01-31", 14, "2028-02-29"},
		{domain.FrequencyMonthly, "2027-02-28", 2, "2027-03-28"},
	} {
		terms := domain.Terms{Frequency: testCase.frequency, StartDate: testCase.startDate}
		assert.Equal(t, testCase.expected, terms.DueDate(testCase.roundNumber), testCase)
	}
}

func TestAddMonthsKeepsTheDayOrClampsToTheMonthEnd(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		start, monthCount := drawDate(t), rapid.IntRange(0, 49).Draw(t, "monthCount")
		from, to := start.At(0, 0, time.UTC), start.AddMonths(monthCount).At(0, 0, time.UTC)

		require.Equal(t, monthCount, 12*(to.Year()-from.Year())+int(to.Month()-from.Month()))
		require.True(t, to.Day() == from.Day() || to.Day() < from.Day() && to.AddDate(0, 0, 1).Day() == 1)
	})
}

func requireDeadlineAtLocalDateChange(t require.TestingT, terms domain.Terms) {
	location, err := domain.LoadTimeZone(terms.TimeZone)
	require.NoError(t, err)
	overdueAt, err := terms.OverdueAt(1)
	require.NoError(t, err)
	lastDate := terms.StartDate.AddDays(terms.GraceDays)
	require.Equal(t, lastDate, domain.NewDate((overdueAt - 1).Time().In(location)))
	require.Equal(t, lastDate.AddDays(1), domain.NewDate(overdueAt.Time().In(location)))
}

func TestDeadlineIsTheFirstInstantAfterTheLastGraceDay(t *testing.T) {
	t.Parallel()
	timeZones := rapid.SampledFrom([]string{"Asia/Karachi", "America/Toronto", "Pacific/Kiritimati", "Etc/GMT+12", "UTC"})
	rapid.Check(t, func(t *rapid.T) {
		requireDeadlineAtLocalDateChange(t, domain.Terms{
			StartDate: drawDate(t),
			GraceDays: rapid.IntRange(0, 14).Draw(t, "graceDays"),
			TimeZone:  timeZones.Draw(t, "timeZone"),
		})
	})
}

func TestDeadlineHoldsWhereClocksChangeAtMidnight(t *testing.T) {
	t.Parallel()
	for _, timeZone := range []string{"America/Santiago", "America/Havana", "Asia/Beirut", "Africa/Cairo"} {
		for dayCount := range 365 {
			requireDeadlineAtLocalDateChange(t, domain.Terms{StartDate: domain.Date("2025-01-01").AddDays(dayCount), TimeZone: timeZone})
		}
	}
}

func FuzzDateValidate(f *testing.F) {
	for _, seed := range []string{"2027-03-01", "2027-02-29", "2027-3-1", "۲۰۲۷-03-01", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if date := domain.Date(text); date.Validate("date") == nil {
			require.Equal(t, date, date.AddDays(1).AddDays(-1))
		}
	})
}
