import {readServerConfig} from '../src/config.js';

/** The configuration of a development or test server. */
export function readDevConfig(databaseUrl, overrides) {
  return readServerConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'development-only-secret-never-used-in-production',
    RATE_LIMIT_PER_MINUTE: 1_000_000,
    LOG_LEVEL: 'warn',
    ...overrides,
  });
}
