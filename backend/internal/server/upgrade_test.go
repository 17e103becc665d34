package server_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/server"
)

var newFixtureName = flag.String("write-fixture", "", "first write a fixture with this name from the current migrations")

const (
	fixturesDirectory = "testdata"
	recordingFileName = "recording.json"
)

// fixtureRecording holds what the release that wrote a fixture answered to its admin.
type fixtureRecording struct {
	AdminToken            string
	JSONResponses         map[string]any
	ProofPath             string
	ProofImage            []byte
	SubmittedContribution api.ContributionDetail
}

func TestFixturesOfEarlierReleasesKeepTheirData(t *testing.T) {
	t.Parallel()
	if *newFixtureName != "" {
		writeFixture(t, filepath.Join(fixturesDirectory, *newFixtureName))
	}
	fixtures, err := os.ReadDir(fixturesDirectory)
	require.NoError(t, err)
	require.NotEmpty(t, fixtures)
	for _, fixture := range fixtures {
		directory := filepath.Join(fixturesDirectory, fixture.Name())
		encoded, err := os.ReadFile(filepath.Join(directory, recordingFileName))
		require.NoError(t, err)
		var recording fixtureRecording
		require.NoError(t, json.Unmarshal(encoded, &recording))
		s := restoreBackup(t, server.DataDirectory(directory))
		admin := s.NewClient()
		admin.Token = recording.AdminToken
		s.RunJobAt(fixtureTime)

		for path, recorded := range recording.JSONResponses {
			assertJSONContains(t, fixture.Name()+" "+path, recorded, apitest.Decode[any](admin.Get(path)))
		}
		assert.Equal(t, recording.ProofImage, admin.Get(recording.ProofPath).Body)
		committee := apitest.Committee{Admin: apitest.Member{Client: admin}}
		assert.Equal(t, api.ContributionStateConfirmed, committee.ReviewPayment(recording.SubmittedContribution, "confirm").State)
	}
}

// fixtureTime is after round 2 has become overdue.
const fixtureTime = "2027-02-14T12:00:00+05:00"

func writeFixture(t *testing.T, directory string) {
	s := apitest.NewServer(t, apitest.OnDisk)
	committee := s.NewActiveCommittee(apitest.Object{"name": "عید کمیٹی"})
	admin, bilal, sana := committee.Admin, committee.Members[0], committee.Members[1]
	committee.ReviewPayment(committee.SubmitPayment(bilal, 1), "reject")
	resubmitted := committee.ReviewPayment(committee.SubmitPayment(bilal, 1, apitest.Object{"reference": "TX-1"}), "confirm")
	committee.RecordCash(sana, 1, apitest.Object{"creditorMembershipId": bilal.MembershipID})
	admin.Post(committee.GetRoundPath(1)+"/payout", apitest.Object{"paidOutAt": apitest.Today}).RequireSuccess()
	committee.RecordCash(admin, 2, apitest.Object{"amountMinor": 250_050})
	recording := fixtureRecording{
		AdminToken:            admin.Token,
		JSONResponses:         map[string]any{},
		ProofPath:             "/proofs/" + *resubmitted.LatestPayment.ProofID,
		SubmittedContribution: committee.SubmitPayment(sana, 2),
	}
	s.RunJobAt(fixtureTime)

	recording.ProofImage = admin.Get(recording.ProofPath).RequireSuccess().Body
	for _, path := range []string{
		"/me", "/committees", "/notifications", "/reminders", "/contributions/" + resubmitted.ID,
		committee.Path, committee.Path + "/ledger", committee.GetRoundPath(2),
		"/activity?committeeId=" + committee.ID, "/reminder-rules?committeeId=" + committee.ID,
	} {
		recording.JSONResponses[path] = apitest.Decode[any](admin.Get(path))
	}
	_, err := server.CreateBackup(t.Context(), s.DataDirectory, server.DataDirectory(directory))
	require.NoError(t, err)
	encoded, err := json.MarshalIndent(recording, "", "  ")
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(filepath.Join(directory, recordingFileName), encoded, 0o600))
}

// assertJSONContains compares decoded JSON values and lets the objects of actual have more fields.
func assertJSONContains(t *testing.T, location string, expected, actual any) {
	t.Helper()
	require.IsType(t, expected, actual, location)
	switch expected := expected.(type) {
	case map[string]any:
		for name, value := range expected {
			assertJSONContains(t, location+"."+name, value, actual.(map[string]any)[name])
		}
	case []any:
		require.Len(t, actual, len(expected), location)
		for index, value := range expected {
			assertJSONContains(t, fmt.Sprintf("%s[%d]", location, index), value, actual.([]any)[index])
		}
	default:
		assert.Equal(t, expected, actual, location)
	}
}
