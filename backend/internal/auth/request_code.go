package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"baari/internal/domain"
	"baari/internal/store"
)

const codeLifetime = 10 * time.Minute

// RequestCode sends a new sign-in code to address, voiding the previous one. An empty locale means
// the account's language, or English without an account.
func (s *Service) RequestCode(ctx context.Context, address Address, locale domain.Locale, clientIP string) error {
	if err := cmp.Or(locale, domain.LocaleEnglish).Validate(); err != nil {
		return err
	}
	if !slices.Contains(s.ListChannels(), address.Channel) {
		return domain.NewError(domain.CodeChannelUnavailable, "channel %s is not configured", address.Channel)
	}
	subjects := s.getQuotaSubjects(address, clientIP)
	addressQuotas := []quota{
		{domain.AddressCodeLimit, subjects.address},
		{domain.ClientCodeLimit, subjects.client},
		{domain.ClientCodeIntervalLimit, subjects.client},
	}
	allQuotas := append([]quota{{domain.IPCodeLimit, subjects.ip}}, addressQuotas...)

	var requestedAt domain.Timestamp
	err := s.write(ctx, func(tx *store.Tx, now domain.Timestamp) error {
		if err := applyToQuotas(tx.CheckRateLimit, now, allQuotas); err != nil {
			return err
		}
		user, err := tx.GetUserByAddress(address.Value)
		if err != nil && !errors.Is(err, domain.ErrNotFound) {
			return err
		}
		requestedAt, locale = now, cmp.Or(locale, user.Locale, domain.LocaleEnglish)
		return applyToQuotas(tx.RecordRateLimitEvent, now, allQuotas)
	})
	if err != nil {
		return err
	}

	// A code that was delivered must work even if the client has disconnected.
	ctx = context.WithoutCancel(ctx)
	code := fmt.Sprintf("%06d", domain.NewRandom().IntN(1_000_000))
	if err := s.deliverCode(ctx, address, locale, code); err != nil {
		// A failed delivery keeps the previous code valid and counts only against the IP address.
		return errors.Join(err, s.config.Store.Write(ctx, func(tx *store.Tx) error {
			return applyToQuotas(tx.DeleteRateLimitEvent, requestedAt, addressQuotas)
		}))
	}
	return s.write(ctx, func(tx *store.Tx, now domain.Timestamp) error {
		return tx.ReplaceSignInCode(domain.SignInCode{
			AddressHash: subjects.address,
			CodeHash:    s.computeHash("code", address.Value, code),
			Locale:      locale,
			ExpiresAt:   now.Add(codeLifetime),
		})
	})
}
