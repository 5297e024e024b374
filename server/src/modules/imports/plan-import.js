import {forEachInBatches} from './batches.js';
import {RecordIndex} from './record-index.js';
import {isStoredValue} from './record-values.js';
import {listRecordsAfter} from './repository.js';

/**
 * What differs between importing buyers and products.
 *
 * @typedef {object} ImportRules
 * @property {string[][]} identifyingFieldSets The file must have every column of one set.
 * @property {{field: string, subject: string, getKey: Function}[]} uniqueKeys
 *   What no two rows may share.
 * @property {() => {addRecord: Function, matchRow: Function}} createMatcher
 *   `matchRow(values)` returns `{record?, problem?}`.
 * @property {(values: object, isNew: boolean) => object[]} listProblems
 * @property {(values: object, record: object | undefined, origin: object) => object} buildChanges
 */

async function loadMatcher(executor, resource, rules) {
  const matcher = rules.createMatcher();
  let records = await listRecordsAfter(executor, resource, null);
  while (records.length > 0) {
    records.forEach(matcher.addRecord);
    records = await listRecordsAfter(executor, resource, records.at(-1).id);
  }
  return matcher;
}

/** Changes `row` in place, because a copy of 100,000 rows would double the memory. */
function checkRow(row, matcher, rules) {
  const {record, problem} = matcher.matchRow(row.values);
  const cellProblems = row.problems.filter(
    ({field}) => !record || !isStoredValue(row.values[field], record[field]),
  );
  // A cell that could not be parsed has no value, but is not also "missing".
  const validationProblems = rules
    .listProblems(row.values, !record && !problem)
    .filter(({field}) => !cellProblems.some(known => known.field === field));
  row.record = record;
  row.problems = cellProblems.concat(problem ?? [], validationProblems);
}

/** Rows that disagree are all invalid. Of exact copies, the first one stands. */
function markDuplicates(rows, {field, subject}) {
  const [firstRow, ...laterRows] = rows;
  const firstValues = JSON.stringify(firstRow.values);
  const differentRow = laterRows.find(
    row => JSON.stringify(row.values) !== firstValues,
  );
  function markRow(row, otherRow) {
    if (!row.isDuplicate) {
      const message = `${subject} is also on row ${otherRow.rowNumber}`;
      row.isDuplicate = true;
      row.problems.push({field, message});
    }
  }
  laterRows.forEach(row => markRow(row, firstRow));
  if (differentRow) {
    markRow(firstRow, differentRow);
  }
}

async function checkUniqueKey(rows, uniqueKey) {
  const rowIndex = new RecordIndex();
  await forEachInBatches(rows, row => rowIndex.add(uniqueKey.getKey(row), row));
  const groups = rowIndex.listGroups().filter(group => group.length > 1);
  await forEachInBatches(groups, group => markDuplicates(group, uniqueKey));
}

function getOutcome(row, buildChanges) {
  if (row.problems.length > 0) {
    return 'invalid';
  }
  if (!row.record) {
    return 'created';
  }
  return Object.keys(buildChanges(row)).length > 0 ? 'updated' : 'unchanged';
}

/**
 * Sorts the rows of a file by what importing them does, and stores nothing. Each
 * row gains its stored `record`, if any. `buildChanges(row)` gives the columns to write.
 */
export async function planImport(executor, {resource, rules, rows, origin}) {
  const matcher = await loadMatcher(executor, resource, rules);
  await forEachInBatches(rows, row => checkRow(row, matcher, rules));
  for (const uniqueKey of rules.uniqueKeys) {
    await checkUniqueKey(rows, uniqueKey);
  }

  const buildChanges = row =>
    rules.buildChanges(row.values, row.record, origin);
  const plan = {
    created: [],
    updated: [],
    unchanged: [],
    invalid: [],
    buildChanges,
  };
  await forEachInBatches(rows, row =>
    plan[getOutcome(row, buildChanges)].push(row),
  );
  return plan;
}
