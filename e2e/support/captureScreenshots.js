import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';
import {listUnlabeledControls} from './listUnlabeledControls';
import {REPOSITORY_DIRECTORY} from './repositoryDirectory';

const SMALL_VIEWPORT = {width: 360, height: 640};
const FRAME_INTERVAL_MS = 200;

/** A spinner or a skeleton never stops moving, so the wait is bounded. */
const MAXIMUM_FRAME_COUNT = 5;

async function captureStableFrame(page) {
  let previousFrame = null;
  for (let count = 0; count < MAXIMUM_FRAME_COUNT; count += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}

/**
 * Writes the current state to screenshots/{light,dark,small}/`name`.png, and
 * fails the test if a control in it lacks a role or a name.
 */
export async function captureScreenshots({page, device, name}) {
  async function saveVariant(variant) {
    const directory = path.join(REPOSITORY_DIRECTORY, 'screenshots', variant);
    await mkdir(directory, {recursive: true});
    await writeFile(
      path.join(directory, `${name}.png`),
      await captureStableFrame(page),
    );
  }

  const viewport = page.viewportSize();
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await saveVariant('light');
  expect.soft(await listUnlabeledControls(page), name).toEqual([]);
  await device.updateSettings({colorScheme: 'dark'});
  await saveVariant('dark');
  await device.updateSettings({colorScheme: 'light'});
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveVariant('small');
  await page.setViewportSize(viewport);
}
