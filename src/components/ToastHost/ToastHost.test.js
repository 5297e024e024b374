import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {ToastHost} from './ToastHost';

function showToast(options) {
  renderWithTheme(<ToastHost />);
  act(() => Toast.show(options));
}

test('announces a toast to screen readers', () => {
  showToast({type: 'error', text1: 'Not saved', text2: 'Try again'});
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not saved. Try again',
  );
});

test('hides a toast when its action runs', () => {
  const onAction = jest.fn();
  showToast({text1: 'Delivered', props: {actionLabel: 'Undo', onAction}});
  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));
  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Delivered')).toBeNull();
});
