import {screen} from '@testing-library/react-native';

import {addUser, backend} from '../support/backend';
import {addBuyer} from '../support/fixtures';
import {openTab, pressButton, pressControl} from '../support/interactions';
import {goOffline, launchAppAs} from '../support/launchApp';

const VALID_LINES = ['Shop name,Street,Town', 'Café Luna,2 Elm St,Eastvale'];

async function openImport() {
  const phone = await launchAppAs(backend.admin);
  await openTab('Buyers');
  await pressButton('Import and export');
  await pressButton(/^Add or update/);
  return phone;
}

async function chooseFile(lines, fileFields) {
  const phone = await openImport();
  const bytes = Buffer.from(lines.join('\n'));
  phone.fileTransfer.setNextFile({name: 'buyers.csv', bytes, ...fileFields});
  await pressButton('Choose a file');
  return phone;
}

async function listBuyers() {
  return (await backend.admin.api.get('/buyers')).items;
}

test('the preview shows the counts and the rows, and stores nothing', async () => {
  await addBuyer();

  await chooseFile([...VALID_LINES, 'Corner Shop,1 Main St,Fernhill']);

  expect(await screen.findByLabelText('New, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unchanged, 1')).toBeOnTheScreen();
  expect(screen.getByText('2 Elm St, Eastvale')).toBeOnTheScreen();
  expect(await listBuyers()).toHaveLength(1);
});

test('imported buyers are in the list afterwards', async () => {
  await chooseFile(VALID_LINES);

  await pressButton('Import 1 buyer');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', {name: /Café Luna/}),
  ).toBeOnTheScreen();
});

// “Żabka” in Windows-1250.
const CENTRAL_EUROPEAN_FILE = {
  bytes: Buffer.from('Name,Street,Town\n\xafabka,2 Elm St,Eastvale', 'latin1'),
};

async function chooseCentralEuropean() {
  await pressButton('Change how letters are read');
  await pressControl('radio', /^Central European/);
}

test('the preview of a file without Unicode asks about its letters', async () => {
  await chooseFile([], CENTRAL_EUROPEAN_FILE);

  expect(await screen.findByText('Read as Western European')).toBeOnTheScreen();
  expect(screen.getByText('“¯abka”')).toBeOnTheScreen();
});

test('the import uses the encoding that was chosen in the preview', async () => {
  await chooseFile([], CENTRAL_EUROPEAN_FILE);
  await chooseCentralEuropean();
  await screen.findByText('“Żabka”');

  await pressButton('Import 1 buyer');
  await pressButton('Done');

  expect(await listBuyers()).toMatchObject([{name: 'Żabka'}]);
});

test('another file does not inherit the chosen encoding', async () => {
  const phone = await chooseFile([], CENTRAL_EUROPEAN_FILE);
  await chooseCentralEuropean();
  await screen.findByText('“Żabka”');

  const bytes = Buffer.from(VALID_LINES.join('\n'));
  phone.fileTransfer.setNextFile({name: 'other.csv', bytes});
  await pressButton('Change file');

  expect(await screen.findByText('Café Luna')).toBeOnTheScreen();
});

test('a row with a problem blocks the import until it is skipped', async () => {
  await chooseFile([...VALID_LINES, 'Plum Tree Deli,3 Elm St,']);
  await screen.findByText('Row 3 · Plum Tree Deli');
  expect(screen.getByText('City is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 buyer'})).toBeDisabled();

  await pressControl('checkbox', 'Skip the row with a problem');
  await pressButton('Import 1 buyer');

  expect(await screen.findByText('1 row skipped')).toBeOnTheScreen();
  expect(await listBuyers()).toMatchObject([{name: 'Café Luna'}]);
});

test('a reassigned column takes its field from the one that had it', async () => {
  await chooseFile([
    'Name,Street,Town,Trading as',
    'Luna Ltd,2 Elm St,Eastvale,Café Luna',
  ]);

  await pressButton('Trading as, Not imported');
  await pressControl('radio', /^Name/);
  await pressButton('Import 1 buyer');

  await screen.findByText('1 buyer imported');
  expect(await listBuyers()).toMatchObject([{name: 'Café Luna'}]);
});

test('a problem that arises after the preview stops the import and is shown', async () => {
  await chooseFile([...VALID_LINES, 'Corner Shop,1 Main St,Fernhill']);
  await screen.findByLabelText('New, 2');
  await addBuyer();
  await addBuyer();

  await pressButton('Import 2 buyers');

  expect(await screen.findByText(/^2 buyers have this name/)).toBeOnTheScreen();
  expect(await listBuyers()).toHaveLength(2);
});

test('a file that is no spreadsheet is refused with the reason', async () => {
  await chooseFile(['%PDF-1.7']);

  expect(await screen.findByText(/not a spreadsheet/)).toBeOnTheScreen();
});

test('a file past 10 MB is refused without being sent', async () => {
  await chooseFile(VALID_LINES, {sizeBytes: 11 * 1024 * 1024});

  await screen.findByText(/larger than 10 MB/);
  expect(backend.network.listRequests('POST /buyers/import')).toEqual([]);
});

test('a failed preview can be retried with the same file', async () => {
  backend.network.respondWithStatus('POST /buyers/import', 500, 1);
  await chooseFile(VALID_LINES);

  await pressButton('Retry');

  expect(await screen.findByLabelText('New, 1')).toBeOnTheScreen();
});

test('offline, the preview stays and the import is disabled', async () => {
  const phone = await chooseFile(VALID_LINES);
  await screen.findByLabelText('New, 1');

  await goOffline(phone);

  expect(screen.getByRole('button', {name: 'Import 1 buyer'})).toBeDisabled();
});

test('only an admin is offered import and export', async () => {
  await launchAppAs(await addUser({permissions: ['buyers.edit']}));

  await screen.findByText('No buyers yet');

  expect(screen.queryByRole('button', {name: /^Import/})).not.toBeOnTheScreen();
});
