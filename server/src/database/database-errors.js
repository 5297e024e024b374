const UNIQUE_VIOLATION = '23505';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/;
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
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error, indexName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === indexName;
}

/** SQLSTATE class 22: PostgreSQL rejected a value, such as a forged cursor's. */
export function isDataException(error) {
  return /^22[0-9A-Z]{3}$/.test(error.code);
}

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}
