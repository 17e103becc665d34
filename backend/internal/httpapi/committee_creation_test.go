package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestNewCommitteeIsADraftWhoseCreatorHoldsTheFirstSlot(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t, apitest.Object{"slotCount": 5})

	detail, creator := committee.GetDetail(), committee.GetMembership(committee.Admin)

	assert.Equal(t, api.CommitteeStatusDraft, detail.Status)
	assert.Zero(t, detail.CurrentRound)
	assert.EqualValues(t, 5_000_000, detail.PotMinor)
	assert.True(t, detail.AutoConfirmRecipient)
	assert.Regexp(t, `^[A-HJKMNP-Z2-9]{6}$`, *detail.InviteCode)
	assert.Equal(t, api.RoleAdmin, creator.Role)
	assert.Equal(t, []int{1, 1}, []int{*creator.SlotNumber, *creator.PayoutRound})
}

func TestPotMayExceedTheAmountLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Ayesha")
	for potMinor, terms := range map[int64]apitest.Object{
		500_000_000:   {"contributionMinor": 25_000_000, "slotCount": 20},
		5_000_000_000: {"contributionMinor": 100_000_000, "slotCount": 50},
	} {
		assert.Equal(t, potMinor, user.CreateCommittee(terms).GetDetail().PotMinor)
	}
}

func TestInvalidTermsNameTheFieldAndCreateNothing(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Ayesha")
	for field, values := range map[string][]any{
		"id":                  {"7", nil},
		"name":                {" ab ", strings.Repeat("ع", 61), "a\x00bc", "two\nlines"},
		"currency":            {"Rs", "ABC"},
		"contributionMinor":   {0, -5, 100_000_001, 19.15, "100"},
		"frequency":           {"daily"},
		"startDate":           {"2027-02-29", "10/01/2027", "2027-01-10T00:00:00Z", "9999-12-31"},
		"graceDays":           {-1, 15, nil},
		"slotCount":           {1, 51},
		"timeZone":            {"", "Local", "PKT", "../etc/passwd"},
		"paymentInstructions": {strings.Repeat("x", 301)},
	} {
		for _, value := range values {
			user.Post("/committees", apitest.NewTerms(apitest.Object{field: value})).RequireFieldError(field)
		}
	}
	assert.Empty(t, getHome(user).Items)
}

func TestRepeatedCreationReturnsTheCurrentCommittee(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	committee.Admin.Patch(committee.Path, apitest.Object{"name": "Renamed"}).RequireSuccess()

	replayed := apitest.Decode[api.CommitteeDetail](committee.Admin.Post("/committees", apitest.NewTerms(apitest.Object{"id": committee.ID})))

	assert.Equal(t, "Renamed", replayed.Name)
	assert.Len(t, getHome(committee.Admin.Client).Items, 1)
}

func TestCommitteeIDOfAnotherUserConflicts(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	s.NewUser("Bilal").Post("/committees", apitest.NewTerms(apitest.Object{"id": committee.ID})).RequireRuleError("id_conflict")
}

func TestCreatingAndJoiningNeedADisplayName(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	user := s.NewUser("")
	user.Post("/committees", apitest.NewTerms()).RequireRuleError("profile_incomplete")
	user.Post("/memberships/join", apitest.Object{"code": committee.InviteCode}).RequireRuleError("profile_incomplete")
}

func TestStartNeedsEverySlotFilled(t *testing.T) {
	t.Parallel()
	s, committee := newDraft(t)
	committee.AddNameOnlyMember("Ali")
	committee.RequestJoin(s.NewUser("Bilal"))

	committee.Admin.Post(committee.Path+"/start", nil).RequireRuleError("slots_unfilled")

	assert.Equal(t, api.CommitteeStatusDraft, committee.GetDetail().Status)
}

func TestStartComputesEveryDueDateFromTheStartDate(t *testing.T) {
	t.Parallel()
	detail := newActiveFixture(t, apitest.Object{"startDate": "2027-01-31"}).GetDetail()

	assert.Equal(t, 1, detail.CurrentRound)
	assert.Equal(t, []string{"2027-01-31", "2027-02-28", "2027-03-31"}, mapItems(detail.Rounds, func(r api.Round) string { return r.DueDate }))
}

func TestRepeatedStartIsAlreadyHandled(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Admin.Post(f.Path+"/start", nil).RequireAlreadyHandled()
}

func TestStartAndCancelDeclinePendingRequests(t *testing.T) {
	t.Parallel()
	for _, action := range []string{"/start", "/cancel"} {
		s, committee := newDraft(t, apitest.Object{"slotCount": 2})
		applicant := committee.RequestJoin(s.NewUser("Bilal"))
		committee.AddNameOnlyMember("Ali")

		detail := apitest.Decode[api.CommitteeDetail](committee.Admin.Post(committee.Path+action, nil))

		assert.Len(t, detail.Memberships, 2)
		assert.Empty(t, getHome(applicant.Client).PendingRequests)
		assert.Equal(t, api.NotificationKindJoinDeclined, getLatestNotification(applicant.Client).Kind)
	}
}
