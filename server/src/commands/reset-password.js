import {program} from 'commander';
import {systemClock} from '../clock.js';
import {findCredentials} from '../modules/users/repository.js';
import {resetPassword} from '../modules/users/reset-password.js';
import {printCredential} from './print-credential.js';
import {runCommand, runWithDatabase} from './run-command.js';

async function resetPasswordByUsername(database, username) {
  const user = await findCredentials(database, username.trim());
  if (!user) {
    throw new Error(`No user has the username ${JSON.stringify(username)}`);
  }
  if (!user.active) {
    throw new Error(
      `The user ${JSON.stringify(username)} is disabled; an admin must enable the account first`,
    );
  }
  printCredential(await resetPassword({database, clock: systemClock}, user.id));
}

program
  .name('reset-password')
  .description(
    "Revokes a user's sessions and prints a new temporary password on the last line.",
  )
  .requiredOption('--username <name>', 'the name that the user signs in with')
  .action(({username}) =>
    runWithDatabase(database => resetPasswordByUsername(database, username)),
  );

await runCommand(program);
