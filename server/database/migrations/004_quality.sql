CREATE TABLE mixes (
  LIKE envelope,
  name text NOT NULL,
  material text NOT NULL CHECK (material IN ('asphalt', 'soil')),
  target_density double precision NOT NULL CHECK (target_density > 0),
  mat_min_pct double precision NOT NULL,
  joint_min_pct double precision NOT NULL,
  max_pct double precision
);
CALL constrain_envelope('mixes');

CREATE TABLE shifts (
  LIKE envelope,
  day text NOT NULL,
  weather text NOT NULL,
  gauge_serial text NOT NULL,
  density_standard integer,
  moisture_standard integer,
  UNIQUE (project_id, day)
);
CALL constrain_envelope('shifts');
