import type { Point, Rect } from '@/domain/geometry';

export interface SegmentedSubject {
  /** A temporary PNG of the photo's size whose alpha channel is the subject's coverage. */
  maskUri: string;
  bounds: Rect;
}

export interface SegmentationService {
  /** Called once after launch. Starts the download of the platform's model where there is one. */
  prepareModel(): Promise<void>;
  /** `photoUri` is an upright working photo and `point` is in its pixels. Null means no subject. */
  segmentSubject(photoUri: string, point: Point): Promise<SegmentedSubject | null>;
}
