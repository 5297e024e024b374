import {screen, waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {darkTheme, lightTheme} from '../../src/constants/theme';
import {addUser, backend} from '../support/backend';
import {addProduct} from '../support/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  createSignedInPhone,
  launchApp,
  launchAppAs,
  restartApp,
} from '../support/launchApp';

function getTitleColor() {
  const [title] = screen.getAllByRole('heading');
  return StyleSheet.flatten(title.props.style).color;
}

test('a user with only products.view has the Products tab and no control over products', async () => {
  await addProduct({name: 'Olive oil'});

  await launchAppAs(await addUser({permissions: ['products.view']}));

  expect(await screen.findByText('Olive oil')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toEqual([
    screen.getByRole('tab', {name: 'Products'}),
  ]);
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', {name: 'Settings'}),
  ]);
});

test('saving a product with an existing ID shows "ID already in use" and saves nothing', async () => {
  const existingProduct = await addProduct({productCode: 'AB-1'});
  await launchAppAs(backend.admin);
  await openTab('Products');
  await pressButton('Add product');
  await fillField('Product ID', 'ab-1 ');
  await fillField('Name', 'Olive oil');
  await fillField('Unit', '5 L tin');
  await fillField('Price', '46.90');

  await pressButton('Save product');

  expect(await screen.findByText('ID already in use')).toBeOnTheScreen();
  const {items} = await backend.admin.api.get('/products');
  expect(items.map(product => product.id)).toEqual([existingProduct.id]);
});

describe('on a device in dark mode', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone(await addUser());
    phone.colorSchemeProvider.setColorScheme('dark');
    await launchApp(phone);
  });

  test('the app opens dark, and choosing Light changes it at once', async () => {
    expect(getTitleColor()).toBe(darkTheme.colors.onSurface);
    await pressButton('Settings');

    await pressControl('radio', 'Light');

    expect(getTitleColor()).toBe(lightTheme.colors.onSurface);
  });

  test('System follows a change of the device while the app is open', async () => {
    phone.colorSchemeProvider.setColorScheme('light');

    await waitFor(() =>
      expect(getTitleColor()).toBe(lightTheme.colors.onSurface),
    );
  });

  test('choosing System again returns to the theme of the device', async () => {
    await pressButton('Settings');
    await pressControl('radio', 'Light');

    await pressControl('radio', 'System');

    expect(getTitleColor()).toBe(darkTheme.colors.onSurface);
  });

  test('the chosen theme survives a restart', async () => {
    await pressButton('Settings');
    await pressControl('radio', 'Light');

    await restartApp(phone);

    expect(getTitleColor()).toBe(lightTheme.colors.onSurface);
  });
});
