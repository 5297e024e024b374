import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEMO_LOGINS} from '../dev/demo-data/demo-logins.js';
import {insertDemoData} from '../dev/demo-data/insert-demo-data.js';
import {startTestServer} from './support/start-test-server.js';

const {database, clock, admin, anonymous} = await startTestServer();
// Just after midnight, every event of a normal morning would be in the future.
clock.advance(new Date(2030, 2, 4, 0, 5) - clock.now());
await insertDemoData({database, clock});
const {items: orders} = (await admin.get('/orders', {limit: 200})).body;

test('the demo data has orders in every status', () => {
  assert.deepEqual(
    new Set(orders.map(order => order.status)),
    new Set(['unrouted', 'routed', 'delivered', 'archived']),
  );
});

test("a demo order's times are in sequence and in the past", () => {
  for (const {createdAt, routedAt, deliveredAt, archivedAt} of orders) {
    const now = clock.now().toISOString();
    const times = [createdAt, routedAt, deliveredAt, archivedAt, now].filter(
      Boolean,
    );

    assert.deepEqual(times, times.toSorted());
  }
});

test('the demo data has one inactive product', async () => {
  const {body} = await admin.get('/products/counts');

  assert.deepEqual(body, {activeCount: 49, inactiveCount: 1});
});

test('every demo login but the disabled one signs in', async () => {
  const refusedDescriptions = [];
  for (const {description, ...credentials} of DEMO_LOGINS) {
    const {status} = await anonymous.post('/auth/login', credentials);
    if (status !== 200) {
      refusedDescriptions.push(description);
    }
  }

  assert.deepEqual(refusedDescriptions, ['Disabled']);
});
