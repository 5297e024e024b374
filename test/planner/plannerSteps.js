import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {addUser, backend, DEPOT} from '../support/backend';
import {addLocatedBuyer, addOrder, getToday} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

const STOP_ROW_NAME = /^Stop \d+, /;

export function addDriver(displayName) {
  return addUser({displayName, permissions: ['routes.view']});
}

/** Starts the app as a user whose first tab is Routes, and resolves with the phone. */
export async function launchAsPlanner(permissions = []) {
  return launchAppAs(
    await addUser({permissions: ['routes.plan', ...permissions]}),
  );
}

export async function openPlanner(permissions) {
  const phone = await launchAsPlanner(permissions);
  await pressButton('Plan route');
  return phone;
}

export function toggleCheckbox(namePrefix) {
  return pressControl('checkbox', new RegExp(`^${namePrefix}`));
}

export async function chooseDriver(displayName = 'Test Admin') {
  await pressButton(/^Driver, /);
  await pressControl('radio', displayName);
}

export async function chooseDrivers(displayNames) {
  await pressButton(/^Driver, /);
  await pressControl('switch', 'Several drivers');
  for (const displayName of displayNames) {
    await toggleCheckbox(displayName);
  }
  await pressButton('Done');
}

/** From the first step, with no driver yet, to the second. */
export async function optimizeAllOrders() {
  await chooseDriver();
  await pressButton('Select all');
  await pressButton('Optimize');
}

export async function openOptimizedRoute() {
  const phone = await openPlanner();
  await optimizeAllOrders();
  await screen.findByText('Stop order optimized');
  return phone;
}

export function listShownStopNames() {
  return screen
    .queryAllByRole('button', {name: STOP_ROW_NAME})
    .map(row =>
      (row.props.accessibilityLabel ?? row.props['aria-label']).replace(
        STOP_ROW_NAME,
        '',
      ),
    );
}

export function waitForStopNames(expectedNames) {
  return waitFor(() => expect(listShownStopNames()).toEqual(expectedNames));
}

export function openStop(name) {
  return pressButton(new RegExp(`^Stop \\d+, ${name}`));
}

/** Performs a screen reader's 'moveUp' or 'moveDown' on a stop. */
export async function performStopAction(name, actionName) {
  const row = await screen.findByRole('button', {
    name: new RegExp(`^Stop \\d+, ${name}`),
  });
  fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}});
}

export async function listStoredRoutes(date = getToday()) {
  const {items} = await backend.admin.api.get(
    `/routes?date=${date}&includeStops=true`,
  );
  return items;
}

export function listStopNames(route) {
  return route.stops.map(stop => stop.buyer.name);
}

/** Presses `label`, and resolves with the stored routes once the planner has closed. */
export async function savePlan(label = 'Create route') {
  await pressButton(label);
  await waitFor(() =>
    expect(
      screen.queryByText(label, {includeHiddenElements: true}),
    ).not.toBeOnTheScreen(),
  );
  return listStoredRoutes();
}

/** Adds an order for each name, at locations whose shortest round trip is in that order. */
export async function addOrdersOnLoop(names = ['Ash', 'Birch', 'Cedar']) {
  const orders = [];
  for (const [index, name] of names.entries()) {
    const buyer = await addLocatedBuyer({
      name,
      lat: DEPOT.lat + index ** 2 / 100,
      lng: DEPOT.lng + (index + 1) / 100,
    });
    orders.push(await addOrder({buyerId: buyer.id}));
  }
  return orders;
}
