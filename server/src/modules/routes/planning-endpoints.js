import {Type} from 'typebox';
import {compileJsonRowSerializer} from '../../http/json-rows.js';
import {ItemList} from '../../http/pagination.js';
import {
  getRequestOrigin,
  IdempotencyHeaders,
} from '../../http/request-origin.js';
import {IdParams, NoContent} from '../../http/schema-types.js';
import {hasPermission} from '../../permissions.js';
import {cancelRoute} from './cancel-route.js';
import {createRoutes} from './create-routes.js';
import {findDrivers} from './driver-repository.js';
import {editRoute} from './edit-route.js';
import {findRoutableBuyers} from './order-repository.js';
import {reassignRoute} from './reassign-route.js';
import {
  DriverAssignment,
  RouteBatch,
  RouteEdit,
  RoutePlan,
} from './request-schemas.js';
import {Driver, RoutableBuyer, Route} from './schemas.js';

export async function planningEndpoints(server) {
  server.addSchema(RoutableBuyer);
  server.addSchema(Driver);

  server.get('/routes/routable-orders', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'listRoutableOrders',
      summary: 'Lists the unrouted orders by buyer, located or not',
      response: {200: ItemList(RoutableBuyer)},
    },
    serializerCompiler: compileJsonRowSerializer,
    handler: async ({user}) => ({
      items: await findRoutableBuyers(server.database, {
        includeAmounts: hasPermission(user, 'orders.view'),
      }),
    }),
  });

  server.get('/routes/drivers', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'listDrivers',
      summary: 'Lists the users that a route can be assigned to',
      response: {200: ItemList(Driver)},
    },
    handler: async () => ({items: await findDrivers(server.database)}),
  });

  server.post('/routes', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'createRoute',
      summary: 'Creates a route with its stops in the sequence given',
      headers: IdempotencyHeaders,
      body: RoutePlan,
      response: {201: Type.Ref(Route.$id)},
    },
    async handler(request, reply) {
      const origin = getRequestOrigin(request);
      const [route] = await createRoutes(server, origin, [request.body]);
      return reply.code(201).send(route);
    },
  });

  server.post('/routes/batch', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'createRoutes',
      summary: 'Creates several routes: all of them, or none',
      headers: IdempotencyHeaders,
      body: RouteBatch,
      response: {201: ItemList(Route)},
    },
    async handler(request, reply) {
      const origin = getRequestOrigin(request);
      const items = await createRoutes(server, origin, request.body.routes);
      return reply.code(201).send({items});
    },
  });

  server.put('/routes/:id', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'editRoute',
      summary: 'Replaces the plan of a route that has no outcome yet',
      params: IdParams,
      body: RouteEdit,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({user, params, body}) => editRoute(server, user, params.id, body),
  });

  server.delete('/routes/:id', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'cancelRoute',
      summary: 'Cancels a route that has no outcome yet, and frees its orders',
      params: IdParams,
      response: {204: NoContent},
    },
    async handler({params}, reply) {
      await cancelRoute(server, params.id);
      return reply.code(204).send();
    },
  });

  server.put('/routes/:id/driver', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'reassignRoute',
      summary: 'Changes the driver of a route that is not completed',
      params: IdParams,
      body: DriverAssignment,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({params, body}) =>
      reassignRoute(server, params.id, body.driverId),
  });
}
