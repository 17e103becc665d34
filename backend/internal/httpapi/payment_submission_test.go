package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
	require.Len(t, expectedFiles, filesPerProof)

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

func TestPaidDateIsAcceptedFromMidnightAtUTCPlus14(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	path, body := f.getContributionPath(f.bilal, 1)+"/cash-payments", apitest.NewCashPayment(apitest.Object{"paidDate": "2027-01-02"})

	f.server.SetTime("2027-01-01T23:59:59+14:00")
	f.Admin.Post(path, body).RequireRuleError("date_in_future")
	f.server.SetTime("2027-01-02T00:00:00+14:00")
	f.Admin.Post(path, body).RequireSuccess()
}

func TestFormAmountMayHaveUrduOrArabicDigits(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	for index, amount := range []string{"۵۰۰۰", "٥٠٠٠"} {
		submitted := f.SubmitPayment(f.Members[index], 1, apitest.Object{"amountMinor": amount})

		assert.EqualValues(t, 5000, submitted.LatestPayment.AmountMinor)
	}
}
