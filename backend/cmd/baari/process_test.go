package main

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/mail/mailtest"
	"baari/internal/server"
)

// runMainVariable makes the test binary act as the production binary, which saves building one.
const runMainVariable = "BAARI_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// installation is a data directory with its settings, and the server process that runs on it.
type installation struct {
	t             *testing.T
	dataDirectory server.DataDirectory
	smtpListener  *mailtest.Server
	// maxFileBlocks is the argument of ulimit -f. Writes beyond it fail as on a full disk.
	maxFileBlocks string
	process       *exec.Cmd
	baseURL       string
	token         string
}

func newInstallation(t *testing.T) *installation {
	return &installation{t: t, dataDirectory: server.DataDirectory(t.TempDir()), smtpListener: mailtest.NewServer(t), maxFileBlocks: "unlimited"}
}

func (i *installation) newCommand(arguments ...string) *exec.Cmd {
	script := "ulimit -f " + i.maxFileBlocks + ` && exec "$0" "$@"`
	command := exec.Command("sh", append([]string{"-c", script, os.Args[0]}, arguments...)...)
	command.Env = []string{
		runMainVariable + "=1",
		"DATA_DIR=" + string(i.dataDirectory),
		"LISTEN_ADDR=127.0.0.1:0",
		"JWT_SECRET=3f9c1b7e5a2d8c406e1f7b9a3c5d2e84",
		"SMTP_HOST=127.0.0.1",
		"SMTP_PORT=" + strconv.Itoa(i.smtpListener.Port),
		"SMTP_SECURITY=none",
		"SMTP_FROM=baari@example.com",
	}
	return command
}

// startServer returns once the process has logged its address.
func (i *installation) startServer() {
	process := i.newCommand("serve")
	log, err := process.StderrPipe()
	require.NoError(i.t, err)
	require.NoError(i.t, process.Start())
	i.t.Cleanup(func() { _ = errors.Join(process.Process.Kill(), process.Wait()) })

	firstLine, _ := bufio.NewReader(log).ReadBytes('\n')
	var entry struct{ Address string }
	require.NoError(i.t, json.Unmarshal(firstLine, &entry), "%s", firstLine)
	go func() { _, _ = io.Copy(io.Discard, log) }()
	i.process, i.baseURL = process, "http://"+entry.Address
}

// stopServer returns the exit error of the process.
func (i *installation) stopServer(signal os.Signal) error {
	require.NoError(i.t, i.process.Process.Signal(signal))
	return i.process.Wait()
}

// sendRequest returns an error that holds the status and body for a response outside 2xx.
func (i *installation) sendRequest(method, path string, body any) ([]byte, error) {
	reader, contentType := apitest.EncodeBody(i.t, body)
	request, err := http.NewRequestWithContext(i.t.Context(), method, i.baseURL+path, reader)
	if err != nil {
		return nil, err
	}
	request.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + i.token}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%w: %s %s: %d %s", errRefused, method, path, response.StatusCode, responseBody)
	}
	return responseBody, err
}

var errRefused = errors.New("request refused")

func requestJSON[Body any](i *installation, method, path string, body any) (Body, error) {
	var decoded Body
	encoded, err := i.sendRequest(method, path, body)
	if err == nil {
		err = json.Unmarshal(encoded, &decoded)
	}
	return decoded, err
}

// signIn signs in with the code that arrives at the SMTP listener and completes the profile.
func (i *installation) signIn(email string) {
	_, err := i.sendRequest(http.MethodPost, "/auth/code/request", apitest.Object{"email": email})
	require.NoError(i.t, err)
	code := regexp.MustCompile(`[0-9]{6}`).FindString((<-i.smtpListener.Messages).Body)
	session, err := requestJSON[api.Session](i, http.MethodPost, "/auth/code/verify", apitest.Object{"email": email, "code": code})
	require.NoError(i.t, err)
	i.token = session.Token
	_, err = i.sendRequest(http.MethodPatch, "/me", apitest.Object{"displayName": "Ayesha"})
	require.NoError(i.t, err)
}

// importCommittee returns the ids of the first round's contributions, for all of which the user may submit.
func (i *installation) importCommittee(slotCount int) []string {
	body := apitest.NewImportTerms(slotCount, 1, apitest.Object{"autoConfirmRecipient": false})
	committee, err := requestJSON[api.CommitteeDetail](i, http.MethodPost, "/committees/import", body)
	require.NoError(i.t, err)
	round, err := requestJSON[api.RoundDetail](i, http.MethodGet, "/rounds/"+committee.Rounds[0].ID, nil)
	require.NoError(i.t, err)
	var contributionIDs []string
	for _, contribution := range round.Contributions {
		contributionIDs = append(contributionIDs, contribution.ID)
	}
	return contributionIDs
}
