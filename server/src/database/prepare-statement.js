import sql, {raw} from 'sql-template-tag';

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

/**
 * Hides `value`, a parameter or an expression of the SQL type `typeName`, from the
 * planner. PostgreSQL replans a prepared statement for each execution while known
 * values give a lower estimate, as a limit, a range or an array's length does. The
 * reused plan stays until its tables are next analyzed, however they grow meanwhile.
 */
export function hideFromPlanner(value, typeName) {
  const type = raw(typeName);
  // The outer cast makes ANY read an array instead of a subquery's rows.
  return sql`(SELECT (${value})::${type})::${type}`;
}
