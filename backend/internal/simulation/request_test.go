package simulation_test

import (
	"net/http"
	"slices"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/apitest"
)

// request is one write that any user may attempt.
type request struct {
	name, method, path string
	body               any
	// hasRole reports whether the user has the role that the request needs.
	hasRole func(userID string) bool
	// hasClientID marks a request that may be replayed at any later time.
	hasClientID bool
	// isRandom marks a request whose repetition is meant to give a new result.
	isRandom bool
	// updateModel, if set, runs after a successful response.
	updateModel func()
}

// attemptRequest sends the request as a drawn user, mostly one with the needed role, and reports success.
func (m *machine) attemptRequest(t *rapid.T, r request) bool {
	user := drawWithBias(t, "user", m.users, func(user *apitest.Client) bool { return r.hasRole(user.User.ID) })
	if !m.sendRequest(t, user, r).IsSuccess() {
		return false
	}
	if !r.isRandom && rapid.Bool().Draw(t, "isRepeated") {
		response := user.Send(r.method, r.path, r.body)
		require.True(t, response.IsSuccess() || !r.hasClientID, response)
		m.requireUnchanged(t, "repeated", response)
	}
	return true
}

// requireAccepted sends the request as a user with the needed role and requires success.
func (m *machine) requireAccepted(t *rapid.T, r request) {
	index := slices.IndexFunc(m.users, func(user *apitest.Client) bool { return r.hasRole(user.User.ID) })
	require.NotEqual(t, -1, index, "no user has the role for %s", r.name)
	m.sendRequest(t, m.users[index], r).RequireSuccess()
}

func (m *machine) sendRequest(t *rapid.T, user *apitest.Client, r request) *apitest.Response {
	send := func() *apitest.Response { return user.Send(r.method, r.path, r.body) }
	response := send()
	switch userID := user.User.ID; {
	case r.hasRole(userID):
		require.NotEqual(t, http.StatusForbidden, response.Status, response)
	case m.state.isMember(userID):
		response.RequireStatus(http.StatusForbidden)
	default:
		response.RequireStatus(http.StatusNotFound)
	}
	if !response.IsSuccess() {
		m.requireUnchanged(t, "refused", response)
		return response
	}
	m.counters["requests accepted"]++
	m.counters["requests accepted: "+r.name]++
	if r.updateModel != nil {
		r.updateModel()
	}
	if r.hasClientID {
		m.replayable = append(m.replayable, send)
	}
	m.advanceState(t)
	return response
}

func (m *machine) replayEarlierRequest(t *rapid.T) {
	response := drawOne(t, "request", m.replayable...)()
	// The sender may have lost the account, the role or the membership since.
	if !response.IsSuccess() {
		require.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound}, response.Status, response)
	}
	m.requireUnchanged(t, "repeated", response)
}

func (m *machine) requireUnchanged(t *rapid.T, outcome string, response *apitest.Response) {
	m.counters["requests "+outcome]++
	require.Less(t, response.Status, http.StatusInternalServerError, response)
	require.Equal(t, m.state, m.readSnapshot(t), "a %s request changed the state: %s", outcome, response)
}

func (m *machine) advanceState(t *rapid.T) {
	previous := m.state
	m.state = m.readSnapshot(t)
	m.checkInvariants(t, previous)
}

func (m *machine) newAdminRequest(name, method, path string, body any) request {
	return request{name: name, method: method, path: path, body: body, hasRole: m.state.isAdmin}
}

func (m *machine) getAdmin() *apitest.Client {
	return m.users[slices.IndexFunc(m.users, func(user *apitest.Client) bool { return m.state.isAdmin(user.User.ID) })]
}
