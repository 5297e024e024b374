import closeWithGrace from 'close-with-grace';
import {program} from 'commander';
import sql from 'sql-template-tag';
import {runCommand} from '../src/commands/run-command.js';
import {createDevServer} from './create-dev-server.js';
import {prepareDevelopmentDatabase} from './databases.js';
import {DEMO_LOGINS} from './demo-data/demo-logins.js';
import {insertDemoData} from './demo-data/insert-demo-data.js';

function printLogins() {
  console.log('Test logins (fictional demo data):');
  for (const {username, password, description} of DEMO_LOGINS) {
    console.log(`  ${username.padEnd(16)} ${password}  ${description}`);
  }
}

async function startDevServer() {
  const server = await createDevServer(await prepareDevelopmentDatabase(), {
    ACCESS_TOKEN_TTL_S: 60,
  });
  const {config, database} = server;
  if ((await database.execute(sql`SELECT FROM users LIMIT 1`)) === 0) {
    await insertDemoData(server);
  }
  await server.listen({host: config.HOST, port: config.PORT});
  closeWithGrace({logger: false}, () => server.close());
  printLogins();
}

program
  .description('Serves the API on the development database, with demo data.')
  .action(startDevServer);

await runCommand(program);
