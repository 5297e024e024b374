/**
 * Logs hold no personal data: a request is logged by its URL pattern, without
 * the query string, and an error without the row values that PostgreSQL attaches.
 */
export function getLoggerOptions(level, stream) {
  return {
    level,
    stream,
    serializers: {
      req: request => ({method: request.method, url: request.routeOptions.url}),
      err: ({name, code, message, stack}) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  };
}
