import fastifyJwt from '@fastify/jwt';
import fastifyPlugin from 'fastify-plugin';

/**
 * Adds `server.accessTokens`. A token names a session and nothing else, so a
 * change to the user or the session applies to the next request.
 */
export const accessTokensPlugin = fastifyPlugin(async server => {
  const {clock, config} = server;
  const getEpochSeconds = () => Math.floor(clock.now() / 1000);

  await server.register(fastifyJwt, {
    secret: config.JWT_SECRET,
    decoratorName: 'accessTokenClaims',
    // readSessionId compares `exp` with the injected clock.
    // The cache holds only the outcome of checking a token's signature.
    verify: {algorithms: ['HS256'], ignoreExpiration: true, cache: true},
  });

  function signToken(sessionId) {
    const exp = getEpochSeconds() + config.ACCESS_TOKEN_TTL_S;
    return server.jwt.sign({sid: sessionId, exp});
  }

  /** Returns null when the bearer token is missing, invalid or expired. */
  function readSessionId(request) {
    try {
      const {sid, exp} = server.jwt.verify(server.jwt.lookupToken(request));
      return exp > getEpochSeconds() ? sid : null;
    } catch {
      return null;
    }
  }

  server.decorate('accessTokens', {signToken, readSessionId});
});
