import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import {ApiError} from '../errors.js';

function createRateLimitError(request, {max, ttl}) {
  return new ApiError(
    429,
    'rate_limited',
    `The limit of ${max} requests per minute is exceeded`,
    {retryAfterS: Math.ceil(ttl / 1000)},
  );
}

/** Security headers, compression, caching and the request rate limit. */
export const httpPolicyPlugin = fastifyPlugin(async server => {
  await server.register(fastifyHelmet);
  await server.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await server.register(fastifyRateLimit, {
    max: server.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.user?.sessionId ?? request.ip,
    errorResponseBuilder: createRateLimitError,
  });

  // Android caches responses by URL, not by user.
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
