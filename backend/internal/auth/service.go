// Package auth implements sign-in by one-time code, and sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"strings"
	"time"

	"baari/internal/domain"
	"baari/internal/store"
)

// MailSender delivers a plain-text e-mail.
type MailSender interface {
	SendMail(ctx context.Context, to, subject, body string) error
}

// SMSSender delivers a text message to a phone number in E.164 format.
type SMSSender interface {
	SendSMS(ctx context.Context, to, body string) error
}

// Config holds the dependencies of a Service.
type Config struct {
	Store *store.Store
	Now   func() time.Time
	// Secret signs session tokens and keys the hashes of codes and addresses.
	Secret     []byte
	MailSender MailSender
	// SMSSender is nil when phone sign-in is not offered.
	SMSSender SMSSender
}

// Service signs users in and out.
type Service struct {
	config Config
}

// New returns a Service with the given dependencies.
func New(config Config) *Service {
	return &Service{config: config}
}

// write runs operation in a write transaction, with the time at which it acquired the write lock.
func (s *Service) write(ctx context.Context, operation func(tx *store.Tx, now domain.Timestamp) error) error {
	return s.config.Store.Write(ctx, func(tx *store.Tx) error {
		return operation(tx, domain.NewTimestamp(s.config.Now()))
	})
}

// computeHash returns the keyed hash of values. purpose separates the uses of the one secret.
func (s *Service) computeHash(purpose string, values ...string) string {
	mac := hmac.New(sha256.New, s.config.Secret)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return base64.RawStdEncoding.EncodeToString(mac.Sum(nil))
}
