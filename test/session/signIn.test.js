import {fireEvent, screen} from '@testing-library/react-native';

import {createCaptureQueue} from '../../src/services/offline/createCaptureQueue';
import {
  addUser,
  advanceServerClock,
  backend,
  issueTokens,
  TEST_PASSWORD,
} from '../support/backend';
import {fillField, pressButton} from '../support/interactions';
import {createPhone, launchApp, launchAppAs} from '../support/launchApp';
import {
  findSettingsButton,
  findSignInButton,
  submitCredentials,
} from './sessionSteps';

const NEW_PASSWORD = 'otter plum lantern';
const HOUR_MS = 3600000;

function addInvitedUser() {
  return backend.admin.api.post('/users', {
    username: 'lena',
    displayName: 'Lena Fischer',
    role: 'user',
    permissions: ['products.view'],
  });
}

describe('Login', () => {
  beforeEach(async () => {
    await launchApp(await createPhone());
  });

  test('an incorrect password shows "Invalid credentials" and keeps the input', async () => {
    await submitCredentials(backend.admin, 'incorrect password');

    expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(
      backend.admin.username,
    );
    expect(backend.network.listRequests()).toEqual(['POST /auth/login']);
  });

  test('a disabled account is told to contact the administrator', async () => {
    const user = await addUser();
    await backend.admin.api.patch(`/users/${user.id}`, {active: false});

    await submitCredentials(user);

    expect(
      await screen.findByText('Account disabled, contact your administrator'),
    ).toBeOnTheScreen();
  });

  test('a throttled attempt names the wait', async () => {
    const attempts = Array.from({length: 5}, () =>
      issueTokens(backend.admin, 'incorrect password'),
    );
    await Promise.allSettled(attempts);

    await submitCredentials(backend.admin);

    expect(
      await screen.findByText(/^Too many attempts\. Wait \d+ seconds/),
    ).toBeOnTheScreen();
  });

  test('an unreachable server is not reported as an incorrect password', async () => {
    backend.network.disconnect();

    await submitCredentials(backend.admin);

    expect(
      await screen.findByText(/^Can’t reach the server/),
    ).toBeOnTheScreen();
  });

  test('an expired temporary password is explained', async () => {
    const user = await addInvitedUser();
    await advanceServerClock(73 * HOUR_MS);

    await submitCredentials(user, user.temporaryPassword);

    expect(
      await screen.findByText(/^Your temporary password has expired/),
    ).toBeOnTheScreen();
  });

  test('pressing the return key twice signs in once', async () => {
    await fillField('Username', (await addUser()).username);
    await fillField('Password', TEST_PASSWORD);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    await findSettingsButton();
    expect(backend.network.listRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('Choose a password', () => {
  let user;
  let phone;

  beforeEach(async () => {
    user = await addInvitedUser();
    phone = await launchApp(await createPhone());
    await submitCredentials(user, user.temporaryPassword);
  });

  async function submitPassword(password) {
    await fillField('New password', password);
    await pressButton('Save and continue');
  }

  test('the chosen password opens the first tab and signs in from then on', async () => {
    await submitPassword(NEW_PASSWORD);

    await screen.findByRole('heading', {name: 'Products'});
    expect(await issueTokens(user, NEW_PASSWORD)).toHaveProperty('accessToken');
  });

  test('a common password is refused beside the field', async () => {
    await submitPassword('passwordpassword');

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  });

  test('saving again after a lost response continues', async () => {
    backend.network.dropResponses('POST /auth/change-password');
    await submitPassword(NEW_PASSWORD);
    await screen.findByText(/^Can’t reach the server/);

    await pressButton('Save and continue');

    expect(await findSettingsButton()).toBeOnTheScreen();
  });

  test('Sign out keeps the captures of the session that a reset ended', async () => {
    const captureQueue = createCaptureQueue(phone.cacheDatabase);
    await captureQueue.addCapture({
      userId: user.id,
      buyerId: phone.createUuid(),
      buyerName: 'Juniper Market',
      location: {lat: 37.78, lng: -122.41, locationAccuracyM: 8},
    });

    await pressButton('Sign out');

    await findSignInButton();
    expect(await captureQueue.listCaptures(user.id)).toHaveLength(1);
  });
});

describe('Change password', () => {
  let user;

  beforeEach(async () => {
    user = await addUser();
    await launchAppAs(user);
    await pressButton('Settings');
    await pressButton('Change password');
    await fillField('New password', NEW_PASSWORD);
  });

  test('the new password replaces the current one', async () => {
    await fillField('Current password', TEST_PASSWORD);
    await pressButton('Save password');

    await screen.findByText('Password changed');
    expect(await issueTokens(user, NEW_PASSWORD)).toHaveProperty('accessToken');
  });

  test('an incorrect current password is shown beside its field', async () => {
    await fillField('Current password', 'incorrect password');
    await pressButton('Save password');

    expect(
      await screen.findByText('That isn’t your current password'),
    ).toBeOnTheScreen();
  });
});
