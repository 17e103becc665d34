package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/server"
	"baari/internal/store"
)

func TestHealthCheckDoesNotUseTheDatabase(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	// The transaction holds the in-memory database's only connection.
	require.NoError(t, s.Store.Write(t.Context(), func(*store.Tx) error {
		s.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
		return nil
	}))
}

func TestUnknownRouteAnswersInTheErrorFormat(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	s.NewClient().Get("/activity").RequireError(http.StatusUnauthorized, "unauthenticated")
	s.NewUser("Sana").Get("/activity").RequireError(http.StatusBadRequest, "validation_failed")
}

func TestMalformedJSONIsAValidationError(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	for _, body := range []string{`{`, `[]`, `null`, `"Sana"`, `{} {}`, "{\"displayName\": \"\xff\"}", strings.Repeat("[", 20_000)} {
		user.Patch("/me", body).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestJSONBodyIsLimitedTo64KiB(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	largestBody := "{}" + strings.Repeat(" ", 64<<10-2)

	user.Patch("/me", largestBody).RequireSuccess()
	user.Patch("/me", largestBody+" ").RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestOnlyLargeTextResponsesAreCompressed(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	admin := committee.Admin
	proofID := apitest.Decode[api.Proof](postPayoutProof(committee, apitest.EncodeJPEG(t, apitest.NewNoiseImage(64, 64, 1)))).ID
	expected := admin.Get(committee.Path).Body
	admin.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(bytes.NewReader(admin.Get(committee.Path).Body))
	require.NoError(t, err)
	require.NoError(t, iotest.TestReader(reader, expected))
	for _, path := range []string{"/me", "/unknown", committee.Path + "/ledger.csv", "/proofs/" + proofID} {
		assert.Empty(t, admin.Get(path).Header.Get("Content-Encoding"), path)
	}
}

func TestPanicIsLoggedAndAnsweredWithoutItsText(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, func(options *server.Options) { options.Now = func() time.Time { panic("clock failure") } })
	client := s.NewClient()
	client.Header.Set("Accept-Encoding", "gzip")

	apiError := requestCode(client, sanaEmail).RequireError(http.StatusInternalServerError, "internal_error")

	assert.NotContains(t, apiError.Message, "clock failure")
	assert.Contains(t, s.Logs.GetLastError(), "clock failure")
}

func TestLogsHoldNoCodesTokensOrAddresses(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	inviteCode := s.NewUser("Ayesha").CreateCommittee().InviteCode
	client := s.NewClient()
	client.Token = signInWithCode(s, apitest.Object{"email": sanaEmail}, sanaEmail).Token
	for _, prefix := range []string{"/invites/", "/join/", "/unknown/"} {
		client.Get(prefix + inviteCode)
	}

	logs := regexp.MustCompile(`duration=\S+`).ReplaceAllString(s.Logs.String(), "")
	assert.Contains(t, logs, "route=/invites/:code status=200")
	for _, secret := range []string{inviteCode, s.Outbox.GetSignInCode(sanaEmail), client.Token, sanaEmail, client.IP} {
		assert.NotContains(t, logs, secret)
	}
}
