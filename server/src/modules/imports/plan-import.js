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

function checkRow({rowNumber, values, problems}, matcher, rules) {
  const {record, problem} = matcher.matchRow(values);
  const cellProblems = problems.filter(
    ({field}) => !record || !isStoredValue(values[field], record[field]),
  );
  // A cell that could not be parsed has no value, but is not also "missing".
  const validationProblems = rules
    .listProblems(values, !record && !problem)
    .filter(({field}) => !cellProblems.some(known => known.field === field));
  return {
    rowNumber,
    values,
    record,
    problems: cellProblems.concat(problem ?? [], validationProblems),
  };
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

/**
 * Compares the rows of a file with the stored records, and stores nothing.
 * Each row of the result has its `record`, if any, and its `problems`.
 */
export async function planImport(executor, {resource, rules, rows, origin}) {
  const matcher = await loadMatcher(executor, resource, rules);
  const checkedRows = [];
  await forEachInBatches(rows, row =>
    checkedRows.push(checkRow(row, matcher, rules)),
  );
  for (const uniqueKey of rules.uniqueKeys) {
    await checkUniqueKey(checkedRows, uniqueKey);
  }

  const plan = {created: [], updated: [], unchanged: [], invalid: []};
  await forEachInBatches(checkedRows, row => {
    if (row.problems.length > 0) {
      plan.invalid.push(row);
      return;
    }
    row.changes = rules.buildChanges(row.values, row.record, origin);
    const hasChanges = Object.keys(row.changes).length > 0;
    const storedOutcome = hasChanges ? 'updated' : 'unchanged';
    plan[row.record ? storedOutcome : 'created'].push(row);
  });
  return plan;
}
