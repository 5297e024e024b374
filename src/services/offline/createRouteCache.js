import {
  createRecordAccess,
  deleteOtherRows,
  upsertRows,
} from './cacheStatements';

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
      database.runTransaction(async connection => {
        await deleteOtherRows(
          connection,
          'routes',
          buildRangeCondition(range),
          routes,
        );
        await upsertRows(connection, 'routes', routes.map(toRow));
        await connection.execAsync(
          'DELETE FROM loaded_lines WHERE route_id NOT IN (SELECT id FROM routes)',
        );
      }),

    async listRange(range) {
      const {sql, params} = buildRangeCondition(range);
      const rows = await database.queryRows(
        `SELECT summary FROM routes WHERE ${sql} ORDER BY date`,
        params,
      );
      return rows.map(row => JSON.parse(row.summary));
    },

    async findAcknowledgedPlan(routeId) {
      const row = await database.queryRow(
        'SELECT acknowledged_plan FROM routes WHERE id = ?',
        [routeId],
      );
      return JSON.parse(row?.acknowledged_plan ?? null);
    },

    saveAcknowledgedPlan: (routeId, plan) =>
      database.execute('UPDATE routes SET acknowledged_plan = ? WHERE id = ?', [
        JSON.stringify(plan),
        routeId,
      ]),

    async listLoadedLineKeys(routeId) {
      const rows = await database.queryRows(
        'SELECT line_key FROM loaded_lines WHERE route_id = ?',
        [routeId],
      );
      return rows.map(row => row.line_key);
    },

    saveLoadedLineKeys: (routeId, lineKeys) =>
      database.execute(
        'INSERT OR IGNORE INTO loaded_lines SELECT ?, value FROM json_each(?)',
        [routeId, JSON.stringify(lineKeys)],
      ),

    deleteLoadedLineKeys: (routeId, lineKeys) =>
      database.execute(
        `DELETE FROM loaded_lines
         WHERE route_id = ? AND line_key IN (SELECT value FROM json_each(?))`,
        [routeId, JSON.stringify(lineKeys)],
      ),
  };
}
