import type { Point, Rect } from '@/domain/geometry';
import { inflateRect, roundOutRect, uniteRects } from '@/imaging/rendering/rects';

/** Returns the integer rectangle that contains `rects` and `margin` pixels around each. */
export function getRectBounds(rects: Rect[], margin = 0): Rect {
  return roundOutRect(inflateRect(uniteRects(rects), margin));
}

export function getPointBounds(points: readonly Point[], margin: number): Rect {
  const rects = points.map((point) => ({ ...point, width: 0, height: 0 }));
  return getRectBounds(rects, margin);
}

/** Returns null if the rectangles do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const [x, y] = [Math.max(first.x, second.x), Math.max(first.y, second.y)];
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
