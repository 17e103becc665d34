// Package demo fills an empty database with committees in every state. It replays their histories
// through the real services, in order of time, while it moves the clock.
package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"baari/dev/receipt"
	"baari/dev/standin"
	"baari/internal/domain"
	"baari/internal/server"
	"baari/internal/store"
)

const (
	timeZone = "Asia/Karachi"
	// unreadPeriod is the age up to which notifications are left unread.
	unreadPeriod = 30 * time.Hour
)

// step is one action of a history.
type step struct {
	at  time.Time
	run func() error
}

type receiptEncoder func(receipt.Receipt) ([]byte, error)

type seeder struct {
	ctx           context.Context
	app           *server.Server
	clock         *standin.Clock
	encodeReceipt receiptEncoder
	// now is the time at which seeding began, in timeZone.
	now time.Time
	// userIDs maps the name of each account to its user id.
	userIDs map[string]string
	steps   []step
}

// Seed adds the demo data, dated relative to the clock's time. It does nothing unless the database is empty.
func Seed(ctx context.Context, app *server.Server, clock *standin.Clock) error {
	return seedWithEncoder(ctx, app, clock, receipt.Receipt.EncodeJPEG)
}

func seedWithEncoder(ctx context.Context, app *server.Server, clock *standin.Clock, encodeReceipt receiptEncoder) error {
	var isEmpty bool
	err := app.Store.Read(ctx, func(tx *store.Tx) (err error) {
		isEmpty, err = tx.IsEmpty()
		return err
	})
	if err != nil || !isEmpty {
		return err
	}
	location, err := domain.LoadTimeZone(timeZone)
	if err != nil {
		return err
	}
	s := &seeder{ctx: ctx, app: app, clock: clock, encodeReceipt: encodeReceipt, now: clock.Now().In(location), userIDs: map[string]string{}}
	startedAt := time.Now()
	defer func() { clock.Set(s.now.Add(time.Since(startedAt))) }()

	for _, account := range accounts {
		s.scheduleStep(s.now.AddDate(-1, 0, 0), func() error { return s.createAccount(account) })
	}
	for _, scenario := range scenarios {
		s.scheduleCommittee(scenario)
	}
	s.scheduleStep(s.now.Add(-unreadPeriod), s.markNotificationsRead)
	s.scheduleStep(s.now, func() error { return app.RunJob(ctx) })
	return s.runSteps()
}

func (s *seeder) scheduleStep(at time.Time, run func() error) {
	s.steps = append(s.steps, step{at: at, run: run})
}

func (s *seeder) runSteps() error {
	slices.SortStableFunc(s.steps, func(a, b step) int { return a.at.Compare(b.at) })
	for _, step := range s.steps {
		s.clock.Set(step.at)
		if err := step.run(); err != nil {
			return fmt.Errorf("seed step at %s: %w", step.at.Format(time.RFC3339), err)
		}
	}
	return nil
}

func (s *seeder) createAccount(account account) error {
	user := domain.NewUser(account.email, domain.LocaleEnglish, domain.NewTimestamp(s.clock.Now()))
	user.DisplayName, user.Phone, user.TimeZone = account.name, account.phone, timeZone
	if account.latinName != "" {
		user.Locale = domain.LocaleUrdu
	}
	s.userIDs[account.name] = user.ID
	return s.app.Store.Write(s.ctx, func(tx *store.Tx) error { return tx.InsertUser(user) })
}

func (s *seeder) markNotificationsRead() error {
	for _, userID := range s.userIDs {
		if _, err := s.app.Service.MarkNotificationsRead(s.ctx, userID, nil); err != nil {
			return err
		}
	}
	return nil
}
