package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/dev/standin"
	"baari/internal/apitest"
	"baari/internal/server"
)

// newDevServer returns a function that sends a request to the dev routes and returns the response.
func newDevServer(t *testing.T) (*apitest.Server, func(method, path, body string) *httptest.ResponseRecorder) {
	clock := &standin.Clock{}
	s := apitest.NewServer(t, func(options *server.Options) { options.Now = clock.Now })
	clock.Set(s.Now())
	registerControlRoutes(s.Server, clock, s.Outbox)
	return s, func(method, path, body string) *httptest.ResponseRecorder {
		recorder := httptest.NewRecorder()
		s.Router.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
		return recorder
	}
}

func TestMessagesAreListedOldestFirst(t *testing.T) {
	s, sendRequest := newDevServer(t)
	s.NewClient().Post("/auth/code/request", apitest.Object{"phone": "03001234567"}).RequireSuccess()
	s.NewClient().Post("/auth/code/request", apitest.Object{"email": "sana@example.com"}).RequireSuccess()

	assert.Regexp(t, `^{"items":\[{"channel":"sms","to":"\+923001234567".*{"channel":"email","to":"sana@example.com"`,
		sendRequest(http.MethodGet, "/dev/messages", "").Body.String())
}

func TestJobRunsAtTheTimeOfTheClockRoute(t *testing.T) {
	s, sendRequest := newDevServer(t)
	s.NewActiveCommittee().Members[0].Put("/device-tokens", apitest.Object{"token": "phone", "platform": "ios"}).RequireSuccess()

	require.Equal(t, http.StatusOK, sendRequest(http.MethodPut, "/dev/clock", `{"now": "2027-01-13T09:00:00+05:00"}`).Code)
	require.Equal(t, http.StatusOK, sendRequest(http.MethodPost, "/dev/jobs/run", "").Code)

	assert.Regexp(t, `{"channel":"push","to":"phone".*payment_overdue`, sendRequest(http.MethodGet, "/dev/messages", "").Body.String())
}

func TestClockRouteRefusesAMalformedTime(t *testing.T) {
	_, sendRequest := newDevServer(t)
	for _, body := range []string{`{}`, `{"now": "tomorrow"}`} {
		assert.Equal(t, http.StatusBadRequest, sendRequest(http.MethodPut, "/dev/clock", body).Code)
	}
}
