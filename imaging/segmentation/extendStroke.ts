import type { Size } from '@/domain/geometry';
import { getRegionBounds, projectRegionLabels, type Analysis } from './analysis';
import { dilatePixels, FAR_DISTANCE, findBoundaryPixels, getDilatedFlags } from './morphology';
import { createDetailViewport, getBandRadius, refineBoundary } from './refineBoundary';
import { selectStrokeRegions } from './strokeRegions';
import {
  getRasterRadius,
  readPaintedPixels,
  traceCenterLine,
  type BrushStroke,
  type StrokeRequest,
} from './strokes';
import { getPaddedBounds, type Labeling, type PixelSource } from './viewport';

/** A label of 1 is painted: kept for a Keep stroke, erased for an Erase stroke. */
export interface StrokeExtension extends Labeling {
  /** 1 where the mask may change. */
  editablePixels: Uint8Array;
}

/** The share of the brush radius that starts as painted, and so trains the color model. */
const CORE_SHARE = 0.5;
/** The distance from the center line, in raster pixels, up to which painting is certain. */
const FIXED_RADIUS = 1;
/** In raster pixels. It covers the soft rim of the old mask, which would remain as a seam. */
const SEAM_RADIUS = 4;
/** The band is this much wider than a subject's, to take in slivers beside the old boundary. */
const BAND_GROWTH = 2;

function getStrokeCorners({ points, radius }: BrushStroke, photoSize: Size) {
  const { x, y, width, height } = getPaddedBounds(points, radius, photoSize);
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

/** Returns 1 for the newly painted pixels, and for the seam around them. */
function findEditablePixels({ viewport, labels }: Labeling, painted: Uint8Array): Uint8Array {
  const changes = labels.map((label, pixel) => label & ~painted[pixel]);
  const flags = getDilatedFlags(findBoundaryPixels(changes, viewport), viewport, SEAM_RADIUS);
  for (let pixel = 0; pixel < flags.length; pixel++) flags[pixel] |= changes[pixel];
  return flags;
}

/** Returns the area that a stroke paints. */
export async function extendStroke(
  photo: PixelSource,
  analysis: Analysis,
  request: StrokeRequest,
): Promise<StrokeExtension> {
  const { stroke } = request;
  if (stroke.points.length === 0) throw new RangeError('stroke.points must not be empty.');
  const regionLabels = selectStrokeRegions(analysis, request);
  const viewport = createDetailViewport(
    getRegionBounds(analysis, regionLabels, photo, getStrokeCorners(stroke, photo)),
  );
  const bandRadius = BAND_GROWTH * getBandRadius(analysis, viewport);
  const brushRadius = getRasterRadius(viewport, stroke);
  const centerLine = traceCenterLine(viewport, stroke.points);
  const vicinity = dilatePixels(centerLine, viewport, brushRadius + bandRadius);

  const labels = projectRegionLabels(analysis, regionLabels, viewport);
  const coreRadius = Math.max(FIXED_RADIUS, CORE_SHARE * brushRadius);
  for (const pixel of vicinity.pixels) {
    if (vicinity.distances[pixel] <= coreRadius) labels[pixel] = 1;
  }
  const band = dilatePixels(findBoundaryPixels(labels, viewport), viewport, bandRadius);
  const painted = readPaintedPixels(request, viewport);
  for (let pixel = 0; pixel < labels.length; pixel++) labels[pixel] |= painted[pixel];

  const freePixels = band.pixels
    .concat(vicinity.pixels.filter((pixel) => band.distances[pixel] === FAR_DISTANCE))
    .filter((pixel) => !painted[pixel] && vicinity.distances[pixel] > FIXED_RADIUS);
  const labeling = { viewport, labels };
  const isUnderBrush = (pixel: number) => vicinity.distances[pixel] <= brushRadius;
  await refineBoundary(photo, labeling, { freePixels, anchorPixels: centerLine, isUnderBrush });

  const editablePixels = findEditablePixels(labeling, painted);
  // A half-transparent pixel can count as painted already, and the brush must still finish it.
  for (const pixel of vicinity.pixels.filter(isUnderBrush)) editablePixels[pixel] = 1;
  return { ...labeling, editablePixels };
}
