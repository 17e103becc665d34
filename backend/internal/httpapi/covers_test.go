package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestCoverConfirmsTheContributionAndRecordsADebt(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	covered := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.sana.MembershipID})

	assert.Equal(t, api.ContributionStateConfirmed, covered.State)
	assert.Equal(t, api.NotificationKindPaymentCovered, getLatestNotification(f.sana.Client).Kind)
	assert.Equal(t, []api.Debt{{
		PaymentID:            covered.LatestPayment.ID,
		DebtorMembershipID:   f.bilal.MembershipID,
		CreditorMembershipID: f.sana.MembershipID,
		AmountMinor:          apitest.ContributionMinor,
		RoundNumber:          1,
		Actions:              []api.PaymentAction{},
	}}, f.GetLedger().Debts)
}

func TestMemberCannotCoverTheSameSlot(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	body := apitest.NewCashPayment(apitest.Object{"creditorMembershipId": f.bilal.MembershipID})
	f.Admin.Post(f.getContributionPath(f.bilal, 1)+"/cash-payments", body).RequireRuleError("invalid_creditor")
}

func TestOnlyTheCreditorSettlesADebtAndOnlyOnce(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	covered := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.sana.MembershipID})

	postSettlement(f.Admin, covered).RequireForbidden()
	postSettlement(f.bilal, covered).RequireForbidden()
	postSettlement(f.sana, covered).RequireSuccess()
	postSettlement(f.sana, covered).RequireAlreadyHandled()

	assert.Empty(t, f.GetLedger().Debts)
}

func TestAdminSettlesForACreditorSlotWithoutAnOwner(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	covered := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.makeNameOnly(f.sana).MembershipID})
	assert.NotNil(t, apitest.Decode[api.ContributionDetail](postSettlement(f.Admin, covered)).LatestPayment.SettledAt)
}

func TestReversedCoverIsNoDebt(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	covered := f.RecordCash(f.bilal, 1, apitest.Object{"creditorMembershipId": f.sana.MembershipID})

	postReversal(f.Admin, covered).RequireSuccess()

	assert.Empty(t, f.GetLedger().Debts)
	postSettlement(f.sana, covered).RequireAlreadyHandled()
}

func TestPaymentWithoutACreditorCannotBeSettled(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	postSettlement(f.Admin, f.RecordCash(f.bilal, 1)).RequireRuleError("invalid_creditor")
}
