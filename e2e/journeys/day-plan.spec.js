import {expect, test} from '../support/fixtures';
import {pressButton, waitForText} from '../support/interactions';
import {
  listStopNames,
  openPlanner,
  selectDay,
  signOut,
} from '../support/plannerSteps';

const USERNAMES = {
  'Marco Reyes': 'marco.reyes',
  'Priya Nair': 'priya.nair',
  'Theo Brandt': 'theo.brandt',
};
const DRIVER_NAMES = Object.keys(USERNAMES);

async function readPlannedStopNames(page, driverName) {
  await pressButton(page, new RegExp(`^${driverName}`));
  const stopNames = await listStopNames(page);
  await pressButton(page, 'Done');
  return stopNames;
}

async function expectDriverRoute(page, driverName, stopNames) {
  await pressButton(
    page,
    new RegExp(`${driverName}.*Planned.*${stopNames.length} stops`),
  );
  const namePattern = new RegExp(`^(${stopNames.join('|')})$`);
  await expect(page.getByText(namePattern).filter({visible: true})).toHaveText(
    stopNames,
  );
  await pressButton(page, 'Back');
}

test('the day is split among three drivers, and each sees their route with a moved stop', async ({
  page,
  signIn,
}) => {
  await signIn('owen.tanaka');
  await openPlanner(page);
  await selectDay(page, DRIVER_NAMES);
  await pressButton(page, 'Optimize');
  await waitForText(page, 'Create 3 routes');
  const stopNamesByDriver = {};
  for (const name of DRIVER_NAMES) {
    stopNamesByDriver[name] = await readPlannedStopNames(page, name);
  }

  const movedName = stopNamesByDriver['Marco Reyes'].shift();
  stopNamesByDriver['Priya Nair'].push(movedName);
  await pressButton(page, /^Marco Reyes/);
  await pressButton(page, `Stop 1, ${movedName}`);
  await pressButton(page, /^Priya Nair/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Create 3 routes');
  await waitForText(page, '6 routes · 42 stops');

  for (const name of DRIVER_NAMES) {
    await signOut(page);
    await signIn(USERNAMES[name]);
    await expectDriverRoute(page, name, stopNamesByDriver[name]);
  }
});
