import {screen} from '@testing-library/react-native';

import {backend} from '../support/backend';
import {addBuyer, addOrder, addRoute} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {
  addDriver,
  addOrdersOnLoop,
  chooseDrivers,
  listShownStopNames,
  listStopNames,
  listStoredRoutes,
  openPlanner,
  openStop,
  savePlan,
  toggleCheckbox,
} from './plannerSteps';

const FLEET_REQUEST = 'POST /routes/optimize-fleet';

/** Selects 4 stops for Marco and Priya, and resolves with the orders. */
async function selectDay() {
  const orders = await addOrdersOnLoop(['Ash', 'Birch', 'Cedar', 'Dogwood']);
  await addDriver('Marco');
  await addDriver('Priya');
  await openPlanner();
  await chooseDrivers(['Marco', 'Priya']);
  await pressButton('Select all');
  return orders;
}

async function openDayPlan() {
  const orders = await selectDay();
  await pressButton('Optimize');
  await screen.findByRole('button', {name: 'Create 2 routes'});
  return orders;
}

function getStopNamesByDriver(routes) {
  return Object.fromEntries(
    routes.map(route => [route.driverName, listStopNames(route)]),
  );
}

test('even workloads give each driver the even share, and end on the Routes tab', async () => {
  await openDayPlan();

  const routes = await savePlan('Create 2 routes');

  expect(routes.map(route => route.stopCount)).toEqual([2, 2]);
  expect(await screen.findByText('2 routes · 4 stops')).toBeOnTheScreen();
});

test('without even workloads, the driver who is not needed is named', async () => {
  await selectDay();

  await pressControl('switch', 'Even workloads');
  await pressButton('Optimize');

  expect(await screen.findByText('Not needed: Priya')).toBeOnTheScreen();
  expect(await savePlan('Create route')).toMatchObject([{stopCount: 4}]);
});

test('an order that is left out is named with the reason', async () => {
  await addOrder({buyerId: (await addBuyer({name: 'Elm'})).id});

  await openDayPlan();

  expect(screen.getByText('1 left out: Elm, no location')).toBeOnTheScreen();
});

test('a stop moved to another driver ends that driver’s route', async () => {
  await openDayPlan();
  await pressButton(/^Marco/);
  const [movedName, keptName] = listShownStopNames();

  await openStop(movedName);
  await pressButton(/^Priya/);
  await pressButton('Done');
  const routes = await savePlan('Create 2 routes');

  expect(getStopNamesByDriver(routes)).toEqual({
    Marco: [keptName],
    Priya: [expect.any(String), expect.any(String), movedName],
  });
});

test('two drivers can swap routes', async () => {
  await openDayPlan();
  await pressButton(/^Marco/);
  const stopNames = listShownStopNames();

  await pressButton('Swap driver');
  await pressButton(/^Priya/);
  await pressButton('Done');
  const routes = await savePlan('Create 2 routes');

  expect(getStopNamesByDriver(routes).Priya).toEqual(stopNames);
});

test('cancelling the split returns to the selection', async () => {
  await selectDay();
  const releaseResponse = backend.network.holdResponses(FLEET_REQUEST);
  await pressButton('Optimize');

  await pressButton('Cancel');
  releaseResponse();

  expect(await screen.findByText('4 of 50 stops')).toBeOnTheScreen();
});

test('a failed split can be retried', async () => {
  await selectDay();
  backend.network.respondWithStatus(FLEET_REQUEST, 500, 1);
  await pressButton('Optimize');

  await pressButton('Retry');

  expect(await screen.findByText('Create 2 routes')).toBeOnTheScreen();
});

test('after a failed split, the selection can be planned as one route', async () => {
  await selectDay();
  backend.network.respondWithStatus(FLEET_REQUEST, 500);
  await pressButton('Optimize');

  await pressButton('Plan one route at a time');

  expect(await screen.findByText('4 of 25 stops')).toBeOnTheScreen();
});

test('an order that another planner took is named, and nothing is created until the next attempt', async () => {
  const [takenOrder] = await openDayPlan();
  await addRoute({orders: [takenOrder]});

  await pressButton('Create 2 routes');

  await screen.findByText(new RegExp(`#${takenOrder.orderNumber} Ash`));
  expect(await listStoredRoutes()).toHaveLength(1);
  expect(await savePlan('Create 2 routes')).toHaveLength(3);
});

test('a day that changed after a lost response is not created twice', async () => {
  await openDayPlan();
  backend.network.dropResponses('POST /routes/batch');
  await pressButton('Create 2 routes');
  await screen.findByText('Not saved');
  await pressButton(/^Marco/);
  await pressButton('Swap driver');
  await pressButton(/^Priya/);
  await pressButton('Done');

  const routes = await savePlan('Create 2 routes');

  expect(routes).toHaveLength(2);
  expect(screen.getByText('Your first attempt went through')).toBeOnTheScreen();
});

describe('manual edits', () => {
  /** Leaves Marco with 1 stop and Priya with 3. */
  async function openEditedDayPlan() {
    await openDayPlan();
    await pressButton(/^Marco/);
    await openStop(listShownStopNames()[0]);
    await pressButton(/^Priya/);
    await pressButton('Done');
  }

  async function saveStopCounts() {
    const routes = await savePlan('Create 2 routes');
    return routes.map(route => route.stopCount).sort();
  }

  test('splitting an unedited day again does not ask', async () => {
    await openDayPlan();
    const releaseResponse = backend.network.holdResponses(FLEET_REQUEST);

    await pressButton('Split the day again');

    expect(await screen.findByText('Planning the day…')).toBeOnTheScreen();
    releaseResponse();
  });

  test('splitting again discards them after a confirmation', async () => {
    await openEditedDayPlan();

    await pressButton('Split the day again');
    await pressButton('Discard changes');

    expect(await saveStopCounts()).toEqual([2, 2]);
  });

  test('a declined change of Even workloads keeps them', async () => {
    await openEditedDayPlan();
    await pressButton('Back');

    await pressControl('switch', 'Even workloads');
    await pressButton('Keep my changes');
    await pressButton('Next');

    expect(await saveStopCounts()).toEqual([1, 3]);
  });

  test('another driver count applies after a confirmation', async () => {
    await openEditedDayPlan();
    await pressButton('Back');
    await pressButton(/^Drivers, /);

    await toggleCheckbox('Test Admin');
    await pressButton('Discard changes');
    await pressButton('Done');

    expect(await screen.findByText('4 of 75 stops')).toBeOnTheScreen();
  });
});
