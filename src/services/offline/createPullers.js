import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';

import {PERMISSIONS} from '../../constants/permissions';
import {addCalendarDays} from '../../utils/calendarDates';
import {coalesceCalls} from '../../utils/coalesceCalls';

/** Storing a page delays taps and cache reads, so it is a quarter of the server's limit. */
export const FEED_PAGE_SIZE = 500;

const PAST_ROUTE_DAY_COUNT = 1;
const FUTURE_ROUTE_DAY_COUNT = 7;

const VIEW_PERMISSIONS = {
  routes: PERMISSIONS.routesView,
  orders: PERMISSIONS.ordersView,
  products: PERMISSIONS.productsView,
  buyers: PERMISSIONS.buyersView,
};

const isPowerOfTwo = number => Number.isInteger(Math.log2(number));

/**
 * Each page is stored while the next one downloads. A commit rewrites most of a
 * table's indexes, so only pages 1, 2, 4, 8 and so on, and the last, are committed.
 * The cost then stays linear, and a killed app loses at most half of the pages.
 */
async function storePages(fetchPage, feedTable) {
  let cursor = await feedTable.readCursor();
  let page = await fetchPage(cursor);
  let pageNumber = 1;
  while (page) {
    const isCommitDeferred = page.hasMore && !isPowerOfTwo(pageNumber);
    const [isApplied, nextPage] = await Promise.all([
      feedTable.applyChanges(cursor, page, {isCommitDeferred}),
      page.hasMore && fetchPage(page.nextCursor),
    ]);
    // A table that was cleared or rolled back meanwhile continues at its cursor.
    cursor = isApplied ? page.nextCursor : await feedTable.readCursor();
    page = isApplied ? nextPage : await fetchPage(cursor);
    pageNumber = isApplied ? pageNumber + 1 : 1;
  }
}

async function pullPages(fetchPage, feedTable) {
  try {
    await storePages(fetchPage, feedTable);
  } catch (error) {
    // If this fails too, the next pull downloads those pages again.
    await feedTable.commitDeferredChanges().catch(noop);
    throw error;
  }
}

function pullChangeFeed(resource, feedTable) {
  return pullPages(
    cursor => resource.listChanges({cursor, limit: FEED_PAGE_SIZE}),
    feedTable,
  );
}

/**
 * Returns a function per resource that brings its offline set up to date. One
 * that the user may not view does nothing.
 *
 * @param {() => {user: object, today: string}} getContext Read when a pull starts.
 */
export function createPullers({api, cache}, getContext) {
  const pulls = {
    async routes({user, today}) {
      const dates = {
        startDate: addCalendarDays(today, -PAST_ROUTE_DAY_COUNT),
        endDate: addCalendarDays(today, FUTURE_ROUTE_DAY_COUNT),
      };
      const {items} = await api.routes.listRoutes({
        ...dates,
        includeStops: true,
      });
      await cache.routes.replaceRange({...dates, userId: user.id}, items);
    },
    orders: () =>
      pullPages(cursor => api.orders.listOpenOrders({cursor}), cache.orders),
    products: () => pullChangeFeed(api.products, cache.products),
    buyers: () => pullChangeFeed(api.buyers, cache.buyers),
  };

  return mapValues(pulls, (pull, resourceName) =>
    coalesceCalls(async () => {
      const context = getContext();
      if (context.user.permissions.includes(VIEW_PERMISSIONS[resourceName])) {
        await pull(context);
      }
    }),
  );
}
