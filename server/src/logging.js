import {LogController} from 'fastify';
import pino from 'pino';

/** Logs one line per request, answered or abandoned, where Fastify's default logs two. */
class SingleLineLogController extends LogController {
  incomingRequest(request, reply) {
    const logAbort = () => request.log.info({req: request}, 'request aborted');
    reply.raw.once('close', logAbort);
    reply.raw.once('finish', () => reply.raw.off('close', logAbort));
  }

  requestCompleted(error, request, reply) {
    const fields = {req: request, res: reply, responseTime: reply.elapsedTime};
    if (error) {
      reply.log.error({...fields, err: error}, 'request errored');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}

/**
 * Returns Fastify's logging options. Logs hold no personal data: a request is
 * logged by its URL pattern, without the query string, and an error without the
 * row values that PostgreSQL attaches.
 */
export function getLoggingOptions(level, stream) {
  const serializers = {
    req: request => ({method: request.method, url: request.routeOptions.url}),
    err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
  };
  return {
    logger: {level, stream, serializers},
    logController: new SingleLineLogController(),
  };
}

/** Standard output, written in batches. pino writes the last batch on exit. */
export function createLogStream() {
  return pino.destination({sync: false, minLength: 8192, periodicFlush: 100});
}
