package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func TestProfileUpdateChangesOnlyTheFieldsSent(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	expected := apitest.Decode[api.User](user.Get("/me"))
	expected.Locale, expected.TimeZone, expected.NotificationsEnabled = "ur", "America/Toronto", false

	user.Patch("/me", apitest.Object{"locale": "ur", "timeZone": "America/Toronto", "notificationsEnabled": false}).RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[api.User](user.Get("/me")))
}

func TestProfileNameIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	for _, name := range []string{strings.Repeat("ع", 60), "Sana 👩‍👧", "O'Neil", "<b>Ali</b>", "'; DROP TABLE users; --"} {
		user.Patch("/me", apitest.Object{"displayName": " " + name + "\n"}).RequireSuccess()
		assert.Equal(t, name, apitest.Decode[api.User](user.Get("/me")).DisplayName)
	}
}

func TestInvalidProfileUpdateNamesTheFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")
	expected := user.Get("/me").Body
	for field, values := range map[string][]any{
		"displayName":          {" ", strings.Repeat("ع", 61), 7},
		"phone":                {"12"},
		"locale":               {"fr", ""},
		"timeZone":             {"Mars/Olympus", "Local", ""},
		"notificationsEnabled": {"yes"},
	} {
		for _, value := range values {
			user.Patch("/me", apitest.Object{"displayName": "Changed"}.Merge(apitest.Object{field: value})).RequireFieldError(field)
		}
	}
	assert.Equal(t, expected, user.Get("/me").Body)
}

func TestProfilePhoneIsNormalized(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")

	assert.Equal(t, new("+923001234567"), apitest.Decode[api.User](user.Patch("/me", apitest.Object{"phone": "0300-1234567"})).Phone)
}

func TestNullOrEmptyClearsTheProfilePhone(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser("Sana")

	for _, value := range []any{nil, ""} {
		user.Patch("/me", apitest.Object{"phone": "03001234567"}).RequireSuccess()

		assert.Nil(t, apitest.Decode[api.User](user.Patch("/me", apitest.Object{"phone": value})).Phone)
	}
}

func TestProfilePhoneNeverSignsAnyoneIn(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	user := s.NewUser("Sana")
	user.Patch("/me", apitest.Object{"phone": "+923001234567"}).RequireSuccess()

	session := signInWithCode(s, apitest.Object{"phone": "+923001234567"}, "+923001234567")

	assert.NotEqual(t, user.User.ID, session.User.ID)
}

func TestProfileNameAndPhoneReachTheMembership(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()

	committee.Members[0].Patch("/me", apitest.Object{"displayName": "Bilal Khan", "phone": "03001234567"}).RequireSuccess()

	membership := committee.GetDetail().Memberships[1]
	assert.Equal(t, "Bilal Khan", membership.DisplayName)
	assert.Equal(t, new("+923001234567"), membership.ContactPhone)
}
