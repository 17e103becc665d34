package httpapi_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
	"baari/internal/server"
)

func newClientAt(s *apitest.Server, ip string) *apitest.Client {
	client := s.NewClient()
	client.IP = ip
	return client
}

func requireRateLimited(t *testing.T, response *apitest.Response, retryAfter time.Duration) {
	t.Helper()
	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	require.Equal(t, strconv.Itoa(int(retryAfter.Seconds())), response.Header.Get("Retry-After"))
}

func TestClientGetsOneCodePerThirtySeconds(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	issueCode(s, sanaEmail)

	s.AdvanceTime(29 * time.Second)
	requireRateLimited(t, requestCode(s.NewClient(), sanaEmail), time.Second)

	s.AdvanceTime(time.Second)
	requestCode(s.NewClient(), sanaEmail).RequireSuccess()
}

func TestTenCodesBlockOnlyTheRequestingIPAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	otherClient := newClientAt(s, "198.51.100.1")
	for range 10 {
		requestCode(otherClient, sanaEmail).RequireSuccess()
		s.AdvanceTime(time.Hour)
	}

	requireRateLimited(t, requestCode(otherClient, sanaEmail), 14*time.Hour)
	requestCode(s.NewClient(), sanaEmail).RequireSuccess()
}

func TestTwentyWrongAttemptsBlockOnlyTheRequestingIPAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	otherClient := newClientAt(s, "198.51.100.1")
	for range 20 {
		verifyCode(otherClient, sanaEmail, "000000").RequireStatus(http.StatusUnprocessableEntity)
	}
	code := issueCode(s, sanaEmail)

	requireRateLimited(t, verifyCode(otherClient, sanaEmail, code), 24*time.Hour)
	verifyCode(s.NewClient(), sanaEmail, code).RequireSuccess()
}

func TestAddressGetsThirtyCodesPerDayFromAnywhere(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for index := range 30 {
		requestCode(newClientAt(s, fmt.Sprintf("198.51.100.%d", index)), sanaEmail).RequireSuccess()
	}

	requireRateLimited(t, requestCode(s.NewClient(), sanaEmail), 24*time.Hour)
}

func TestAddressAllowsSixtyWrongAttemptsPerDayFromAnywhere(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for index := range 60 {
		verifyCode(newClientAt(s, fmt.Sprintf("198.51.100.%d", index)), sanaEmail, "000000").RequireStatus(http.StatusUnprocessableEntity)
	}

	requireRateLimited(t, verifyCode(s.NewClient(), sanaEmail, issueCode(s, sanaEmail)), 24*time.Hour)
}

func TestIPAddressGets120CodesPerTenMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for index := range 120 {
		requestCode(s.NewClient(), fmt.Sprintf("member%d@example.com", index)).RequireSuccess()
	}

	requireRateLimited(t, requestCode(s.NewClient(), sanaEmail), 10*time.Minute)
}

func TestIPAddressGets600WrongAttemptsPerTenMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for index := range 600 {
		verifyCode(s.NewClient(), fmt.Sprintf("member%d@example.com", index), "000000").RequireRuleError("invalid_code")
	}

	requireRateLimited(t, verifyCode(s.NewClient(), sanaEmail, "000000"), 10*time.Minute)
}

func TestIPv6AddressesOfOneSubscriberShareTheLimits(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	requestCode(newClientAt(s, "2001:db8:0:1::1"), sanaEmail).RequireSuccess()

	requestCode(newClientAt(s, "2001:db8:0:1::2"), sanaEmail).RequireStatus(http.StatusTooManyRequests)
	requestCode(newClientAt(s, "2001:db8:0:2::1"), sanaEmail).RequireSuccess()
}

func TestForwardedForHeaderCountsOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	for peerIP, expectedStatus := range map[string]int{"192.0.2.1": http.StatusNoContent, "192.0.2.2": http.StatusTooManyRequests} {
		s := apitest.NewServer(t, func(options *server.Options) { options.TrustedProxies = []string{"192.0.2.1"} })
		peer := newClientAt(s, peerIP)
		peer.Header.Set("X-Forwarded-For", "198.51.100.1")
		requestCode(peer, sanaEmail).RequireSuccess()

		peer.Header.Set("X-Forwarded-For", "198.51.100.2")
		requestCode(peer, sanaEmail).RequireStatus(expectedStatus)
	}
}

func TestSignInLimitsSurviveARestartAndTheJob(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	issueCode(s, sanaEmail)

	s.Restart()
	s.RunJob()

	requireRateLimited(t, requestCode(s.NewClient(), sanaEmail), 30*time.Second)
}
