function serializeValue(value) {
  return Array.isArray(value)
    ? `[${value.map(row => row.json).join(',')}]`
    : JSON.stringify(value);
}

function serializeBody(body) {
  const members = Object.entries(body).map(
    ([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`,
  );
  return `{${members.join(',')}}`;
}

/**
 * The `serializerCompiler` of an endpoint whose response arrays hold rows that
 * were selected with `buildRecordJson`. Only each row's `json` is sent.
 */
export function compileJsonRowSerializer() {
  return serializeBody;
}
