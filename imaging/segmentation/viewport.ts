import { clampNumber, type Point, type Rect, type Size } from '@/domain/geometry';

/** The rectangle `rect` of the photo, resampled to a raster of `width` × `height` pixels. */
export interface Viewport extends Size {
  rect: Rect;
}

/** An image of the photo's size. The stages read pixels only through this, and so need no Skia. */
export interface PixelSource extends Size {
  /** Returns RGBA bytes, row by row. */
  readPixels(viewport: Viewport): Uint8Array;
}

/** One label per pixel of a viewport: 1 for selected, 0 for not selected. */
export interface Labeling {
  viewport: Viewport;
  labels: Uint8Array;
}

/** Returns the viewport of `rect` with about `pixelCount` pixels, or fewer at `maxScale`. */
export function createViewport(rect: Rect, pixelCount: number, maxScale = Infinity): Viewport {
  const scale = Math.min(maxScale, Math.sqrt(pixelCount / (rect.width * rect.height)));
  return {
    rect,
    width: Math.max(1, Math.round(rect.width * scale)),
    height: Math.max(1, Math.round(rect.height * scale)),
  };
}

/** Returns the number of raster pixels per photo pixel. */
export function getViewportScale({ rect, width }: Viewport): number {
  return width / rect.width;
}

export function toRasterPoint({ rect, width, height }: Viewport, { x, y }: Point): Point {
  return { x: ((x - rect.x) * width) / rect.width, y: ((y - rect.y) * height) / rect.height };
}

/** Returns the index of the raster pixel nearest to a point in photo pixels. */
export function getPixelIndex(viewport: Viewport, point: Point): number {
  const { x, y } = toRasterPoint(viewport, point);
  const column = clampNumber(Math.floor(x), 0, viewport.width - 1);
  return clampNumber(Math.floor(y), 0, viewport.height - 1) * viewport.width + column;
}

/** Returns the integer rectangle around `points` with `margin` on each side, inside `limit`. */
export function getPaddedBounds(points: readonly Point[], margin: number, limit: Size): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const x = clampNumber(Math.floor(left - margin), 0, limit.width - 1);
  const y = clampNumber(Math.floor(top - margin), 0, limit.height - 1);
  return {
    x,
    y,
    width: clampNumber(Math.ceil(right + margin), x + 1, limit.width) - x,
    height: clampNumber(Math.ceil(bottom + margin), y + 1, limit.height) - y,
  };
}
