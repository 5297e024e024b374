CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_code text NOT NULL CHECK (char_length(product_code) BETWEEN 1 AND 30),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  unit text NOT NULL CHECK (char_length(unit) BETWEEN 1 AND 40),
  price_cents integer NOT NULL CHECK (price_cents BETWEEN 0 AND 99999999),
  active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  revision bigint NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  request_hash text,
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_text text GENERATED ALWAYS AS (normalize_search_text(name || ' ' || product_code)) STORED
);

CREATE UNIQUE INDEX products_product_code_key ON products (lower(product_code)) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX products_idempotency_key ON products (created_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX products_revision ON products (revision);
CREATE INDEX products_name_order ON products (search_name, id) WHERE deleted_at IS NULL;
CREATE INDEX products_search_text ON products USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

CREATE TRIGGER lock_change_feed BEFORE INSERT OR UPDATE ON products
  FOR EACH STATEMENT EXECUTE FUNCTION lock_change_feed();
CREATE TRIGGER assign_revision BEFORE INSERT OR UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION assign_revision();
