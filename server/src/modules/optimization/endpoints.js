import {finished} from 'node:stream';
import {Type} from 'typebox';
import {findSettings} from '../settings/repository.js';
import {checkFleetCapacity, checkUniqueStopIds} from './check-request.js';
import {createFleetPool} from './create-fleet-pool.js';
import {estimateRoute} from './estimate-route.js';
import {optimizeRoute} from './optimize-route.js';
import {
  FleetPlan,
  FleetRequest,
  RouteEstimate,
  RouteRequest,
} from './schemas.js';

export async function optimizationEndpoints(server) {
  const fleetPool = createFleetPool();
  server.addHook('onClose', fleetPool.close);
  server.addSchema(RouteEstimate);

  async function readInput({body}) {
    checkUniqueStopIds(body.stops);
    return {...body, settings: await findSettings(server.database)};
  }

  server.post('/routes/optimize', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'optimizeRoute',
      summary: 'Orders the stops as the shortest round trip',
      body: RouteRequest,
      response: {200: Type.Ref(RouteEstimate.$id)},
    },
    // The search is too short to need a worker, so it never queues behind a fleet plan.
    handler: async request => optimizeRoute(await readInput(request)),
  });

  server.post('/routes/calculate-distance', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'calculateRouteDistance',
      summary: 'Estimates the round trip through the stops in the order given',
      body: RouteRequest,
      response: {200: Type.Ref(RouteEstimate.$id)},
    },
    handler: async request => ({
      orderedStopIds: request.body.stops.map(stop => stop.id),
      ...estimateRoute(await readInput(request)),
    }),
  });

  server.post('/routes/optimize-fleet', {
    config: {access: ['routes.plan']},
    schema: {
      operationId: 'optimizeFleet',
      summary: 'Splits the stops among several drivers',
      body: FleetRequest,
      response: {200: FleetPlan},
    },
    handler: async (request, reply) => {
      checkFleetCapacity(request.body);
      const task = fleetPool.startTask(await readInput(request));
      // The response ends before the task only when the client disconnects.
      finished(reply.raw, task.cancel);
      return {routes: await task.routes};
    },
  });
}
