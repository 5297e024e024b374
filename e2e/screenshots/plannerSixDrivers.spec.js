import {expect, test} from '../support/fixtures';
import {pressButton, waitForText} from '../support/interactions';
import {openPlanner, selectDay} from '../support/plannerSteps';

const ADMIN = 'dana.whitlock';
const DRIVERS = [
  'Dana Whitlock',
  'Marco Reyes',
  'Noor Haddad',
  'Owen Tanaka',
  'Priya Nair',
  'Theo Brandt',
];

/** With the 21 stops of the demo data, this fills all six routes. */
const ADDED_STOP_COUNT = 129;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Adds buyers with an order each, spread evenly around the depot. */
async function addOrdersAroundDepot(api) {
  const {depotLat, depotLng} = await api.get('/settings');
  const {items: products} = await api.get('/products?limit=1');
  const lines = [{productId: products[0].id, quantity: 6}];
  for (let number = 1; number <= ADDED_STOP_COUNT; number += 1) {
    const radius = Math.sqrt(number) / 250;
    const buyer = await api.post('/buyers', {
      name: `Market Stall ${number}`,
      address: `${number} Market Square`,
      city: 'Eastvale',
      lat: depotLat + radius * Math.sin(number * GOLDEN_ANGLE),
      lng: depotLng + 2 * radius * Math.cos(number * GOLDEN_ANGLE),
    });
    await api.post('/orders', {buyerId: buyer.id, lines});
  }
}

async function planDay(page) {
  await openPlanner(page);
  await selectDay(page, DRIVERS);
  await pressButton(page, 'Optimize');
  await waitForText(page, 'Create 6 routes');
}

test.beforeEach(async ({signIn, signInToApi}) => {
  const api = await signInToApi(ADMIN);
  await api.post('/users', {
    username: 'noor.haddad',
    displayName: 'Noor Haddad',
    role: 'user',
    permissions: ['routes.view'],
  });
  await signIn(ADMIN);
});

test('short routes', async ({page, captureScreenshot}) => {
  await planDay(page);
  await captureScreenshot('planner-day-six-routes');
});

test('full routes', async ({page, signInToApi, captureScreenshot}) => {
  await addOrdersAroundDepot(await signInToApi(ADMIN));
  await planDay(page);
  await captureScreenshot('planner-day-full');

  await pressButton(page, /Marco Reyes/);
  await pressButton(page, /^Stop 1, /);
  await pressButton(page, /Dana Whitlock/);
  await pressButton(page, 'Done');
  await expect(
    page.getByRole('button', {name: 'Create 6 routes'}),
  ).toBeDisabled();
  await captureScreenshot('planner-day-over-limit');

  await pressButton(page, /Dana Whitlock/);
  await captureScreenshot('planner-day-route-over-limit');
});
