import { clampNumber, fitRect, type Point, type Size } from '@/domain/geometry';

export const MAX_SCALE = 6;

/** `x` and `y` are the offset of the photo's center from the viewport's center. */
export type PhotoZoom = Record<'x' | 'y' | 'scale', number>;

export const FITTED_ZOOM: PhotoZoom = { x: 0, y: 0, scale: 1 };

/** Keeps the photo centered along an axis where it fits, and its edges out of view elsewhere. */
export function clampOffset({ x, y, scale }: PhotoZoom, photo: Size, viewport: Size): PhotoZoom {
  'worklet';
  const fittedRect = fitRect(photo, { ...viewport, x: 0, y: 0 });
  const maxX = Math.max(0, (fittedRect.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedRect.height * scale - viewport.height) / 2);
  return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY), scale };
}

/** Multiplies the scale by `factor`, and keeps what is under the viewport's `focus` there. */
export function scaleZoom(zoom: PhotoZoom, factor: number, focus: Point, viewport: Size) {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
    scale,
  };
}
