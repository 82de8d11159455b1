import type { Point, Rect } from '@/domain/geometry';

/** Returns the integer rectangle that contains `points` and `margin` pixels around each. */
export function getPointBounds(points: readonly Point[], margin: number): Rect {
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const x = Math.floor(Math.min(...xValues) - margin);
  const y = Math.floor(Math.min(...yValues) - margin);
  const width = Math.ceil(Math.max(...xValues) + margin) - x;
  const height = Math.ceil(Math.max(...yValues) + margin) - y;
  return { x, y, width, height };
}

export function getRectBounds(rects: readonly Rect[], margin = 0): Rect {
  const corners = rects.flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  return getPointBounds(corners, margin);
}

/** Returns null if the rectangles do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const [x, y] = [Math.max(first.x, second.x), Math.max(first.y, second.y)];
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
