import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {QuantityStepper} from './QuantityStepper';

function renderStepper(initialValue) {
  const onChange = jest.fn();
  function StatefulStepper() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return (
      <QuantityStepper
        name="Oat milk"
        value={value}
        max={99}
        onChange={onChange}
      />
    );
  }
  renderWithTheme(<StatefulStepper />);
  return onChange;
}

const getInput = () => screen.getByLabelText('Quantity of Oat milk');

test.each([
  ['Increase Oat milk', 5, 6],
  ['Decrease Oat milk', 5, 4],
  ['Remove Oat milk', 1, 0],
  ['Add Oat milk', 0, 1],
])('"%s" changes %i to %i', (name, value, expected) => {
  const onChange = renderStepper(value);
  fireEvent.press(screen.getByRole('button', {name}));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('cannot step above the maximum', () => {
  renderStepper(99);
  expect(
    screen.getByRole('button', {name: 'Increase Oat milk'}),
  ).toBeDisabled();
});

test('reports a typed quantity before the field loses focus', () => {
  const onChange = renderStepper(5);
  fireEvent.changeText(getInput(), '24');
  expect(onChange.mock.calls).toEqual([[24]]);
});

test.each(['', '0', '1.5', '-3', '1e1', '100'])(
  'keeps the quantity when "%s" is typed',
  text => {
    const onChange = renderStepper(5);
    fireEvent.changeText(getInput(), text);
    fireEvent(getInput(), 'blur');
    expect(onChange).not.toHaveBeenCalled();
    expect(getInput()).toHaveDisplayValue('5');
  },
);

test('shows the stepped quantity after the field was emptied', () => {
  renderStepper(5);
  fireEvent.changeText(getInput(), '');
  fireEvent.press(screen.getByRole('button', {name: 'Increase Oat milk'}));
  expect(getInput()).toHaveDisplayValue('6');
});
