import {expect, test} from '../support/fixtures';
import {
  fillField,
  fillSearch,
  getButton,
  pressButton,
  pressDialogButton,
  selectRadio,
  waitForText,
} from '../support/interactions';
import {stubResponses} from '../support/stubResponses';

const ADMIN = 'dana.whitlock';
const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad y Fernández de Córdoba van der Westhuizen III.';

async function submitCredentials(page, username, password) {
  await fillField(page, 'Username', username);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function openUsers(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Users/);
}

async function openUser(page, name) {
  await pressButton(page, new RegExp(`^${name}`));
  await expect(getButton(page, 'Save user')).toBeVisible();
}

/** A browser has no keyboard, so the window shrinks to what an iPhone's leaves. */
async function captureWithKeyboard(page, capture) {
  const viewport = page.viewportSize();
  await page.setViewportSize({...viewport, height: 508});
  await capture();
  await page.setViewportSize(viewport);
}

test('sign-in', async ({page, device, captureScreenshot}) => {
  await getButton(page, 'Sign in').waitFor();
  await captureScreenshot('accounts-sign-in');

  await pressButton(page, 'Sign in');
  await captureScreenshot('accounts-sign-in-required');

  await submitCredentials(page, 'victor.hale', 'fictional-demo-password');
  await waitForText(page, /^Account disabled/);
  await captureScreenshot('accounts-sign-in-disabled');

  await submitCredentials(page, ADMIN, 'incorrect password');
  await waitForText(page, 'Invalid credentials');
  await captureWithKeyboard(page, () =>
    captureScreenshot('accounts-sign-in-keyboard'),
  );

  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await pressButton(page, 'Sign in');
    await page.getByRole('alert').waitFor();
  }
  await waitForText(page, /^Too many attempts/);
  await captureScreenshot('accounts-sign-in-throttled');

  await device.updateSettings({isOnline: false});
  await pressButton(page, 'Sign in');
  await waitForText(page, /^Can’t reach the server/);
  await captureScreenshot('accounts-sign-in-unreachable');
});

test('passwords', async ({page, signIn, captureScreenshot}) => {
  await signIn('lena.fischer');
  await fillField(page, 'New password', 'otter plum lantern');
  await pressButton(page, 'Show password');
  await captureScreenshot('accounts-choose-password');

  await captureWithKeyboard(page, () =>
    captureScreenshot('accounts-choose-password-keyboard'),
  );

  await fillField(page, 'New password', 'passwordpassword');
  await pressButton(page, 'Save and continue');
  await waitForText(page, /too easy to guess/);
  await captureScreenshot('accounts-choose-password-refused');

  await fillField(page, 'New password', 'otter plum lantern');
  await pressButton(page, 'Save and continue');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Change password');
  await waitForText(page, 'Current password');
  await captureScreenshot('accounts-change-password');
});

test('session', async ({page, signIn, signInToApi, captureScreenshot}) => {
  const adminApi = await signInToApi(ADMIN);
  const {items} = await adminApi.get('/users?q=iris');
  const userPath = `/users/${items[0].id}`;
  await adminApi.patch(userPath, {permissions: []});
  await page.route('**/me', route => route.fulfill({status: 500}), {times: 1});
  await signIn('iris.novak');
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot('accounts-profile-failure');

  await pressButton(page, 'Retry');
  await getButton(page, 'Check again').waitFor();
  await captureScreenshot('accounts-no-access');

  await adminApi.post(`${userPath}/revoke-sessions`, {});
  await pressButton(page, 'Check again');
  await waitForText(page, /^You were signed out/);
  await captureScreenshot('accounts-session-ended');
});

test.describe('render error', () => {
  test.use({expectedErrorPattern: /failure during render/});

  test('recovery', async ({page, device, signIn, captureScreenshot}) => {
    await signIn(ADMIN);
    await pressButton(page, 'Settings');
    await device.evaluateAdapters(({clock}) => {
      clock.getTimeZone = () => {
        throw new Error('failure during render');
      };
    });
    await pressButton(page, /^Organization/);
    await waitForText(page, 'Reload the app');
    await captureScreenshot('accounts-recovery');
  });
});

test('user list', async ({page, device, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await pressButton(page, 'Settings');
  await stubResponses(page, '**/users?*');
  await pressButton(page, /^Users/);
  await captureScreenshot('accounts-users-loading');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await selectRadio(page, /^Disabled/);
  await waitForText(page, 'Victor Hale');
  await captureScreenshot('accounts-users-disabled');

  await selectRadio(page, /^Active/);
  await waitForText(page, 'Marco Reyes');
  await captureScreenshot('accounts-users');

  await fillSearch(page, 'zzz');
  await waitForText(page, 'No matches');
  await captureScreenshot('accounts-users-no-results');

  await device.updateSettings({isOnline: false});
  await pressButton(page, 'Clear search');
  await waitForText(page, 'Not available offline');
  await captureScreenshot('accounts-users-offline');
});

test('user edit', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await openUser(page, 'Marco Reyes');
  await captureScreenshot('accounts-user-edit');

  await pressButton(page, 'Reset password');
  await captureScreenshot('accounts-reset-dialog');
  await pressDialogButton(page, 'Reset password');
  await waitForText(page, 'Sent by email');
  await captureScreenshot('accounts-credential-mailed');
  await pressButton(page, 'Done');

  await page.getByRole('switch', {name: 'Active'}).click();
  await pressButton(page, 'Save user');
  await waitForText(page, 'Disable this driver?');
  await captureScreenshot('accounts-disable-driver');
  await pressDialogButton(page, 'Cancel');

  await getButton(page, 'Delete user').scrollIntoViewIfNeeded();
  await captureScreenshot('accounts-user-permissions');
  await pressButton(page, 'Delete user');
  await captureScreenshot('accounts-delete-dialog');
});

test('own account', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await openUser(page, 'Dana Whitlock, Admin');
  await captureScreenshot('accounts-own-account');

  await page.getByRole('tab', {name: 'User', exact: true}).click();
  await pressButton(page, 'Save user');
  await pressDialogButton(page, 'Give up the role');
  await waitForText(page, /needs one active admin/);
  await captureScreenshot('accounts-last-admin');
});

test('new user', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await pressButton(page, 'Add user');
  await page.getByText('View orders').scrollIntoViewIfNeeded();
  await captureScreenshot('accounts-user-no-permissions');

  await fillField(page, 'Email', 'not an address');
  await pressButton(page, 'Create user');
  await captureScreenshot('accounts-user-errors');

  await fillField(page, 'Display name', LONG_NAME);
  await fillField(page, 'Username', 'maximiliana');
  await fillField(page, 'Email', '');
  await selectRadio(page, 'Coordinator');
  await page.route(
    '**/users',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await pressButton(page, 'Create user');
  await waitForText(page, 'Not saved');
  await pressButton(page, 'Create user');
  await waitForText(page, 'The user was already created');
  await captureScreenshot('accounts-credential-replayed');

  await pressButton(page, 'Issue a new password');
  await waitForText(page, 'Not sent by email');
  await captureScreenshot('accounts-credential');

  await pressButton(page, 'Done');
  await waitForText(page, LONG_NAME);
  await captureScreenshot('accounts-users-long-name');
});
