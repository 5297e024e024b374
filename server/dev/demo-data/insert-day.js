import {
  completeRoute,
  startRoute,
} from '../../src/modules/deliveries/route-actions.js';
import {
  deliverStop,
  recordStopFailure,
} from '../../src/modules/deliveries/stop-actions.js';
import {optimizeRoute} from '../../src/modules/optimization/optimize-route.js';
import {archiveOrders} from '../../src/modules/orders/archive-orders.js';
import {createRoutes} from '../../src/modules/routes/create-routes.js';
import {insertOrders} from './insert-orders.js';

const STOP_DURATION_MIN = 11;
const SPEED_M_PER_MIN = 400;

function buildOptimizedStops({buyers, settings}, orders) {
  const {orderedStopIds} = optimizeRoute({
    startLocation: {lat: settings.depotLat, lng: settings.depotLng},
    stops: buyers.filter(({id}) => orders.some(order => order.buyerId === id)),
    settings,
  });
  return orderedStopIds.map(buyerId => ({
    buyerId,
    orderIds: orders
      .filter(order => order.buyerId === buyerId)
      .map(order => order.id),
  }));
}

function planRoutes(demo, {daysAgo, routes}, orders) {
  const {server, users} = demo;
  const plans = routes.map(({driver, buyerNames}) => ({
    date: server.clock.getDate(daysAgo),
    driverId: users[driver].id,
    stops: buildOptimizedStops(
      demo,
      orders.filter(order => buyerNames.includes(order.buyer.name)),
    ),
  }));
  server.clock.setTime(daysAgo + 1, '16:30');
  return createRoutes(server, {createdBy: users['owen.tanaka'].id}, plans);
}

async function driveRoute({server, users}, route, schedule) {
  const {daysAgo, departureTime, deliveredStopCount, failure} = schedule;
  const driver = users[schedule.driver];
  server.clock.setTime(daysAgo, departureTime);
  await startRoute(server, driver, route.id);

  let elapsedMin = 0;
  for (const stop of route.stops.slice(0, deliveredStopCount)) {
    elapsedMin +=
      Math.round(stop.legDistanceM / SPEED_M_PER_MIN) + STOP_DURATION_MIN;
    server.clock.setTime(daysAgo, departureTime, elapsedMin);
    const input = {id: route.id, stopId: stop.id, orderIds: stop.orderIds};
    if (stop.buyer.name === failure?.buyerName) {
      await recordStopFailure(server, driver, {...input, ...failure});
    } else {
      await deliverStop(server, driver, input);
    }
  }
  if (failure) {
    await completeRoute(server, driver, route.id);
  }
}

/** Inserts the orders, routes and deliveries of one entry of DEMO_DAYS. */
export async function insertDay(demo, day) {
  const {server, users} = demo;
  const {daysAgo} = day;
  const orders = await insertOrders(demo, {
    daysAgo: daysAgo + 1,
    startTime: '10:15',
    buyerNames: day.routes.flatMap(route => route.buyerNames),
  });
  const routes = await planRoutes(demo, day, orders);
  for (const [index, schedule] of day.routes.entries()) {
    if (schedule.departureTime) {
      await driveRoute(demo, routes[index], {...schedule, daysAgo});
    }
  }
  if (day.isArchived) {
    server.clock.setTime(daysAgo, '17:10');
    const orderIds = orders.map(order => order.id);
    await archiveOrders(server, orderIds, users['dana.whitlock']);
  }
}
