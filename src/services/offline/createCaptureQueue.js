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
    /** Resolves with the id of the new capture. */
    async addCapture({userId, buyerId, buyerName, location}) {
      const {id} = await database.queryRow(
        `INSERT INTO captures (user_id, buyer_id, buyer_name, location)
         VALUES (?, ?, ?, ?) RETURNING id`,
        [userId, buyerId, buyerName, JSON.stringify(location)],
      );
      return id;
    },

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
