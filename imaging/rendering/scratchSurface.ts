import { ClipOp, PathVerb, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import type { Point, Rect } from '@/domain/geometry';
import { readAlpha } from '../alpha';
import { createSurface, snapshotSurface } from '../images';
import { getSignedArea, simplifyContour, traceContours } from './contours';
import { drawBlurred, drawTransformed, placeImage, type PlacedImage } from './drawing';
import { inflateRect, offsetRect, scaleRect } from './rects';

const TRACE_SIDE = 384;
const BLUR_SIDE = 160;
/** Keeps the outermost pixels transparent, as `traceContours` requires. */
const BORDER_PIXELS = 2;
const SIMPLIFY_TOLERANCE_PIXELS = 0.06;
/** A Gaussian blur is invisible in 8 bits beyond this many standard deviations. */
export const BLUR_EXTENT = 2.7;

type DrawShape = (canvas: SkCanvas) => void;

interface TraceOptions {
  /** The alpha, from 0 to 1, at the shape's boundary. */
  threshold: number;
  /** Smaller holes are filled. */
  minHoleArea: number;
}

function createPolygonPath(polygons: Point[][]): SkPath {
  const commands = polygons.flatMap((points) => [
    ...points.map(({ x, y }, index) => [index === 0 ? PathVerb.Move : PathVerb.Line, x, y]),
    [PathVerb.Close],
  ]);
  const path = commands.length > 0 ? Skia.Path.MakeFromCmds(commands) : Skia.Path.Make();
  if (!path) throw new Error(`Cannot build a path from ${commands.length} commands.`);
  return path;
}

/** One small reusable surface, so the cost of a contour or a blur is the same for every subject. */
export function createScratchSurface() {
  const surface = createSurface({ width: TRACE_SIDE, height: TRACE_SIDE });

  function rasterizeShape(bounds: Rect, side: number, draw: DrawShape): PlacedImage {
    const scale = (side - 2 * BORDER_PIXELS) / Math.max(bounds.width, bounds.height);
    const origin = inflateRect(bounds, BORDER_PIXELS / scale);
    const [width, height] = [origin.width, origin.height].map((length) =>
      Math.min(side, Math.ceil(length * scale)),
    );
    const pixelRect = { x: 0, y: 0, width, height };
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.save();
    canvas.clipRect(inflateRect(pixelRect, -1), ClipOp.Intersect, false);
    drawTransformed(canvas, { x: -origin.x * scale, y: -origin.y * scale, scale }, () =>
      draw(canvas),
    );
    canvas.restore();
    const image = snapshotSurface(surface, pixelRect);
    return placeImage(image, offsetRect(scaleRect(pixelRect, 1 / scale), origin.x, origin.y));
  }

  return {
    /** Returns the boundary of what `draw` paints within `bounds`. */
    traceShape(bounds: Rect, { threshold, minHoleArea }: TraceOptions, draw: DrawShape): SkPath {
      const { image, rect } = rasterizeShape(bounds, TRACE_SIDE, draw);
      const pixelSize = rect.width / image.width();
      const contours = traceContours(readAlpha(image), image.width(), threshold * 255);
      image.dispose();
      const polygons = contours
        .filter((contour) => {
          const area = getSignedArea(contour) * pixelSize ** 2;
          return area > 0 || -area >= minHoleArea;
        })
        .map((contour) =>
          simplifyContour(contour, SIMPLIFY_TOLERANCE_PIXELS).map(({ x, y }) => ({
            x: rect.x + x * pixelSize,
            y: rect.y + y * pixelSize,
          })),
        );
      return createPolygonPath(polygons);
    },

    /** Returns a blurred, low-resolution image of what `draw` paints within `bounds`. */
    blurShape: (bounds: Rect, sigma: number, draw: DrawShape): PlacedImage =>
      rasterizeShape(inflateRect(bounds, BLUR_EXTENT * sigma), BLUR_SIDE, (canvas) =>
        drawBlurred(canvas, sigma, () => draw(canvas)),
      ),

    dispose: (): void => surface.dispose(),
  };
}

export type ScratchSurface = ReturnType<typeof createScratchSurface>;
