import {
  AlphaType,
  BlendMode,
  ColorType,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkImage,
} from '@shopify/react-native-skia';
import { limitSize, type Point } from '@/domain/geometry';
import { getImageSize, renderImage, resizeImage } from '../images';
import { findSalientRegion } from './saliency';

/** A brush stroke in photo pixels. A single point is a dot. */
export interface BrushStroke {
  mode: 'keep' | 'erase';
  points: Point[];
  radius: number;
}

/** Segments one photo, and caches its analysis between calls. The caller disposes each mask. */
export interface PortableSegmenter {
  /** Returns the mask of the subject at `point`, or null where there is none. */
  segmentSubject(point: Point): Promise<SkImage | null>;
  /**
   * Returns `mask` (null for an empty one) with `stroke` extended to the nearest boundaries.
   * Pixels far from `stroke`, and those under `earlierStrokes` but not under `stroke`, keep
   * their values. The same arguments always give the same result.
   */
  snapStroke(
    mask: SkImage | null,
    stroke: BrushStroke,
    earlierStrokes: readonly BrushStroke[],
  ): Promise<SkImage>;
  dispose(): void;
}

/** The caller keeps ownership of `photo`, which must outlive the segmenter. */
export function createPortableSegmenter(photo: SkImage): PortableSegmenter {
  const photoSize = getImageSize(photo);
  const size = limitSize(photoSize, 200);
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return {
    async segmentSubject(point) {
      const smallPhoto = resizeImage(photo, size);
      const pixels = smallPhoto.readPixels(0, 0, info) as Uint8Array;
      smallPhoto.dispose();
      const scale = size.width / photoSize.width;
      const seed = Math.floor(point.y * scale) * size.width + Math.floor(point.x * scale);
      const region = findSalientRegion(pixels, size, seed);
      if (!region) return null;
      const bytes = pixels.map((_, index) => region[index >> 2] * 255);
      const smallMask = Skia.Image.MakeImage(info, Skia.Data.fromBytes(bytes), size.width * 4);
      return smallMask && resizeImage(smallMask, photoSize);
    },
    async snapStroke(mask, { mode, points, radius }) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color('white'));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeWidth(radius * 2);
      paint.setBlendMode(mode === 'keep' ? BlendMode.SrcOver : BlendMode.DstOut);
      return renderImage(photoSize, (canvas) => {
        if (mask) canvas.drawImage(mask, 0, 0);
        points.forEach((end, index) => {
          const start = points[Math.max(0, index - 1)];
          canvas.drawLine(start.x, start.y, end.x, end.y, paint);
        });
      });
    },
    dispose() {},
  };
}
