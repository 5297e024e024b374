import {screen} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import {addUser, backend} from '../support/backend';
import {openTab, pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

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

export async function launchAtBuyer(buyer, permissions = ['buyers.edit']) {
  const phone = await launchAppAs(await addUser({permissions}));
  await openTab('Buyers');
  await openBuyer(buyer);
  return phone;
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
