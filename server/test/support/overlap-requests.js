import sql from 'sql-template-tag';
import {quoteIdentifier} from '../../src/database/sql-fragments.js';
import {waitForBlockedQueries} from './wait-for-blocked-queries.js';

/**
 * Forces a race. While writes to `tableName` are blocked, each request is sent
 * once the previous one waits for a lock. Resolves with all the responses.
 */
export async function overlapRequests(database, tableName, requestSenders) {
  const responsePromises = [];
  await database.runTransaction(async transaction => {
    await transaction.execute(
      sql`LOCK TABLE ${quoteIdentifier(tableName)} IN SHARE MODE`,
    );
    for (const sendRequest of requestSenders) {
      responsePromises.push(sendRequest());
      await waitForBlockedQueries(database, responsePromises.length);
    }
  });
  return Promise.all(responsePromises);
}
