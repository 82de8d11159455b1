import type { SkImage } from '@shopify/react-native-skia';
import { getDraftDirectory } from '@/domain/draft';
import { createId } from '@/domain/ids';
import { decodeImage } from '@/imaging/images';
import type { FileStorage } from '@/services/files/FileStorage';
import {
  decodeHistory,
  encodeHistory,
  listHistoryLayers,
  type CutoutHistory,
} from './historyFormat';

/**
 * Stores a draft's history and the images of its layers. The images stay compressed in memory:
 * Skia decodes one when it is drawn, into a cache of limited size.
 */
export function createHistoryStorage(documentFiles: FileStorage, draftId: string) {
  const directory = `${getDraftDirectory(draftId)}/cutout`;
  const historyPath = `${directory}/history.json`;
  const images = new Map<string, SkImage>();
  const unwrittenFiles = new Map<string, Uint8Array>();

  async function loadImage(imagePath: string): Promise<SkImage> {
    const image = decodeImage(await documentFiles.readBytes(imagePath));
    images.set(imagePath, image);
    return image;
  }

  return {
    loadImage,

    createImagePath: (): string => `${directory}/${createId()}.png`,

    /** The image can be drawn at once. The next `writeHistory` writes its file. */
    addImage(imagePath: string, pngBytes: Uint8Array): void {
      images.set(imagePath, decodeImage(pngBytes));
      unwrittenFiles.set(imagePath, pngBytes);
    },

    getImage(imagePath: string): SkImage {
      const image = images.get(imagePath);
      if (!image) throw new Error(`Image ${imagePath} is not loaded.`);
      return image;
    },

    /** Also loads the images of its layers. Resolves to null if there is no valid history. */
    async readHistory(): Promise<CutoutHistory | null> {
      if (!(await documentFiles.hasFile(historyPath))) return null;
      const history = decodeHistory(await documentFiles.readBytes(historyPath));
      for (const { imagePath } of history ? listHistoryLayers(history) : []) {
        if (imagePath) await loadImage(imagePath);
      }
      return history;
    },

    /** If the process ends between two writes, the previous history stays complete. */
    async writeHistory(history: CutoutHistory): Promise<void> {
      for (const [path, bytes] of unwrittenFiles) {
        await documentFiles.writeBytes(path, bytes);
        unwrittenFiles.delete(path);
      }
      const temporaryPath = `${historyPath}.tmp`;
      await documentFiles.writeBytes(temporaryPath, encodeHistory(history));
      await documentFiles.moveFile(temporaryPath, historyPath);
    },

    dispose(): void {
      for (const image of images.values()) image.dispose();
    },
  };
}

export type HistoryStorage = ReturnType<typeof createHistoryStorage>;
