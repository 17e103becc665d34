package domain_test

import (
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/domain"
)

func newDraftAccess(slotCount int) *domain.Access {
	var roster domain.Roster
	for index := range slotCount {
		slot := &domain.Membership{ID: strconv.Itoa(index), DisplayName: strconv.Itoa(index)}
		roster.AssignSlot(slot, 1)
		roster = append(roster, slot)
	}
	roster[0].UserID, roster[0].Role = "admin", domain.RoleAdmin
	return &domain.Access{Committee: &domain.Committee{Status: domain.CommitteeDraft}, Roster: roster, Caller: roster[0]}
}

func TestShufflePermutesOnlyUnpinnedSlots(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		access := newDraftAccess(rapid.IntRange(2, domain.MaxSlotCount).Draw(t, "slotCount"))
		pinned := access.Roster.Filter(func(*domain.Membership) bool { return rapid.Bool().Draw(t, "isPinned") })
		random := rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))

		require.NoError(t, access.ShufflePayoutOrder(pinned.DisplayNames(), random))

		for index, slot := range access.Roster.InPayoutOrder() {
			require.Equal(t, index+1, slot.PayoutRound)
		}
		for _, slot := range pinned {
			require.Equal(t, slot.SlotNumber, slot.PayoutRound)
		}
	})
}

func TestShuffleDrawsEveryOrderEquallyOften(t *testing.T) {
	t.Parallel()
	random, counts := rand.New(rand.NewPCG(1, 2)), map[string]int{}
	for range 12_000 {
		access := newDraftAccess(3)
		require.NoError(t, access.ShufflePayoutOrder(nil, random))
		counts[strings.Join(access.Roster.InPayoutOrder().DisplayNames(), "")]++
	}
	assert.Len(t, counts, 6)
	for order, count := range counts {
		assert.InDelta(t, 2000, count, 150, order)
	}
}
