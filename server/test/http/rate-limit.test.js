import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';

const REQUEST_LIMIT = 3;

const {anonymous, signInUser} = await startTestServer({
  config: {RATE_LIMIT_PER_MINUTE: REQUEST_LIMIT},
});

async function exhaustLimit(sendRequest) {
  await Promise.all(Array.from({length: REQUEST_LIMIT}, () => sendRequest()));
}

test('a session over the limit is 429 on every endpoint, with the delay', async () => {
  const client = await signInUser();
  await exhaustLimit(() => client.get('/me'));

  const response = await client.get('/settings');

  assertError(response, 429, 'rate_limited');
  assert.equal(
    String(response.body.details.retryAfterS),
    response.headers['retry-after'],
  );
});

test('sessions at one address have separate limits', async () => {
  const client = await signInUser();
  const otherClient = await signInUser();

  await exhaustLimit(() => client.get('/me'));

  assert.equal((await otherClient.get('/me')).status, 200);
});

test('public endpoints are limited by address', async () => {
  const postRefresh = () =>
    anonymous.post('/auth/refresh', {refreshToken: 'unknown'});
  await exhaustLimit(postRefresh);

  assertError(await postRefresh(), 429, 'rate_limited');
});

test('the health check is not limited', async () => {
  await exhaustLimit(() => anonymous.get('/health'));

  assert.equal((await anonymous.get('/health')).status, 200);
});
