import {screen, waitFor} from '@testing-library/react-native';

import {backend} from '../support/backend';
import {addLocatedBuyer, addOrder, addRoute} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {
  addOrdersOnLoop,
  listStopNames,
  listStoredRoutes,
  openOptimizedRoute,
  openPlanner,
  openStop,
  optimizeAllOrders,
  performStopAction,
  savePlan,
  waitForStopNames,
} from './plannerSteps';

const UNREACHABLE_MESSAGE = /^Can’t reach the server/;

function findDistanceHeading() {
  return screen.findByRole('heading', {name: /^≈ .* km$/, busy: false});
}

test('a stop moved up twice is first in the created route', async () => {
  await addOrdersOnLoop();
  await openOptimizedRoute();

  await openStop('Cedar');
  await pressButton('Move up');
  await pressButton('Move up');
  await pressButton('Close');
  const [route] = await savePlan();

  expect(listStopNames(route)).toEqual(['Cedar', 'Ash', 'Birch']);
});

test('moving a stop shows the distance that the route then has', async () => {
  await addOrdersOnLoop();
  await openOptimizedRoute();

  await performStopAction('Birch', 'moveDown');
  await waitForStopNames(['Ash', 'Cedar', 'Birch']);
  const shownDistance = (await findDistanceHeading()).props.children;
  const [route] = await savePlan();

  expect(shownDistance).toBe(
    `≈ ${(route.totalDistanceM / 1000).toFixed(1)} km`,
  );
});

test('Optimize on the second step shows the distance saved', async () => {
  await addOrdersOnLoop();
  await openOptimizedRoute();
  await performStopAction('Ash', 'moveDown');
  await waitForStopNames(['Birch', 'Ash', 'Cedar']);
  await findDistanceHeading();

  await pressButton('Optimize');

  expect(
    await screen.findByText(/^Optimized · ≈ [\d.]+ km shorter$/),
  ).toBeOnTheScreen();
  await waitForStopNames(['Ash', 'Birch', 'Cedar']);
});

test('when Optimize fails, the route is created in the manual order with no distance', async () => {
  await addOrdersOnLoop();
  backend.network.respondWithStatus('POST /routes/optimize', 500);
  await openPlanner();
  await optimizeAllOrders();
  await screen.findByText('Couldn’t optimize');

  await performStopAction('Ash', 'moveDown');
  expect(screen.getByRole('heading', {name: '–'})).toBeOnTheScreen();
  const [route] = await savePlan();

  expect(listStopNames(route)).toEqual(['Birch', 'Ash', 'Cedar']);
  expect(route.totalDistanceM).toBeNull();
});

test('a stop far from all the others is named', async () => {
  await addOrdersOnLoop();
  await addOrder({buyerId: (await addLocatedBuyer({name: 'Elm', lat: 39})).id});

  await openOptimizedRoute();

  expect(
    screen.getByText(/^Elm is far from every other stop/),
  ).toBeOnTheScreen();
});

test('an order that another planner took is named, and the rest of the plan is kept', async () => {
  const [, takenOrder] = await addOrdersOnLoop();
  await openOptimizedRoute();
  await addRoute({orders: [takenOrder]});

  await pressButton('Create route');

  await screen.findByText(new RegExp(`#${takenOrder.orderNumber} Birch`));
  await waitForStopNames(['Ash', 'Cedar']);
  expect((await savePlan()).map(listStopNames)).toContainEqual([
    'Ash',
    'Cedar',
  ]);
});

test('a retry after a lost response creates one route, even after a reload', async () => {
  await addOrdersOnLoop();
  const phone = await openOptimizedRoute();
  backend.network.dropResponses('POST /routes');
  await pressButton('Create route');
  await screen.findByText(UNREACHABLE_MESSAGE);

  phone.appStateMonitor.setForeground(true);
  await waitFor(() =>
    expect(backend.network.listRequests('GET /routes/routable')).toHaveLength(
      2,
    ),
  );
  await savePlan();

  expect((await listStoredRoutes()).map(listStopNames)).toEqual([
    ['Ash', 'Birch', 'Cedar'],
  ]);
});

test('a change after a lost response is saved to the route that was created', async () => {
  await addOrdersOnLoop();
  await openOptimizedRoute();
  backend.network.dropResponses('POST /routes');
  await pressButton('Create route');
  await screen.findByText(UNREACHABLE_MESSAGE);

  await performStopAction('Ash', 'moveDown');
  const routes = await savePlan();

  expect(routes.map(listStopNames)).toEqual([['Birch', 'Ash', 'Cedar']]);
});
