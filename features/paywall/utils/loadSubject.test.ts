import { Skia } from '@shopify/react-native-skia';
import type { Draft } from '@/domain/draft';
import { DEFAULT_STYLE } from '@/domain/style';
import { findAlphaBounds } from '@/imaging/alpha';
import { encodePng, getImageSize } from '@/imaging/images';
import { BASE_TIME, buildLibrary, buildSourcePhoto, buildSticker } from '@/test/builders';
import { drawRectImage } from '@/test/cutoutFixtures';
import { createMemoryStorage } from '@/test/memoryStorage';
import { findSubjectPaths, loadSubject } from './loadSubject';

const olderSticker = buildSticker({ cameraId: 'camera' });
const newerSticker = buildSticker({ cameraId: 'camera', createdAt: BASE_TIME + 1 });
const library = buildLibrary({ stickers: [olderSticker, newerSticker] });

function encodeRect(side, rect, color) {
  return encodePng(drawRectImage(rect, { size: { width: side, height: side }, color }));
}

test('the draft’s cutout is preferred to a saved sticker', () => {
  const draft = { workingPath: 'drafts/photo.jpg', maskPath: 'drafts/mask.png' } as Draft;
  expect(findSubjectPaths(draft, library)).toEqual({
    photoPath: 'drafts/photo.jpg',
    maskPath: 'drafts/mask.png',
  });
});

test('the newest sticker is preferred to a draft without a cutout', () => {
  const draft = { workingPath: 'drafts/photo.jpg', maskPath: null } as Draft;
  expect(findSubjectPaths(draft, library)?.photoPath).toBe(newerSticker.pngPath);
});

test('a styled sticker is cut from its original photo', () => {
  const photo = buildSourcePhoto();
  const style = { ...DEFAULT_STYLE, outlineWidth: 10 };
  const sticker = buildSticker({ cameraId: 'camera', sourcePhotoId: photo.id, style });
  expect(
    findSubjectPaths(null, buildLibrary({ stickers: [sticker], sourcePhotos: [photo] })),
  ).toEqual({ photoPath: photo.localPath, maskPath: sticker.maskPath });
});

test('a photo larger than its mask is cropped to the same region', async () => {
  const { documentFiles } = createMemoryStorage();
  const paths = { photoPath: 'photo.png', maskPath: 'mask.png' };
  await documentFiles.writeBytes('mask.png', encodeRect(50, Skia.XYWHRect(30, 30, 10, 6), 'white'));
  await documentFiles.writeBytes(
    'photo.png',
    encodeRect(100, Skia.XYWHRect(60, 60, 20, 12), 'red'),
  );
  const subject = await loadSubject(documentFiles, paths);
  expect(getImageSize(subject)).toEqual({ width: 10, height: 6 });
  expect(Array.from(subject.readPixels()!.slice(0, 4))).toEqual([255, 0, 0, 255]);
});

test('a missing file gives the artwork', async () => {
  const { documentFiles } = createMemoryStorage();
  const subject = await loadSubject(documentFiles, { photoPath: 'a.png', maskPath: 'a.png' });
  expect(findAlphaBounds(subject)?.width).toBeGreaterThan(300);
});
