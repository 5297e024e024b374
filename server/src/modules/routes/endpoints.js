import {Type} from 'typebox';
import {ItemList} from '../../http/pagination.js';
import {IdParams} from '../../http/schema-types.js';
import {deliveryEndpoints} from '../deliveries/endpoints.js';
import {listRoutes} from './list-routes.js';
import {planningEndpoints} from './planning-endpoints.js';
import {readRoute} from './read-route.js';
import {RouteListQuery} from './request-schemas.js';
import {Route, RouteStop, RouteSummary} from './schemas.js';

export async function routeEndpoints(server) {
  server.addSchema(RouteStop);
  server.addSchema(Route);
  server.addSchema(RouteSummary);
  server.register(planningEndpoints);
  server.register(deliveryEndpoints);

  server.get('/routes', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'listRoutes',
      summary:
        "Lists the routes of a date (today by default), or of a range plus the caller's unfinished routes",
      querystring: RouteListQuery,
      response: {200: ItemList(RouteSummary)},
    },
    handler: async ({user, query}) => ({
      items: await listRoutes(server, user, query),
    }),
  });

  server.get('/routes/:id', {
    config: {access: ['routes.view']},
    schema: {
      operationId: 'getRoute',
      summary: 'Returns a route with its stops, orders and lines',
      params: IdParams,
      response: {200: Type.Ref(Route.$id)},
    },
    handler: ({params}) => readRoute(server.database, params.id),
  });
}
