package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"baari/internal/domain"
	"baari/internal/store"
)

const sessionLifetime = 180 * 24 * time.Hour

var signingMethod = jwt.SigningMethodHS256

// StartSession stores a new session for a user whose identity the caller has established.
func (s *Service) StartSession(tx *store.Tx, user domain.User, now domain.Timestamp) (*SignIn, error) {
	session := domain.Session{ID: domain.NewID(), UserID: user.ID, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.InsertSession(session); err != nil {
		return nil, err
	}
	token, err := s.signToken(session)
	return &SignIn{Token: token, User: user}, err
}

// Authenticate returns the session of token, or domain.ErrUnauthenticated if the token is forged,
// expired or revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (domain.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.config.Secret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.config.Now))
	if err != nil {
		return domain.Session{}, domain.ErrUnauthenticated
	}
	var session domain.Session
	err = s.config.Store.Read(ctx, func(tx *store.Tx) error {
		session, err = tx.GetSession(claims.ID)
		return err
	})
	if errors.Is(err, domain.ErrNotFound) {
		return domain.Session{}, domain.ErrUnauthenticated
	}
	return session, err
}

// RefreshSession restarts the lifetime of session and returns a token with the new expiry.
func (s *Service) RefreshSession(ctx context.Context, session domain.Session) (string, error) {
	err := s.write(ctx, func(tx *store.Tx, now domain.Timestamp) error {
		session.ExpiresAt = now.Add(sessionLifetime)
		return tx.UpdateSessionExpiry(session)
	})
	if err != nil {
		return "", err
	}
	return s.signToken(session)
}

// RevokeSession invalidates every token of a session and deletes its device token.
func (s *Service) RevokeSession(ctx context.Context, sessionID string) error {
	return s.config.Store.Write(ctx, func(tx *store.Tx) error { return tx.DeleteSession(sessionID) })
}

// DeleteExpiredRows removes expired codes, rate limit events and sessions, and returns the sessions.
func (s *Service) DeleteExpiredRows(ctx context.Context) (sessions []domain.Session, err error) {
	err = s.write(ctx, func(tx *store.Tx, now domain.Timestamp) error {
		if err := tx.DeleteExpiredSignInCodes(now); err != nil {
			return err
		}
		if err := tx.DeleteExpiredRateLimitEvents(now); err != nil {
			return err
		}
		sessions, err = tx.DeleteExpiredSessions(now)
		return err
	})
	return sessions, err
}

func (s *Service) signToken(session domain.Session) (string, error) {
	return jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		ID:        session.ID,
		Subject:   session.UserID,
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt.Time()),
	}).SignedString(s.config.Secret)
}
