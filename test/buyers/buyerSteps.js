import {screen} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import {addUser, backend} from '../support/backend';
import {pressButton} from '../support/interactions';

const BUYER_ROW_NAME = /, (Location set|No location|Waiting to send)$/;

/** Adds a user whose only tab is Buyers. */
export function addBuyerEditor(fields) {
  return addUser({permissions: ['buyers.edit'], ...fields});
}

export function readStoredBuyer({id}) {
  return backend.admin.api.get(`/buyers/${id}`);
}

/** Returns the names in the directory's rows, in order. */
export function listShownBuyerNames() {
  return screen
    .queryAllByRole('button', {name: BUYER_ROW_NAME})
    .map(
      row =>
        (row.props.accessibilityLabel ?? row.props['aria-label']).split(
          ', ',
        )[0],
    );
}

export async function openBuyer({name}) {
  await pressButton(new RegExp(`^${escapeRegExp(name)}, `));
  await screen.findByRole('heading', {name});
}

/** Opens the capture sheet of Buyer Detail and delivers `fix` to it. */
export async function readFix(phone, fix) {
  await pressButton('Capture location here');
  await screen.findByText('Finding your position');
  phone.locationProvider.emitFix(fix);
}

export async function captureLocation(phone, fix) {
  await readFix(phone, fix);
  await pressButton('Save location');
  await screen.findByRole('button', {name: 'Capture location here'});
}
