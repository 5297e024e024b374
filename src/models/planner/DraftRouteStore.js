import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {buildRouteRequest} from './stopGeometry';

/**
 * One driver's stops in a `PlanDraftStore`. Every change of the sequence aborts
 * the pending request, so a late response never replaces a newer sequence.
 */
export const DraftRouteStore = types
  .model('DraftRouteStore', {
    driver: types.frozen(),
    /** Elements of `OrderSelectionStore.stops`, in driving order. */
    stops: types.frozen([]),
    /** The server's figures; those of the previous sequence while a request is pending. */
    estimate: types.frozen(null),
    pendingRequest: types.maybeNull(
      types.enumeration(['estimate', 'optimization']),
    ),
    isOptimized: false,
    /** Whether `moveStop` changed the sequence since the last optimization. */
    isReordered: false,
    /** While true, the route has no estimate, here and once it is saved. */
    optimizationFailed: false,
    /** The gain of the last optimization, if the distance before it was known. */
    savedDistanceM: types.maybeNull(types.number),
  })
  .views(self => ({
    get isFull() {
      return self.stops.length >= FIELD_LIMITS.routeStopCount;
    },

    /** A transfer may exceed the limit, so that two full routes can exchange stops. */
    get excessStopCount() {
      return Math.max(0, self.stops.length - FIELD_LIMITS.routeStopCount);
    },
    get itemCount() {
      return sumBy(self.stops, 'itemCount');
    },

    get currentEstimate() {
      return self.pendingRequest ? null : self.estimate;
    },

    get request() {
      return buildRouteRequest(getRoot(self).depot, self.stops);
    },
  }))
  .actions(self => {
    const {createAbortableApi} = getEnv(self);
    let abortController = null;

    function abortRequest() {
      abortController?.abort();
      self.pendingRequest = null;
    }

    /** Passes the response, or null after a failure, to `onSettled` unless aborted. */
    function* sendRequest(requestType, callEndpoint, onSettled) {
      abortRequest();
      abortController = new AbortController();
      const {signal} = abortController;
      self.pendingRequest = requestType;
      const estimate = yield callEndpoint(createAbortableApi(signal)).catch(
        () => null,
      );
      if (!signal.aborted) {
        self.pendingRequest = null;
        onSettled(estimate);
      }
    }

    return {
      beforeDestroy: abortRequest,

      setDriver(driver) {
        self.driver = driver;
      },

      /** Sets `stops` in the sequence of the optimizer's `estimate`. */
      setOptimizedStops(stops, estimate) {
        abortRequest();
        const stopsById = keyBy(stops, 'id');
        self.stops = estimate.orderedStopIds.map(id => stopsById[id]);
        self.estimate = estimate;
        self.isOptimized = true;
        self.isReordered = false;
        self.optimizationFailed = false;
      },

      /** Sets `stops` in the sequence given. */
      setStops(stops) {
        const previousRequest = self.request;
        self.stops = stops;
        if (!isEqual(self.request, previousRequest)) {
          self.isOptimized = false;
          self.savedDistanceM = null;
          self.loadEstimate();
        }
      },

      loadSavedStops(stops, optimizationFailed) {
        self.stops = stops;
        self.optimizationFailed = optimizationFailed;
        self.isOptimized = false;
        self.loadEstimate();
      },

      moveStop(stopId, targetIndex) {
        const stop = self.stops.find(({id}) => id === stopId);
        if (stop && stop !== self.stops[targetIndex]) {
          const otherStops = self.stops.filter(other => other !== stop);
          self.setStops(otherStops.toSpliced(targetIndex, 0, stop));
          self.isReordered = true;
        }
      },

      loadEstimate: flow(function* () {
        if (
          self.stops.length === 0 ||
          self.excessStopCount > 0 ||
          self.optimizationFailed
        ) {
          abortRequest();
          self.estimate = null;
          return;
        }
        yield* sendRequest(
          'estimate',
          api => api.planning.calculateDistance(self.request),
          estimate => {
            self.estimate = estimate;
          },
        );
      }),

      /** After a failure the stops keep their sequence. */
      optimizeStops: flow(function* (stops = self.stops) {
        const previousEstimate =
          stops === self.stops ? self.currentEstimate : null;
        self.stops = stops;
        self.estimate = previousEstimate;
        self.isOptimized = false;
        yield* sendRequest(
          'optimization',
          api => api.planning.optimizeRoute(self.request),
          estimate => {
            if (estimate) {
              self.setOptimizedStops(self.stops, estimate);
              self.savedDistanceM =
                previousEstimate &&
                previousEstimate.distanceM - estimate.distanceM;
            } else {
              self.estimate = null;
              self.optimizationFailed = true;
            }
          },
        );
      }),
    };
  });
