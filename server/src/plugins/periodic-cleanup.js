import fastifyPlugin from 'fastify-plugin';
import {deleteExpiredRows} from '../modules/auth/delete-expired-rows.js';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Deletes expired sessions and failure counters every hour. */
export const periodicCleanupPlugin = fastifyPlugin(async server => {
  function runCleanup() {
    return deleteExpiredRows(server).catch(error =>
      server.log.error({err: error}, 'cleanup failed'),
    );
  }

  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
});
