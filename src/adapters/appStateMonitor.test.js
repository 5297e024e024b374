import {AppState} from 'react-native';
import {appStateMonitor} from './appStateMonitor';

test.each([
  ['backgrounding on Android', ['background', 'active'], [[false], [true]]],
  [
    'backgrounding on iOS',
    ['inactive', 'background', 'active'],
    [[false], [true]],
  ],
  ['a prompt on iOS', ['inactive', 'active'], []],
])('reports only foreground changes for %s', (_, states, expectedCalls) => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});

  appStateMonitor.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
