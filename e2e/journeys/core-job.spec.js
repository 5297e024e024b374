import {expect, test} from '../support/fixtures';
import {getButton, pressButton, waitForText} from '../support/interactions';
import {
  chooseDriver,
  liftStop,
  listStopNames,
  openOptimizedRoute,
  signOut,
} from '../support/plannerSteps';

const ADMIN = 'dana.whitlock';
const BUYER_NAMES = ['Casa Limón', 'Ember Pizza Co.', 'Northgate Pantry'];
const STOP_ROW_HEIGHT = 62;

/** Resolves with the stop names, after the last optimized stop was dragged to the top. */
async function planRoute(page) {
  await pressButton(page, /^Plan route/);
  await chooseDriver(page, 'Priya Nair');
  for (const name of BUYER_NAMES) {
    await page.getByRole('checkbox', {name}).click();
  }
  await pressButton(page, 'Optimize');
  await waitForText(page, 'Stop order optimized');

  const [first, second, third] = await listStopNames(page);
  await liftStop(page, third, -2 * STOP_ROW_HEIGHT);
  await page.mouse.up();
  await expect.poll(() => listStopNames(page)).toEqual([third, first, second]);

  await pressButton(page, 'Create route');
  await waitForText(page, 'Open in navigation');
  await pressButton(page, 'Back');
  return [third, first, second];
}

async function loadVehicle(page, stopNames) {
  await page.getByRole('tab', {name: 'Loading'}).click();
  await expect(
    page
      .getByText(new RegExp(`^(${stopNames.join('|')})$`))
      .filter({visible: true}),
  ).toHaveText(stopNames.toReversed());
  for (const index of stopNames.keys()) {
    await pressButton(page, 'Mark stop loaded');
    await waitForText(page, `${index + 1} of ${stopNames.length} loaded`);
  }
  await pressButton(page, 'Start route');
}

async function deliverStops(page, stopNames) {
  for (const name of stopNames) {
    await expect(
      page.getByRole('button', {name: /Next stop.*km/}),
    ).toContainText(name);
    await pressButton(page, 'Delivered');
    await waitForText(page, `${name} delivered`);
  }
}

async function archiveDeliveredOrders(page) {
  await page.getByRole('tab', {name: /^Routed/}).click();
  await pressButton(page, 'Select');
  await pressButton(page, 'Select delivered');
  await pressButton(page, /^Archive \(/);
  await waitForText(page, 'orders archived');
}

/** Returns the latitudes of a Google Maps link, in driving order. */
function listLinkLatitudes(url) {
  const {origin, waypoints, destination} = Object.fromEntries(
    new URL(url).searchParams,
  );
  return [origin, ...waypoints.split('|'), destination].map(parseFloat);
}

test('orders are planned by the admin, delivered by the driver and archived', async ({
  page,
  device,
  signIn,
  signInToApi,
}) => {
  await signIn(ADMIN);
  const stopNames = await planRoute(page);
  await signOut(page);

  await signIn('priya.nair');
  await pressButton(page, /Priya Nair.*Planned/);
  await loadVehicle(page, stopNames);
  await pressButton(page, 'Open in navigation');
  await deliverStops(page, stopNames);
  const [navigationUrl] = await device.getOpenedUrls();
  await pressButton(page, 'Back');
  await signOut(page);

  await signIn(ADMIN);
  await archiveDeliveredOrders(page);

  const api = await signInToApi(ADMIN);
  const {items: routes} = await api.get('/routes?includeStops=true');
  const {status, startLat, stops} = routes.find(route => route.stopCount === 3);
  expect(status).toBe('completed');
  expect(stops).toMatchObject(
    stopNames.map(name => ({buyer: {name}, orders: [{status: 'archived'}]})),
  );
  expect(listLinkLatitudes(navigationUrl)).toEqual([
    startLat,
    ...stops.map(stop => stop.buyer.lat),
  ]);
});

test('a stop held at the bottom edge scrolls to the end of a long route', async ({
  page,
  signIn,
}) => {
  await signIn(ADMIN);
  await openOptimizedRoute(page);
  const [firstName, ...otherNames] = await listStopNames(page);

  await liftStop(page, firstName, STOP_ROW_HEIGHT);
  // The footer marks the edge wherever the list was scrolled when the drag began.
  const {x, y, width} = await getButton(page, 'Create route').boundingBox();
  await page.mouse.move(x + width / 2, y, {steps: 10});
  await expect(page.getByText('Back to the depot')).toBeInViewport({ratio: 1});
  await page.mouse.up();

  await expect
    .poll(() => listStopNames(page))
    .toEqual([...otherNames, firstName]);
});
