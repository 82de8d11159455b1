import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDevicePhotos } from './devicePhotos';

const mockLiveObjects = new Set();
const mockTemporaryUris = new Set();
const mockRenderSrgbImage = jest.fn(async (_image, width, height) =>
  mockCreateObject({ width, height }),
);

function mockCreateObject(fields) {
  const object = { ...fields, release: () => mockLiveObjects.delete(object) };
  mockLiveObjects.add(object);
  return object;
}

function mockCreateContext(source) {
  let { width = 4032, height = 3024 } = source;
  const saveAsync = async ({ format }) => {
    const uri = `file:///cache/${width}x${height}.${format}`;
    mockTemporaryUris.add(uri);
    return { uri };
  };
  return mockCreateObject({
    resize: (size) => ({ width, height } = size),
    renderAsync: async () => mockCreateObject({ width, height, saveAsync }),
  });
}

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: jest.fn(async () => mockCreateObject({ width: 3951, height: 2963 })),
    clearDiskCache: jest.fn(),
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn((source) => mockCreateContext(source)) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => Buffer.from(uri),
    delete: () => mockTemporaryUris.delete(uri),
  })),
}));
jest.mock('@/modules/color-space', () => ({
  getColorSpaceModule: () => ({ renderSrgbImage: mockRenderSrgbImage }),
}));

const ASSET = { uri: 'file:///cache/picked.heic', width: 3024, height: 4032 };
const PICKED_RESULT = { canceled: false, assets: [ASSET] };

let storage;
let photos;

beforeEach(() => {
  jest.clearAllMocks();
  mockLiveObjects.clear();
  mockTemporaryUris.clear();
  storage = createMemoryStorage();
  photos = createDevicePhotos(storage);
});

describe('picking', () => {
  test('a library photo has its EXIF date and needs no permission', async () => {
    const exif = { DateTimeOriginal: '2022:02:16 12:55:41' };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...ASSET, exif }] });

    const { photo } = await photos.pickPhoto('library');

    const takenAt = new Date(2022, 1, 16, 12, 55, 41).getTime();
    expect(photo).toEqual({ ...ASSET, origin: 'library', takenAt });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a photo picked under limited access, which has no asset ID, is accepted', async () => {
    const asset = { ...ASSET, assetId: null, fileName: null };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

    expect(await photos.pickPhoto('library')).toMatchObject({ status: 'picked', photo: ASSET });
  });

  test('a camera photo without an EXIF date was taken now', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
    const startTime = Date.now();

    const { photo } = await photos.pickPhoto('camera');

    expect(photo.takenAt).toBeGreaterThanOrEqual(startTime);
  });

  test('closing the picker is a cancellation', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test('the camera does not open without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await photos.pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
  ])('camera error %s is status %s', async (code, status) => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code });

    expect(await photos.pickPhoto('camera')).toEqual({ status });
  });

  test('a pending photo has the origin of the picker that the last process opened', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await photos.pickPhoto('camera');
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await createDevicePhotos(storage).getPendingPhoto()).toMatchObject({ origin: 'camera' });
  });

  test('a pending error rejects', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });

    await expect(photos.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });

  test('releasing a photo deletes its file', async () => {
    mockTemporaryUris.add(ASSET.uri);

    await photos.releasePhoto(ASSET);

    expect(mockTemporaryUris.size).toBe(0);
  });
});

describe('decoding', () => {
  const size = { width: 2048, height: 1536 };

  test('with a side limit, the manipulator never opens the full-size file', async () => {
    const photo = await photos.decodePhoto(ASSET.uri, 3951);

    expect(photo.width).toBe(3951);
    expect(Image.loadAsync).toHaveBeenCalledWith(ASSET.uri, { maxWidth: 3951, maxHeight: 3951 });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(ASSET.uri);
  });

  test('the image cache keeps no copy of a downsampled photo', async () => {
    await photos.decodePhoto(ASSET.uri, 3951);

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('an image is encoded in the requested size and format', async () => {
    const photo = await photos.decodePhoto(ASSET.uri);

    expect(String(await photo.encodeImage(size, 'jpg'))).toBe('file:///cache/2048x1536.jpeg');
  });

  test('only iOS converts to sRGB itself', async () => {
    await (await photos.decodePhoto(ASSET.uri)).encodeImage(size, 'jpg');

    expect(mockRenderSrgbImage).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  test.each([undefined, 3951])('with side limit %s, no image or file leaks', async (maxSide) => {
    const photo = await photos.decodePhoto(ASSET.uri, maxSide);

    await photo.encodeImage(size, 'png');
    photo.release();

    expect([mockLiveObjects.size, mockTemporaryUris.size]).toEqual([0, 0]);
  });
});
