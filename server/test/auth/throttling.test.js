import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createAccountHelpers,
  MINUTE_MS,
  PASSWORD,
} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {startServerProcess} from '../support/child-processes.js';
import {startTestServer} from '../support/start-test-server.js';

const OTHER_ADDRESS = '127.0.0.200';

const testServer = await startTestServer();
const {admin, clock} = testServer;
const {addAccount, failSignIns, postLogin, postRefresh, startSession} =
  createAccountHelpers(testServer);

/** Rounds up to 30 s, because the test clock also advances in real time. */
async function readDelayS(username) {
  const response = await postLogin(username, PASSWORD);
  assertError(response, 429, 'login_rate_limited');
  return Math.ceil(response.body.details.retryAfterS / 30) * 30;
}

test('the fifth attempt is not delayed', async () => {
  const {username} = await addAccount();
  await failSignIns(username, 4);

  assert.equal((await postLogin(username, PASSWORD)).status, 200);
});

test('after five failures the delay doubles from 30 s to 15 min', async () => {
  const {username} = await addAccount();
  await failSignIns(username, 4);

  const delaysS = [];
  for (let index = 0; index < 7; index++) {
    await failSignIns(username, 1);
    delaysS.push(await readDelayS(username));
    clock.advance(delaysS.at(-1) * 1000);
  }

  assert.deepEqual(delaysS, [30, 60, 120, 240, 480, 900, 900]);
});

test('a sign-in after the delay resets the count', async () => {
  const user = await addAccount();
  await failSignIns(user.username, 5);
  clock.advance(MINUTE_MS);
  await startSession(user);

  await failSignIns(user.username, 4);

  assert.equal((await postLogin(user.username, PASSWORD)).status, 200);
});

test('an unknown username is throttled like a known one', async () => {
  await failSignIns('nobody', 5);

  assert.equal(await readDelayS('nobody'), 30);
});

test('spellings of one username share a count', async () => {
  await addAccount({username: 'marco'});
  await failSignIns(' MARCO ', 5);

  assert.equal(await readDelayS('marco'), 30);
});

test('failures at one address do not delay another', async () => {
  const {username} = await addAccount();
  await failSignIns(username, 5, OTHER_ADDRESS);

  assert.equal((await postLogin(username, PASSWORD)).status, 200);
});

test("a sign-in does not clear another address's delay", async () => {
  const user = await addAccount();
  await failSignIns(user.username, 5, OTHER_ADDRESS);

  await startSession(user);

  assertError(
    await postLogin(user.username, PASSWORD, OTHER_ADDRESS),
    429,
    'login_rate_limited',
  );
});

test('100 consecutive failures delay every address', async () => {
  const {username} = await addAccount();
  await Promise.all(
    Array.from({length: 20}, (_, index) =>
      failSignIns(username, 5, `127.0.1.${index}`),
    ),
  );

  assert.equal(await readDelayS(username), 30);
});

test('only five of many concurrent attempts learn their result', async () => {
  const {username} = await addAccount();

  const responses = await Promise.all(
    Array.from({length: 20}, () => postLogin(username, 'incorrect')),
  );

  const statuses = responses.map(response => response.status).sort();
  assert.deepEqual(statuses, [...Array(5).fill(401), ...Array(15).fill(429)]);
});

test('concurrent correct sign-ins are not throttled', async () => {
  const {username} = await addAccount();

  const responses = await Promise.all(
    Array.from({length: 10}, () => postLogin(username, PASSWORD)),
  );

  assert.deepEqual(
    responses.map(response => response.status),
    Array(10).fill(200),
  );
});

test('throttling leaves existing sessions valid', async () => {
  const user = await addAccount();
  const session = await startSession(user);

  await failSignIns(user.username, 6);

  assert.equal((await postRefresh(session)).status, 200);
});

test('a password reset clears the delay', async () => {
  const {id, username} = await addAccount();
  await failSignIns(username, 5);

  const {body} = await admin.post(`/users/${id}/reset-password`);

  assert.equal((await postLogin(username, body.temporaryPassword)).status, 200);
});

test('failures in one server process throttle another', async testContext => {
  const firstServer = await startTestServer({testContext});
  const {baseUrl} = await startServerProcess(
    testContext,
    firstServer.databaseUrl,
  );
  await createAccountHelpers(firstServer).failSignIns('nobody', 5);

  const response = await fetch(`${baseUrl}/auth/login`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({username: 'nobody', password: PASSWORD}),
  });

  assert.equal((await response.json()).code, 'login_rate_limited');
});
