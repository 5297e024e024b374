import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {launchAppAs, restartApp, waitForFirstSync} from '../support/launchApp';

test('a user with no view permission sees an explanation and Settings', async () => {
  await launchAppAs(await addUser({permissions: []}));

  expect(screen.getByText('Nothing here for you yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
});

test('a cold start with no connection opens signed in, with the last sync time', async () => {
  const phone = await launchAppAs(backend.admin);
  await waitForFirstSync(phone);
  backend.network.disconnect();

  await restartApp(phone);

  expect(await screen.findByText(/^Last synced today at/)).toBeOnTheScreen();
});
