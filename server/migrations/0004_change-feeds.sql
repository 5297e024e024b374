-- A table with a change feed numbers its rows' changes from this sequence.
-- Its index on revision is not unique: changing a unique column would make every
-- update wait for the orders being saved, which hold FOR KEY SHARE locks.
CREATE SEQUENCE change_revision;

-- Writers of one table queue on this lock until they commit, so revisions
-- become visible in increasing order and a feed reader never skips one.
CREATE FUNCTION lock_change_feed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(TG_RELID::bigint);
  RETURN NULL;
END $$;

CREATE FUNCTION assign_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := nextval('change_revision');
  NEW.updated_at := clock_timestamp();
  RETURN NEW;
END $$;
