import { clampNumber, fitRect, type Point, type Size } from '@/domain/geometry';

export const MAX_ZOOM = 8;
/** Lets a zoomed photo's corners move clear of the controls on the stage. */
export const PAN_MARGIN = 72;

/** Maps photo pixels to stage points: `stage = photo × scale + (x, y)`. */
export type Viewport = { x: number; y: number; scale: number };

export function fitViewport(photoSize: Size, stageSize: Size): Viewport {
  'worklet';
  const { x, y, width } = fitRect(photoSize, { x: 0, y: 0, ...stageSize });
  return { x, y, scale: width / photoSize.width };
}

export function toPhotoPoint({ x, y, scale }: Viewport, stagePoint: Point): Point {
  'worklet';
  return { x: (stagePoint.x - x) / scale, y: (stagePoint.y - y) / scale };
}

export function isInsidePhoto({ x, y }: Point, photoSize: Size, margin = 0): boolean {
  'worklet';
  return (
    x >= -margin && y >= -margin && x < photoSize.width + margin && y < photoSize.height + margin
  );
}

/** Moves the photo by `offset`, but no edge more than `PAN_MARGIN` inside its fitted position. */
export function panViewport(
  { x, y, scale }: Viewport,
  offset: Point,
  fitted: Viewport,
  photoSize: Size,
): Viewport {
  'worklet';
  const addedScale = scale - fitted.scale;
  const margin = Math.min(PAN_MARGIN, photoSize.width * addedScale);
  return {
    x: clampNumber(
      x + offset.x,
      fitted.x - photoSize.width * addedScale - margin,
      fitted.x + margin,
    ),
    y: clampNumber(
      y + offset.y,
      fitted.y - photoSize.height * addedScale - margin,
      fitted.y + margin,
    ),
    scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the photo pixel at `focus` in position. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  fitted: Viewport,
  photoSize: Size,
): Viewport {
  'worklet';
  const scale = clampNumber(viewport.scale * factor, fitted.scale, fitted.scale * MAX_ZOOM);
  const { x, y } = toPhotoPoint(viewport, focus);
  return panViewport({ x: -x * scale, y: -y * scale, scale }, focus, fitted, photoSize);
}
