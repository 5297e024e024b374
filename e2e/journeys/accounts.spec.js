import {createApiClient} from '../../dev/testing/createApiClient';
import {expect, test} from '../support/fixtures';
import {
  fillField,
  getButton,
  pressButton,
  selectRadio,
} from '../support/interactions';

test('an admin adds a user, whose mailed temporary password leads to choosing one', async ({
  page,
  server,
  signIn,
}) => {
  await signIn('dana.whitlock');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Users/);
  await pressButton(page, 'Add user');
  await fillField(page, 'Display name', 'Noor Haddad');
  await fillField(page, 'Username', 'noor.haddad');
  await fillField(page, 'Email', 'noor@example.com');
  await selectRadio(page, 'Driver');
  await pressButton(page, 'Create user');
  await expect(page.getByText('Sent by email')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Noor Haddad/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');

  const [message] = await createApiClient(server.url).get('/dev/inbox');
  expect(message.to).toContain('noor@example.com');
  const [, temporaryPassword] = message.text.match(/Temporary password: (.+)/);
  await signIn('noor.haddad', temporaryPassword);
  await fillField(page, 'New password', 'otter plum lantern');
  await pressButton(page, 'Save and continue');

  await expect(page.getByRole('tab', {name: 'Routes'})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Orders'})).toBeHidden();
});
