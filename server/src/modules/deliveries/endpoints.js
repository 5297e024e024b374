import {Type} from 'typebox';
import {IdParams} from '../../http/schema-types.js';
import {Route} from '../routes/schemas.js';
import {orderDeliveryEndpoints} from './order-endpoints.js';
import {completeRoute, startRoute} from './route-actions.js';
import {StopAction, StopFailure, StopParams} from './schemas.js';
import {
  deliverStop,
  recordStopFailure,
  undoStopOutcome,
} from './stop-actions.js';

/** The driver's actions. Each also requires the route's driver or routes.plan. */
export async function deliveryEndpoints(server) {
  server.register(orderDeliveryEndpoints);

  server.post('/routes/:id/start', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'startRoute',
      summary: 'Starts a planned route',
      params: IdParams,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params}) => startRoute(server, user, params.id),
  });

  server.post('/routes/:id/complete', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'completeRoute',
      summary: 'Completes a route and returns undelivered orders to unrouted',
      params: IdParams,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params}) => completeRoute(server, user, params.id),
  });

  server.post('/routes/:id/stops/:stopId/deliver', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'deliverStop',
      summary: "Marks a stop's orders delivered",
      params: StopParams,
      body: StopAction,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params, body}) =>
      deliverStop(server, user, {...params, ...body}),
  });

  server.post('/routes/:id/stops/:stopId/record-failure', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'recordStopFailure',
      summary: 'Records why a stop could not be delivered',
      params: StopParams,
      body: StopFailure,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params, body}) =>
      recordStopFailure(server, user, {...params, ...body}),
  });

  server.post('/routes/:id/stops/:stopId/undo-outcome', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'undoStopOutcome',
      summary: "Undoes a stop's delivery or failure",
      params: StopParams,
      body: StopAction,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params, body}) =>
      undoStopOutcome(server, user, {...params, ...body}),
  });
}
