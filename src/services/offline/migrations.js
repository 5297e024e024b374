// A released script is never edited; a schema change appends a new one.

export const CACHE_MIGRATIONS = [
  `
  CREATE TABLE cached_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE feed_cursors (table_name TEXT PRIMARY KEY, cursor TEXT NOT NULL);

  CREATE TABLE buyers (
    id TEXT PRIMARY KEY,
    search_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    phone_digits TEXT NOT NULL,
    has_location INTEGER NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX buyers_search ON buyers (search_name, id, search_text, phone_digits, has_location);
  CREATE INDEX buyers_has_location ON buyers (has_location);

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    search_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    active INTEGER NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX products_search ON products (search_name, id, search_text, active);

  CREATE TABLE orders (
    id TEXT PRIMARY KEY,
    order_number INTEGER NOT NULL,
    status TEXT NOT NULL,
    buyer_id TEXT NOT NULL,
    search_name TEXT NOT NULL,
    summary TEXT NOT NULL,
    record TEXT
  );
  CREATE INDEX orders_order_number ON orders (order_number, status, buyer_id, search_name);

  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    driver_id TEXT NOT NULL,
    status TEXT NOT NULL,
    summary TEXT NOT NULL,
    record TEXT,
    acknowledged_plan TEXT
  );

  CREATE TABLE loaded_lines (
    route_id TEXT NOT NULL,
    line_key TEXT NOT NULL,
    PRIMARY KEY (route_id, line_key)
  )`,
];

export const CAPTURE_MIGRATIONS = [
  `
  CREATE TABLE captures (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    buyer_id TEXT NOT NULL,
    buyer_name TEXT NOT NULL,
    location TEXT NOT NULL,
    rejection_code TEXT
  )`,
];
