import {screen, userEvent} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {backend} from '../support/backend';
import {addBuyer} from '../support/fixtures';
import {fillField, pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';
import {
  addBuyerEditor,
  launchAtBuyer,
  openBuyer,
  readStoredBuyer,
} from './buyerSteps';

const DISCARD_TITLE = 'Discard your changes?';

async function openCoordinatesSheet() {
  await launchAtBuyer(await addBuyer());
  await pressButton('Enter coordinates');
}

afterEach(() => jest.restoreAllMocks());

test('a pasted map link is stored, and labelled as entered', async () => {
  const buyer = await addBuyer();
  await launchAppAs(await addBuyerEditor({displayName: 'Sam Okafor'}));
  await openBuyer(buyer);
  await pressButton('Enter coordinates');

  await fillField(
    'Map link or coordinates',
    'https://maps.apple.com/?ll=37.775,-122.42',
  );
  await pressButton('Save location');

  expect(
    await screen.findByText(/^Entered by Sam Okafor on /),
  ).toBeOnTheScreen();
  expect(await readStoredBuyer(buyer)).toMatchObject({
    lat: 37.775,
    lng: -122.42,
    locationAccuracyM: null,
  });
});

test('latitude 91 gets a message at the field, and the input is kept', async () => {
  await openCoordinatesSheet();
  await fillField('Latitude', '91');
  await fillField('Longitude', '10');

  await pressButton('Save location');

  expect(
    await screen.findByHintText('Enter a number from -90 to 90'),
  ).toHaveDisplayValue('91');
  expect(backend.network.listRequests('PUT')).toEqual([]);
});

test.each(['Map link or coordinates', 'Latitude', 'Longitude'])(
  'closing the sheet asks first, and can keep the text of %s',
  async label => {
    await openCoordinatesSheet();
    await fillField(label, '37');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('37');
  },
);

test('Android back asks before discarding typed text', async () => {
  await launchAtBuyer(await addBuyer());
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Enter coordinates');
  await userEvent.type(await screen.findByLabelText('Latitude'), '37');

  const [, handleBackPress] = addListener.mock.lastCall;
  handleBackPress();

  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('Discard closes the sheet and the question', async () => {
  await openCoordinatesSheet();
  await fillField('Latitude', '37');

  await pressButton('Close');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', {name: 'Enter coordinates'}),
  ).toBeOnTheScreen();
});

test('the sheet closes without a question when nothing was typed', async () => {
  await openCoordinatesSheet();

  await pressButton('Close');

  expect(
    await screen.findByRole('button', {name: 'Enter coordinates'}),
  ).toBeOnTheScreen();
});
