import {screen} from '@testing-library/react-native';
import {format} from 'date-fns/format';

import {
  addCalendarDays,
  parseCalendarDate,
} from '../../src/utils/calendarDates';
import {backend} from '../support/backend';
import {addRoute, getToday} from '../support/fixtures';
import {pressButton} from '../support/interactions';
import {
  addDriver,
  addOrdersOnLoop,
  chooseDriver,
  launchAsPlanner,
  listStopNames,
  listStoredRoutes,
  openStop,
  performStopAction,
  savePlan,
  toggleCheckbox,
  waitForStopNames,
} from './plannerSteps';

/** Adds the route Cedar, Ash, Birch and an unrouted order for Dogwood, and edits the route. */
async function openRouteEdit(routeFields) {
  const [ash, birch, cedar] = await addOrdersOnLoop([
    'Ash',
    'Birch',
    'Cedar',
    'Dogwood',
  ]);
  const route = await addRoute({orders: [cedar, ash, birch], ...routeFields});
  await launchAsPlanner();
  await pressButton(/Test Admin/);
  await pressButton('Route options');
  await pressButton(/^Edit route/);
  await screen.findByText('3 of 25 stops');
  return route;
}

test('a late order is appended, and the other stops keep their order', async () => {
  await openRouteEdit();

  await toggleCheckbox('Dogwood');
  await pressButton('Next');
  const [route] = await savePlan('Save route');

  expect(listStopNames(route)).toEqual(['Cedar', 'Ash', 'Birch', 'Dogwood']);
});

test('removing a stop renumbers the others', async () => {
  await openRouteEdit();
  await pressButton('Next');

  await openStop('Cedar');
  await pressButton('Remove from the plan');
  const [route] = await savePlan('Save route');

  expect(route.stops).toMatchObject([
    {buyer: {name: 'Ash'}, sequence: 1, loadingPosition: 2},
    {buyer: {name: 'Birch'}, sequence: 2, loadingPosition: 1},
  ]);
});

test('the date and the driver can be changed', async () => {
  const driver = await addDriver('Priya');
  const date = addCalendarDays(getToday(), getToday().endsWith('-01') ? 1 : -1);
  await openRouteEdit();

  await pressButton(/^Date, /);
  await pressButton(format(parseCalendarDate(date), 'MMMM d, yyyy'));
  await chooseDriver('Priya');
  await pressButton('Next');
  await savePlan('Save route');

  expect(await listStoredRoutes(date)).toMatchObject([{driverId: driver.id}]);
});

test('a route whose optimization failed gets a distance once it is optimized', async () => {
  await openRouteEdit({optimizationFailed: true});
  await pressButton('Next');

  await pressButton('Optimize');
  await screen.findByText('Stop order optimized');
  const [route] = await savePlan('Save route');

  expect(route.totalDistanceM).toBeGreaterThan(0);
});

test('an unchanged edit closes without a question', async () => {
  await openRouteEdit();

  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: 'Route options'}),
  ).toBeOnTheScreen();
});

test('saving over someone else’s change is refused and keeps the edit, until Load latest', async () => {
  const driver = await addDriver('Priya');
  const route = await openRouteEdit();
  await pressButton('Next');
  await performStopAction('Cedar', 'moveDown');
  await backend.admin.api.put(`/routes/${route.id}/driver`, {
    driverId: driver.id,
  });

  await pressButton('Save route');
  await screen.findByText(/^Someone else changed this route/);
  await waitForStopNames(['Ash', 'Cedar', 'Birch']);
  await pressButton('Load latest');

  await waitForStopNames(['Cedar', 'Ash', 'Birch']);
  expect(screen.getByText(/^Step 2 of 2 · Priya/)).toBeOnTheScreen();
});
