import {createReadStream} from 'node:fs';
import {resolve} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {Argument, Option, program} from 'commander';
import {systemClock} from '../clock.js';
import {SELECTABLE_ENCODINGS} from '../modules/imports/encodings.js';
import {RESOURCE_FIELDS} from '../modules/imports/fields.js';
import {importRecords} from '../modules/imports/import-records.js';
import {SPREADSHEET_LIMITS} from '../modules/imports/limits.js';
import {vacuumTable} from '../modules/imports/repository.js';
import {runCommand, runWithDatabase} from './run-command.js';

/** Reads at most one byte past the limit, which is enough for the refusal. */
function readInputFile(filePath) {
  // npm runs a script in the package's directory; INIT_CWD is the caller's.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', filePath);
  return buffer(
    createReadStream(absolutePath, {end: SPREADSHEET_LIMITS.fileBytes}),
  );
}

function printReport(report) {
  if (report.encodingCheck) {
    const {encoding, sampleText} = report.encodingCheck;
    console.log(
      `Read as ${encoding}; use --encoding if this is wrong: ${sampleText}`,
    );
  }
  for (const {columnName, field} of report.columnFields) {
    console.log(`Column ${columnName}: ${field ?? 'ignored'}`);
  }
  for (const {rowNumber, columnName, message} of report.errors) {
    const column = columnName ? `, column ${columnName}` : '';
    console.log(`Row ${rowNumber}${column}: ${message}`);
  }
  console.log(
    `${report.isStored ? 'Stored' : 'Not stored'}: ${report.createdCount} new, ${report.updatedCount} changed, ${report.unchangedCount} unchanged, ${report.invalidCount} invalid`,
  );
}

function checkReport({hasColumnErrors, invalidCount, errors}, skipInvalidRows) {
  if (hasColumnErrors) {
    throw new Error(`${errors[0].message}, with --column-fields`);
  }
  if (invalidCount > 0 && !skipInvalidRows) {
    throw new Error(
      `Nothing was stored (invalid rows: ${invalidCount}); correct the file or pass --skip-invalid-rows`,
    );
  }
}

async function importFile(resource, filePath, {json, ...options}) {
  const bytes = await readInputFile(filePath);
  const report = await runWithDatabase(database =>
    importRecords({database, clock: systemClock}, resource, bytes, options),
  );
  if (json) {
    console.log(JSON.stringify(report, null, 2));
  } else {
    printReport(report);
  }
  checkReport(report, options.skipInvalidRows);
  if (report.isStored) {
    await runWithDatabase(database => vacuumTable(database, resource));
  }
}

program
  .name('import-records')
  .description('Creates and updates buyers or products from a spreadsheet.')
  .addArgument(new Argument('<resource>').choices(Object.keys(RESOURCE_FIELDS)))
  .argument('<file>', 'a CSV or XLSX file')
  .option('--dry-run', 'report what would change, and store nothing')
  .option('--skip-invalid-rows', 'store the valid rows of a file with problems')
  .option(
    '--column-fields <fields>',
    'the field of each column, empty for an ignored one: name,,address,city',
  )
  .addOption(
    new Option(
      '--encoding <name>',
      "a CSV file's encoding, if it is misread",
    ).choices(SELECTABLE_ENCODINGS),
  )
  .option('--json', "print the endpoint's response")
  .action(importFile);

await runCommand(program);
