import type { SourcePhoto, Sticker } from '@/domain/records';
import { buildCamera, buildSourcePhoto, buildSticker } from './builders';
import { buildDiscFile, buildPhotoFile } from './photoFixtures';
import { loadTestApp } from './renderScreen';

const SIDE = 128;

/** Loads an app with one sticker whose photo, mask and PNG are real image files. */
export async function loadAppWithSticker(
  stickerFields: Partial<Sticker> = {},
  photoFields: Partial<SourcePhoto> = {},
) {
  const size = { width: SIDE, height: SIDE };
  const camera = buildCamera();
  const sourcePhoto = buildSourcePhoto(photoFields);
  const references = { cameraId: camera.id, sourcePhotoId: sourcePhoto.id };
  const sticker = buildSticker({ ...size, ...references, ...stickerFields });
  const records = { cameras: [camera], sourcePhotos: [sourcePhoto], stickers: [sticker] };
  const app = await loadTestApp(records);
  const { documentFiles } = app.services;
  await documentFiles.writeBytes(sourcePhoto.localPath, buildPhotoFile(size));
  await documentFiles.writeBytes(sticker.maskPath, buildDiscFile(SIDE, 'white'));
  await documentFiles.writeBytes(sticker.pngPath, buildDiscFile(SIDE));
  await documentFiles.writeBytes(sticker.thumbPath, buildDiscFile(SIDE));
  return { ...app, camera, sourcePhoto, sticker };
}
