import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {PATTERN_MESSAGES} from './schema-types.js';

const MAX_REPORTED_ERROR_COUNT = 20;

function createAjv({coerceTypes}) {
  return addFormats(
    new Ajv({
      allErrors: true,
      useDefaults: true,
      coerceTypes,
      // Both passes slow the start. Strict mode still refuses a malformed schema.
      validateSchema: false,
      code: {optimize: false},
    }),
  );
}

// Coercing a JSON body would turn `lat: null` into 0 and `true` into 1.
const bodyAjv = createAjv({coerceTypes: false});
const urlAjv = createAjv({coerceTypes: true});

export function compileValidator({schema, httpPart}) {
  return (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema);
}

function getFieldName({instancePath, params}) {
  const property = params.missingProperty ?? params.additionalProperty;
  const segments = [...instancePath.split('/'), property].filter(Boolean);
  return segments.join('.') || 'body';
}

function getFieldMessage({keyword, params, message}) {
  switch (keyword) {
    case 'required':
      return 'is required';
    case 'additionalProperties':
      return 'is not a known field';
    case 'enum':
      return `must be one of ${params.allowedValues.slice(0, 12).join(', ')}`;
    default:
      return PATTERN_MESSAGES[params.pattern] ?? message;
  }
}

/** Converts Ajv's errors to a message per field path, such as `lines.0.quantity`. */
export function describeInvalidFields(ajvErrors) {
  return Object.fromEntries(
    ajvErrors
      .slice(0, MAX_REPORTED_ERROR_COUNT)
      .map(error => [getFieldName(error), getFieldMessage(error)]),
  );
}
