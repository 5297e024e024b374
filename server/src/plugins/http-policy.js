import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import {ApiError} from '../errors.js';

// The API serves no web pages, so no response may be rendered or framed.
const RESPONSE_HEADERS = {
  // Android caches responses by URL, not by user.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

function createRateLimitError(request, {max, ttl}) {
  return new ApiError(
    429,
    'rate_limited',
    `The limit of ${max} requests per minute is exceeded`,
    {retryAfterS: Math.ceil(ttl / 1000)},
  );
}

/** Security headers, caching and the request rate limit. */
export const httpPolicyPlugin = fastifyPlugin(async server => {
  server.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  await server.register(fastifyRateLimit, {
    max: server.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.user?.sessionId ?? request.ip,
    errorResponseBuilder: createRateLimitError,
  });
});
