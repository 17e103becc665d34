package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/internal/apitest"
)

func TestPayerMustBeAnAppMember(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.makeNameOnly(f.sana)

	f.Admin.Patch(slot.Path(), apitest.Object{"payerMembershipId": slot.MembershipID}).RequireRuleError("invalid_payer")
}

func TestOnlyANameOnlySlotHasAPayer(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.Admin.Patch(f.bilal.Path(), apitest.Object{"payerMembershipId": f.Admin.MembershipID}).RequireRuleError("slot_linked")
}

func TestPayerSeesWhatTheSlotOwes(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.SetPayer(f.makeNameOnly(f.sana), f.bilal)

	assert.Len(t, listContributions(f.bilal, "payable"), 2)
}

func TestPayerSubmitsForTheSlot(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)

	f.bilal.Post(f.getContributionPath(slot, 1)+"/payments", apitest.NewPaymentForm(t)).RequireSuccess()
}

func TestPayerAcknowledgesTheSlotsPayout(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	f.Complete()

	f.postAcknowledgement(f.bilal, 3, true).RequireSuccess()
}

func TestOnlyThePayerSettlesADebtOwedToTheSlot(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	covered := f.RecordCash(f.Admin, 2, apitest.Object{"creditorMembershipId": slot.MembershipID})

	postSettlement(f.Admin, covered).RequireForbidden()
	postSettlement(f.bilal, covered).RequireSuccess()
}

func TestNullClearsThePayer(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	f.Admin.Patch(slot.Path(), apitest.Object{"payerMembershipId": nil}).RequireSuccess()
	assert.Len(t, listContributions(f.bilal, "payable"), 1)
}

func TestUnlinkedSlotStopsBeingAPayer(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	dependent := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	f.makeNameOnly(f.bilal)
	assert.Nil(t, f.GetMembership(dependent).PayerMembershipID)
}

func TestRemovedMemberStopsBeingAPayer(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	payer := committee.AddMember(s.NewUser("Bilal"))
	slot := committee.SetPayer(committee.AddNameOnlyMember("Ammi"), payer)

	committee.RemoveMember(payer)

	assert.Nil(t, committee.GetMembership(slot).PayerMembershipID)
}

func TestDeletedAccountStopsBeingAPayer(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)

	f.bilal.Delete("/me").RequireSuccess()

	assert.Nil(t, f.GetMembership(slot).PayerMembershipID)
}
