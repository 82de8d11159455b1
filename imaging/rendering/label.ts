import type { SkPath } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';

// In style units.
const MIN_LABEL_WIDTH = 430;
const LABEL_HEIGHT = 190;
const LABEL_OVERLAP = 34;
const MAX_LABEL_RISE = 110;
const PROBE_STEP = 6;
const PROBE_OFFSETS = [-48, -24, 0, 24, 48];

/**
 * Returns the box of the text below a subject. It overlaps the lowest part of `contour` near the
 * center line, so that even one word joins the subject.
 */
export function layOutLabel(contour: SkPath, { width, height }: Rect): Rect {
  const touchesSubject = (y: number) =>
    PROBE_OFFSETS.some((offset) => contour.contains(width / 2 + offset, y));
  const minBottom = height - Math.min(MAX_LABEL_RISE, height / 4);
  let bottom = height;
  while (bottom > minBottom && !touchesSubject(bottom)) bottom -= PROBE_STEP;

  const labelWidth = Math.max(width, MIN_LABEL_WIDTH);
  const y = bottom - Math.min(LABEL_OVERLAP, height / 6);
  return { x: (width - labelWidth) / 2, y, width: labelWidth, height: LABEL_HEIGHT };
}
