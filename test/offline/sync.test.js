import {screen, waitFor} from '@testing-library/react-native';

import {
  addBuyerEditor,
  listShownBuyerNames,
  openBuyer,
} from '../buyers/buyerSteps';
import {signOut, submitCredentials} from '../session/sessionSteps';
import {addUser, backend} from '../support/backend';
import {addBuyer, addOrder, addRoute} from '../support/fixtures';
import {pressButton, waitForTextToDisappear} from '../support/interactions';
import {
  goOffline,
  launchAppAs,
  queryCache,
  restartApp,
  waitForFirstSync,
} from '../support/launchApp';

const MINUTE_MS = 60000;

afterEach(() => jest.restoreAllMocks());

async function launchSyncedAs(user) {
  const phone = await launchAppAs(user);
  await waitForFirstSync(phone);
  return phone;
}

function returnToForeground(phone, elapsedMs) {
  phone.appStateMonitor.setForeground(false);
  phone.clock.advance(elapsedMs);
  phone.appStateMonitor.setForeground(true);
}

/** Starts a sync by returning to the app after more than five minutes, and waits for its end. */
async function runNextSync(phone) {
  const startedAtMs = phone.clock.now();
  returnToForeground(phone, 6 * MINUTE_MS);
  await waitFor(async () => {
    const [row] = await queryCache(
      phone,
      "SELECT value FROM cached_values WHERE key = 'lastSyncedAt'",
    );
    expect(Number(row.value)).toBeGreaterThan(startedAtMs + MINUTE_MS);
  });
}

async function listCachedIds(phone, tableName) {
  const rows = await queryCache(phone, `SELECT id FROM ${tableName}`);
  return rows.map(row => row.id);
}

describe('connection', () => {
  test('a cold start with no connection lists and opens cached buyers', async () => {
    const buyer = await addBuyer({notes: 'Side door'});
    const phone = await launchSyncedAs(await addBuyerEditor());
    backend.network.disconnect();

    await restartApp(phone);
    await openBuyer(buyer);

    expect(screen.getByText('Side door')).toBeOnTheScreen();
  });

  test('a server that is down shows the banner, and no other host is contacted', async () => {
    const phone = await launchSyncedAs(await addBuyerEditor());
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    backend.network.respondWithStatus('', 503);

    returnToForeground(phone, 0);

    expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
    const origins = fetchSpy.mock.calls.map(
      ([request]) => new URL(request.url).origin,
    );
    expect(new Set(origins)).toEqual(new Set([backend.network.url]));
  });

  test('one failing request while the server is healthy is not offline', async () => {
    await addBuyer();
    const phone = await launchSyncedAs(await addBuyerEditor());
    backend.network.respondWithStatus('GET /buyers?', 503);

    returnToForeground(phone, 0);

    expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(screen.queryByText(/^You’re offline/)).toBeNull();
  });

  test('Retry on the banner reconnects and shows what changed meanwhile', async () => {
    await goOffline(await launchSyncedAs(await addBuyerEditor()));
    await addBuyer({name: 'Dockside Deli'});
    backend.network.reset();

    await pressButton('Retry');

    await waitForTextToDisappear(/^You’re offline/);
    await waitFor(() =>
      expect(listShownBuyerNames()).toEqual(['Dockside Deli']),
    );
  });
});

describe('sync', () => {
  test('with no changes it makes one request per feed', async () => {
    await addOrder();
    const phone = await launchSyncedAs(
      await addUser({permissions: ['buyers.view', 'products.view']}),
    );
    backend.network.reset();

    await runNextSync(phone);

    for (const feedName of ['buyers', 'products']) {
      expect(backend.network.listRequests(`GET /${feedName}/changes`)).toEqual([
        expect.stringMatching(/cursor=[1-9]/),
      ]);
    }
  });

  test('a buyer deleted elsewhere leaves the cache', async () => {
    const [deletedBuyer, keptBuyer] = await Promise.all([
      addBuyer(),
      addBuyer(),
    ]);
    const phone = await launchSyncedAs(await addBuyerEditor());
    await backend.admin.api.delete(`/buyers/${deletedBuyer.id}`);

    await runNextSync(phone);

    expect(await listCachedIds(phone, 'buyers')).toEqual([keptBuyer.id]);
  });

  test('an order deleted elsewhere leaves the cache', async () => {
    const [deletedOrder, keptOrder] = [await addOrder(), await addOrder()];
    const phone = await launchSyncedAs(backend.admin);
    await backend.admin.api.delete(`/orders/${deletedOrder.id}`);

    await runNextSync(phone);

    expect(await listCachedIds(phone, 'orders')).toEqual([keptOrder.id]);
  });

  test('a cache that is damaged while the app runs is filled again', async () => {
    const buyer = await addBuyer();
    const phone = await launchSyncedAs(await addBuyerEditor());
    await phone.cacheDatabase.corruptDatabase('cache.db');

    await openBuyer(buyer);

    await waitForFirstSync(phone);
    expect(await listCachedIds(phone, 'buyers')).toEqual([buyer.id]);
  });
});

describe('privacy', () => {
  test('after an admin signs out, a products-only user has no order or buyer on the phone', async () => {
    await addRoute({orders: [await addOrder()]});
    const phone = await launchSyncedAs(backend.admin);
    await signOut();

    await submitCredentials(await addUser({permissions: ['products.view']}));
    await waitForFirstSync(phone);
    await goOffline(phone);

    for (const tableName of ['buyers', 'orders', 'routes']) {
      expect(await listCachedIds(phone, tableName)).toEqual([]);
    }
    expect(await listCachedIds(phone, 'products')).toHaveLength(1);
  });

  test('a user who loses orders.view keeps no cached amounts', async () => {
    const user = await addUser({permissions: ['orders.view', 'routes.view']});
    await addRoute({orders: [await addOrder()], driverId: user.id});
    const phone = await launchSyncedAs(user);
    const readCachedText = async () =>
      JSON.stringify(
        await queryCache(
          phone,
          'SELECT summary, record FROM orders UNION ALL SELECT summary, record FROM routes',
        ),
      );
    expect(await readCachedText()).toMatch(/Cents/);
    await backend.admin.api.patch(`/users/${user.id}`, {
      permissions: ['routes.view'],
    });

    await runNextSync(phone);

    expect(await readCachedText()).not.toMatch(/Cents/);
    expect(await listCachedIds(phone, 'routes')).toHaveLength(1);
  });
});
