CREATE TABLE notes (
  LIKE envelope,
  pin_id uuid REFERENCES pins,
  kind text NOT NULL CHECK (kind IN ('text', 'voice')),
  text text NOT NULL,
  duration_sec integer
);
CALL constrain_envelope('notes');

CREATE TABLE photos (
  LIKE envelope,
  pin_id uuid REFERENCES pins,
  note_id uuid REFERENCES notes,
  recipient_id uuid,
  width integer NOT NULL,
  height integer NOT NULL,
  taken_at timestamptz NOT NULL,
  lat double precision,
  lon double precision
);
CALL constrain_envelope('photos');

CREATE TABLE documents (
  LIKE envelope,
  folder text NOT NULL,
  name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL
);
CALL constrain_envelope('documents');
