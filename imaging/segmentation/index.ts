import type { SkImage } from '@shopify/react-native-skia';
import type { Point } from '@/domain/geometry';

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
  throw new Error(`STARTER: no segmenter for a ${photo.width()} px photo.`);
}
