package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestDraftUpdateChangesOnlyTheFieldsSent(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	expected := committee.GetDetail()
	expected.Frequency, expected.GraceDays, expected.AutoConfirmRecipient = "weekly", 0, false

	committee.Admin.Patch(committee.Path, apitest.Object{"frequency": "weekly", "graceDays": 0, "autoConfirmRecipient": false}).RequireSuccess()

	assert.Equal(t, expected, committee.GetDetail())
}

func TestDraftTimeZoneCanBeChanged(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)

	committee.Admin.Patch(committee.Path, apitest.Object{"timeZone": "Asia/Dubai"}).RequireSuccess()

	assert.Equal(t, "Asia/Dubai", committee.GetDetail().TimeZone)
}

func TestStartLocksTheTerms(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	expected := f.GetDetail()
	for field, value := range (apitest.Object{
		"currency": "USD", "contributionMinor": 5, "frequency": "weekly",
		"startDate": "2027-02-01", "slotCount": 4, "timeZone": "Asia/Dubai", "autoConfirmRecipient": false,
	}) {
		f.Admin.Patch(f.Path, apitest.Object{"name": "Renamed", field: value}).RequireRuleError("field_locked")
	}
	assert.Equal(t, expected, f.GetDetail())
}

func TestNameAndGraceDaysStayEditableAndNotifyMembers(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.Admin.Patch(f.Path, apitest.Object{"name": "Renamed", "graceDays": 5, "slotCount": 3}).RequireSuccess()

	notification := getLatestNotification(f.bilal.Client)
	assert.Equal(t, api.NotificationKindTermsChanged, notification.Kind)
	assert.Equal(t, []string{"name", "graceDays"}, *notification.Payload.ChangedFields)
}

func TestChangedPaymentInstructionsReachMembers(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	const instructions = "JazzCash\n0300 1234567"

	f.Admin.Patch(f.Path, apitest.Object{"paymentInstructions": instructions}).RequireSuccess()

	assert.Equal(t, api.NotificationKindPaymentInstructionsChanged, getLatestNotification(f.bilal.Client).Kind)
	assert.Equal(t, instructions, listContributions(f.bilal, "payable")[0].PaymentInstructions)
}

func TestUpdateWithoutAChangeRecordsNoActivity(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	committee.Admin.Patch(committee.Path, apitest.Object{"name": " Eid Committee "}).RequireSuccess()
	assert.Len(t, committee.ListActivity(), 1)
}

func TestSlotCountCannotDropBelowTheActiveCount(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	committee.AddNameOnlyMember("Ali")
	committee.AddNameOnlyMember("Omar")
	committee.Admin.Patch(committee.Path, apitest.Object{"slotCount": 2}).RequireRuleError("slot_count_too_low")
}

func TestLoweringSlotCountClosesGapsInBothNumberings(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t, apitest.Object{"slotCount": 5})
	removed, kept := committee.AddNameOnlyMember("Ali"), committee.AddNameOnlyMember("Omar")
	committee.Admin.Delete(removed.Path()).RequireSuccess()
	committee.Admin.Patch(committee.Admin.Path(), apitest.Object{"payoutRound": 5}).RequireSuccess()

	committee.Admin.Patch(committee.Path, apitest.Object{"slotCount": 2}).RequireSuccess()

	assert.Equal(t, 2, *committee.GetMembership(kept).SlotNumber)
	assert.Equal(t, []int{2, 1}, listPayoutRounds(committee))
}
