import { BlendMode, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Draft } from '@/domain/draft';
import { limitSize } from '@/domain/geometry';
import type { Library } from '@/domain/records';
import { selectStickers } from '@/domain/selectors';
import { findAlphaBounds } from '@/imaging/alpha';
import { decodeImage, getImageSize, renderImage } from '@/imaging/images';
import type { FileStorage } from '@/services/files/FileStorage';
import { SHOWCASE_SLOTS } from '../config/showcase';
import { renderArtwork } from './renderArtwork';

const SUBJECT_SIDE = Math.max(...SHOWCASE_SLOTS.map(({ subjectSide }) => subjectSide));

export interface SubjectPaths {
  photoPath: string;
  maskPath: string;
}

/** Prefers the draft's cutout to the newest sticker. Returns null if the user has neither. */
export function findSubjectPaths(draft: Draft | null, library: Library): SubjectPaths | null {
  if (draft?.maskPath) return { photoPath: draft.workingPath, maskPath: draft.maskPath };
  const [sticker] = selectStickers(library);
  if (!sticker) return null;
  // A styled sticker's PNG already has an outline or a frame, so it is cut out again.
  const sourcePhoto = sticker.style && library.sourcePhotos.get(sticker.sourcePhotoId);
  return sourcePhoto
    ? { photoPath: sourcePhoto.localPath, maskPath: sticker.maskPath }
    : { photoPath: sticker.pngPath, maskPath: sticker.pngPath };
}

/** `photo` may be larger than `mask`, with the same aspect ratio. */
function cropSubject(photo: SkImage, mask: SkImage): SkImage {
  const bounds = findAlphaBounds(mask);
  if (!bounds) throw new Error('mask has no opaque pixel.');
  const size = limitSize(bounds, SUBJECT_SIDE);
  const maskRect = { x: 0, y: 0, ...getImageSize(mask) };
  return renderImage(size, (canvas) => {
    const paint = Skia.Paint();
    canvas.scale(size.width / bounds.width, size.height / bounds.height);
    canvas.translate(-bounds.x, -bounds.y);
    for (const image of [mask, photo]) {
      const imageRect = { x: 0, y: 0, ...getImageSize(image) };
      canvas.drawImageRectOptions(
        image,
        imageRect,
        maskRect,
        FilterMode.Linear,
        MipmapMode.Linear,
        paint,
      );
      paint.setBlendMode(BlendMode.SrcIn);
    }
    paint.dispose();
  });
}

async function readSubject(files: FileStorage, { photoPath, maskPath }: SubjectPaths) {
  const images: SkImage[] = [];
  try {
    for (const path of new Set([photoPath, maskPath])) {
      images.push(decodeImage(await files.readBytes(path)));
    }
    const [photo, mask = photo] = images;
    return cropSubject(photo, mask);
  } finally {
    for (const image of images) image.dispose();
  }
}

/** Returns a small cutout, or the artwork if there is no readable one. The caller disposes it. */
export async function loadSubject(files: FileStorage, paths: SubjectPaths | null) {
  const subject = paths && (await readSubject(files, paths).catch(() => null));
  return subject ?? renderArtwork(SUBJECT_SIDE);
}
