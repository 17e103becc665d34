package service

import (
	"context"

	"baari/internal/domain"
)

// ListNotifications returns one page of the user's inbox, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID, cursor string) (*domain.NotificationPage, error) {
	beforeSequence, err := domain.ParseCursor(cursor)
	if err != nil {
		return nil, err
	}
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.NotificationPage, error) {
		notifications, err := tx.ListNotifications(userID, beforeSequence, domain.PageSize+1)
		if err != nil {
			return nil, err
		}
		page := domain.NewPage(notifications, func(notification domain.Notification) int64 { return notification.Sequence })
		unreadCount, err := tx.CountUnreadNotifications(userID)
		return &domain.NotificationPage{List: page, UnreadCount: unreadCount}, err
	})
}

// MarkNotificationsRead marks the given notifications, or all if ids is nil, and returns the number
// still unread.
func (s *Service) MarkNotificationsRead(ctx context.Context, userID string, ids []string) (int, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (int, error) {
		if err := tx.MarkNotificationsRead(userID, ids, tx.now); err != nil {
			return 0, err
		}
		return tx.CountUnreadNotifications(userID)
	})
}

// RegisterDeviceToken directs the pushes of a session's user to an installation.
func (s *Service) RegisterDeviceToken(ctx context.Context, sessionID string, device domain.DeviceToken) error {
	if err := device.Validate(); err != nil {
		return err
	}
	return s.write(ctx, func(tx *transaction) error { return tx.ReplaceDeviceToken(sessionID, device, tx.now) })
}
