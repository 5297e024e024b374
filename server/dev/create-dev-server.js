import {createServer} from '../src/create-server.js';
import {createDatabase} from '../src/database/create-database.js';
import {createAdjustableClock} from './create-adjustable-clock.js';
import {DEMO_LOGINS} from './demo-data/demo-logins.js';
import {readDevConfig} from './read-dev-config.js';
import {startMailInbox} from './start-mail-inbox.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export const PUBLIC_ENDPOINT = {config: {access: 'public'}};

/** A browser, unlike a phone, needs CORS headers, on refusals too. */
function allowPreviewOrigin(server) {
  server.options('*', PUBLIC_ENDPOINT, (request, reply) =>
    reply.code(204).send(),
  );
  server.addHook('onSend', async ({headers: {origin}}, reply) => {
    if (PREVIEW_ORIGIN.test(origin)) {
      reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers':
          'authorization, content-type, idempotency-key',
        'access-control-max-age': 3600,
      });
    }
  });
}

/** The real server with a local mail inbox, and what the preview needs to reach it. */
export async function createDevServer(databaseUrl, configOverrides) {
  const database = createDatabase(databaseUrl);
  const inbox = await startMailInbox();
  const server = createServer({
    config: readDevConfig(databaseUrl, configOverrides),
    database,
    mailer: inbox.mailer,
    clock: createAdjustableClock(),
  });

  allowPreviewOrigin(server);
  server.get('/dev/logins', PUBLIC_ENDPOINT, () => DEMO_LOGINS);
  server.get('/dev/inbox', PUBLIC_ENDPOINT, () => inbox.messages);
  server.addHook('onClose', () =>
    Promise.all([inbox.close(), database.close()]),
  );
  return server;
}
