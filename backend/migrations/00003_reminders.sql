-- +goose Up
-- A rule skips the times before effective_at. A deleted rule stays, so that a repeated creation
-- request cannot bring it back.
CREATE TABLE reminder_rules (
    id            TEXT PRIMARY KEY,
    committee_id  TEXT NOT NULL REFERENCES committees,
    scope         TEXT NOT NULL CHECK (scope IN ('committee', 'personal')),
    owner_user_id TEXT REFERENCES users,
    offset_days   INTEGER NOT NULL CHECK (offset_days BETWEEN -7 AND 7),
    time_of_day   TEXT NOT NULL,
    enabled       INTEGER NOT NULL,
    deleted       INTEGER NOT NULL,
    created_by    TEXT NOT NULL REFERENCES users,
    effective_at  INTEGER NOT NULL,
    CHECK ((scope = 'committee') = (owner_user_id IS NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX reminder_rules_committee ON reminder_rules (committee_id) WHERE NOT deleted;
CREATE INDEX reminder_rules_owner ON reminder_rules (owner_user_id) WHERE owner_user_id IS NOT NULL;

-- source_id is a rule's id or, for the overdue notice, 'overdue:' and a contribution's id.
CREATE TABLE reminder_deliveries (
    round_id  TEXT NOT NULL REFERENCES rounds (id),
    user_id   TEXT NOT NULL REFERENCES users,
    source_id TEXT NOT NULL,
    PRIMARY KEY (round_id, user_id, source_id)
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
CREATE INDEX notifications_unread ON notifications (user_id, read_at) WHERE read_at IS NULL;

-- The job evaluates a round's reminders once check_at has passed, and then sets it to the time of
-- the round's next reminder, or to NULL. An idle run therefore reads one index entry. The triggers
-- below reset check_at to first_check_at after any change that can bring a reminder forward.
CREATE TABLE reminder_checks (
    committee_id   TEXT NOT NULL,
    round_number   INTEGER NOT NULL,
    first_check_at INTEGER NOT NULL,
    check_at       INTEGER,
    PRIMARY KEY (committee_id, round_number),
    FOREIGN KEY (committee_id, round_number) REFERENCES rounds
) STRICT, WITHOUT ROWID;
CREATE INDEX reminder_checks_due ON reminder_checks (check_at) WHERE check_at IS NOT NULL;

-- +goose StatementBegin
-- Eight days cover the earliest offset in the earliest time zone.
CREATE TRIGGER schedule_check_for_round AFTER INSERT ON rounds BEGIN
    INSERT INTO reminder_checks (committee_id, round_number, first_check_at, check_at)
    SELECT NEW.committee_id, NEW.number, first_check_at, first_check_at
    FROM (SELECT 1000 * unixepoch(NEW.due_date, '-8 days') AS first_check_at);
END;

CREATE TRIGGER reset_check_for_contribution AFTER UPDATE OF state, overdue_at ON contributions
WHEN NEW.overdue_at IS NOT OLD.overdue_at
    OR (OLD.state IN ('submitted', 'confirmed') AND NEW.state IN ('due', 'rejected', 'overdue')) BEGIN
    UPDATE reminder_checks SET check_at = first_check_at
    WHERE committee_id = NEW.committee_id AND round_number = NEW.round_number;
END;

CREATE TRIGGER reset_checks_for_slot_owner AFTER UPDATE OF user_id, payer_membership_id ON memberships
WHEN NEW.user_id IS NOT OLD.user_id OR NEW.payer_membership_id IS NOT OLD.payer_membership_id BEGIN
    UPDATE reminder_checks SET check_at = first_check_at WHERE committee_id = NEW.committee_id;
END;

CREATE TRIGGER reset_checks_for_new_rule AFTER INSERT ON reminder_rules BEGIN
    UPDATE reminder_checks SET check_at = first_check_at WHERE committee_id = NEW.committee_id;
END;

CREATE TRIGGER reset_checks_for_changed_rule AFTER UPDATE ON reminder_rules BEGIN
    UPDATE reminder_checks SET check_at = first_check_at WHERE committee_id = NEW.committee_id;
END;

CREATE TRIGGER reset_checks_for_time_zone AFTER UPDATE OF time_zone ON users
WHEN NEW.time_zone <> OLD.time_zone BEGIN
    UPDATE reminder_checks SET check_at = first_check_at
    WHERE committee_id IN (SELECT committee_id FROM memberships WHERE user_id = NEW.id AND status <> 'removed');
END;
-- +goose StatementEnd
