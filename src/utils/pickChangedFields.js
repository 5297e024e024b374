import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/**
 * Returns the `values` that differ from `initialValues`. A request that sends
 * only these keeps another user's changes to the remaining fields.
 */
export function pickChangedFields(values, initialValues = {}) {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
}
