import type { SkImage } from '@shopify/react-native-skia';
import type { Point } from '@/domain/geometry';
import { yieldToEventLoop } from '../scheduling';
import { analyzePhoto, type Analysis } from './analysis';
import { extendStroke } from './extendStroke';
import { selectSubject } from './selectSubject';
import { patchMask } from './skia/maskPatch';
import { drawMatte } from './skia/matte';
import { createMaskSource, createPhotoSource } from './skia/pixelSources';
import { drawStrokeExtension } from './skia/strokeLayer';
import type { BrushStroke } from './strokes';

export type { BrushStroke };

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
  const source = createPhotoSource(photo);
  let analysis: Promise<Analysis> | null = null;
  const getAnalysis = () => (analysis ??= analyzePhoto(source));

  return {
    async segmentSubject(point) {
      const labeling = await selectSubject(source, await getAnalysis(), point);
      if (!labeling) return null;
      await yieldToEventLoop();
      return patchMask(null, source, labeling.viewport.rect, (canvas) =>
        drawMatte(canvas, photo, labeling),
      );
    },

    async snapStroke(mask, stroke, earlierStrokes) {
      const request = { mask: createMaskSource(mask), stroke, earlierStrokes };
      const extension = await extendStroke(source, await getAnalysis(), request);
      await yieldToEventLoop();
      return patchMask(mask, source, extension.viewport.rect, (canvas) =>
        drawStrokeExtension(canvas, photo, extension, request),
      );
    },

    dispose() {
      analysis = null;
    },
  };
}
