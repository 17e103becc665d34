package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// RunJob runs the work of one minute: it marks overdue contributions, sends due reminders and
// deletes expired rows. A failing step does not stop the others, and concurrent runs are safe.
func (s *Server) RunJob(ctx context.Context) error {
	return errors.Join(s.Service.MarkOverdueContributions(ctx), s.Service.SendDueReminders(ctx), s.deleteExpiredRows(ctx))
}

func (s *Server) deleteExpiredRows(ctx context.Context) error {
	expiredSessions, err := s.Auth.DeleteExpiredRows(ctx)
	for _, session := range expiredSessions {
		s.hub.DisconnectSession(session)
	}
	return err
}

func (s *Server) newScheduler(ctx context.Context) (*cron.Cron, error) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	// Recover is innermost, because SkipIfStillRunning never runs a job again after a panic.
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	jobs := []struct {
		name     string
		schedule string
		run      func(context.Context) error
	}{
		{"reminders", "* * * * *", s.RunJob},
		// The cleanup visits every proof file, so it runs once a day, at 03:00 in Pakistan.
		{"proof cleanup", "0 22 * * *", s.Service.RemoveOrphanProofs},
	}
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	return scheduler, nil
}
