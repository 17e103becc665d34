package sms

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newLoopbackSender(t *testing.T, handler http.HandlerFunc) *Sender {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	sender, err := NewSender(Config{URL: gateway.URL + "/send?key=url-secret", Token: "gateway-token"})
	require.NoError(t, err)
	return sender
}

func TestMessageIsPostedAsJSONWithTheBearerToken(t *testing.T) {
	var method, authorization string
	var body map[string]string
	sender := newLoopbackSender(t, func(_ http.ResponseWriter, request *http.Request) {
		method, authorization = request.Method, request.Header.Get("Authorization")
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
	})

	require.NoError(t, sender.SendSMS(t.Context(), "+923001234567", "کوڈ 123456"))

	assert.Equal(t, http.MethodPost, method)
	assert.Equal(t, "Bearer gateway-token", authorization)
	assert.Equal(t, map[string]string{"to": "+923001234567", "body": "کوڈ 123456"}, body)
}

func TestStatusOutside2xxIsAnError(t *testing.T) {
	for _, status := range []int{http.StatusFound, http.StatusUnauthorized, http.StatusBadGateway} {
		sender := newLoopbackSender(t, http.RedirectHandler("/login", status).ServeHTTP)

		require.ErrorContains(t, sender.SendSMS(t.Context(), "+923001234567", "123456"), strconv.Itoa(status))
	}
}

func TestConnectionErrorOmitsTheGatewayURL(t *testing.T) {
	sender := newLoopbackSender(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := sender.SendSMS(t.Context(), "+923001234567", "123456")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "url-secret")
}
