import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {readFile} from '../../src/modules/imports/reading/read-file.js';
import {REFUSAL_CODE} from '../../src/modules/imports/refusals.js';
import {buildWorkbook} from './import-fixtures.js';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 100};

const ROWS = [
  ['SKU', 'Name', 'Unit', 'Price'],
  ['0042', '"Crème, fraîche"', 'tub', 4.35],
];
const workbook = await buildWorkbook(ROWS);
const workbookEntries = unzipSync(workbook);

/** Generates copies of `bytes` with a few bytes replaced. */
function buildDamagedBytes(bytes) {
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...Buffer.from('",;\n0<')),
  );
  const replacement = fc.tuple(fc.nat(bytes.length - 1), byte);
  return fc
    .array(replacement, {minLength: 1, maxLength: 4})
    .map(replacements =>
      replacements.reduce(
        (copy, [index, value]) => copy.with(index, value),
        new Uint8Array(bytes),
      ),
    );
}

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DAMAGED_FILES = {
  'random bytes': fc.uint8Array({minLength: 1}),
  'a damaged CSV file': buildDamagedBytes(Buffer.from(ROWS.join('\n'))),
  'a damaged archive': buildDamagedBytes(workbook),
  'a damaged sheet': buildDamagedBytes(workbookEntries[SHEET_PATH]).map(bytes =>
    zipSync({...workbookEntries, [SHEET_PATH]: bytes}),
  ),
};

for (const [description, arbitraryBytes] of Object.entries(DAMAGED_FILES)) {
  test(`reading ${description} gives rows or a refusal`, async () => {
    const property = fc.asyncProperty(arbitraryBytes, async bytes => {
      await readFile({bytes, resource: 'products'}).then(
        table => assert.ok(table.rowBatches.length > 0),
        error => assert.equal(error.code, REFUSAL_CODE, error.stack),
      );
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
}
