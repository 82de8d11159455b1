import { MAX_SOURCE_SIDE, type Draft } from '@/domain/draft';
import { limitSize, type Size } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import { getPhotoPath } from '@/domain/paths';
import { probeTransparency, writeDraft, type DraftServices } from './draftFiles';
import { isJpeg, isTruncated } from './fileStructure';
import { PhotoImportError } from './PhotoImportError';
import type { DecodedPhoto, PickedPhoto } from './PhotoService';

export const MAX_MEGAPIXELS = 200;
/** Android's decoder skips pixels only for a reduction to half or less, after rounding. */
const MAX_DOWNSAMPLING_SCALE = 0.49;

/** Returns undefined for a photo that is small enough to decode at full size. */
function getDecodingLimit({ width, height }: Size): number | undefined {
  if (width * height <= MAX_SOURCE_SIDE ** 2) return undefined;
  return Math.min(MAX_SOURCE_SIDE, Math.floor(Math.max(width, height) * MAX_DOWNSAMPLING_SCALE));
}

/** Throws unless the file is worth decoding. Returns whether its format can hold transparency. */
async function checkFile({ documentFiles }: DraftServices, { uri, width, height }: PickedPhoto) {
  // Rounded down, so that a "200 MP" camera's 16384 × 12240 pixels (200.5 million) are accepted.
  if (Math.floor((width * height) / 1e6) > MAX_MEGAPIXELS) {
    throw new PhotoImportError('tooLarge', `${width} × ${height} exceeds ${MAX_MEGAPIXELS} MP.`);
  }
  const bytes = await documentFiles.readUri(uri);
  if (bytes.length === 0) throw new PhotoImportError('empty', `${uri} has 0 bytes.`);
  if (isTruncated(bytes)) {
    throw new PhotoImportError('truncated', `${uri} is truncated at ${bytes.length} bytes.`);
  }
  if (width <= 0 || height <= 0) {
    throw new PhotoImportError('unreadable', `${uri} has no image header.`);
  }
  return { supportsAlpha: !isJpeg(bytes) };
}

async function decodeFile({ photos }: DraftServices, file: PickedPhoto): Promise<DecodedPhoto> {
  try {
    return await photos.decodePhoto(file.uri, getDecodingLimit(file));
  } catch (cause) {
    throw new PhotoImportError('unreadable', `Cannot decode ${file.uri}.`, { cause });
  }
}

/**
 * Writes the files of a new draft for `file`, and always releases `file`.
 * Rejects with a `PhotoImportError` if the file is at fault. A failure stores nothing.
 */
export async function importPhoto(services: DraftServices, file: PickedPhoto): Promise<Draft> {
  let photo: DecodedPhoto | undefined;
  try {
    const { supportsAlpha } = await checkFile(services, file);
    photo = await decodeFile(services, file);
    const format = supportsAlpha && (await probeTransparency(photo)) > 0 ? 'png' : 'jpg';
    const sourceBytes = await photo.encodeImage(limitSize(photo, MAX_SOURCE_SIDE), format);
    const id = createId();
    const { takenAt, origin } = file;
    const sourcePhoto = { id, localPath: getPhotoPath(id, format), takenAt, origin };
    return await writeDraft(services.documentFiles, { sourcePhoto, sourceBytes, photo });
  } finally {
    photo?.release();
    await services.photos.releasePhoto(file).catch(console.warn);
  }
}
