import {Type} from 'typebox';
import {IdParams} from '../../http/schema-types.js';
import {Order} from '../orders/schemas.js';
import {deliverOrder, undoOrderDelivery} from './order-actions.js';

export async function orderDeliveryEndpoints(server) {
  server.addSchema(Order);

  server.post('/orders/:id/deliver', {
    config: {access: ['orders.view', 'routes.view']},
    schema: {
      operationId: 'deliverOrder',
      summary: 'Marks one routed order delivered',
      params: IdParams,
      response: {200: Type.Ref(Order.$id)},
    },
    handler: ({user, params}) => deliverOrder(server, user, params.id),
  });

  server.post('/orders/:id/undo-delivery', {
    config: {access: ['orders.view', 'routes.view']},
    schema: {
      operationId: 'undoOrderDelivery',
      summary: 'Returns one delivered order to routed',
      params: IdParams,
      response: {200: Type.Ref(Order.$id)},
    },
    handler: ({user, params}) => undoOrderDelivery(server, user, params.id),
  });
}
