import {screen} from '@testing-library/react-native';

import {addUser, backend, issueTokens} from '../support/backend';
import {addOrder, addRoute} from '../support/fixtures';
import {fillField, pressButton, pressControl} from '../support/interactions';
import {goOffline} from '../support/launchApp';
import {getStoredUser, launchUserForm} from './userSteps';

/** The action and the button of its dialog share a label. */
async function confirmAction(label, confirmLabel = label) {
  await pressButton(label);
  await screen.findByRole('button', {name: 'Cancel'});
  await pressButton(confirmLabel);
}

async function addDriverWithRoute() {
  const driver = await addUser({permissions: ['routes.view']});
  const orders = [await addOrder()];
  await addRoute({orders, driverId: driver.id, date: '2031-01-14'});
  return driver;
}

describe('another user', () => {
  test("saving keeps another admin's change to an untouched field", async () => {
    const user = await addUser();
    await launchUserForm(user);
    await backend.admin.api.patch(`/users/${user.id}`, {active: false});

    await fillField('Display name', 'Marco Reyes');
    await pressButton('Save user');

    await screen.findByText('User saved');
    expect(await getStoredUser(user)).toMatchObject({
      displayName: 'Marco Reyes',
      active: false,
    });
  });

  test('a user without permissions gets a notice, and can still be saved', async () => {
    const user = await addUser({permissions: ['buyers.view']});
    await launchUserForm(user);
    expect(screen.queryByText('No permissions are on')).toBeNull();

    await pressControl('switch', 'View buyers');
    await screen.findByText('No permissions are on');
    await pressButton('Save user');

    await screen.findByText('User saved');
    expect(await getStoredUser(user)).toMatchObject({permissions: []});
  });

  test("disabling a driver names the driver's open routes first", async () => {
    const driver = await addDriverWithRoute();
    await launchUserForm(driver);

    await pressControl('switch', 'Active');
    await pressButton('Save user');
    await screen.findByText('Tue, Jan 14 · 1 stop');
    await pressButton('Disable user');

    await screen.findByRole('radio', {name: 'Disabled, 1'});
    expect(await getStoredUser(driver)).toMatchObject({active: false});
  });

  test('Reset password shows a password that signs in', async () => {
    const user = await addUser();
    await launchUserForm(user);

    await confirmAction('Reset password');

    const password = (await screen.findByText(/^\w+(-\w+){3,}$/)).props
      .children;
    expect(await issueTokens(user, password)).toHaveProperty('accessToken');
  });

  test('Reset password warns that a typed email address is not saved', async () => {
    await launchUserForm(await addUser({email: 'old@example.com'}));
    await fillField('Email', 'new@example.com');

    await pressButton('Reset password');

    expect(await screen.findByText(/isn’t saved yet/)).toBeOnTheScreen();
    expect(screen.getByText(/at old@example\.com/)).toBeOnTheScreen();
  });

  test("Sign out everywhere revokes the user's sessions", async () => {
    const user = await addUser();
    await launchUserForm(user);

    await confirmAction('Sign out everywhere');

    await screen.findByText(/was signed out everywhere$/);
    await expect(user.api.get('/me')).rejects.toThrow('401');
  });

  test('Delete removes a user with no history', async () => {
    const user = await addUser();
    await launchUserForm(user);

    await confirmAction('Delete user', 'Delete');

    await screen.findByRole('radio', {name: 'Active, 1'});
    await expect(getStoredUser(user)).rejects.toThrow('404');
  });

  test('Delete says when it disabled a user with history instead', async () => {
    await launchUserForm(await addDriverWithRoute());

    await confirmAction('Delete user', 'Delete');

    expect(await screen.findByText('User disabled instead')).toBeOnTheScreen();
  });

  test('every write is disabled offline', async () => {
    await goOffline(await launchUserForm(await addUser()));

    for (const name of [
      'Save user',
      'Reset password',
      'Sign out everywhere',
      'Delete user',
    ]) {
      expect(screen.getByRole('button', {name})).toBeDisabled();
    }
  });
});

describe("the admin's own account", () => {
  async function demoteSelf() {
    await launchUserForm(backend.admin);
    await pressControl('tab', 'User');
    await pressControl('radio', 'Driver');
    await pressButton('Save user');
    await pressButton('Give up the role');
  }

  test('the last admin cannot give up the role', async () => {
    await demoteSelf();

    expect(await screen.findByText(/needs one active admin/)).toBeOnTheScreen();
  });

  test('a demotion closes Users and changes the tabs, with no access error', async () => {
    await addUser({role: 'admin'});

    await demoteSelf();

    await screen.findByRole('heading', {name: 'Settings'});
    expect(screen.queryByRole('button', {name: /^Users/})).toBeNull();
    await pressButton('Back');
    await screen.findByRole('tab', {name: 'Routes', selected: true});
    expect(screen.queryByRole('tab', {name: 'Orders'})).toBeNull();
    expect(screen.queryByText("You don't have access to this")).toBeNull();
  });

  test('disabling it returns to Login', async () => {
    await addUser({role: 'admin'});
    await launchUserForm(backend.admin);

    await pressControl('switch', 'Active');
    await pressButton('Save user');
    await pressButton('Disable my account');

    expect(await screen.findByText(/^Account disabled/)).toBeOnTheScreen();
  });

  test('Sign out everywhere returns to Login', async () => {
    await launchUserForm(backend.admin);

    await confirmAction('Sign out everywhere');

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });

  test('it offers Change password in place of Reset password', async () => {
    await launchUserForm(backend.admin);

    expect(screen.queryByRole('button', {name: 'Reset password'})).toBeNull();
    await pressButton('Change password');
    expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  });
});
