package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestSubmittedProofAwaitsTheAdminsReview(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	contribution := f.SubmitPayment(f.bilal, 1)

	assert.Equal(t, api.ContributionStateSubmitted, contribution.State)
	assert.Zero(t, contribution.PaidMinor)
	assert.Equal(t, 1, getHome(f.Admin.Client).Items[0].PendingReviewCount)
	assert.Equal(t, api.NotificationKindPaymentSubmitted, getLatestNotification(f.Admin.Client).Kind)
}

func TestAdminSubmitsOnlyForNameOnlySlots(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	nameOnlyPath := f.getContributionPath(f.makeNameOnly(f.sana), 1) + "/payments"

	f.Admin.Post(f.getContributionPath(f.bilal, 1)+"/payments", apitest.NewPaymentForm(t)).RequireForbidden()
	f.bilal.Post(nameOnlyPath, apitest.NewPaymentForm(t)).RequireForbidden()
	f.Admin.Post(nameOnlyPath, apitest.NewPaymentForm(t)).RequireStatus(http.StatusCreated)
}

func TestInvalidPaymentNamesTheFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	path := f.getContributionPath(f.bilal, 1) + "/payments"
	for field, values := range map[string][]any{
		"id":          {""},
		"amountMinor": {0, 100_000_001, "19.15", "1e3", ""},
		"paidDate":    {"2026-13-01", ""},
		"method":      {"cheque"},
		"reference":   {strings.Repeat("7", 61), "\xff"},
	} {
		for _, value := range values {
			f.bilal.Post(path, apitest.NewPaymentForm(t, apitest.Object{field: value})).RequireFieldError(field)
		}
	}
	assert.Empty(t, f.GetContribution(f.bilal, 1).Payments)
	assert.Empty(t, f.server.ListProofFiles())
}

func TestSubmittedOrConfirmedContributionTakesNoPayment(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.SubmitPayment(f.bilal, 1, apitest.Object{"amountMinor": 1})
	f.RecordCash(f.sana, 1)
	for _, member := range f.Members {
		path := f.getContributionPath(member, 1)
		member.Post(path+"/payments", apitest.NewPaymentForm(t)).RequireAlreadyHandled()
		f.Admin.Post(path+"/cash-payments", apitest.NewCashPayment()).RequireAlreadyHandled()
	}
}

func TestRetriedUploadStoresOnePayment(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	first := f.SubmitPayment(f.bilal, 1)
	expectedFiles := f.server.ListProofFiles()

	assert.Equal(t, first, f.SubmitPayment(f.bilal, 1, apitest.Object{"id": first.LatestPayment.ID}))
	assert.Equal(t, expectedFiles, f.server.ListProofFiles())
}

func TestRetryAfterRejectionDoesNotResubmit(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	rejected := f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "reject")
	assert.Equal(t, api.ContributionStateRejected, f.SubmitPayment(f.bilal, 1, apitest.Object{"id": rejected.LatestPayment.ID}).State)
}

func TestPaymentIDOfAnotherTargetOrUserConflicts(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	slot := f.SetPayer(f.makeNameOnly(f.sana), f.bilal)
	form := apitest.NewPaymentForm(t, apitest.Object{"id": f.SubmitPayment(slot, 1).LatestPayment.ID})

	f.bilal.Post(f.getContributionPath(f.bilal, 1)+"/payments", form).RequireRuleError("id_conflict")
	f.Admin.Post(f.getContributionPath(slot, 1)+"/payments", form).RequireRuleError("id_conflict")
}

func TestPaymentIsAtMostTheBalance(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 1})
	path := f.getContributionPath(f.bilal, 1)

	f.bilal.Post(path+"/payments", apitest.NewPaymentForm(t)).RequireRuleError("amount_exceeds_balance")
	f.Admin.Post(path+"/cash-payments", apitest.NewCashPayment()).RequireRuleError("amount_exceeds_balance")
}

func TestPaidDateMayBeTodayEastOfUTC(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.SetTime("2027-03-01T02:00:00+05:00")
	path := f.getContributionPath(f.bilal, 1) + "/payments"

	f.bilal.Post(path, apitest.NewPaymentForm(t, apitest.Object{"paidDate": "2027-03-02"})).RequireRuleError("date_in_future")
	f.bilal.Post(path, apitest.NewPaymentForm(t, apitest.Object{"paidDate": "2027-03-01"})).RequireSuccess()
}

func TestSameImageIsFlaggedAsADuplicate(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	first, second := apitest.NewPaymentForm(t), apitest.NewPaymentForm(t)
	second.Image = first.Image
	f.bilal.Post(f.getContributionPath(f.bilal, 1)+"/payments", first).RequireSuccess()

	flagged := apitest.Decode[api.ContributionDetail](f.sana.Post(f.getContributionPath(f.sana, 2)+"/payments", second))

	assert.Equal(t, first.Fields["id"], *flagged.LatestPayment.DuplicateOfPaymentID)
	assert.True(t, flagged.Duplicate.SameImage)
	assert.Equal(t, "Bilal", flagged.Duplicate.MemberName)
	assert.Equal(t, 1, flagged.Duplicate.RoundNumber)
}

func TestSameReferenceIsFlaggedIgnoringCaseAndPadding(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	original := f.ReviewPayment(f.SubmitPayment(f.bilal, 1, apitest.Object{"reference": "TXN-4821"}), "confirm")

	flagged := f.SubmitPayment(f.sana, 1, apitest.Object{"reference": " txn-4821 "})

	assert.Equal(t, original.LatestPayment.ID, flagged.Duplicate.Payment.ID)
	assert.False(t, flagged.Duplicate.SameImage)
}

func TestEmptyRejectedAndForeignReferencesAreNoDuplicates(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	other := f.server.NewActiveCommittee()
	other.SubmitPayment(other.Members[0], 1, apitest.Object{"reference": "4821"})
	f.ReviewPayment(f.SubmitPayment(f.bilal, 1, apitest.Object{"reference": "4821"}), "reject")
	f.SubmitPayment(f.sana, 1)

	assert.Nil(t, f.SubmitPayment(f.bilal, 1, apitest.Object{"reference": "4821"}).Duplicate)
	assert.Nil(t, f.SubmitPayment(f.sana, 2).Duplicate)
}
