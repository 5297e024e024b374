import {Type} from 'typebox';
import {ItemList} from '../../http/pagination.js';
import {createOpenOrderCache} from './create-open-order-cache.js';
import {Order} from './schemas.js';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export async function openOrderEndpoints(server) {
  let cache;

  server.get('/orders/open', {
    config: {access: ['orders.view']},
    // The cache compresses each body once, for all the requests that receive it.
    compress: false,
    schema: {
      operationId: 'listOpenOrders',
      summary: 'Returns every order that is not archived, with its lines',
      response: {200: ItemList(Order)},
    },
    async handler(request, reply) {
      cache ??= createOpenOrderCache(
        server.database,
        reply.compileSerializationSchema(Type.Ref(Order.$id)),
      );
      const {json, gzippedJson} = await cache.readBody();
      reply
        .type('application/json; charset=utf-8')
        .header('vary', 'accept-encoding');
      return ACCEPTS_GZIP.test(request.headers['accept-encoding'])
        ? reply.header('content-encoding', 'gzip').send(gzippedJson)
        : reply.send(json);
    },
  });
}
