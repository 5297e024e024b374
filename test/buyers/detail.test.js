import {screen, waitFor} from '@testing-library/react-native';

import {backend} from '../support/backend';
import {addBuyer, addLocatedBuyer, addOrder} from '../support/fixtures';
import {pressButton, pressControl} from '../support/interactions';
import {goOffline, launchAppAs, waitForFirstSync} from '../support/launchApp';
import {
  addBuyerEditor,
  launchAtBuyer,
  openBuyer,
  readFix,
  readStoredBuyer,
} from './buyerSteps';

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

describe('detail', () => {
  test('it shows every field', async () => {
    const fields = {
      contactName: 'Nora Castillo',
      phone: '(415) 555-0142',
      buyerCode: 'C-0145',
      notes: 'Side door',
    };

    await launchAtBuyer(await addBuyer(fields));

    for (const text of [...Object.values(fields), '1 Main St, Fernhill']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('offline, Call and Navigate work and edits are disabled', async () => {
    const buyer = await addLocatedBuyer({
      phone: '(415) 555-0142',
      lat: 37.781,
      lng: -122.412,
    });
    const phone = await launchAtBuyer(buyer, [
      'buyers.edit',
      'buyers.delete',
      'orders.edit',
    ]);
    await waitForFirstSync(phone);
    await goOffline(phone);

    await pressButton('Call');
    await pressButton('Navigate');

    expect(phone.urlLauncher.openedUrls).toEqual([
      'tel:4155550142',
      expect.stringMatching(/37\.781.*-122\.412/),
    ]);
    for (const name of [
      'Edit buyer',
      'New order',
      'Enter coordinates',
      'Delete buyer',
    ]) {
      expect(queryButton(name)).toBeDisabled();
    }
  });

  test('Navigate opens the map app that was chosen in Settings', async () => {
    const buyer = await addLocatedBuyer();
    const phone = await launchAppAs(await addBuyerEditor());
    await pressButton('Settings');
    await pressButton(/^Map app/);
    await pressControl('radio', /^Waze/);
    await pressButton('Back');
    await openBuyer(buyer);

    await pressButton('Navigate');

    await waitFor(() =>
      expect(phone.urlLauncher.openedUrls).toEqual([
        expect.stringContaining('waze'),
      ]),
    );
  });

  test('recent orders are those of this buyer', async () => {
    const buyer = await addBuyer({name: 'Dockside Deli'});
    await addOrder({buyerId: buyer.id});
    await addOrder();

    await launchAtBuyer(buyer, ['buyers.view', 'orders.view']);

    expect(await screen.findByText('$2.50')).toBeOnTheScreen();
    expect(screen.getAllByText(/^#\d+ /)).toHaveLength(1);
  });

  test('New order starts an order for this buyer', async () => {
    await launchAtBuyer(await addBuyer({name: 'Dockside Deli'}), [
      'buyers.view',
      'orders.edit',
    ]);

    await pressButton('New order');

    expect(
      await screen.findByRole('button', {name: /Dockside Deli/}),
    ).toBeOnTheScreen();
  });

  test('the Driver preset sees neither recent orders nor New order', async () => {
    const buyer = await addBuyer();
    await addOrder({buyerId: buyer.id});

    await launchAtBuyer(buyer, ['routes.view', 'buyers.view', 'buyers.edit']);

    expect(screen.queryByText('Recent orders')).toBeNull();
    expect(queryButton('New order')).toBeNull();
    expect(backend.network.listRequests('GET /orders')).toEqual([]);
  });

  test('a user who only views buyers can change nothing', async () => {
    await launchAtBuyer(await addBuyer(), ['buyers.view']);

    for (const name of [
      'Edit buyer',
      'Capture location here',
      'Enter coordinates',
      'Delete buyer',
    ]) {
      expect(queryButton(name)).toBeNull();
    }
  });
});

describe('deletion', () => {
  test('a confirmed deletion removes the buyer from the list', async () => {
    await launchAtBuyer(await addBuyer(), ['buyers.delete']);

    await pressButton('Delete buyer');
    await pressButton('Delete');

    expect(await screen.findByText('No buyers yet')).toBeOnTheScreen();
  });

  test('a buyer with an open order has no Delete', async () => {
    const buyer = await addBuyer();
    await addOrder({buyerId: buyer.id});

    await launchAtBuyer(buyer, ['buyers.delete']);

    await screen.findByText('A buyer with open orders can’t be deleted.');
    expect(queryButton('Delete buyer')).toBeNull();
  });

  test('an order that is placed during the confirmation keeps the buyer', async () => {
    const buyer = await addBuyer();
    await launchAtBuyer(buyer, ['buyers.delete']);
    await pressButton('Delete buyer');
    await addOrder({buyerId: buyer.id});

    await pressButton('Delete');

    await screen.findAllByText('A buyer with open orders can’t be deleted.');
    expect(await readStoredBuyer(buyer)).toMatchObject({hasOpenOrders: true});
  });
});

describe('capture', () => {
  test('a fix of 50.1 m offers Retry in place of Save', async () => {
    const phone = await launchAtBuyer(await addBuyer());

    await readFix(phone, {accuracyM: 50.1});

    expect(
      await screen.findByText('Move outdoors and retry'),
    ).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeEnabled();
    expect(queryButton('Save location')).toBeNull();
  });

  test('with the location service off, it opens the location settings', async () => {
    const phone = await launchAtBuyer(await addBuyer());
    phone.locationProvider.setAccess('serviceDisabled');

    await pressButton('Capture location here');
    await pressButton('Open settings');

    expect(phone.locationProvider.openedSettings).toEqual(['location']);
  });

  test('closing the sheet stops the watch', async () => {
    const phone = await launchAtBuyer(await addBuyer());
    await readFix(phone);

    await pressButton('Close');

    expect(phone.locationProvider.activeWatchCount).toBe(0);
  });

  test('moving a location by more than 500 m asks first', async () => {
    const buyer = await addLocatedBuyer({lat: 37.78, lng: -122.41});
    const phone = await launchAtBuyer(buyer);
    await readFix(phone, {lat: 37.785, lng: -122.41});

    await pressButton('Save location');

    expect(
      await screen.findByText(/is ≈ 0\.6 km from the saved one/),
    ).toBeOnTheScreen();
    expect(backend.network.listRequests('PUT')).toEqual([]);
    await pressButton('Move location');
    await screen.findByText('Location saved');
    expect(await readStoredBuyer(buyer)).toMatchObject({lat: 37.785});
  });

  test('moving a location by less than 500 m saves at once', async () => {
    const phone = await launchAtBuyer(
      await addLocatedBuyer({lat: 37.78, lng: -122.41}),
    );
    await readFix(phone, {lat: 37.784, lng: -122.41});

    await pressButton('Save location');

    expect(await screen.findByText('Location saved')).toBeOnTheScreen();
  });
});
