import {
  BlendMode,
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { createPaint } from '../../rendering/drawing';
import { runWithResources } from '../../rendering/resources';
import type { StrokeExtension } from '../extendStroke';
import type { BrushStroke, StrokeRequest } from '../strokes';
import { drawInPixels } from './pixelClip';
import { drawMatte } from './matte';

/** Wide enough to cover, despite anti-aliasing, every pixel that the center line crosses. */
const CENTER_LINE_RADIUS = 1.5;

interface LineStyle {
  radius: number;
  blendMode: BlendMode;
  isAntiAliased: boolean;
}

function drawLine(canvas: SkCanvas, { points }: BrushStroke, style: LineStyle): void {
  runWithResources((track) => {
    const paint = createPaint(track, { color: 'white', blendMode: style.blendMode });
    paint.setAntiAlias(style.isAntiAliased);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeWidth(2 * style.radius);
    canvas.drawPoints(PointMode.Polygon, [points[0], ...points], paint);
  });
}

function drawLayer(canvas: SkCanvas, bounds: Rect, blendMode: BlendMode, draw: () => void): void {
  runWithResources((track) => {
    // Native saveLayer reads a plain object's rectangle after freeing it; a host object stays alive.
    const hostBounds = Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
    canvas.saveLayer(createPaint(track, { blendMode }), hostBounds);
    draw();
    canvas.restore();
  });
}

/** Adds the extension of a Keep stroke to the mask on `canvas`, or subtracts that of an Erase. */
export function drawStrokeExtension(
  canvas: SkCanvas,
  photo: SkImage,
  extension: StrokeExtension,
  { stroke, earlierStrokes }: StrokeRequest,
): void {
  const { viewport, editablePixels } = extension;
  const blendMode = stroke.mode === 'keep' ? BlendMode.SrcOver : BlendMode.DstOut;
  drawLayer(canvas, viewport.rect, blendMode, () => {
    drawInPixels(canvas, editablePixels, viewport, () => drawMatte(canvas, photo, extension));
    // Removes what lies under an earlier stroke, including its soft rim, but not under this one.
    drawLayer(canvas, viewport.rect, BlendMode.DstOut, () => {
      for (const earlier of earlierStrokes) {
        drawLine(canvas, earlier, {
          radius: earlier.radius + 1,
          blendMode: BlendMode.Src,
          isAntiAliased: false,
        });
      }
      drawLine(canvas, stroke, {
        radius: stroke.radius,
        blendMode: BlendMode.Clear,
        isAntiAliased: true,
      });
    });
  });
  drawLine(canvas, stroke, { radius: CENTER_LINE_RADIUS, blendMode, isAntiAliased: true });
}
