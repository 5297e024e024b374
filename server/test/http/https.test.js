import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {generate} from 'selfsigned';
import {
  deliverStop,
  getOrderStatuses,
  addRouteWithStops,
  archiveOrders,
} from '../routes/route-fixtures.js';
import {PASSWORD} from '../support/accounts.js';
import {runScript, startServerProcess} from '../support/child-processes.js';
import {createHttpTransport} from '../support/create-http-transport.js';
import {createTestClient} from '../support/create-test-client.js';
import {expectSuccess, setDepot} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const IP_ADDRESS_NAME_TYPE = 7;

async function writeCertificate(testContext) {
  const {cert, private: key} = await generate(
    [{name: 'commonName', value: 'Cratelane test'}],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [{type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1'}],
        },
      ],
    },
  );
  const directory = await mkdtemp(join(tmpdir(), 'cratelane-tls-'));
  testContext.after(() => rm(directory, {recursive: true}));
  const variables = {
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
  await writeFile(variables.TLS_CERT_FILE, cert);
  await writeFile(variables.TLS_KEY_FILE, key);
  return {cert, variables};
}

async function signInFirstAdmin(transport, databaseUrl) {
  const {stdout} = await runScript(
    'src/commands/create-admin.js',
    ['--username', 'dana'],
    {DATABASE_URL: databaseUrl},
  );
  const {accessToken} = await expectSuccess(
    createTestClient(transport, () => null).post('/auth/login', {
      username: 'dana',
      password: stdout.trim().split('\n').at(-1),
    }),
  );
  const client = createTestClient(transport, () => accessToken);
  await expectSuccess(
    client.post('/auth/change-password', {newPassword: PASSWORD}),
  );
  return {...client, user: await expectSuccess(client.get('/me'))};
}

test('a new admin plans, delivers and archives a route over HTTPS', async testContext => {
  const {databaseUrl} = await startTestServer({testContext});
  const {cert, variables} = await writeCertificate(testContext);
  const {baseUrl} = await startServerProcess(
    testContext,
    databaseUrl,
    variables,
  );
  assert.match(baseUrl, /^https:/);
  const admin = await signInFirstAdmin(
    createHttpTransport(baseUrl, {ca: cert}),
    databaseUrl,
  );

  await setDepot(admin);
  const {stops} = await addRouteWithStops(admin, 2);
  for (const stop of stops) {
    await expectSuccess(deliverStop(admin, stop));
  }
  const orderIds = stops.flatMap(stop => stop.orderIds);
  await expectSuccess(archiveOrders(admin, orderIds));

  assert.deepEqual(await getOrderStatuses(admin, orderIds), [
    'archived',
    'archived',
  ]);
});
