import {createApiClient} from '../../dev/testing/createApiClient';
import {test} from '../support/fixtures';
import {
  fillField,
  fillSearch,
  getButton,
  openTab,
  pressButton,
  selectRadio,
  waitForText,
} from '../support/interactions';

async function openSettings({page, signIn}, username = 'dana.whitlock') {
  await signIn(username);
  await pressButton(page, 'Settings');
}

test('admin', async ({page, signIn, device, captureScreenshot}) => {
  await openSettings({page, signIn});
  await waitForText(page, /^\d+ active/);
  await captureScreenshot('settings-admin');

  await pressButton(page, /^Map app/);
  await captureScreenshot('settings-map-app');
  await pressButton(page, 'Close');

  await pressButton(page, /^Privacy/);
  await captureScreenshot('settings-privacy');
  await pressButton(page, 'Back');

  await pressButton(page, /Every route starts/);
  await captureScreenshot('settings-depot');
  await device.updateSettings({isOnline: false});
  await captureScreenshot('settings-depot-offline');
});

test('organization', async ({page, signIn, captureScreenshot}) => {
  await openSettings({page, signIn});
  await pressButton(page, /^Organization/);
  await captureScreenshot('settings-organization');

  await pressButton(page, /^Time zone/);
  await captureScreenshot('settings-time-zone-picker');
  await fillSearch(page, 'zzzz');
  await captureScreenshot('settings-picker-no-results');
  await pressButton(page, 'Close');

  await pressButton(page, /^Currency/);
  await captureScreenshot('settings-currency-picker');
  await fillSearch(page, 'eur');
  await selectRadio(page, /^Euro/);
  await pressButton(page, 'Save settings');
  await captureScreenshot('settings-currency-dialog');

  await pressButton(page, 'Cancel');
  await fillField(page, 'Average speed', '500');
  await captureScreenshot('settings-organization-error');
});

test('toast', async ({page, signIn, captureScreenshot}) => {
  await openSettings({page, signIn});
  await pressButton(page, /^Organization/);
  await fillField(page, 'Average speed', '35');
  await pressButton(page, 'Save settings');
  await waitForText(page, /saved$/);
  await captureScreenshot('settings-saved-toast');
});

test('user with an unsent capture', async ({
  page,
  signIn,
  device,
  captureScreenshot,
}) => {
  await signIn('marco.reyes');
  await openTab(page, 'Buyers');
  await selectRadio(page, /^Needs location/);
  await getButton(page, /No location$/)
    .first()
    .click();
  await pressButton(page, 'Capture location here');
  await device.updateSettings({isOnline: false});
  await pressButton(page, 'Save location');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await captureScreenshot('settings-user-offline');

  await pressButton(page, 'Sign out');
  await captureScreenshot('settings-sign-out-dialog');
});

test('new organization', async ({
  page,
  server,
  signIn,
  signInToApi,
  device,
  captureScreenshot,
}) => {
  const testControls = createApiClient(server.url);
  const password = 'correct horse battery';
  const addUser = fields =>
    testControls.post('/dev/users', {
      role: 'admin',
      permissions: [],
      password,
      ...fields,
    });
  await testControls.post('/dev/reset', {});
  await addUser({username: 'dana', displayName: 'Dana Whitlock'});
  await device.evaluateAdapters(({clock}) =>
    clock.setTimeZone('Europe/Berlin'),
  );
  await signIn('dana', password);
  await waitForText(page, '0 of 4 done');
  await captureScreenshot('settings-checklist-start');

  await pressButton(page, 'Finish later');
  await pressButton(page, 'Settings');
  await captureScreenshot('settings-new-organization');
  await pressButton(page, /^Finish setting up/);

  await pressButton(page, 'Set currency');
  await captureScreenshot('settings-organization-proposed');
  await fillField(page, 'Business name', 'Wren Bay Provisions');
  await pressButton(page, 'Save settings');

  await pressButton(page, 'Set depot');
  await pressButton(page, 'Save depot');
  await captureScreenshot('settings-depot-missing');
  await pressButton(page, 'Capture location here');
  await pressButton(page, 'Save location');
  await getButton(page, 'Add a product').waitFor();
  await captureScreenshot('settings-checklist-products');

  const api = await signInToApi('dana', password);
  await api.post('/products', {
    productCode: 'A-1',
    name: 'Salt',
    unit: 'Box',
    priceCents: 200,
  });
  await api.post('/buyers', {
    name: 'Corner Shop',
    address: '1 Main St',
    city: 'Fernhill',
  });
  await addUser({username: 'sam', displayName: 'Sam Okafor'});
  await pressButton(page, 'Add a product');
  await pressButton(page, 'Back');
  await waitForText(page, '4 of 4 done');
  await captureScreenshot('settings-checklist-complete');
});
