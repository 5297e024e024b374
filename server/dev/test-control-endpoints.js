import sql from 'sql-template-tag';
import {buildInsertValues} from '../src/database/sql-fragments.js';
import {hashPassword} from '../src/modules/auth/passwords.js';
import {expandPermissions} from '../src/permissions.js';
import {PUBLIC_ENDPOINT} from './create-dev-server.js';

/** Lets the app's tests arrange what the public API cannot. */
export async function testControlEndpoints(server) {
  const {clock, database} = server;

  server.post(
    '/dev/users',
    PUBLIC_ENDPOINT,
    async ({body: {password, ...user}}) =>
      database.queryRow(sql`
      INSERT INTO users ${buildInsertValues({
        ...user,
        permissions: expandPermissions(user.permissions),
        passwordHash: await hashPassword(password),
      })}
      RETURNING id, username, display_name`),
  );

  server.post('/dev/advance-clock', PUBLIC_ENDPOINT, async ({body}) => {
    clock.advance(body.durationMs);
    return {};
  });

  server.post('/dev/reset', PUBLIC_ENDPOINT, async () => {
    // TRUNCATE can deadlock with a request that the previous test left running;
    // runTransaction then retries.
    await database.runTransaction(transaction =>
      transaction.execute(sql`
      TRUNCATE users, buyers, products, sign_in_failures, org_settings, order_counter CASCADE;
      INSERT INTO org_settings DEFAULT VALUES;
      INSERT INTO order_counter DEFAULT VALUES`),
    );
    clock.advance(Date.now() - clock.now());
    return {};
  });
}
