-- +goose Up
CREATE TABLE reminder_rules (
    id            TEXT PRIMARY KEY,
    committee_id  TEXT NOT NULL REFERENCES committees,
    owner_user_id TEXT REFERENCES users,
    offset_days   INTEGER NOT NULL CHECK (offset_days BETWEEN -7 AND 7),
    time_of_day   TEXT NOT NULL,
    enabled       INTEGER NOT NULL,
    created_by    TEXT NOT NULL REFERENCES users,
    created_at    INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX reminder_rules_committee ON reminder_rules (committee_id, owner_user_id);

CREATE TABLE reminder_deliveries (
    user_id  TEXT NOT NULL REFERENCES users,
    round_id TEXT NOT NULL REFERENCES rounds (id),
    rule_id  TEXT NOT NULL,
    PRIMARY KEY (user_id, round_id, rule_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE notifications (
    sequence     INTEGER PRIMARY KEY,
    id           TEXT NOT NULL,
    user_id      TEXT NOT NULL REFERENCES users,
    committee_id TEXT NOT NULL REFERENCES committees,
    kind         TEXT NOT NULL,
    payload      TEXT NOT NULL,
    created_at   INTEGER NOT NULL,
    read_at      INTEGER
) STRICT;
CREATE INDEX notifications_user ON notifications (user_id);
