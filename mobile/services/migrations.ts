/**
 * A synced record is stored as the JSON that travels, and columns are derived from it for queries.
 * A version that is replaced moves to the history.
 */
function recordTable(table: string, entity: string, ownColumns?: string): string {
  return `
    CREATE TABLE ${table} (
      id TEXT PRIMARY KEY NOT NULL,
      record TEXT NOT NULL,
      project_id TEXT AS (record ->> 'projectId') STORED,
      created_at TEXT AS (record ->> 'createdAt') STORED,
      created_by TEXT AS (record ->> 'createdBy') STORED,
      deleted INTEGER AS (record ->> 'deleted') STORED
      ${ownColumns ? `, ${ownColumns}` : ""}
    );
    CREATE TRIGGER ${table}_history AFTER UPDATE OF record ON ${table}
    WHEN old.record ->> 'revision' <> new.record ->> 'revision'
    BEGIN
      INSERT INTO history (entity, record) VALUES ('${entity}', old.record) ON CONFLICT DO NOTHING;
    END`;
}

const sync = `
  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE drafts (route_key TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
  CREATE TABLE people (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL);
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    record TEXT NOT NULL,
    removed INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    resent INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    server_record TEXT,
    entity_id TEXT AS (payload ->> 'id') STORED,
    project_id TEXT AS (payload ->> 'projectId') STORED
  );
  CREATE INDEX outbox_by_record ON outbox (entity_id);

  CREATE TABLE history (
    entity TEXT NOT NULL,
    record TEXT NOT NULL,
    lost INTEGER NOT NULL DEFAULT 0,
    settled INTEGER NOT NULL DEFAULT 0,
    record_id TEXT AS (record ->> 'id') STORED,
    revision TEXT AS (record ->> 'revision') STORED,
    project_id TEXT AS (record ->> 'projectId') STORED,
    updated_by TEXT AS (record ->> 'updatedBy') STORED,
    UNIQUE (record_id, revision)
  );
  CREATE INDEX history_lost ON history (updated_by) WHERE lost`;

const pinColumns = `
  type TEXT AS (record ->> 'type') STORED,
  lat REAL AS (record ->> 'lat') STORED,
  lon REAL AS (record ->> 'lon') STORED,
  result TEXT AS (
    iif(rolling_check, NULL, coalesce(record ->> '$.gauge.result', record ->> '$.core.result'))
  ) STORED,
  test_no INTEGER AS (record ->> '$.gauge.testNo') STORED,
  is_test INTEGER AS (type IN ('gauge', 'core')) STORED,
  rolling_check INTEGER AS (coalesce(record ->> '$.gauge.rollingCheck', 0)) STORED,
  lot TEXT AS (coalesce(record ->> '$.gauge.lot', record ->> '$.core.lot')) STORED,
  lift TEXT AS (coalesce(record ->> '$.gauge.lift', record ->> '$.core.lift')) STORED,
  retest_of TEXT AS (coalesce(record ->> '$.gauge.retestOf', record ->> '$.core.retestOf')) STORED`;

const pins = `
  ${recordTable("alignments", "alignment")};

  ${recordTable("pins", "pin", pinColumns)};
  CREATE INDEX pins_by_place ON pins (project_id, deleted, lat, lon, result);
  CREATE INDEX pins_by_author ON pins (project_id, deleted, type, created_by, created_at);
  CREATE INDEX pins_by_test_no ON pins (project_id, deleted, test_no);
  CREATE INDEX pins_by_time ON pins (project_id, deleted, created_at);
  CREATE INDEX pins_by_lot ON pins (project_id, deleted, lot, created_at) WHERE lot <> '';
  CREATE INDEX pins_by_lift ON pins (project_id, deleted, lift, created_at) WHERE lift <> '';
  CREATE INDEX pins_failed ON pins (project_id, deleted, created_at) WHERE result = 'fail';
  CREATE INDEX pins_awaiting_lab ON pins (project_id, deleted, created_at)
    WHERE type = 'core' AND result IS NULL;
  CREATE INDEX pins_by_retest ON pins (retest_of) WHERE retest_of IS NOT NULL;

  ${recordTable("mixes", "mix")};
  ${recordTable("shifts", "shift")}`;

const photoColumns = `
  pin_id TEXT AS (record ->> 'pinId') STORED,
  note_id TEXT AS (record ->> 'noteId') STORED,
  taken_at TEXT AS (record ->> 'takenAt') STORED`;

const media = `
  ${recordTable("notes", "note", "pin_id TEXT AS (record ->> 'pinId') STORED")};
  CREATE INDEX notes_by_time ON notes (project_id, deleted, created_at);
  CREATE INDEX notes_by_pin ON notes (pin_id);

  ${recordTable("photos", "photo", photoColumns)};
  CREATE INDEX photos_by_time ON photos (project_id, deleted, taken_at);
  CREATE INDEX photos_by_pin ON photos (pin_id);
  CREATE INDEX photos_by_note ON photos (note_id);

  ${recordTable("documents", "document", "keep_offline INTEGER NOT NULL DEFAULT 0")};

  CREATE TABLE uploads (
    path TEXT PRIMARY KEY NOT NULL,
    mime TEXT NOT NULL,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    resent INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );

  CREATE VIEW unsent (id, project_id, last_error) AS
    SELECT entity_id, project_id, last_error FROM outbox
    UNION ALL SELECT record_id, project_id, last_error FROM uploads`;

const messageColumns = `
  announced INTEGER NOT NULL DEFAULT 0,
  -- Set at a restore, which makes the read marks meaningless.
  was_read INTEGER NOT NULL DEFAULT 0,
  recipient_id TEXT AS (record ->> 'recipientId') STORED,
  -- Empty for the channel. For a direct thread, its two people's ids in order.
  thread TEXT AS (coalesce(min(created_by, recipient_id) || max(created_by, recipient_id), '')) STORED,
  -- The server's order, with unsent messages last.
  position INTEGER AS (coalesce(record ->> 'seq', 1 << 40)) STORED`;

const alertColumns = `
  announced INTEGER NOT NULL DEFAULT 0,
  is_read INTEGER NOT NULL DEFAULT 0,
  -- Null until the user has been told, and 'due' until the server knows that.
  receipt TEXT CHECK (receipt IN ('due', 'sent')),
  kind TEXT AS (record ->> 'kind') STORED,
  is_routine INTEGER AS (kind = 'new_pin') STORED`;

const messages = `
  ${recordTable("messages", "message", messageColumns)};
  CREATE INDEX messages_in_order ON messages (project_id, thread, position);
  CREATE INDEX messages_unannounced ON messages (created_at) WHERE announced = 0;

  CREATE TABLE read_marks (
    project_id TEXT NOT NULL,
    thread TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (project_id, thread)
  );

  ${recordTable("alerts", "alert", alertColumns)};
  CREATE INDEX alerts_by_time ON alerts (is_routine, created_at);
  CREATE INDEX alerts_unread ON alerts (is_routine, created_at) WHERE is_read = 0;
  CREATE INDEX alerts_unannounced ON alerts (created_at) WHERE announced = 0;
  CREATE INDEX alerts_receipt_due ON alerts (kind) WHERE receipt = 'due'`;

/** In order. A released entry is never changed: add another. */
export const migrations = [sync, pins, media, messages];
