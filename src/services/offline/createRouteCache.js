import {createRecordAccess, replaceRows, upsertRows} from './cacheStatements';

/** `route` is a list row, or a full record when it has `stops`. */
function toRow(route) {
  const {stops, ...summary} = route;
  return {
    id: route.id,
    date: route.date,
    driver_id: route.driverId,
    status: route.status,
    summary,
    record: stops ? route : null,
  };
}

/** Matches what the server lists for a range: its routes and the user's unfinished ones. */
function buildRangeCondition({startDate, endDate, userId}) {
  return {
    sql: "date BETWEEN ? AND ? OR (driver_id = ? AND status <> 'completed')",
    params: [startDate, endDate, userId],
  };
}

export function createRouteCache(database) {
  return {
    ...createRecordAccess(database, 'routes'),

    saveRoute: route =>
      database.runTransaction(connection =>
        upsertRows(connection, 'routes', [toRow(route)]),
      ),

    replaceRange: (range, routes) =>
      database.runTransaction(connection =>
        replaceRows(
          connection,
          'routes',
          buildRangeCondition(range),
          routes.map(toRow),
        ),
      ),

    async listRange(range) {
      const {sql, params} = buildRangeCondition(range);
      const rows = await database.queryRows(
        `SELECT summary FROM routes WHERE ${sql} ORDER BY date`,
        params,
      );
      return rows.map(row => JSON.parse(row.summary));
    },
  };
}
