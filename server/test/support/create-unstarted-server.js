import {readDevConfig} from '../../dev/read-dev-config.js';
import {systemClock} from '../../src/clock.js';
import {createServer} from '../../src/create-server.js';

/** Builds a server that has not started, so that a test can still add endpoints. */
export function createUnstartedServer(testContext, database = null) {
  const server = createServer({
    config: readDevConfig('postgres://unused', {LOG_LEVEL: 'silent'}),
    database,
    mailer: null,
    clock: systemClock,
  });
  testContext.after(() => server.close());
  return server;
}
