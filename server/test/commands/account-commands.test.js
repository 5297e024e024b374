import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAccountHelpers} from '../support/accounts.js';
import {assertError} from '../support/assert-error.js';
import {assertOneLineFailure, runScript} from '../support/child-processes.js';
import {startFailingService} from '../support/start-failing-service.js';
import {startTestServer} from '../support/start-test-server.js';

const testServer = await startTestServer();
const {addAccount, failSignIns, postRefresh, startSession} =
  createAccountHelpers(testServer);

function runCommand(
  name,
  commandArguments = [],
  databaseUrl = testServer.databaseUrl,
) {
  return runScript(`src/commands/${name}.js`, commandArguments, {
    DATABASE_URL: databaseUrl,
  });
}

async function readProfileWithPrintedPassword(username, {stdout}) {
  const temporaryPassword = stdout.trimEnd().split('\n').at(-1);
  const session = await startSession({username, temporaryPassword});
  return (await session.get('/me')).body;
}

test("create-admin prints a new admin's temporary password on the last line", async () => {
  const result = await runCommand('create-admin', [
    '--username',
    'dana',
    '--display-name',
    'Dana Whitlock',
  ]);

  const profile = await readProfileWithPrintedPassword('dana', result);

  assert.equal(result.exitCode, 0);
  assert.deepEqual(
    [profile.role, profile.displayName, profile.mustChangePassword],
    ['admin', 'Dana Whitlock', true],
  );
});

test('reset-password lets a throttled admin sign in', async () => {
  const {id, username} = await addAccount({role: 'admin'});
  await failSignIns(username, 5);

  const result = await runCommand('reset-password', [
    '--username',
    username.toUpperCase(),
  ]);

  assert.equal((await readProfileWithPrintedPassword(username, result)).id, id);
});

test('revoke-sessions signs every user out', async () => {
  const sessions = [
    await startSession(await addAccount()),
    await startSession(await addAccount()),
  ];

  await runCommand('revoke-sessions');

  for (const session of sessions) {
    assertError(await postRefresh(session), 401, 'invalid_refresh_token');
  }
});

test('create-admin fails with one line for a username in use', async () => {
  const {username} = await addAccount();

  const result = await runCommand('create-admin', ['--username', username]);

  assertOneLineFailure(result, /Another user has this username/);
});

test('reset-password fails with one line for a disabled user', async () => {
  const {username} = await addAccount({active: false});

  assertOneLineFailure(
    await runCommand('reset-password', ['--username', username]),
    /is disabled/,
  );
});

for (const [name, description, commandArguments, messagePattern] of [
  ['create-admin', 'no username', [], /--username/],
  [
    'create-admin',
    'a blank username',
    ['--username', ' '],
    /username must not be blank/,
  ],
  [
    'reset-password',
    'an unknown username',
    ['--username', 'nobody'],
    /No user has the username "nobody"/,
  ],
]) {
  test(`${name} fails with one line for ${description}`, async () => {
    assertOneLineFailure(
      await runCommand(name, commandArguments),
      messagePattern,
    );
  });
}

test('a command fails with one line when the database is unreachable', async testContext => {
  const databaseUrl = `postgres://${await startFailingService(testContext)}/cratelane`;

  const result = await runCommand('revoke-sessions', [], databaseUrl);

  assertOneLineFailure(result, /Cannot connect to PostgreSQL/);
});

for (const name of ['create-admin', 'reset-password', 'revoke-sessions']) {
  test(`${name} prints its help without a database`, async () => {
    const {exitCode, stdout} = await runCommand(name, ['--help'], '');

    assert.equal(exitCode, 0);
    assert.match(stdout, new RegExp(`^Usage: ${name} `));
  });
}
