import {readdirSync} from 'node:fs';
import {describe} from 'node:test';

const TEST_DIRECTORY = new URL('../', import.meta.url);
const SHARD_COUNT = 4;

/**
 * Runs one share of the test files in this process, one file after another.
 * Loading the server costs more than a typical file's tests, so a process per
 * file would double the suite's CPU time. Each file still has its own database.
 *
 * @param {number} shardIndex Below SHARD_COUNT. shards/ has one file per index.
 */
export async function runShard(shardIndex) {
  const testPaths = readdirSync(TEST_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.test.js'))
    .sort()
    .filter((_, index) => index % SHARD_COUNT === shardIndex);
  for (const path of testPaths) {
    await describe(path, () => import(new URL(path, TEST_DIRECTORY)));
  }
}
