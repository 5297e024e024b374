-- captures.db as release 1 wrote it, with fictional data. Never edit this file.
CREATE TABLE captures (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    buyer_id TEXT NOT NULL,
    buyer_name TEXT NOT NULL,
    location TEXT NOT NULL,
    rejection_code TEXT
  );
INSERT INTO captures VALUES (1, 'f4a101f2-c2d5-45cd-bbb2-bd977023fbe7', '77fe7de6-0a2d-45da-aa16-a8f392f435f1', 'Blue Heron Café', '{"lat":37.781,"lng":-122.431,"locationAccuracyM":12,"locationCapturedAt":"2027-01-10T09:30:00.000Z"}', NULL);
INSERT INTO captures VALUES (2, 'f4a101f2-c2d5-45cd-bbb2-bd977023fbe7', '35568d9e-ad17-4079-9056-2356249c5109', 'Birchwood Bodega', '{"lat":37.791,"lng":-122.431,"locationAccuracyM":12,"locationCapturedAt":"2027-01-10T09:30:00.000Z"}', 'location_superseded');
PRAGMA user_version = 1;
