// read-excel-file ignores number formats and drops error values. It would read a
// cell that shows 0042 as 42, and one that shows #N/A as an instruction to blank
// the field. Both kinds are therefore rewritten as text cells before it runs.

const STYLES_PATH = 'xl/styles.xml';
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const VALUE_CELL =
  /<c ([^>]*[^/>])>(?:<f\b[^>]*(?:\/>|>[^<]*<\/f>))?<v>([^<]*)<\/v>/g;

function getAttribute(attributes, name) {
  return attributes.match(`(?:^|\\s)${name}="([^"]*)"`)?.[1];
}

/** Returns, by style index, the digit count of a format such as 0000, or 0. */
function listPaddedWidths(stylesXml) {
  const formatCodes = new Map(
    stylesXml
      .match(/<numFmt [^>]*>/g)
      ?.map(tag => [
        getAttribute(tag, 'numFmtId'),
        getAttribute(tag, 'formatCode'),
      ]),
  );
  const cellStylesXml = stylesXml.split(/<\/?cellXfs\b/)[1] ?? '';
  return (cellStylesXml.match(/<xf\b[^>]*>/g) ?? []).map(tag => {
    const formatCode = formatCodes.get(getAttribute(tag, 'numFmtId'));
    return /^0{2,30}$/.test(formatCode) ? formatCode.length : 0;
  });
}

function rewriteCells(sheetXml, paddedWidths) {
  return sheetXml.replace(VALUE_CELL, (cellXml, attributes, value) => {
    const type = getAttribute(attributes, 't') ?? 'n';
    const width = paddedWidths[getAttribute(attributes, 's') ?? 0] ?? 0;
    const isPadded =
      type === 'n' && value.length < width && /^\d+$/.test(value);
    if (!isPadded && type !== 'e') {
      return cellXml;
    }
    const text = isPadded ? value.padStart(width, '0') : value;
    return `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${text}</v>`;
  });
}

function toBuffer({buffer, byteOffset, byteLength}) {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** @param {Record<string, Uint8Array>} entries A workbook's files; changed in place. */
export function preserveDisplayedText(entries) {
  const paddedWidths = listPaddedWidths(
    new TextDecoder().decode(entries[STYLES_PATH]),
  );
  const sheetPaths = Object.keys(entries).filter(path =>
    WORKSHEET_PATH.test(path),
  );
  for (const path of sheetPaths) {
    const sheetBytes = toBuffer(entries[path]);
    if (paddedWidths.some(Boolean) || sheetBytes.includes(' t="e"')) {
      entries[path] = Buffer.from(
        rewriteCells(sheetBytes.toString(), paddedWidths),
      );
    }
  }
}
