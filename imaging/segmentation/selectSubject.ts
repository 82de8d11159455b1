import type { Point } from '@/domain/geometry';
import { analyzePhoto, getRegionBounds, projectRegionLabels, type Analysis } from './analysis';
import { dilatePixels, findBoundaryPixels } from './morphology';
import { createDetailViewport, getBandRadius, refineBoundary } from './refineBoundary';
import { selectSubjectRegions } from './subjectRegions';
import {
  getPaddedBounds,
  getPixelIndex,
  getViewportScale,
  type Labeling,
  type PixelSource,
} from './viewport';

/** A subject with fewer regions is too coarsely sampled, and is searched for again, magnified. */
const MIN_REGION_COUNT = 14;
/** The side of the magnified window, as a share of √(photo area). */
const ZOOM_WINDOW_SHARE = 0.3;

async function findSubjectRegions(photo: PixelSource, analysis: Analysis, point: Point) {
  const regionLabels = await selectSubjectRegions(analysis, point);
  if (!regionLabels) return null;
  const regionCount = regionLabels.reduce((sum, label) => sum + label, 0);
  const isMagnified = getViewportScale(analysis.viewport) >= 1;
  if (regionCount >= MIN_REGION_COUNT || isMagnified) return { analysis, regionLabels };
  const margin = (ZOOM_WINDOW_SHARE * Math.sqrt(photo.width * photo.height)) / 2;
  const zoomedAnalysis = await analyzePhoto(photo, getPaddedBounds([point], margin, photo));
  const zoomedLabels = await selectSubjectRegions(zoomedAnalysis, point);
  // A subject lies inside the window. What reaches its frame is a part of something larger.
  const frame = Object.values(zoomedAnalysis.frameRegions).flat();
  const isEnclosed = zoomedLabels && !frame.some((region) => zoomedLabels[region]);
  return isEnclosed
    ? { analysis: zoomedAnalysis, regionLabels: zoomedLabels }
    : { analysis, regionLabels };
}

/** Returns the pixels of the subject at `point`, or null where there is none. */
export async function selectSubject(
  photo: PixelSource,
  photoAnalysis: Analysis,
  point: Point,
): Promise<Labeling | null> {
  const subject = await findSubjectRegions(photo, photoAnalysis, point);
  if (!subject) return null;
  const { analysis, regionLabels } = subject;
  const viewport = createDetailViewport(getRegionBounds(analysis, regionLabels, photo));
  const labeling = { viewport, labels: projectRegionLabels(analysis, regionLabels, viewport) };
  const boundary = findBoundaryPixels(labeling.labels, viewport);
  const freePixels = dilatePixels(boundary, viewport, getBandRadius(analysis, viewport)).pixels;
  await refineBoundary(photo, labeling, {
    freePixels,
    anchorPixels: [getPixelIndex(viewport, point)],
  });
  return labeling.labels.includes(1) ? labeling : null;
}
