import type { Rect } from '@/domain/geometry';

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function offsetRect(rect: Rect, dx: number, dy: number): Rect {
  return { ...rect, x: rect.x + dx, y: rect.y + dy };
}

export function scaleRect({ x, y, width, height }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

export function uniteRects(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the smallest integer rectangle around `rect`, ignoring floating-point error. */
export function roundOutRect(rect: Rect): Rect {
  const inner = inflateRect(rect, -1e-6);
  const [x, y] = [Math.floor(inner.x), Math.floor(inner.y)];
  return {
    x,
    y,
    width: Math.ceil(inner.x + inner.width) - x,
    height: Math.ceil(inner.y + inner.height) - y,
  };
}
