package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jmoiron/sqlx"

	"baari/internal/domain"
)

// connection is a database connection with its prepared statements, keyed by SQL text.
type connection struct {
	conn       *sqlx.Conn
	statements map[string]*sqlx.Stmt
}

// Tx is an open transaction. It is valid only inside the function passed to Read or Write.
type Tx struct {
	*connection
	ctx context.Context
}

func runTransaction(ctx context.Context, pool chan *connection, begin string, operation func(*Tx) error) error {
	// Cancellation applies only to the wait for a connection, because the driver can report a
	// committed write as cancelled.
	tx := &Tx{ctx: context.WithoutCancel(ctx)}
	select {
	case tx.connection = <-pool:
	case <-ctx.Done():
		return ctx.Err()
	}
	committed := false
	defer func() {
		if !committed {
			_ = tx.exec("ROLLBACK") // Fails only if SQLite has already rolled back.
		}
		pool <- tx.connection
	}()
	if err := tx.exec(begin); err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	if err := operation(tx); err != nil {
		return err
	}
	if err := tx.exec("COMMIT"); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	committed = true
	return nil
}

// prepare compiles query once per connection. query must be constant, since it is never evicted.
func (tx *Tx) prepare(query string) (*sqlx.Stmt, error) {
	if statement, ok := tx.statements[query]; ok {
		return statement, nil
	}
	statement, err := tx.conn.PreparexContext(tx.ctx, query)
	if err != nil {
		return nil, fmt.Errorf("prepare %q: %w", query, err)
	}
	tx.statements[query] = statement
	return statement, nil
}

func (tx *Tx) exec(query string, args ...any) error {
	statement, err := tx.prepare(query)
	if err != nil {
		return err
	}
	_, err = statement.ExecContext(tx.ctx, args...)
	return err
}

// execNamed binds each :name parameter of query to the field of record with that db tag.
func (tx *Tx) execNamed(query string, record any) error {
	positionalQuery, args, err := sqlx.Named(query, record)
	if err != nil {
		return err
	}
	return tx.exec(positionalQuery, args...)
}

// getRow returns the first row of query, or domain.ErrNotFound.
func getRow[T any](tx *Tx, query string, args ...any) (T, error) {
	var row T
	statement, err := tx.prepare(query)
	if err != nil {
		return row, err
	}
	err = statement.GetContext(tx.ctx, &row, args...)
	if errors.Is(err, sql.ErrNoRows) {
		return row, domain.ErrNotFound
	}
	return row, err
}

// selectRows returns all rows of query. Without rows the slice is empty and not nil.
func selectRows[T any](tx *Tx, query string, args ...any) ([]T, error) {
	statement, err := tx.prepare(query)
	if err != nil {
		return nil, err
	}
	rows := []T{}
	err = statement.SelectContext(tx.ctx, &rows, args...)
	return rows, err
}
