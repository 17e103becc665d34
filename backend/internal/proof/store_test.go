package proof

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"math/rand/v2"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const proofID = "ab000000-0000-4000-8000-000000000000"

func newTestStore(t *testing.T) *Store {
	store, err := NewStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func saveImage(t *testing.T, store *Store, data []byte) error {
	return store.Save(t.Context(), proofID, bytes.NewReader(data), func(Metadata) error { return nil })
}

func listFileNames(t *testing.T, store *Store) []string {
	paths, err := fs.Glob(os.DirFS(store.directory), "*/*")
	require.NoError(t, err)
	return paths
}

func isNeverReferenced(string) (bool, error) { return false, nil }

func TestFilesAreCompleteBeforeTheCommit(t *testing.T) {
	store, data := newTestStore(t), newJPEG(t, newMarkedImage(32, 16))
	expectedErr := errors.New("commit was called")

	err := store.Save(t.Context(), proofID, bytes.NewReader(data), func(metadata Metadata) error {
		assert.Equal(t, Metadata{ContentType: "image/jpeg", SHA256: fmt.Sprintf("%x", sha256.Sum256(data))}, metadata)
		assert.Equal(t, []string{"ab/" + proofID, "ab/" + proofID + ".thumbnail"}, listFileNames(t, store))
		return expectedErr
	})

	require.ErrorIs(t, err, expectedErr)
}

func TestRemoveOrphansKeepsAProofUntilItsCommitReturns(t *testing.T) {
	store := newTestStore(t)
	require.NoError(t, store.Save(t.Context(), proofID, bytes.NewReader(newJPEG(t, newMarkedImage(32, 16))), func(Metadata) error {
		return store.RemoveOrphans(isNeverReferenced)
	}))
	assert.Len(t, listFileNames(t, store), 2)

	require.NoError(t, store.RemoveOrphans(isNeverReferenced))
	assert.Empty(t, listFileNames(t, store))
}

func TestRemoveOrphansKeepsFilesWhenTheLookupFails(t *testing.T) {
	store := newTestStore(t)
	require.NoError(t, saveImage(t, store, newJPEG(t, newMarkedImage(32, 16))))

	require.ErrorIs(t, store.RemoveOrphans(func(string) (bool, error) { return false, assert.AnError }), assert.AnError)

	assert.Len(t, listFileNames(t, store), 2)
}

func TestFailedThumbnailWriteRemovesTheImage(t *testing.T) {
	store := newTestStore(t)
	require.NoError(t, os.MkdirAll(store.getPath(proofID, Thumbnail)+temporarySuffix, directoryMode))

	require.ErrorIs(t, saveImage(t, store, newJPEG(t, newMarkedImage(32, 16))), ErrStorage)

	assert.NoFileExists(t, store.getPath(proofID, Full))
}

func TestEndlessUploadIsRefusedAtTheSizeLimit(t *testing.T) {
	require.ErrorIs(t, newTestStore(t).Save(t.Context(), proofID, rand.NewChaCha8([32]byte{}), nil), ErrTooLarge)
}
