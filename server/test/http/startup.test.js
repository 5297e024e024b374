import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import sql from 'sql-template-tag';
import {readTlsOptions} from '../../src/read-tls-options.js';
import {
  assertOneLineFailure,
  buildServerVariables,
  runScript,
  startServerProcess,
} from '../support/child-processes.js';
import {startTestServer} from '../support/start-test-server.js';

// No process can listen with this database, whichever other check fails to stop it.
const unmigratedServer = await startTestServer();
await unmigratedServer.database.execute(sql`DELETE FROM migrations`);

for (const [description, variables, messagePattern] of [
  ['pending migrations', {}, /migrations are pending; run "npm run migrate"/],
  [
    'a non-loopback HOST without TLS',
    {HOST: '0.0.0.0'},
    /HOST 0.0.0.0 is not a loopback address/,
  ],
  [
    'a certificate without its key',
    {TLS_CERT_FILE: 'cert.pem'},
    /must be set together/,
  ],
  ['a short JWT_SECRET', {JWT_SECRET: 'short'}, /JWT_SECRET/],
  [
    'SMTP_URL without MAIL_FROM',
    {SMTP_URL: 'smtp://mail.invalid'},
    /MAIL_FROM is required/,
  ],
]) {
  test(`the server refuses to start with ${description}`, async () => {
    const result = await runScript(
      'src/main.js',
      [],
      buildServerVariables(unmigratedServer.databaseUrl, variables),
    );

    assertOneLineFailure(result, messagePattern);
  });
}

test('a non-loopback HOST may serve plain HTTP to a named TLS proxy', async () => {
  assert.equal(
    await readTlsOptions({HOST: '0.0.0.0', TRUST_PROXY: '127.0.0.1'}),
    null,
  );
});

test('the server answers until SIGTERM and then exits cleanly', async testContext => {
  const {databaseUrl} = await startTestServer({testContext});
  const {child, baseUrl} = await startServerProcess(testContext, databaseUrl);
  assert.deepEqual(await (await fetch(`${baseUrl}/health`)).json(), {
    status: 'ok',
  });

  child.kill('SIGTERM');

  const [exitCode] = await once(child, 'exit');
  assert.equal(exitCode, 0);
});
