/** A synced record is stored as the JSON that travels. Columns are derived from it for queries. */
const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  record TEXT NOT NULL,
  project_id TEXT AS (record ->> 'projectId') STORED,
  created_at TEXT AS (record ->> 'createdAt') STORED,
  created_by TEXT AS (record ->> 'createdBy') STORED,
  deleted INTEGER AS (record ->> 'deleted') STORED`;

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
    record_id TEXT AS (record ->> 'id') STORED,
    revision TEXT AS (record ->> 'revision') STORED,
    project_id TEXT AS (record ->> 'projectId') STORED,
    updated_by TEXT AS (record ->> 'updatedBy') STORED,
    UNIQUE (record_id, revision)
  );
  CREATE INDEX history_lost ON history (updated_by) WHERE lost`;

const pins = `
  CREATE TABLE alignments (${RECORD_COLUMNS});

  CREATE TABLE pins (
    ${RECORD_COLUMNS},
    type TEXT AS (record ->> 'type') STORED,
    lat REAL AS (record ->> 'lat') STORED,
    lon REAL AS (record ->> 'lon') STORED,
    result TEXT AS (coalesce(record ->> '$.gauge.result', record ->> '$.core.result')) STORED,
    test_no INTEGER AS (record ->> '$.gauge.testNo') STORED
  );
  CREATE INDEX pins_by_place ON pins (project_id, deleted, lat, lon, result);
  CREATE INDEX pins_by_author ON pins (project_id, deleted, type, created_by, created_at);
  CREATE INDEX pins_by_test_no ON pins (project_id, deleted, test_no)`;

/** In order. A released entry is never changed: add another. */
export const migrations = [sync, pins];
