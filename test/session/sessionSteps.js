import {screen} from '@testing-library/react-native';

import {TEST_PASSWORD} from '../support/backend';
import {fillField, pressButton} from '../support/interactions';

export async function submitCredentials({username}, password = TEST_PASSWORD) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function findSignInButton() {
  return screen.findByRole('button', {name: 'Sign in'});
}

export function findSettingsButton() {
  return screen.findByRole('button', {name: 'Settings'});
}

export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await findSignInButton();
}

/** Returning to the app reloads the visible screen, which sends a request. */
export function reloadScreen(phone) {
  phone.appStateMonitor.setForeground(true);
}
