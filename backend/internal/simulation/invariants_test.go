package simulation_test

import (
	"slices"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func (m *machine) checkInvariants(t *rapid.T, previous *snapshot) {
	m.checkPaymentsMatchModel(t)
	m.checkRoster(t)
	for _, contribution := range m.state.Contributions {
		m.checkContribution(t, contribution)
	}
	for _, round := range m.state.Rounds {
		m.checkRound(t, round, previous)
	}
	m.checkLedger(t)
}

// checkPaymentsMatchModel fails if a payment was lost, doubled or changed without a request.
func (m *machine) checkPaymentsMatchModel(t *rapid.T) {
	stored := map[string]*modelPayment{}
	for _, payment := range m.state.Payments {
		stored[payment.ID] = &modelPayment{payment.ContributionID, payment.AmountMinor, payment.Status}
	}
	require.Equal(t, m.acknowledged, stored)
}

func (m *machine) checkRoster(t *rapid.T) {
	slotCount := m.state.Committee.SlotCount
	require.NotEmpty(t, m.state.Roster.Admins())
	for _, slot := range m.state.Roster.Active() {
		require.True(t, min(slot.SlotNumber, slot.PayoutRound) >= 1 && max(slot.SlotNumber, slot.PayoutRound) <= slotCount, slot)
		require.True(t, slot.PayerMembershipID == "" || m.state.isMember(m.state.getOwnerID(slot.ID)), slot)
	}
}

func (m *machine) sumPayments(contribution *domain.Contribution, status domain.PaymentStatus) (totalMinor int64) {
	for _, payment := range m.acknowledged {
		if payment.contributionID == contribution.ID && payment.status == status {
			totalMinor += payment.amountMinor
		}
	}
	return totalMinor
}

// getCreditedShare returns the amount that an auto-confirmed or onboarded contribution counts for.
func (m *machine) getCreditedShare(contribution *domain.Contribution) int64 {
	round, committee := m.state.Rounds[contribution.RoundNumber-1], m.state.Committee
	isOwnShare := committee.AutoConfirmRecipient && round.RecipientMembershipID == contribution.MembershipID
	isCurrent := committee.Status == domain.CommitteeActive && round.Number == committee.CurrentRound
	isArrears := slices.Contains(m.arrearsIDs, contribution.ID)
	if isOwnShare && (isCurrent || round.PayoutStatus == domain.PayoutPaid) || round.Onboarded && !isArrears {
		return committee.ContributionMinor
	}
	return 0
}

func (m *machine) checkContribution(t *rapid.T, contribution *domain.Contribution) {
	amountMinor := m.state.Committee.ContributionMinor
	paidMinor := m.sumPayments(contribution, domain.PaymentConfirmed) + m.getCreditedShare(contribution)
	submittedMinor := m.sumPayments(contribution, domain.PaymentSubmitted)
	require.Equal(t, paidMinor, contribution.PaidMinor, contribution)
	require.LessOrEqual(t, paidMinor+submittedMinor, amountMinor, "overpaid: %v", contribution)
	require.Equal(t, paidMinor == amountMinor, contribution.State == domain.ContributionConfirmed, contribution)
	require.Equal(t, submittedMinor > 0, contribution.State == domain.ContributionSubmitted, contribution)
}

func (m *machine) checkRound(t *rapid.T, round *domain.Round, previous *snapshot) {
	committee := m.state.Committee
	expectedStatus := domain.PayoutReady
	if round.Number < committee.CurrentRound || committee.Status == domain.CommitteeCompleted {
		expectedStatus = domain.PayoutPaid
	} else if slices.ContainsFunc(m.state.Contributions, func(c *domain.Contribution) bool {
		return c.RoundID == round.ID && c.State != domain.ContributionConfirmed
	}) {
		expectedStatus = domain.PayoutOpen
	}
	require.Equal(t, expectedStatus, round.PayoutStatus, round)
	require.Equal(t, round.Number, m.state.Roster.Find(round.RecipientMembershipID).PayoutRound)

	isPaidInApp := round.PayoutStatus == domain.PayoutPaid && !round.Onboarded
	require.Equal(t, isPaidInApp, m.payoutCounts[round.ID] > 0, round)
	require.LessOrEqual(t, m.payoutCounts[round.ID], 1, "paid out twice: %v", round)
	if isPaidInApp {
		require.NotEqual(t, domain.PayoutOpen, previous.Rounds[round.Number-1].PayoutStatus, "paid out while open")
	}
}

// checkLedger compares the totals that the API reports with the model's.
func (m *machine) checkLedger(t *rapid.T) {
	var collectedMinor, paidOutMinor, cashBalanceMinor int64
	for _, contribution := range m.state.Contributions {
		confirmedMinor, shareMinor := m.sumPayments(contribution, domain.PaymentConfirmed), m.getCreditedShare(contribution)
		collectedMinor += confirmedMinor + shareMinor
		if m.state.Rounds[contribution.RoundNumber-1].PayoutStatus == domain.PayoutPaid {
			paidOutMinor += confirmedMinor + shareMinor
		} else {
			cashBalanceMinor += confirmedMinor
		}
	}
	ledger := apitest.Decode[api.Ledger](m.getAdmin().Get("/committees/" + m.committeeID + "/ledger"))
	var rowsPaidMinor, rowsReceivedMinor int64
	for _, row := range ledger.Rows {
		rowsPaidMinor, rowsReceivedMinor = rowsPaidMinor+row.PaidMinor, rowsReceivedMinor+row.ReceivedMinor
	}
	require.Equal(t,
		[]int64{collectedMinor, collectedMinor, paidOutMinor, paidOutMinor, cashBalanceMinor},
		[]int64{ledger.CollectedMinor, rowsPaidMinor, ledger.PaidOutMinor, rowsReceivedMinor, ledger.CashBalanceMinor})
}
