import { Platform } from 'react-native';
import { createMemoryStorage } from '@/test/memoryStorage';
import { buildDiscFile } from '@/test/photoFixtures';
import { createDeviceSegmentation } from './deviceSegmentation';

const PHOTO_URI = 'file:///documents/working.jpg';
const POINT = { x: 40, y: 70 };
const PORTABLE_SUBJECT = { maskUri: 'file:///cache/portable.png' };

const mockModule = { prepareModel: jest.fn(), segmentSubject: jest.fn() };

jest.mock('@/modules/segmentation', () => ({ getSegmentationModule: () => mockModule }));
jest.mock('./portableSegmentation', () => ({
  ...jest.requireActual('./portableSegmentation'),
  createPortableSegmentation: () => ({
    segmentSubject: async () => ({ maskUri: 'file:///cache/portable.png' }),
  }),
}));

let storage;
let segmentation;

beforeEach(() => {
  storage = createMemoryStorage();
  segmentation = createDeviceSegmentation(storage);
  mockModule.prepareModel.mockReset();
  mockModule.segmentSubject.mockReset().mockImplementation(async (_photoUri, _x, _y, maskUri) => {
    storage.files.set(maskUri, buildDiscFile(128));
    return 'mask';
  });
});

test('the platform’s mask is returned with its bounds', async () => {
  const { maskUri, bounds } = await segmentation.segmentSubject(PHOTO_URI, POINT);

  expect(mockModule.segmentSubject).toHaveBeenCalledWith(PHOTO_URI, 40, 70, maskUri);
  expect(bounds).toEqual({ x: 16, y: 16, width: 96, height: 96 });
});

test('only the latest mask file is kept', async () => {
  await segmentation.segmentSubject(PHOTO_URI, POINT);

  const { maskUri } = await segmentation.segmentSubject(PHOTO_URI, POINT);

  expect([...storage.files.keys()]).toEqual([maskUri]);
});

test('"no subject" from the platform is final', async () => {
  mockModule.segmentSubject.mockResolvedValue('noSubject');

  expect(await segmentation.segmentSubject(PHOTO_URI, POINT)).toBeNull();
});

test.each(['unsupported', 'modelUnavailable'])(
  'status %s selects the portable segmenter',
  async (status) => {
    mockModule.segmentSubject.mockResolvedValue(status);

    expect(await segmentation.segmentSubject(PHOTO_URI, POINT)).toEqual(PORTABLE_SUBJECT);
  },
);

test('a native error selects the portable segmenter', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  mockModule.segmentSubject.mockRejectedValue(new Error('Failed to initialize'));

  expect(await segmentation.segmentSubject(PHOTO_URI, POINT)).toEqual(PORTABLE_SUBJECT);
});

test('preparing requests the platform’s model', async () => {
  await segmentation.prepareModel();

  expect(mockModule.prepareModel).toHaveBeenCalledTimes(1);
});

test('after the process ended during inference, only Android avoids the platform', async () => {
  await new Promise((resolve) => {
    mockModule.segmentSubject.mockImplementationOnce(() => new Promise(() => resolve(undefined)));
    void segmentation.segmentSubject(PHOTO_URI, POINT);
  });

  const subject = await createDeviceSegmentation(storage).segmentSubject(PHOTO_URI, POINT);

  expect(subject.maskUri === PORTABLE_SUBJECT.maskUri).toBe(Platform.OS === 'android');
});
