import assert from 'node:assert/strict';
import {request} from 'node:http';
import {test} from 'node:test';
import {setImmediate, setTimeout} from 'node:timers/promises';
import {Piscina} from 'piscina';
import {createFleetPool} from '../../src/modules/optimization/create-fleet-pool.js';
import {findSettings} from '../../src/modules/settings/repository.js';
import {assertError} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';
import {buildRequest} from './build-request.js';

const FLEET_REQUEST = buildRequest(6, {driverCount: 2, maxStopsPerRoute: 3});
const THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 4;
const ENDLESS_SEARCH_OPTIONS = {
  iterationCount: Infinity,
  timeLimitMs: Infinity,
};
const TEST_OPTIONS = {timeout: 60_000};

async function waitUntil(testContext, isSatisfied) {
  while (!isSatisfied()) {
    await setTimeout(10, undefined, {signal: testContext.signal});
  }
}

/** Starts a server with `clientCount` connected clients whose searches end only on cancellation. */
async function startBusyServer(testContext, clientCount) {
  const controller = new AbortController();
  const disconnectClients = () => controller.abort();
  testContext.after(disconnectClients);
  const {server, admin} = await startTestServer({testContext});
  const origin = await server.listen({host: '127.0.0.1', port: 0});

  const runTask = Piscina.prototype.run;
  const {mock} = testContext.mock.method(
    Piscina.prototype,
    'run',
    function (task) {
      return runTask.call(this, {
        ...task,
        searchOptions: ENDLESS_SEARCH_OPTIONS,
      });
    },
  );
  for (let index = 0; index < clientCount; index++) {
    request(`${origin}/routes/optimize-fleet`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.getAccessToken()}`,
        'content-type': 'application/json',
      },
      signal: controller.signal,
    })
      .on('error', error => assert.equal(error.name, 'AbortError'))
      .end(JSON.stringify(FLEET_REQUEST));
  }
  await waitUntil(testContext, () => mock.callCount() === clientCount);
  const pool = mock.calls[0].this;
  mock.restore();
  await waitUntil(
    testContext,
    () => pool.queueSize === clientCount - THREAD_COUNT,
  );
  return {admin, pool, disconnectClients};
}

test(
  'clients that disconnect free the workers for a queued request',
  TEST_OPTIONS,
  async testContext => {
    const {admin, pool, disconnectClients} = await startBusyServer(
      testContext,
      THREAD_COUNT,
    );
    const queuedResponse = admin.post('/routes/optimize-fleet', FLEET_REQUEST);
    await waitUntil(testContext, () => pool.queueSize === 1);

    disconnectClients();

    assert.equal((await queuedResponse).status, 200);
  },
);

test('a full queue answers 503', TEST_OPTIONS, async testContext => {
  const {admin} = await startBusyServer(
    testContext,
    THREAD_COUNT + MAX_QUEUE_SIZE,
  );

  const response = await admin.post('/routes/optimize-fleet', FLEET_REQUEST);

  assertError(response, 503, 'optimizer_busy');
});

test(
  'a full queue refuses tasks while the workers start',
  TEST_OPTIONS,
  async testContext => {
    const {database} = await startTestServer({testContext});
    const input = {...FLEET_REQUEST, settings: await findSettings(database)};
    const {mock} = testContext.mock.method(Piscina.prototype, 'run');
    const fleetPool = createFleetPool();
    const tasks = [];
    const startTask = () =>
      tasks.push(fleetPool.startTask(input, ENDLESS_SEARCH_OPTIONS));
    testContext.after(() => {
      tasks.forEach(task => task.cancel());
      return fleetPool.close();
    });
    while (tasks.length < THREAD_COUNT + MAX_QUEUE_SIZE) {
      startTask();
    }
    let readyWorkerCount = 0;
    mock.calls[0].this.on('workerCreate', () => readyWorkerCount++);
    const isStarting = () => readyWorkerCount < THREAD_COUNT;

    while (isStarting()) {
      assert.throws(startTask, {code: 'optimizer_busy'});
      await setImmediate();
    }
  },
);

test(
  'a single route does not wait for busy workers',
  TEST_OPTIONS,
  async testContext => {
    const {admin} = await startBusyServer(
      testContext,
      THREAD_COUNT + MAX_QUEUE_SIZE,
    );

    const response = await admin.post('/routes/optimize', buildRequest(25));

    assert.equal(response.status, 200);
  },
);

test('idle workers exit', TEST_OPTIONS, async testContext => {
  const {pool, disconnectClients} = await startBusyServer(
    testContext,
    THREAD_COUNT,
  );

  disconnectClients();
  await waitUntil(testContext, () => pool.threads.length === 0);

  assert.equal(pool.completed, THREAD_COUNT);
});
