import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Point } from '@/domain/geometry';

const DISC_COLOR = [230, 40, 40];
const BACKGROUND_COLOR = [60, 120, 200];
/** Pixels outside the mask are drawn at about a third of their brightness. */
const MIN_UNDIMMED_BRIGHTNESS = 150;

/** Returns a PNG of red discs on plain blue. The centers are fractions of its size. */
export function createDiscPhoto(centers: Point[], { width = 800, height = 600 } = {}): Buffer {
  const png = new PNG({ width, height });
  const radius = height / 6;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const isOnDisc = centers.some(
        (center) => Math.hypot(x - center.x * width, y - center.y * height) < radius,
      );
      png.data.set([...(isOnDisc ? DISC_COLOR : BACKGROUND_COLOR), 255], 4 * (y * width + x));
    }
  }
  return PNG.sync.write(png);
}

/** Returns the largest color channel of the screen pixel at `point`. */
export async function readBrightness(page: Page, point: Point): Promise<number> {
  const clip = { x: Math.round(point.x), y: Math.round(point.y), width: 1, height: 1 };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  return Math.max(data[0], data[1], data[2]);
}

/** Tells whether the screen shows a bright photo pixel at `point` as kept or as removed. */
export async function readCoverage(page: Page, point: Point): Promise<'kept' | 'removed'> {
  return (await readBrightness(page, point)) >= MIN_UNDIMMED_BRIGHTNESS ? 'kept' : 'removed';
}
