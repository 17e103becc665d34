package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func newFullDraft(t *testing.T, slotCount int) *apitest.Committee {
	_, committee := newDraft(t, apitest.Object{"slotCount": slotCount})
	for index := range slotCount - 1 {
		committee.AddNameOnlyMember(fmt.Sprint("Member ", index+2))
	}
	return committee
}

func TestReorderChangesOnlyPayoutRoundsAndAppearsInActivity(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 3)
	order := []string{committee.Members[1].MembershipID, committee.Admin.MembershipID, committee.Members[0].MembershipID}

	committee.Admin.Put(committee.Path+"/payout-order", apitest.Object{"membershipIds": order}).RequireSuccess()

	assert.Equal(t, []int{2, 3, 1}, listPayoutRounds(committee))
	assert.Equal(t, []string{"Member 3", "Ayesha", "Member 2"}, *committee.ListActivity()[0].Payload.Order)
}

func TestOrderMustListEachActiveMembershipOnce(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 2)
	first, second := committee.Admin.MembershipID, committee.Members[0].MembershipID
	for _, order := range [][]string{{first}, {first, first}, {first, domain.NewID()}, {first, second, second}} {
		committee.Admin.Put(committee.Path+"/payout-order", apitest.Object{"membershipIds": order}).RequireFieldError("membershipIds")
	}
}

func TestShuffleSavesTheDrawAndKeepsPinnedPayoutRounds(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 16)
	before := listPayoutRounds(committee)
	pinned := []string{committee.Admin.MembershipID, committee.Members[3].MembershipID}

	committee.Admin.Post(committee.Path+"/payout-order/shuffle", apitest.Object{"pinnedMembershipIds": pinned}).RequireSuccess()

	after := listPayoutRounds(committee)
	assert.ElementsMatch(t, before, after)
	assert.NotEqual(t, before, after, "the identity permutation has a probability of 1 in 14!")
	assert.Equal(t, []int{1, 5}, []int{after[0], after[4]})
	assert.Equal(t, []string{"Ayesha", "Member 5"}, *committee.ListActivity()[0].Payload.PinnedNames)
}

func TestSettingAPayoutRoundSwapsWithItsHolder(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 3)
	committee.Admin.Patch(committee.Members[1].Path(), apitest.Object{"payoutRound": 1}).RequireSuccess()
	assert.Equal(t, []int{3, 2, 1}, listPayoutRounds(committee))
}

func TestRoundsGoToTheRecipientsInPayoutOrder(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 3)
	committee.Admin.Patch(committee.Admin.Path(), apitest.Object{"payoutRound": 3}).RequireSuccess()

	committee.Start()

	recipients := mapItems(committee.GetDetail().Rounds, func(r api.Round) string { return r.RecipientName })
	assert.Equal(t, []string{"Member 3", "Member 2", "Ayesha"}, recipients)
}

func TestStartLocksTheOrderAndTheRoster(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	order := []string{f.sana.MembershipID, f.bilal.MembershipID, f.Admin.MembershipID}

	f.Admin.Put(f.Path+"/payout-order", apitest.Object{"membershipIds": order}).RequireRuleError("field_locked")
	f.Admin.Post(f.Path+"/payout-order/shuffle", apitest.Object{"pinnedMembershipIds": []string{}}).RequireRuleError("field_locked")
	f.Admin.Patch(f.sana.Path(), apitest.Object{"payoutRound": 2}).RequireRuleError("field_locked")
	f.Admin.Delete(f.sana.Path()).RequireRuleError("field_locked")
}
