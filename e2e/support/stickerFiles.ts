import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

export async function readPng(page: Page, path: string): Promise<PNG> {
  const bytes = await page.evaluate(
    async (filePath) => [...(await peelcam.services.documentFiles.readBytes(filePath))],
    path,
  );
  return PNG.sync.read(Buffer.from(bytes));
}

/** Counts the opaque pixels that `isMatch` accepts. */
export function countPixels(
  { data }: PNG,
  isMatch: (red: number, green: number, blue: number) => boolean,
): number {
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 3] === 255 && isMatch(data[offset], data[offset + 1], data[offset + 2]))
      count++;
  }
  return count;
}
