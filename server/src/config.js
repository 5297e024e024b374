import {fileURLToPath} from 'node:url';
import envSchema from 'env-schema';
import {Type} from 'typebox';

const DOTENV_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const DatabaseConfig = Type.Object({
  DATABASE_URL: Type.String({pattern: '^postgres(ql)?://'}),
});

const ServerConfig = Type.Object({
  ...DatabaseConfig.properties,
  JWT_SECRET: Type.String({minLength: 32}),
  HOST: Type.String({default: '127.0.0.1'}),
  PORT: Type.Integer({minimum: 0, maximum: 65535, default: 3000}),
  TLS_CERT_FILE: Type.Optional(Type.String()),
  TLS_KEY_FILE: Type.Optional(Type.String()),
  TRUST_PROXY: Type.Optional(Type.String()),
  SMTP_URL: Type.Optional(Type.String({pattern: '^smtps?://'})),
  MAIL_FROM: Type.Optional(Type.String()),
  RATE_LIMIT_PER_MINUTE: Type.Integer({minimum: 1, default: 1200}),
  ACCESS_TOKEN_TTL_S: Type.Integer({minimum: 1, default: 900}),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {
    default: 'info',
  }),
});

/** Reads variables from the environment and `server/.env`; `overrides` win. */
export function readConfig(schema, overrides = {}) {
  return envSchema({schema, data: overrides, dotenv: {path: DOTENV_PATH}});
}

export function readDatabaseUrl() {
  return readConfig(DatabaseConfig).DATABASE_URL;
}

export function readServerConfig(overrides) {
  return readConfig(ServerConfig, overrides);
}
