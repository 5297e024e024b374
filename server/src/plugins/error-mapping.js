import fastifyPlugin from 'fastify-plugin';
import {
  isDatabaseUnavailable,
  isDataException,
  isRequestUserDeleted,
} from '../database/database-errors.js';
import {
  ApiError,
  createInvalidAccessTokenError,
  createValidationError,
} from '../errors.js';
import {describeInvalidFields} from '../http/validation.js';

function toApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return createValidationError(describeInvalidFields(error.validation));
  }
  if (error.statusCode === 413) {
    const {bodyLimit} = request.routeOptions;
    return new ApiError(
      413,
      'payload_too_large',
      `The body exceeds the limit of ${bodyLimit} bytes`,
      {limitBytes: bodyLimit},
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'validation_failed', error.message);
  }
  if (isDataException(error)) {
    return createValidationError({
      request: 'holds a value that is out of range',
    });
  }
  if (isRequestUserDeleted(error)) {
    return createInvalidAccessTokenError();
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The database is unreachable',
    );
  }
  return new ApiError(500, 'internal_error', 'The server failed unexpectedly');
}

export function sendError(error, request, reply) {
  const {statusCode, code, message, details} = toApiError(error, request);
  if (statusCode >= 500) {
    request.log.error({err: error}, code);
  }
  return reply.code(statusCode).send({code, message, details});
}

/** Gives every failure the shape `{code, message, details}`. */
export const errorMappingPlugin = fastifyPlugin(async server => {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(request => {
    throw new ApiError(
      404,
      'not_found',
      `No ${request.method} endpoint has this path`,
    );
  });
});
