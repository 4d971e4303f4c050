CREATE TABLE alignments (
  LIKE envelope,
  unit text NOT NULL CHECK (unit IN ('ft', 'm')),
  vertices json NOT NULL,
  CHECK (id = project_id)
);
CALL constrain_envelope('alignments');

-- A test is in its pin's row, as the two are always written and read together.
-- Densities are in pcf, and depths and thicknesses in inches.
CREATE TABLE pins (
  LIKE envelope,
  type text NOT NULL CHECK (type IN ('poi', 'photo', 'gauge', 'core')),
  title text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  station double precision,
  "offset" double precision,
  station_unit text CHECK (station_unit IN ('ft', 'm')),

  compaction_pct double precision,
  result text CHECK (result IN ('pass', 'fail')),
  spec_min_pct double precision,
  spec_max_pct double precision,
  mix_id uuid,
  mix_name text,
  lot text,
  lift text,
  area text CHECK (area IN ('mat', 'joint')),
  retest_of uuid,
  CONSTRAINT test_is_whole CHECK (
    type NOT IN ('gauge', 'core') OR num_nulls(spec_min_pct, mix_name, lot, lift, area) = 0
  ),

  test_no integer,
  material text CHECK (material IN ('asphalt', 'soil')),
  rolling_check boolean,
  depth_in double precision,
  wet_density double precision,
  moisture_pct double precision,
  dry_density double precision,
  target_density double precision CHECK (target_density > 0),
  CONSTRAINT gauge_is_whole CHECK (
    type <> 'gauge' OR num_nulls(
      test_no, rolling_check, wet_density, moisture_pct, dry_density, target_density,
      compaction_pct, result
    ) = 0
  ),

  core_id text,
  thickness double precision,
  bulk_sg double precision,
  max_sg double precision CHECK (bulk_sg < max_sg),
  air_voids_pct double precision,
  lab_status text CHECK (lab_status IN ('field', 'sent', 'received')),
  CONSTRAINT core_is_whole CHECK (type <> 'core' OR num_nulls(core_id, lab_status) = 0)
);
CALL constrain_envelope('pins');
ALTER TABLE pins ADD FOREIGN KEY (retest_of) REFERENCES pins;
