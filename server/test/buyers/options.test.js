import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addBuyer, addLocatedBuyer} from '../support/fixtures.js';
import {listNames, listPages} from '../support/list-records.js';
import {startTestServer} from '../support/start-test-server.js';

const OPTIONS_URL = '/orders/buyer-options';

const {admin, signInUser} = await startTestServer();
const orderEditor = await signInUser({permissions: ['orders.edit']});

const optionFields = {
  name: 'Juniper Market',
  address: '412 Orchard Ave',
  city: 'Eastvale',
  buyerCode: 'KD-0231',
};
const buyer = await addLocatedBuyer(admin, {
  ...optionFields,
  contactName: 'Nora Castillo',
  phone: '(415) 555-0142',
  notes: 'Cellar hatch',
});
await addBuyer(admin, {name: 'Alder Bakery'});

test('an option has only the picker fields', async () => {
  const {body} = await orderEditor.get(OPTIONS_URL, {q: 'juniper'});

  assert.deepEqual(body.items, [{id: buyer.id, ...optionFields}]);
});

for (const [description, q] of [
  ['address', 'orchard'],
  ['city', 'eastvale'],
  ['customer number', 'kd-0231'],
  ['misspelled name', 'junipr'],
]) {
  test(`the picker finds a buyer by ${description}`, async () => {
    assert.deepEqual(await listNames(orderEditor, OPTIONS_URL, {q}), [
      'Juniper Market',
    ]);
  });
}

for (const [description, q] of [
  ['contact', 'castillo'],
  ['phone', '5550142'],
  ['notes', 'cellar'],
]) {
  test(`the picker does not search the ${description}`, async () => {
    assert.deepEqual(await listNames(orderEditor, OPTIONS_URL, {q}), []);
  });
}

test('options are paged by name', async () => {
  const pages = await listPages(orderEditor, OPTIONS_URL, {limit: 1});

  assert.deepEqual(
    pages.map(page => page.items.map(option => option.name)),
    [['Alder Bakery'], ['Juniper Market']],
  );
});
