import { createPhoneFiles } from '../../src/services/FileService';
import { isShown, openHome, tap, the, wait } from '../support/screens';

let mockPhone;

// Stand-ins built from the libraries' sources. Where iOS and Android differ, they follow the stricter.
const mockOpenSheet = (request) =>
  new Promise((close) => {
    if (mockPhone.sheet) throw new Error('Another request is in progress');
    mockPhone.sheet = { ...request, close };
  });

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockOpenSheet() }));
jest.mock('expo-sharing', () => ({ shareAsync: (uri, options) => mockOpenSheet({ uri, ...options }) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockPhone.disk.get(this.uri)?.length ?? null;
    }
    create({ overwrite } = {}) {
      if (mockPhone.disk.has(this.uri) && !overwrite) throw new Error('The file already exists');
      mockPhone.disk.set(this.uri, Buffer.alloc(0));
    }
    write(text) {
      if (mockPhone.isFull) throw new Error('No space left on device');
      mockPhone.disk.set(this.uri, Buffer.from(text));
    }
    async bytes() {
      if (!mockPhone.disk.get(this.uri)) throw new Error('No such file');
      return mockPhone.disk.get(this.uri);
    }
    async text() {
      const bytes = await this.bytes();
      if (!require('node:buffer').isUtf8(bytes)) throw new Error('The text encoding is unknown');
      return bytes.toString();
    }
  },
}));

const closeSheet = (result) => {
  mockPhone.sheet.close(result);
  mockPhone.sheet = null;
  return wait();
};

const choose = (bytes) => {
  const uri = 'file:///cache/DocumentPicker/copy';
  mockPhone.disk.set(uri, bytes);
  return closeSheet({ canceled: false, assets: [{ uri }] });
};

beforeEach(async () => {
  mockPhone = { disk: new Map(), sheet: null, isFull: false };
  await openHome({ files: createPhoneFiles() });
  await tap('tile-settings');
});

test("a day's second backup is shared like the first, and can be picked and restored", async () => {
  await tap('back-up');
  await closeSheet();
  await tap('back-up');
  const uri = 'file:///cache/hedef84-2027-01-08.json';
  expect(mockPhone.sheet).toMatchObject({ uri, mimeType: 'application/json' });
  await closeSheet();

  await tap('restore');
  await choose(mockPhone.disk.get(uri));
  await tap('confirm');
  expect(the('toast')).toHaveTextContent(/restored/i);
});

test.each(['back-up', 'restore'])('tapping %s again and then cancelling reports no failure', async (row) => {
  await tap(row, row);
  await closeSheet({ canceled: true, assets: null });
  expect(isShown('dialog')).toBe(false);
});

test.each([
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /not a backup/],
  ['a video', Buffer.alloc(21 * 1024 * 1024), /is over \d+ MB/],
  ['a file that cannot be read', null, /would not read/],
])('picking %s is refused for its own reason', async (_, bytes, reason) => {
  await tap('restore');
  await choose(bytes);
  expect(the('dialog')).toHaveTextContent(reason);
});

test('a full disk is reported and shares nothing, and the next try works', async () => {
  mockPhone.isFull = true;
  await tap('back-up');
  expect(the('dialog')).toHaveTextContent(/Free some space/);
  expect(mockPhone.sheet).toBeNull();

  mockPhone.isFull = false;
  await tap('cancel', 'back-up');
  expect(mockPhone.sheet).not.toBeNull();
});
