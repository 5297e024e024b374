CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  date date NOT NULL,
  driver_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'in_progress', 'completed')),
  start_lat double precision NOT NULL,
  start_lng double precision NOT NULL,
  total_distance_m integer,
  total_duration_s integer,
  geometry text,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  created_by uuid NOT NULL REFERENCES users,
  idempotency_key text,
  request_hash text
);

CREATE INDEX routes_date ON routes (date);
CREATE UNIQUE INDEX routes_idempotency_key ON routes (created_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

CREATE TABLE route_stops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  buyer_id uuid NOT NULL REFERENCES buyers,
  sequence integer NOT NULL CHECK (sequence BETWEEN 1 AND 25),
  loading_position integer NOT NULL CHECK (loading_position BETWEEN 1 AND 25),
  UNIQUE (route_id, buyer_id),
  UNIQUE (route_id, sequence) DEFERRABLE INITIALLY DEFERRED
);
