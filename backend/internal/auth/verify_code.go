package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"regexp"

	"baari/internal/domain"
	"baari/internal/store"
)

const maxFailedAttemptCount = 5

var (
	codePattern    = regexp.MustCompile(`^[0-9]{6}$`)
	errInvalidCode = domain.NewError(domain.CodeInvalidCode, "the code is wrong, expired or already used")
)

// SignIn is the result of a verified code.
type SignIn struct {
	Token string      `json:"token"`
	User  domain.User `json:"user"`
}

// VerifyCode consumes the code sent to address and starts a session. The first sign-in of an
// address creates its account.
func (s *Service) VerifyCode(ctx context.Context, address Address, typedCode, clientIP string) (*SignIn, error) {
	code := domain.NormalizeCode(typedCode)
	if !codePattern.MatchString(code) {
		return nil, domain.NewValidationError("code", "must have six digits")
	}
	subjects := s.getQuotaSubjects(address, clientIP)
	quotas := []quota{
		{domain.AddressWrongCodeLimit, subjects.address},
		{domain.ClientWrongCodeLimit, subjects.client},
		{domain.IPWrongCodeLimit, subjects.ip},
	}

	var signIn *SignIn
	err := s.write(ctx, func(tx *store.Tx, now domain.Timestamp) error {
		if err := applyToQuotas(tx.CheckRateLimit, now, quotas); err != nil {
			return err
		}
		stored, err := tx.GetSignInCode(subjects.address)
		if err != nil && !errors.Is(err, domain.ErrNotFound) {
			return err
		}
		if !isCodeValid(stored, s.computeHash("code", address.Value, code), now) {
			// The transaction has to commit the wrong attempt, so errInvalidCode is returned after it.
			if err := tx.IncrementFailedAttemptCount(subjects.address); err != nil {
				return err
			}
			return applyToQuotas(tx.RecordRateLimitEvent, now, quotas)
		}
		if err := tx.DeleteSignInCode(subjects.address); err != nil {
			return err
		}
		user, err := getOrCreateUser(tx, address, stored.Locale, now)
		if err != nil {
			return err
		}
		signIn, err = s.StartSession(tx, user, now)
		return err
	})
	if err == nil && signIn == nil {
		return nil, errInvalidCode
	}
	return signIn, err
}

func isCodeValid(stored domain.SignInCode, codeHash string, now domain.Timestamp) bool {
	return now < stored.ExpiresAt && stored.FailedAttemptCount < maxFailedAttemptCount &&
		hmac.Equal([]byte(stored.CodeHash), []byte(codeHash))
}

func getOrCreateUser(tx *store.Tx, address Address, locale domain.Locale, now domain.Timestamp) (domain.User, error) {
	user, err := tx.GetUserByAddress(address.Value)
	if !errors.Is(err, domain.ErrNotFound) {
		return user, err
	}
	user = domain.NewUser(address.Value, locale, now)
	return user, tx.InsertUser(user)
}
