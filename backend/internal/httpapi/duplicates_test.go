package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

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
