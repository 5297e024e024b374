import assert from 'node:assert/strict';
import {test} from 'node:test';
import iconv from 'iconv-lite';
import {startTestServer} from '../support/start-test-server.js';
import {buildWorkbook, listMessages, previewFile} from './import-fixtures.js';

const {admin} = await startTestServer();

const ROWS = [
  ['SKU', 'Name', 'Unit', 'Unit price'],
  ['0042', 'Crème fraîche', 'tub', '4.35'],
  ['B-7', 'Baker’s flour', 'sack', '1250.00'],
];
const EXPECTED_PRODUCTS = [
  {productCode: '0042', name: 'Crème fraîche', unit: 'tub', priceCents: 435},
  {productCode: 'B-7', name: 'Baker’s flour', unit: 'sack', priceCents: 125000},
];

const joinRows = (rows, delimiter = ',', lineEnd = '\n') =>
  rows.map(row => row.join(delimiter) + lineEnd).join('');
const mapCells = convertCell => ROWS.map(row => row.map(convertCell));
const replacePrices = (...prices) =>
  ROWS.map((row, index) => (index ? row.with(3, prices[index - 1]) : row));
const [HEADER, FIRST_ROW, SECOND_ROW] = ROWS;

const SAVED_FORMS = {
  commas: joinRows(ROWS),
  semicolons: joinRows(ROWS, ';'),
  tabs: joinRows(ROWS, '\t'),
  'a UTF-8 byte order mark': `\ufeff${joinRows(ROWS)}`,
  'UTF-16LE': iconv.encode(joinRows(ROWS, '\t'), 'utf-16le', {addBOM: true}),
  'UTF-16BE': iconv.encode(joinRows(ROWS), 'utf-16be', {addBOM: true}),
  'UTF-16LE without a byte order mark': iconv.encode(
    joinRows(ROWS),
    'utf-16le',
  ),
  'UTF-16BE without a byte order mark': iconv.encode(
    joinRows(ROWS),
    'utf-16be',
  ),
  'Windows-1252': iconv.encode(
    joinRows(replacePrices('4,35 €', '£1250'), ';'),
    'windows-1252',
  ),
  'decomposed accents': joinRows(ROWS).normalize('NFD'),
  'CRLF line ends': joinRows(ROWS, ',', '\r\n'),
  'CR line ends': joinRows(ROWS, ',', '\r'),
  'mixed line ends': joinRows(ROWS).replace('\n', '\r\n'),
  'a title above the header': `Price list, January, 2027\n\n${joinRows(ROWS, ';')}`,
  'a title that starts like an image file': `BMW canteen\n${joinRows(ROWS)}`,
  'a DOS end-of-file character': `${joinRows(ROWS)}\n\x1a`,
  'a sep= line': `sep=;\n${joinRows(ROWS, ';')}`,
  'empty rows': joinRows([
    [],
    HEADER,
    ['', '', ''],
    FIRST_ROW,
    [' '],
    SECOND_ROW,
  ]),
  'empty columns': joinRows(ROWS.map(row => ['', ...row, '', ''])),
  'a repeated header': joinRows([HEADER, FIRST_ROW, HEADER, SECOND_ROW]),
  'spaces around values': joinRows(mapCells(cell => ` ${cell}\u00a0`)),
  'spaces around quoted values': joinRows(mapCells(cell => ` "${cell}" `)),
  'decimal commas': joinRows(replacePrices('4,35', '1.250,00'), ';'),
  'currency signs': joinRows(replacePrices('$4.35', '"$1,250.00"')),
  'a text formula': joinRows(ROWS).replace('0042', '="0042"'),
  'other headers': joinRows(
    ROWS.with(0, ['ITEM_NO.', 'description', 'UoM', 'Price (USD)']),
  ),
  'text cells': await buildWorkbook(ROWS),
  'numeric cells': await buildWorkbook(replacePrices(4.35 + 1e-15, 1250)),
  'a number formatted with leading zeros': await buildWorkbook(
    ROWS.with(1, FIRST_ROW.with(0, {value: 42, format: '0000'})),
  ),
  'a cover sheet and a title': await buildWorkbook([
    {sheet: 'Read me', data: [['Prices'], ['Valid from January']]},
    {sheet: 'Prices', data: [['Price list'], [], ...ROWS]},
  ]),
};

for (const [formName, content] of Object.entries(SAVED_FORMS)) {
  test(`a file with ${formName} gives the same products`, async () => {
    const report = await previewFile(admin, 'products', Buffer.from(content));

    assert.deepEqual(listMessages(report), []);
    assert.deepEqual(
      report.previewRows.map(({rowNumber, outcome, ...product}) => product),
      EXPECTED_PRODUCTS,
    );
  });
}

test('a short Windows-1252 file is not taken for another Latin encoding', async () => {
  const text = 'SKU,Name,Unit,Price\nA1,Tea,box,£4.35\nA2,Oil,tin,£2.00\n';

  const report = await previewFile(
    admin,
    'products',
    iconv.encode(text, 'windows-1252'),
  );

  assert.deepEqual(
    report.previewRows.map(row => row.priceCents),
    [435, 200],
  );
});

for (const encoding of ['utf-8', 'windows-1252']) {
  test(`the only accent of a long ${encoding} file is read`, async () => {
    const rows = Array.from({length: 5000}, (_, index) => [
      index,
      'Plain flour',
      'sack',
      1,
    ]);
    const text = joinRows([HEADER, ...rows, ['Z', 'Crème', '', 1]]);

    const {errors} = await previewFile(
      admin,
      'products',
      iconv.encode(text, encoding),
    );

    assert.equal(errors[0].recordName, 'Crème');
  });
}

test('decimal commas in coordinates do not pass for the delimiter', async () => {
  const {previewRows} = await previewFile(admin, 'buyers', [
    'Customers',
    'Store_Name;Street;Town;Latitude;lng',
    'Deli;1 Main St;Fernhill;42,334;−71,04',
    'Kiosk;2 Main St;Fernhill;42,5;-71,25',
  ]);

  assert.deepEqual(
    previewRows.map(({lat, lng}) => [lat, lng]),
    [
      [42.334, -71.04],
      [42.5, -71.25],
    ],
  );
});

test('a row number counts the title, empty rows and a multi-line value as the spreadsheet does', async () => {
  const report = await previewFile(admin, 'buyers', [
    'Customers',
    '',
    'Name,Address,City,Notes',
    'Deli,1 Main St,Fernhill,"Ring\ntwice"',
    'Kiosk,2 Main St,,',
  ]);

  assert.deepEqual(listMessages(report), ['5: City is missing']);
});
