import {expect, test} from '../support/fixtures';

const ADMIN = 'dana.whitlock';
const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad y Fernández de Córdoba van der Westhuizen III.';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getField = (page, label) => page.getByLabel(label, {exact: true});

async function submitCredentials(page, username, password) {
  await getField(page, 'Username').fill(username);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function openUsers(page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: /^Users/}).click();
}

async function openUser(page, name) {
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  await expect(getButton(page, 'Save user')).toBeVisible();
}

async function confirmDialog(page, label) {
  await getButton(page.getByRole('alertdialog'), label).click();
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

  await getButton(page, 'Sign in').click();
  await captureScreenshot('accounts-sign-in-required');

  await submitCredentials(page, 'victor.hale', 'fictional-demo-password');
  await page.getByText(/^Account disabled/).waitFor();
  await captureScreenshot('accounts-sign-in-disabled');

  await submitCredentials(page, ADMIN, 'incorrect password');
  await page.getByText('Invalid credentials').waitFor();
  await captureWithKeyboard(page, () =>
    captureScreenshot('accounts-sign-in-keyboard'),
  );

  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await getButton(page, 'Sign in').click();
    await page.getByRole('alert').waitFor();
  }
  await page.getByText(/^Too many attempts/).waitFor();
  await captureScreenshot('accounts-sign-in-throttled');

  await device.updateSettings({isOnline: false});
  await getButton(page, 'Sign in').click();
  await page.getByText(/^Can’t reach the server/).waitFor();
  await captureScreenshot('accounts-sign-in-unreachable');
});

test('passwords', async ({page, signIn, captureScreenshot}) => {
  await signIn('lena.fischer');
  await getField(page, 'New password').fill('otter plum lantern');
  await getButton(page, 'Show password').click();
  await captureScreenshot('accounts-choose-password');

  await captureWithKeyboard(page, () =>
    captureScreenshot('accounts-choose-password-keyboard'),
  );

  await getField(page, 'New password').fill('passwordpassword');
  await getButton(page, 'Save and continue').click();
  await page.getByText(/too easy to guess/).waitFor();
  await captureScreenshot('accounts-choose-password-refused');

  await getField(page, 'New password').fill('otter plum lantern');
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Change password'}).click();
  await getField(page, 'Current password').waitFor();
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

  await getButton(page, 'Retry').click();
  await getButton(page, 'Check again').waitFor();
  await captureScreenshot('accounts-no-access');

  await adminApi.post(`${userPath}/revoke-sessions`, {});
  await getButton(page, 'Check again').click();
  await page.getByText(/^You were signed out/).waitFor();
  await captureScreenshot('accounts-session-ended');
});

test('user list', async ({page, device, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await getButton(page, 'Settings').click();
  const heldRoutes = [];
  await page.route('**/users?*', route => heldRoutes.push(route));
  await page.getByRole('button', {name: /^Users/}).click();
  await captureScreenshot('accounts-users-loading');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.getByRole('radio', {name: /^Disabled/}).click();
  await page.getByText('Victor Hale').waitFor();
  await captureScreenshot('accounts-users-disabled');

  await page.getByRole('radio', {name: /^Active/}).click();
  await page.getByText('Marco Reyes').waitFor();
  await captureScreenshot('accounts-users');

  await getField(page, 'Search name or username').fill('zzz');
  await page.getByText('No matches').waitFor();
  await captureScreenshot('accounts-users-no-results');

  await device.updateSettings({isOnline: false});
  await getButton(page, 'Clear search').click();
  await page.getByText('Not available offline').waitFor();
  await captureScreenshot('accounts-users-offline');
});

test('user edit', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await openUser(page, 'Marco Reyes');
  await captureScreenshot('accounts-user-edit');

  await getButton(page, 'Reset password').click();
  await captureScreenshot('accounts-reset-dialog');
  await confirmDialog(page, 'Reset password');
  await page.getByText('Sent by email').waitFor();
  await captureScreenshot('accounts-credential-mailed');
  await getButton(page, 'Done').click();

  await page.getByRole('switch', {name: 'Active'}).click();
  await getButton(page, 'Save user').click();
  await page.getByText('Disable this driver?').waitFor();
  await captureScreenshot('accounts-disable-driver');
  await confirmDialog(page, 'Cancel');

  await getButton(page, 'Delete user').scrollIntoViewIfNeeded();
  await captureScreenshot('accounts-user-permissions');
  await getButton(page, 'Delete user').click();
  await captureScreenshot('accounts-delete-dialog');
});

test('own account', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await openUser(page, 'Dana Whitlock, Admin');
  await captureScreenshot('accounts-own-account');

  await page.getByRole('tab', {name: 'User', exact: true}).click();
  await getButton(page, 'Save user').click();
  await confirmDialog(page, 'Give up the role');
  await page.getByText(/needs one active admin/).waitFor();
  await captureScreenshot('accounts-last-admin');
});

test('new user', async ({page, signIn, captureScreenshot}) => {
  await signIn(ADMIN);
  await openUsers(page);
  await getButton(page, 'Add user').click();
  await getField(page, 'Email').fill('not an address');
  await getButton(page, 'Create user').click();
  await captureScreenshot('accounts-user-errors');

  await getField(page, 'Display name').fill(LONG_NAME);
  await getField(page, 'Username').fill('maximiliana');
  await getField(page, 'Email').fill('');
  await page.getByRole('radio', {name: 'Coordinator'}).click();
  await page.route(
    '**/users',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await getButton(page, 'Create user').click();
  await page.getByText('Not saved').waitFor();
  await getButton(page, 'Create user').click();
  await page.getByText('The user was already created').waitFor();
  await captureScreenshot('accounts-credential-replayed');

  await getButton(page, 'Issue a new password').click();
  await page.getByText('Not sent by email').waitFor();
  await captureScreenshot('accounts-credential');

  await getButton(page, 'Done').click();
  await page.getByText(LONG_NAME).waitFor();
  await captureScreenshot('accounts-users-long-name');
});
