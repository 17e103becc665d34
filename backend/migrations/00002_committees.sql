-- +goose Up
CREATE TABLE committees (
    id                     TEXT PRIMARY KEY,
    name                   TEXT NOT NULL,
    currency               TEXT NOT NULL CHECK (length(currency) = 3),
    contribution_minor     INTEGER NOT NULL CHECK (contribution_minor BETWEEN 1 AND 100000000),
    frequency              TEXT NOT NULL CHECK (frequency IN ('weekly', 'fortnightly', 'monthly')),
    start_date             TEXT NOT NULL,
    grace_days             INTEGER NOT NULL CHECK (grace_days BETWEEN 0 AND 14),
    slot_count             INTEGER NOT NULL CHECK (slot_count BETWEEN 2 AND 50),
    time_zone              TEXT NOT NULL,
    auto_confirm_recipient INTEGER NOT NULL,
    status                 TEXT NOT NULL CHECK (status IN ('draft', 'active', 'completed', 'cancelled')),
    current_round          INTEGER NOT NULL CHECK (current_round BETWEEN 0 AND slot_count),
    onboarded              INTEGER NOT NULL,
    invite_code            TEXT NOT NULL UNIQUE,
    created_by             TEXT NOT NULL REFERENCES users,
    created_at             INTEGER NOT NULL,
    payment_instructions   TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- owned_since is when user_id or payer_membership_id was last set.
CREATE TABLE memberships (
    committee_id          TEXT NOT NULL REFERENCES committees,
    id                    TEXT NOT NULL UNIQUE,
    user_id               TEXT REFERENCES users,
    display_name          TEXT NOT NULL,
    role                  TEXT NOT NULL CHECK (role IN ('admin', 'member')),
    status                TEXT NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
    slot_number           INTEGER CHECK (slot_number BETWEEN 1 AND 50),
    payout_round          INTEGER CHECK (payout_round BETWEEN 1 AND 50),
    payer_membership_id   TEXT REFERENCES memberships (id),
    claimed_membership_id TEXT REFERENCES memberships (id),
    contact_phone         TEXT NOT NULL,
    added_by              TEXT REFERENCES users,
    joined_at             INTEGER NOT NULL,
    owned_since           INTEGER,
    PRIMARY KEY (committee_id, id),
    UNIQUE (committee_id, slot_number),
    UNIQUE (committee_id, payout_round),
    CHECK (status = 'active' OR (slot_number IS NULL AND payout_round IS NULL)),
    CHECK (role = 'member' OR (user_id IS NOT NULL AND status = 'active')),
    CHECK (user_id IS NULL OR payer_membership_id IS NULL)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX memberships_user ON memberships (user_id, committee_id) WHERE status <> 'removed';
CREATE INDEX memberships_owner ON memberships (ifnull(payer_membership_id, id), slot_number, payout_round);
CREATE INDEX memberships_status ON memberships (committee_id, status, role);

CREATE TABLE claim_codes (
    code          TEXT PRIMARY KEY,
    committee_id  TEXT NOT NULL,
    membership_id TEXT NOT NULL,
    expires_at    INTEGER NOT NULL,
    UNIQUE (committee_id, membership_id),
    FOREIGN KEY (committee_id, membership_id) REFERENCES memberships
) STRICT, WITHOUT ROWID;

CREATE TABLE proofs (
    id           TEXT PRIMARY KEY,
    committee_id TEXT NOT NULL REFERENCES committees,
    uploaded_by  TEXT NOT NULL REFERENCES users,
    content_type TEXT NOT NULL CHECK (content_type IN ('image/jpeg', 'image/png')),
    digest       TEXT NOT NULL,
    created_at   INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX proofs_digest ON proofs (committee_id, digest);

CREATE TABLE rounds (
    committee_id            TEXT NOT NULL REFERENCES committees,
    number                  INTEGER NOT NULL CHECK (number BETWEEN 1 AND 50),
    id                      TEXT NOT NULL UNIQUE,
    due_date                TEXT NOT NULL,
    recipient_membership_id TEXT NOT NULL UNIQUE,
    payout_status           TEXT NOT NULL CHECK (payout_status IN ('open', 'ready', 'paid')),
    onboarded               INTEGER NOT NULL,
    paid_out_date           TEXT NOT NULL,
    payout_proof_id         TEXT REFERENCES proofs ON DELETE SET NULL,
    acknowledgement         TEXT NOT NULL CHECK (acknowledgement IN ('', 'received', 'not_received')),
    acknowledged_by_name    TEXT NOT NULL,
    PRIMARY KEY (committee_id, number),
    FOREIGN KEY (committee_id, recipient_membership_id) REFERENCES memberships,
    CHECK ((payout_status = 'paid') = (onboarded OR paid_out_date <> '')),
    CHECK (acknowledgement = '' OR payout_status = 'paid')
) STRICT, WITHOUT ROWID;
CREATE INDEX rounds_proof ON rounds (payout_proof_id) WHERE payout_proof_id IS NOT NULL;

-- The primary key clusters a round's and a committee's rows, so each is read by one range scan.
-- overdue_at is the end of the grace period, or NULL for a row that never becomes overdue.
-- owed_since is when the row was created or last left the states submitted and confirmed.
CREATE TABLE contributions (
    committee_id      TEXT NOT NULL,
    round_number      INTEGER NOT NULL,
    slot_number       INTEGER NOT NULL,
    state             TEXT NOT NULL CHECK (state IN ('due', 'submitted', 'confirmed', 'rejected', 'overdue')),
    amount_minor      INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 100000000),
    paid_minor        INTEGER NOT NULL CHECK (paid_minor BETWEEN 0 AND amount_minor),
    auto_confirmed    INTEGER NOT NULL,
    overdue_at        INTEGER,
    id                TEXT NOT NULL UNIQUE,
    round_id          TEXT NOT NULL REFERENCES rounds (id),
    membership_id     TEXT NOT NULL,
    due_date          TEXT NOT NULL,
    updated_at        INTEGER NOT NULL,
    latest_payment_id TEXT REFERENCES payments (id),
    owed_since        INTEGER NOT NULL,
    PRIMARY KEY (committee_id, round_number, slot_number),
    FOREIGN KEY (committee_id, round_number) REFERENCES rounds,
    FOREIGN KEY (committee_id, membership_id) REFERENCES memberships,
    CHECK ((state = 'confirmed') = (paid_minor = amount_minor))
) STRICT, WITHOUT ROWID;
CREATE INDEX contributions_state ON contributions (committee_id, state, overdue_at);
-- SQLite uses a partial index only for a query that repeats its WHERE clause literally.
CREATE INDEX contributions_unpaid ON contributions (membership_id, round_number, state)
    WHERE state IN ('due', 'rejected', 'overdue');
CREATE INDEX contributions_deadline ON contributions (overdue_at)
    WHERE state IN ('due', 'rejected') AND overdue_at IS NOT NULL;

-- sequence orders a contribution's payments independently of the clock.
CREATE TABLE payments (
    sequence                INTEGER PRIMARY KEY,
    id                      TEXT NOT NULL UNIQUE,
    committee_id            TEXT NOT NULL REFERENCES committees,
    contribution_id         TEXT NOT NULL REFERENCES contributions (id),
    status                  TEXT NOT NULL CHECK (status IN ('submitted', 'confirmed', 'rejected', 'reversed')),
    amount_minor            INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 100000000),
    paid_date               TEXT NOT NULL,
    method                  TEXT NOT NULL CHECK (method IN ('cash', 'bank', 'wallet')),
    reference               TEXT NOT NULL,
    reference_key           TEXT,
    proof_id                TEXT REFERENCES proofs ON DELETE SET NULL,
    reject_reason           TEXT NOT NULL,
    reviewed_by             TEXT REFERENCES users,
    reviewed_by_name        TEXT NOT NULL,
    reversed_by_name        TEXT NOT NULL,
    recorded_by_admin       INTEGER NOT NULL,
    self_confirmed          INTEGER NOT NULL,
    duplicate_of_payment_id TEXT REFERENCES payments (id),
    creditor_membership_id  TEXT,
    settled_at              INTEGER,
    created_by              TEXT NOT NULL REFERENCES users,
    created_at              INTEGER NOT NULL,
    FOREIGN KEY (committee_id, creditor_membership_id) REFERENCES memberships,
    CHECK ((status = 'submitted') = (reviewed_by IS NULL)),
    CHECK ((status IN ('rejected', 'reversed')) = (reject_reason <> '')),
    CHECK (settled_at IS NULL OR creditor_membership_id IS NOT NULL)
) STRICT;
CREATE INDEX payments_contribution ON payments (contribution_id);
CREATE UNIQUE INDEX payments_submitted ON payments (contribution_id) WHERE status = 'submitted';
CREATE INDEX payments_proof ON payments (proof_id) WHERE proof_id IS NOT NULL;
CREATE INDEX payments_reference ON payments (committee_id, reference_key) WHERE reference_key IS NOT NULL;
CREATE INDEX payments_cover ON payments (committee_id) WHERE creditor_membership_id IS NOT NULL;

CREATE TABLE activity_entries (
    sequence      INTEGER PRIMARY KEY,
    id            TEXT NOT NULL,
    committee_id  TEXT NOT NULL REFERENCES committees,
    actor_user_id TEXT NOT NULL REFERENCES users,
    kind          TEXT NOT NULL,
    payload       TEXT NOT NULL,
    created_at    INTEGER NOT NULL
) STRICT;
CREATE INDEX activity_entries_committee ON activity_entries (committee_id);
