import {randomUUID} from 'node:crypto';
import {after} from 'node:test';
import sql from 'sql-template-tag';
import {createAdjustableClock} from '../../dev/create-adjustable-clock.js';
import {createTemporaryDatabase} from '../../dev/temporary-databases.js';
import {readDevConfig} from '../../dev/read-dev-config.js';
import {createServer} from '../../src/create-server.js';
import {createDatabase} from '../../src/database/create-database.js';
import {buildInsertValues} from '../../src/database/sql-fragments.js';
import {insertSession} from '../../src/modules/auth/session-repository.js';
import {expandPermissions} from '../../src/permissions.js';
import {createTestClient} from './create-test-client.js';

/**
 * Builds the real server on a database of its own. Both are removed after the
 * file's tests, or after `testContext` when a test needs them to itself.
 */
export async function startTestServer({
  testContext,
  config,
  mailer = null,
  logStream,
  dumpSql,
} = {}) {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase(dumpSql);
  const database = createDatabase(databaseUrl);
  const clock = createAdjustableClock();
  const server = createServer({
    config: readDevConfig(databaseUrl, config),
    database,
    mailer,
    clock,
    logStream,
  });

  (testContext ?? {after}).after(async () => {
    await server.close();
    await database.close();
    await dropDatabase();
  });
  await server.ready();

  /** Inserts a user with a session, and returns a client that sends its token. */
  async function signInUser({permissions = [], ...fields} = {}) {
    const user = await database.queryRow(sql`
      INSERT INTO users ${buildInsertValues({
        username: `user-${randomUUID()}`,
        displayName: 'Test user',
        role: 'user',
        permissions: expandPermissions(permissions),
        passwordHash: 'unusable',
        ...fields,
      })}
      RETURNING id, username, display_name`);
    const sessionId = await insertSession(database, {
      userId: user.id,
      createdAt: clock.now(),
    });
    const getAccessToken = () => server.accessTokens.signToken(sessionId);
    return {user, ...createTestClient(server, getAccessToken)};
  }

  return {
    server,
    database,
    databaseUrl,
    clock,
    signInUser,
    admin: await signInUser({role: 'admin', displayName: 'Test admin'}),
    anonymous: createTestClient(server, () => null),
  };
}
