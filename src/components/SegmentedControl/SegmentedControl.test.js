import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {SegmentedControl} from './SegmentedControl';

const OPTIONS = [
  {value: 'unrouted', label: 'Unrouted'},
  {value: 'routed', label: 'Routed', count: 0},
];

function StatefulControl() {
  const [value, setValue] = useState('unrouted');
  return (
    <SegmentedControl options={OPTIONS} value={value} onChange={setValue} />
  );
}

test('selects the pressed segment, whose name includes its count', () => {
  renderWithTheme(<StatefulControl />);
  fireEvent.press(screen.getByRole('tab', {name: 'Routed, 0'}));
  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Routed, 0',
  );
});
