package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func registerDevice(client *apitest.Client, deviceToken string) {
	client.Put("/device-tokens", apitest.Object{"token": deviceToken, "platform": "android"}).RequireStatus(http.StatusNoContent)
}

// pushFirstReminder runs the job at the first reminder's time and returns the tokens pushed to.
func (f activeFixture) pushFirstReminder() []string {
	f.server.RunJobAt(firstReminderTime)
	var deviceTokens []string
	for _, message := range f.server.Outbox.ListMessages() {
		deviceTokens = append(deviceTokens, message.To)
	}
	return deviceTokens
}

func TestPushDeliversTheStoredNotificationOverTheDevicesSocket(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	socket := f.bilal.Subscribe("phone")
	registerDevice(f.bilal.Client, "phone")

	f.pushFirstReminder()

	assert.Equal(t, api.ServerEvent{Type: "push", Payload: &getInbox(f.bilal.Client).Items[0]}, socket.ReadEvent())
}

func TestPushGoesToTheLatestTokenOfEachSession(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	registerDevice(f.bilal.Client, "replaced")
	registerDevice(f.bilal.Client, "phone")
	registerDevice(f.server.NewSession(f.bilal.User), "tablet")

	assert.ElementsMatch(t, []string{"phone", "tablet"}, f.pushFirstReminder())
}

func TestPushStopsWhenAnotherUserRegistersTheInstallation(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	registerDevice(f.bilal.Client, "phone")

	registerDevice(f.server.NewUser("Zara"), "phone")

	assert.Empty(t, f.pushFirstReminder())
}

func TestPushStopsAtSignOut(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	registerDevice(f.bilal.Client, "phone")

	f.bilal.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Empty(t, f.pushFirstReminder())
}

func TestProfileToggleStopsPushesButNotTheInbox(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	registerDevice(f.bilal.Client, "phone")

	f.bilal.Patch("/me", apitest.Object{"notificationsEnabled": false}).RequireSuccess()

	assert.Empty(t, f.pushFirstReminder())
	assert.Len(t, listSentReminderKinds(f.bilal), 1)
}

func TestPushDoesNotReachAnotherUserWhoKnowsTheDeviceToken(t *testing.T) {
	t.Parallel()
	f := newReminderFixture(t)
	registerDevice(f.bilal.Client, "phone")
	outsider := f.server.NewUser("Zara")
	socket := outsider.Subscribe("phone")

	f.pushFirstReminder()

	requireNoPendingEvent(t, outsider, socket)
}

func TestInvalidDeviceTokenNamesTheField(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")

	user.Put("/device-tokens", apitest.Object{"token": "", "platform": "ios"}).RequireFieldError("token")
	user.Put("/device-tokens", apitest.Object{"token": strings.Repeat("x", 201), "platform": "ios"}).RequireFieldError("token")
	user.Put("/device-tokens", apitest.Object{"token": "phone", "platform": "web"}).RequireFieldError("platform")
}
