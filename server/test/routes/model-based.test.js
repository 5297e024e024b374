import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addOrder, buildStops} from '../support/fixtures.js';
import {
  addOrders,
  archiveOrders,
  buildPlan,
  completeRoute,
  deliverStop,
  failStop,
  getIds,
  getOrder,
  getRoute,
  putRoute,
  startRoutingServer,
  undoStop,
} from './route-fixtures.js';
import {RoutingModel} from './routing-model.js';

const {admin} = await startRoutingServer();

const MIN_ORDER_COUNT = 3;

/** The request of each operation of the model. `route` and `stop` are the server's. */
const REQUESTS = {
  createRoute: ({orders}) => admin.post('/routes', buildPlan(admin, orders)),
  // The date differs from the stored one, because an unchanged plan is always accepted.
  editRoute: ({route, orders}) =>
    putRoute(admin, route, {
      stops: buildStops(orders),
      date: `${2030 + route.version}-03-01`,
    }),
  cancelRoute: ({route}) => admin.delete(`/routes/${route.id}`),
  startRoute: ({route}) => admin.post(`/routes/${route.id}/start`),
  completeRoute: ({route}) => completeRoute(admin, route),
  deliverStop: ({stop}) => deliverStop(admin, stop),
  failStop: ({stop}) => failStop(admin, stop),
  undoStop: ({stop}) => undoStop(admin, stop),
  deliverOrder: ({order}) => admin.post(`/orders/${order.id}/deliver`),
  undoOrder: ({order}) => admin.post(`/orders/${order.id}/undo-delivery`),
  archiveOrders: ({orders}) => archiveOrders(admin, getIds(orders)),
  deleteUnroutedOrder: ({order}) => admin.delete(`/orders/${order.id}`),
};

const stepArbitrary = fc.record({
  // Planning is weighted, because one outcome is enough to make a route uneditable.
  operationName: fc.oneof(
    {weight: 3, arbitrary: fc.constantFrom(...Object.keys(REQUESTS))},
    {weight: 1, arbitrary: fc.constantFrom('createRoute', 'editRoute')},
  ),
  orderIndexes: fc.array(fc.nat(), {minLength: 1, maxLength: 4}),
  routeIndex: fc.nat(),
  stopIndex: fc.nat(),
});

function selectElement(elements, index) {
  return elements[index % elements.length];
}

/** Two buyers with two orders each, and one with a single order. */
async function createModel() {
  const orders = await addOrders(admin, 3);
  for (const {buyerId} of orders.slice(0, 2)) {
    orders.push(await addOrder(admin, {buyerId}));
  }
  return new RoutingModel(orders);
}

async function readServerState(model) {
  const [orders, routes] = await Promise.all([
    Promise.all(model.orders.map(order => getOrder(admin, order.id))),
    Promise.all(model.routes.map(route => getRoute(admin, route))),
  ]);
  return {orders, routes};
}

function getApplicableOperation(model, {operationName}) {
  const needsMoreOrders =
    operationName === 'deleteUnroutedOrder' &&
    model.orders.length <= MIN_ORDER_COUNT;
  return model.routes.length === 0 || needsMoreOrders
    ? 'createRoute'
    : operationName;
}

async function runStep(model, serverState, step) {
  const operationName = getApplicableOperation(model, step);
  const orders = [
    ...new Set(
      step.orderIndexes.map(index => selectElement(model.orders, index)),
    ),
  ];
  const route = selectElement(serverState.routes, step.routeIndex);
  const stop = route && selectElement(route.stops, step.stopIndex);

  const isAccepted = model[operationName]({
    orders,
    order: orders[0],
    route: selectElement(model.routes, step.routeIndex),
    buyerId: stop?.buyerId,
  });
  const {status, body} = await REQUESTS[operationName]({
    orders,
    order: orders[0],
    route,
    stop,
  });

  assert.ok(
    isAccepted ? status < 300 : status === 409,
    `${operationName} answered ${status}: ${JSON.stringify(body)}`,
  );
  if (status === 201) {
    model.routes.at(-1).id = body.id;
  }
}

function assertOrdersMatchModel(model, {orders, routes}) {
  const getHoldingRouteIds = orderId =>
    getIds(
      routes.filter(route =>
        route.stops
          .flatMap(stop => stop.orders)
          .some(order => order.id === orderId && !order.isReturned),
      ),
    );
  assert.deepEqual(
    orders.map(order => ({
      status: order.status,
      routeId: order.routeId,
      holdingRouteIds: getHoldingRouteIds(order.id),
      hasRoutedAt: order.routedAt !== null,
      hasDeliveredAt: order.deliveredAt !== null,
      hasArchivedAt: order.archivedAt !== null,
    })),
    model.orders.map(({status, route}) => ({
      status,
      routeId: route?.id ?? null,
      holdingRouteIds: route ? [route.id] : [],
      hasRoutedAt: status !== 'unrouted',
      hasDeliveredAt: ['delivered', 'archived'].includes(status),
      hasArchivedAt: status === 'archived',
    })),
  );
}

function assertRoutesMatchModel(model, {routes}) {
  assert.deepEqual(
    routes.map(route => [route.status, route.isEditable]),
    model.routes.map(route => [
      model.getRouteStatus(route),
      model.isEditable(route),
    ]),
  );
}

test('random operations keep an order on one route, with matching status and timestamps', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 25, maxLength: 35}),
      async steps => {
        const model = await createModel();
        let serverState = await readServerState(model);
        for (const step of steps) {
          await runStep(model, serverState, step);
          serverState = await readServerState(model);
          assertOrdersMatchModel(model, serverState);
          assertRoutesMatchModel(model, serverState);
        }
      },
    ),
    {seed: 1, numRuns: 20},
  );
});
