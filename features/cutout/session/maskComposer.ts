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
import type { Point, Rect, Size } from '@/domain/geometry';
import { renderImage } from '@/imaging/images';
import {
  ALPHA_OFFSET,
  BYTES_PER_PIXEL,
  createImageFromPixels,
  readPixels,
  type Pixels,
} from '@/imaging/pixels';
import type { BrushStroke } from '@/imaging/segmentation';
import { formatStrokePath } from '../utils/strokePath';
import { getRectBounds, intersectRects } from '../utils/rects';
import { listChangedLayers, type Layer, type LayerList } from './layers';
import { findSampledBounds } from './pixelScan';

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

function renderArea(area: Rect, layers: LayerList, getImage: GetImage): Pixels {
  const image = renderImage(area, (canvas) => {
    canvas.translate(-area.x, -area.y);
    for (const layer of layers.filter(({ bounds }) => intersectRects(bounds, area))) {
      canvas.save();
      canvas.clipRect(layer.bounds, ClipOp.Intersect, false);
      drawLayer(canvas, layer, getImage);
      canvas.restore();
    }
  });
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}

/** Holds the pixels of one mask, so that an edit or an undo redraws only the area it changes. */
export function createMaskComposer(size: Size, getImage: GetImage) {
  const pixels = { ...size, bytes: new Uint8Array(size.width * size.height * BYTES_PER_PIXEL) };
  const getOffset = (x: number, y: number) => (y * size.width + x) * BYTES_PER_PIXEL;
  let drawnLayers: LayerList = [];

  function redrawArea(area: Rect, layers: LayerList) {
    const { bytes } = renderArea(area, layers, getImage);
    const rowLength = area.width * BYTES_PER_PIXEL;
    for (let row = 0; row < area.height; row++) {
      const rowBytes = bytes.subarray(row * rowLength, (row + 1) * rowLength);
      pixels.bytes.set(rowBytes, getOffset(area.x, area.y + row));
    }
  }

  return {
    /** Those of the last `composeMask`, which changes them in place. */
    pixels,

    /** Returns the mask of `layers`. The caller disposes it. */
    composeMask(layers: LayerList): SkImage {
      const changedRects = listChangedLayers(drawnLayers, layers).map(({ bounds }) => bounds);
      const area =
        changedRects.length > 0 &&
        intersectRects(getRectBounds(changedRects), { x: 0, y: 0, ...size });
      if (area) redrawArea(area, layers);
      drawnLayers = layers;
      return createImageFromPixels(pixels);
    },

    /** Null means that the mask is empty, or holds only specks too small for a sticker. */
    estimateBounds: (): Rect | null =>
      findSampledBounds(size, (offset) => pixels.bytes[offset] > 0),

    isPointCovered: ({ x, y }: Point): boolean =>
      pixels.bytes[getOffset(Math.floor(x), Math.floor(y)) + ALPHA_OFFSET] >= 128,
  };
}
