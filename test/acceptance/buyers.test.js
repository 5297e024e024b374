import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  addBuyerEditor,
  captureLocation,
  openBuyer,
  readStoredBuyer,
} from '../buyers/buyerSteps';
import {addBuyer} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

test('saving a 12 m fix stores it, and the badge shows the location as set', async () => {
  const buyer = await addBuyer({name: 'Birchwood Bodega', city: 'Millbrook'});
  const phone = await launchAppAs(
    await addBuyerEditor({displayName: 'Sam Okafor'}),
  );
  await openBuyer(buyer);

  await captureLocation(phone, {lat: 37.7812, lng: -122.4534, accuracyM: 12});

  expect(
    await screen.findByText(/^±12 m, captured by Sam Okafor on /),
  ).toBeOnTheScreen();
  expect(await readStoredBuyer(buyer)).toMatchObject({
    lat: 37.7812,
    lng: -122.4534,
    locationAccuracyM: 12,
  });
  await pressButton('Back');
  expect(
    await screen.findByRole('button', {
      name: 'Birchwood Bodega, Millbrook, Location set',
    }),
  ).toBeOnTheScreen();
});

test('with location permission denied, Capture explains it and offers Open settings', async () => {
  const buyer = await addBuyer();
  const phone = await launchAppAs(await addBuyerEditor());
  phone.locationProvider.setAccess('denied');
  await openBuyer(buyer);

  await pressButton('Capture location here');

  const settingLabel = Platform.select({
    ios: 'While Using the App',
    android: 'Allow only while using the app',
  });
  expect(await screen.findByText('Allow location access')).toBeOnTheScreen();
  expect(screen.getByText(settingLabel)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(phone.locationProvider.openedSettings).toEqual(['app']);
});
