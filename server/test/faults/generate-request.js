import {pickItem} from '../../dev/pick-item.js';
import {generateValue} from './generate-value.js';
import {UNUSUAL_TEXTS} from './unusual-values.js';

const MAX_FILE_ROW_COUNT = 6;
const UNUSUAL_CELL_PROBABILITY = 0.15;

function toUrlText(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(String(text).toWellFormed());
}

/** A delimited file whose header and most cells come from `example`. */
function generateFile(random, example) {
  const columnNames = Object.keys(example);
  const rows = Array.from(
    {length: random.nextInteger(MAX_FILE_ROW_COUNT)},
    () =>
      columnNames.map(name =>
        random.nextFloat() < UNUSUAL_CELL_PROBABILITY
          ? pickItem(random, UNUSUAL_TEXTS)
          : example[name],
      ),
  );
  const prefix = pickItem(random, [
    '',
    '',
    '\ufeff',
    'PK\u0003\u0004',
    '\u0000',
  ]);
  return prefix + [columnNames, ...rows].map(row => row.join(',')).join('\n');
}

function generateBody(random, {requestBody}, example) {
  const [contentType, {schema} = {}] =
    Object.entries(requestBody?.content ?? {})[0] ?? [];
  if (!contentType) {
    return {};
  }
  return {
    headers: {'content-type': contentType},
    body:
      contentType === 'application/json'
        ? JSON.stringify(generateValue(random, schema, example))
        : generateFile(random, example),
  };
}

/** Generates the URL and the `sendRequest` options for an OpenAPI `operation`. */
export function generateRequest(random, path, operation, example) {
  const {headers = {}, body} = generateBody(random, operation, example);
  const queryPairs = [];
  let url = path;
  for (const {name, in: location, required, schema} of operation.parameters ??
    []) {
    if (required || random.nextInteger(2)) {
      const text = toUrlText(generateValue(random, schema, example[name]));
      if (location === 'path') {
        url = url.replace(`{${name}}`, text);
      } else if (location === 'query') {
        queryPairs.push(`${name}=${text}`);
      } else {
        headers[name] = text;
      }
    }
  }
  return {url: `${url}?${queryPairs.join('&')}`, options: {headers, body}};
}
