import {screen} from '@testing-library/react-native';

import {addUser, backend, issueTokens} from '../support/backend';
import {
  fillField,
  pressButton,
  pressControl,
  waitForTextToDisappear,
} from '../support/interactions';
import {launchUserDirectory} from './userSteps';

const TEMPORARY_PASSWORD = /^[a-z]+(-[a-z]+){3,}$/;

async function listStoredUsers(q) {
  return (await backend.admin.api.get(`/users?q=${q}`)).items;
}

describe('the list', () => {
  test('a row shows the preset and the last sign-in', async () => {
    await addUser({
      displayName: 'Marco Reyes',
      permissions: ['routes.view', 'buyers.edit'],
    });

    await launchUserDirectory();

    expect(
      screen.getByRole('button', {
        name: /^Marco Reyes, Driver, Signed in today/,
      }),
    ).toBeOnTheScreen();
  });

  test('the search narrows the rows and the counts', async () => {
    await addUser({displayName: 'Marco Reyes'});
    await addUser({displayName: 'Priya Nair'});
    await launchUserDirectory();

    await fillField('Search name or username', 'reyes');

    await screen.findByRole('radio', {name: 'Active, 1'});
    expect(screen.getByText('Marco Reyes')).toBeOnTheScreen();
    expect(screen.queryByText('Priya Nair')).toBeNull();
  });

  test('the Disabled chip lists only disabled users', async () => {
    const user = await addUser({displayName: 'Victor Hale'});
    await backend.admin.api.patch(`/users/${user.id}`, {active: false});
    await launchUserDirectory();

    await pressControl('radio', 'Disabled, 1');

    expect(await screen.findByText('Victor Hale')).toBeOnTheScreen();
    await waitForTextToDisappear('Test Admin');
  });
});

describe('a new user', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchUserDirectory();
    await pressButton('Add user');
    await fillField('Display name', 'Lena Fischer');
    await fillField('Username', 'lena');
  });

  async function readTemporaryPassword() {
    return (await screen.findByText(TEMPORARY_PASSWORD)).props.children;
  }

  async function submitWithLostResponse() {
    backend.network.dropResponses('POST /users');
    await pressButton('Create user');
    await screen.findByText('Not saved');
  }

  test('gets the keys of a preset and of a switch, and joins the list', async () => {
    await pressControl('radio', 'Driver');
    await pressControl('switch', 'Archive orders');
    await pressButton('Create user');
    await pressButton('Done');

    await screen.findByRole('button', {
      name: /^Lena Fischer, Custom, Not signed/,
    });
    const [user] = await listStoredUsers('lena');
    expect(user.permissions).toEqual([
      'orders.view',
      'orders.archive',
      'routes.view',
      'buyers.view',
      'buyers.edit',
    ]);
  });

  test('cannot be granted Manage users without the Admin role', () => {
    expect(screen.getByRole('switch', {name: 'Manage users'})).toBeDisabled();
  });

  test('with no email address has a password that the admin can share', async () => {
    await pressButton('Create user');
    const password = await readTemporaryPassword();

    await pressButton('Share');

    expect(screen.getByText(/has no email address/)).toBeOnTheScreen();
    expect(phone.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(`Temporary password: ${password}\n`),
    ]);
  });

  test('with an email address has a password that the admin never sees', async () => {
    await fillField('Email', 'lena@example.com');

    await pressButton('Create user');

    await screen.findByText(/went to lena@example\.com/);
    expect(screen.queryByText(TEMPORARY_PASSWORD)).toBeNull();
  });

  test('is refused a username that is in use, in any letter case', async () => {
    await fillField('Username', backend.admin.username.toUpperCase());

    await pressButton('Create user');

    expect(await screen.findByText('Already in use')).toBeOnTheScreen();
  });

  test('gets a new password after a lost response', async () => {
    await submitWithLostResponse();

    await pressButton('Create user');
    await pressButton('Issue a new password');

    const tokens = await issueTokens(
      {username: 'lena'},
      await readTemporaryPassword(),
    );
    expect(tokens).toHaveProperty('accessToken');
  });

  test('is created once when the input changes after a lost response', async () => {
    await submitWithLostResponse();
    await fillField('Username', 'lena.fischer');

    await pressButton('Create user');

    await screen.findByText('The user was already created');
    expect(await listStoredUsers('lena')).toMatchObject([
      {username: 'lena.fischer'},
    ]);
  });
});
