import {Type} from 'typebox';
import {
  getRequestOrigin,
  IdempotencyHeaders,
} from '../../http/request-origin.js';
import {IdParams, NoContent} from '../../http/schema-types.js';
import {changeBuyer} from './change-buyer.js';
import {createBuyer} from './create-buyer.js';
import {deleteBuyer} from './delete-buyer.js';
import {getBuyer} from './get-buyer.js';
import {buyerListEndpoints} from './list-endpoints.js';
import {BuyerChanges, BuyerDetail, LocationInput, NewBuyer} from './schemas.js';
import {setBuyerLocation} from './set-buyer-location.js';

export async function buyerEndpoints(server) {
  server.addSchema(BuyerDetail);
  server.register(buyerListEndpoints);

  server.post('/buyers', {
    config: {access: ['buyers.edit']},
    schema: {
      operationId: 'createBuyer',
      summary: 'Creates a buyer',
      headers: IdempotencyHeaders,
      body: NewBuyer,
      response: {201: Type.Ref(BuyerDetail.$id)},
    },
    handler(request, reply) {
      reply.code(201);
      return createBuyer(server, request.body, getRequestOrigin(request));
    },
  });

  server.get('/buyers/:id', {
    config: {access: ['buyers.view']},
    schema: {
      operationId: 'getBuyer',
      summary: 'Returns a buyer',
      params: IdParams,
      response: {200: Type.Ref(BuyerDetail.$id)},
    },
    handler: request => getBuyer(server.database, request.params.id),
  });

  server.patch('/buyers/:id', {
    config: {access: ['buyers.edit']},
    schema: {
      operationId: 'changeBuyer',
      summary: 'Changes any field of a buyer except its location',
      params: IdParams,
      body: BuyerChanges,
      response: {200: Type.Ref(BuyerDetail.$id)},
    },
    handler: ({params, body}) => changeBuyer(server, params.id, body),
  });

  server.put('/buyers/:id/location', {
    config: {access: ['buyers.edit']},
    schema: {
      operationId: 'setBuyerLocation',
      summary: 'Stores a captured or typed location, unless a newer one exists',
      params: IdParams,
      body: LocationInput,
      response: {200: Type.Ref(BuyerDetail.$id)},
    },
    handler: ({params, body, user}) =>
      setBuyerLocation(server, params.id, body, user),
  });

  server.delete('/buyers/:id', {
    config: {access: ['buyers.delete']},
    schema: {
      operationId: 'deleteBuyer',
      summary: 'Deletes a buyer that has no open orders',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler(request, reply) {
      await deleteBuyer(server, request.params.id);
      return reply.code(204).send();
    },
  });
}
