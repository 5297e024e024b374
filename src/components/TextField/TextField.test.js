import {fireEvent, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {PasswordField} from '../PasswordField/PasswordField';
import {TextField} from './TextField';

test('exposes its error as an alert', () => {
  renderWithTheme(
    <TextField label="Name" isOptional icon="account" error="Too long" />,
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
});

test('passes its ref to the input, so that a form can focus it', () => {
  const ref = createRef();
  renderWithTheme(<TextField label="Name" ref={ref} />);
  expect(ref.current.focus).toEqual(expect.any(Function));
});

test('a password is masked until it is revealed', () => {
  renderWithTheme(<PasswordField label="Password" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
