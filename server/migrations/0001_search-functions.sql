CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case and accents as the app does. Decomposing first covers the accented
-- letters that unaccent has no rule for. The dictionary is named so that the
-- function is immutable and can be used in generated columns.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN lower(public.unaccent('public.unaccent'::regdictionary, normalize(input, NFKD)));

-- Escapes after normalizing, which turns the full-width percent
-- sign and underscore into LIKE wildcards.
CREATE FUNCTION escape_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(normalize_search_text(input), '([\\%_])', '\\\1', 'g');

-- The last nine digits of a phone number are the same with and without its
-- country code or trunk prefix. Null when the text has no digits.
CREATE FUNCTION get_phone_suffix(phone text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN nullif(right(regexp_replace(phone, '\D', '', 'g'), 9), '');
