package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

// newReminderRuleBody describes a personal rule for 18:30 on the day before the due date.
func newReminderRuleBody(committee *apitest.Committee, overrides ...apitest.Object) apitest.Object {
	return apitest.Object{
		"id": domain.NewID(), "committeeId": committee.ID, "scope": "personal", "offsetDays": -1, "timeOfDay": "18:30",
	}.Merge(overrides...)
}

func createReminderRule(member apitest.Member, committee *apitest.Committee, overrides ...apitest.Object) api.ReminderRule {
	return apitest.Decode[api.ReminderRule](member.Post("/reminder-rules", newReminderRuleBody(committee, overrides...)))
}

func listReminderRules(member apitest.Member, committee *apitest.Committee) []api.ReminderRule {
	return apitest.Decode[api.ReminderRuleList](member.Get("/reminder-rules?committeeId=" + committee.ID)).Items
}

func TestNewCommitteeHasThreeDefaultReminderRules(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()

	rules := listReminderRules(committee.Admin, committee)

	require.Len(t, rules, 3)
	for index, offsetDays := range []int{-2, 0, 1} {
		assert.Equal(t, api.ReminderRule{
			ID: rules[index].ID, CommitteeID: committee.ID, Scope: "committee", OffsetDays: offsetDays, TimeOfDay: "09:00", Enabled: true,
			OwnerUserID: nullable.NewNullNullable[string](),
		}, rules[index])
	}
}

func TestPersonalReminderRuleIsHiddenFromOthers(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()

	rule := createReminderRule(committee.Members[0], committee)

	assert.Contains(t, listReminderRules(committee.Members[0], committee), rule)
	assert.NotContains(t, listReminderRules(committee.Admin, committee), rule)
	committee.Admin.Patch("/reminder-rules/"+rule.ID, apitest.Object{"enabled": false}).RequireStatus(http.StatusNotFound)
	committee.Admin.Delete("/reminder-rules/" + rule.ID).RequireStatus(http.StatusNotFound)
}

func TestReminderRuleUpdateChangesOnlyTheFieldsSent(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	expected := createReminderRule(committee.Admin, committee)
	expected.OffsetDays = 0

	committee.Admin.Patch("/reminder-rules/"+expected.ID, apitest.Object{"offsetDays": 0}).RequireSuccess()

	assert.Contains(t, listReminderRules(committee.Admin, committee), expected)
}

func TestInvalidReminderRuleNamesTheField(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	for field, values := range map[string][]any{
		"id":         {"1"},
		"scope":      {"global"},
		"offsetDays": {-8, 8, 1.5, nil},
		"timeOfDay":  {"24:00", "9:00", "09:60", "09:00:00"},
	} {
		for _, value := range values {
			committee.Admin.Post("/reminder-rules", newReminderRuleBody(committee, apitest.Object{field: value})).RequireFieldError(field)
		}
	}
	rulePath := "/reminder-rules/" + listReminderRules(committee.Admin, committee)[0].ID
	committee.Admin.Patch(rulePath, apitest.Object{"offsetDays": 8}).RequireFieldError("offsetDays")
}

func TestRepeatedCreationDoesNotRestoreADeletedReminderRule(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	expected := listReminderRules(committee.Admin, committee)
	ruleID := createReminderRule(committee.Admin, committee).ID
	committee.Admin.Delete("/reminder-rules/" + ruleID).RequireSuccess()

	createReminderRule(committee.Admin, committee, apitest.Object{"id": ruleID})

	assert.Equal(t, expected, listReminderRules(committee.Admin, committee))
}

func TestReminderRuleIDOfAnotherUserOrCommitteeConflicts(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	usedID := apitest.Object{"id": createReminderRule(committee.Admin, committee).ID}

	committee.Members[0].Post("/reminder-rules", newReminderRuleBody(committee, usedID)).
		RequireRuleError("id_conflict")
	committee.Admin.Post("/reminder-rules", newReminderRuleBody(committee.Admin.CreateCommittee(), usedID)).
		RequireRuleError("id_conflict")
}

func TestOwnerHasAtMostFifteenReminderRulesPerCommittee(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	for scope, freeCount := range map[string]int{"personal": 15, "committee": 12} {
		for range freeCount {
			createReminderRule(committee.Admin, committee, apitest.Object{"scope": scope})
		}
		committee.Admin.Post("/reminder-rules", newReminderRuleBody(committee, apitest.Object{"scope": scope})).
			RequireRuleError("limit_exceeded")
	}
}

func TestReminderRulesOfAClosedCommitteeAreReadOnly(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	admin := committee.Admin
	committee.Cancel()
	rulePath := "/reminder-rules/" + listReminderRules(admin, committee)[0].ID

	admin.Post("/reminder-rules", newReminderRuleBody(committee)).RequireRuleError("committee_closed")
	admin.Patch(rulePath, apitest.Object{"enabled": false}).RequireRuleError("committee_closed")
	admin.Delete(rulePath).RequireRuleError("committee_closed")
}

func TestReminderRuleListRefusesAMalformedCommitteeID(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewUser("Ayesha").Get("/reminder-rules?committeeId=7").RequireFieldError("committeeId")
}
