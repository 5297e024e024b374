import {createApiClient} from '../../dev/testing/createApiClient';
import {spawnTestServer} from '../../dev/testing/spawnTestServer';
import {startNetworkProxy} from './startNetworkProxy';

// Importing this file gives a test file its own server. Before each test the
// database is emptied, and holds one admin and a depot.

export const TEST_PASSWORD = 'correct horse battery';
export const DEPOT = {lat: 37.77, lng: -122.42};

/** `admin` is a user of `addUser`. The app reaches the server through `network`. */
export const backend = {admin: null, network: null};

let server;
let userCount = 0;

function postToServer(path, body = {}) {
  return createApiClient(server.url).post(path, body);
}

export function issueTokens({username}, password = TEST_PASSWORD) {
  return postToServer('/auth/login', {username, password});
}

/** Adds a user with `TEST_PASSWORD`. Its `api` calls the server directly. */
export async function addUser(fields) {
  userCount += 1;
  const user = await postToServer('/dev/users', {
    username: `user${userCount}`,
    displayName: `User ${userCount}`,
    role: 'user',
    permissions: [],
    password: TEST_PASSWORD,
    ...fields,
  });
  const {accessToken} = await issueTokens(user);
  return {...user, api: createApiClient(server.url, accessToken)};
}

/** Also expires the tokens of each user's `api`, past 15 minutes. */
export function advanceServerClock(durationMs) {
  return postToServer('/dev/advance-clock', {durationMs});
}

/** Leaves a new organization: no user, not even `backend.admin`, and no depot. */
export function resetDatabase() {
  return postToServer('/dev/reset');
}

beforeAll(async () => {
  server = await spawnTestServer();
  backend.network = await startNetworkProxy(server.url);
});

beforeEach(async () => {
  backend.network.reset();
  await resetDatabase();
  backend.admin = await addUser({role: 'admin', displayName: 'Test Admin'});
  await backend.admin.api.patch('/settings', {
    depotLat: DEPOT.lat,
    depotLng: DEPOT.lng,
    depotLabel: 'Main depot',
  });
});

afterAll(async () => {
  backend.network.stop();
  await server.stop();
});
