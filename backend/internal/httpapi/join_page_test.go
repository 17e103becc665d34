package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/internal/apitest"
)

func TestJoinPageShowsTheNormalizedCodeAndOpensTheApp(t *testing.T) {
	t.Parallel()
	page := string(apitest.NewServer(t).NewClient().Get("/join/k7m-4qx").RequireSuccess().Body)

	assert.Contains(t, page, ">K7M4QX<")
	assert.Contains(t, page, `href="baari://join/K7M4QX"`)
}

func TestJoinPageIsTheSameForKnownAndUnknownCodes(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	knownCode := s.NewUser("Ayesha").CreateCommittee().InviteCode

	knownPage, unknownPage := s.NewClient().Get("/join/"+knownCode), s.NewClient().Get("/join/OOOOOO")

	assert.Equal(t, string(knownPage.Body), strings.ReplaceAll(string(unknownPage.Body), "OOOOOO", knownCode))
}

func TestJoinPageDoesNotEchoAMalformedCode(t *testing.T) {
	t.Parallel()
	page := string(apitest.NewServer(t).NewClient().Get("/join/%3Cscript%3E").Body)

	assert.Contains(t, page, "This link is incomplete")
	assert.NotContains(t, strings.ToLower(page), "<script")
	assert.NotContains(t, page, "baari://")
}
