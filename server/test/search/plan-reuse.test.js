import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {createDatabase} from '../../src/database/create-database.js';
import {findSessionUsers} from '../../src/modules/auth/session-repository.js';
import {searchBuyers} from '../../src/modules/buyers/search-buyers.js';
import {startTestServer} from '../support/start-test-server.js';

// PostgreSQL plans the first five executions for their values.
const EXECUTION_COUNT = 6;

const {database, databaseUrl} = await startTestServer();

// On small tables, any prepared statement has its plan reused.
await database.execute(sql`
  INSERT INTO buyers (name, address, city)
  SELECT number::text, 'A', 'B' FROM generate_series(1, 20000) AS number;
  INSERT INTO sessions (user_id, created_at, refreshed_at)
  SELECT id, now(), now() FROM users, generate_series(1, 5000);
  ANALYZE`);

for (const [description, runQuery] of [
  ['a name prefix', executor => searchBuyers(executor, {q: 'ka', limit: 50})],
  [
    'the session lookup',
    executor => findSessionUsers(executor, [randomUUID()]),
  ],
]) {
  test(`the plan for ${description} is reused`, async testContext => {
    // Sequential queries on a new pool share one connection.
    const connection = createDatabase(databaseUrl);
    testContext.after(() => connection.close());

    for (let count = 0; count < EXECUTION_COUNT; count++) {
      await runQuery(connection);
    }

    assert.deepEqual(
      await connection.queryRows(
        sql`SELECT generic_plans FROM pg_prepared_statements`,
      ),
      [{genericPlans: 1}],
    );
  });
}
