import closeWithGrace from 'close-with-grace';
import {program} from 'commander';
import {runCommand} from '../src/commands/run-command.js';
import {createDevServer} from './create-dev-server.js';
import {createTemporaryDatabase} from './temporary-databases.js';
import {insertDemoData} from './demo-data/insert-demo-data.js';
import {testControlEndpoints} from './test-control-endpoints.js';

async function startTestServer({demo}) {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
  const server = await createDevServer(databaseUrl, {LOG_LEVEL: 'silent'});
  closeWithGrace({logger: false}, async () => {
    server.server.closeAllConnections();
    await server.close();
    await dropDatabase();
  });

  server.register(testControlEndpoints);
  if (demo) {
    await insertDemoData(server);
  }
  const url = await server.listen({host: '127.0.0.1', port: 0});
  console.log(JSON.stringify({url}));
}

program
  .description(
    'Serves the API on a free port and a temporary database, and prints {"url"}. SIGTERM drops the database.',
  )
  .option('--demo', 'insert the demo data')
  .action(startTestServer);

await runCommand(program);
