package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/api"
	"baari/internal/apitest"
)

func (f activeFixture) postAcknowledgement(user apitest.Member, roundNumber int, received bool) *apitest.Response {
	return user.Post(f.GetRoundPath(roundNumber)+"/acknowledgement", apitest.Object{"received": received})
}

func TestOnlyTheRecipientAcknowledges(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PayOutRound(1)

	f.postAcknowledgement(f.bilal, 1, true).RequireForbidden()
}

func TestAcknowledgementNeedsThePayout(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.postAcknowledgement(f.bilal, 2, true).RequireRuleError("round_not_paid")
}

func TestNotReceivedCanBecomeReceivedButNotTheReverse(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PayOutRound(1)

	f.postAcknowledgement(f.Admin, 1, false).RequireSuccess()
	f.postAcknowledgement(f.Admin, 1, true).RequireSuccess()
	f.postAcknowledgement(f.Admin, 1, false).RequireAlreadyHandled()
}

func TestEveryMemberSeesTheAcknowledgementAndWhoGaveIt(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PayOutRound(1)

	f.postAcknowledgement(f.Admin, 1, true).RequireSuccess()

	round := apitest.Decode[api.RoundDetail](f.sana.Get(f.GetRoundPath(1)))
	assert.Equal(t, api.AcknowledgementReceived, *round.Acknowledgement)
	assert.Equal(t, "Ayesha", *round.AcknowledgedByName)
}

func TestNotReceivedDoesNotBlockTheNextPayout(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.PayOutRound(1)
	f.postAcknowledgement(f.Admin, 1, false).RequireSuccess()
	f.CollectRound(2)

	f.postPayout(2).RequireSuccess()
}
