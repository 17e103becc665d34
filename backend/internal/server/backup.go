package server

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"baari/internal/proof"
	"baari/internal/store"
)

// BackupResult describes a finished backup.
type BackupResult struct {
	CopiedProofCount int
	// MissingProofIDs had no file, as happens when an account is deleted during the backup.
	MissingProofIDs []string
}

// CreateBackup copies a consistent snapshot of the database of source, and the proofs that it refers
// to, into destination, which must be empty or missing. A server may be running on source. The
// database gets its final name last, so a directory that has it is a complete backup.
func CreateBackup(ctx context.Context, source, destination DataDirectory) (BackupResult, error) {
	if _, err := os.Stat(source.DatabasePath()); err != nil {
		return BackupResult{}, fmt.Errorf("DATA_DIR has no database: %w", err)
	}
	if err := createEmptyDirectory(string(destination)); err != nil {
		return BackupResult{}, err
	}
	snapshotPath := destination.DatabasePath() + ".partial"
	if err := createDatabaseFile(snapshotPath); err != nil {
		return BackupResult{}, err
	}
	proofIDs, err := store.WriteSnapshot(ctx, source.DatabasePath(), snapshotPath)
	if err != nil {
		return BackupResult{}, err
	}
	if err := proof.SyncPath(snapshotPath); err != nil {
		return BackupResult{}, err
	}
	result, err := copyProofs(ctx, source, destination, proofIDs)
	if err != nil {
		return BackupResult{}, err
	}
	if err := os.Rename(snapshotPath, destination.DatabasePath()); err != nil {
		return BackupResult{}, err
	}
	return result, proof.SyncPath(string(destination))
}

func createEmptyDirectory(path string) error {
	if err := os.MkdirAll(path, dataDirectoryMode); err != nil {
		return err
	}
	entries, err := os.ReadDir(path)
	if len(entries) > 0 {
		return fmt.Errorf("backup directory %s is not empty", path)
	}
	return err
}

func copyProofs(ctx context.Context, source, destination DataDirectory, proofIDs []string) (BackupResult, error) {
	var result BackupResult
	sourceProofs, err := proof.NewStore(source.ProofDirectory())
	if err != nil {
		return result, err
	}
	destinationProofs, err := proof.NewStore(destination.ProofDirectory())
	if err != nil {
		return result, err
	}
	for _, proofID := range proofIDs {
		if err := ctx.Err(); err != nil {
			return result, err
		}
		switch err := sourceProofs.CopyTo(destinationProofs, proofID); {
		case errors.Is(err, fs.ErrNotExist):
			result.MissingProofIDs = append(result.MissingProofIDs, proofID)
		case err != nil:
			return result, fmt.Errorf("copy proof %s: %w", proofID, err)
		default:
			result.CopiedProofCount++
		}
	}
	return result, nil
}
