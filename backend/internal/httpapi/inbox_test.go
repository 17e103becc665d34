package httpapi_test

import (
	"errors"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/store"
)

func getInbox(client *apitest.Client) api.NotificationList {
	return apitest.Decode[api.NotificationList](client.Get("/notifications"))
}

func TestInboxIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()
	require.NoError(t, s.Store.Write(t.Context(), func(tx *store.Tx) (err error) {
		for index := range domain.PageSize + 1 {
			err = errors.Join(err, tx.InsertNotification(domain.Notification{
				ID: strconv.Itoa(index), UserID: committee.Admin.User.ID, CommitteeID: committee.ID,
				Kind: domain.NotificationRoundReady, Payload: domain.EventPayload{Currency: "PKR"}, CreatedAt: 1,
			}))
		}
		return err
	}))

	firstPage := getInbox(committee.Admin.Client)
	lastPage := apitest.Decode[api.NotificationList](committee.Admin.Get("/notifications?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, domain.PageSize+1, firstPage.UnreadCount)
	assert.Equal(t, strconv.Itoa(domain.PageSize), firstPage.Items[0].ID)
	assert.Equal(t, "0", lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMarkReadWithIDsMarksOnlyThose(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewActiveCommittee().Members[0].Client
	before := getInbox(member)

	response := member.Post("/notifications/read", apitest.Object{"ids": []string{before.Items[0].ID}})

	assert.Equal(t, before.UnreadCount-1, apitest.Decode[api.UnreadCount](response).UnreadCount)
	assert.Equal(t, s.Now(), getInbox(member).Items[0].ReadAt.MustGet())
	assert.True(t, getInbox(member).Items[1].ReadAt.IsNull())
}

func TestMarkReadWithoutABodyMarksAll(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewActiveCommittee().Members[0].Client

	member.Post("/notifications/read", nil).RequireSuccess()

	assert.Zero(t, getInbox(member).UnreadCount)
}

func TestMarkReadLeavesOtherUsersNotifications(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	expected := getInbox(committee.Members[0].Client)

	committee.Admin.Post("/notifications/read", apitest.Object{"ids": []string{expected.Items[0].ID}}).RequireSuccess()

	assert.Equal(t, expected, getInbox(committee.Members[0].Client))
}
