export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Returns the integer size with the same aspect ratio whose longer side is `longerSide`. */
export function scaleSize({ width, height }: Size, longerSide: number): Size {
  const scale = longerSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest integer size with the same aspect ratio whose sides are at most `maxSide`. */
export function limitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(maxSide, Math.max(size.width, size.height)));
}

/** Scales `content` to fit inside `container`, and centers it. */
export function fitRect(content: Size, container: Rect): Rect {
  'worklet';
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: container.x + (container.width - width) / 2,
    y: container.y + (container.height - height) / 2,
    width,
    height,
  };
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
