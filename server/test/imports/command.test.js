import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, beforeEach, test} from 'node:test';
import {assertOneLineFailure, runScript} from '../support/child-processes.js';
import {startTestServer} from '../support/start-test-server.js';
import {BUYER_HEADER, clearDirectory, listRecords} from './import-fixtures.js';

const {admin, database, databaseUrl} = await startTestServer();
const workingDirectory = await mkdtemp(join(tmpdir(), 'cratelane-import-'));
after(() => rm(workingDirectory, {recursive: true}));
beforeEach(() => clearDirectory(database));

async function runImport(line, ...options) {
  await writeFile(
    join(workingDirectory, 'buyers.csv'),
    `${BUYER_HEADER},lat,lng\n${line}`,
  );
  return runScript(
    'src/commands/import-records.js',
    ['buyers', 'buyers.csv', ...options],
    {
      DATABASE_URL: databaseUrl,
      INIT_CWD: workingDirectory,
    },
  );
}

test("import-records stores a file named relative to the caller's directory", async () => {
  const {stdout} = await runImport('Deli,1 Main St,Fernhill,42.5,-71');

  assert.match(stdout, /Stored: 1 new/);
  assert.equal((await listRecords(admin, 'buyers'))[0].lat, 42.5);
});

test('import-records --dry-run stores nothing', async () => {
  const {stdout} = await runImport('Deli,1 Main St,Fernhill,,', '--dry-run');

  assert.match(stdout, /Not stored: 1 new/);
  assert.deepEqual(await listRecords(admin, 'buyers'), []);
});

test('import-records lists the problems and fails', async () => {
  const result = await runImport('Deli,1 Main St,,,');

  assert.match(result.stdout, /Row 2, column City: City is missing/);
  assertOneLineFailure(result, /--skip-invalid-rows/);
});
