import Fastify from 'fastify';
import {compileValidator} from './http/validation.js';
import {getLoggingOptions} from './logging.js';
import {authEndpoints} from './modules/auth/endpoints.js';
import {buyerEndpoints} from './modules/buyers/endpoints.js';
import {exportEndpoints} from './modules/exports/endpoints.js';
import {healthEndpoints} from './modules/health/endpoints.js';
import {importEndpoints} from './modules/imports/endpoints.js';
import {optimizationEndpoints} from './modules/optimization/endpoints.js';
import {orderEndpoints} from './modules/orders/endpoints.js';
import {productEndpoints} from './modules/products/endpoints.js';
import {routeEndpoints} from './modules/routes/endpoints.js';
import {settingsEndpoints} from './modules/settings/endpoints.js';
import {userEndpoints} from './modules/users/endpoints.js';
import {accessControlPlugin} from './plugins/access-control.js';
import {accessTokensPlugin} from './plugins/access-tokens.js';
import {compressionPlugin} from './plugins/compression.js';
import {errorMappingPlugin, sendError} from './plugins/error-mapping.js';
import {httpPolicyPlugin} from './plugins/http-policy.js';
import {jsonBodyPlugin} from './plugins/json-body.js';
import {openApiPlugin} from './plugins/openapi.js';
import {periodicCleanupPlugin} from './plugins/periodic-cleanup.js';

// Closes the connection of a client that stalls while sending its request.
const REQUEST_TIMEOUT_MS = 120_000;

const PLUGINS = [
  errorMappingPlugin,
  httpPolicyPlugin,
  compressionPlugin,
  jsonBodyPlugin,
  openApiPlugin,
  accessTokensPlugin,
  accessControlPlugin,
  periodicCleanupPlugin,
];

const ENDPOINTS = [
  healthEndpoints,
  authEndpoints,
  userEndpoints,
  settingsEndpoints,
  buyerEndpoints,
  productEndpoints,
  orderEndpoints,
  routeEndpoints,
  optimizationEndpoints,
  importEndpoints,
  exportEndpoints,
];

/**
 * Composes the API without listening. The dependencies become properties of the
 * server, which endpoints pass to operations as their first argument.
 */
export function createServer({
  config,
  database,
  mailer,
  clock,
  tlsOptions,
  logStream,
}) {
  const server = Fastify({
    https: tlsOptions,
    trustProxy: config.TRUST_PROXY,
    ...getLoggingOptions(config.LOG_LEVEL, logStream),
    frameworkErrors: sendError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    schemaController: {
      compilersFactory: {buildValidator: () => compileValidator},
    },
  });
  server.decorate('config', config);
  server.decorate('database', database);
  server.decorate('mailer', mailer);
  server.decorate('clock', clock);

  for (const plugin of [...PLUGINS, ...ENDPOINTS]) {
    server.register(plugin);
  }
  return server;
}
