package service

import (
	"context"
	"slices"

	"baari/internal/domain"
	"baari/internal/store"
)

// transaction is a store transaction with one reading of the clock, and the events and pushes to
// send after its commit.
type transaction struct {
	*store.Tx
	now domain.Timestamp
	// eventRecipients maps the id of each changed committee to the users who get its event.
	eventRecipients map[string][]string
	pushes          []push
}

type push struct {
	token        string
	notification domain.Notification
}

// read runs operation on a consistent snapshot.
func (s *Service) read(ctx context.Context, operation func(*transaction) error) error {
	return s.store.Read(ctx, func(storeTx *store.Tx) error {
		return operation(&transaction{Tx: storeTx, now: domain.NewTimestamp(s.now())})
	})
}

// write runs operation in a write transaction, and sends its events and pushes after the commit.
func (s *Service) write(ctx context.Context, operation func(*transaction) error) error {
	tx := &transaction{eventRecipients: map[string][]string{}}
	err := s.store.Write(ctx, func(storeTx *store.Tx) error {
		tx.Tx, tx.now = storeTx, domain.NewTimestamp(s.now())
		return operation(tx)
	})
	if err != nil {
		return err
	}
	for committeeID, userIDs := range tx.eventRecipients {
		slices.Sort(userIDs)
		s.publisher.PublishCommitteeChanged(committeeID, slices.Compact(userIDs))
	}
	for _, pending := range tx.pushes {
		s.pushSender.Send(pending.token, pending.notification)
	}
	return nil
}

// transactionRunner is Service.read or Service.write.
type transactionRunner func(context.Context, func(*transaction) error) error

// runTransaction runs an operation that returns a result.
func runTransaction[T any](ctx context.Context, run transactionRunner, operation func(*transaction) (T, error)) (T, error) {
	var result T
	err := run(ctx, func(tx *transaction) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// publishChange queues a committee_changed event for the users.
func (tx *transaction) publishChange(committeeID string, userIDs ...string) {
	tx.eventRecipients[committeeID] = append(tx.eventRecipients[committeeID], userIDs...)
}

// sendNotification stores a notification and queues a push to each of its user's devices.
func (tx *transaction) sendNotification(notification domain.Notification) error {
	if err := tx.InsertNotification(notification); err != nil {
		return err
	}
	tokens, err := tx.ListPushTokens(notification.UserID)
	for _, token := range tokens {
		tx.pushes = append(tx.pushes, push{token: token, notification: notification})
	}
	return err
}
