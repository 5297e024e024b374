import {program} from 'commander';
import {systemClock} from '../clock.js';
import {createValidationError} from '../errors.js';
import {compileValidator, describeInvalidFields} from '../http/validation.js';
import {addUser} from '../modules/users/add-user.js';
import {NewUser} from '../modules/users/schemas.js';
import {printCredential} from './print-credential.js';
import {runCommand, runWithDatabase} from './run-command.js';

const validateNewUser = compileValidator({schema: NewUser, httpPart: 'body'});

async function createAdmin({username, displayName = username}) {
  const input = {username, displayName, role: 'admin'};
  if (!validateNewUser(input)) {
    throw createValidationError(describeInvalidFields(validateNewUser.errors));
  }
  printCredential(
    await runWithDatabase(database =>
      addUser({database, clock: systemClock}, input),
    ),
  );
}

program
  .name('create-admin')
  .description(
    'Creates an admin and prints the temporary password on the last line.',
  )
  .requiredOption('--username <name>', 'the name to sign in with')
  .option(
    '--display-name <name>',
    'the name that the app shows (default: the username)',
  )
  .action(createAdmin);

await runCommand(program);
