import {screen} from '@testing-library/react-native';

import {TEST_PASSWORD} from '../support/backend';
import {fillField, pressButton} from '../support/interactions';

export async function signInAs({username}) {
  await fillField('Username', username);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await screen.findByRole('button', {name: 'Settings'});
}
