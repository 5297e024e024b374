import fastifyPlugin from 'fastify-plugin';
import {ApiError, createAccountDisabledError} from '../errors.js';
import {findSessionUser} from '../modules/auth/session-repository.js';
import {
  getEffectivePermissions,
  hasPermission,
  PERMISSION_KEYS,
} from '../permissions.js';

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

async function authenticateUser(server, request) {
  const sessionId = server.accessTokens.readSessionId(request);
  const user = sessionId && (await findSessionUser(server.database, sessionId));
  if (user && !user.active) {
    throw createAccountDisabledError();
  }
  if (!user || user.isSessionRevoked) {
    throw new ApiError(
      401,
      'invalid_access_token',
      'The access token is missing, expired or revoked',
    );
  }
  return {...user, permissions: getEffectivePermissions(user)};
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
  server.decorateRequest('user', null);
  server.addHook('onRoute', checkAccessDeclaration);
  server.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.access === 'public') {
      return;
    }
    request.user = await authenticateUser(server, request);
    authorizeUser(request.user, request.routeOptions);
  });
});
