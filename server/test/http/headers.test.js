import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../support/start-test-server.js';

const {admin, anonymous} = await startTestServer();

for (const [description, sendRequest] of Object.entries({
  'a success': () => admin.get('/me'),
  'a refusal': () => anonymous.get('/me'),
  'an unknown path': () => anonymous.get('/unknown'),
})) {
  test(`the response to ${description} must not be cached`, async () => {
    assert.equal((await sendRequest()).headers['cache-control'], 'no-store');
  });

  test(`the response to ${description} has the security headers`, async () => {
    const {headers} = await sendRequest();

    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(headers['content-security-policy'], /^default-src 'none'/);
    assert.match(headers['strict-transport-security'], /^max-age=31536000/);
  });
}

test('no other origin is allowed to read a response', async () => {
  const {headers} = await admin.sendRequest('GET', '/me', {
    headers: {origin: 'https://other.invalid'},
  });

  assert.equal(headers['access-control-allow-origin'], undefined);
});
