package demo

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/dev/receipt"
	"baari/dev/standin"
	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/server"
	"baari/internal/store"
)

func TestSeedFillsAnEmptyDatabaseOnce(t *testing.T) {
	t.Parallel()
	// Just after midnight at a month's end, counting months back clamps the due dates the most.
	now, err := time.Parse(time.RFC3339, "2027-05-30T00:05:00+05:00")
	require.NoError(t, err)
	clock := &standin.Clock{}
	clock.Set(now)
	app, err := server.New(t.Context(), server.Options{ProofDirectory: t.TempDir(), Logger: slog.Default(), Now: clock.Now})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, app.Close()) })
	// Full-size receipts are slow under the race detector.
	encodeSmallImage := func(receipt.Receipt) ([]byte, error) { return apitest.NewJPEG(t, 1), nil }

	require.NoError(t, seedWithEncoder(t.Context(), app, clock, encodeSmallImage))
	require.NoError(t, Seed(t.Context(), app, clock))

	var organiser domain.User
	require.NoError(t, app.Store.Read(t.Context(), func(tx *store.Tx) (err error) {
		organiser, err = tx.GetUserByAddress("ayesha@example.com")
		return err
	}))
	list, err := app.Service.ListCommittees(t.Context(), organiser.ID)
	require.NoError(t, err)
	counts := map[domain.CommitteeStatus]int{}
	for _, summary := range list.Items {
		counts[summary.Status]++
	}
	assert.Equal(t, map[domain.CommitteeStatus]int{"active": 4, "draft": 1, "completed": 1, "cancelled": 1}, counts)
}
