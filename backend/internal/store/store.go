// Package store holds all SQL. Queries are methods of Tx and run inside Store.Read or Store.Write.
package store

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"runtime"

	"github.com/jmoiron/sqlx"
	"github.com/pressly/goose/v3"
	_ "modernc.org/sqlite" // Registers the sqlite driver.

	"baari/migrations"
)

// pragmas are part of the data source name, so that every connection applies them.
var pragmas = url.Values{"_pragma": {
	"busy_timeout(10000)",
	"journal_mode(WAL)",
	"synchronous(FULL)",
	"foreign_keys(ON)",
	"secure_delete(FAST)",
	"temp_store(MEMORY)",
	// Mapped pages bypass the page cache, whose one mutex all connections of this driver share.
	"mmap_size(2000000000)",
}}

// Store is a SQLite database with one write connection and a pool of read connections.
type Store struct {
	db          *sqlx.DB
	connections []*connection
	writePool   chan *connection
	readPool    chan *connection
}

// Open opens or creates the database file at path and applies pending migrations. An empty path
// opens a private in-memory database, whose single connection serves reads and writes.
func Open(ctx context.Context, path string) (*Store, error) {
	location, readerCount := ":memory:", 0
	if path != "" {
		location, readerCount = (&url.URL{Path: path}).EscapedPath(), runtime.GOMAXPROCS(0)
	}
	db, err := sqlx.Open("sqlite", "file:"+location+"?"+pragmas.Encode())
	if err != nil {
		return nil, fmt.Errorf("open database %q: %w", path, err)
	}
	store := &Store{db: db}
	if err := store.initialize(ctx, readerCount); err != nil {
		return nil, errors.Join(fmt.Errorf("open database %q: %w", path, err), store.Close())
	}
	return store, nil
}

func (s *Store) initialize(ctx context.Context, readerCount int) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, s.db.DB, migrations.Files)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	if s.writePool, err = s.openPool(ctx, 1); err != nil {
		return err
	}
	if readerCount == 0 {
		s.readPool = s.writePool
		return nil
	}
	s.readPool, err = s.openPool(ctx, readerCount)
	return err
}

// openPool reserves size connections. A channel serves its receivers in FIFO order, which
// database/sql does not, so a job that writes in batches cannot starve requests.
func (s *Store) openPool(ctx context.Context, size int) (chan *connection, error) {
	pool := make(chan *connection, size)
	for range size {
		conn, err := s.db.Connx(ctx)
		if err != nil {
			return nil, err
		}
		pooled := &connection{conn: conn, statements: map[string]*sqlx.Stmt{}}
		s.connections = append(s.connections, pooled)
		pool <- pooled
	}
	return pool, nil
}

// Read runs operation on a consistent snapshot. Transactions must not be nested.
func (s *Store) Read(ctx context.Context, operation func(*Tx) error) error {
	return runTransaction(ctx, s.readPool, "BEGIN", operation)
}

// Write runs operation on the write connection. It commits durably if operation returns nil and
// rolls back otherwise. Transactions must not be nested.
func (s *Store) Write(ctx context.Context, operation func(*Tx) error) error {
	return runTransaction(ctx, s.writePool, "BEGIN IMMEDIATE", operation)
}

// Close closes the database. No transaction may be running.
func (s *Store) Close() error {
	var err error
	for _, pooled := range s.connections {
		// SQLite keeps a connection open until all its statements are finalized.
		for _, statement := range pooled.statements {
			err = errors.Join(err, statement.Close())
		}
		err = errors.Join(err, pooled.conn.Close())
	}
	return errors.Join(err, s.db.Close())
}
