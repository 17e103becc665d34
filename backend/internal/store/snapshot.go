package store

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jmoiron/sqlx"
)

// WriteSnapshot copies the database at sourcePath to snapshotPath without blocking its writers or
// migrating it. It verifies the copy and returns the ids of its proofs.
func WriteSnapshot(ctx context.Context, sourcePath, snapshotPath string) (proofIDs []string, err error) {
	err = withReadOnlyDatabase(sourcePath, func(db *sqlx.DB) error {
		_, err := db.ExecContext(ctx, `VACUUM INTO ?`, snapshotPath)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("copy database %q: %w", sourcePath, err)
	}
	if err := CheckIntegrity(ctx, snapshotPath); err != nil {
		return nil, err
	}
	err = withReadOnlyDatabase(snapshotPath, func(db *sqlx.DB) error {
		return db.SelectContext(ctx, &proofIDs, `SELECT id FROM proofs`)
	})
	return proofIDs, err
}

// CheckIntegrity returns an error if the database at path is corrupt or breaks a foreign key.
func CheckIntegrity(ctx context.Context, path string) error {
	return withReadOnlyDatabase(path, func(db *sqlx.DB) error {
		var problems []string
		err := db.SelectContext(ctx, &problems, `
			SELECT integrity_check FROM pragma_integrity_check WHERE integrity_check <> 'ok'
			UNION ALL
			SELECT 'broken foreign key in table ' || "table" FROM pragma_foreign_key_check`)
		if len(problems) > 0 {
			return fmt.Errorf("database %q failed its integrity check: %q", path, problems)
		}
		return err
	})
}

func withReadOnlyDatabase(path string, operation func(*sqlx.DB) error) error {
	db, err := sqlx.Open("sqlite", "file:"+(&url.URL{Path: path}).EscapedPath()+"?mode=ro&_pragma=busy_timeout(10000)")
	if err != nil {
		return err
	}
	return errors.Join(operation(db), db.Close())
}
