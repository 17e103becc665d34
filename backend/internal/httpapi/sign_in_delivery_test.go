package httpapi_test

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baari/internal/apitest"
	"baari/internal/auth"
	"baari/internal/server"
)

// switchableMailSender fails like an SMTP server, quoting the recipient, while isFailing is set.
type switchableMailSender struct {
	auth.MailSender
	isFailing bool
}

func (s *switchableMailSender) SendMail(ctx context.Context, to, subject, body string) error {
	if s.isFailing {
		return fmt.Errorf("451 <%s>: try again later", to)
	}
	return s.MailSender.SendMail(ctx, to, subject, body)
}

func newServerWithSwitchableMail(t *testing.T) (*apitest.Server, *switchableMailSender) {
	sender := &switchableMailSender{}
	return apitest.NewServer(t, func(options *server.Options) { sender.MailSender, options.MailSender = options.MailSender, sender }), sender
}

func TestFailedDeliveryCanBeRetriedAtOnce(t *testing.T) {
	t.Parallel()
	s, sender := newServerWithSwitchableMail(t)
	sender.isFailing = true
	requestCode(s.NewClient(), sanaEmail).RequireError(http.StatusServiceUnavailable, "delivery_failed")

	sender.isFailing = false
	requestCode(s.NewClient(), sanaEmail).RequireSuccess()
}

func TestFailedDeliveryKeepsThePreviousCodeValid(t *testing.T) {
	t.Parallel()
	s, sender := newServerWithSwitchableMail(t)
	code := issueCode(s, sanaEmail)
	s.AdvanceTime(time.Minute)
	sender.isFailing = true
	requestCode(s.NewClient(), sanaEmail).RequireStatus(http.StatusServiceUnavailable)

	verifyCode(s.NewClient(), sanaEmail, code).RequireSuccess()
}

func TestFailedDeliveryIsLoggedWithoutTheAddress(t *testing.T) {
	t.Parallel()
	s, sender := newServerWithSwitchableMail(t)
	sender.isFailing = true

	response := requestCode(s.NewClient(), sanaEmail)

	assert.NotContains(t, string(response.Body), "451")
	assert.Contains(t, s.Logs.GetLastError(), "451 <[address]>: try again later")
}

func TestDatabaseHoldsNeitherTheCodeNorAnUnverifiedAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	code := issueCode(s, sanaEmail)

	database := readDatabaseFile(t, s)
	for _, secret := range []string{code, sanaEmail, s.NewClient().IP} {
		assert.False(t, bytes.Contains(database, []byte(secret)), secret)
	}
	verifyCode(s.NewClient(), sanaEmail, code).RequireSuccess()
}
