import {screen, waitFor} from '@testing-library/react-native';

import {version} from '../../package.json';
import {showToast} from '../../src/utils/showToast';
import {addUser, backend, DEPOT} from '../support/backend';
import {addBuyer, addOrder, addProduct} from '../support/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  createSignedInPhone,
  goOffline,
  launchApp,
  launchAppAs,
  waitForFirstSync,
} from '../support/launchApp';

const NEARBY_LOCATION = {lat: DEPOT.lat + 0.001, lng: DEPOT.lng};

function getSettings() {
  return backend.admin.api.get('/settings');
}

async function openSettings(user = backend.admin) {
  const phone = await launchAppAs(user);
  await pressButton('Settings');
  return phone;
}

async function captureLocation(phone) {
  await pressButton('Capture location here');
  await waitFor(() => expect(phone.locationProvider.activeWatchCount).toBe(1));
  phone.locationProvider.emitFix(NEARBY_LOCATION);
  await pressButton('Save location');
}

describe('Settings', () => {
  test('shows a user their account and the version, without Administration', async () => {
    await openSettings(await addUser({displayName: 'Marco Reyes'}));

    expect(await screen.findByText('Marco Reyes')).toBeOnTheScreen();
    expect(screen.getByText(`Cratelane ${version}`)).toBeOnTheScreen();
    expect(screen.queryByText('Administration')).toBeNull();
  });

  test('links to a privacy note that names the map provider', async () => {
    await openSettings(await addUser());

    await pressButton(/^Privacy/);

    expect(
      await screen.findByText(/your phone’s map provider/),
    ).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('works offline and deletes the tokens', async () => {
    const phone = await launchAppAs(await addUser());
    await goOffline(phone);
    await pressButton('Settings');

    await pressButton('Sign out');

    await screen.findByRole('button', {name: 'Sign in'});
    await waitFor(async () =>
      expect(await phone.tokenStorage.readTokens()).toBeNull(),
    );
  });

  test('warns of an unsent capture first', async () => {
    await addBuyer({name: 'Corner Shop'});
    const phone = await launchAppAs(
      await addUser({permissions: ['buyers.edit']}),
    );
    await waitForFirstSync(phone);
    await goOffline(phone);
    await pressButton(/^Corner Shop/);
    await captureLocation(phone);
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(
      await screen.findByText('1 location not sent yet'),
    ).toBeOnTheScreen();
    await pressButton('Delete and sign out');
    expect(
      await screen.findByRole('button', {name: 'Sign in'}),
    ).toBeOnTheScreen();
  });
});

describe('the depot', () => {
  test('takes a captured location together with its new name', async () => {
    const phone = await openSettings();
    await pressButton(/^Main depot/);
    await fillField('Depot name', 'North yard');

    await captureLocation(phone);

    expect(
      await screen.findByRole('button', {name: /^North yard/}),
    ).toBeOnTheScreen();
    expect(await getSettings()).toMatchObject({
      depotLat: NEARBY_LOCATION.lat,
      depotLng: NEARBY_LOCATION.lng,
    });
  });

  test('keeps a captured location for a retry when saving fails', async () => {
    const phone = await openSettings();
    await pressButton(/^Main depot/);
    backend.network.respondWithStatus('PATCH /settings', 500, 1);
    await captureLocation(phone);
    await screen.findByText('Not saved');

    await pressButton('Save depot');

    await screen.findByText('Depot saved');
    expect(await getSettings()).toMatchObject({depotLat: NEARBY_LOCATION.lat});
  });
});

describe('the organization form', () => {
  async function openOrganization(changes = {organizationName: 'Wren Bay'}) {
    await backend.admin.api.patch('/settings', changes);
    const phone = await createSignedInPhone();
    phone.clock.setTimeZone('Asia/Calcutta');
    await launchApp(phone);
    await pressButton('Settings');
    await pressButton(/^Organization/);
  }

  async function chooseEuro() {
    await pressButton(/^Currency/);
    await fillField('Search name or code', 'eur');
    await pressControl('radio', /^Euro/);
  }

  async function saveSettings() {
    await pressButton('Save settings');
    await screen.findByText('Settings saved');
  }

  test('applies a new currency to the other screens without a further request', async () => {
    await addProduct({priceCents: 435});
    await openOrganization();
    await chooseEuro();
    const liftRule = backend.network.holdResponses('GET /me');

    await saveSettings();

    await pressButton('Back');
    await openTab('Products');
    expect(await screen.findByText('€4.35')).toBeOnTheScreen();
    liftRule();
  });

  test('asks before changing the currency once an order exists', async () => {
    await addOrder();
    await openOrganization();
    await chooseEuro();

    await pressButton('Save settings');

    expect(
      await screen.findByText(/\$100\.00 will show as €100\.00/),
    ).toBeOnTheScreen();
    expect(backend.network.listRequests('PATCH')).toEqual([]);
    await pressButton('Change currency');
    expect(await screen.findByText(/^EUR · /)).toBeOnTheScreen();
  });

  test('proposes the time zone of the phone to a new organization', async () => {
    await openOrganization({organizationName: null});
    await screen.findByText(/^Suggested from this phone/);
    await fillField('Business name', 'Wren Bay');

    await saveSettings();

    expect(await getSettings()).toMatchObject({timeZone: 'Asia/Kolkata'});
  });

  test('saves a time zone found by its city', async () => {
    await openOrganization();
    await pressButton('Time zone, UTC');
    await fillField('Search city or country', 'koln');
    await pressControl('radio', /Germany/);

    await saveSettings();

    expect(await getSettings()).toMatchObject({timeZone: 'Europe/Berlin'});
  });

  test('shows the speed in the chosen unit without altering the stored one', async () => {
    await openOrganization();

    await pressControl('tab', 'Miles');

    expect(screen.getByLabelText('Average speed')).toHaveDisplayValue('22');
    await saveSettings();
    expect(await getSettings()).toMatchObject({
      distanceUnit: 'mi',
      averageSpeedKmh: 35,
    });
  });

  test('refuses a speed outside the range of the chosen unit', async () => {
    await openOrganization({organizationName: 'Wren Bay', distanceUnit: 'mi'});
    await fillField('Average speed', '81');

    await pressButton('Save settings');

    expect(
      await screen.findByText('Enter a whole number from 4 to 80'),
    ).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  const RAISED_STYLE = {marginBottom: 142};

  async function showToastOnSettings() {
    await openSettings();
    await screen.findByRole('heading', {name: 'Settings'});
    showToast({title: 'Saved'});
    await screen.findByText('Saved');
    return screen.getByTestId('toast');
  }

  test('is at the bottom of a screen without bottom controls', async () => {
    expect(await showToastOnSettings()).not.toHaveStyle(RAISED_STYLE);
  });

  test.each([
    {control: 'a tab bar', buttonName: 'Back'},
    {control: 'a footer', buttonName: /^Organization/},
    {control: 'a floating button', buttonName: /^Users/},
    {control: 'a sheet', buttonName: /^Map app/},
  ])('rises when $control appears', async ({buttonName}) => {
    const toast = await showToastOnSettings();

    await pressButton(buttonName);

    await waitFor(() => expect(toast).toHaveStyle(RAISED_STYLE));
  });
});
