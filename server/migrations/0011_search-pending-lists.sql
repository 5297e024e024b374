-- Without a pending list, an import takes almost four times as long. Every search
-- reads that list, so it is kept to 256 kB.
ALTER INDEX buyers_search_name SET (fastupdate = on, gin_pending_list_limit = 256);
ALTER INDEX buyers_search_text SET (fastupdate = on, gin_pending_list_limit = 256);
ALTER INDEX buyers_option_search_text SET (fastupdate = on, gin_pending_list_limit = 256);
ALTER INDEX buyers_phone_digits SET (fastupdate = on, gin_pending_list_limit = 256);
ALTER INDEX products_search_text SET (fastupdate = on, gin_pending_list_limit = 256);
