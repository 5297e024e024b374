import closeWithGrace from 'close-with-grace';
import {program} from 'commander';
import {systemClock} from './clock.js';
import {runCommand} from './commands/run-command.js';
import {readServerConfig} from './config.js';
import {createMailer} from './create-mailer.js';
import {createServer} from './create-server.js';
import {checkDatabase} from './database/check-database.js';
import {createDatabase} from './database/create-database.js';
import {createLogStream} from './logging.js';
import {readTlsOptions} from './read-tls-options.js';

// A database that stops answering must give 503 within the app's request timeout.
// Every request starts outside a transaction; inside one, an import may take long.
const DATABASE_TIMEOUTS = {
  queryTimeoutMs: 10_000,
  transactionQueryTimeoutMs: 120_000,
};

async function startServer() {
  const config = readServerConfig();
  const tlsOptions = await readTlsOptions(config);
  const mailer = createMailer(config);
  const database = createDatabase(config.DATABASE_URL, DATABASE_TIMEOUTS);
  await checkDatabase(database);

  const server = createServer({
    config,
    database,
    mailer,
    clock: systemClock,
    tlsOptions,
    logStream: createLogStream(),
  });
  await server.listen({host: config.HOST, port: config.PORT});

  closeWithGrace(async ({err}) => {
    server.log.info({err}, 'shutting down');
    await server.close();
    await database.close();
  });
}

program
  .name('start')
  .description('Serves the API. .env.example lists the settings.')
  .action(startServer);

await runCommand(program);
