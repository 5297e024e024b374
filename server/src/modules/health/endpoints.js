import {Type} from 'typebox';
import {pingDatabase} from './repository.js';

export async function healthEndpoints(server) {
  server.get('/health', {
    config: {access: 'public', rateLimit: false},
    schema: {
      operationId: 'getHealth',
      summary: 'Succeeds when the database answers',
      response: {200: Type.Object({status: Type.Literal('ok')})},
    },
    async handler() {
      await pingDatabase(server.database);
      return {status: 'ok'};
    },
  });
}
