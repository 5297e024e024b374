-- A counter row, not a sequence: a rolled-back insert must leave no gap.
CREATE TABLE order_counter (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  last_order_number integer NOT NULL DEFAULT 1000
);

INSERT INTO order_counter DEFAULT VALUES;

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_number integer NOT NULL UNIQUE,
  buyer_id uuid NOT NULL REFERENCES buyers,
  status text NOT NULL DEFAULT 'unrouted'
    CHECK (status IN ('unrouted', 'routed', 'delivered', 'archived')),
  -- Current membership only. The order's stop is the one of its buyer on this route.
  route_id uuid REFERENCES routes,
  notes text CHECK (char_length(notes) <= 2000),
  total_cents bigint NOT NULL CHECK (total_cents >= 0),
  item_count integer NOT NULL CHECK (item_count >= 1),
  version integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  routed_by uuid REFERENCES users,
  routed_at timestamptz,
  delivered_by uuid REFERENCES users,
  delivered_at timestamptz,
  archived_by uuid REFERENCES users,
  archived_at timestamptz,
  idempotency_key text,
  request_hash text,
  CHECK ((status = 'unrouted') = (route_id IS NULL)),
  CHECK ((status = 'unrouted') = (routed_at IS NULL)),
  CHECK ((status IN ('delivered', 'archived')) = (delivered_at IS NOT NULL)),
  CHECK ((status = 'archived') = (archived_at IS NOT NULL))
);

CREATE INDEX orders_archived ON orders (order_number) WHERE status = 'archived';
CREATE INDEX orders_open ON orders (status, order_number) WHERE status <> 'archived';
CREATE INDEX orders_buyer_id ON orders (buyer_id, order_number) INCLUDE (status);
CREATE INDEX orders_route_id ON orders (route_id) WHERE route_id IS NOT NULL;
CREATE UNIQUE INDEX orders_idempotency_key ON orders (created_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 200),
  product_id uuid NOT NULL REFERENCES products,
  -- Code, name, unit and price are copied from the product when the line is first saved.
  product_code text NOT NULL,
  product_name text NOT NULL,
  unit text NOT NULL,
  unit_price_cents integer NOT NULL CHECK (unit_price_cents >= 0),
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 99999),
  line_cents bigint GENERATED ALWAYS AS (quantity::bigint * unit_price_cents) STORED,
  UNIQUE (order_id, product_id)
);

CREATE INDEX order_lines_product_id ON order_lines (product_id);
