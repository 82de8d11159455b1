import * as Clipboard from 'expo-clipboard';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDeviceSharing } from './deviceSharing';

let mockStorage;
let sharing;

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    base64: async () => Buffer.from(mockStorage.files.get(uri)).toString('base64'),
  })),
}));

const FILE = { fileName: 'Cat.png', bytes: Uint8Array.of(1, 2, 3) };

beforeEach(() => {
  jest.clearAllMocks();
  mockStorage = createMemoryStorage();
  sharing = createDeviceSharing(mockStorage);
});

test('the share sheet gets the bytes as a named image/png file', async () => {
  await sharing.sharePng(FILE);

  const [[uri, options]] = Sharing.shareAsync.mock.calls;
  expect(uri).toMatch(/^file:.*\/Cat\.png$/);
  expect(mockStorage.files.get(uri)).toEqual(FILE.bytes);
  expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
});

test('a shared file stays until the next share', async () => {
  await sharing.sharePng(FILE);
  const [[firstUri]] = Sharing.shareAsync.mock.calls;
  expect(mockStorage.files.has(firstUri)).toBe(true);

  await sharing.sharePng(FILE);

  expect(mockStorage.files.has(firstUri)).toBe(false);
});

test('saving to Photos asks only for permission to add', async () => {
  expect(await sharing.saveToPhotos(FILE)).toBe('saved');

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('nothing is saved to Photos without permission', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await sharing.saveToPhotos(FILE)).toBe('denied');
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test('punctuation in a file name is escaped for the media library', async () => {
  await sharing.saveToPhotos({ ...FILE, fileName: "Hi,it's_me!.png" });

  expect(MediaLibrary.Asset.create.mock.calls[0][0]).toMatch(/\/Hi%2cit%27s_me%21\.png$/);
});

test('a failed save leaves no temporary file', async () => {
  MediaLibrary.Asset.create.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(sharing.saveToPhotos(FILE)).rejects.toThrow('ENOSPC');

  expect(mockStorage.files.size).toBe(0);
});

test('the clipboard gets the bytes in base64', async () => {
  await sharing.copyToClipboard(FILE);

  expect(Clipboard.setImageAsync).toHaveBeenCalledWith('AQID');
});
