package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
)

func TestActivityListsEveryActionNewestFirst(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.ReviewPayment(f.SubmitPayment(f.bilal, 1), "confirm")
	f.PayOutRound(1)

	entries := mapItems(f.ListActivity(), func(entry api.ActivityEntry) string { return *entry.Payload.ActorName + " " + string(entry.Kind) })

	assert.Equal(t, []string{
		"Ayesha payout_recorded", "Ayesha cash_recorded", "Ayesha payment_confirmed", "Bilal payment_submitted",
		"Ayesha committee_started", "Ayesha member_joined", "Ayesha member_joined", "Ayesha committee_created",
	}, entries)
}

func TestActivityPagesAreUnaffectedByNewerEntries(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	for index := range domain.PageSize {
		committee.Admin.Patch(committee.Path, apitest.Object{"name": fmt.Sprint("Name ", index)}).RequireSuccess()
	}
	path := "/activity?committeeId=" + committee.ID
	firstPage := apitest.Decode[api.ActivityList](committee.Admin.Get(path))
	committee.AddNameOnlyMember("Ali")

	lastPage := apitest.Decode[api.ActivityList](committee.Admin.Get(path + "&cursor=" + *firstPage.NextCursor))

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, api.ActivityKindCommitteeCreated, lastPage.Items[0].Kind)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMalformedActivityCursorIsRefused(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t)
	committee.Admin.Get("/activity?committeeId=" + committee.ID + "&cursor=next").RequireFieldError("cursor")
}

func TestActivityIdentifiesTheActorsMembership(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.RecordCash(f.bilal, 1)
	assert.Equal(t, f.Admin.MembershipID, *f.ListActivity()[0].Payload.ActorMembershipID)
}
