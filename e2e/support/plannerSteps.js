import {expect} from '@playwright/test';
import {pressButton, waitForText} from './interactions';

const DRAG_STEP_COUNT = 20;
const STOP_ROW_NAME = /^Stop \d+, /;

export async function openPlanner(page) {
  await page.getByRole('tab', {name: 'Routes'}).click();
  await pressButton(page, 'Plan route');
}

export async function chooseDriver(page, name) {
  await pressButton(page, /^Driver, /);
  await page.getByRole('radio', {name}).click();
}

/** Leaves the sheet open. */
export async function checkDrivers(page, names) {
  await pressButton(page, /^Driver, /);
  await page.getByRole('switch', {name: 'Several drivers'}).click();
  for (const name of names) {
    await page.getByRole('checkbox', {name}).click();
  }
}

export async function listStopNames(page) {
  const rows = page.getByRole('button', {name: STOP_ROW_NAME});
  await expect(rows.first()).toBeVisible();
  const labels = await rows.evaluateAll(elements =>
    elements.map(element => element.getAttribute('aria-label')),
  );
  return labels.map(label => label.replace(STOP_ROW_NAME, ''));
}

/** Runs in the page. A row is positioned absolutely once the list has measured it. */
function isInMeasuredRow(handle) {
  let element = handle;
  while (element?.offsetHeight < 2 * handle.offsetHeight) {
    if (globalThis.getComputedStyle(element).position === 'absolute') {
      return true;
    }
    element = element.parentElement;
  }
  return false;
}

/** Lifts the stop `name` by its handle and moves it by `offsetY`, without dropping it. */
export async function liftStop(page, name, offsetY) {
  const handle = page.getByLabel(`Drag ${name}`, {exact: true});
  // The sortable list ignores touches during the frames in which it measures its rows.
  await expect.poll(() => handle.evaluate(isInMeasuredRow)).toBe(true);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await expect(page.getByLabel(/^Map pin .*, being moved$/)).toBeVisible();
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, {
    steps: DRAG_STEP_COUNT,
  });
}

export async function openOptimizedRoute(page) {
  await openPlanner(page);
  await optimizeAllOrders(page);
  await waitForText(page, 'Stop order optimized');
}

export async function optimizeAllOrders(page) {
  await chooseDriver(page, 'Marco Reyes');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Optimize');
}

export async function selectDay(page, driverNames) {
  await checkDrivers(page, driverNames);
  await pressButton(page, 'Done');
  await pressButton(page, 'Select all');
}

/** From a tab. */
export async function signOut(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
}
