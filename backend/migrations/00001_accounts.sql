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
CREATE INDEX sessions_expiry ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    address_hash         TEXT PRIMARY KEY,
    code_hash            TEXT NOT NULL,
    locale               TEXT NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    expires_at           INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sign_in_codes_expiry ON sign_in_codes (expires_at);

-- An event counts against the named limit of its subject until it expires.
CREATE TABLE rate_limit_events (
    name       TEXT NOT NULL,
    subject    TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX rate_limit_events_subject ON rate_limit_events (name, subject, expires_at);
CREATE INDEX rate_limit_events_expiry ON rate_limit_events (expires_at);

CREATE TABLE device_tokens (
    token      TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX device_tokens_user ON device_tokens (user_id);
