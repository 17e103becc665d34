package server_test

import (
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/apitest"
	"baari/internal/server"
	"baari/internal/store"
)

// restoreBackup starts a server on a copy of backup.
func restoreBackup(t *testing.T, backup server.DataDirectory) *apitest.Server {
	restored := server.DataDirectory(t.TempDir())
	require.NoError(t, os.CopyFS(string(restored), os.DirFS(string(backup))))
	s := apitest.NewServer(t, func(options *server.Options) {
		options.DatabasePath, options.ProofDirectory = restored.DatabasePath(), restored.ProofDirectory()
	})
	require.NoError(t, store.CheckIntegrity(t.Context(), restored.DatabasePath()))
	return s
}

func TestRestoredBackupServesTheSameDataAndSessions(t *testing.T) {
	t.Parallel()
	s, backup := apitest.NewServer(t, apitest.OnDisk), server.DataDirectory(filepath.Join(t.TempDir(), "backup #1?"))
	committee := s.NewActiveCommittee()
	proofPath := "/proofs/" + *committee.SubmitPayment(committee.Members[0], 1).LatestPayment.ProofID

	result, err := server.CreateBackup(t.Context(), s.DataDirectory, backup)

	require.NoError(t, err)
	assert.Equal(t, server.BackupResult{CopiedProofCount: 1}, result)
	restoredAdmin := restoreBackup(t, backup).NewClient()
	restoredAdmin.Token = committee.Admin.Token
	for _, path := range []string{committee.Path, committee.GetRoundPath(1), proofPath, proofPath + "?size=thumbnail"} {
		assert.Equal(t, committee.Admin.Get(path).Body, restoredAdmin.Get(path).RequireSuccess().Body, path)
	}
}

func TestBackupDuringUploadsHasEveryProofThatItsDatabaseNames(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	committee := s.NewUser("Ayesha").CreateCommittee()
	var acknowledgedCount atomic.Int64
	var uploads sync.WaitGroup
	defer uploads.Wait()

	for range 3 {
		uploads.Go(func() {
			for range 10 {
				form := apitest.Form{Fields: apitest.Object{"committeeId": committee.ID}, Image: apitest.NewJPEG(t, 1)}
				committee.Admin.Post("/proofs", form).RequireSuccess()
				acknowledgedCount.Add(1)
			}
		})
		minimumCount := int(acknowledgedCount.Load())
		result, err := server.CreateBackup(t.Context(), s.DataDirectory, server.DataDirectory(t.TempDir()))

		require.NoError(t, err)
		assert.Empty(t, result.MissingProofIDs)
		assert.GreaterOrEqual(t, result.CopiedProofCount, minimumCount)
	}
}

func TestBackupNeverOverwritesADirectory(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)

	_, err := server.CreateBackup(t.Context(), s.DataDirectory, s.DataDirectory)

	require.ErrorContains(t, err, "is not empty")
}

func TestBackupOfADirectoryWithoutADatabaseFails(t *testing.T) {
	t.Parallel()
	_, err := server.CreateBackup(t.Context(), server.DataDirectory(t.TempDir()), server.DataDirectory(t.TempDir()))

	require.ErrorContains(t, err, "DATA_DIR has no database")
}
