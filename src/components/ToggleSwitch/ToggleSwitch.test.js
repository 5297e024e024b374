import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {ToggleSwitch} from './ToggleSwitch';

test('pressing the row reports the opposite state', () => {
  const onChange = jest.fn();
  renderWithTheme(<ToggleSwitch title="Active" isOn onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', {name: 'Active', checked: true}));
  expect(onChange.mock.calls).toEqual([[false]]);
});
