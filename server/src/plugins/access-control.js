import fastifyPlugin from 'fastify-plugin';
import {ApiError} from '../errors.js';
import {createSessionAuthenticator} from '../modules/auth/authenticate-session.js';
import {hasPermission, PERMISSION_KEYS} from '../permissions.js';

const ACCESS_LEVELS = ['public', 'signedIn', 'admin'];
const TEMPORARY_PASSWORD_PATHS = /^\/(me$|auth\/)/;

function checkAccessDeclaration({method, url, config}) {
  const access = config?.access;
  const isValid = Array.isArray(access)
    ? access.length > 0 && access.every(key => PERMISSION_KEYS.includes(key))
    : ACCESS_LEVELS.includes(access);
  if (!isValid) {
    throw new Error(
      `${method} ${url} must set config.access to permission keys or to one of ${ACCESS_LEVELS.join(', ')}`,
    );
  }
}

function authorizeUser(user, {url, config: {access}}) {
  if (user.mustChangePassword && !TEMPORARY_PASSWORD_PATHS.test(url)) {
    throw new ApiError(
      403,
      'password_change_required',
      'The temporary password must be replaced first',
    );
  }
  const isAllowed = Array.isArray(access)
    ? access.every(key => hasPermission(user, key))
    : access === 'signedIn' || user.role === 'admin';
  if (!isAllowed) {
    throw new ApiError(403, 'forbidden', `This endpoint requires ${access}`);
  }
}

/**
 * Enforces each endpoint's `config.access`, which is 'public', 'signedIn',
 * 'admin' or the permission keys that are all required. Sets `request.user`.
 */
export const accessControlPlugin = fastifyPlugin(async server => {
  const authenticateSession = createSessionAuthenticator(server.database);
  server.decorateRequest('user', null);
  server.addHook('onRoute', checkAccessDeclaration);
  server.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.access === 'public') {
      return;
    }
    const sessionId = server.accessTokens.readSessionId(request);
    request.user = await authenticateSession(sessionId);
    authorizeUser(request.user, request.routeOptions);
  });
});
