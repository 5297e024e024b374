import {screen, waitFor} from '@testing-library/react-native';

import {fillNewOrder} from '../orders/orderSteps';
import {chooseDriver} from '../planner/plannerSteps';
import {addUser, backend} from '../support/backend';
import {addBuyer, addProduct} from '../support/fixtures';
import {fillField, pressButton} from '../support/interactions';
import {launchAppAs, waitForFirstSync} from '../support/launchApp';

/** Empties the database, depot included, and adds its first user. */
async function addFirstUser(role = 'admin') {
  await backend.admin.api.post('/dev/reset', {});
  return addUser({role, displayName: 'Dana Whitlock'});
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

async function enterCoordinates(text) {
  await pressButton('Enter coordinates');
  await fillField('Map link or coordinates', text);
  await pressButton('Save location');
}

test('opens at launch for an admin whose organization has no depot', async () => {
  await launchAppAs(await addFirstUser());

  expect(await screen.findByText('Welcome, Dana')).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
});

test.each([
  ['an admin whose organization has a depot', () => backend.admin],
  ['a user who is not an admin', () => addFirstUser('user')],
])('does not open for %s', async (description, getUser) => {
  await waitForFirstSync(await launchAppAs(await getUser()));

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  expect(screen.queryByText('Finish later')).toBeNull();
});

test('stays closed after Finish later, and opens again from Settings', async () => {
  await launchAppAs(await addFirstUser());
  await pressButton('Finish later');

  await pressButton('Settings');
  await pressButton('Finish setting up, 0 of 4 done');

  expect(await screen.findByText('Welcome, Dana')).toBeOnTheScreen();
});

test('leaves Settings once its last step is done', async () => {
  await backend.admin.api.patch('/settings', {organizationName: 'Wren Bay'});
  await Promise.all([addProduct(), addBuyer()]);
  await launchAppAs(backend.admin);
  await pressButton('Settings');
  await pressButton('Finish setting up, 3 of 4 done');
  await addUser();

  await pressButton('Finish later');

  await screen.findByText('2 active');
  await waitFor(() =>
    expect(screen.queryByText('Finish setting up')).toBeNull(),
  );
});

test('leads from an empty database to the first route', async () => {
  await launchAppAs(await addFirstUser());

  await pressButton('Set currency');
  await fillField('Business name', 'Wren Bay');
  await pressButton('Save settings');
  await pressButton('Set depot');
  await enterCoordinates('37.77, -122.42');

  await pressButton('Add a product');
  await fillFields({
    'Product ID': 'A-1',
    Name: 'Salt',
    Unit: 'Box',
    Price: '2',
  });
  await pressButton('Save product');

  await pressButton('Add a buyer');
  await fillFields({
    Name: 'Corner Shop',
    Address: '1 Main St',
    City: 'Fernhill',
  });
  await pressButton('Save buyer');
  await enterCoordinates('37.78, -122.41');
  await screen.findByText('Location saved');
  await pressButton('Back');

  await screen.findByText('3 of 4 done');
  await pressButton('Take your first order');
  await fillNewOrder(['Salt']);
  await pressButton('Save order');
  await screen.findByText('Taken by Dana Whitlock');
  await pressButton('Back');

  await pressButton(/^Plan route/);
  await chooseDriver('Dana Whitlock');
  await pressButton('Select all');
  await pressButton('Optimize');
  await pressButton('Create route');

  expect(
    await screen.findByRole('button', {name: 'Open in navigation'}),
  ).toBeOnTheScreen();
});
