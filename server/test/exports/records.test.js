import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import sql from 'sql-template-tag';
import {normalizeText} from '../../src/modules/imports/normalize-text.js';
import {
  clearDirectory,
  getCounts,
  importFile,
  listMessages,
  listRecords,
} from '../imports/import-fixtures.js';
import {addBuyer, addProduct, expectSuccess} from '../support/fixtures.js';
import {startTestServer} from '../support/start-test-server.js';

const {admin, database} = await startTestServer();
beforeEach(() => clearDirectory(database));

const DIFFICULT_TEXTS = [
  '0042',
  '+1 415 555 0142',
  '=1+1',
  'Café; Bar',
  "'=1+1",
  "'t Hoekje",
  '="7"',
  '@home',
  'a, "b"',
  '<b>&amp;',
  '_x000D_',
  'Łódź 😀',
];

const exportFile = (resource, format) =>
  expectSuccess(admin.get(`/${resource}/export`, {format}));

async function addDifficultRecords() {
  for (const text of DIFFICULT_TEXTS) {
    await addBuyer(admin, {
      name: text,
      buyerCode: text,
      phone: text,
      notes: `${text}\n${text}`,
      lat: -33.8688197,
      lng: 1e-7,
    });
    await addProduct(admin, {
      productCode: text,
      name: text,
      priceCents: 125_000,
    });
  }
}

async function listComparableRecords(resource) {
  const records = await listRecords(admin, resource);
  return records
    .map(({id, updatedAt, locationCapturedAt, ...record}) =>
      JSON.stringify(record),
    )
    .sort();
}

async function assertReimportChangesNothing(resource, format, recordCount) {
  const report = await importFile(
    admin,
    resource,
    await exportFile(resource, format),
  );

  assert.deepEqual(listMessages(report), []);
  assert.deepEqual(getCounts(report), {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: recordCount,
  });
}

for (const format of ['csv', 'xlsx']) {
  for (const resource of ['buyers', 'products']) {
    test(`importing the ${format} export of ${resource} changes nothing`, async () => {
      await addDifficultRecords();

      await assertReimportChangesNothing(
        resource,
        format,
        DIFFICULT_TEXTS.length,
      );
    });

    test(`the ${format} export restores the same ${resource} on an empty server`, async () => {
      await addDifficultRecords();
      const expectedRecords = await listComparableRecords(resource);
      const file = await exportFile(resource, format);
      await clearDirectory(database);

      await importFile(admin, resource, file);

      assert.deepEqual(await listComparableRecords(resource), expectedRecords);
    });
  }

  test(`any text survives the ${format} round trip unchanged`, async () => {
    const unit = fc.constantFrom(
      ...'\'"=+-@,;\t\r\n \u00a0\u200b\u0001\u0301a1＝',
      '#N/A',
      'E+1',
    );
    const texts = fc
      .sample(fc.string({unit, maxLength: 6}), {seed: 1, numRuns: 80})
      .filter(normalizeText);
    for (const text of texts) {
      await addBuyer(admin, {name: text, phone: text, notes: text});
    }

    await assertReimportChangesNothing('buyers', format, texts.length);
  });
}

test('a CSV export quotes every value and escapes formulas', async () => {
  await addProduct(admin, {productCode: '0042', name: '=1+1', priceCents: 5});

  assert.equal(
    (await exportFile('products', 'csv')).toString(),
    '\ufeff"Product ID","Name","Unit","Unit price","Active"\r\n"0042","\'=1+1","tin","0.05","true"\r\n',
  );
});

test('an XLSX export holds a formula as text', async () => {
  await addBuyer(admin, {name: '=1+1'});

  const entries = unzipSync(await exportFile('buyers', 'xlsx'));

  assert.match(strFromU8(entries['xl/sharedStrings.xml']), />=1\+1</);
  assert.doesNotMatch(strFromU8(entries['xl/worksheets/sheet1.xml']), /<f[ >]/);
});

test('an export spans pages of equal names and leaves out deleted records', async () => {
  await database.execute(sql`
    INSERT INTO products (product_code, name, unit, price_cents, deleted_at)
    SELECT number, 'Oil', 'tin', 1, CASE WHEN number = 1 THEN now() END
    FROM generate_series(1, 601) AS number`);

  await assertReimportChangesNothing('products', 'csv', 600);
});
