import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addProduct} from '../support/fixtures.js';
import {listNames} from '../support/list-records.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin} = await startTestServer();

await addProduct(admin, {productCode: 'BV-104', name: 'Sparkling water'});
await addProduct(admin, {productCode: 'DR-226', name: 'Crème fraîche 30%'});
await addProduct(admin, {productCode: '77', name: 'basmati rice'});
const inactive = await addProduct(admin, {
  productCode: 'BV-105',
  name: 'Tonic water',
});
await admin.patch(`/products/${inactive.id}`, {active: false});
const deleted = await addProduct(admin, {
  productCode: 'BV-106',
  name: 'Soda water',
});
await admin.delete(`/products/${deleted.id}`);

test('the default list has the active products, by normalized name', async () => {
  assert.deepEqual(await listNames(admin, '/products'), [
    'basmati rice',
    'Crème fraîche 30%',
    'Sparkling water',
  ]);
});

test('active=false lists the deactivated products and no deleted one', async () => {
  assert.deepEqual(await listNames(admin, '/products', {active: false}), [
    'Tonic water',
  ]);
});

test('the counts leave out deleted products', async () => {
  const {body} = await admin.get('/products/counts');

  assert.deepEqual(body, {activeCount: 3, inactiveCount: 1});
});

for (const [description, q, expectedName] of [
  ['an ID', 'bv-10', 'Sparkling water'],
  ['a two-character ID', '77', 'basmati rice'],
  ['unaccented words in any order', 'fraiche creme', 'Crème fraîche 30%'],
  ['a percent sign', '%', 'Crème fraîche 30%'],
  ['a typo', 'watter', 'Sparkling water'],
]) {
  test(`search handles ${description}: ${q}`, async () => {
    assert.deepEqual(await listNames(admin, '/products', {q}), [expectedName]);
  });
}
