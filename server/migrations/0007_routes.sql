CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  date date NOT NULL,
  driver_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'in_progress', 'completed')),
  start_lat double precision NOT NULL,
  start_lng double precision NOT NULL,
  optimization_failed boolean NOT NULL DEFAULT false,
  -- The estimate is stored on first completion. An open route's is computed when it is read.
  total_distance_m integer,
  total_duration_s integer,
  leg_distances_m integer[],
  geometry text,
  version integer NOT NULL DEFAULT 1,
  started_at timestamptz,
  completed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  created_by uuid NOT NULL REFERENCES users,
  idempotency_key text,
  request_hash text,
  -- The route's index among those that one request created.
  batch_index integer NOT NULL DEFAULT 0,
  CHECK ((status = 'planned') = (started_at IS NULL)),
  CHECK ((status = 'completed') = (completed_at IS NOT NULL))
);

CREATE INDEX routes_date ON routes (date);
CREATE INDEX routes_driver_id ON routes (driver_id, status);
CREATE UNIQUE INDEX routes_idempotency_key ON routes (created_by, idempotency_key, batch_index)
  WHERE idempotency_key IS NOT NULL;

CREATE DOMAIN failure_reason AS text CHECK (VALUE IN ('closed', 'refused', 'no_access', 'other'));

CREATE TABLE route_stops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  buyer_id uuid NOT NULL REFERENCES buyers,
  sequence integer NOT NULL CHECK (sequence BETWEEN 1 AND 25),
  loading_position integer NOT NULL CHECK (loading_position BETWEEN 1 AND 25),
  -- Only a failure is stored. Every other outcome follows from the stop's orders.
  failure_reason failure_reason,
  failure_note text CHECK (char_length(failure_note) <= 2000),
  failed_by uuid REFERENCES users,
  failed_at timestamptz,
  -- The buyer's details when the route was first completed.
  buyer_snapshot jsonb,
  UNIQUE (route_id, buyer_id),
  UNIQUE (route_id, sequence) DEFERRABLE INITIALLY DEFERRED,
  CHECK (num_nulls(failure_reason, failed_by, failed_at) IN (0, 3)),
  CHECK (failure_reason <> 'other' OR failure_note IS NOT NULL)
);

CREATE INDEX route_stops_failed_by ON route_stops (failed_by) WHERE failed_by IS NOT NULL;
