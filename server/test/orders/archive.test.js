import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertInvalidFields} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';
import {
  addOrdersWithStatuses,
  addOrderWithStatus,
  readOrder,
} from './order-fixtures.js';

const {admin, signInUser} = await startTestServer();

function archiveOrders(client, orders) {
  return client.post('/orders/archive', {ids: orders.map(order => order.id)});
}

test('of 5 orders of which 2 are delivered, 2 are archived and 3 skipped', async () => {
  const orders = await addOrdersWithStatuses(admin, [
    'delivered',
    'routed',
    'delivered',
    'routed',
    'unrouted',
  ]);

  const {body} = await archiveOrders(admin, orders);

  const storedOrders = await Promise.all(
    orders.map(order => readOrder(admin, order)),
  );
  assert.deepEqual(body, {archivedCount: 2, skippedCount: 3});
  assert.deepEqual(
    storedOrders.map(order => order.status),
    ['archived', 'routed', 'archived', 'routed', 'unrouted'],
  );
});

test('an archived order names the user who archived it', async () => {
  const order = await addOrderWithStatus(admin, 'delivered');
  const clerk = await signInUser({
    displayName: 'Clerk',
    permissions: ['orders.archive'],
  });

  await archiveOrders(clerk, [order]);

  assert.equal((await readOrder(admin, order)).archivedByName, 'Clerk');
});

test('a repeated archive gives the same counts and changes nothing', async () => {
  const order = await addOrderWithStatus(admin, 'archived');

  const {body} = await archiveOrders(admin, [order]);

  assert.deepEqual(body, {archivedCount: 1, skippedCount: 0});
  assert.deepEqual(await readOrder(admin, order), order);
});

test('a repeated id counts once', async () => {
  const order = await addOrderWithStatus(admin, 'delivered');

  const {body} = await archiveOrders(admin, [order, order]);

  assert.deepEqual(body, {archivedCount: 1, skippedCount: 0});
});

test('an unknown id is skipped', async () => {
  const {body} = await archiveOrders(admin, [{id: randomUUID()}]);

  assert.deepEqual(body, {archivedCount: 0, skippedCount: 1});
});

test('5,001 ids are refused', async () => {
  const orders = Array(5001).fill({id: randomUUID()});

  assertInvalidFields(await archiveOrders(admin, orders), ['ids']);
});
