import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {PERMISSION_KEYS} from '../../src/permissions.js';
import {startTestServer} from '../support/start-test-server.js';

const ROWS_DIRECTORY = new URL('rows/', import.meta.url);
const REFUSAL_CODES = [
  'invalid_access_token',
  'password_change_required',
  'forbidden',
];

// Role user cannot hold users.manage, so the admin is the caller who has it.
const GRANTABLE_KEYS = PERMISSION_KEYS.filter(key => key !== 'users.manage');

const {anonymous, server, signInUser} = await startTestServer();

/** Resolves with the `[endpoint, access]` entries of every file in rows/. */
async function readRows() {
  const fileNames = await readdir(ROWS_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, ROWS_DIRECTORY))),
  );
  return modules.flatMap(module => Object.entries(module.default));
}

function listDocumentedEndpoints() {
  return Object.entries(server.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
}

/** Returns the user fields of each caller by name; null stands for no token. */
function listCallers(access) {
  const requiredKeys = GRANTABLE_KEYS.filter(key => access.includes(key));
  return {
    'no token': null,
    'no key': {permissions: []},
    ...Object.fromEntries(
      GRANTABLE_KEYS.map(key => [key, {permissions: [key]}]),
    ),
    'required keys': {permissions: requiredKeys},
    'every grantable key': {permissions: GRANTABLE_KEYS},
    admin: {role: 'admin'},
    'admin with a temporary password': {
      role: 'admin',
      temporaryPasswordExpiresAt: new Date('2999-01-01'),
    },
  };
}

function holdsKey({permissions}, requiredKey) {
  const [feature, action] = requiredKey.split('.');
  return action === 'view'
    ? permissions.some(key => key.startsWith(`${feature}.`))
    : permissions.includes(requiredKey);
}

function getExpectedOutcome(path, access, caller) {
  if (access === 'public') {
    return 'allowed';
  }
  if (!caller) {
    return 'invalid_access_token';
  }
  if (
    caller.temporaryPasswordExpiresAt &&
    path !== '/me' &&
    !path.startsWith('/auth/')
  ) {
    return 'password_change_required';
  }
  if (access === 'signedIn' || caller.role === 'admin') {
    return 'allowed';
  }
  return access !== 'admin' && access.every(key => holdsKey(caller, key))
    ? 'allowed'
    : 'forbidden';
}

/** The request has no body and unknown ids, so a 400 or 404 also means access was allowed. */
async function getActualOutcome(method, path, caller) {
  const client = caller ? await signInUser(caller) : anonymous;
  const url = path.replaceAll(/{\w+}/g, randomUUID());
  const {status, body} = await client.sendRequest(method, url);
  return REFUSAL_CODES.includes(body.code) || status >= 500
    ? body.code
    : 'allowed';
}

const rows = await readRows();

test('every endpoint of the OpenAPI document has exactly one row', () => {
  assert.deepEqual(
    rows.map(([endpoint]) => endpoint).sort(),
    listDocumentedEndpoints().sort(),
  );
});

for (const [endpoint, access] of rows) {
  test(`${endpoint} has access ${access}`, async () => {
    const [method, path] = endpoint.split(' ');
    const actualOutcomes = {};
    const expectedOutcomes = {};

    for (const [name, caller] of Object.entries(listCallers(access))) {
      actualOutcomes[name] = await getActualOutcome(method, path, caller);
      expectedOutcomes[name] = getExpectedOutcome(path, access, caller);
    }

    assert.deepEqual(actualOutcomes, expectedOutcomes);
  });
}
