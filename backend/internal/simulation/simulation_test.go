// Package simulation_test drives whole committee life cycles through the HTTP API with a rapid state
// machine. For a long run: go test ./internal/simulation -v -timeout 0 -rapid.checks 10000
package simulation_test

import (
	"fmt"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/rapidtest"
)

const (
	defaultLifeCycleCount = 12
	userCount             = 5
	maxSlotCount          = 4
)

func TestMain(m *testing.M) { rapidtest.RunSeeded(m, defaultLifeCycleCount) }

// machine is one committee's life cycle on a server of its own.
type machine struct {
	server      *apitest.Server
	users       []*apitest.Client
	committeeID string
	// state is the stored state after the latest request.
	state *snapshot
	// acknowledged is the model: the payments as the successful requests should have left them.
	acknowledged map[string]*modelPayment
	// payoutCounts holds the number of successful payout requests by round id.
	payoutCounts map[string]int
	// arrearsIDs are the contributions that were imported as unpaid.
	arrearsIDs []string
	// latestLocalDate is the latest date of the committee at which overdue states were evaluated.
	latestLocalDate domain.Date
	// addedRuleCount is the number of reminder rules created beside the default ones.
	addedRuleCount int
	// replayable holds the successful requests that carried a client-chosen id.
	replayable []func() *apitest.Response
	counters   map[string]int
}

type modelPayment struct {
	contributionID string
	amountMinor    int64
	status         domain.PaymentStatus
}

func TestCommitteeLifeCycles(t *testing.T) { checkLifeCycles(t, (*machine).listCommitteeActions) }

func TestLifeCyclesWithAccountChanges(t *testing.T) { checkLifeCycles(t, (*machine).listAllActions) }

func checkLifeCycles(t *testing.T, listActions func(*machine) actions) {
	counters := map[string]int{}
	rapid.Check(t, func(t *rapid.T) {
		m := newMachine(t, counters)
		if m.state.Committee.Status == domain.CommitteeDraft {
			t.Repeat(m.listDraftActions())
			m.forceStart(t)
		}
		t.Repeat(listActions(m))
		m.forceCompletion(t)
		t.Repeat(listActions(m))
		counters["life cycles ending "+string(m.state.Committee.Status)]++
	})
	for _, name := range slices.Sorted(maps.Keys(counters)) {
		t.Logf("%9d %s", counters[name], name)
	}
	assert.Positive(t, counters["life cycles ending completed"])
}

func newMachine(t *rapid.T, counters map[string]int) *machine {
	m := &machine{
		server:       apitest.NewServer(t),
		committeeID:  domain.NewID(),
		acknowledged: map[string]*modelPayment{},
		payoutCounts: map[string]int{},
		counters:     counters,
	}
	for index := range userCount {
		m.users = append(m.users, m.server.NewUser(fmt.Sprint("User ", index)))
	}
	slotCount := rapid.IntRange(2, maxSlotCount).Draw(t, "slotCount")
	terms := apitest.NewTerms(apitest.Object{
		"id":                   m.committeeID,
		"slotCount":            slotCount,
		"contributionMinor":    drawOne[int64](t, "contributionMinor", 500_005, 3, domain.MaxAmountMinor),
		"frequency":            drawOne(t, "frequency", "weekly", "fortnightly", "monthly"),
		"startDate":            drawOne(t, "startDate", "2027-01-03", "2026-12-20", "2027-01-31"),
		"timeZone":             drawOne(t, "timeZone", "Asia/Karachi", "America/Toronto", "Pacific/Kiritimati"),
		"autoConfirmRecipient": rapid.Bool().Draw(t, "autoConfirmRecipient"),
	})
	if rapid.Bool().Draw(t, "isImported") {
		m.users[0].Post("/committees/import", terms.Merge(drawImportFields(t, slotCount))).RequireSuccess()
	} else {
		m.users[0].Post("/committees", terms).RequireSuccess()
	}
	m.state = m.readSnapshot(t)
	for _, contribution := range m.state.Contributions {
		if contribution.State == domain.ContributionOverdue {
			m.arrearsIDs = append(m.arrearsIDs, contribution.ID)
		}
	}
	m.checkInvariants(t, m.state)
	return m
}

func drawImportFields(t *rapid.T, slotCount int) apitest.Object {
	currentRound := rapid.IntRange(1, slotCount).Draw(t, "currentRound")
	selfRound := rapid.IntRange(1, slotCount).Draw(t, "selfRound")
	var members, unpaid []apitest.Object
	for payoutRound := 1; payoutRound <= slotCount; payoutRound++ {
		members = append(members, apitest.Object{"displayName": "Ali", "isSelf": payoutRound == selfRound})
		for roundNumber := 1; roundNumber < currentRound; roundNumber++ {
			if roundNumber != payoutRound && rapid.Bool().Draw(t, "isUnpaid") {
				unpaid = append(unpaid, apitest.Object{"payoutRound": payoutRound, "roundNumber": roundNumber})
			}
		}
	}
	return apitest.Object{"currentRound": currentRound, "members": members, "unpaidContributions": unpaid}
}

type actions = map[string]func(*rapid.T)

func (m *machine) listDraftActions() actions {
	return actions{"join": m.joinCommittee, "approve": m.approveRequest, "changeMembership": m.changeMembership, "changeCommittee": m.changeCommittee}
}

func (m *machine) listCommitteeActions() actions {
	all := m.listDraftActions()
	maps.Copy(all, actions{
		"submit":       m.submitPayment,
		"review":       m.reviewPayment,
		"recordCash":   m.recordCash,
		"reverse":      m.reversePayment,
		"settle":       m.settleDebt,
		"collectRound": m.collectCurrentRound,
		"recordPayout": m.recordPayout,
		"acknowledge":  m.acknowledgePayout,
		"replay":       m.replayEarlierRequest,
		"jumpClock":    m.jumpClock,
	})
	return all
}

func (m *machine) listAllActions() actions {
	all := m.listCommitteeActions()
	maps.Copy(all, actions{
		"deleteAccount":      m.deleteAccount,
		"updateProfile":      m.updateProfile,
		"createReminderRule": m.createReminderRule,
		"changeReminderRule": m.changeReminderRule,
	})
	return all
}

// drawOne skips the current action if there is nothing to choose from.
func drawOne[T any](t *rapid.T, label string, values ...T) T {
	if len(values) == 0 {
		t.SkipNow()
	}
	return values[rapid.IntRange(0, len(values)-1).Draw(t, label)]
}

// drawWithBias chooses among the values that satisfy isPreferred, and sometimes among all values.
func drawWithBias[T any](t *rapid.T, label string, values []T, isPreferred func(T) bool) T {
	preferred := slices.DeleteFunc(slices.Clone(values), func(value T) bool { return !isPreferred(value) })
	if len(preferred) == 0 || drawOne(t, label+"IsArbitrary", false, false, false, true) {
		return drawOne(t, label, values...)
	}
	return drawOne(t, label, preferred...)
}
