import {expect, test} from '../support/fixtures';

const DOOR = {lat: 37.7842, lng: -122.4581};

test('a salesperson finds a buyer and captures its location offline, and it is sent on reconnect', async ({
  page,
  device,
  signIn,
  signInToApi,
}) => {
  await signIn('sam.okafor');
  await device.waitForFirstSync();

  await device.updateSettings({isOnline: false, position: DOOR});
  await device.restartApp();
  await page.getByRole('tab', {name: 'Buyers'}).click();
  await expect(page.getByText(/^Last synced today at/).last()).toBeVisible();

  await page
    .getByRole('searchbox', {name: 'Search buyers'})
    .fill('bodega birch');
  await page
    .getByRole('button', {name: 'Birchwood Bodega, Millbrook, No location'})
    .click();
  await page.getByRole('button', {name: 'Capture location here'}).click();
  await page.getByRole('button', {name: 'Save location'}).click();
  await expect(page.getByText(/^±8 m, captured today at/)).toBeVisible();

  await device.updateSettings({isOnline: true});

  await expect(page.getByText(/^±8 m, captured by Sam Okafor/)).toBeVisible();
  const api = await signInToApi('dana.whitlock');
  const {items} = await api.get('/buyers?q=Birchwood+Bodega');
  expect(items).toMatchObject([{...DOOR, locationAccuracyM: 8}]);
});
