package server

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	dataDirectoryMode = 0o700
	databaseFileMode  = 0o600
)

// DataDirectory is the directory that holds all state. A backup has the same layout.
type DataDirectory string

// DatabasePath returns the path of the SQLite file.
func (d DataDirectory) DatabasePath() string { return filepath.Join(string(d), "baari.db") }

// ProofDirectory returns the directory of the proof images.
func (d DataDirectory) ProofDirectory() string { return filepath.Join(string(d), "proofs") }

// Prepare creates the directory if it is missing. It refuses one that has proofs and no database,
// because a new database would refer to none of them and the cleanup job would delete them all.
func (d DataDirectory) Prepare() error {
	if err := os.MkdirAll(d.ProofDirectory(), dataDirectoryMode); err != nil {
		return fmt.Errorf("create data directory: %w", err)
	}
	proofEntries, err := os.ReadDir(d.ProofDirectory())
	if err != nil {
		return fmt.Errorf("list proof directory: %w", err)
	}
	if _, err := os.Stat(d.DatabasePath()); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if len(proofEntries) > 0 {
		return fmt.Errorf("%s is not empty but %s is missing: restore the database", d.ProofDirectory(), d.DatabasePath())
	}
	return createDatabaseFile(d.DatabasePath())
}

// createDatabaseFile creates an empty private file, where SQLite would create a world-readable one.
func createDatabaseFile(path string) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE, databaseFileMode)
	if err != nil {
		return err
	}
	return file.Close()
}
