const MEGABYTE = 1024 * 1024;

export const SPREADSHEET_LIMITS = Object.freeze({
  columnCount: 200,
  fileBytes: 10 * MEGABYTE,
  rowCount: 100_000,
  unpackedBytes: 100 * MEGABYTE,
});

/** Rows handled between two turns of the event loop, and rows per statement. */
export const BATCH_SIZE = 250;
