import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createLogRecorder} from '../support/create-log-recorder.js';
import {startTestServer} from '../support/start-test-server.js';

const log = createLogRecorder();
const {admin} = await startTestServer(log.serverOptions);

test('a request is logged by its URL pattern', async () => {
  await admin.get(`/users/${admin.user.id}`);

  assert.deepEqual(log.findLastEntry('request completed').req, {
    method: 'GET',
    url: '/users/:id',
  });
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
