import {createApiClient} from '../../dev/testing/createApiClient';
import {test} from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', {name});

async function openSettings({page, signIn}, username = 'dana.whitlock') {
  await signIn(username);
  await getButton(page, 'Settings').click();
}

test('admin', async ({page, signIn, device, captureScreenshot}) => {
  await openSettings({page, signIn});
  await page.getByText(/^\d+ active/).waitFor();
  await captureScreenshot('settings-admin');

  await getButton(page, /^Privacy/).click();
  await captureScreenshot('settings-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, /Every route starts/).click();
  await captureScreenshot('settings-depot');
  await device.updateSettings({isOnline: false});
  await captureScreenshot('settings-depot-offline');
});

test('organization', async ({page, signIn, captureScreenshot}) => {
  await openSettings({page, signIn});
  await getButton(page, /^Organization/).click();
  await captureScreenshot('settings-organization');

  await getButton(page, /^Time zone/).click();
  await captureScreenshot('settings-time-zone-picker');
  await page.getByLabel('Search city or country').fill('zzzz');
  await captureScreenshot('settings-picker-no-results');
  await getButton(page, 'Close').last().click();

  await getButton(page, /^Currency/).click();
  await captureScreenshot('settings-currency-picker');
  await page.getByLabel('Search name or code').fill('eur');
  await page.getByRole('radio', {name: /^Euro/}).click();
  await getButton(page, 'Save settings').click();
  await captureScreenshot('settings-currency-dialog');

  await getButton(page, 'Cancel').last().click();
  await page.getByLabel('Average speed').fill('500');
  await captureScreenshot('settings-organization-error');
});

test('user with an unsent capture', async ({
  page,
  signIn,
  device,
  captureScreenshot,
}) => {
  await signIn('marco.reyes');
  await page.getByRole('tab', {name: 'Buyers'}).click();
  await page.getByRole('radio', {name: /^Needs location/}).click();
  await getButton(page, /No location$/)
    .first()
    .click();
  await getButton(page, 'Capture location here').click();
  await device.updateSettings({isOnline: false});
  await getButton(page, 'Save location').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await captureScreenshot('settings-user-offline');

  await getButton(page, 'Sign out').click();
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
  await page.getByText('0 of 4 done').waitFor();
  await captureScreenshot('settings-checklist-start');

  await getButton(page, 'Finish later').click();
  await getButton(page, 'Settings').click();
  await captureScreenshot('settings-new-organization');
  await getButton(page, /^Finish setting up/).click();

  await getButton(page, 'Set currency').click();
  await captureScreenshot('settings-organization-proposed');
  await page.getByLabel('Business name').fill('Wren Bay Provisions');
  await getButton(page, 'Save settings').click();

  await getButton(page, 'Set depot').click();
  await getButton(page, 'Save depot').click();
  await captureScreenshot('settings-depot-missing');
  await getButton(page, 'Capture location here').click();
  await getButton(page, 'Save location').click();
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
  await getButton(page, 'Add a product').click();
  await getButton(page, 'Back').click();
  await page.getByText('4 of 4 done').waitFor();
  await captureScreenshot('settings-checklist-complete');
});
