import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import sql from 'sql-template-tag';
import {createLogRecorder} from '../support/create-log-recorder.js';
import {startTestServer} from '../support/start-test-server.js';
import {waitForBlockedQueries} from '../support/wait-for-blocked-queries.js';
import {waitUntil} from '../support/wait-until.js';

const log = createLogRecorder();
const {admin, database, server} = await startTestServer(log.serverOptions);

test('a request is logged by its URL pattern', async () => {
  await admin.get(`/users/${admin.user.id}`);

  assert.deepEqual(log.findLastEntry('request completed').req, {
    method: 'GET',
    url: '/users/:id',
  });
});

test('a completed request is not also logged as aborted', async () => {
  await admin.get('/me');
  await setImmediate();

  assert.doesNotMatch(log.getText(), /request aborted/);
});

test('a request that the client abandons is logged', async () => {
  const baseUrl = await server.listen({host: '127.0.0.1', port: 0});
  const headers = {authorization: `Bearer ${admin.getAccessToken()}`};

  await database.runTransaction(async transaction => {
    await transaction.execute(sql`LOCK TABLE products`);
    const request = http.get(`${baseUrl}/products`, {headers});
    await waitForBlockedQueries(database, 1);
    await once(request.destroy(), 'error');
    await waitUntil(
      () => log.findLastEntry('request aborted'),
      'No entry was logged',
    );
  });

  assert.equal(log.findLastEntry('request aborted').req.url, '/products');
});

for (const [description, sendRequest] of Object.entries({
  'a search': () => admin.get('/users', {q: 'Whitlock'}),
  'an invalid search': () => admin.get('/users', {q: 'Whitlock', limit: 0}),
  'an unknown path': () => admin.get('/Whitlock', {q: 'Whitlock'}),
  'a malformed URL': () => admin.get('/users/%E0%A4%A?q=Whitlock'),
  'a malformed body': () =>
    admin.post('/users', 'Whitlock', {'content-type': 'application/json'}),
})) {
  test(`the text of ${description} is not logged`, async () => {
    await sendRequest();

    assert.doesNotMatch(log.getText(), /Whitlock/);
  });
}
