package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/store"
)

func newClaimableSlot(t *testing.T) (*apitest.Server, *apitest.Committee, apitest.Member) {
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").ImportCommittee(3, 2)
	return s, committee, committee.Members[1]
}

func requireCodeNotFound(s *apitest.Server, code string) {
	s.NewUser("Omar").Get("/invites/"+code).RequireError(http.StatusNotFound, "code_not_found")
}

func TestClaimCodePreviewNamesTheSlot(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	preview := apitest.Decode[api.InvitePreview](s.NewUser("Sana").Get("/invites/" + committee.IssueClaimCode(slot)))
	assert.Equal(t, "Member 3", *preview.SlotName)
}

func TestApprovedClaimAttachesTheUserToTheSlotAndItsHistory(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	committee.SetPayer(slot, committee.Admin)
	claim := s.NewUser("Sana").Join(committee.IssueClaimCode(slot))

	membership := apitest.Decode[api.Membership](committee.Admin.Post(claim.Path()+"/approve", nil))

	assert.Equal(t, slot.MembershipID, membership.ID)
	assert.Equal(t, claim.User.ID, membership.UserID.MustGet())
	assert.Equal(t, 1, membership.PaidCount)
	assert.Nil(t, membership.PayerMembershipID)
	assert.Len(t, committee.GetDetail().Memberships, 3)
}

func TestApprovedClaimConsumesTheCodeAndDeclinesOtherClaims(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	code := committee.IssueClaimCode(slot)
	approved, declined := s.NewUser("Sana").Join(code), s.NewUser("Zara").Join(code)

	committee.Admin.Post(approved.Path()+"/approve", nil).RequireSuccess()

	requireCodeNotFound(s, code)
	committee.Admin.Post(declined.Path()+"/approve", nil).RequireAlreadyHandled()
	assert.Equal(t, api.NotificationKindJoinDeclined, getLatestNotification(declined.Client).Kind)
}

func TestNewerClaimCodeReplacesTheOlderOne(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	olderCode, newerCode := committee.IssueClaimCode(slot), committee.IssueClaimCode(slot)

	requireCodeNotFound(s, olderCode)
	assert.Equal(t, newerCode, committee.GetMembership(slot).ClaimCode.Code)
}

func TestClaimCodeExpiresAfterFourteenDays(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	code := committee.IssueClaimCode(slot)

	s.AdvanceTime(14*24*time.Hour - time.Second)
	s.NewUser("Sana").Get("/invites/" + code).RequireSuccess()
	s.AdvanceTime(time.Second)
	requireCodeNotFound(s, code)
}

func TestClaimCodeNeedsANameOnlySlot(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Admin.Post(f.bilal.Path()+"/claim-code", nil).RequireRuleError("slot_linked")
}

func TestMemberCannotClaimASecondSlot(t *testing.T) {
	t.Parallel()
	_, committee, slot := newClaimableSlot(t)
	committee.Admin.Post("/memberships/join", apitest.Object{"code": committee.IssueClaimCode(slot)}).RequireRuleError("already_member")
}

func TestClaimCodeTurnsAPendingRequestIntoAClaim(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t, apitest.Object{"slotCount": 2})
	applicant := committee.RequestJoin(s.NewUser("Bilal"))
	slot := committee.AddNameOnlyMember("Bilal bhai")

	applicant.Join(committee.IssueClaimCode(slot))

	assert.Equal(t, slot.MembershipID, *committee.GetMembership(applicant).ClaimedMembershipID)
}

func TestRemovingASlotRevokesItsCodeAndClaims(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	slot := committee.AddNameOnlyMember("Ali")
	code := committee.IssueClaimCode(slot)
	claim := s.NewUser("Ali").Join(code)

	committee.Admin.Delete(slot.Path()).RequireSuccess()

	requireCodeNotFound(s, code)
	assert.Empty(t, getHome(claim.Client).PendingRequests)
}

func TestUnlinkedSlotKeepsItsPayoutRoundAndHistory(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.RecordCash(f.bilal, 1)

	slot := f.GetMembership(f.makeNameOnly(f.bilal))

	assert.True(t, slot.UserID.IsNull())
	assert.Equal(t, []int{2, 1}, []int{*slot.PayoutRound, slot.PaidCount})
	f.bilal.Get(f.Path).RequireStatus(http.StatusNotFound)
}

func TestWrongApprovalLeavesTheSlotsNameUnchanged(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	committee.ClaimSlot(slot, s.NewUser("Omar"))

	committee.Admin.Post(slot.Path()+"/unlink", apitest.Object{"reason": "Wrong person"}).RequireSuccess()

	assert.Equal(t, "Member 3", committee.GetMembership(slot).DisplayName)
}

func TestUnlinkReasonReachesActivityAndTheUser(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.Admin.Post(f.bilal.Path()+"/unlink", apitest.Object{"reason": "Wrong Bilal"}).RequireSuccess()

	assert.Equal(t, "Wrong Bilal", *f.ListActivity()[0].Payload.Reason)
	assert.Equal(t, "Wrong Bilal", *getLatestNotification(f.bilal.Client).Payload.Reason)
}

func TestApprovedClaimMovesThePhoneNumberFromTheRequestToTheSlot(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	user := s.NewUser("Sana")
	user.Patch("/me", apitest.Object{"phone": "0300 1234567"}).RequireSuccess()
	claim := user.Join(committee.IssueClaimCode(slot))

	committee.Admin.Post(claim.Path()+"/approve", nil).RequireSuccess()

	assert.Equal(t, "+923001234567", *committee.GetMembership(slot).ContactPhone)
	require.NoError(t, s.Store.Read(t.Context(), func(tx *store.Tx) error {
		removed, err := tx.GetMembership(claim.MembershipID)
		assert.Empty(t, removed.ContactPhone)
		return err
	}))
}

func TestClaimCodeOfACancelledCommitteeIsRefused(t *testing.T) {
	t.Parallel()
	s, committee, slot := newClaimableSlot(t)
	code := committee.IssueClaimCode(slot)

	committee.Cancel()

	s.NewUser("Sana").Get("/invites/" + code).RequireRuleError("not_accepting_members")
}
