package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestInviteCodeIgnoresCaseSpacesAndDashes(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	user, code := s.NewUser("Bilal"), committee.InviteCode
	expected := api.InvitePreview{
		Name: "Eid Committee", Currency: "PKR", ContributionMinor: apitest.ContributionMinor, Frequency: "monthly", AdminName: "Ayesha",
	}
	for _, typed := range []string{strings.ToLower(code[:3] + " " + code[3:]), code[:3] + "-" + code[3:]} {
		assert.Equal(t, expected, apitest.Decode[api.InvitePreview](user.Get("/invites/"+url.PathEscape(typed))))
		user.Join(typed)
	}
}

func TestJoinChecksTheCodeThenMembershipThenCapacity(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	fullDraft := f.Admin.CreateCommittee(apitest.Object{"slotCount": 2})
	fullDraft.AddNameOnlyMember("Ali")
	outsider := f.server.NewUser("Omar")
	for _, testCase := range []struct {
		user      *apitest.Client
		code      string
		status    int
		errorCode api.ErrorCode
	}{
		{f.bilal.Client, "000000", http.StatusNotFound, "code_not_found"},
		{f.bilal.Client, f.InviteCode, http.StatusUnprocessableEntity, "already_member"},
		{outsider, f.InviteCode, http.StatusUnprocessableEntity, "not_accepting_members"},
		{outsider, fullDraft.InviteCode, http.StatusUnprocessableEntity, "not_accepting_members"},
	} {
		testCase.user.Get("/invites/"+testCase.code).RequireError(testCase.status, testCase.errorCode)
		testCase.user.Post("/memberships/join", apitest.Object{"code": testCase.code}).RequireError(testCase.status, testCase.errorCode)
	}
}

func TestTwentyUnknownCodesBlockAUserForAnHour(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	user := s.NewUser("Bilal")
	for range 20 {
		user.Get("/invites/000000").RequireStatus(http.StatusNotFound)
	}

	requireRateLimited(t, user.Post("/memberships/join", apitest.Object{"code": committee.InviteCode}), time.Hour)
	s.AdvanceTime(time.Hour)
	user.Join(committee.InviteCode)
}

func TestJoiningAgainWhilePendingReturnsTheSameRequest(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	user := s.NewUser("Bilal")

	first, second := committee.RequestJoin(user), committee.RequestJoin(user)

	assert.Equal(t, first.MembershipID, second.MembershipID)
	assert.Len(t, getInbox(committee.Admin.Client).Items, 1)
}

func TestPendingUserSeesOnlyTheRequest(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	applicant := committee.RequestJoin(s.NewUser("Bilal"))

	home := getHome(applicant.Client)

	assert.Empty(t, home.Items)
	assert.Equal(t, applicant.MembershipID, home.PendingRequests[0].ID)
	applicant.Get(committee.Path).RequireStatus(http.StatusNotFound)
}

func TestWithdrawnRequestCanBeMadeAgain(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	applicant := committee.RequestJoin(s.NewUser("Bilal"))

	applicant.Delete(applicant.Path()).RequireStatus(http.StatusNoContent)

	committee.Admin.Post(applicant.Path()+"/approve", nil).RequireAlreadyHandled()
	assert.NotEqual(t, applicant.MembershipID, committee.RequestJoin(applicant.Client).MembershipID)
}

func TestDeclinedUserIsNotified(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	applicant := committee.RequestJoin(s.NewUser("Bilal"))
	committee.Admin.Delete(applicant.Path()).RequireSuccess()
	assert.Equal(t, api.NotificationKindJoinDeclined, getLatestNotification(applicant.Client).Kind)
}

func TestApprovedUserSeesTheCommitteeAsAMember(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)

	member := committee.AddMember(s.NewUser("Bilal"))

	assert.Equal(t, api.RoleMember, getHome(member.Client).Items[0].Role)
	assert.Equal(t, api.NotificationKindJoinApproved, getLatestNotification(member.Client).Kind)
	committee.Admin.Post(member.Path()+"/approve", nil).RequireAlreadyHandled()
}

func TestApprovalRechecksCapacity(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t, apitest.Object{"slotCount": 2})
	applicant := committee.RequestJoin(s.NewUser("Bilal"))
	committee.AddNameOnlyMember("Ali")
	committee.Admin.Post(applicant.Path()+"/approve", nil).RequireRuleError("not_accepting_members")
}

func TestOnlyAdminsSeeCodesRequestsAndPhoneNumbers(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t, apitest.Object{"slotCount": 5})
	member, applicant := committee.AddMember(s.NewUser("Bilal")), committee.RequestJoin(s.NewUser("Omar"))
	sana := s.NewUser("Sana")
	sana.Patch("/me", apitest.Object{"phone": "0300-1234567"}).RequireSuccess()
	committee.AddMember(sana)
	claimCode := committee.IssueClaimCode(committee.AddNameOnlyMember("Ali"))

	memberView := string(member.Get(committee.Path).Body) + string(member.Get("/activity?committeeId="+committee.ID).Body)

	for _, secret := range []string{`"` + committee.InviteCode, `"` + claimCode, applicant.MembershipID, "+923001234567"} {
		assert.Contains(t, string(committee.Admin.Get(committee.Path).Body), secret)
		assert.NotContains(t, memberView, secret)
	}
}
