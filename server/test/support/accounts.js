import {randomUUID} from 'node:crypto';
import {hashPassword} from '../../src/modules/auth/passwords.js';
import {createTestClient} from './create-test-client.js';
import {expectSuccess} from './fixtures.js';

export const PASSWORD = 'otter plum lantern';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function buildNewUser(fields) {
  return {
    username: `user-${randomUUID()}`,
    displayName: 'Lena Fischer',
    role: 'user',
    permissions: [],
    ...fields,
  };
}

/** Adds a user through the API. The result holds their `temporaryPassword`. */
export function addUser(client, fields) {
  return expectSuccess(client.post('/users', buildNewUser(fields)));
}

/** Helpers that use real passwords and tokens on the result of `startTestServer`. */
export function createAccountHelpers({server, anonymous, signInUser}) {
  /** Adds a user whose chosen password is PASSWORD. */
  async function addAccount(fields) {
    const passwordHash = await hashPassword(PASSWORD);
    return (await signInUser({passwordHash, ...fields})).user;
  }

  function postLogin(username, password, remoteAddress) {
    return anonymous.sendRequest('POST', '/auth/login', {
      body: {username, password},
      remoteAddress,
    });
  }

  function postRefresh({refreshToken}) {
    return anonymous.post('/auth/refresh', {refreshToken});
  }

  /** Signs in, and returns the tokens with a client that sends the access token. */
  async function startSession({username, temporaryPassword}) {
    const tokens = await expectSuccess(
      postLogin(username, temporaryPassword ?? PASSWORD),
    );
    return {...tokens, ...createTestClient(server, () => tokens.accessToken)};
  }

  async function failSignIns(username, failureCount, remoteAddress) {
    for (let index = 0; index < failureCount; index++) {
      await postLogin(username, 'an incorrect password', remoteAddress);
    }
  }

  return {addAccount, postLogin, postRefresh, startSession, failSignIns};
}
