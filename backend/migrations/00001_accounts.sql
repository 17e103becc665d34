-- Columns named *_at hold Unix time in milliseconds. Columns named *_date hold YYYY-MM-DD.

-- +goose Up
-- Account deletion erases a row's data and keeps the row, because the history refers to its id.
CREATE TABLE users (
    id                    TEXT PRIMARY KEY,
    address               TEXT UNIQUE,
    display_name          TEXT NOT NULL,
    phone                 TEXT NOT NULL,
    locale                TEXT NOT NULL CHECK (locale IN ('en', 'ur')),
    time_zone             TEXT NOT NULL,
    notifications_enabled INTEGER NOT NULL,
    created_at            INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
    id         TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    address              TEXT PRIMARY KEY,
    code_hash            BLOB NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    expires_at           INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE device_tokens (
    token      TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX device_tokens_user ON device_tokens (user_id);
