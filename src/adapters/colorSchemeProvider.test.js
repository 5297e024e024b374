import {Appearance} from 'react-native';
import {colorSchemeProvider} from './colorSchemeProvider';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['unspecified', 'light'],
  [null, 'light'],
])('reports the native scheme %s as %s', (nativeScheme, expectedScheme) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(nativeScheme);

  expect(colorSchemeProvider.getColorScheme()).toBe(expectedScheme);
});

test('passes the new scheme to a listener', () => {
  const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
  const listener = jest.fn();
  colorSchemeProvider.subscribe(listener);
  const [emitChange] = addChangeListener.mock.lastCall;
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');

  emitChange({colorScheme: 'dark'});

  expect(listener.mock.calls).toEqual([['dark']]);
});

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('applies the override %s as %s', (override, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  colorSchemeProvider.setOverride(override);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
