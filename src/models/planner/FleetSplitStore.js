import {flow, getEnv, types} from 'mobx-state-tree';

/** The request that splits a day among drivers. Aborting it frees the server's worker. */
export const FleetSplitStore = types
  .model('FleetSplitStore', {isPending: false})
  .volatile(() => ({error: null, abortController: null}))
  .actions(self => ({
    /** Resolves with the routes' estimates, or with null when it failed or was cancelled. */
    requestSplit: flow(function* (request) {
      self.cancelSplit();
      self.abortController = new AbortController();
      const api = getEnv(self).createAbortableApi(self.abortController.signal);
      self.isPending = true;
      try {
        const {routes} = yield api.planning.optimizeFleet(request);
        self.isPending = false;
        return routes;
      } catch (error) {
        if (!error.isAborted) {
          self.isPending = false;
          self.error = error;
        }
        return null;
      }
    }),

    cancelSplit() {
      self.abortController?.abort();
      self.isPending = false;
      self.error = null;
    },
  }));
