import { PaintStyle, StrokeJoin, type SkPath } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { createPaint, drawBlurred } from './drawing';
import { inflateRect, uniteRects } from './rects';
import { runWithResources } from './resources';
import type { ScratchSurface } from './scratchSurface';

/** The blur that rounds inner corners and evens out fur, as a fraction of the border's width. */
const SMOOTHING_RATIO = 0.5;
/** A hole that is narrower than this many border widths is filled, as a cutter would leave it. */
const MIN_HOLE_RATIO = 2.5;

interface BorderedShape {
  contour: SkPath;
  borderWidth: number;
}

/** Copies the values, because the native rectangle's fields are not enumerable. */
export function getPathBounds(path: SkPath): Rect {
  const { x, y, width, height } = path.getBounds();
  return { x, y, width, height };
}

/** Returns one smooth path that surrounds each shape at its `borderWidth`. */
export function createDieCut(scratchSurface: ScratchSurface, shapes: BorderedShape[]): SkPath {
  const minWidth = Math.min(...shapes.map(({ borderWidth }) => borderWidth));
  const bounds = uniteRects(
    shapes.map(({ contour, borderWidth }) => inflateRect(getPathBounds(contour), 2 * borderWidth)),
  );
  const options = { threshold: 0.5, minHoleArea: (MIN_HOLE_RATIO * minWidth) ** 2 };
  return runWithResources((track) => {
    const fillPaint = createPaint(track);
    const strokePaint = createPaint(track);
    strokePaint.setStyle(PaintStyle.Stroke);
    strokePaint.setStrokeJoin(StrokeJoin.Round);
    return scratchSurface.traceShape(bounds, options, (canvas) =>
      drawBlurred(canvas, SMOOTHING_RATIO * minWidth, () => {
        for (const { contour, borderWidth } of shapes) {
          strokePaint.setStrokeWidth(2 * borderWidth);
          canvas.drawPath(contour, fillPaint);
          canvas.drawPath(contour, strokePaint);
        }
      }),
    );
  });
}
