import {ApiError} from '../errors.js';

const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

// SQLSTATE classes: connection exception, insufficient resources, operator
// intervention; and the timeout of an idle transaction.
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|25P03)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// node-postgres raises these without a code.
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error, indexName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === indexName;
}

/** Returns a rejection handler that turns a violation of `indexName` into a 409. */
export function createConflictMapper(indexName, code, message) {
  return error => {
    throw isUniqueViolation(error, indexName)
      ? new ApiError(409, code, message)
      : error;
  };
}

export function isDeadlock(error) {
  return error.code === DEADLOCK_DETECTED;
}

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION;
}

/** A column that ends in `_by` holds the user who made the request. */
export function isRequestUserDeleted(error) {
  return isForeignKeyViolation(error) && error.constraint.endsWith('_by_fkey');
}

/** SQLSTATE class 22: PostgreSQL rejected a value, such as a forged cursor's. */
export function isDataException(error) {
  return /^22[0-9A-Z]{3}$/.test(error.code);
}

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    // Covers ENOENT, which a stopped server's Unix socket gives.
    error.syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}
