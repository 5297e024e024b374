import {deleteProduct} from '../../src/modules/products/delete-product.js';
import {updateSettings} from '../../src/modules/settings/repository.js';
import {RandomGenerator} from '../../src/optimizer/random-generator.js';
import {createDemoClock} from './create-demo-clock.js';
import {
  DEMO_DAYS,
  DISCONTINUED_PRODUCT_CODE,
  UNROUTED_ORDER_BATCHES,
} from './demo-schedule.js';
import {insertDay} from './insert-day.js';
import {insertBuyers, insertProducts} from './insert-directory.js';
import {insertOrders} from './insert-orders.js';
import {insertUsers} from './insert-users.js';

const RANDOM_SEED = 1;

const DEMO_SETTINGS = {
  organizationName: 'Wren Bay Provisions (fictional)',
  depotLat: 37.77,
  depotLng: -122.42,
  depotLabel: 'Foundry Road depot',
  currencyCode: 'USD',
  distanceUnit: 'km',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Resolves with `demo`, the state that orders and routes are built from. */
async function insertOrganization(server) {
  const users = await insertUsers(server);
  return {
    server,
    users,
    settings: await updateSettings(server.database, DEMO_SETTINGS),
    buyers: await insertBuyers(server, users['sam.okafor']),
    products: await insertProducts(server, users['dana.whitlock']),
    random: new RandomGenerator(RANDOM_SEED),
  };
}

/** The product is on earlier orders, so deleting it deactivates it. */
async function discontinueProduct({server, products}) {
  const product = products.find(
    ({productCode}) => productCode === DISCONTINUED_PRODUCT_CODE,
  );
  await deleteProduct(server, product.id);
  product.active = false;
}

/**
 * Fills an empty database with a fictional wholesaler's last week, up to
 * `clock.now()`. It calls the server's own operations, so the data obeys their
 * rules. They share one transaction, so an interrupted run stores nothing.
 */
export function insertDemoData({database, clock}) {
  return database.runTransaction(async transaction => {
    const demo = await insertOrganization({
      database: {
        ...transaction,
        runTransaction: operation => operation(transaction),
      },
      clock: createDemoClock(clock.now()),
    });
    for (const day of DEMO_DAYS) {
      await insertDay(demo, day);
    }
    await discontinueProduct(demo);
    for (const batch of UNROUTED_ORDER_BATCHES) {
      await insertOrders(demo, batch);
    }
  });
}
