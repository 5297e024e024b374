const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function prependComma(json, index) {
  return index === 0 ? json : `,${json}`;
}

function serializeElement(element) {
  return typeof element === 'object' ? element.json : JSON.stringify(element);
}

function listValueParts(value) {
  return Array.isArray(value)
    ? ['[', ...value.map(serializeElement).map(prependComma), ']']
    : [JSON.stringify(value)];
}

/**
 * Equals `Buffer.from(parts.join(''))` in less than half the time, because one
 * character outside Latin-1 would make the whole joined string slow to encode.
 */
function encodeParts(parts) {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const buffer = Buffer.allocUnsafe(length * MAX_UTF8_BYTES_PER_CODE_UNIT);
  let byteCount = 0;
  for (const part of parts) {
    byteCount += buffer.write(part, byteCount);
  }
  return buffer.subarray(0, byteCount);
}

function serializeBody(body) {
  const members = Object.entries(body).map(([key, value], index) => [
    prependComma(`${JSON.stringify(key)}:`, index),
    ...listValueParts(value),
  ]);
  return encodeParts(['{'].concat(...members, '}'));
}

/**
 * The `serializerCompiler` of an endpoint whose response arrays hold primitives,
 * or rows that were selected with `buildRecordJson`. Only each row's `json` is sent.
 */
export function compileJsonRowSerializer() {
  return serializeBody;
}
