import {createValidationError} from '../../errors.js';
import {compileValidator} from '../../http/validation.js';
import {expandPermissions} from '../../permissions.js';
import {trimTextFields} from '../../trim-text-fields.js';

// Applied after trimming, which the request schema cannot do.
const isEmailAddress = compileValidator({
  schema: {type: 'string', format: 'email'},
  httpPart: 'body',
});

function getStoredPermissions({role, permissions}) {
  // The role gives an admin every key. Storing none means that a demotion grants none.
  if (role === 'admin') {
    return [];
  }
  if (permissions.includes('users.manage')) {
    throw createValidationError({
      permissions: 'must not include users.manage unless role is admin',
    });
  }
  return expandPermissions(permissions);
}

/** Validates `input` as a change to `storedUser`, and returns the columns to write. */
export function toUserColumns(input, storedUser = {permissions: []}) {
  const columns = trimTextFields(input);
  if (columns.email && !isEmailAddress(columns.email)) {
    throw createValidationError({email: 'must be an email address'});
  }
  return {
    ...columns,
    permissions: getStoredPermissions({...storedUser, ...columns}),
  };
}
