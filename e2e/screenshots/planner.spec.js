import {test} from '../support/fixtures';
import {pressButton, waitForText} from '../support/interactions';
import {
  checkDrivers,
  chooseDriver,
  liftStop,
  listStopNames,
  openOptimizedRoute,
  openPlanner,
  optimizeAllOrders,
  selectDay,
} from '../support/plannerSteps';
import {stubResponses} from '../support/stubResponses';

const ADMIN = 'dana.whitlock';
const DRIVERS = ['Marco Reyes', 'Priya Nair', 'Theo Brandt'];
const LONG_NAME =
  'Aaron’s Original Eastvale and District Cooperative Wholesale Bakery, Delicatessen and Fine Cheese Emporium on the Avenue';

/** Adds `count` buyers with an order each. The first is long-named, costly and far away. */
async function addExtremeOrders(api, count) {
  const product = await api.post('/products', {
    productCode: 'X-1',
    name: 'Truffles',
    unit: 'pallet',
    priceCents: 41152263,
  });
  for (let index = 0; index < count; index += 1) {
    const buyer = await api.post('/buyers', {
      name: index === 0 ? LONG_NAME : `Market Stall ${index}`,
      address: `${index + 1} Market Square`,
      city: 'Eastvale',
      lat: index === 0 ? 37.92 : 37.78 + index / 500,
      lng: -122.4,
    });
    const lines = [{productId: product.id, quantity: 3}];
    await api.post('/orders', {buyerId: buyer.id, lines});
  }
}

test.beforeEach(({signIn}) => signIn(ADMIN));

test('order selection', async ({page, captureScreenshot}) => {
  await openPlanner(page);
  await waitForText(page, '24 unrouted orders');
  await captureScreenshot('planner-selection-initial');

  await pressButton(page, /^Driver, /);
  await waitForText(page, 'Theo Brandt');
  await captureScreenshot('planner-driver-picker');

  await page.getByRole('radio', {name: 'Marco Reyes'}).click();
  await page.getByRole('checkbox', {name: /^Eastvale/}).click();
  await captureScreenshot('planner-selection');

  await page.getByRole('searchbox').fill('fernhill');
  await pressButton(page, 'Orders of Alder & Rye Bakery');
  await page.getByRole('checkbox', {name: /^#/}).first().click();
  await captureScreenshot('planner-selection-expanded');

  await page.getByRole('searchbox').fill('millbrook');
  await waitForText(page, 'No location');
  await captureScreenshot('planner-selection-flagged');

  await page.getByRole('searchbox').fill('zucchini');
  await waitForText(page, 'No matches');
  await captureScreenshot('planner-no-results');

  await pressButton(page, 'Back');
  await captureScreenshot('planner-discard');
});

test('nothing to plan', async ({page, captureScreenshot}) => {
  const setResponse = await stubResponses(page, '**/routes/routable-orders');
  await openPlanner(page);
  await captureScreenshot('planner-loading');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t load this');
  await captureScreenshot('planner-load-failed');

  (await stubResponses(page, '**/routes/routable-orders'))({json: {items: []}});
  await pressButton(page, 'Retry');
  await waitForText(page, 'No orders to route');
  await captureScreenshot('planner-empty');

  await pressButton(page, 'Back');
  (await stubResponses(page, '**/settings'))({json: {depotLat: null}});
  await pressButton(page, 'Plan route');
  await waitForText(page, 'Set your depot first');
  await captureScreenshot('planner-no-depot');
});

test('stop sequence', async ({page, captureScreenshot}) => {
  await openOptimizedRoute(page);
  await captureScreenshot('planner-sequence');

  const stopNames = await listStopNames(page);
  await pressButton(page, `Stop 2, ${stopNames[1]}`);
  await pressButton(page, 'Move down');
  await captureScreenshot('planner-stop-actions');

  await pressButton(page, 'Close');
  await captureScreenshot('planner-sequence-manual');

  await pressButton(page, 'Optimize');
  await waitForText(page, /shorter$/);
  await captureScreenshot('planner-distance-saved');
});

test('dragging', async ({page, captureScreenshot}) => {
  await openOptimizedRoute(page);
  const [firstName] = await listStopNames(page);
  await liftStop(page, firstName, 4);
  await captureScreenshot('planner-dragging');
});

test('offline', async ({page, device, captureScreenshot}) => {
  await openOptimizedRoute(page);
  await device.updateSettings({isOnline: false});
  await waitForText(page, /^You’re offline/);
  await captureScreenshot('planner-offline');
});

test('failures', async ({page, signInToApi, captureScreenshot}) => {
  const setResponse = await stubResponses(page, '**/routes/optimize');
  await openPlanner(page);
  await optimizeAllOrders(page);
  await captureScreenshot('planner-optimizing');

  await setResponse({status: 500});
  await waitForText(page, 'Couldn’t optimize');
  await captureScreenshot('planner-optimization-failed');

  const api = await signInToApi(ADMIN);
  const {items: buyers} = await api.get('/routes/routable-orders');
  await api.delete(`/orders/${buyers[0].orders[0].id}`);
  await pressButton(page, 'Create route');
  await waitForText(page, '1 order no longer available');
  await captureScreenshot('planner-conflict');

  (await stubResponses(page, '**/routes'))({status: 500});
  await pressButton(page, 'Create route');
  await waitForText(page, 'Not saved');
  await captureScreenshot('planner-save-failed');
});

test('long content', async ({page, signInToApi, captureScreenshot}) => {
  await addExtremeOrders(await signInToApi(ADMIN), 5);
  await openPlanner(page);
  await chooseDriver(page, 'Marco Reyes');
  await pressButton(page, 'Select all');
  await captureScreenshot('planner-over-limit');

  await page.getByRole('checkbox', {name: /^Market Stall 1/}).click();
  await pressButton(page, 'Optimize');
  await waitForText(page, 'A far stop');
  await captureScreenshot('planner-far-stop');
});

test('route edit', async ({page, signInToApi, captureScreenshot}) => {
  await page.getByRole('tab', {name: 'Routes'}).click();
  await pressButton(page, /Theo Brandt/);
  await pressButton(page, 'Route options');
  await pressButton(page, /^Edit route/);
  await waitForText(page, '4 of 25 stops');
  await captureScreenshot('planner-edit-selection');

  await pressButton(page, 'Next');
  await waitForText(page, 'Save route');
  await captureScreenshot('planner-edit-sequence');

  const api = await signInToApi(ADMIN);
  const {items: routes} = await api.get('/routes?includeStops=true');
  const {id, stops} = routes.find(route => route.status === 'planned');
  const admin = await api.get('/me');
  await api.put(`/routes/${id}/driver`, {driverId: admin.id});
  await pressButton(page, 'Save route');
  await waitForText(page, 'Load latest');
  await captureScreenshot('planner-edit-conflict');

  const [{id: stopId, orderIds}] = stops;
  await api.post(`/routes/${id}/stops/${stopId}/deliver`, {orderIds});
  await pressButton(page, 'Save route');
  await waitForText(page, 'This route is under way');
  await captureScreenshot('planner-edit-not-editable');
});

test('day plan', async ({page, captureScreenshot}) => {
  await openPlanner(page);
  await checkDrivers(page, DRIVERS);
  await captureScreenshot('planner-day-drivers');

  await pressButton(page, 'Done');
  await pressButton(page, 'Select all');
  await captureScreenshot('planner-day-selection');

  await pressButton(page, 'Optimize');
  await waitForText(page, 'Create 3 routes');
  await captureScreenshot('planner-day');

  await pressButton(page, /^Priya Nair/);
  await captureScreenshot('planner-day-route');

  await pressButton(page, /^Stop 1, /);
  await captureScreenshot('planner-day-stop-actions');

  await pressButton(page, 'Close');
  await pressButton(page, 'Swap driver');
  await captureScreenshot('planner-day-swap');

  await pressButton(page.getByRole('dialog'), /Marco Reyes/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Split the day again');
  await captureScreenshot('planner-day-discard-edits');
});

test('day plan states', async ({page, captureScreenshot}) => {
  const setResponse = await stubResponses(page, '**/routes/optimize-fleet');
  await openPlanner(page);
  await selectDay(page, DRIVERS);
  await page.getByRole('switch', {name: 'Even workloads'}).click();
  await page.getByRole('checkbox', {name: /^Eastvale/}).click();
  await pressButton(page, 'Optimize');
  await captureScreenshot('planner-day-progress');

  await setResponse({status: 503, json: {code: 'optimizer_busy'}});
  await waitForText(page, 'Couldn’t split the day');
  await captureScreenshot('planner-day-failed');

  await page.unroute('**/routes/optimize-fleet');
  await pressButton(page, 'Retry');
  await waitForText(page, 'Not needed:');
  await captureScreenshot('planner-day-uneven');
});
