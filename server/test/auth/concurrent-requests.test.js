import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../support/start-test-server.js';

const {signInUser} = await startTestServer();

function getProfiles(clients) {
  return Promise.all(clients.map(client => client.get('/me')));
}

test('each of several simultaneous requests acts as its own user', async () => {
  const [first, second] = [await signInUser(), await signInUser()];
  const clients = [second, first, second, first];

  const responses = await getProfiles(clients);

  assert.deepEqual(
    responses.map(response => response.body.id),
    clients.map(client => client.user.id),
  );
});

test('a refused session does not affect simultaneous requests', async () => {
  const signedOutClient = await signInUser();
  await signedOutClient.post('/auth/logout');
  const disabledClient = await signInUser({active: false});
  const validClient = await signInUser();

  const responses = await getProfiles([
    signedOutClient,
    disabledClient,
    validClient,
  ]);

  assert.deepEqual(
    responses.map(response => response.status),
    [401, 403, 200],
  );
});
