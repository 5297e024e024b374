import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addOrdersForBuyers, addRoute} from '../support/fixtures';
import {openTab, pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

export function addDriver(fields) {
  return addUser({
    displayName: 'Marco Reyes',
    permissions: ['routes.view'],
    ...fields,
  });
}

/** Adds a driver with a planned route that visits `buyerNames` in order. */
export async function addDriverRoute(buyerNames, routeFields) {
  const driver = await addDriver();
  const orders = await addOrdersForBuyers(buyerNames);
  const route = await addRoute({orders, driverId: driver.id, ...routeFields});
  return {driver, orders, route};
}

export async function addStartedRoute(buyerNames) {
  const fixture = await addDriverRoute(buyerNames);
  await fixture.driver.api.post(`/routes/${fixture.route.id}/start`);
  return fixture;
}

export function deliverOnServer({routeId, id, orderIds}) {
  return backend.admin.api.post(`/routes/${routeId}/stops/${id}/deliver`, {
    orderIds,
  });
}

/** Replaces the route's stops; each element of `orderGroups` lists one stop's orders. */
export function editOnServer({id, date, driverId, version}, orderGroups) {
  const stops = orderGroups.map(orders => ({
    buyerId: orders[0].buyerId,
    orderIds: orders.map(order => order.id),
  }));
  return backend.admin.api.put(`/routes/${id}`, {
    date,
    driverId,
    version,
    stops,
  });
}

export async function readOrderStatuses(orders) {
  const records = await Promise.all(
    orders.map(({id}) => backend.admin.api.get(`/orders/${id}`)),
  );
  return records.map(record => record.status);
}

/** Opens the listed route of the default driver. */
export async function openRoute() {
  await openTab('Routes');
  await pressButton(/Marco Reyes/);
  await screen.findByText('Open in navigation');
}

export async function launchOnRoute(user) {
  const phone = await launchAppAs(user);
  await openRoute();
  return phone;
}

export async function chooseMenuItem(name) {
  await pressButton('Route options');
  await pressButton(name);
}
