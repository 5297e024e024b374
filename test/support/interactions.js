import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `toBeNull` would serialize the element's whole fiber tree on each failed poll. */
export function waitForTextToDisappear(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
