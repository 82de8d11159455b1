import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Point } from '@/domain/geometry';
import { expect, getButton } from './app';

/** Pure colors, which no part of the camera has. */
export const MAGENTA = '#FF00FF';
export const GREEN = '#00FF00';

const COLOR_TOLERANCE = 60;

/** The 3D view of the top screen. */
export function getModel(page: Page): Locator {
  return page.getByRole('slider', { name: /3D camera$/ }).filter({ has: page.locator('canvas') });
}

/** Returns the number of opaque pixels of about `hexColor`, and their centroid. */
export function measureColor({ data, width }: PNG, hexColor: string) {
  const expected = Buffer.from(hexColor.slice(1), 'hex');
  let [pixelCount, sumX, sumY] = [0, 0, 0];
  for (let index = 0; index < data.length / 4; index++) {
    const offset = 4 * index;
    const isMatch = expected.every(
      (value, channel) => Math.abs(data[offset + channel] - value) < COLOR_TOLERANCE,
    );
    if (!isMatch || data[offset + 3] < 255) continue;
    pixelCount++;
    sumX += index % width;
    sumY += Math.floor(index / width);
  }
  return { pixelCount, x: sumX / pixelCount, y: sumY / pixelCount };
}

/** Measures `hexColor` in the 3D view. The centroid is a page position. */
export async function measureModelColor(page: Page, hexColor: string) {
  const clip = await getModel(page).boundingBox();
  if (!clip) throw new Error('The 3D view has no bounding box.');
  const png = PNG.sync.read(await page.screenshot({ clip, scale: 'css' }));
  const { pixelCount, x, y } = measureColor(png, hexColor);
  return { pixelCount, x: clip.x + x, y: clip.y + y };
}

export function pollPixelCount(page: Page, hexColor: string) {
  return expect.poll(async () => (await measureModelColor(page, hexColor)).pixelCount);
}

/** Returns the center of the decal of `hexColor` once it is drawn. */
export async function waitForDecal(page: Page, hexColor: string): Promise<Point> {
  await pollPixelCount(page, hexColor).toBeGreaterThan(300);
  const { x, y } = await measureModelColor(page, hexColor);
  return { x, y };
}

/** Goes from the shelf to "Place on camera" for the newest sticker. */
export async function openPlacement(page: Page) {
  await getButton(page, /^Sticker from/)
    .first()
    .click();
  await getButton(page, 'Place on camera').click();
  // three sets `data-engine` once its renderer has started.
  await getModel(page).locator('canvas[data-engine]').waitFor();
}
