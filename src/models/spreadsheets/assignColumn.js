/** Returns the field of each column once `field` has moved to the one at `columnIndex`. */
export function assignColumn(columns, columnIndex, field) {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return field;
    }
    return column.field === field ? null : column.field;
  });
}
