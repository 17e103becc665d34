package server

import (
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"baari/internal/mail"
	"baari/internal/sms"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

// StorageConfig holds the setting that serve and backup share.
type StorageConfig struct {
	DataDirectory DataDirectory `env:"DATA_DIR,notEmpty"`
}

// Config holds the production settings.
type Config struct {
	StorageConfig
	ListenAddress  string      `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	JWTSecret      string      `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []string    `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level  `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           mail.Config `envPrefix:"SMTP_"`
	SMSGateway     sms.Config  `envPrefix:"SMS_GATEWAY_"`
}

// ParseConfig reads the settings from environment, which has the format of os.Environ.
func ParseConfig(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(config.JWTSecret))))
	if len(config.JWTSecret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d random characters: use `openssl rand -hex 32`", minSecretLength)
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, nil
}

// BuildOptions returns the production wiring: the system clock, SMTP and, if set, the SMS gateway.
func (c Config) BuildOptions(logger *slog.Logger) (Options, error) {
	mailSender, err := mail.NewSender(c.SMTP)
	if err != nil {
		return Options{}, err
	}
	options := Options{
		DatabasePath:   c.DataDirectory.DatabasePath(),
		ProofDirectory: c.DataDirectory.ProofDirectory(),
		JWTSecret:      []byte(c.JWTSecret),
		TrustedProxies: c.TrustedProxies,
		Logger:         logger,
		Now:            time.Now,
		MailSender:     mailSender,
	}
	if c.SMSGateway.URL != "" {
		if options.SMSSender, err = sms.NewSender(c.SMSGateway); err != nil {
			return Options{}, err
		}
	}
	return options, nil
}
