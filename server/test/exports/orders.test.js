import assert from 'node:assert/strict';
import {test} from 'node:test';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';
import sql from 'sql-template-tag';
import {buildWorkbook} from '../../src/modules/exports/build-workbook.js';
import {createCsvStream} from '../../src/modules/exports/create-csv-stream.js';
import {assertInvalidFields} from '../support/assert-error.js';
import {
  addLocatedBuyer,
  addOrder,
  addProduct,
  addRoute,
  expectSuccess,
  setDepot,
} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, database} = await startTestServer();
await setDepot(admin);
await expectSuccess(
  admin.patch('/settings', {timeZone: 'America/Los_Angeles'}),
);

async function addDeliveredOrder(deliveredAt, fields) {
  const order = await addOrder(admin, fields);
  await addRoute(admin, {orders: [order]});
  await expectSuccess(admin.post(`/orders/${order.id}/deliver`));
  await database.execute(sql`
    UPDATE orders SET delivered_at = ${deliveredAt}, created_at = '2025-01-01T03:00Z' WHERE id = ${order.id}`);
  return order;
}

const exportOrders = (startDate, endDate, format = 'xlsx') =>
  expectSuccess(admin.get('/orders/export', {startDate, endDate, format}));

async function exportCsvRows(startDate, endDate) {
  const file = await exportOrders(startDate, endDate, 'csv');
  return Papa.parse(file.toString(), {header: true, skipEmptyLines: true}).data;
}

test('a row describes one order line', async () => {
  const buyer = await addLocatedBuyer(admin, {buyerCode: '007'});
  const product = await addProduct(admin, {
    productCode: '0042',
    priceCents: 435,
  });
  const {orderNumber} = await addDeliveredOrder('2025-01-15T20:00Z', {
    buyerId: buyer.id,
    lines: [{productId: product.id, quantity: 3}],
  });

  const [, row] = await readSheet(
    await exportOrders('2025-01-01', '2025-01-31'),
  );

  assert.deepEqual(row, [
    orderNumber,
    new Date('2024-12-31'),
    new Date('2025-01-15'),
    '007',
    'Corner Shop',
    'Test admin',
    '0042',
    'Olive oil',
    'tin',
    3,
    4.35,
    13.05,
  ]);
});

test("the range follows the organization's time zone", async () => {
  for (const time of [
    '03-01T07:59',
    '03-01T08:00',
    '04-01T06:59',
    '04-01T07:00',
  ]) {
    await addDeliveredOrder(`2025-${time}Z`);
  }

  const rows = await exportCsvRows('2025-03-01', '2025-03-31');

  assert.deepEqual(
    rows.map(row => row['Delivery date']),
    ['2025-03-01', '2025-03-31'],
  );
});

test("a month's amounts sum to the totals of its delivered and archived orders", async () => {
  const lines = [
    {productId: (await addProduct(admin, {priceCents: 115})).id, quantity: 7},
    {
      productId: (await addProduct(admin, {priceCents: 99_999_999})).id,
      quantity: 99_999,
    },
  ];
  const archivedOrder = await addDeliveredOrder('2025-06-02T20:00Z', {lines});
  const deliveredOrder = await addDeliveredOrder('2025-06-20T20:00Z');
  await expectSuccess(admin.post('/orders/archive', {ids: [archivedOrder.id]}));
  await addOrder(admin);

  const rows = await exportCsvRows('2025-06-01', '2025-06-30');

  assert.equal(
    rows.reduce((sum, row) => sum + Number(row.Amount.replace('.', '')), 0),
    archivedOrder.totalCents + deliveredOrder.totalCents,
  );
});

test('the summary counts what the export holds', async () => {
  const lines = [{productId: (await addProduct(admin)).id, quantity: 4}];
  await addDeliveredOrder('2025-08-02T20:00Z', {lines});
  await addDeliveredOrder('2025-08-03T20:00Z');

  const summary = await expectSuccess(
    admin.get('/orders/export-summary', {
      startDate: '2025-08-01',
      endDate: '2025-08-31',
    }),
  );

  assert.deepEqual(summary, {orderCount: 2, itemCount: 5, totalCents: '1250'});
});

test('a range without deliveries gives the header alone', async () => {
  const rows = await readSheet(await exportOrders('2020-01-01', '2020-01-31'));

  assert.equal(rows.length, 1);
});

test('a range may start before 2000 and end in 9999', async () => {
  const {orderNumber} = await addDeliveredOrder('2024-06-15T20:00Z');

  const rows = await exportCsvRows('1970-01-01', '9999-12-31');

  assert.ok(rows.some(row => row['Order number'] === String(orderNumber)));
});

test('a reversed range is refused', async () => {
  const response = await admin.get('/orders/export', {
    startDate: '2025-02-01',
    endDate: '2025-01-01',
  });

  assertInvalidFields(response, ['endDate']);
});

test('a workbook of more than 100,000 rows is refused before any row is read', async () => {
  await assert.rejects(buildWorkbook({countRows: async () => 100_001}), {
    code: 'xlsx_too_large',
  });
});

test('a CSV stream reads no page beyond what its reader takes', async () => {
  let pageCount = 0;
  const stream = createCsvStream({
    columns: [{key: 'name', label: 'Name', type: 'text'}],
    async listPage() {
      pageCount++;
      return [{name: 'x'.repeat(100_000)}];
    },
  });

  await stream.take(2).toArray();

  assert.ok(pageCount <= 3, `pageCount is ${pageCount}`);
});
