import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import {flow, types} from 'mobx-state-tree';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {DraftRouteStore} from './DraftRouteStore';
import {FleetSplitStore} from './FleetSplitStore';
import {OrderSelectionStore} from './OrderSelectionStore';
import {
  buildRouteRequest,
  calculateNearestDistanceM,
  findOutlierStops,
} from './stopGeometry';

const {dayStopCount, routeStopCount} = FIELD_LIMITS;

/**
 * An unsaved plan: the selected orders, and one route for each chosen driver.
 * A single route and an edit are plans with one driver. The environment has
 * `createAbortableApi`.
 */
export const PlanDraftStore = types
  .model('PlanDraftStore', {
    date: types.string,
    depot: types.frozen(null),
    selection: types.optional(OrderSelectionStore, {}),
    routes: types.array(DraftRouteStore),
    fleetSplit: types.optional(FleetSplitStore, {}),
    hasEvenWorkloads: true,
    /** Whether a stop was transferred or drivers were swapped since the last split. */
    hasReassignments: false,
    /** `{id, version, initialState}` of the route being edited. */
    editedRoute: types.frozen(null),
  })
  .views(self => ({
    get drivers() {
      return self.routes.map(route => route.driver);
    },

    get isDayPlan() {
      return self.routes.length > 1;
    },

    get usedRoutes() {
      return self.routes.filter(route => route.stops.length > 0);
    },

    get stopLimit() {
      const routeCount = Math.max(1, self.routes.length);
      return Math.min(routeCount * routeStopCount, dayStopCount);
    },

    get excessStopCount() {
      return Math.max(0, self.selection.stops.length - self.stopLimit);
    },

    /** How many more drivers the selection needs, or 0 when more would not help. */
    get missingDriverCount() {
      return self.editedRoute || self.selection.stops.length > dayStopCount
        ? 0
        : Math.ceil(self.excessStopCount / routeStopCount);
    },

    /** The selected stops that no route has yet. */
    get unassignedStops() {
      const assignedStops = self.routes.flatMap(route => route.stops);
      return differenceBy(self.selection.stops, assignedStops, 'id');
    },

    get hasStopSequence() {
      return self.unassignedStops.length < self.selection.stops.length;
    },

    /** Whether resetting the routes would lose changes that the user made. */
    get hasManualEdits() {
      return (
        self.hasStopSequence &&
        (self.hasReassignments || self.routes.some(route => route.isReordered))
      );
    },

    get outlierStops() {
      return findOutlierStops(self.selection.stops, self.depot);
    },

    /** The request body of each route that has stops. */
    get plans() {
      return self.usedRoutes.map(route => ({
        date: self.date,
        driverId: route.driver.id,
        stops: route.stops.map(stop => ({
          buyerId: stop.id,
          orderIds: stop.orders.map(order => order.id),
        })),
        optimizationFailed: route.optimizationFailed,
      }));
    },

    get editableState() {
      const orderIds = [...self.selection.selectedOrderIds].sort();
      return {plans: self.plans, orderIds};
    },

    get hasChanges() {
      return self.editedRoute
        ? !isEqual(self.editableState, self.editedRoute.initialState)
        : self.selection.stops.length > 0;
    },
  }))
  .actions(self => {
    /** Returns each route's stops in their current state, without the deselected ones. */
    function listSelectedSequences() {
      const stopsById = keyBy(self.selection.stops, 'id');
      return self.routes.map(route =>
        route.stops.map(stop => stopsById[stop.id]).filter(Boolean),
      );
    }

    function setSequences(sequences) {
      self.routes.forEach((route, index) => route.setStops(sequences[index]));
    }

    function refreshRoutes() {
      setSequences(listSelectedSequences());
    }

    function resetRoutes(drivers) {
      // Assigning snapshots would reuse the old nodes, with their pending requests.
      self.routes.clear();
      self.routes.push(...drivers.map(driver => ({driver})));
      self.hasReassignments = false;
    }

    return {
      setDate(date) {
        self.date = date;
      },

      /** A replaced driver hands over the route. Another driver count needs a new plan. */
      setDrivers(drivers) {
        if (drivers.length !== self.routes.length) {
          resetRoutes(drivers);
          return;
        }
        const addedDrivers = differenceBy(drivers, self.drivers, 'id');
        self.routes
          .filter(route => !drivers.some(({id}) => id === route.driver.id))
          .forEach((route, index) => route.setDriver(addedDrivers[index]));
      },

      setEvenWorkloads(hasEvenWorkloads) {
        self.hasEvenWorkloads = hasEvenWorkloads;
        resetRoutes(self.drivers);
      },

      /** Takes a result of `planInputQuery`. */
      setInput({buyers, depot}) {
        const hasDepotMoved = !isEqual(depot, self.depot);
        self.depot = depot;
        self.selection.setBuyers(buyers);
        refreshRoutes();
        if (hasDepotMoved) {
          self.routes.forEach(route => route.loadEstimate());
        }
      },

      /** Replaces the plan with a saved `route`, whose orders the input includes. */
      loadRoute(route) {
        self.date = route.date;
        self.setDrivers([{id: route.driverId, displayName: route.driverName}]);
        self.selection.replaceSelection(
          route.stops.flatMap(stop => stop.orderIds),
        );
        const stopsById = keyBy(self.selection.stops, 'id');
        const [draftRoute] = self.routes;
        draftRoute.loadSavedStops(
          route.stops.map(stop => stopsById[stop.buyerId]),
          route.optimizationFailed,
        );
        const {id, version} = route;
        self.editedRoute = {id, version, initialState: self.editableState};
      },

      /** Keeps each sequence, and appends a new stop to the nearest route with room. */
      applySelection() {
        const sequences = listSelectedSequences();
        for (const stop of self.unassignedStops) {
          const nearestSequence = minBy(
            sequences.filter(stops => stops.length < routeStopCount),
            stops => calculateNearestDistanceM(stop, stops),
          );
          nearestSequence.push(stop);
        }
        setSequences(sequences);
      },

      /** Resolves with whether the routes now hold a new split of the selection. */
      splitDay: flow(function* () {
        const {stops} = self.selection;
        const driverCount = self.routes.length;
        const estimates = yield self.fleetSplit.requestSplit({
          ...buildRouteRequest(self.depot, stops),
          driverCount,
          maxStopsPerRoute: self.hasEvenWorkloads
            ? Math.ceil(stops.length / driverCount)
            : routeStopCount,
        });
        if (!estimates) {
          return false;
        }
        resetRoutes(self.drivers);
        estimates.forEach((estimate, index) =>
          self.routes[index].setOptimizedStops(stops, estimate),
        );
        // The input may have been reloaded while the server was searching.
        refreshRoutes();
        return true;
      }),

      transferStop(stop, sourceRoute, targetRoute) {
        sourceRoute.setStops(
          sourceRoute.stops.filter(({id}) => id !== stop.id),
        );
        targetRoute.setStops([...targetRoute.stops, stop]);
        self.hasReassignments = true;
      },

      removeStop(stop) {
        self.selection.setOrdersSelected(stop.orders, false);
        refreshRoutes();
      },

      removeUnavailableOrders(orderIds) {
        self.selection.markOrdersUnavailable(orderIds);
        refreshRoutes();
      },

      swapDrivers(firstRoute, secondRoute) {
        const firstDriver = firstRoute.driver;
        firstRoute.setDriver(secondRoute.driver);
        secondRoute.setDriver(firstDriver);
        self.hasReassignments = true;
      },
    };
  });
