-- Without a pending list, an import takes about four times as long.
ALTER INDEX buyers_search_name SET (fastupdate = on);
ALTER INDEX buyers_search_text SET (fastupdate = on);
ALTER INDEX buyers_option_search_text SET (fastupdate = on);
ALTER INDEX buyers_phone_digits SET (fastupdate = on);
ALTER INDEX products_search_text SET (fastupdate = on);
