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

/** Pixels are free within this many brush radii of the center line, whatever their region. */
const VICINITY_RADII = 2;
/** The share of the brush radius that starts as painted, and so trains the color model. */
const CORE_RADII = 0.5;
/** The distance from the center line, in raster pixels, up to which painting is certain. */
const FIXED_RADIUS = 1;
/** In raster pixels. It covers the soft rim of the old mask, which would remain as a seam. */
const SEAM_RADIUS = 4;
/** The band is this much wider than a subject's, to take in slivers beside the old boundary. */
const BAND_GROWTH = 2;

function getVicinityCorners({ points, radius }: BrushStroke, photoSize: Size) {
  const { x, y, width, height } = getPaddedBounds(points, VICINITY_RADII * radius, photoSize);
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

/** Returns the area that a stroke paints, or null for a stroke with no points. */
export async function extendStroke(
  photo: PixelSource,
  analysis: Analysis,
  request: StrokeRequest,
): Promise<StrokeExtension | null> {
  const { stroke } = request;
  if (stroke.points.length === 0) return null;
  const regionLabels = selectStrokeRegions(analysis, request);
  const viewport = createDetailViewport(
    getRegionBounds(analysis, regionLabels, photo, getVicinityCorners(stroke, photo)),
  );
  const bandRadius = getBandRadius(analysis, viewport);
  const brushRadius = getRasterRadius(viewport, stroke);
  const centerLine = traceCenterLine(viewport, stroke.points);
  const vicinity = dilatePixels(centerLine, viewport, VICINITY_RADII * brushRadius + bandRadius);

  const labels = projectRegionLabels(analysis, regionLabels, viewport);
  const coreRadius = Math.max(FIXED_RADIUS, CORE_RADII * brushRadius);
  for (const pixel of vicinity.pixels) {
    if (vicinity.distances[pixel] <= coreRadius) labels[pixel] = 1;
  }
  const band = dilatePixels(
    findBoundaryPixels(labels, viewport),
    viewport,
    BAND_GROWTH * bandRadius,
  );
  const painted = readPaintedPixels(request, viewport);
  for (let pixel = 0; pixel < labels.length; pixel++) labels[pixel] |= painted[pixel];

  const freePixels = band.pixels
    .concat(vicinity.pixels.filter((pixel) => band.distances[pixel] === FAR_DISTANCE))
    .filter((pixel) => !painted[pixel] && vicinity.distances[pixel] > FIXED_RADIUS);
  await refineBoundary(
    photo,
    { viewport, labels },
    {
      freePixels,
      anchorPixels: centerLine,
      isUnderBrush: (pixel) => vicinity.distances[pixel] <= brushRadius,
    },
  );

  const changes = labels.map((label, pixel) => label & ~painted[pixel]);
  const editablePixels = getDilatedFlags(
    [...findBoundaryPixels(changes, viewport), ...centerLine],
    viewport,
    SEAM_RADIUS,
  );
  for (let pixel = 0; pixel < labels.length; pixel++) editablePixels[pixel] |= changes[pixel];
  return { viewport, labels, editablePixels };
}
