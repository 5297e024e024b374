CREATE TABLE buyers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  buyer_code text CHECK (char_length(buyer_code) BETWEEN 1 AND 30),
  contact_name text CHECK (char_length(contact_name) <= 120),
  phone text CHECK (char_length(phone) <= 40),
  address text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 200),
  city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 80),
  notes text CHECK (char_length(notes) <= 2000),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  -- Null for coordinates that were typed or imported.
  location_accuracy_m double precision
    CHECK (location_accuracy_m > 0 AND location_accuracy_m <= 50),
  location_captured_at timestamptz,
  location_captured_by uuid REFERENCES users,
  -- The capture's time on the phone's own clock. It identifies a retried capture.
  location_device_time timestamptz,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  revision bigint NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  request_hash text,
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_text text GENERATED ALWAYS AS (
    normalize_search_text(
      name || ' ' || coalesce(contact_name, '') || ' ' || city || ' ' || coalesce(buyer_code, '')
    )
  ) STORED,
  option_search_text text GENERATED ALWAYS AS (
    normalize_search_text(name || ' ' || address || ' ' || city || ' ' || coalesce(buyer_code, ''))
  ) STORED,
  phone_digits text GENERATED ALWAYS AS (regexp_replace(phone, '\D', '', 'g')) STORED,
  CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE UNIQUE INDEX buyers_buyer_code_key ON buyers (lower(buyer_code)) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX buyers_idempotency_key ON buyers (created_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX buyers_revision ON buyers (revision);
CREATE INDEX buyers_name_order ON buyers (search_name, id) WHERE deleted_at IS NULL;
CREATE INDEX buyers_without_location ON buyers (search_name, id) WHERE deleted_at IS NULL AND lat IS NULL;
CREATE INDEX buyers_city ON buyers (normalize_search_text(city));
CREATE INDEX buyers_phone_suffix ON buyers (get_phone_suffix(phone));
CREATE INDEX buyers_search_name ON buyers USING gin (search_name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX buyers_search_text ON buyers USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX buyers_option_search_text ON buyers USING gin (option_search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX buyers_phone_digits ON buyers USING gin (phone_digits gin_trgm_ops) WITH (fastupdate = off);

CREATE TRIGGER lock_change_feed BEFORE INSERT OR UPDATE ON buyers
  FOR EACH STATEMENT EXECUTE FUNCTION lock_change_feed();
CREATE TRIGGER assign_revision BEFORE INSERT OR UPDATE ON buyers
  FOR EACH ROW EXECUTE FUNCTION assign_revision();

-- The feed carries the name of whoever set a location, so renaming that user
-- is a change to those buyers.
CREATE FUNCTION revise_located_buyers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock('buyers'::regclass::oid::bigint);
  UPDATE buyers SET revision = revision WHERE location_captured_by = NEW.id AND deleted_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER revise_located_buyers AFTER UPDATE OF display_name ON users
  FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name)
  EXECUTE FUNCTION revise_located_buyers();
