CREATE TABLE org_settings (
  -- The primary key can only be true, so the table holds one row.
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  organization_name text CHECK (char_length(organization_name) <= 120),
  depot_lat double precision CHECK (depot_lat BETWEEN -90 AND 90),
  depot_lng double precision CHECK (depot_lng BETWEEN -180 AND 180),
  depot_label text CHECK (char_length(depot_label) <= 120),
  currency_code text NOT NULL DEFAULT 'USD' CHECK (currency_code ~ '^[A-Z]{3}$'),
  time_zone text NOT NULL DEFAULT 'UTC',
  distance_unit text NOT NULL DEFAULT 'km' CHECK (distance_unit IN ('km', 'mi')),
  average_speed_kmh double precision NOT NULL DEFAULT 35 CHECK (average_speed_kmh > 0),
  stop_duration_min integer NOT NULL DEFAULT 8 CHECK (stop_duration_min >= 0),
  CHECK ((depot_lat IS NULL) = (depot_lng IS NULL))
);

INSERT INTO org_settings DEFAULT VALUES;
