function serializeElement(element) {
  return typeof element === 'object' ? element.json : JSON.stringify(element);
}

function serializeValue(value) {
  return Array.isArray(value)
    ? `[${value.map(serializeElement).join(',')}]`
    : JSON.stringify(value);
}

function serializeBody(body) {
  const members = Object.entries(body).map(
    ([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`,
  );
  return `{${members.join(',')}}`;
}

/**
 * The `serializerCompiler` of an endpoint whose response arrays hold primitives,
 * or rows that were selected with `buildRecordJson`. Only each row's `json` is sent.
 */
export function compileJsonRowSerializer() {
  return serializeBody;
}
