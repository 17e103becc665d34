// Package service implements the use cases. Each one is a single transaction: authorize, apply the
// domain rule, write the rows with their activity entry and notifications, commit.
package service

import (
	"time"

	"baari/internal/domain"
	"baari/internal/proof"
	"baari/internal/store"
)

// EventPublisher delivers live updates. It must not block.
type EventPublisher interface {
	PublishCommitteeChanged(committeeID string, userIDs []string)
}

// PushSender delivers a notification to the installation that token identifies. It must not block.
type PushSender interface {
	Send(token string, notification domain.Notification)
}

// Config holds the dependencies of a Service.
type Config struct {
	Store      *store.Store
	Proofs     *proof.Store
	Now        func() time.Time
	Publisher  EventPublisher
	PushSender PushSender
}

// Service runs use cases on behalf of authenticated users.
type Service struct {
	store      *store.Store
	proofs     *proof.Store
	now        func() time.Time
	publisher  EventPublisher
	pushSender PushSender
}

// New returns a Service with the given dependencies.
func New(config Config) *Service {
	return &Service{
		store:      config.Store,
		proofs:     config.Proofs,
		now:        config.Now,
		publisher:  config.Publisher,
		pushSender: config.PushSender,
	}
}
