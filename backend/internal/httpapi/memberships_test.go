package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func newMemberBody(committee *apitest.Committee, overrides ...apitest.Object) apitest.Object {
	return apitest.Object{"id": domain.NewID(), "committeeId": committee.ID, "displayName": "Ali"}.Merge(overrides...)
}

func TestMemberNamesAreStoredAsTyped(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t, apitest.Object{"slotCount": 10})
	for _, name := range []string{strings.Repeat("ع", 60), "Sana 👩‍👧", "O'Neil", "Ali", "Ali", "<b>Ali</b>"} {
		assert.Equal(t, name, committee.GetMembership(committee.AddNameOnlyMember(" "+name+" ")).DisplayName)
	}
}

func TestContactPhoneIsNormalized(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)

	response := committee.Admin.Post("/memberships", newMemberBody(committee, apitest.Object{"contactPhone": "۰۳۰۰-1234567"}))

	assert.Equal(t, "+923001234567", *apitest.Decode[api.Membership](response).ContactPhone)
}

func TestNullOrEmptyClearsTheContactPhone(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	slot := committee.AddNameOnlyMember("Ali")

	for _, value := range []any{nil, ""} {
		committee.Admin.Patch(slot.Path(), apitest.Object{"contactPhone": "03001234567"}).RequireSuccess()
		committee.Admin.Patch(slot.Path(), apitest.Object{"contactPhone": value}).RequireSuccess()

		assert.Nil(t, committee.GetMembership(slot).ContactPhone)
	}
}

func TestInvalidMembershipUpdateNamesTheFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	slot := committee.AddNameOnlyMember("Ali")
	for field, value := range (apitest.Object{"displayName": "", "contactPhone": "12", "role": "owner", "payoutRound": 4, "payerMembershipId": "7"}) {
		committee.Admin.Patch(slot.Path(), apitest.Object{"displayName": "Omar"}.Merge(apitest.Object{field: value})).RequireFieldError(field)
	}
	assert.Equal(t, "Ali", committee.GetMembership(slot).DisplayName)
	assert.Equal(t, api.ActivityKindMemberAdded, committee.ListActivity()[0].Kind)
}

func TestFullDraftTakesNoMemberButAnswersAReplay(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t, apitest.Object{"slotCount": 2})
	body := newMemberBody(committee)
	expected := committee.Admin.Post("/memberships", body).RequireStatus(http.StatusCreated).Body

	committee.Admin.Post("/memberships", newMemberBody(committee)).RequireRuleError("not_accepting_members")
	assert.Equal(t, expected, committee.Admin.Post("/memberships", body).RequireSuccess().Body)
}

func TestMembershipIDOfAnotherCommitteeConflicts(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	body := newMemberBody(committee.Admin.CreateCommittee(), apitest.Object{"id": committee.AddNameOnlyMember("Ali").MembershipID})
	committee.Admin.Post("/memberships", body).RequireRuleError("id_conflict")
}

func TestRemovalBlocksStart(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 4)

	committee.RemoveMember(committee.Members[1])

	committee.Admin.Post(committee.Path+"/start", nil).RequireRuleError("slots_unfilled")
}

func TestRemovedMemberKeepsTheNameInActivity(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 4)

	committee.RemoveMember(committee.Members[1])

	assert.Equal(t, "Member 3", *committee.ListActivity()[0].Payload.MemberName)
}

func TestNewMemberGetsTheLowestFreeSlotNumberAndPayoutRound(t *testing.T) {
	t.Parallel()
	committee := newFullDraft(t, 4)
	removed := committee.Members[1]
	committee.Admin.Patch(removed.Path(), apitest.Object{"payoutRound": 1}).RequireSuccess()
	committee.Admin.Delete(removed.Path()).RequireSuccess()

	added := committee.GetMembership(committee.AddNameOnlyMember("Omar"))

	assert.Equal(t, []int{3, 1}, []int{*added.SlotNumber, *added.PayoutRound})
}

func TestAdminCannotBeRemovedOrUnlinked(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	secondAdmin := committee.AddMember(s.NewUser("Bilal"))
	committee.PromoteMember(secondAdmin)

	committee.Admin.Delete(secondAdmin.Path()).RequireRuleError("member_is_admin")
	committee.Admin.Post(secondAdmin.Path()+"/unlink", apitest.Object{"reason": "Left"}).RequireRuleError("member_is_admin")
}

func TestOnlyAnActiveAppMemberCanBecomeAnAdmin(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	committee.Admin.Patch(committee.AddNameOnlyMember("Ali").Path(), apitest.Object{"role": "admin"}).RequireRuleError("slot_not_linked")
	committee.Admin.Patch(committee.RequestJoin(s.NewUser("Bilal")).Path(), apitest.Object{"role": "admin"}).RequireRuleError("field_locked")
}

func TestOnlyTheCreatorDemotesAnotherAdmin(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PromoteMember(f.bilal)

	f.bilal.Patch(f.Admin.Path(), apitest.Object{"role": "member"}).RequireForbidden()
	f.Admin.Patch(f.bilal.Path(), apitest.Object{"role": "member"}).RequireSuccess()

	assert.Equal(t, api.RoleMember, *f.ListActivity()[0].Payload.Role)
}

func TestAnyAdminButTheLastCanStepDown(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PromoteMember(f.bilal)

	f.Admin.Patch(f.Admin.Path(), apitest.Object{"role": "member"}).RequireSuccess()
	f.bilal.Patch(f.bilal.Path(), apitest.Object{"role": "member"}).RequireRuleError("sole_admin")
}
