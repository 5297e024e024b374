-- An import calls these six times a row. Their results are the same as before,
-- so stored columns and indexes stay valid.

-- PL/pgSQL starts faster than an SQL function that cannot be inlined, and ASCII
-- text has nothing to decompose.
CREATE OR REPLACE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
  IF octet_length(input) = char_length(input) THEN
    RETURN lower(input);
  END IF;
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, NFKD)));
END $$;

-- STRICT prevents inlining. A null phone still gives null.
ALTER FUNCTION get_phone_suffix CALLED ON NULL INPUT;
