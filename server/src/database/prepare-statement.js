const namesByText = new Map();

/**
 * Names `statement`, so that each connection parses it once and PostgreSQL may
 * reuse its plan. Use it only where one plan suits all values, as in a lookup by
 * key: the plan of one search can take a second for another. The text must have
 * few variants, and name its columns, since a migration can change `SELECT *`.
 */
export function prepareStatement({text, values}) {
  if (!namesByText.has(text)) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return {name: namesByText.get(text), text, values};
}
