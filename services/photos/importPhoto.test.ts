import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { draftSchema } from '@/domain/draft';
import { createFakePhotos } from '@/test/fakePhotos';
import { createMemoryStorage } from '@/test/memoryStorage';
import {
  addExif,
  buildDiscFile,
  buildPhotoFile,
  createPaint,
  drawImageFile,
  readImageFile,
} from '@/test/photoFixtures';
import { importPhoto } from './importPhoto';

function createImporter() {
  const storage = createMemoryStorage();
  const photos = createFakePhotos(storage);
  return {
    storage,
    photos,
    importFile: async (bytes, fields?) =>
      importPhoto({ ...storage, photos }, await photos.createPickedPhoto(bytes, fields)),
    readFile: async (path) => readImageFile(await storage.documentFiles.readBytes(path)),
  };
}

test('a photo becomes a valid draft at the cutout step, with its date and origin', async () => {
  const { importFile } = createImporter();

  const draft = await importFile(buildPhotoFile(), { origin: 'camera', takenAt: 1234 });

  expect(draftSchema.parse(draft)).toMatchObject({
    step: 'cutout',
    initialMaskPath: null,
    sourcePhoto: { origin: 'camera', takenAt: 1234 },
  });
});

test.each([
  [1, 120, 0.25, 0.25],
  [2, 120, 0.75, 0.25],
  [3, 120, 0.75, 0.75],
  [4, 120, 0.25, 0.75],
  [5, 80, 0.25, 0.25],
  [6, 80, 0.75, 0.25],
  [7, 80, 0.75, 0.75],
  [8, 80, 0.25, 0.75],
])('EXIF orientation %i is applied exactly once', async (orientation, width, redX, redY) => {
  const { importFile, readFile } = createImporter();

  const draft = await importFile(addExif(buildPhotoFile(), orientation));

  const { size, getPixel } = await readFile(draft.workingPath);
  expect([size.width, draft.workingSize.width]).toEqual([width, width]);
  expect(getPixel(redX * size.width, redY * size.height)[0]).toBeGreaterThan(240);
});

test('no stored file has the metadata of the picked one', async () => {
  const { importFile, storage } = createImporter();

  await importFile(addExif(buildPhotoFile(), 1, Buffer.from('GPSLatitude')));

  const texts = [...storage.files.values()].map((bytes) => Buffer.from(bytes).toString('latin1'));
  expect(texts).toHaveLength(2);
  expect(texts.join()).not.toMatch(/Exif|GPSLatitude/);
});

test('a panorama is stored at 4096 px with a working copy of 2048 px', async () => {
  const { importFile, readFile } = createImporter();

  const draft = await importFile(buildPhotoFile({ width: 6000, height: 75 }));

  expect((await readFile(draft.sourcePath)).size).toEqual({ width: 4096, height: 51 });
  expect((await readFile(draft.workingPath)).size).toEqual({ width: 2048, height: 26 });
});

test('a 64 × 64 image is not enlarged', async () => {
  const { importFile } = createImporter();

  const draft = await importFile(buildPhotoFile({ width: 64, height: 64 }));

  expect(draft.workingSize).toEqual({ width: 64, height: 64 });
});

test.each([
  [4032, 3024, undefined],
  [8064, 6048, 3951],
  [12000, 1500, 4096],
  [16384, 12240, 4096],
])('a %i × %i photo is decoded with a side limit of %s', async (width, height, maxSide) => {
  const { importFile, photos } = createImporter();
  jest.spyOn(photos, 'decodePhoto');

  await importFile(buildPhotoFile(), { width, height });

  expect(photos.decodePhoto).toHaveBeenCalledWith(expect.any(String), maxSide);
});

test('an import releases the decoded pixels and the temporary file', async () => {
  const { importFile, photos, storage } = createImporter();

  await importFile(buildPhotoFile());

  expect(photos.decodedCount).toBe(0);
  expect(await storage.cacheFiles.listFiles('picker')).toEqual([]);
});

describe('transparency', () => {
  test('the alpha of a PNG becomes the initial mask', async () => {
    const { importFile, readFile } = createImporter();

    const mask = await readFile((await importFile(buildDiscFile())).initialMaskPath);

    expect([mask.getPixel(0, 0)[3], mask.getPixel(64, 64)[3]]).toEqual([0, 255]);
  });

  test('transparent pixels are white in the working copy', async () => {
    const { importFile, readFile } = createImporter();

    const photo = await readFile((await importFile(buildDiscFile())).workingPath);

    expect(photo.getPixel(0, 0)).toEqual([255, 255, 255, 255]);
  });

  test('a half-transparent pixel keeps its own color in the working copy', async () => {
    const { importFile, readFile } = createImporter();

    const draft = await importFile(buildDiscFile(128, 'rgba(255, 0, 0, 0.5)'));

    expect((await readFile(draft.workingPath)).getPixel(64, 64)).toEqual([255, 0, 0, 255]);
  });

  test('an opaque PNG gives the same draft as a JPEG', async () => {
    const { importFile } = createImporter();

    const draft = await importFile(buildPhotoFile(undefined, ImageFormat.PNG));

    expect(draft).toMatchObject({
      initialMaskPath: null,
      sourcePath: expect.stringMatching(/jpg$/),
    });
  });

  test('the rounded corners of a screenshot are neither a mask nor black', async () => {
    const { importFile, readFile } = createImporter();
    const window = Skia.RRectXY(Skia.XYWHRect(0, 0, 200, 200), 12, 12);
    const screenshot = drawImageFile({ width: 200, height: 200 }, ImageFormat.PNG, (canvas) =>
      canvas.drawRRect(window, createPaint('blue')),
    );

    const draft = await importFile(screenshot);

    expect(draft.initialMaskPath).toBeNull();
    expect((await readFile(draft.workingPath)).getPixel(0, 0)).toEqual([255, 255, 255, 255]);
  });
});

describe('failures', () => {
  const size = { width: 120, height: 80 };

  test.each([
    ['an empty file', 'empty', () => Uint8Array.of(), { width: -1, height: -1 }],
    ['a truncated file', 'truncated', () => buildPhotoFile().subarray(0, -40), size],
    ['a 225 MP photo', 'tooLarge', () => buildPhotoFile(), { width: 15000, height: 15000 }],
    ['a text file', 'unreadable', () => Buffer.from('not a photo'), { width: 0, height: 0 }],
    ['a file that the decoder rejects', 'unreadable', () => Buffer.from('not a photo'), size],
  ])('%s fails as "%s" and leaves no file', async (_name, reason, getBytes, fields) => {
    const { importFile, storage } = createImporter();

    await expect(importFile(getBytes(), fields)).rejects.toMatchObject({ reason });

    expect(storage.files.size).toBe(0);
  });

  test('a full disk leaves no part of the draft', async () => {
    const { importFile, storage } = createImporter();
    const { writeBytes } = storage.documentFiles;
    jest
      .spyOn(storage.documentFiles, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(importFile(buildPhotoFile())).rejects.toThrow('ENOSPC');

    expect(storage.files.size).toBe(0);
  });
});
