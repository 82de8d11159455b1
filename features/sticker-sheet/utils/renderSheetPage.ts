import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { createSurface, decodeImage, encodePng } from '@/imaging/images';
import { yieldToEventLoop } from '@/imaging/scheduling';
import type { FileStorage } from '@/services/files/FileStorage';
import { insertPrintResolution } from './pngResolution';
import type { SheetPage } from './sheetLayout';

export interface RenderedPage {
  pngBytes: Uint8Array;
  /** The number of cells left blank because the sticker's file is missing or corrupt. */
  missingCount: number;
}

interface RenderOptions {
  signal: AbortSignal;
  onProgress(drawnCount: number): void;
}

function loadImage(files: FileStorage, path: string): Promise<SkImage | null> {
  return files
    .readBytes(path)
    .then(decodeImage)
    .catch(() => null);
}

/** Holds the page and one decoded sticker at a time. Resolves to null if `signal` aborts. */
export async function renderSheetPage(
  files: FileStorage,
  { width, height, tiles }: SheetPage,
  { signal, onProgress }: RenderOptions,
): Promise<RenderedPage | null> {
  const surface = createSurface({ width, height });
  try {
    const canvas = surface.getCanvas();
    let missingCount = 0;
    for (const [index, { sticker, rect }] of tiles.entries()) {
      const image = await loadImage(files, sticker.pngPath);
      if (image) {
        const sourceRect = Skia.XYWHRect(0, 0, image.width(), image.height());
        canvas.drawImageRectOptions(image, sourceRect, rect, FilterMode.Linear, MipmapMode.Linear);
        image.dispose();
      } else {
        missingCount++;
      }
      onProgress(index + 1);
      // Drawing blocks JavaScript. Yielding lets progress render and a tap on Cancel arrive.
      await yieldToEventLoop();
      if (signal.aborted) return null;
    }
    const snapshot = surface.makeImageSnapshot();
    const pngBytes = insertPrintResolution(encodePng(snapshot));
    snapshot.dispose();
    await yieldToEventLoop();
    return signal.aborted ? null : { pngBytes, missingCount };
  } finally {
    surface.dispose();
  }
}
