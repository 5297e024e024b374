import {screen, waitFor} from '@testing-library/react-native';

import {addCalendarDays} from '../../src/utils/calendarDates';
import {addUser, backend} from '../support/backend';
import {addOrder, addProduct, addRoute, getToday} from '../support/fixtures';
import {openTab, pressButton, pressControl} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

async function waitForSharedFile({fileTransfer}) {
  await waitFor(() => expect(fileTransfer.sharedFiles).toHaveLength(1));
  return fileTransfer.sharedFiles[0];
}

async function openOrderExport() {
  const order = await addOrder();
  await addRoute({orders: [order]});
  await backend.admin.api.post(`/orders/${order.id}/deliver`, {});
  const phone = await launchAppAs(
    await addUser({permissions: ['orders.archive']}),
  );
  await pressButton('Export delivered orders');
  await screen.findByText('1 order');
  return phone;
}

async function exportProducts() {
  await addProduct({productCode: '0042', name: '=1+1'});
  const phone = await launchAppAs(backend.admin);
  await openTab('Products');
  await pressButton('Import and export');
  await pressButton(/^Export as XLSX/);
  return phone;
}

test('the delivered orders of a preset go to the share sheet', async () => {
  const phone = await openOrderExport();

  await pressControl('radio', 'Last 7 days');
  await pressControl('radio', /^CSV/);
  await pressButton('Export and share');

  const {name, bytes} = await waitForSharedFile(phone);
  expect(name).toBe(
    `delivered-orders-${addCalendarDays(getToday(), -6)}-to-${getToday()}.csv`,
  );
  expect(Buffer.from(bytes).toString()).toContain('"case","1","2.50","2.50"');
});

test('dates without deliveries cannot be exported', async () => {
  await openOrderExport();

  await pressControl('radio', 'Last month');

  await screen.findByText('No deliveries on these dates');
  expect(screen.getByRole('button', {name: 'Export and share'})).toBeDisabled();
});

test('a shared workbook imports again with nothing to change', async () => {
  const phone = await exportProducts();
  phone.fileTransfer.setNextFile(await waitForSharedFile(phone));

  await pressButton('Import and export');
  await pressButton(/^Import a file/);
  await pressButton('Choose a file');

  expect(await screen.findByLabelText('Unchanged, 1')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Nothing to import'}),
  ).toBeDisabled();
});

test('CSV is offered when the server refuses XLSX', async () => {
  backend.network.respondWithError('GET /products/export?format=xlsx', 400, {
    code: 'xlsx_too_large',
    details: {rowCount: 100001},
  });
  const phone = await exportProducts();

  await pressButton('Use CSV');

  expect((await waitForSharedFile(phone)).mimeType).toBe('text/csv');
});

test('a failed export says so and shares nothing', async () => {
  backend.network.respondWithStatus('GET /products/export', 500);

  const phone = await exportProducts();

  expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
  expect(phone.fileTransfer.sharedFiles).toEqual([]);
});
