import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import {flow, getEnv} from 'mobx-state-tree';

import {RemoteRecordStore} from './RemoteRecordStore';

const PAGE_SIZE = 50;
const NO_ITEMS = [];

function appendPage(list, page) {
  return {
    ...list,
    items: uniqBy([...list.items, ...page.items], 'id'),
    nextCursor: page.nextCursor,
  };
}

/** An unchanged item keeps its identity, so that its memoized row does not render. */
function reuseEqualItems(list, shownItems) {
  const shownItemsById = keyBy(shownItems, 'id');
  const items = list.items.map(item =>
    isEqual(item, shownItemsById[item.id]) ? shownItemsById[item.id] : item,
  );
  return {...list, items};
}

/**
 * A query whose readers take `{cursor, limit}` beside their own parameters and
 * resolve with `{items, nextCursor}`. `data` holds the pages loaded so far.
 */
export const PagedListStore = RemoteRecordStore.named('PagedListStore')
  .props({isLoadingMore: false})
  .views(self => ({
    get items() {
      return self.data?.items ?? NO_ITEMS;
    },

    get hasMore() {
      return Boolean(self.data?.nextCursor);
    },

    /** Offline, only the cache can supply the remaining pages. */
    get needsCache() {
      const {isOffline} = getEnv(self).session;
      return (
        !self.isCurrent || self.data === null || (isOffline && self.hasMore)
      );
    },
  }))
  .actions(self => {
    const {query, session} = getEnv(self);

    function readPage(read, services, params, cursor) {
      return read(services, {...params, cursor, limit: PAGE_SIZE});
    }

    function canLoadMore() {
      const isSourceAvailable = self.source === 'cache' || !session.isOffline;
      return (
        self.hasMore &&
        isSourceAvailable &&
        !self.isLoading &&
        !self.isLoadingMore
      );
    }

    return {
      /** A reload reads as many rows as are shown, which keeps the scroll position. */
      async readResult(read, services) {
        const {params} = self;
        const shownCount = self.isCurrent ? self.items.length : 0;
        let list = await readPage(read, services, params);
        while (list?.nextCursor && list.items.length < shownCount) {
          list = appendPage(
            list,
            await readPage(read, services, params, list.nextCursor),
          );
        }
        return list && reuseEqualItems(list, self.items);
      },

      loadMore: flow(function* () {
        if (!canLoadMore()) {
          return;
        }
        const services = self.beginRequest();
        const read =
          self.source === 'cache' ? query.readCache : query.readServer;
        self.isLoadingMore = true;
        self.error = null;
        try {
          const page = yield readPage(
            read,
            services,
            self.params,
            self.data.nextCursor,
          );
          if (!services.signal.aborted) {
            self.data = appendPage(self.data, page);
          }
        } catch (error) {
          self.error = error.isAborted ? null : error;
        }
        self.isLoadingMore = false;
      }),
    };
  });
