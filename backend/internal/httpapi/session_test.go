package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/realtime"
)

const sessionLifetime = 180 * 24 * time.Hour

func TestSessionExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	user := s.NewUser("Sana")

	s.AdvanceTime(sessionLifetime - time.Second)
	user.Get("/me").RequireSuccess()

	s.AdvanceTime(time.Second)
	requireTokenRefused(t, s, user.Token)
}

func TestRefreshRenewsTheSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	user := s.NewUser("Sana")
	s.AdvanceTime(sessionLifetime - time.Hour)

	user.Token = apitest.Decode[api.SessionToken](user.Post("/auth/refresh", nil)).Token

	s.AdvanceTime(sessionLifetime - time.Hour)
	s.RunJob()
	user.Get("/me").RequireSuccess()
}

func TestSignOutRevokesEveryTokenOfThatSessionOnly(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	firstClient := s.NewUser("Sana")
	secondClient := s.NewSession(firstClient.User)
	s.AdvanceTime(time.Hour)
	refreshedToken := apitest.Decode[api.SessionToken](firstClient.Post("/auth/refresh", nil)).Token

	firstClient.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	requireTokenRefused(t, s, firstClient.Token)
	requireTokenRefused(t, s, refreshedToken)
	secondClient.Get("/me").RequireSuccess()
}

func TestForgedTokensAreRefused(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	validToken := s.NewUser("Sana").Token
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(validToken, &claims)
	require.NoError(t, err)
	withoutExpiry, unknownSession := claims, claims
	withoutExpiry.ExpiresAt, unknownSession.ID = nil, domain.NewID()
	signToken := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for _, token := range []string{
		"",
		"not-a-token",
		validToken[:len(validToken)-2],
		signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		signToken(jwt.SigningMethodHS512, claims, []byte(apitest.JWTSecret)),
		signToken(jwt.SigningMethodHS256, withoutExpiry, []byte(apitest.JWTSecret)),
		signToken(jwt.SigningMethodHS256, unknownSession, []byte(apitest.JWTSecret)),
	} {
		requireTokenRefused(t, s, token)
	}
}

// requireTokenRefused checks both HTTP and the WebSocket.
func requireTokenRefused(t *testing.T, s *apitest.Server, token string) {
	t.Helper()
	client := s.NewClient()
	client.Token = token
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")

	socket := s.DialEvents()
	require.NoError(t, socket.WriteJSON(apitest.Object{"token": token}))
	socket.RequireClose(realtime.CloseUnauthenticated)
}
