// Package sms sends text messages through the operator's HTTP gateway.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// sendTimeout is shorter than the app's request timeout, so that the app receives the failure.
const sendTimeout = 10 * time.Second

// Config holds the gateway settings. Its environment variables have the prefix SMS_GATEWAY_.
type Config struct {
	URL   string `env:"URL"`
	Token string `env:"TOKEN"`
}

// Sender POSTs {to, body} to the gateway with a bearer token.
type Sender struct {
	config Config
	client *http.Client
}

// NewSender validates config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	gatewayURL, err := url.Parse(config.URL)
	if err != nil || gatewayURL.Host == "" || (gatewayURL.Scheme != "https" && gatewayURL.Scheme != "http") {
		return nil, errors.New("SMS_GATEWAY_URL is not an http or https URL")
	}
	if config.Token == "" {
		return nil, errors.New("SMS_GATEWAY_TOKEN is required with SMS_GATEWAY_URL")
	}
	// A followed redirect would turn the POST into a GET whose 200 looks like a delivery.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Sender{config: config, client: &http.Client{Timeout: sendTimeout, CheckRedirect: refuseRedirect}}, nil
}

// SendSMS returns once the gateway has answered with a 2xx status. to is in E.164 format.
func (s *Sender) SendSMS(ctx context.Context, to, body string) error {
	payload, err := json.Marshal(map[string]string{"to": to, "body": body})
	if err != nil {
		return fmt.Errorf("encode SMS request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.URL, bytes.NewReader(payload))
	if err != nil {
		return fmt.Errorf("build SMS request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+s.config.Token)
	request.Header.Set("Content-Type", "application/json")

	response, err := s.client.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose query may hold a key.
		return fmt.Errorf("call SMS gateway: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway answered with status %d", response.StatusCode)
	}
	return nil
}
