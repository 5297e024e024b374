import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addBuyer, addLocatedBuyer} from '../support/fixtures';
import {fillField, pressButton} from '../support/interactions';
import {goOffline, launchAppAs} from '../support/launchApp';
import {addBuyerEditor, openBuyer, readStoredBuyer} from './buyerSteps';

async function fillBuyerForm(textsByLabel) {
  await pressButton('Add buyer');
  const texts = {
    Name: 'Tin Roof Coffee',
    Address: '26 Lantern Way',
    City: 'Eastvale',
    ...textsByLabel,
  };
  for (const [label, text] of Object.entries(texts)) {
    await fillField(label, text);
  }
}

async function fillNewBuyer(textsByLabel) {
  const phone = await launchAppAs(await addBuyerEditor());
  await fillBuyerForm(textsByLabel);
  return phone;
}

async function openEditForm(buyer) {
  await launchAppAs(await addBuyerEditor());
  await openBuyer(buyer);
  await pressButton('Edit buyer');
  await screen.findByLabelText('Name');
}

async function listStoredBuyers() {
  return (await backend.admin.api.get('/buyers')).items;
}

test('a new buyer is stored without a location, and its detail opens', async () => {
  await fillNewBuyer({Contact: ' Nora Castillo ', 'Customer number': '0042'});

  await pressButton('Save buyer');

  expect(await screen.findByText('No location yet')).toBeOnTheScreen();
  expect(await listStoredBuyers()).toMatchObject([
    {
      name: 'Tin Roof Coffee',
      contactName: 'Nora Castillo',
      buyerCode: '0042',
      phone: null,
      lat: null,
      lng: null,
    },
  ]);
});

test.each([
  [
    'a 121-character name',
    'Name',
    'x'.repeat(121),
    'Use 120 characters or fewer',
  ],
  [
    'a NUL byte',
    'Notes',
    'a\0b',
    'This has a character that can’t be saved. Retype it.',
  ],
  ['an empty city', 'City', '', 'Enter the city'],
])(
  '%s gets a message at the field, and the input is kept',
  async (_, label, text, message) => {
    await fillNewBuyer({[label]: text});

    await pressButton('Save buyer');

    expect(await screen.findByHintText(message)).toBe(
      screen.getByLabelText(label),
    );
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(await listStoredBuyers()).toEqual([]);
  },
);

test('a customer number that is in use gets a message at the field', async () => {
  await addBuyer({buyerCode: 'C-1'});
  await fillNewBuyer({'Customer number': 'c-1'});

  await pressButton('Save buyer');

  expect(
    await screen.findByHintText('Another buyer has this number'),
  ).toHaveDisplayValue('c-1');
});

describe('a similar buyer', () => {
  beforeEach(async () => {
    await addBuyer({name: 'Juniper Market', phone: '(415) 555-0142'});
    await fillNewBuyer({Phone: '415-555-0142'});
    await pressButton('Save buyer');
    await screen.findByText('It has the same phone number.');
  });

  test('is shown before anything is stored', async () => {
    expect(
      screen.getByRole('button', {name: /Juniper Market/}),
    ).toBeOnTheScreen();
    expect(await listStoredBuyers()).toHaveLength(1);
  });

  test('does not prevent saving a second buyer', async () => {
    await pressButton('Save as a new buyer');

    await screen.findByText('Buyer saved');
    expect(await listStoredBuyers()).toHaveLength(2);
  });

  test('is searched for again after the input changes', async () => {
    await fillField('Phone', '');
    await fillField('Name', 'Juniper Markets');
    await fillField('City', 'Fernhill');

    await pressButton('Save buyer');

    expect(
      await screen.findByText('It has a similar name in the same city.'),
    ).toBeOnTheScreen();
  });
});

test('a similar buyer can be used for the order that was adding a new one', async () => {
  await addBuyer({name: 'Juniper Market', phone: '(415) 555-0142'});
  await launchAppAs(
    await addUser({permissions: ['orders.edit', 'buyers.edit']}),
  );
  await pressButton('New order');
  await pressButton('Choose a buyer');
  await fillBuyerForm({Phone: '415-555-0142'});
  await pressButton('Save buyer');

  await pressButton('Use Juniper Market instead');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', {name: 'Buyer, Juniper Market'}),
  ).toBeOnTheScreen();
  expect(await listStoredBuyers()).toHaveLength(1);
});

test('saving again after a lost response stores one buyer', async () => {
  await fillNewBuyer();
  backend.network.dropResponses('POST /buyers');
  await pressButton('Save buyer');
  await screen.findByText('Not saved');

  await pressButton('Save buyer');

  await screen.findByText('Buyer saved');
  expect(await listStoredBuyers()).toHaveLength(1);
});

test('losing the connection disables Save and keeps the input', async () => {
  await goOffline(await fillNewBuyer());

  expect(screen.getByRole('button', {name: 'Save buyer'})).toBeDisabled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tin Roof Coffee');
});

test('an edit shows on the detail and leaves the location as it was', async () => {
  const buyer = await addLocatedBuyer({notes: 'Side door'});
  await openEditForm(buyer);
  await fillField('Name', 'Corner Market');
  await fillField('Notes', '');

  await pressButton('Save buyer');

  expect(
    await screen.findByRole('heading', {name: 'Corner Market'}),
  ).toBeOnTheScreen();
  expect(await readStoredBuyer(buyer)).toMatchObject({
    notes: null,
    lat: buyer.lat,
    locationCapturedAt: buyer.locationCapturedAt,
  });
});

test('an edit keeps a colleague’s change to another field', async () => {
  const buyer = await addBuyer();
  await openEditForm(buyer);
  await backend.admin.api.patch(`/buyers/${buyer.id}`, {phone: '555-0100'});
  await fillField('Contact', 'Nora Castillo');

  await pressButton('Save buyer');

  await screen.findByText('Buyer saved');
  expect(await readStoredBuyer(buyer)).toMatchObject({
    contactName: 'Nora Castillo',
    phone: '555-0100',
  });
});

test('saving an unchanged buyer sends nothing', async () => {
  await openEditForm(await addBuyer());

  await pressButton('Save buyer');

  await screen.findByText('No location yet');
  expect(backend.network.listRequests('PATCH')).toEqual([]);
});
