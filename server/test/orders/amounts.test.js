import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {FIELD_LIMITS} from '../../src/field-limits.js';
import {addOrder} from '../support/fixtures.js';
import {readSharedCases} from '../support/read-shared-cases.js';
import {startTestServer} from '../support/start-test-server.js';
import {buildLine, putOrder} from './order-fixtures.js';

const {admin, database} = await startTestServer();

function buildLines(client, pricedLines) {
  return Promise.all(
    pricedLines.map(({quantity, unitPriceCents}) =>
      buildLine(client, {quantity, priceCents: unitPriceCents}),
    ),
  );
}

function getAmounts({lines, itemCount, totalCents}) {
  return {lineCents: lines.map(line => line.lineCents), itemCount, totalCents};
}

/** Uses BigInt, so that it shares no rounding with the code under test. */
function calculateExpectedAmounts(pricedLines) {
  const lineCents = pricedLines.map(
    line => BigInt(line.quantity) * BigInt(line.unitPriceCents),
  );
  return {
    lineCents: lineCents.map(Number),
    itemCount: pricedLines.reduce((sum, line) => sum + line.quantity, 0),
    totalCents: Number(lineCents.reduce((sum, cents) => sum + cents)),
  };
}

for (const sharedCase of readSharedCases('order-totals')) {
  test(sharedCase.description, async () => {
    const lines = await buildLines(admin, sharedCase.lines);

    const order = await addOrder(admin, {lines});

    assert.deepEqual(getAmounts(order), getAmounts(sharedCase));
  });
}

const PROPERTY_OPTIONS = {seed: 1, numRuns: 40};
const prices = fc.sample(fc.nat(FIELD_LIMITS.priceCents), {
  seed: 1,
  numRuns: FIELD_LIMITS.orderLineCount,
});
const catalog = await buildLines(
  admin,
  prices.map(unitPriceCents => ({unitPriceCents})),
);
const pricedLinesArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.nat(catalog.length - 1),
      fc.integer({min: 1, max: FIELD_LIMITS.quantity}),
    )
    .map(([index, quantity]) => ({
      productId: catalog[index].productId,
      unitPriceCents: prices[index],
      quantity,
    })),
  {
    selector: line => line.productId,
    minLength: 1,
    maxLength: FIELD_LIMITS.orderLineCount,
    size: 'max',
  },
);

function removePrices(pricedLines) {
  return pricedLines.map(({productId, quantity}) => ({productId, quantity}));
}

test('any lines within the limits give exact amounts', () =>
  fc.assert(
    fc.asyncProperty(pricedLinesArbitrary, async pricedLines => {
      const order = await addOrder(admin, {lines: removePrices(pricedLines)});

      assert.deepEqual(
        getAmounts(order),
        calculateExpectedAmounts(pricedLines),
      );
    }),
    PROPERTY_OPTIONS,
  ));

test('after any edit, the detail and the list have the new amounts', async () => {
  let order = await addOrder(admin);

  await fc.assert(
    fc.asyncProperty(pricedLinesArbitrary, async pricedLines => {
      const lines = removePrices(pricedLines);
      order = (await putOrder(admin, order, {lines})).body;
      const {body: page} = await admin.get('/orders', {buyerId: order.buyerId});

      const expectedAmounts = calculateExpectedAmounts(pricedLines);
      assert.deepEqual(getAmounts(order), expectedAmounts);
      assert.equal(page.items[0].totalCents, expectedAmounts.totalCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test("the summary's total is exact above 2^53", async testContext => {
  const {admin: client} = await startTestServer({testContext});
  const lines = await buildLines(
    client,
    Array(199).fill({quantity: 99_999, unitPriceCents: 99_999_999}),
  );
  await Promise.all(Array.from({length: 5}, () => addOrder(client, {lines})));

  const {body} = await client.get('/orders/summary');

  assert.equal(body.unroutedTotalCents, '9949900400500995');
});

for (const [description, buildStatement] of [
  [
    'a changed total',
    id => sql`UPDATE orders SET total_cents = 1 WHERE id = ${id}`,
  ],
  [
    'a changed quantity',
    id => sql`UPDATE order_lines SET quantity = 9 WHERE order_id = ${id}`,
  ],
  ['a deleted line', id => sql`DELETE FROM order_lines WHERE order_id = ${id}`],
  [
    'an added line',
    id => sql`
      INSERT INTO order_lines (order_id, position, product_id, product_code, product_name, unit, unit_price_cents, quantity)
      VALUES (${id}, 2, ${catalog[0].productId}, 'A', 'A', 'box', 1, 1)`,
  ],
  [
    'an order without lines',
    id => sql`
      INSERT INTO orders (order_number, buyer_id, total_cents, item_count, created_by)
      SELECT 1, buyer_id, 1, 1, created_by FROM orders WHERE id = ${id}`,
  ],
]) {
  test(`the database refuses totals that mismatch through ${description}`, async () => {
    const order = await addOrder(admin);

    await assert.rejects(
      database.execute(buildStatement(order.id)),
      /differs from the sum of its lines/,
    );
  });
}
