import {expect, test} from '../support/fixtures';
import {
  getButton,
  openTab,
  pressButton,
  selectRadio,
  waitForText,
} from '../support/interactions';
import {stubResponses} from '../support/stubResponses';

const LONG_NAME =
  'Abruzzo extra virgin olive oil from the hillside groves of the upper valley - early harvest - cold-pressed and unblended';

/** Fictional shops: “Sklep Spożywczy Żuraw”, “Piekarnia Złoty Kłos” and “Delikatesy Pod Dębem”. */
const WINDOWS_1250_FILE = Buffer.from(
  [
    'Shop name;Street;Town',
    'Sklep Spo\xbfywczy \xafuraw;ul. D\xb3uga 12;Gda\xf1sk',
    'Piekarnia Z\xb3oty K\xb3os;ul. \x8cl\xb9ska 4;\xa3\xf3d\x9f',
    'Delikatesy Pod D\xeabem;ul. Le\x9cna 7;Pozna\xf1',
  ].join('\n'),
  'latin1',
);

async function openMenu({page, signIn}, tabName) {
  await signIn('dana.whitlock');
  await openTab(page, tabName);
  await pressButton(page, 'Import and export');
}

async function chooseFile({page, device}, name, lines) {
  await device.setNextFile(name, lines.join('\n'));
  await pressButton(page, /^(Choose (a|another)|Change) file$/);
}

/** Fictional buyers: new ones, the first stored ones with and without a change, and two mistakes. */
function buildBuyerLines(storedBuyers) {
  const storedLines = storedBuyers.map(
    ({name, address, city, phone, buyerCode}, index) =>
      [
        name,
        address,
        city,
        index % 3 ? '(415) 555-0170' : phone,
        buyerCode,
        'Sam',
      ].join(';'),
  );
  const newLines = Array.from(
    {length: 124},
    (_, index) =>
      `Kiosk ${index + 1};${index + 1} Harbor Walk;Eastvale;;K-${index};Sam`,
  );
  return [
    'Shop name;Street;Town;Tel;Account no.;Sales rep',
    'Lantern Bakery;26 Lantern Way;Eastvale;(415) 555-0142;C-0931;Sam',
    ...storedLines,
    'Harbor Lights Café;4 Pier Rd;;;C-0932;Sam',
    ...newLines,
    'Plum Tree Deli;9 Plum St;Fernhill;#N/A;C-0933;Sam',
  ];
}

test('buyer import', async ({
  page,
  signIn,
  signInToApi,
  device,
  captureScreenshot,
}) => {
  const api = await signInToApi('dana.whitlock');
  const {items} = await api.get('/buyers?limit=21');
  await openMenu({page, signIn}, 'Buyers');
  await captureScreenshot('spreadsheets-menu');

  await pressButton(page, /^Import a file/);
  await captureScreenshot('spreadsheets-import-intro');

  await chooseFile(
    {page, device},
    'buyers-january.csv',
    buildBuyerLines(items),
  );
  await waitForText(page, '2 rows have problems');
  await captureScreenshot('spreadsheets-import-preview');

  await pressButton(page, 'Sales rep, Not imported');
  await captureScreenshot('spreadsheets-import-column-sheet');

  await selectRadio(page, 'Contact');
  await waitForText(page, '2 rows have problems');
  await page.getByRole('checkbox').click();
  await page.getByText('Lantern Bakery').scrollIntoViewIfNeeded();
  await captureScreenshot('spreadsheets-import-rows');

  await pressButton(page, /^Import \d+ buyers/);
  await waitForText(page, /buyers imported/);
  await captureScreenshot('spreadsheets-import-result');
});

test('encoding check', async ({page, signIn, device, captureScreenshot}) => {
  await openMenu({page, signIn}, 'Buyers');
  await pressButton(page, /^Import a file/);
  await device.setNextFile('sklepy.csv', WINDOWS_1250_FILE);
  await pressButton(page, 'Choose a file');
  await waitForText(page, 'Read as Western European');
  await captureScreenshot('spreadsheets-import-encoding');

  await pressButton(page, 'Change how letters are read');
  await captureScreenshot('spreadsheets-import-encoding-sheet');

  await selectRadio(page, /^Central European/);
  await waitForText(page, '“Łódź”');
  await captureScreenshot('spreadsheets-import-encoding-corrected');
});

test('product import problems', async ({
  page,
  signIn,
  server,
  device,
  captureScreenshot,
}) => {
  await openMenu({page, signIn}, 'Products');
  await pressButton(page, /^Import a file/);
  await chooseFile({page, device}, 'catalog.pdf', ['%PDF-1.7']);
  await waitForText(page, 'This file can’t be imported');
  await captureScreenshot('spreadsheets-import-refused');

  const importUrl = `${server.url}/products/import*`;
  const setResponse = await stubResponses(page, importUrl);
  await chooseFile(
    {page, device},
    'wholesale-price-list-spring-and-summer-final.csv',
    [
      'SKU;Description;Sold by;Price;Net price',
      `PN-0000000000-0000000000-00001;${LONG_NAME};pallet;999999,99;1`,
      '0042;Sea salt;box;4,35 €;1',
      '0043;Saffron;tin;1,250;1',
    ],
  );
  await captureScreenshot('spreadsheets-import-loading');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t check the file');
  await captureScreenshot('spreadsheets-import-failed');

  await page.unroute(importUrl);
  await pressButton(page, 'Retry');
  await waitForText(page, /could each be/);
  await captureScreenshot('spreadsheets-import-column-conflict');

  await pressButton(page, /^Net price/);
  await selectRadio(page, 'Not imported');
  await page.getByText(/^0042/).scrollIntoViewIfNeeded();
  await device.updateSettings({isOnline: false});
  await waitForText(page, /^You’re offline/);
  await captureScreenshot('spreadsheets-import-offline-long-content');
});

test('exports', async ({page, signIn, server, device, captureScreenshot}) => {
  await signIn('dana.whitlock');
  await pressButton(page, 'Export delivered orders');
  await waitForText(page, /^[\d,]+ items$/);
  await captureScreenshot('spreadsheets-export-orders');

  const json = {code: 'xlsx_too_large', details: {rowCount: 184220}};
  await stubResponses(page, `${server.url}/orders/export?*`, {
    status: 400,
    json,
  });
  await pressButton(page, 'Export and share');
  await waitForText(page, 'Too large for XLSX');
  await captureScreenshot('spreadsheets-export-too-large');

  await stubResponses(page, `${server.url}/orders/export-summary?*`, {
    json: {orderCount: 0},
  });
  await selectRadio(page, 'Last month');
  await waitForText(page, 'No deliveries on these dates');
  await captureScreenshot('spreadsheets-export-empty');

  await pressButton(page, 'Back');
  await openTab(page, 'Products');
  await pressButton(page, 'Import and export');
  await device.updateSettings({isOnline: false});
  await expect(getButton(page, /^Export as CSV/)).toBeDisabled();
  await captureScreenshot('spreadsheets-menu-offline');
});

test('empty list', async ({page, signIn, server, captureScreenshot}) => {
  const json = {
    items: [],
    nextCursor: null,
    allCount: 0,
    needsLocationCount: 0,
  };
  await stubResponses(page, `${server.url}/buyers**`, {json});
  await signIn('dana.whitlock');
  await openTab(page, 'Buyers');
  await getButton(page, 'Import a file').waitFor();
  await captureScreenshot('spreadsheets-empty-list');
});
