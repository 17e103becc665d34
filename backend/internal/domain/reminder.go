package domain

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

// overdueSourcePrefix keeps the source id of an overdue notice distinct from every rule id, which
// the client chooses.
const overdueSourcePrefix = "overdue:"

// OwedContribution is an unpaid contribution of an active committee, with the user whose own slot owes it.
type OwedContribution struct {
	ID           string    `db:"id"`
	RoundID      string    `db:"round_id"`
	RoundNumber  int       `db:"round_number"`
	DueDate      Date      `db:"due_date"`
	BalanceMinor int64     `db:"balance_minor"`
	OverdueAt    Timestamp `db:"overdue_at"`
	UserID       string    `db:"user_id"`
	UserTimeZone string    `db:"time_zone"`
	// OwedSince is when this user last came to owe it.
	OwedSince Timestamp `db:"owed_since"`
	// SentSourceIDs holds the comma-separated Reminder.SourceIDs already sent to this user for this round.
	SentSourceIDs string `db:"sent_source_ids"`
}

// Reminder is one notification to a user about one round. The stored notification gets the same ID.
type Reminder struct {
	ID          string           `json:"id"`
	ScheduledAt Timestamp        `json:"scheduledAt"`
	Kind        NotificationKind `json:"kind"`
	CommitteeID string           `json:"committeeId"`
	Payload     EventPayload     `json:"payload"`
	UserID      string           `json:"-"`
	// SourceIDs are the rules and the overdue contributions that this one reminder stands for.
	SourceIDs []string `json:"-"`
}

// occurrence is the time at which one source fires for one user and round.
type occurrence struct {
	sourceID string
	kind     NotificationKind
	at       Timestamp
}

// PlanReminders returns the unsent reminders for contributions. Those whose time has passed are
// scheduled at now, and those of one user and round with the same time are merged into one.
func PlanReminders(committee *Committee, rules []ReminderRule, contributions []OwedContribution, now Timestamp) ([]Reminder, error) {
	type userRound struct{ userID, roundID string }
	groups := map[userRound][]OwedContribution{}
	for _, contribution := range contributions {
		key := userRound{contribution.UserID, contribution.RoundID}
		groups[key] = append(groups[key], contribution)
	}
	var reminders []Reminder
	for _, group := range groups {
		location, err := LoadTimeZone(group[0].UserTimeZone)
		if err != nil {
			return nil, err
		}
		sentSourceIDs := strings.Split(group[0].SentSourceIDs, ",")
		occurrencesByTime := map[Timestamp][]occurrence{}
		for _, pending := range listOccurrences(rules, group, location) {
			if !slices.Contains(sentSourceIDs, pending.sourceID) {
				scheduledAt := max(pending.at, now)
				occurrencesByTime[scheduledAt] = append(occurrencesByTime[scheduledAt], pending)
			}
		}
		for scheduledAt, occurrences := range occurrencesByTime {
			reminders = append(reminders, newReminder(committee, group, occurrences, scheduledAt))
		}
	}
	SortReminders(reminders)
	return reminders, nil
}

// SortReminders orders reminders by time.
func SortReminders(reminders []Reminder) {
	slices.SortFunc(reminders, func(a, b Reminder) int {
		return cmp.Or(cmp.Compare(a.ScheduledAt, b.ScheduledAt), cmp.Compare(a.ID, b.ID))
	})
}

// listOccurrences returns the overdue notices of group, which one user owes for one round, and the
// rules whose time falls while the rule exists and something is owed.
func listOccurrences(rules []ReminderRule, group []OwedContribution, location *time.Location) []occurrence {
	var occurrences []occurrence
	owedSince := group[0].OwedSince
	for _, contribution := range group {
		owedSince = min(owedSince, contribution.OwedSince)
		noticeAt := getOverdueNoticeTime(contribution.OverdueAt, location)
		occurrences = append(occurrences, occurrence{overdueSourcePrefix + contribution.ID, NotificationPaymentOverdue, noticeAt})
	}
	for _, rule := range rules {
		if !rule.Enabled || !rule.AppliesTo(group[0].UserID) {
			continue
		}
		if at := rule.TimeOfDay.On(group[0].DueDate.AddDays(rule.OffsetDays), location); at >= max(owedSince, rule.EffectiveAt) {
			occurrences = append(occurrences, occurrence{rule.ID, NotificationPaymentReminder, at})
		}
	}
	return occurrences
}

// getOverdueNoticeTime returns the first defaultTimeOfDay in location that is not before overdueAt.
func getOverdueNoticeTime(overdueAt Timestamp, location *time.Location) Timestamp {
	date := NewDate(overdueAt.Time().In(location))
	if sameDay := defaultTimeOfDay.On(date, location); sameDay >= overdueAt {
		return sameDay
	}
	return defaultTimeOfDay.On(date.AddDays(1), location)
}

// compareOccurrences ranks an overdue notice highest, then the latest time.
func compareOccurrences(a, b occurrence) int {
	switch a.kind {
	case b.kind:
		return cmp.Or(cmp.Compare(a.at, b.at), cmp.Compare(a.sourceID, b.sourceID))
	case NotificationPaymentOverdue:
		return 1
	default:
		return -1
	}
}

func newReminder(committee *Committee, group []OwedContribution, occurrences []occurrence, scheduledAt Timestamp) Reminder {
	first, preferred := group[0], slices.MaxFunc(occurrences, compareOccurrences)
	reminder := Reminder{
		ID:          uuid.NewSHA1(uuid.Nil, []byte(first.UserID+first.RoundID+preferred.sourceID)).String(),
		ScheduledAt: scheduledAt,
		Kind:        preferred.kind,
		CommitteeID: committee.ID,
		UserID:      first.UserID,
		Payload: EventPayload{
			CommitteeName: committee.Name,
			Currency:      committee.Currency,
			RoundID:       first.RoundID,
			RoundNumber:   first.RoundNumber,
			DueDate:       first.DueDate,
		},
	}
	for _, contribution := range group {
		reminder.Payload.ContributionIDs = append(reminder.Payload.ContributionIDs, contribution.ID)
		reminder.Payload.AmountMinor += contribution.BalanceMinor
	}
	for _, merged := range occurrences {
		reminder.SourceIDs = append(reminder.SourceIDs, merged.sourceID)
	}
	return reminder
}
