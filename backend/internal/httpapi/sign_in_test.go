package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/server"
)

const sanaEmail = "sana@example.com"

func requestCode(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/code/request", apitest.Object{"email": email})
}

func verifyCode(client *apitest.Client, email, code string) *apitest.Response {
	return client.Post("/auth/code/verify", apitest.Object{"email": email, "code": code})
}

// issueCode requests a code for email and returns it.
func issueCode(s *apitest.Server, email string) string {
	requestCode(s.NewClient(), email).RequireStatus(http.StatusNoContent)
	return s.Outbox.GetSignInCode(email)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// signInWithCode signs in with address, an object with email or phone, which must normalize to recipient.
func signInWithCode(s *apitest.Server, address apitest.Object, recipient string) api.Session {
	s.AdvanceTime(time.Minute)
	s.NewClient().Post("/auth/code/request", address).RequireStatus(http.StatusNoContent)
	body := address.Merge(apitest.Object{"code": s.Outbox.GetSignInCode(recipient)})
	return apitest.Decode[api.Session](s.NewClient().Post("/auth/code/verify", body))
}

func TestFirstSignInCreatesAccountWithoutDisplayName(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	session := signInWithCode(s, apitest.Object{"email": sanaEmail, "locale": "ur"}, sanaEmail)

	client := s.NewClient()
	client.Token = session.Token
	assert.Equal(t, api.User{
		ID: session.User.ID, Address: sanaEmail, Locale: "ur", TimeZone: "Asia/Karachi", NotificationsEnabled: true, CreatedAt: s.Now(),
	}, apitest.Decode[api.User](client.Get("/me")))
}

func TestEveryNotationOfAnAddressIsOneAccount(t *testing.T) {
	t.Parallel()
	for field, notations := range map[string][]string{
		"email": {sanaEmail, " Sana@Example.COM ", "\u200esana@example.com\n"},
		"phone": {
			"+923001234567", "0300-1234567", "+92 300 1234567", "(0300) 123 4567", "00923001234567",
			"\u202a+92\u00a0300\u20111234567\u202c", "۰۳۰۰۱۲۳۴۵۶۷", "tel:+92-300-1234567",
		},
	} {
		s := apitest.NewServer(t)
		expected := signInWithCode(s, apitest.Object{field: notations[0]}, notations[0]).User
		for _, notation := range notations[1:] {
			assert.Equal(t, expected, signInWithCode(s, apitest.Object{field: notation}, notations[0]).User, notation)
		}
	}
}

func TestCodeRequestRejectsMalformedInput(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for _, testCase := range []struct {
		body  apitest.Object
		field string
	}{
		{apitest.Object{}, "email"},
		{apitest.Object{"email": sanaEmail, "phone": "03001234567"}, "email"},
		{apitest.Object{"email": "sana"}, "email"},
		{apitest.Object{"email": "sana@example.com\r\nBcc: bilal@example.com"}, "email"},
		{apitest.Object{"phone": "0300-12"}, "phone"},
		{apitest.Object{"email": sanaEmail, "locale": "fr"}, "locale"},
	} {
		s.NewClient().Post("/auth/code/request", testCase.body).RequireFieldError(testCase.field)
	}
	assert.Empty(t, s.Outbox.ListMessages())
}

func TestCodeIsAcceptedInUrduDigitsAndWithSpaces(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := []rune(strings.Map(func(digit rune) rune { return digit - '0' + '۰' }, issueCode(s, sanaEmail)))

	verifyCode(s.NewClient(), sanaEmail, string(code[:3])+" "+string(code[3:])).RequireStatus(http.StatusOK)
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := issueCode(s, sanaEmail)
	verifyCode(s.NewClient(), sanaEmail, code).RequireStatus(http.StatusOK)

	verifyCode(s.NewClient(), sanaEmail, code).RequireRuleError("invalid_code")
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	verifyCode(s.NewClient(), "bilal@example.com", issueCode(s, sanaEmail)).RequireRuleError("invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnprocessableEntity,
	} {
		s := apitest.NewServer(t)
		code := issueCode(s, sanaEmail)
		s.AdvanceTime(age)
		verifyCode(s.NewClient(), sanaEmail, code).RequireStatus(expectedStatus)
	}
}

func TestCodeIsVoidAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		s := apitest.NewServer(t)
		code := issueCode(s, sanaEmail)
		for range wrongAttemptCount {
			verifyCode(s.NewClient(), sanaEmail, getWrongCode(code)).RequireRuleError("invalid_code")
		}
		verifyCode(s.NewClient(), sanaEmail, code).RequireStatus(expectedStatus)
	}
}

func TestNewerCodeVoidsTheOlderOne(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	olderCode := issueCode(s, sanaEmail)
	newerCode := olderCode
	for newerCode == olderCode {
		s.AdvanceTime(time.Minute)
		newerCode = issueCode(s, sanaEmail)
	}

	verifyCode(s.NewClient(), sanaEmail, olderCode).RequireRuleError("invalid_code")
	verifyCode(s.NewClient(), sanaEmail, newerCode).RequireStatus(http.StatusOK)
}

func TestSignInRepliesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	knownEmail, client := s.NewUser("Ayesha").User.Address, s.NewClient()

	knownReply := verifyCode(client, knownEmail, getWrongCode(issueCode(s, knownEmail)))
	unknownReply := verifyCode(client, sanaEmail, getWrongCode(issueCode(s, sanaEmail)))

	assert.Equal(t, knownReply.String(), unknownReply.String())
}

func TestSignInMessageIsInTheRequestedLanguageWithOneCode(t *testing.T) {
	t.Parallel()
	for locale, expectedText := range map[string]string{"en": "Baari", "ur": "باری"} {
		s := apitest.NewServer(t)
		s.NewClient().Post("/auth/code/request", apitest.Object{"email": sanaEmail, "locale": locale}).RequireSuccess()
		s.NewClient().Post("/auth/code/request", apitest.Object{"phone": "03001234567", "locale": locale}).RequireSuccess()

		messages := s.Outbox.ListMessages()
		require.Len(t, messages, 2)
		for _, message := range messages {
			assert.Contains(t, message.Body, expectedText)
			assert.Len(t, regexp.MustCompile(`[0-9]{6}`).FindAllString(message.Body, -1), 1)
		}
	}
}

func TestSignInSMSFitsOneSegment(t *testing.T) {
	t.Parallel()
	for locale, segmentLength := range map[string]int{"en": 160, "ur": 70} {
		s := apitest.NewServer(t)
		s.NewClient().Post("/auth/code/request", apitest.Object{"phone": "03001234567", "locale": locale}).RequireSuccess()
		assert.LessOrEqual(t, utf8.RuneCountInString(s.Outbox.ListMessages()[0].Body), segmentLength)
	}
}

func TestPhoneSignInIsOfferedOnlyWithAnSMSSender(t *testing.T) {
	t.Parallel()
	withSMS := apitest.NewServer(t).NewClient()
	withoutSMS := apitest.NewServer(t, func(options *server.Options) { options.SMSSender = nil }).NewClient()

	assert.JSONEq(t, `{"channels": ["email", "sms"]}`, string(withSMS.Get("/auth/channels").Body))
	assert.JSONEq(t, `{"channels": ["email"]}`, string(withoutSMS.Get("/auth/channels").Body))
	withoutSMS.Post("/auth/code/request", apitest.Object{"phone": "03001234567"}).
		RequireRuleError("channel_unavailable")
}
