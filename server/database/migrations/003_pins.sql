CREATE TABLE alignments (
  LIKE envelope,
  unit text NOT NULL CHECK (unit IN ('ft', 'm')),
  vertices json NOT NULL,
  CHECK (id = project_id)
);
CALL constrain_envelope('alignments');

CREATE TABLE pins (
  LIKE envelope,
  type text NOT NULL CHECK (type IN ('poi', 'photo', 'gauge', 'core')),
  title text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  station double precision,
  "offset" double precision,
  station_unit text CHECK (station_unit IN ('ft', 'm'))
);
CALL constrain_envelope('pins');

-- Densities are in pcf, and depths and thicknesses in inches.
CREATE TABLE gauge_readings (
  pin_id uuid PRIMARY KEY REFERENCES pins,
  test_no integer NOT NULL,
  material text CHECK (material IN ('asphalt', 'soil')),
  rolling_check boolean NOT NULL,
  depth_in double precision,
  wet_density double precision NOT NULL,
  moisture_pct double precision NOT NULL,
  dry_density double precision NOT NULL,
  target_density double precision NOT NULL CHECK (target_density > 0),
  compaction_pct double precision NOT NULL,
  spec_min_pct double precision NOT NULL,
  spec_max_pct double precision,
  mix_id uuid,
  mix_name text NOT NULL,
  lot text NOT NULL,
  lift text NOT NULL,
  area text NOT NULL CHECK (area IN ('mat', 'joint')),
  retest_of uuid REFERENCES pins,
  result text NOT NULL CHECK (result IN ('pass', 'fail'))
);

CREATE TABLE core_samples (
  pin_id uuid PRIMARY KEY REFERENCES pins,
  core_id text NOT NULL,
  thickness double precision,
  bulk_sg double precision,
  max_sg double precision CHECK (bulk_sg < max_sg),
  air_voids_pct double precision,
  compaction_pct double precision,
  spec_min_pct double precision NOT NULL,
  spec_max_pct double precision,
  mix_id uuid,
  mix_name text NOT NULL,
  lot text NOT NULL,
  lift text NOT NULL,
  area text NOT NULL CHECK (area IN ('mat', 'joint')),
  retest_of uuid REFERENCES pins,
  lab_status text NOT NULL CHECK (lab_status IN ('field', 'sent', 'received')),
  result text CHECK (result IN ('pass', 'fail'))
);
