import {FIELD_LIMITS} from '../../field-limits.js';

const PREVIEW_ROW_COUNT = 5;
const MAX_LISTED_ROW_COUNT = 200;
const VALID_OUTCOMES = ['created', 'updated', 'unchanged'];

function listPreviewRows(plan, fields) {
  return VALID_OUTCOMES.flatMap(outcome =>
    plan[outcome].slice(0, PREVIEW_ROW_COUNT).map(row => {
      const record = {...row.record, ...plan.buildChanges(row)};
      const entries = Object.keys(fields).map(key => [
        key,
        record[key] ?? null,
      ]);
      return {
        rowNumber: row.rowNumber,
        outcome,
        ...Object.fromEntries(entries),
      };
    }),
  )
    .sort((left, right) => left.rowNumber - right.rowNumber)
    .slice(0, PREVIEW_ROW_COUNT);
}

function listErrors({rowNumber, values, record, problems}, columns) {
  const recordName = values?.name ?? record?.name;
  return problems.map(({field, message}) => ({
    rowNumber,
    columnName:
      columns.find(column => column.field === field)?.columnName ?? null,
    recordName: recordName?.slice(0, FIELD_LIMITS.nameLength) ?? null,
    message,
  }));
}

/** Builds an ImportReport. Without a `plan`, `columnProblems` says why there is none. */
export function buildReport({table, fields, columnProblems, plan, isStored}) {
  const {columns, headerRowNumber} = table;
  const invalidRows = plan
    ? plan.invalid.slice(0, MAX_LISTED_ROW_COUNT)
    : [{rowNumber: headerRowNumber, problems: columnProblems}];
  return {
    isStored,
    sheetName: table.sheetName,
    encodingCheck: table.encodingCheck,
    rowCount: table.rows.length,
    createdCount: plan?.created.length ?? 0,
    updatedCount: plan?.updated.length ?? 0,
    unchangedCount: plan?.unchanged.length ?? 0,
    invalidCount: plan?.invalid.length ?? table.rows.length,
    hasColumnErrors: !plan,
    columnFields: columns,
    previewRows: plan ? listPreviewRows(plan, fields) : [],
    errors: invalidRows.flatMap(row => listErrors(row, columns)),
  };
}
