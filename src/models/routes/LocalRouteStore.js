import {flow, getEnv, types} from 'mobx-state-tree';

import {comparePlans, extractPlan} from './routePlanChanges';

/** The state of one route that never leaves the phone. It survives a restart. */
export const LocalRouteStore = types
  .model('LocalRouteStore', {
    routeId: types.string,
    /** The plan that the user last accepted; null until it is restored. */
    acknowledgedPlan: types.frozen(null),
  })
  .volatile(() => ({loadedLineKeys: new Set()}))
  .views(self => ({
    findPlanChanges(route) {
      return (
        self.acknowledgedPlan &&
        comparePlans(self.acknowledgedPlan, extractPlan(route))
      );
    },
  }))
  .actions(self => {
    const {routes} = getEnv(self).cache;

    return {
      /** A route that is opened for the first time counts as acknowledged. */
      restoreFromCache: flow(function* (route) {
        const [lineKeys, plan] = yield Promise.all([
          routes.listLoadedLineKeys(self.routeId),
          routes.findAcknowledgedPlan(self.routeId),
        ]);
        self.loadedLineKeys = new Set(lineKeys);
        self.acknowledgedPlan = plan;
        if (plan === null) {
          yield self.acknowledgePlan(route);
        }
      }),

      acknowledgePlan(route) {
        self.acknowledgedPlan = extractPlan(route);
        return routes.saveAcknowledgedPlan(self.routeId, self.acknowledgedPlan);
      },

      setLinesLoaded(lineKeys, isLoaded) {
        const otherKeys = [...self.loadedLineKeys].filter(
          key => !lineKeys.includes(key),
        );
        self.loadedLineKeys = new Set(
          isLoaded ? [...otherKeys, ...lineKeys] : otherKeys,
        );
        return isLoaded
          ? routes.saveLoadedLineKeys(self.routeId, lineKeys)
          : routes.deleteLoadedLineKeys(self.routeId, lineKeys);
      },
    };
  });
