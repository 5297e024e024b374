import {readFile, writeFile} from 'node:fs/promises';
import {program} from 'commander';
import {systemClock} from '../src/clock.js';
import {runCommand} from '../src/commands/run-command.js';
import {createServer} from '../src/create-server.js';
import {readDevConfig} from './read-dev-config.js';

const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);

async function renderDocument() {
  const server = createServer({
    config: readDevConfig('postgres://unused'),
    database: null,
    mailer: null,
    clock: systemClock,
  });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}

program
  .description('Writes openapi.json from the endpoint schemas.')
  .option('--check', 'fail if the file is stale instead of writing it')
  .action(async ({check}) => {
    const documentText = await renderDocument();
    if (!check) {
      await writeFile(OPENAPI_FILE, documentText);
    } else if (documentText !== (await readFile(OPENAPI_FILE, 'utf8'))) {
      throw new Error('openapi.json is stale; run "npm run generate:api"');
    }
  });

await runCommand(program);
