import isEqual from 'lodash/isEqual';
import {flow, getEnv, types} from 'mobx-state-tree';

import {loadFromCacheThenServer} from './loadFromCacheThenServer';

/**
 * @typedef {object} Query Describes one read. `services` is `{api, cache}`.
 * @property {(services, params) => Promise} readServer May also write the cache.
 * @property {(services, params) => Promise} [readCache] Resolves with null on a miss.
 * @property {(services, params) => Promise} [deleteCached] Called after a 404.
 */

/**
 * The result of one query. A new load aborts the previous one, so a late
 * response never replaces a newer result. The environment is the session's
 * services plus `session` and `query`.
 */
export const RemoteRecordStore = types
  .model('RemoteRecordStore', {
    /** The last result. It stays on screen while the next one loads. */
    data: types.frozen(null),
    /** The parameters that `data` belongs to. */
    loadedParams: types.frozen(null),
    source: types.maybeNull(types.enumeration(['cache', 'server'])),
    isLoading: true,
    /** True during a load that the user asked for. */
    isRefreshing: false,
  })
  .volatile(() => ({error: null, params: null, abortController: null}))
  .views(self => ({
    get isCurrent() {
      return isEqual(self.loadedParams, self.params);
    },

    /** A result on screen is at least as new as the cache, so it stays. */
    get needsCache() {
      return !self.isCurrent || self.data === null;
    },
  }))
  .actions(self => {
    const {cache, createAbortableApi, query, session} = getEnv(self);

    return {
      /** Aborts the current request and returns the services of the next one. */
      beginRequest() {
        self.abortRequest();
        self.abortController = new AbortController();
        const {signal} = self.abortController;
        return {api: createAbortableApi(signal), cache, signal};
      },

      abortRequest() {
        self.abortController?.abort();
      },

      /** `PagedListStore` overrides this to read several pages. */
      readResult(read, services) {
        return read(services, self.params);
      },

      setResult(data, source) {
        // An equal result keeps its identity, so that memoized rows do not render.
        self.data = isEqual(data, self.data) ? self.data : data;
        self.loadedParams = self.params;
        self.source = source;
      },

      load: flow(function* (params) {
        const services = self.beginRequest();
        self.params = params;
        self.isLoading = true;
        self.error = null;

        const canUseCache = query.readCache && self.needsCache;
        const readers = {
          readCache:
            canUseCache && (() => self.readResult(query.readCache, services)),
          readServer:
            !session.isOffline &&
            (() => self.readResult(query.readServer, services)),
        };
        let failure = null;
        try {
          yield loadFromCacheThenServer(readers, (result, source) => {
            if (!services.signal.aborted) {
              self.setResult(result, source);
            }
          });
        } catch (error) {
          failure = error;
        }
        if (services.signal.aborted) {
          return;
        }

        self.error = failure?.isAborted ? null : failure;
        self.isLoading = false;
        self.isRefreshing = false;
        if (!self.isCurrent || failure?.status === 404) {
          self.setResult(null, null);
        }
        if (failure?.status === 404) {
          yield query.deleteCached?.(services, params) ?? Promise.resolve();
        }
      }),

      /** Pull to refresh and Retry. Offline, it checks the connection instead. */
      refresh() {
        if (session.isOffline) {
          return session.connection.probeServer();
        }
        self.isRefreshing = true;
        return self.load(self.params);
      },

      /** Shows the record that a write returned, in place of any pending read. */
      replaceData(data) {
        self.abortRequest();
        self.setResult(data, 'server');
        self.error = null;
        self.isLoading = false;
        self.isRefreshing = false;
      },
    };
  });
