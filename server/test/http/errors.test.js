import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../support/assert-error.js';
import {createTestClient} from '../support/create-test-client.js';
import {createUnstartedServer} from '../support/create-unstarted-server.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, anonymous, signInUser} = await startTestServer();

function patchSettings(body, contentType = 'application/json') {
  return admin.sendRequest('PATCH', '/settings', {
    body,
    headers: {'content-type': contentType},
  });
}

test('a validation error names every invalid field', async () => {
  const {body} = await anonymous.post('/auth/login', {username: 5});

  assert.deepEqual(body, {
    code: 'validation_failed',
    message: 'password is required; username must be string',
    details: {fields: {password: 'is required', username: 'must be string'}},
  });
});

for (const [description, sendRequest, status, code] of [
  [
    'malformed JSON',
    () => patchSettings('{"timeZone":'),
    400,
    'validation_failed',
  ],
  [
    'a JSON body of null',
    () => patchSettings('null'),
    400,
    'validation_failed',
  ],
  [
    'a missing required body',
    () => patchSettings(''),
    400,
    'validation_failed',
  ],
  [
    'a __proto__ key',
    () => patchSettings('{"__proto__":{}}'),
    400,
    'validation_failed',
  ],
  [
    'an unsupported media type',
    () => patchSettings('<a/>', 'text/xml'),
    415,
    'validation_failed',
  ],
  [
    'an id that is not a UUID',
    () => admin.get('/users/42'),
    400,
    'validation_failed',
  ],
  [
    'a malformed percent escape',
    () => admin.get('/users/%E0%A4%A'),
    400,
    'validation_failed',
  ],
  [
    'a cursor of another list',
    () => admin.get('/users', {cursor: 'YQBi'}),
    400,
    'validation_failed',
  ],
  ['an unknown path', () => anonymous.get('/unknown'), 404, 'not_found'],
  ['an unknown method', () => admin.put('/settings', {}), 404, 'not_found'],
]) {
  test(`${description} is ${status} in the common error shape`, async () => {
    const response = await sendRequest();

    assertError(response, status, code);
    assert.deepEqual(Object.keys(response.body), [
      'code',
      'message',
      'details',
    ]);
  });
}

test('an endpoint without a body accepts an empty one of type JSON', async () => {
  const client = await signInUser();

  const response = await client.post('/auth/logout', '', {
    'content-type': 'application/json',
  });

  assert.equal(response.status, 204);
});

test('a body over 1 MB is 413 and names the limit', async () => {
  const response = await admin.patch('/settings', {
    depotLabel: 'x'.repeat(2 ** 20),
  });

  assertError(response, 413, 'payload_too_large');
  assert.match(response.body.message, /1048576 bytes/);
});

test('an unexpected failure is 500 and hides its message', async testContext => {
  const database = {
    execute: () => Promise.reject(new Error('internal detail')),
  };
  const client = createTestClient(
    createUnstartedServer(testContext, database),
    () => null,
  );

  const response = await client.get('/health');

  assertError(response, 500, 'internal_error');
  assert.doesNotMatch(JSON.stringify(response.body), /internal detail/);
});
