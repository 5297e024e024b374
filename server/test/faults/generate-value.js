import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {pickItem} from '../../dev/pick-item.js';
import {
  FORMATTED_TEXTS,
  UNUSUAL_VALUES,
  UNUSUAL_TEXTS,
} from './unusual-values.js';

const EXAMPLE_PROBABILITY = 0.85;
const OPTIONAL_FIELD_PROBABILITY = 0.5;
const UNUSUAL_VALUE_PROBABILITY = 0.06;
const MAX_GENERATED_ITEM_COUNT = 4;

const ajv = addFormats(new Ajv());

function generateString(random, schema) {
  const {minLength = 0, maxLength = 20} = schema;
  const candidates = [
    ...UNUSUAL_TEXTS.map(text => text.padEnd(minLength, '-')),
    ...FORMATTED_TEXTS,
    'é'.repeat(maxLength),
    'ﷺ'.repeat(maxLength),
  ];
  return pickItem(
    random,
    candidates.filter(text => ajv.validate(schema, text)),
  );
}

function generateNumber(random, {minimum = 0, maximum = 2 ** 31}, isInteger) {
  const value = minimum + random.nextFloat() * (maximum - minimum);
  return pickItem(random, [
    minimum,
    maximum,
    isInteger ? Math.round(value) : value,
  ]);
}

function generateObject(random, {properties = {}, required = []}, example) {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(
        ([name]) =>
          required.includes(name) ||
          random.nextFloat() < OPTIONAL_FIELD_PROBABILITY,
      )
      .map(([name, schema]) => [
        name,
        generateValue(random, schema, example?.[name]),
      ]),
  );
}

function generateArray(random, {items}, example) {
  const itemExamples =
    example ??
    Array.from({length: random.nextInteger(MAX_GENERATED_ITEM_COUNT + 1)});
  return itemExamples.map(item => generateValue(random, items, item));
}

/**
 * Generates a value that usually satisfies the JSON `schema` and sometimes holds
 * an unusual one. It mostly follows `example`, a real record or a part of one, so
 * that requests get past validation and the lookup of ids.
 */
export function generateValue(random, schema, example) {
  if (random.nextFloat() < UNUSUAL_VALUE_PROBABILITY) {
    return pickItem(random, UNUSUAL_VALUES);
  }
  const [type] = [schema.type].flat();
  if (type === 'object') {
    return generateObject(random, schema, example);
  }
  if (type === 'array') {
    return generateArray(random, schema, example);
  }
  if (example !== undefined && random.nextFloat() < EXAMPLE_PROBABILITY) {
    return example;
  }
  if (schema.enum) {
    return pickItem(random, schema.enum);
  }
  if (type === 'string') {
    return generateString(random, schema);
  }
  if (type === 'boolean') {
    return pickItem(random, [true, false]);
  }
  return generateNumber(random, schema, type === 'integer');
}
