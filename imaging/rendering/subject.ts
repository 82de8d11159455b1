import type { SkImage, SkPath, SkShader } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { getImageSize, renderImage } from '../images';
import { measureColors, type ColorStatistics } from './colors';
import {
  copyImageToRect,
  createImageShader,
  createRuntimeShader,
  drawBlurred,
  drawImageInRect,
  placeImage,
  type PlacedImage,
} from './drawing';
import { inflateRect, roundOutRect, scaleRect } from './rects';
import { createResourceCache, type TrackResource } from './resources';
import type { ScratchSurface } from './scratchSurface';

/** The subject's longer side in style units, so that a style looks the same at every resolution. */
const SUBJECT_SIDE = 512;

const FINE_SIGMA = 1.5;
const COARSE_SIGMA = 3.4;
const CONTOUR_OPTIONS = { threshold: 0.45, minHoleArea: 0 };

/** A cutout in style units, with what styles derive from it, each computed on first use. */
export function createSubject(cutout: SkImage) {
  const pixelsPerUnit = Math.max(cutout.width(), cutout.height()) / SUBJECT_SIDE;
  const rect: Rect = scaleRect({ x: 0, y: 0, ...getImageSize(cutout) }, 1 / pixelsPerUnit);
  const contourCache = createResourceCache<SkPath>();
  const fineBlurCache = createResourceCache<PlacedImage>();
  const coarseBlurCache = createResourceCache<PlacedImage>();
  let colors: ColorStatistics | undefined;

  const getColors = (): ColorStatistics => (colors ??= measureColors(cutout));

  function blurCutout(sigma: number): PlacedImage {
    const scale = Math.min(1, pixelsPerUnit);
    const pixelRect = roundOutRect(scaleRect(inflateRect(rect, 3 * sigma), scale));
    const image = renderImage(pixelRect, (canvas) => {
      canvas.translate(-pixelRect.x, -pixelRect.y);
      canvas.scale(scale, scale);
      drawBlurred(canvas, sigma, () => drawImageInRect(canvas, cutout, rect));
    });
    return placeImage(image, scaleRect(pixelRect, 1 / scale));
  }

  return {
    image: cutout,
    rect,
    pixelsPerUnit,
    getColors,

    getContour: (scratchSurface: ScratchSurface): SkPath =>
      contourCache.getValue([], () =>
        scratchSurface.traceShape(rect, CONTOUR_OPTIONS, (canvas) =>
          copyImageToRect(canvas, cutout, rect),
        ),
      ),

    /** `source` is one of `FILTER_SOURCES`, and `pixelSize` is an output pixel in style units. */
    createFilterShader(track: TrackResource, source: string, pixelSize: number): SkShader {
      const inputs = [
        { image: cutout, rect },
        fineBlurCache.getValue([], () => blurCutout(FINE_SIGMA)),
        coarseBlurCache.getValue([], () => blurCutout(COARSE_SIGMA)),
      ];
      const children = inputs.map((input) => createImageShader(track, input));
      return createRuntimeShader(track, source, [...getColors().lumaRange, pixelSize], children);
    },

    /** Leaves `cutout` to its owner. */
    dispose: (): void =>
      [contourCache, fineBlurCache, coarseBlurCache].forEach((cache) => cache.dispose()),
  };
}

export type Subject = ReturnType<typeof createSubject>;
