function trimValue(value) {
  return typeof value === 'string' ? value.trim() || null : value;
}

/** Returns `record` with its strings trimmed and its blank strings as null. */
export function trimTextFields(record) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, trimValue(value)]),
  );
}
