import {screen} from '@testing-library/react-native';

import {createPhone, launchApp} from '../support/launchApp';

test('a fresh install opens Login, which has no sign-up option', async () => {
  await launchApp(await createPhone());

  const controlNames = screen
    .getAllByRole(/button|link/)
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
  expect(screen.getByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  expect(controlNames).toEqual(['Show password', 'Sign in']);
});
