const listFormat = new Intl.ListFormat('en-GB');

function listConflicts(columns, fields) {
  return Object.entries(fields).flatMap(([field, {label}]) => {
    const names = columns
      .filter(column => column.field === field)
      .map(column => `“${column.columnName}”`);
    const message = `The columns ${listFormat.format(names)} could each be ${label}. Choose one`;
    return names.length > 1 ? [{field, message}] : [];
  });
}

function listMissingColumns(columns, fields, identifyingFieldSets) {
  const hasColumn = field => columns.some(column => column.field === field);
  if (identifyingFieldSets.some(fieldSet => fieldSet.every(hasColumn))) {
    return [];
  }
  return identifyingFieldSets[0]
    .filter(field => !hasColumn(field))
    .map(field => ({
      message: `No column holds ${fields[field].label}. Choose the one that does`,
    }));
}

/** Lists the problems with the assignment of columns, which stop every row. */
export function listColumnProblems(columns, fields, {identifyingFieldSets}) {
  return [
    ...listConflicts(columns, fields),
    ...listMissingColumns(columns, fields, identifyingFieldSets),
  ];
}
