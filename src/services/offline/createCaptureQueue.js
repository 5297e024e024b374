import {createLocalDatabase} from './createLocalDatabase';
import {CAPTURE_MIGRATIONS} from './migrations';

/**
 * Location captures that the server has not stored. Each belongs to its user.
 * They have their own file, so deleting or rebuilding the cache keeps them.
 */
export function createCaptureQueue(cacheDatabase) {
  const database = createLocalDatabase({
    cacheDatabase,
    name: 'captures.db',
    migrations: CAPTURE_MIGRATIONS,
  });

  return {
    /** Replaces the user's earlier capture of that buyer. Resolves with the new id. */
    addCapture: ({userId, buyerId, buyerName, location}) =>
      database.runTransaction(async connection => {
        await connection.runAsync(
          'DELETE FROM captures WHERE user_id = ? AND buyer_id = ?',
          [userId, buyerId],
        );
        const {lastInsertRowId} = await connection.runAsync(
          `INSERT INTO captures (user_id, buyer_id, buyer_name, location)
           VALUES (?, ?, ?, ?)`,
          [userId, buyerId, buyerName, JSON.stringify(location)],
        );
        return lastInsertRowId;
      }),

    /** Oldest first. `rejectionCode` is null while a capture is pending. */
    async listCaptures(userId) {
      const rows = await database.queryRows(
        `SELECT id, buyer_id AS buyerId, buyer_name AS buyerName, location,
           rejection_code AS rejectionCode
         FROM captures WHERE user_id = ? ORDER BY id`,
        [userId],
      );
      return rows.map(row => ({...row, location: JSON.parse(row.location)}));
    },

    rejectCapture: (id, rejectionCode) =>
      database.execute('UPDATE captures SET rejection_code = ? WHERE id = ?', [
        rejectionCode,
        id,
      ]),

    deleteCapture: id =>
      database.execute('DELETE FROM captures WHERE id = ?', [id]),

    deleteUserCaptures: userId =>
      database.execute('DELETE FROM captures WHERE user_id = ?', [userId]),
  };
}
