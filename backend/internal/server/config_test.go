package server_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/server"
)

// buildOptions applies overrides to the smallest valid environment.
func buildOptions(overrides ...string) (server.Options, error) {
	config, err := server.ParseConfig(append([]string{
		"DATA_DIR=data",
		"JWT_SECRET=3f9c1b7e5a2d8c406e1f7b9a3c5d2e84",
		"SMTP_HOST=smtp.example.com",
		"SMTP_FROM=Baari <baari@example.com>",
	}, overrides...))
	if err != nil {
		return server.Options{}, err
	}
	return config.BuildOptions(slog.Default())
}

func TestSMSSenderExistsOnlyWithAGatewayURL(t *testing.T) {
	withoutGateway, err := buildOptions()
	require.NoError(t, err)
	withGateway, err := buildOptions("SMS_GATEWAY_URL=https://sms.example.com/send", "SMS_GATEWAY_TOKEN=token")
	require.NoError(t, err)

	assert.Nil(t, withoutGateway.SMSSender)
	assert.NotNil(t, withGateway.SMSSender)
}

func TestTrustedProxiesMayBeSeparatedByCommaAndSpace(t *testing.T) {
	options, err := buildOptions("TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, options.TrustedProxies)
}

func TestInvalidSettingIsRefusedByName(t *testing.T) {
	for _, setting := range []string{
		"DATA_DIR=",
		"JWT_SECRET=",
		"JWT_SECRET=3f9c1b7e5a2d8c40",
		"JWT_SECRET=" + strings.Repeat("secret", 8),
		"SMTP_HOST=",
		"SMTP_FROM=",
		"SMTP_FROM=Baari",
		"SMTP_SECURITY=ssl",
		"SMS_GATEWAY_URL=sms.example.com",
		"SMS_GATEWAY_URL=https://sms.example.com/without-token",
	} {
		name, _, _ := strings.Cut(setting, "=")
		_, err := buildOptions(setting)
		assert.ErrorContains(t, err, name, setting)
	}
}

func TestDataDirectoryWithProofsAndNoDatabaseIsRefused(t *testing.T) {
	directory := server.DataDirectory(t.TempDir())
	require.NoError(t, os.MkdirAll(filepath.Join(directory.ProofDirectory(), "ab"), 0o700))

	require.ErrorContains(t, directory.Prepare(), "restore the database")
}

func TestNewDatabaseIsReadableByItsOwnerOnly(t *testing.T) {
	directory := server.DataDirectory(t.TempDir())
	require.NoError(t, directory.Prepare())

	info, err := os.Stat(directory.DatabasePath())

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode())
}
