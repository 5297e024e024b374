-- The distinct words of each searched table. A typo is compared with these, which
-- are far fewer than the rows that contain them. A word stays when its last row
-- changes: it remains a candidate spelling, and matches no row. The tables are
-- separate so that each change feed's lock covers one.
CREATE TABLE buyer_words (word text COLLATE "C" PRIMARY KEY);
CREATE TABLE product_words (word text COLLATE "C" PRIMARY KEY);

-- Returns a word such as coca-cola whole and in parts. Digits are trimmed, so that
-- each code does not add a word. The length limit fits an index entry.
CREATE FUNCTION list_search_words(input text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  WITH words AS (
    SELECT DISTINCT left(btrim(string_to_table(input, ' '), '0123456789#.,"()'), 100) AS word
  )
  SELECT word FROM words
  UNION
  SELECT regexp_split_to_table(word, '[^[:alpha:]]+') FROM words WHERE word ~ '[^[:alpha:]]'
$$;

CREATE FUNCTION add_buyer_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO buyer_words
  SELECT list_search_words(string_agg(search_text || ' ' || option_search_text, ' ')) FROM written_rows
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE FUNCTION add_product_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO product_words
  SELECT list_search_words(string_agg(search_text, ' ')) FROM written_rows
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_words AFTER INSERT ON buyers
  REFERENCING NEW TABLE AS written_rows EXECUTE FUNCTION add_buyer_words();
CREATE TRIGGER add_updated_words AFTER UPDATE ON buyers
  REFERENCING NEW TABLE AS written_rows EXECUTE FUNCTION add_buyer_words();
CREATE TRIGGER add_inserted_words AFTER INSERT ON products
  REFERENCING NEW TABLE AS written_rows EXECUTE FUNCTION add_product_words();
CREATE TRIGGER add_updated_words AFTER UPDATE ON products
  REFERENCING NEW TABLE AS written_rows EXECUTE FUNCTION add_product_words();

INSERT INTO buyer_words
SELECT list_search_words(string_agg(search_text || ' ' || option_search_text, ' ')) FROM buyers;
INSERT INTO product_words SELECT list_search_words(string_agg(search_text, ' ')) FROM products;

-- The pending lists stay short during an import, or the planner would not use these indexes.
CREATE INDEX buyer_words_trigrams ON buyer_words USING gin (word gin_trgm_ops) WITH (gin_pending_list_limit = 256);
CREATE INDEX product_words_trigrams ON product_words USING gin (word gin_trgm_ops) WITH (gin_pending_list_limit = 256);
