package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/realtime"
)

func newChangeEvent(committee *apitest.Committee) api.ServerEvent {
	return api.ServerEvent{Type: "committee_changed", CommitteeID: &committee.ID}
}

// requireNoPendingEvent causes an event for user and checks that it is the next one on socket.
func requireNoPendingEvent(t *testing.T, user *apitest.Client, socket *apitest.Socket) {
	t.Helper()
	require.Equal(t, newChangeEvent(user.CreateCommittee()), socket.ReadEvent())
}

func TestChangeEventReachesActiveMembersOnly(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()
	member, removed := committee.AddMember(s.NewUser("Bilal")), committee.AddMember(s.NewUser("Sana"))
	committee.Admin.Delete(removed.Path()).RequireSuccess()
	nonMemberSockets := map[*apitest.Client]*apitest.Socket{}
	for _, user := range []*apitest.Client{removed.Client, committee.RequestJoin(s.NewUser("Omar")).Client, s.NewUser("Zara")} {
		nonMemberSockets[user] = user.Subscribe("")
	}
	memberSocket := member.Subscribe("")

	committee.Admin.Patch(committee.Path, apitest.Object{"name": "Office Committee"}).RequireSuccess()

	assert.Equal(t, newChangeEvent(committee), memberSocket.ReadEvent())
	for user, socket := range nonMemberSockets {
		requireNoPendingEvent(t, user, socket)
	}
}

func TestCommitteeWideReminderRuleChangeReachesMembers(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	socket := f.bilal.Subscribe("")

	f.Admin.Delete("/reminder-rules/" + listReminderRules(f.Admin, f.Committee)[0].ID).RequireSuccess()

	assert.Equal(t, newChangeEvent(f.Committee), socket.ReadEvent())
}

func TestPersonalReminderRuleChangeReachesOnlyItsOwner(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	ownerSocket, adminSocket := f.bilal.Subscribe(""), f.Admin.Subscribe("")

	createReminderRule(f.bilal, f.Committee)

	assert.Equal(t, newChangeEvent(f.Committee), ownerSocket.ReadEvent())
	requireNoPendingEvent(t, f.Admin.Client, adminSocket)
}

func TestRefusedRequestPublishesNoEvent(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	socket := committee.Admin.Subscribe("")

	committee.Admin.Post(committee.Path+"/start", nil).RequireStatus(http.StatusUnprocessableEntity)

	requireNoPendingEvent(t, committee.Admin.Client, socket)
}

func TestJobPublishesAChangeEventWhenAContributionBecomesOverdue(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	socket := f.Admin.Subscribe("")

	f.server.RunJobAt(overdueNoticeTime)

	assert.Equal(t, newChangeEvent(f.Committee), socket.ReadEvent())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	firstClient := s.NewUser("Sana")
	secondClient := s.NewSession(firstClient.User)
	firstSocket, secondSocket := firstClient.Subscribe(""), secondClient.Subscribe("")

	firstClient.Post("/auth/sign-out", nil).RequireSuccess()

	firstSocket.RequireClose(realtime.CloseUnauthenticated)
	requireNoPendingEvent(t, secondClient, secondSocket)
}

func TestJobClosesTheSocketOfAnExpiredSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	socket := s.NewUser("Sana").Subscribe("")

	s.AdvanceTime(sessionLifetime)
	s.RunJob()

	socket.RequireClose(realtime.CloseUnauthenticated)
}

func TestOversizedSocketMessageClosesTheConnection(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).DialEvents()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 4<<10+1)))

	socket.RequireClose(websocket.CloseMessageTooBig)
}
