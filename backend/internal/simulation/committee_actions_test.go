package simulation_test

import (
	"net/http"

	"pgregory.net/rapid"

	"baari/internal/apitest"
	"baari/internal/domain"
)

func (m *machine) newCommitteeRequest(name, method, pathSuffix string, body any) request {
	return m.newAdminRequest(name, method, "/committees/"+m.committeeID+pathSuffix, body)
}

func (m *machine) changeCommittee(t *rapid.T) {
	drawOne(t, "change", m.updateTerms, m.addMember, m.setPayoutOrder, m.shufflePayoutOrder, m.startCommittee, m.cancelCommittee)(t)
}

func (m *machine) updateTerms(t *rapid.T) {
	body := drawOne(t, "field",
		apitest.Object{"graceDays": rapid.IntRange(0, 15).Draw(t, "graceDays")},
		apitest.Object{"slotCount": rapid.IntRange(2, maxSlotCount).Draw(t, "slotCount")},
		apitest.Object{"contributionMinor": 1915, "name": "Renamed"},
		apitest.Object{"paymentInstructions": "JazzCash 0300 1234567"},
	)
	graceDays := m.state.Committee.GraceDays
	m.attemptRequest(t, m.newCommitteeRequest("updateTerms", http.MethodPatch, "", body))
	if m.state.Committee.GraceDays != graceDays {
		m.checkOverdueStates(t)
	}
}

func (m *machine) newAddMemberRequest() request {
	body := apitest.Object{"id": domain.NewID(), "committeeId": m.committeeID, "displayName": "Ali"}
	r := m.newAdminRequest("addMember", http.MethodPost, "/memberships", body)
	r.hasClientID = true
	return r
}

func (m *machine) addMember(t *rapid.T) { m.attemptRequest(t, m.newAddMemberRequest()) }

func (m *machine) drawReorderRequest(t *rapid.T) request {
	var ids []string
	for _, slot := range m.state.Roster.Active() {
		ids = append(ids, slot.ID)
	}
	body := apitest.Object{"membershipIds": rapid.Permutation(ids).Draw(t, "order")}
	return m.newCommitteeRequest("reorder", http.MethodPut, "/payout-order", body)
}

func (m *machine) setPayoutOrder(t *rapid.T) { m.attemptRequest(t, m.drawReorderRequest(t)) }

func (m *machine) shufflePayoutOrder(t *rapid.T) {
	body := apitest.Object{"pinnedMembershipIds": []string{drawOne(t, "pinned", m.state.Roster...).ID}}
	r := m.newCommitteeRequest("shuffle", http.MethodPost, "/payout-order/shuffle", body)
	r.isRandom = true
	if m.attemptRequest(t, r) {
		// The server's draw does not follow the seed, so a drawn order replaces it.
		m.requireAccepted(t, m.drawReorderRequest(t))
	}
}

func (m *machine) newStartRequest() request {
	return m.newCommitteeRequest("start", http.MethodPost, "/start", nil)
}

func (m *machine) startCommittee(t *rapid.T) { m.attemptRequest(t, m.newStartRequest()) }

// cancelCommittee rarely cancels a draft, which would end the life cycle before any payment.
func (m *machine) cancelCommittee(t *rapid.T) {
	if m.state.Committee.Status != domain.CommitteeDraft || drawOne(t, "cancelsDraft", false, false, false, false, false, true) {
		m.attemptRequest(t, m.newCommitteeRequest("cancel", http.MethodPost, "/cancel", nil))
	}
}

func (m *machine) forceStart(t *rapid.T) {
	if m.state.Committee.Status != domain.CommitteeDraft {
		return
	}
	for len(m.state.Roster.Active()) < m.state.Committee.SlotCount {
		m.requireAccepted(t, m.newAddMemberRequest())
	}
	m.requireAccepted(t, m.newStartRequest())
}

// forceCompletion shows that no sequence of actions leaves an active committee unable to finish.
func (m *machine) forceCompletion(t *rapid.T) {
	for m.state.Committee.Status == domain.CommitteeActive {
		m.collectCurrentRound(t)
		m.requireAccepted(t, m.newPayoutRequest(m.state.Rounds[m.state.Committee.CurrentRound-1]))
	}
}
