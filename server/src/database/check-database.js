import sql from 'sql-template-tag';
import {listPendingMigrations} from './migrations.js';

/** Throws unless `database` is migrated and its locale can fold non-ASCII text. */
export async function checkDatabase(database) {
  const pendingNames = await listPendingMigrations(database);
  if (pendingNames.length > 0) {
    throw new Error(
      `${pendingNames.length} migrations are pending; run "npm run migrate" first`,
    );
  }

  const {canFoldCase} = await database.queryRow(
    sql`SELECT lower('Ж') = 'ж' AS can_fold_case`,
  );
  if (!canFoldCase) {
    throw new Error(
      'The database of DATABASE_URL cannot lowercase non-ASCII text; create it with a UTF-8 locale such as C.UTF-8',
    );
  }
}
