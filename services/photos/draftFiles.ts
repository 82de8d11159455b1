import { getDraftDirectory, MAX_WORKING_SIDE, type Draft } from '@/domain/draft';
import { limitSize, type Size } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import type { SourcePhoto, Sticker } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import { decodeImage, getImageSize } from '@/imaging/images';
import { measureTransparency, splitAlpha } from '@/imaging/transparency';
import type { AppServices } from '../AppServices';
import type { FileStorage } from '../files/FileStorage';
import type { DecodedPhoto, PhotoFormat } from './PhotoService';

export type DraftServices = Pick<AppServices, 'documentFiles' | 'photos'>;

/** A smaller transparent fraction, such as a screenshot's rounded corners, is not a cutout. */
const MIN_MASK_TRANSPARENCY = 0.02;
const ALPHA_PROBE_SIDE = 128;

/** Returns the photo's transparent fraction, measured on a small copy. */
export async function probeTransparency(photo: DecodedPhoto): Promise<number> {
  return measureTransparency(await photo.encodeImage(limitSize(photo, ALPHA_PROBE_SIDE), 'png'));
}

interface DraftSource {
  sourcePhoto: SourcePhoto;
  sourceBytes: Uint8Array;
  photo: DecodedPhoto;
  /** Defaults to the photo's size, limited to `MAX_WORKING_SIDE`. */
  workingSize?: Size;
}

/** Only a source with transparency is stored as a PNG. */
function getSourceFormat({ localPath }: SourcePhoto): PhotoFormat {
  return localPath.endsWith('.png') ? 'png' : 'jpg';
}

async function encodeWorkingCopy({ sourcePhoto, sourceBytes, photo }: DraftSource, size: Size) {
  const format = getSourceFormat(sourcePhoto);
  const hasSourceSize = size.width === photo.width && size.height === photo.height;
  const bytes = hasSourceSize ? sourceBytes : await photo.encodeImage(size, format);
  if (format === 'jpg') return { photoBytes: bytes, maskBytes: null };
  const { photoBytes, maskBytes } = splitAlpha(bytes);
  const isCutout = (await probeTransparency(photo)) >= MIN_MASK_TRANSPARENCY;
  return { photoBytes, maskBytes: isCutout ? maskBytes : null };
}

/** Writes the files of a draft for a new sticker. A failure leaves none of them. */
export async function writeDraft(
  files: FileStorage,
  source: DraftSource,
  savedMaskBytes?: Uint8Array,
): Promise<Draft> {
  const { sourcePhoto, workingSize = limitSize(source.photo, MAX_WORKING_SIDE) } = source;
  const workingCopy = await encodeWorkingCopy(source, workingSize);
  const maskBytes = savedMaskBytes ?? workingCopy.maskBytes;
  const id = createId();
  const directory = getDraftDirectory(id);
  const sourcePath = `${directory}/source.${getSourceFormat(sourcePhoto)}`;
  const workingPath = `${directory}/working.${getSourceFormat(sourcePhoto)}`;
  const maskPath = `${directory}/initial-mask.png`;
  try {
    await files.writeBytes(sourcePath, source.sourceBytes);
    await files.writeBytes(workingPath, workingCopy.photoBytes);
    if (maskBytes) await files.writeBytes(maskPath, maskBytes);
  } catch (error) {
    await files.removeDirectory(directory);
    throw error;
  }
  return {
    id,
    stickerId: null,
    sourcePhoto,
    sourcePath,
    workingPath,
    workingSize,
    initialMaskPath: maskBytes && maskPath,
    maskPath: null,
    style: DEFAULT_STYLE,
    step: 'cutout',
  };
}

function readImageSize(bytes: Uint8Array): Size {
  const image = decodeImage(bytes);
  const size = getImageSize(image);
  image.dispose();
  return size;
}

/** Returns a draft of a stored photo. With `maskBytes`, the working copy has that mask's size. */
export async function createSourceDraft(
  { documentFiles, photos }: DraftServices,
  sourcePhoto: SourcePhoto,
  maskBytes?: Uint8Array,
): Promise<Draft> {
  const sourceBytes = await documentFiles.readBytes(sourcePhoto.localPath);
  const workingSize = maskBytes && readImageSize(maskBytes);
  const photo = await photos.decodePhoto(documentFiles.getUri(sourcePhoto.localPath));
  const source = { sourcePhoto, sourceBytes, photo, workingSize };
  return writeDraft(documentFiles, source, maskBytes).finally(photo.release);
}

/** Returns a draft that edits `sticker`, starting from its source photo, mask and style. */
export async function createEditDraft(
  services: DraftServices,
  sticker: Sticker,
  sourcePhoto: SourcePhoto,
): Promise<Draft> {
  const maskBytes = await services.documentFiles.readBytes(sticker.maskPath);
  const draft = await createSourceDraft(services, sourcePhoto, maskBytes);
  return {
    ...draft,
    stickerId: sticker.id,
    maskPath: draft.initialMaskPath,
    style: sticker.style ?? DEFAULT_STYLE,
    step: 'editor',
  };
}
