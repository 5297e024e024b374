import {expect, test} from '../support/fixtures';
import {
  fillField,
  fillSearch,
  openTab,
  pressButton,
  selectRadio,
  waitForText,
} from '../support/interactions';
import {stubResponses} from '../support/stubResponses';

const LONG_NAME =
  'The Original Fernhill and District Cooperative Wholesale Bakery, Delicatessen and Fine Cheese Emporium on Orchard Avenue';

async function openBuyer(page, name) {
  await fillSearch(page, name.slice(0, 30));
  await pressButton(page, new RegExp(`^${name}, `));
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

test('directory', async ({page, signIn, captureScreenshot}) => {
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await waitForText(page, 'Location set');
  await captureScreenshot('buyers-list');

  await selectRadio(page, /^Needs location/);
  await expect(page.getByText('Location set')).toHaveCount(0);
  await captureScreenshot('buyers-needs-location');

  await fillSearch(page, 'zucchini');
  await waitForText(page, 'No matches');
  await captureScreenshot('buyers-no-results');
});

test('directory without rows', async ({
  page,
  server,
  signIn,
  captureScreenshot,
}) => {
  const setResponse = await stubResponses(page, `${server.url}/buyers**`);
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await captureScreenshot('buyers-loading');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t load this');
  await captureScreenshot('buyers-load-failed');

  await setResponse({
    json: {items: [], nextCursor: null, allCount: 0, needsLocationCount: 0},
  });
  await pressButton(page, 'Retry');
  await waitForText(page, 'No buyers yet');
  await captureScreenshot('buyers-empty');
});

test('detail', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const api = await signInToApi('dana.whitlock');
  const longNameBuyer = await api.post('/buyers', {
    name: LONG_NAME,
    address: 'Unit 14, The Old Granary, 1180 Upper Orchard Avenue',
    city: 'Fernhill',
    phone: '+1 (415) 555-0199',
    lat: 37.7912,
    lng: -122.4301,
  });
  await signIn('dana.whitlock');
  await openTab(page, 'Buyers');
  await openBuyer(page, 'Juniper Market');
  await captureScreenshot('buyers-detail');
  await page.getByText('A buyer with open orders').scrollIntoViewIfNeeded();
  await captureScreenshot('buyers-detail-orders');
  await pressButton(page, 'Edit buyer');
  await expect(page.getByLabel('Name', {exact: true})).toBeVisible();
  await captureScreenshot('buyers-form-edit');
  await pressButton(page, 'Back');

  await pressButton(page, 'Back');
  await fillSearch(page, 'orchard cheese');
  await waitForText(page, LONG_NAME);
  await captureScreenshot('buyers-list-long-name');
  await openBuyer(page, LONG_NAME);
  await captureScreenshot('buyers-detail-long-name');
  await pressButton(page, 'Delete buyer');
  await captureScreenshot('buyers-delete');

  await pressButton(page, 'Cancel');
  await api.delete(`/buyers/${longNameBuyer.id}`);
  await pressButton(page, 'Edit buyer');
  await waitForText(page, 'This no longer exists');
  await captureScreenshot('buyers-not-found');
});

test('form', async ({page, signIn, captureScreenshot}) => {
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await pressButton(page, 'Add buyer');
  await captureScreenshot('buyers-form-new');

  await fillField(page, 'Name', `${LONG_NAME}!`);
  await pressButton(page, 'Save buyer');
  await waitForText(page, 'Enter the city');
  await captureScreenshot('buyers-form-errors');

  await fillField(page, 'Name', 'Juniper Market East');
  await fillField(page, 'Contact', 'Nora Castillo');
  await fillField(page, 'Phone', '(415) 555-0142');
  await fillField(page, 'Address', '26 Lantern Way');
  await fillField(page, 'City', 'Eastvale');
  await fillField(page, 'Customer number', 'C-0931');
  await fillField(
    page,
    'Notes',
    'Second shop. Ring the bell at the loading bay.',
  );
  await pressButton(page, 'Save buyer');
  await waitForText(page, 'A similar buyer already exists');
  await captureScreenshot('buyers-form-similar');
});

test('capture access', async ({page, device, signIn, captureScreenshot}) => {
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await openBuyer(page, 'Birchwood Bodega');
  await captureScreenshot('buyers-detail-no-location');

  for (const [name, settings, title] of [
    ['asking', {locationAccess: 'undetermined'}, 'Waiting for your permission'],
    ['denied', {locationAccess: 'denied'}, 'Allow location access'],
    [
      'approximate',
      {locationAccess: 'approximate'},
      'Turn on precise location',
    ],
    ['service-off', {isLocationServiceEnabled: false}, 'Turn on location'],
  ]) {
    await device.updateSettings(settings);
    await pressButton(page, 'Capture location here');
    await waitForText(page, title);
    await captureScreenshot(`buyers-capture-${name}`);
    await pressButton(page, /^(Cancel|Not now)$/);
  }
});

test('capture fixes', async ({page, device, signIn, captureScreenshot}) => {
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await openBuyer(page, 'Juniper Market');
  await device.updateSettings({fixAccuracyM: null});
  await pressButton(page, 'Capture location here');
  await waitForText(page, 'Finding your position');
  await captureScreenshot('buyers-capture-searching');

  await device.advanceClock(30000);
  await waitForText(page, 'No position after 30 seconds');
  await captureScreenshot('buyers-capture-timed-out');

  await device.updateSettings({fixAccuracyM: 85});
  await pressButton(page, 'Retry');
  await waitForText(page, 'Weak signal');
  await captureScreenshot('buyers-capture-weak');

  await device.updateSettings({fixAccuracyM: 8});
  await pressButton(page, /^(Retry|Try again)$/);
  await waitForText(page, 'Good fix');
  await captureScreenshot('buyers-capture-good');

  await pressButton(page, 'Save location');
  await captureScreenshot('buyers-capture-far');
  await pressButton(page, 'Move location');
  await waitForText(page, /^±8 m, captured by/);
  await captureScreenshot('buyers-capture-saved');
});

test('coordinates', async ({page, signIn, captureScreenshot}) => {
  await signIn('sam.okafor');
  await openTab(page, 'Buyers');
  await openBuyer(page, 'Birchwood Bodega');
  await pressButton(page, 'Enter coordinates');
  await fillField(
    page,
    'Map link or coordinates',
    'https://maps.app.goo.gl/Fictional',
  );
  await fillField(page, 'Latitude', '91');
  await pressButton(page, 'Save location');
  await captureScreenshot('buyers-coordinates-errors');

  await fillField(
    page,
    'Map link or coordinates',
    'https://maps.apple.com/?ll=37.7842,-122.4581',
  );
  await captureScreenshot('buyers-coordinates');

  await pressButton(page, 'Close');
  await captureScreenshot('buyers-coordinates-discard');
});

test('offline', async ({
  page,
  device,
  signIn,
  signInToApi,
  captureScreenshot,
}) => {
  await signIn('sam.okafor');
  await device.waitForFirstSync();
  await openTab(page, 'Buyers');
  await device.updateSettings({isOnline: false});
  await openBuyer(page, 'Birchwood Bodega');
  await pressButton(page, 'Capture location here');
  await pressButton(page, 'Save location');
  await waitForText(page, 'Location kept on your phone');
  await captureScreenshot('buyers-detail-pending');

  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await expect(
    page.getByText('Location kept on your phone'),
  ).not.toBeInViewport();
  await captureScreenshot('buyers-list-offline');

  const api = await signInToApi('dana.whitlock');
  const [buyer] = (await api.get('/buyers?q=Birchwood+Bodega')).items;
  await api.put(`/buyers/${buyer.id}/location`, {lat: 37.7842, lng: -122.4581});
  await device.updateSettings({isOnline: true});
  await waitForText(page, 'A newer one was saved first.');
  await captureScreenshot('buyers-capture-rejected');
});
