import {program} from 'commander';
import {readDatabaseUrl} from '../config.js';
import {applyMigrations} from '../database/migrations.js';
import {runCommand} from './run-command.js';

program
  .name('migrate')
  .description(
    'Applies the pending migrations to the database of DATABASE_URL.',
  )
  .action(async () => {
    const appliedNames = await applyMigrations(readDatabaseUrl());
    console.log(`Applied ${appliedNames.length} migrations.`);
  });

await runCommand(program);
