import {expect, test} from '../support/fixtures';

const CORS_HEADERS = {'access-control-allow-origin': '*'};
const LONG_NAME =
  'Abruzzo extra virgin olive oil from the hillside groves of the upper valley - early harvest - cold-pressed and unfiltered';

const getButton = (page, name) => page.getByRole('button', {name});

async function openMenu({page, signIn}, tabName) {
  await signIn('dana.whitlock');
  await page.getByRole('tab', {name: tabName}).click();
  await getButton(page, 'Import and export').click();
}

async function chooseFile({page, device}, name, lines) {
  await device.setNextFile(name, lines.join('\n'));
  await getButton(page, /^(Choose (a|another)|Change) file$/).click();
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

  await getButton(page, /^Import a file/).click();
  await captureScreenshot('spreadsheets-import-intro');

  await chooseFile(
    {page, device},
    'buyers-january.csv',
    buildBuyerLines(items),
  );
  await page.getByText('2 rows have problems').waitFor();
  await captureScreenshot('spreadsheets-import-preview');

  await getButton(page, 'Sales rep, Not imported').click();
  await captureScreenshot('spreadsheets-import-column-sheet');

  await page.getByRole('radio', {name: 'Contact'}).click();
  await page.getByText('2 rows have problems').waitFor();
  await page.getByRole('checkbox').click();
  await page.getByText('Lantern Bakery').scrollIntoViewIfNeeded();
  await captureScreenshot('spreadsheets-import-rows');

  await getButton(page, /^Import \d+ buyers/).click();
  await page.getByText(/buyers imported/).waitFor();
  await captureScreenshot('spreadsheets-import-result');
});

test('product import problems', async ({
  page,
  signIn,
  server,
  device,
  captureScreenshot,
}) => {
  await openMenu({page, signIn}, 'Products');
  await getButton(page, /^Import a file/).click();
  await chooseFile({page, device}, 'catalog.pdf', ['%PDF-1.7']);
  await page.getByText('This file can’t be imported').waitFor();
  await captureScreenshot('spreadsheets-import-refused');

  const pendingRoute = new Promise(resolve => {
    page.route(`${server.url}/products/import*`, resolve, {times: 1});
  });
  await chooseFile(
    {page, device},
    'wholesale-price-list-spring-and-summer-final.csv',
    [
      'SKU;Description;Sold by;Price;Net price',
      `PN-0000000000-0000000000-00001;${LONG_NAME.slice(0, 120)};pallet;999999,99;1`,
      '0042;Sea salt;box;4,35 €;1',
      '0043;Saffron;tin;1,250;1',
    ],
  );
  await captureScreenshot('spreadsheets-import-loading');

  await (await pendingRoute).fulfill({status: 500, headers: CORS_HEADERS});
  await page.getByText('Couldn’t check the file').waitFor();
  await captureScreenshot('spreadsheets-import-failed');

  await getButton(page, 'Retry').click();
  await page.getByText(/could each be/).waitFor();
  await captureScreenshot('spreadsheets-import-column-conflict');

  await getButton(page, /^Net price/).click();
  await page.getByRole('radio', {name: 'Not imported'}).click();
  await page.getByText(/^0042/).scrollIntoViewIfNeeded();
  await device.updateSettings({isOnline: false});
  await page
    .getByText(/^You’re offline/)
    .last()
    .waitFor();
  await captureScreenshot('spreadsheets-import-offline-long-content');
});

test('exports', async ({page, signIn, server, device, captureScreenshot}) => {
  await signIn('dana.whitlock');
  await getButton(page, 'Export delivered orders').click();
  await page.getByText(/order lines$/).waitFor();
  await captureScreenshot('spreadsheets-export-orders');

  const json = {code: 'xlsx_too_large', details: {rowCount: 184220}};
  await page.route(`${server.url}/orders/export?*`, route =>
    route.fulfill({status: 400, json, headers: CORS_HEADERS}),
  );
  await getButton(page, 'Export and share').click();
  await page.getByText('Too large for XLSX').waitFor();
  await captureScreenshot('spreadsheets-export-too-large');

  await page.route(`${server.url}/orders/export-summary?*`, route =>
    route.fulfill({json: {orderCount: 0}, headers: CORS_HEADERS}),
  );
  await page.getByRole('radio', {name: 'Last month'}).click();
  await page.getByText('No deliveries on these dates').waitFor();
  await captureScreenshot('spreadsheets-export-empty');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Products'}).click();
  await getButton(page, 'Import and export').click();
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
  await page.route(`${server.url}/buyers**`, route =>
    route.fulfill({json, headers: CORS_HEADERS}),
  );
  await signIn('dana.whitlock');
  await page.getByRole('tab', {name: 'Buyers'}).click();
  await getButton(page, 'Import a file').waitFor();
  await captureScreenshot('spreadsheets-empty-list');
});
