package main

import (
	"net/http"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
	"baari/internal/mail/mailtest"
	"baari/internal/server"
)

func TestServerRefusesToStartWithAWeakSecret(t *testing.T) {
	t.Parallel()
	command := newInstallation(t).newCommand("serve")
	command.Env = append(command.Env, "JWT_SECRET=secret")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "JWT_SECRET")
}

func TestServerHasNoDevRoute(t *testing.T) {
	t.Parallel()
	production := newInstallation(t)
	production.startServer()

	for path, method := range map[string]string{"/dev/messages": http.MethodGet, "/dev/clock": http.MethodPut, "/dev/jobs/run": http.MethodPost} {
		_, err := production.sendRequest(method, path, nil)
		assert.ErrorContains(t, err, `404 {"code":"not_found"`)
	}
}

func TestBinaryLinksNoStandIn(t *testing.T) {
	t.Parallel()
	dependencies, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(dependencies), "baari/internal/server")
	assert.NotContains(t, string(dependencies), "baari/dev")
}

func TestSMTPRefusalIsReportedAsAFailedDelivery(t *testing.T) {
	t.Parallel()
	production := newInstallation(t)
	production.startServer()

	_, err := production.sendRequest(http.MethodPost, "/auth/code/request", apitest.Object{"email": mailtest.RefusedRecipient})

	require.ErrorContains(t, err, `503 {"code":"delivery_failed"`)
}

func TestBackupOfARunningServerCanBeServed(t *testing.T) {
	t.Parallel()
	production, backupDirectory := newInstallation(t), t.TempDir()
	production.startServer()
	production.signIn("ayesha@example.com")
	writer := newPaymentWriters(production, 2)[0]
	require.NoError(t, writer.writePayment())

	output, err := production.newCommand("backup", backupDirectory).CombinedOutput()
	require.NoError(t, err, "%s", output)
	require.NoError(t, production.stopServer(syscall.SIGTERM))
	production.dataDirectory = server.DataDirectory(backupDirectory)
	production.startServer()

	writer.verifyPayments()
}
