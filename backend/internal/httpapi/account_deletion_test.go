package httpapi_test

import (
	"bytes"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
	"baari/internal/realtime"
)

func TestAccountDeletionReturnsTheErasedAccount(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	expected := user.Get("/me").Body

	assert.Equal(t, expected, user.Delete("/me").RequireStatus(http.StatusOK).Body)
}

func TestAccountDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	firstClient := s.NewUser("Sana")
	secondClient := s.NewSession(firstClient.User)
	socket := secondClient.Subscribe("")

	firstClient.Delete("/me").RequireSuccess()

	socket.RequireClose(realtime.CloseUnauthenticated)
	requireTokenRefused(t, s, firstClient.Token)
	requireTokenRefused(t, s, secondClient.Token)
}

func TestDeletedAddressSignsInToANewAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	deleted := s.NewUser("Sana")
	deleted.Delete("/me").RequireSuccess()

	user := signInWithCode(s, apitest.Object{"email": deleted.User.Address}, deleted.User.Address).User

	assert.NotEqual(t, deleted.User.ID, user.ID)
	assert.Empty(t, user.DisplayName)
}

func TestAccountDeletionErasesPersonalDataFromTheDatabaseFile(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	committee := s.NewActiveCommittee()
	member := committee.Members[0]
	member.Patch("/me", apitest.Object{"phone": "+923001234567"}).RequireSuccess()
	registerDevice(member.Client, "installation-token")
	ruleID := createReminderRule(member, committee).ID
	notificationID := getInbox(member.Client).Items[0].ID

	member.Delete("/me").RequireSuccess()

	database := readDatabaseFile(t, s)
	for _, erased := range []string{member.User.Address, "+923001234567", "installation-token", ruleID, notificationID} {
		assert.False(t, bytes.Contains(database, []byte(erased)), erased)
	}
}

func TestAccountDeletionLeavesANameOnlySlotWithItsPayments(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	member := committee.Members[0]
	committee.RecordCash(member, 1)

	member.Delete("/me").RequireSuccess()

	slot := committee.GetDetail().Memberships[1]
	assert.True(t, slot.UserID.IsNull())
	assert.Equal(t, "Bilal", slot.DisplayName)
	assert.Equal(t, 1, slot.PaidCount)
}

func TestAccountDeletionErasesOnlyTheUsersReviewedProofs(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewActiveCommittee()
	bilal, sana := committee.Members[0], committee.Members[1]
	rejected := committee.ReviewPayment(committee.SubmitPayment(bilal, 1), "reject")
	confirmed := committee.ReviewPayment(committee.SubmitPayment(bilal, 1), "confirm")
	unreviewed := committee.SubmitPayment(bilal, 3)
	ofOtherMember := committee.ReviewPayment(committee.SubmitPayment(sana, 1), "confirm")

	bilal.Delete("/me").RequireSuccess()

	committee.Admin.Get(getProofPath(rejected)).RequireStatus(http.StatusNotFound)
	committee.Admin.Get(getProofPath(confirmed)).RequireStatus(http.StatusNotFound)
	committee.Admin.Get(getProofPath(unreviewed)).RequireSuccess()
	committee.Admin.Get(getProofPath(ofOtherMember)).RequireSuccess()
	assert.Len(t, s.ListProofFiles(), 2*filesPerProof)
}

func TestAccountDeletionKeepsTheProofsOfASlotThatTheUserOnlyPaysFor(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	confirmed := f.ReviewPayment(f.SubmitPayment(slot, 1), "confirm")

	f.bilal.Delete("/me").RequireSuccess()

	f.Admin.Get(getProofPath(confirmed)).RequireSuccess()
}

func TestRefusedAccountDeletionKeepsTheProofs(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	confirmed := f.ReviewPayment(f.SubmitPayment(f.Admin, 2), "confirm")

	f.Admin.Delete("/me").RequireRuleError("sole_admin")

	f.Admin.Get(getProofPath(confirmed)).RequireSuccess()
}

func TestSoleAdminDeletesTheAccountOnlyAfterPromotionOrCancellation(t *testing.T) {
	t.Parallel()
	for name, release := range map[string]func(*apitest.Committee) *apitest.Response{
		"another admin": func(committee *apitest.Committee) *apitest.Response {
			return committee.Admin.Patch(committee.Members[0].Path(), apitest.Object{"role": "admin"})
		},
		"cancellation": func(committee *apitest.Committee) *apitest.Response {
			return committee.Admin.Post(committee.Path+"/cancel", nil)
		},
	} {
		t.Run(name, func(t *testing.T) {
			committee := apitest.NewServer(t).NewActiveCommittee()
			committee.Admin.Delete("/me").RequireRuleError("sole_admin")

			release(committee).RequireSuccess()

			committee.Admin.Delete("/me").RequireSuccess()
		})
	}
}

func TestAccountDeletionWithdrawsJoinRequests(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()

	committee.RequestJoin(s.NewUser("Bilal")).Delete("/me").RequireSuccess()

	assert.Len(t, committee.GetDetail().Memberships, 1)
}

// readDatabaseFile restarts the server, which moves the write-ahead log into the file.
func readDatabaseFile(t *testing.T, s *apitest.Server) []byte {
	latestAddress := s.NewUser("Zara").User.Address
	s.Restart()
	database, err := os.ReadFile(s.DataDirectory.DatabasePath())
	require.NoError(t, err)
	require.True(t, bytes.Contains(database, []byte(latestAddress)), "the file lacks the latest write")
	return database
}
