import {createValidationError} from '../../errors.js';
import {lockChangeFeed} from '../change-feeds/repository.js';
import {buildReport} from './build-report.js';
import {BUYER_RULES} from './buyer-rules.js';
import {RESOURCE_FIELDS} from './fields.js';
import {listColumnProblems} from './list-column-problems.js';
import {planImport} from './plan-import.js';
import {PRODUCT_RULES} from './product-rules.js';
import {readTable} from './read-table.js';
import {storePlan} from './store-plan.js';

const RESOURCE_RULES = {buyers: BUYER_RULES, products: PRODUCT_RULES};

function parseColumnFields(columnFields, fields) {
  const fieldKeys = columnFields?.split(',');
  if (fieldKeys?.some(key => key !== '' && !Object.hasOwn(fields, key))) {
    throw createValidationError({
      columnFields: `must list only ${Object.keys(fields).join(', ')} or empty entries`,
    });
  }
  return fieldKeys;
}

function runImport(database, task, skipInvalidRows) {
  return database.runTransaction(async transaction => {
    // Every write takes this lock, so the records cannot change under the plan.
    await lockChangeFeed(transaction, task.resource);
    const plan = await planImport(transaction, task);
    if (plan.invalid.length > 0 && !skipInvalidRows) {
      return {plan: {...plan, created: [], updated: []}, isStored: false};
    }
    await storePlan(transaction, task.resource, plan);
    return {plan, isStored: true};
  });
}

/**
 * Imports a CSV or XLSX file in one transaction, and resolves with an ImportReport.
 *
 * @param {'buyers' | 'products'} resource
 * @param {object} options The query of the endpoint, and `userId`, which is null for a command.
 */
export async function importRecords(
  {database, clock},
  resource,
  bytes,
  options,
) {
  const {
    dryRun,
    skipInvalidRows,
    columnFields,
    encoding,
    userId = null,
  } = options;
  const fields = RESOURCE_FIELDS[resource];
  const rules = RESOURCE_RULES[resource];
  const table = await readTable(bytes, resource, {
    assignedFields: parseColumnFields(columnFields, fields),
    assignedEncoding: encoding,
  });

  const columnProblems = listColumnProblems(table.columns, fields, rules);
  if (columnProblems.length > 0) {
    return buildReport({table, fields, columnProblems, isStored: false});
  }
  const origin = {userId, importedAt: clock.now()};
  const task = {resource, rules, rows: table.rows, origin};
  const outcome = dryRun
    ? {plan: await planImport(database, task), isStored: false}
    : await runImport(database, task, skipInvalidRows);
  return buildReport({table, fields, ...outcome});
}
