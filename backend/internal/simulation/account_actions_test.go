package simulation_test

import (
	"net/http"
	"slices"

	"pgregory.net/rapid"

	"baari/internal/apitest"
	"baari/internal/domain"
)

// deleteAccount replaces a user with a new one. It leaves the last admin of a closed committee,
// through whom the invariants read the ledger.
func (m *machine) deleteAccount(t *rapid.T) {
	user := drawOne(t, "user", m.users...)
	switch isSoleAdmin := m.state.isAdmin(user.User.ID) && len(m.state.Roster.Admins()) == 1; {
	case !isSoleAdmin:
		r := request{name: "deleteAccount", method: http.MethodDelete, path: "/me", hasRole: isAnyUser}
		m.sendRequest(t, user, r).RequireSuccess()
		m.users[slices.Index(m.users, user)] = m.server.NewUser(user.User.DisplayName)
	case m.state.Committee.IsOpen():
		response := user.Delete("/me")
		response.RequireRuleError("sole_admin")
		m.requireUnchanged(t, "refused", response)
	}
}

func (m *machine) updateProfile(t *rapid.T) {
	body := apitest.Object{
		"displayName": drawOne(t, "displayName", "Ali", "نسرین"),
		"timeZone":    drawOne(t, "timeZone", "Asia/Karachi", "Pacific/Pago_Pago", "Pacific/Kiritimati"),
	}
	m.attemptRequest(t, request{name: "updateProfile", method: http.MethodPatch, path: "/me", body: body, hasRole: isAnyUser})
}

func drawRuleFields(t *rapid.T) apitest.Object {
	return apitest.Object{
		"offsetDays": rapid.IntRange(-7, 7).Draw(t, "offsetDays"),
		"timeOfDay":  drawOne(t, "timeOfDay", "09:00", "00:00", "23:59"),
		"enabled":    drawOne(t, "enabled", true, true, false),
	}
}

func (m *machine) createReminderRule(t *rapid.T) {
	scope := drawOne(t, "scope", domain.ReminderScopeCommittee, domain.ReminderScopePersonal)
	body := drawRuleFields(t).Merge(apitest.Object{"id": domain.NewID(), "committeeId": m.committeeID, "scope": scope})
	r := m.newAdminRequest("createReminderRule", http.MethodPost, "/reminder-rules", body)
	r.hasClientID, r.updateModel = true, func() { m.addedRuleCount++ }
	if scope == domain.ReminderScopePersonal {
		r.hasRole = m.state.isMember
	}
	m.attemptRequest(t, r)
}

// changeReminderRule edits or deletes a committee-wide rule.
func (m *machine) changeReminderRule(t *rapid.T) {
	rules := slices.DeleteFunc(slices.Clone(m.state.ReminderRules), func(rule domain.ReminderRule) bool {
		return rule.Scope == domain.ReminderScopePersonal
	})
	path := "/reminder-rules/" + drawOne(t, "rule", rules...).ID
	m.attemptRequest(t, drawOne(t, "change",
		m.newAdminRequest("updateReminderRule", http.MethodPatch, path, drawRuleFields(t)),
		m.newAdminRequest("deleteReminderRule", http.MethodDelete, path, nil),
	))
}
