-- One row. A restore from backup replaces the epoch, which tells phones to start over.
CREATE TABLE sync_epoch (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- A writer holds its project's row until it commits, so `seq` rises in commit order and no pull
-- can pass a row that is still on its way. A timestamp or a sequence would not promise that.
CREATE TABLE project_counters (
  project_id uuid PRIMARY KEY REFERENCES projects,
  -- Stands for the project in cursors, which must fit in a URL.
  short_id integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  seq integer NOT NULL DEFAULT 0
);

-- Every version that is no longer current, as it was.
CREATE TABLE history (
  entity text NOT NULL,
  record_id uuid NOT NULL,
  revision uuid NOT NULL,
  project_id uuid NOT NULL REFERENCES projects,
  seq integer NOT NULL,
  audience uuid[],
  lost boolean NOT NULL,
  record json NOT NULL,
  PRIMARY KEY (entity, record_id, revision),
  UNIQUE (project_id, seq)
);

-- The columns that every table of synced records starts with.
CREATE TYPE envelope AS (
  id uuid,
  project_id uuid,
  seq integer,
  audience uuid[],
  revision uuid,
  base_revision uuid,
  created_by uuid,
  created_at timestamptz,
  updated_by uuid,
  updated_at timestamptz,
  deleted boolean
);

CREATE PROCEDURE constrain_envelope(record_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s
    ADD PRIMARY KEY (id),
    ADD UNIQUE (project_id, seq),
    ADD FOREIGN KEY (project_id, created_by) REFERENCES project_members,
    ALTER project_id SET NOT NULL,
    ALTER seq SET NOT NULL,
    ALTER revision SET NOT NULL,
    ALTER created_by SET NOT NULL,
    ALTER created_at SET NOT NULL,
    ALTER updated_by SET NOT NULL,
    ALTER updated_at SET NOT NULL,
    ALTER deleted SET NOT NULL', record_table);
END $$;
