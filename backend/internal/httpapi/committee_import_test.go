package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

// importWithArrears imports 3 slots at round 2. The returned debtor, slot 3, still owes for round 1.
func importWithArrears(t *testing.T) (*apitest.Committee, apitest.Member) {
	arrears := apitest.Object{"unpaidContributions": []apitest.Object{{"payoutRound": 3, "roundNumber": 1}}}
	committee := apitest.NewServer(t).NewUser("Ayesha").ImportCommittee(3, 2, arrears)
	return committee, committee.Members[1]
}

func TestImportMarksEarlierRoundsPaidAndOnboarded(t *testing.T) {
	t.Parallel()
	detail := apitest.NewServer(t).NewUser("Ayesha").ImportCommittee(10, 4).GetDetail()

	assert.Equal(t, api.CommitteeStatusActive, detail.Status)
	for _, round := range detail.Rounds {
		assert.Equal(t, round.Number < 4, round.Onboarded)
		assert.Equal(t, round.Number < 4, round.PayoutStatus == api.PayoutStatusPaid)
	}
}

func TestOnboardedContributionIsFullyPaidWithoutAPayment(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").ImportCommittee(5, 4)

	contribution := committee.GetContribution(committee.Members[0], 1)

	assert.EqualValues(t, apitest.ContributionMinor, contribution.PaidMinor)
	assert.Empty(t, contribution.Payments)
	assert.Equal(t, []int{3, 3, 3, 4, 3}, mapItems(committee.GetDetail().Memberships, func(m api.Membership) int { return m.PaidCount }))
}

func TestInvalidImportNamesTheField(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Ayesha")
	self, other := apitest.Object{"displayName": "Ayesha", "isSelf": true}, apitest.Object{"displayName": "Ali"}
	for field, values := range map[string][]any{
		"currentRound": {0, 3},
		"members":      {[]apitest.Object{self}, []apitest.Object{self, self}, []apitest.Object{other, other}, []apitest.Object{self, {"displayName": " "}}},
		"unpaidContributions": {
			[]apitest.Object{{"payoutRound": 3, "roundNumber": 1}},
			[]apitest.Object{{"payoutRound": 1, "roundNumber": 2}},
		},
	} {
		for _, value := range values {
			user.Post("/committees/import", apitest.NewImportTerms(2, 2, apitest.Object{field: value})).RequireFieldError(field)
		}
	}
	assert.Empty(t, getHome(user).Items)
}

func TestImportMakesTheCallerThePayerOfSlotsBeforeAndAfterTheOwnOne(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Ayesha")
	paid := apitest.Object{"displayName": "Ammi", "isPaidBySelf": true}

	user.ImportCommittee(4, 1, apitest.Object{"members": []apitest.Object{paid, {"displayName": "Ayesha", "isSelf": true}, {"displayName": "Ali"}, paid}})

	assert.Equal(t, []int{1, 2, 4}, getHome(user).Items[0].OwnPayoutRounds)
}

func TestImportedOwnSlotTakesNoPayer(t *testing.T) {
	t.Parallel()
	members := []apitest.Object{{"displayName": "Ayesha", "isSelf": true, "isPaidBySelf": true}, {"displayName": "Ali"}}
	body := apitest.NewImportTerms(2, 1, apitest.Object{"members": members})
	apitest.NewServer(t).NewUser("Ayesha").Post("/committees/import", body).RequireFieldError("members")
}

func TestRecipientCannotOweTheAutoConfirmedShare(t *testing.T) {
	t.Parallel()
	body := apitest.NewImportTerms(3, 2, apitest.Object{"unpaidContributions": []apitest.Object{{"payoutRound": 1, "roundNumber": 1}}})
	apitest.NewServer(t).NewUser("Ayesha").Post("/committees/import", body).RequireRuleError("contribution_auto_confirmed")
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	user, body := apitest.NewServer(t).NewUser("Ayesha"), apitest.NewImportTerms(3, 2)
	expected := user.Post("/committees/import", body).RequireStatus(http.StatusCreated).Body
	assert.Equal(t, expected, user.Post("/committees/import", body).RequireSuccess().Body)
}

func TestOnlyTheListedArrearsAreOverdue(t *testing.T) {
	t.Parallel()
	committee, _ := importWithArrears(t)
	states := mapItems(committee.GetRound(1).Contributions, func(c api.Contribution) api.ContributionState { return c.State })
	assert.Equal(t, []api.ContributionState{"confirmed", "confirmed", "overdue"}, states)
}

func TestPaidArrearsGoToTheirRoundsRecipient(t *testing.T) {
	t.Parallel()
	committee, debtor := importWithArrears(t)
	require.EqualValues(t, 2*apitest.ContributionMinor, committee.GetLedger().Rows[0].ReceivedMinor)

	committee.RecordCash(debtor, 1)

	assert.EqualValues(t, 3*apitest.ContributionMinor, committee.GetLedger().Rows[0].ReceivedMinor)
	assert.Zero(t, committee.GetLedger().CashBalanceMinor)
}

func TestArrearsCanBePaidAndReversedAfterCompletion(t *testing.T) {
	t.Parallel()
	committee, debtor := importWithArrears(t)
	committee.Complete()
	debtor.Client = committee.Admin.Client

	confirmed := committee.ReviewPayment(committee.SubmitPayment(debtor, 1), "confirm")
	postReversal(committee.Admin, confirmed).RequireSuccess()

	assert.Equal(t, api.PayoutStatusPaid, committee.GetRound(1).PayoutStatus)
	assert.Len(t, listContributions(committee.Admin, "collectable"), 1)
}

func TestImportedCommitteeWithSharedSlotsShowsEachAmountDueAndPaysOut(t *testing.T) {
	t.Parallel()
	const contributionMinor = 25_000_000
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").ImportCommittee(20, 4, apitest.Object{"contributionMinor": contributionMinor})
	recipient := committee.ClaimSlot(committee.Members[2], s.NewUser("Sana"))
	payer := committee.ClaimSlot(committee.Members[5], s.NewUser("Bilal"))
	committee.SetPayer(committee.Members[6], payer)
	committee.SetPayer(committee.Members[7], payer)

	assert.EqualValues(t, 3*contributionMinor, getHome(payer.Client).Items[0].BalanceMinor)
	assert.EqualValues(t, contributionMinor, getHome(committee.Admin.Client).Items[0].BalanceMinor)
	assert.Zero(t, getHome(recipient.Client).Items[0].BalanceMinor)
	committee.PayOutRound(4)
	assert.EqualValues(t, 500_000_000, committee.GetLedger().Rows[3].ReceivedMinor)
}
