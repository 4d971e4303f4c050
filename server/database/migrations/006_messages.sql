CREATE TABLE messages (
  LIKE envelope,
  recipient_id uuid,
  text text NOT NULL,
  photo_id uuid REFERENCES photos,
  mention_ids uuid[] NOT NULL
);
CALL constrain_envelope('messages');

CREATE TABLE alerts (
  LIKE envelope,
  kind text NOT NULL CHECK (kind IN ('qc_fail', 'new_document', 'mention', 'new_pin')),
  ref_id uuid NOT NULL,
  name text NOT NULL,
  pin_type text,
  compaction_pct double precision,
  station double precision,
  station_unit text,
  count integer NOT NULL,
  CHECK (audience IS NOT NULL)
);
CALL constrain_envelope('alerts');
