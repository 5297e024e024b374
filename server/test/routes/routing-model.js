/**
 * The rules of routes and order statuses, without a database. An operation returns
 * whether the server must accept it, and changes nothing when it must not.
 */
export class RoutingModel {
  /** `{id, isStarted, failedBuyerIds, returnedBuyerIds}` */
  routes = [];

  /** Each order gains `route`, an element of `routes` or null. */
  constructor(orders) {
    this.orders = orders.map(({id, buyerId, status}) => ({
      id,
      buyerId,
      status,
      route: null,
    }));
  }

  getRouteStatus(route) {
    if (!this.#getOrders(route).some(isRouted)) {
      return 'completed';
    }
    return route.isStarted ? 'in_progress' : 'planned';
  }

  isEditable(route) {
    return (
      route.failedBuyerIds.size + route.returnedBuyerIds.size === 0 &&
      this.#getOrders(route).every(isRouted)
    );
  }

  createRoute({orders}) {
    if (orders.some(order => order.route)) {
      return false;
    }
    const route = {
      isStarted: false,
      failedBuyerIds: new Set(),
      returnedBuyerIds: new Set(),
    };
    this.routes.push(route);
    moveOrders(orders, 'routed', route);
    return true;
  }

  editRoute({route, orders}) {
    if (
      !this.isEditable(route) ||
      orders.some(order => order.route && order.route !== route)
    ) {
      return false;
    }
    moveOrders(this.#getOrders(route), 'unrouted', null);
    moveOrders(orders, 'routed', route);
    return true;
  }

  cancelRoute({route}) {
    if (!this.isEditable(route)) {
      return false;
    }
    moveOrders(this.#getOrders(route), 'unrouted', null);
    this.routes = this.routes.filter(otherRoute => otherRoute !== route);
    return true;
  }

  startRoute({route}) {
    route.isStarted = true;
    return true;
  }

  completeRoute({route}) {
    const returnedOrders = this.#getOrders(route).filter(isRouted);
    for (const {buyerId} of returnedOrders) {
      route.returnedBuyerIds.add(buyerId);
      for (const order of this.#getStopOrders(route, buyerId)) {
        order.isDeliveredAfterReturn = false;
      }
    }
    moveOrders(returnedOrders, 'unrouted', null);
    route.isStarted = true;
    return true;
  }

  deliverStop({route, buyerId}) {
    const orders = this.#getStopOrders(route, buyerId);
    orders.forEach(order => this.deliverOrder({order}));
    return (
      !route.returnedBuyerIds.has(buyerId) ||
      orders.some(order => order.isDeliveredAfterReturn)
    );
  }

  failStop({route, buyerId}) {
    if (!this.#getStopOrders(route, buyerId).some(isRouted)) {
      return false;
    }
    route.failedBuyerIds.add(buyerId);
    route.isStarted = true;
    return true;
  }

  undoStop({route, buyerId}) {
    const orders = this.#getStopOrders(route, buyerId);
    if (route.returnedBuyerIds.has(buyerId)) {
      return false;
    }
    if (orders.some(isRouted)) {
      route.failedBuyerIds.delete(buyerId);
      return true;
    }
    if (orders.some(order => order.status === 'archived')) {
      return false;
    }
    moveOrders(orders, 'routed', route);
    return true;
  }

  deliverOrder({order}) {
    const {route, buyerId} = order;
    if (isRouted(order)) {
      order.status = 'delivered';
      order.isDeliveredAfterReturn = route.returnedBuyerIds.has(buyerId);
      route.isStarted = true;
      if (!this.#getStopOrders(route, buyerId).some(isRouted)) {
        route.failedBuyerIds.delete(buyerId);
      }
    }
    return route !== null;
  }

  undoOrder({order}) {
    if (order.status === 'delivered') {
      order.status = 'routed';
    }
    return isRouted(order);
  }

  archiveOrders({orders}) {
    for (const order of orders.filter(({status}) => status === 'delivered')) {
      order.status = 'archived';
    }
    return true;
  }

  deleteUnroutedOrder({order}) {
    if (order.route) {
      return false;
    }
    this.orders = this.orders.filter(otherOrder => otherOrder !== order);
    return true;
  }

  #getOrders(route) {
    return this.orders.filter(order => order.route === route);
  }

  #getStopOrders(route, buyerId) {
    return this.#getOrders(route).filter(order => order.buyerId === buyerId);
  }
}

function isRouted(order) {
  return order.status === 'routed';
}

function moveOrders(orders, status, route) {
  for (const order of orders) {
    Object.assign(order, {status, route});
  }
}
