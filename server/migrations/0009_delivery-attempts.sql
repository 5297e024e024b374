-- One row per order that a completed route returned to unrouted. The order is
-- copied, so that editing or deleting it later does not rewrite the past route.
CREATE TABLE delivery_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stop_id uuid NOT NULL REFERENCES route_stops,
  order_id uuid REFERENCES orders ON DELETE SET NULL,
  order_number integer NOT NULL,
  order_notes text,
  item_count integer NOT NULL,
  -- [{productId, productCode, productName, unit, quantity}], as loaded.
  lines jsonb NOT NULL,
  -- Null when the stop was not attempted. The user and time are then those of the completion.
  failure_reason failure_reason,
  failure_note text,
  attempted_by uuid NOT NULL REFERENCES users,
  attempted_at timestamptz NOT NULL,
  returned_at timestamptz NOT NULL,
  UNIQUE (stop_id, order_number)
);

CREATE INDEX delivery_attempts_order_id ON delivery_attempts (order_id);
