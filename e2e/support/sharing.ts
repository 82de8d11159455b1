import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

export interface SharedFile {
  fileName: string;
  bytes: Buffer;
  /** The decoded RGBA pixels. */
  png: PNG;
}

/** Runs `shareFile` and decodes the PNG that it shares or exports, which the preview downloads. */
export async function captureSharedFile(
  page: Page,
  shareFile: () => Promise<unknown>,
): Promise<SharedFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), shareFile()]);
  const bytes = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), bytes, png: PNG.sync.read(bytes) };
}

/** Returns red, green, blue and alpha, each from 0 to 255. */
export function getPixel({ data, width }: PNG, x: number, y: number): number[] {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(offset, offset + 4)];
}

export function getCornerAlphas(png: PNG): number[] {
  return [0, png.height - 1].flatMap((y) => [0, png.width - 1].map((x) => getPixel(png, x, y)[3]));
}
