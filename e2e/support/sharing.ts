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
