import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addUser} from '../support/accounts.js';
import {addBuyer, addOrder, addProduct, setDepot} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

async function addDeletedRecords(admin) {
  await admin.delete(`/buyers/${(await addBuyer(admin)).id}`);
  await admin.delete(`/products/${(await addProduct(admin)).id}`);
}

for (const [description, addData, expectedFlags] of [
  ['only deleted records', addDeletedRecords, []],
  ['a depot', setDepot, ['hasDepot']],
  ['a product', addProduct, ['hasProducts']],
  ['a buyer', addBuyer, ['hasBuyers']],
  ['a second user', addUser, ['hasOtherUsers']],
  ['an order', addOrder, ['hasProducts', 'hasBuyers', 'hasOrders']],
]) {
  test(`setup progress reflects ${description}`, async testContext => {
    const {admin} = await startTestServer({testContext});
    await addData(admin);

    const {status, body} = await admin.get('/settings/setup-progress');

    assert.equal(status, 200);
    assert.deepEqual(
      Object.keys(body).filter(flag => body[flag]),
      expectedFlags,
    );
  });
}
