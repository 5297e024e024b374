import {program} from 'commander';
import {systemClock} from '../clock.js';
import {revokeAllSessions} from '../modules/auth/session-repository.js';
import {runCommand, runWithDatabase} from './run-command.js';

program
  .name('revoke-sessions')
  .description(
    'Signs every user out, which also clears the cache on their phones. Run it after restoring a backup.',
  )
  .action(async () => {
    const sessionCount = await runWithDatabase(database =>
      revokeAllSessions(database, systemClock.now()),
    );
    console.log(`Sessions revoked: ${sessionCount}`);
  });

await runCommand(program);
