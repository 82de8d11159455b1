import {
  BlendMode,
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Rect, Size } from '@/domain/geometry';
import { renderImage } from '@/imaging/images';
import type { BrushStroke } from '@/imaging/segmentation';
import { formatStrokePath } from '../utils/strokePath';
import { getRectBounds, listChangedLayers, type Layer, type LayerList } from './layers';

export interface ComposedMask {
  layers: LayerList;
  image: SkImage;
}

type GetImage = (imagePath: string) => SkImage;

function drawExactStroke(canvas: SkCanvas, { points, radius }: BrushStroke, paint: SkPaint) {
  const path = Skia.Path.MakeFromSVGString(formatStrokePath(points));
  if (!path) throw new Error(`Cannot build a path from ${points.length} points.`);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(2 * radius);
  canvas.drawPath(path, paint);
  path.dispose();
}

function drawLayer(canvas: SkCanvas, layer: Layer, getImage: GetImage) {
  if (layer.kind === 'subject') {
    canvas.drawImage(getImage(layer.imagePath), 0, 0);
    return;
  }
  const { stroke, imagePath, bounds } = layer;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  paint.setBlendMode(stroke.mode === 'keep' ? BlendMode.SrcOver : BlendMode.DstOut);
  if (imagePath) canvas.drawImage(getImage(imagePath), bounds.x, bounds.y, paint);
  else drawExactStroke(canvas, stroke, paint);
  paint.dispose();
}

function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the mask of `layers`. Only the area in which they differ from `previous` is redrawn. */
export function composeMask(
  size: Size,
  layers: LayerList,
  previous: ComposedMask | null,
  getImage: GetImage,
): SkImage {
  const changedLayers = listChangedLayers(previous?.layers ?? [], layers);
  return renderImage(size, (canvas) => {
    if (previous) canvas.drawImage(previous.image, 0, 0);
    if (changedLayers.length === 0) return;
    const changedBounds = getRectBounds(changedLayers.map(({ bounds }) => bounds));
    canvas.clipRect(changedBounds, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    for (const layer of layers.filter(({ bounds }) => hasOverlap(bounds, changedBounds))) {
      canvas.save();
      canvas.clipRect(layer.bounds, ClipOp.Intersect, false);
      drawLayer(canvas, layer, getImage);
      canvas.restore();
    }
  });
}
