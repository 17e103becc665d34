package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
)

func TestStartNotifiesMembers(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	assert.Equal(t, api.NotificationKindCommitteeStarted, getLatestNotification(f.sana.Client).Kind)
}

func TestReversalNotifiesTheMember(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	postReversal(f.Admin, f.RecordCash(f.sana, 1)).RequireSuccess()

	assert.Equal(t, api.NotificationKindPaymentReversed, getLatestNotification(f.sana.Client).Kind)
}

func TestRejectionNotifiesTheMember(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.ReviewPayment(f.SubmitPayment(f.sana, 1), "reject")

	assert.Equal(t, api.NotificationKindPaymentRejected, getLatestNotification(f.sana.Client).Kind)
}

func TestReadyRoundNotifiesTheOtherAdmins(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PromoteMember(f.bilal)

	f.CollectRound(1)

	assert.Equal(t, api.NotificationKindRoundReady, getLatestNotification(f.bilal.Client).Kind)
}

func TestPayoutNotifiesMembers(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.PayOutRound(1)

	assert.Equal(t, api.NotificationKindPayoutRecorded, getLatestNotification(f.sana.Client).Kind)
}

func TestAcknowledgementNotifiesAdmins(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Complete()

	f.postAcknowledgement(f.sana, 3, false).RequireSuccess()

	assert.Equal(t, api.NotificationKindPayoutAcknowledged, getLatestNotification(f.Admin.Client).Kind)
}

func TestJoinRequestNotifiesAdmins(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	code := f.IssueClaimCode(f.makeNameOnly(f.sana))

	f.sana.Join(code)

	assert.Equal(t, api.NotificationKindJoinRequested, getLatestNotification(f.Admin.Client).Kind)
}
