import type { Point } from '@/domain/geometry';
import { getViewportScale, toRasterPoint, type PixelSource, type Viewport } from './viewport';

/** A brush stroke in photo pixels. A single point is a dot. */
export interface BrushStroke {
  mode: 'keep' | 'erase';
  points: Point[];
  radius: number;
}

export interface StrokeRequest {
  mask: Pick<PixelSource, 'readPixels'>;
  stroke: BrushStroke;
  earlierStrokes: readonly BrushStroke[];
}

/** Returns the raster pixels that the line through `points` crosses, without duplicates. */
export function traceCenterLine(viewport: Viewport, points: readonly Point[]): number[] {
  const pixels = new Set<number>();
  const rasterPoints = points.map((point) => toRasterPoint(viewport, point));
  rasterPoints.forEach((end, index) => {
    const start = rasterPoints[Math.max(0, index - 1)];
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)) || 1;
    for (let step = 1; step <= stepCount; step++) {
      const x = Math.floor(start.x + ((end.x - start.x) * step) / stepCount);
      const y = Math.floor(start.y + ((end.y - start.y) * step) / stepCount);
      const isInside = x >= 0 && x < viewport.width && y >= 0 && y < viewport.height;
      if (isInside) pixels.add(y * viewport.width + x);
    }
  });
  return [...pixels];
}

/** Returns the stroke's radius in raster pixels. */
export function getRasterRadius(viewport: Viewport, { radius }: BrushStroke): number {
  return radius * getViewportScale(viewport);
}

/** Returns 1 for each pixel that already is as the stroke would leave it: kept, or erased. */
export function readPaintedPixels({ mask, stroke }: StrokeRequest, viewport: Viewport): Uint8Array {
  const rgba = mask.readPixels(viewport);
  const painted = new Uint8Array(rgba.length / 4);
  const inversion = stroke.mode === 'erase' ? 1 : 0;
  for (let pixel = 0; pixel < painted.length; pixel++) {
    const isKept = rgba[4 * pixel + 3] >> 7;
    painted[pixel] = isKept ^ inversion;
  }
  return painted;
}
