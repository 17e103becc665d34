package service

import (
	"context"
	"slices"

	"baari/internal/domain"
	"baari/internal/store"
)

const (
	// maxUpcomingReminderCount stays below the 64 local notifications that iOS keeps pending.
	maxUpcomingReminderCount = 60
	// reminderBatchRoundCount bounds how long the job holds the write lock at a time.
	reminderBatchRoundCount = 10
)

// ListUpcomingReminders returns the user's nearest future reminders, earliest first.
func (s *Service) ListUpcomingReminders(ctx context.Context, userID string) ([]domain.Reminder, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) ([]domain.Reminder, error) {
		memberships, err := tx.ListUserMemberships(userID)
		if err != nil {
			return nil, err
		}
		upcoming := []domain.Reminder{}
		for _, membership := range memberships {
			contributions, err := tx.ListUserOwedContributions(membership.CommitteeID, userID)
			if err != nil {
				return nil, err
			}
			reminders, err := tx.planReminders(membership.CommitteeID, contributions)
			if err != nil {
				return nil, err
			}
			upcoming = append(upcoming, reminders...)
		}
		upcoming = slices.DeleteFunc(upcoming, func(reminder domain.Reminder) bool { return reminder.ScheduledAt <= tx.now })
		domain.SortReminders(upcoming)
		return upcoming[:min(len(upcoming), maxUpcomingReminderCount)], nil
	})
}

// SendDueReminders stores and pushes every reminder whose time has come. A reminder commits together
// with its delivery record, so it is stored exactly once whenever the process stops.
func (s *Service) SendDueReminders(ctx context.Context) error {
	for ctx.Err() == nil {
		roundCount, err := runTransaction(ctx, s.write, (*transaction).sendReminderBatch)
		if err != nil || roundCount < reminderBatchRoundCount {
			return err
		}
	}
	return ctx.Err()
}

func (tx *transaction) sendReminderBatch() (roundCount int, err error) {
	checks, err := tx.ListDueReminderChecks(tx.now, reminderBatchRoundCount)
	if err != nil {
		return 0, err
	}
	for _, check := range checks {
		if err := tx.sendRoundReminders(check); err != nil {
			return 0, err
		}
	}
	return len(checks), nil
}

// sendRoundReminders sends a round's due reminders and schedules its check for the next one.
func (tx *transaction) sendRoundReminders(check store.ReminderCheck) error {
	contributions, err := tx.ListRoundOwedContributions(check)
	if err != nil {
		return err
	}
	reminders, err := tx.planReminders(check.CommitteeID, contributions)
	if err != nil {
		return err
	}
	for _, reminder := range reminders {
		if reminder.ScheduledAt > tx.now {
			return tx.ScheduleReminderCheck(check, reminder.ScheduledAt)
		}
		if err := tx.sendReminder(reminder); err != nil {
			return err
		}
	}
	return tx.ScheduleReminderCheck(check, 0)
}

func (tx *transaction) sendReminder(reminder domain.Reminder) error {
	if err := tx.InsertReminderDeliveries(reminder); err != nil {
		return err
	}
	return tx.sendNotification(domain.Notification{
		ID:          reminder.ID,
		UserID:      reminder.UserID,
		CommitteeID: reminder.CommitteeID,
		Kind:        reminder.Kind,
		Payload:     reminder.Payload,
		CreatedAt:   tx.now,
	})
}

func (tx *transaction) planReminders(committeeID string, contributions []domain.OwedContribution) ([]domain.Reminder, error) {
	if len(contributions) == 0 {
		return nil, nil
	}
	committee, err := tx.GetCommittee(committeeID)
	if err != nil {
		return nil, err
	}
	rules, err := tx.ListReminderRules(committeeID)
	if err != nil {
		return nil, err
	}
	return domain.PlanReminders(committee, rules, contributions, tx.now)
}
