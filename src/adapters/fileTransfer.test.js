import {getDocumentAsync} from 'expo-document-picker';
import {shareAsync} from 'expo-sharing';
import {fileTransfer} from './fileTransfer';

/** File contents by URI. */
const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {cache: 'file:///cache'},

  File: function File(...segments) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length ?? 0,
      bytes: async () => mockFiles.get(uri),
      write: bytes => mockFiles.set(uri, bytes),
      create({intermediates, overwrite}) {
        if (!intermediates || (mockFiles.has(uri) && !overwrite)) {
          throw new Error(`Cannot create ${uri}`);
        }
      },
    };
  },

  Directory: function Directory(...segments) {
    const prefix = `${segments.join('/')}/`;
    const uris = [...mockFiles.keys()].filter(uri => uri.startsWith(prefix));
    return {
      exists: uris.length > 0,
      delete() {
        if (uris.length === 0) {
          throw new Error(`${prefix} does not exist`);
        }
        uris.forEach(uri => mockFiles.delete(uri));
      },
    };
  },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const PICKED_URI = 'file:///cache/DocumentPicker/0f3a.csv';
const EXPORT = {name: 'buyers.csv', mimeType: 'text/csv', bytes: BYTES};

beforeEach(() => mockFiles.clear());

test('picks null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await fileTransfer.pickFile()).toBeNull();
});

test('gives the original name, size and bytes of a picked file', async () => {
  mockFiles.set(PICKED_URI, BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{name: 'buyers.csv', uri: PICKED_URI}],
  });

  const file = await fileTransfer.pickFile();

  expect(file).toMatchObject({name: 'buyers.csv', sizeBytes: 3});
  expect(await file.readBytes()).toEqual(BYTES);
});

test('shares a file under its name and MIME type', async () => {
  await fileTransfer.shareFile(EXPORT);

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/Exports/buyers.csv',
    {mimeType: 'text/csv'},
  );
});

test('replaces an earlier export of the same name', async () => {
  await fileTransfer.shareFile({...EXPORT, bytes: Uint8Array.of(9)});
  await fileTransfer.shareFile(EXPORT);

  expect([...mockFiles.values()]).toEqual([BYTES]);
});

test('deletes exported and picked copies, and no other file', async () => {
  mockFiles.set(PICKED_URI, BYTES).set('file:///cache/font.ttf', BYTES);
  await fileTransfer.shareFile(EXPORT);

  await fileTransfer.deleteTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('resolves when there is nothing to delete', async () => {
  await expect(fileTransfer.deleteTemporaryFiles()).resolves.toBeUndefined();
});
