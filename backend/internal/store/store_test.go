package store

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/domain"
)

func openTestStore(t *testing.T) *Store {
	// The characters ? and # have a meaning in the URI that names the file.
	database, err := Open(t.Context(), filepath.Join(t.TempDir(), "baari #1?.db"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close()) })
	return database
}

func TestWriteConnectionIsDurableAndChecksForeignKeys(t *testing.T) {
	t.Parallel()
	require.NoError(t, openTestStore(t).Write(t.Context(), func(tx *Tx) error {
		for pragma, expected := range map[string]string{"journal_mode": "wal", "synchronous": "2", "foreign_keys": "1"} {
			value, err := getRow[string](tx, "PRAGMA "+pragma)
			require.NoError(t, err)
			assert.Equal(t, expected, value, pragma)
		}
		return nil
	}))
}

func TestPanicRollsBackAndReleasesTheWriteConnection(t *testing.T) {
	t.Parallel()
	database := openTestStore(t)

	assert.Panics(t, func() {
		_ = database.Write(t.Context(), func(tx *Tx) error {
			require.NoError(t, tx.InsertUser(domain.NewUser("sana@example.com", domain.LocaleEnglish, 1)))
			panic("failure in a use case")
		})
	})

	require.NoError(t, database.Write(t.Context(), func(tx *Tx) error {
		isEmpty, err := tx.IsEmpty()
		assert.True(t, isEmpty)
		return err
	}))
}
