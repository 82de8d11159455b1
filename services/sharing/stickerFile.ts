import { lightFormat } from 'date-fns/lightFormat';
import type { Sticker } from '@/domain/records';
import type { FileStorage } from '../files/FileStorage';
import { createFileName } from './fileName';
import type { PngFile } from './SharingService';

/** Returns the sticker's PNG, named after its text or else after the time of its creation. */
export async function readStickerFile(files: FileStorage, sticker: Sticker): Promise<PngFile> {
  const title =
    sticker.style?.text?.trim() ||
    `Peelcam ${lightFormat(sticker.createdAt, 'yyyy-MM-dd HH.mm.ss')}`;
  return { fileName: createFileName(title), bytes: await files.readBytes(sticker.pngPath) };
}
