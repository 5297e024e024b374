import assert from 'node:assert/strict';
import {test} from 'node:test';
import {zipSync} from 'fflate';
import {SPREADSHEET_LIMITS} from '../../src/modules/imports/limits.js';
import {
  isWorkerLimitError,
  runWorker,
} from '../../src/modules/imports/run-worker.js';
import {assertError} from '../support/assert-error.js';
import {startTestServer} from '../support/start-test-server.js';
import {buildWorkbook, BUYER_HEADER, postFile} from './import-fixtures.js';

const {admin} = await startTestServer();

const SHEET = [BUYER_HEADER.split(','), ['Deli', '1 Main St', 'Fernhill']];
const buildZip = entries => Buffer.from(zipSync(entries, {level: 1}));

const REFUSED_FILES = [
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['blank lines', [' ', ''], 'empty'],
  ['a header alone', [BUYER_HEADER], 'empty'],
  ['a PDF', ['%PDF-1.7', '1 0 obj'], 'not_spreadsheet'],
  ['JSON', ['[{"name": "Deli",', '"city": "Fernhill"}]'], 'not_spreadsheet'],
  [
    'an image',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'not_spreadsheet',
  ],
  [
    'another kind of ZIP',
    buildZip({'word/document.xml': Buffer.from('<a/>')}),
    'not_spreadsheet',
  ],
  [
    'a truncated workbook',
    (await buildWorkbook(SHEET)).subarray(0, 900),
    'not_spreadsheet',
  ],
  [
    'an XLS workbook',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'legacy_workbook',
  ],
  [
    'an unclosed quote',
    [BUYER_HEADER, '"Deli,1 Main St,Fernhill', 'Kiosk,2,X'],
    'unbalanced_quote',
  ],
  [
    'two sheets of buyers',
    await buildWorkbook([
      {sheet: 'North', data: SHEET},
      {sheet: 'South', data: SHEET},
    ]),
    'ambiguous_sheet',
  ],
  [
    '100,001 rows',
    [BUYER_HEADER, ...Array(100_001).fill('a,b,c')],
    'too_many_rows',
  ],
  [
    '203 columns',
    [BUYER_HEADER + ',x'.repeat(200), 'a,b,c'],
    'too_many_columns',
  ],
  [
    'a workbook that unpacks past the limit',
    buildZip({
      'xl/worksheets/sheet1.xml': Buffer.alloc(
        SPREADSHEET_LIMITS.unpackedBytes + 1,
      ),
    }),
    'unpacks_too_large',
  ],
];

for (const [description, file, reason] of REFUSED_FILES) {
  test(`${description} is refused as ${reason}`, async () => {
    const {body} = await postFile(admin, 'buyers', file);

    assert.deepEqual(
      [body.code, body.details?.reason],
      ['file_refused', reason],
    );
  });
}

test('a body past 10 MB is refused', async () => {
  const file = Buffer.alloc(SPREADSHEET_LIMITS.fileBytes + 1);

  assertError(await postFile(admin, 'buyers', file), 413, 'payload_too_large');
});

test('a JSON body is refused', async () => {
  assertError(await admin.post('/buyers/import', {}), 415, 'validation_failed');
});

const EXCESSIVE_SCRIPTS = {
  time: ['for (;;);', {heapLimitMb: 32, timeoutMs: 100}],
  memory: [
    'for (const rows = [];;) rows.push(Array(1000).fill(0));',
    {heapLimitMb: 32, timeoutMs: 60_000},
  ],
};

for (const [limitName, [script, limits]] of Object.entries(EXCESSIVE_SCRIPTS)) {
  test(`a worker is stopped at its ${limitName} limit`, async () => {
    const scriptUrl = new URL(`data:text/javascript,${script}`);

    await assert.rejects(
      runWorker(scriptUrl, null, limits),
      isWorkerLimitError,
    );
  });
}
