import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {parsePriceCents} from '../../src/modules/imports/reading/parse-price-cents.js';
import {assertInvalidFields} from '../support/assert-error.js';
import {readSharedCases} from '../support/read-shared-cases.js';
import {startTestServer} from '../support/start-test-server.js';
import {
  buildWorkbook,
  BUYER_HEADER,
  clearDirectory,
  importFile,
  listMessages,
  listRecords,
  postFile,
  previewFile,
  PRODUCT_HEADER,
} from './import-fixtures.js';

const {admin, database} = await startTestServer();
beforeEach(() => clearDirectory(database));

const PARTLY_VALID_FILE = [
  'Shop,Street,Town',
  'Deli,1 Main St,Fernhill',
  'Kiosk,2 Main St,',
];

test('the price parser agrees with the cases that the app also reads', () => {
  for (const {input, ...expected} of readSharedCases('prices')) {
    assert.deepEqual(parsePriceCents(input), expected, input);
  }
});

test('a problem names its row, its column and its record', async () => {
  const {errors} = await previewFile(admin, 'buyers', PARTLY_VALID_FILE);

  assert.deepEqual(errors, [
    {
      rowNumber: 3,
      columnName: 'Town',
      recordName: 'Kiosk',
      message: 'City is missing',
    },
  ]);
});

test('a file with a problem stores nothing', async () => {
  const report = await importFile(admin, 'buyers', PARTLY_VALID_FILE);

  assert.deepEqual([report.isStored, report.createdCount], [false, 0]);
  assert.deepEqual(await listRecords(admin, 'buyers'), []);
});

test('skipInvalidRows stores the valid rows', async () => {
  await importFile(admin, 'buyers', PARTLY_VALID_FILE, {skipInvalidRows: true});

  const buyers = await listRecords(admin, 'buyers');
  assert.deepEqual(
    buyers.map(buyer => buyer.name),
    ['Deli'],
  );
});

const INVALID_ROWS = {
  products: [
    ['A,Oil,tin,"1,250"', /Unit price “1,250” is ambiguous/],
    [`A,"${'""'.repeat(4_000_000)}",tin,1`, /Name is longer than/],
    ['A,Oil,tin,-1', /Unit price “-1” is negative/],
    ['A,Oil,tin,', /Unit price is missing$/],
    ['A,#N/A,tin,1', /Name “#N\/A” is a formula error/],
    ['4.01E+12,Oil,tin,1', /Product ID “4.01E\+12” lost digits/],
    [`A,${'x'.repeat(121)},tin,1`, /Name is longer than 120 characters/],
    ['A,Oil,tin,4,35', /more values than there are columns/],
  ],
  buyers: [
    ['Deli,1 Main St,Fernhill,42.1,', /Longitude is missing/],
    ['Deli,1 Main St,Fernhill,0,0', /0, 0 is not a real one/],
    ['Deli,1 Main St,Fernhill,91,5', /Latitude is more than 90/],
    ['Deli,1 Main St,Fernhill,42°20N,5', /not in decimal degrees/],
    ['Deli,1 Main\0St,Fernhill,,', /Address has a character that/],
  ],
};
const HEADERS = {products: PRODUCT_HEADER, buyers: `${BUYER_HEADER},lat,lng`};

for (const [resource, cases] of Object.entries(INVALID_ROWS)) {
  for (const [line, messagePattern] of cases) {
    test(`a row of ${resource} has the one problem ${messagePattern}`, async () => {
      const {errors} = await previewFile(admin, resource, [
        HEADERS[resource],
        line,
      ]);

      assert.equal(errors.length, 1);
      assert.match(errors[0].message, messagePattern);
    });
  }
}

test('a workbook cell that became a date, or has three decimals, is a problem', async () => {
  const dateCell = {value: new Date('2027-03-01'), format: 'd-mmm'};
  const file = await buildWorkbook([
    PRODUCT_HEADER.split(','),
    [dateCell, 'Oil', 'tin', 1.125],
  ]);

  assert.deepEqual(listMessages(await previewFile(admin, 'products', file)), [
    '2: Product ID “2027-03-01” was saved as a date. Format the column as text',
    '2: Unit price “1.125” has more than two decimals',
  ]);
});

test('a failed formula in a workbook is a problem, not an empty cell', async () => {
  const entries = unzipSync(
    await buildWorkbook([
      [...BUYER_HEADER.split(','), 'Tel'],
      ['Deli', '1 Main St', 'Fernhill', 7],
    ]),
  );
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = strToU8(
    strFromU8(entries[sheetPath]).replace(
      /<c r="D2".*?<\/c>/,
      '<c r="D2" t="e"><f>NA()</f><v>#N/A</v></c>',
    ),
  );

  const report = await previewFile(
    admin,
    'buyers',
    Buffer.from(zipSync(entries)),
  );

  assert.deepEqual(listMessages(report), [
    '2: Phone “#N/A” is a formula error',
  ]);
});

test('rows that disagree about one ID are both problems', async () => {
  const report = await previewFile(admin, 'products', [
    PRODUCT_HEADER,
    'a1,Oil,tin,1',
    'A1,Tea,box,2',
  ]);

  assert.deepEqual(listMessages(report), [
    '2: Product ID is also on row 3',
    '3: Product ID is also on row 2',
  ]);
});

test('of two identical rows only the second is a problem', async () => {
  const line = 'Deli,1 Main St,Fernhill';

  const report = await previewFile(admin, 'buyers', [BUYER_HEADER, line, line]);

  assert.deepEqual(listMessages(report), [
    '3: The same buyer is also on row 2',
  ]);
});

test('two columns for one field stop even the valid rows', async () => {
  const file = ['SKU,Name,Unit,Price,Unit price', 'A,Oil,tin,1,2'];

  const report = await importFile(admin, 'products', file, {
    skipInvalidRows: true,
  });

  assert.equal(report.isStored, false);
  assert.deepEqual(listMessages(report), [
    '1: The columns “Price” and “Unit price” could each be Unit price. Choose one',
  ]);
});

test('a column that identifies the rows is required', async () => {
  const report = await previewFile(admin, 'buyers', [
    'Name,Address,Ort',
    'Deli,1 Main St,Fernhill',
  ]);

  assert.equal(report.hasColumnErrors, true);
  assert.match(report.errors[0].message, /No column holds City/);
});

test('columnFields assigns and ignores columns', async () => {
  const file = ['Kunde;Tel;Straße;Ort', 'Deli;555;1 Main St;Fernhill'];

  await importFile(admin, 'buyers', file, {columnFields: 'name,,address,city'});

  const [{name, phone, city}] = await listRecords(admin, 'buyers');
  assert.deepEqual([name, phone, city], ['Deli', null, 'Fernhill']);
});

for (const columnFields of ['name,address', 'name,address,deletedAt']) {
  test(`columnFields=${columnFields} does not fit the file`, async () => {
    const response = await postFile(admin, 'buyers', PARTLY_VALID_FILE, {
      columnFields,
    });

    assertInvalidFields(response, ['columnFields']);
  });
}
