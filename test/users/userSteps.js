import {screen} from '@testing-library/react-native';

import {backend} from '../support/backend';
import {pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

/** Starts the app as the admin on the Users screen, and resolves with the phone. */
export async function launchUserDirectory() {
  const phone = await launchAppAs(backend.admin);
  await pressButton('Settings');
  await pressButton(/^Users/);
  await screen.findByRole('radio', {name: /^Active, /});
  return phone;
}

export async function launchUserForm({displayName}) {
  const phone = await launchUserDirectory();
  await pressButton(new RegExp(`^${displayName}, `));
  await screen.findByLabelText('Display name');
  return phone;
}

export function getStoredUser({id}) {
  return backend.admin.api.get(`/users/${id}`);
}
