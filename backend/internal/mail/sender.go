// Package mail sends plain-text e-mail through the operator's SMTP server.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// sendTimeout is shorter than the app's request timeout, so that the app receives the failure.
const sendTimeout = 10 * time.Second

// Config holds the SMTP settings. Its environment variables have the prefix SMTP_.
type Config struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender opens one SMTP connection per message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	securityOption, isKnown := securityOptions[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM is not an e-mail address: %w", err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// SendMail returns once the SMTP server has accepted the message.
func (s *Sender) SendMail(ctx context.Context, to, subject, body string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(to); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.client.DialAndSendWithContext(ctx, message)
}
