import {readFileSync} from 'node:fs';

/** Reads cases for logic that exists in both packages. The app's tests read them too. */
export function readSharedCases(name) {
  const file = new URL(`../shared-cases/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(file, 'utf8'));
}
