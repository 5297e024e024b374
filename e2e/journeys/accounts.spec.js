import {createApiClient} from '../../dev/testing/createApiClient';
import {expect, test} from '../support/fixtures';

test('an admin adds a user, whose mailed temporary password leads to choosing one', async ({
  page,
  server,
  signIn,
}) => {
  const clickButton = name => page.getByRole('button', {name}).click();
  const fillField = (label, text) =>
    page.getByLabel(label, {exact: true}).fill(text);

  await signIn('dana.whitlock');
  await clickButton('Settings');
  await clickButton(/^Users/);
  await clickButton('Add user');
  await fillField('Display name', 'Noor Haddad');
  await fillField('Username', 'noor.haddad');
  await fillField('Email', 'noor@example.com');
  await page.getByRole('radio', {name: 'Driver'}).click();
  await clickButton('Create user');
  await expect(page.getByText('Sent by email')).toBeVisible();
  await clickButton('Done');
  await expect(page.getByRole('button', {name: /^Noor Haddad/})).toBeVisible();
  await clickButton('Back');
  await clickButton('Sign out');

  const [message] = await createApiClient(server.url).get('/dev/inbox');
  expect(message.to).toContain('noor@example.com');
  const [, temporaryPassword] = message.text.match(/Temporary password: (.+)/);
  await signIn('noor.haddad', temporaryPassword);
  await fillField('New password', 'otter plum lantern');
  await clickButton('Save and continue');

  await expect(page.getByRole('tab', {name: 'Routes'})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Orders'})).toBeHidden();
});
