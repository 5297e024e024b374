import {compileValidator} from '../../http/validation.js';
import {RESOURCE_FIELDS} from './fields.js';
import {normalizeText} from './normalize-text.js';

function describeError({keyword, params}) {
  switch (keyword) {
    case 'required':
      return 'is missing, and no column holds it';
    // A cell is parsed to its field's type, so the only other value is null.
    case 'type':
      return 'is missing';
    case 'maxLength':
      return `is longer than ${params.limit} characters`;
    case 'maximum':
      return `is more than ${params.limit}`;
    case 'minimum':
      return `is less than ${params.limit}`;
    default:
      return 'has a character that cannot be stored';
  }
}

/**
 * Returns `listProblems(values, isNew)`, which checks a row against the `schema`
 * of the create endpoint. A stored record keeps the fields that the file lacks.
 */
export function createValidator(resource, schema) {
  const validate = compileValidator({schema, httpPart: 'body'});
  return function listProblems(values, isNew) {
    const errors = validate(values) ? [] : validate.errors;
    return errors
      .filter(error => isNew || error.keyword !== 'required')
      .map(error => {
        const field =
          error.params.missingProperty ?? error.instancePath.slice(1);
        const {label} = RESOURCE_FIELDS[resource][field];
        return {field, message: `${label} ${describeError(error)}`};
      });
  };
}

export function isStoredValue(value, storedValue = null) {
  return (
    value === storedValue ||
    (typeof storedValue === 'string' && value === normalizeText(storedValue))
  );
}

/** Returns the entries of `values` that differ from `record`, if there is one. */
export function listChangedValues(values, record) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isStoredValue(value, record?.[field]),
    ),
  );
}
