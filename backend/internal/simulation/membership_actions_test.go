package simulation_test

import (
	"net/http"

	"pgregory.net/rapid"

	"baari/internal/apitest"
	"baari/internal/domain"
)

func (m *machine) newMembershipRequest(name, method string, target *domain.Membership, pathSuffix string, body any) request {
	return m.newAdminRequest(name, method, "/memberships/"+target.ID+pathSuffix, body)
}

func (m *machine) drawMembership(t *rapid.T, isPreferred func(*domain.Membership) bool) *domain.Membership {
	return drawWithBias(t, "membership", m.state.Roster, isPreferred)
}

func isNameOnly(membership *domain.Membership) bool { return !membership.IsLinked() }

func isOrdinaryMember(membership *domain.Membership) bool {
	return membership.IsLinked() && !membership.IsAdmin()
}

func (m *machine) joinCommittee(t *rapid.T) {
	var codes []string
	for _, claimCode := range m.state.ClaimCodes {
		codes = append(codes, claimCode.Code)
	}
	user := drawWithBias(t, "user", m.users, func(user *apitest.Client) bool { return !m.state.isMember(user.User.ID) })
	r := request{
		name:    "join",
		method:  http.MethodPost,
		path:    "/memberships/join",
		body:    apitest.Object{"code": drawOne(t, "code", append(codes, m.state.Committee.InviteCode)...)},
		hasRole: isAnyUser,
	}
	if m.sendRequest(t, user, r).IsSuccess() {
		m.requireUnchanged(t, "repeated", user.Post(r.path, r.body).RequireSuccess())
	}
}

func (m *machine) approveRequest(t *rapid.T) {
	target := m.drawMembership(t, (*domain.Membership).IsPending)
	m.attemptRequest(t, m.newMembershipRequest("approve", http.MethodPost, target, "/approve", nil))
}

func (m *machine) changeMembership(t *rapid.T) {
	drawOne(t, "change", m.issueClaimCode, m.changeRole, m.setPayer, m.setPayoutRound, m.unlinkSlot, m.deleteMembership)(t)
}

func (m *machine) issueClaimCode(t *rapid.T) {
	r := m.newMembershipRequest("issueClaimCode", http.MethodPost, m.drawMembership(t, isNameOnly), "/claim-code", nil)
	r.isRandom = true
	m.attemptRequest(t, r)
}

func (m *machine) changeRole(t *rapid.T) {
	state, target := m.state, m.drawMembership(t, isOrdinaryMember)
	r := m.newMembershipRequest("promote", http.MethodPatch, target, "", apitest.Object{"role": "admin"})
	if target.IsAdmin() {
		r.name, r.body = "demote", apitest.Object{"role": "member"}
		r.hasRole = func(userID string) bool {
			return state.isAdmin(userID) && (userID == target.UserID || userID == state.Committee.CreatedBy)
		}
	}
	m.attemptRequest(t, r)
}

func (m *machine) setPayer(t *rapid.T) {
	target, payer := m.drawMembership(t, isNameOnly), m.drawMembership(t, (*domain.Membership).IsLinked)
	body := apitest.Object{"payerMembershipId": drawOne(t, "payer", payer.ID, payer.ID, "")}
	m.attemptRequest(t, m.newMembershipRequest("setPayer", http.MethodPatch, target, "", body))
}

func (m *machine) setPayoutRound(t *rapid.T) {
	target := m.drawMembership(t, (*domain.Membership).IsActive)
	body := apitest.Object{"payoutRound": rapid.IntRange(1, m.state.Committee.SlotCount).Draw(t, "payoutRound")}
	m.attemptRequest(t, m.newMembershipRequest("setPayoutRound", http.MethodPatch, target, "", body))
}

func (m *machine) unlinkSlot(t *rapid.T) {
	body := apitest.Object{"reason": "Wrong person"}
	m.attemptRequest(t, m.newMembershipRequest("unlink", http.MethodPost, m.drawMembership(t, isOrdinaryMember), "/unlink", body))
}

func (m *machine) deleteMembership(t *rapid.T) {
	state, target := m.state, drawOne(t, "membership", m.state.Roster...)
	r := m.newMembershipRequest("deleteMembership", http.MethodDelete, target, "", nil)
	r.hasRole = func(userID string) bool {
		return state.isAdmin(userID) || target.IsPending() && target.UserID == userID
	}
	m.attemptRequest(t, r)
}
