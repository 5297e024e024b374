import assert from 'node:assert/strict';
import {test} from 'node:test';
import {insertDemoData} from '../../dev/demo-data/insert-demo-data.js';
import {hashPassword} from '../../src/modules/auth/passwords.js';
import {RandomGenerator} from '../../src/optimizer/random-generator.js';
import {PASSWORD} from '../support/accounts.js';
import {startTestServer} from '../support/start-test-server.js';
import {pickItem} from '../../dev/pick-item.js';
import {generateRequest} from './generate-request.js';
import {readExamples} from './read-examples.js';

const RANDOM_SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 20);
// Deletes come last and paths are reversed, so that records and open stops
// remain for the endpoints that need them.
const METHODS = ['get', 'put', 'patch', 'post', 'delete'];

const {server, database, clock, signInUser} = await startTestServer();
clock.advance(new Date(2030, 2, 4, 11) - clock.now());
await insertDemoData({database, clock});
const adminFields = {role: 'admin', passwordHash: await hashPassword(PASSWORD)};

async function sendRandomRequests(method, path, operation) {
  const random = new RandomGenerator(RANDOM_SEED);
  let client = await signInUser(adminFields);
  const examples = await readExamples(client, path);
  const results = [];
  for (let index = 0; index < REQUEST_COUNT; index++) {
    const example = pickItem(random, examples) ?? {};
    const {url, options} = generateRequest(random, path, operation, example);
    // A repeated read adds no coverage, and each export starts a worker.
    if (method === 'get' && results.some(result => result.url === url)) {
      continue;
    }
    const {status} = await client.sendRequest(method, url, options);
    results.push({status, url, body: options.body});
    // A request may sign out, demote or delete its own user.
    if (status === 401 || status === 403) {
      client = await signInUser(adminFields);
    }
  }
  return results;
}

for (const method of METHODS) {
  for (const [path, {[method]: operation}] of Object.entries(
    server.swagger().paths,
  ).toReversed()) {
    if (operation) {
      test(`no random request to ${method.toUpperCase()} ${path} is a server error`, async () => {
        const results = await sendRandomRequests(method, path, operation);

        assert.deepEqual(
          results.filter(({status}) => status >= 500),
          [],
        );
      });
    }
  }
}
