import type { Rect } from '@/domain/geometry';
import { yieldToEventLoop } from '../scheduling';
import type { Analysis } from './analysis';
import { cutBoundary } from './boundaryCut';
import { createBrushPrior } from './brushPrior';
import { convertToLab } from './colorSpace';
import { getLocalLogOdds } from './localColorModel';
import { findSmallComponents } from './morphology';
import {
  createViewport,
  getViewportScale,
  type Labeling,
  type PixelSource,
  type Viewport,
} from './viewport';

const DETAIL_PIXEL_COUNT = 60_000;
/** How far the boundary may move, in pixels of the analysis. */
const BAND_RADIUS = 2.5;
const MAX_BAND_RADIUS = 10;
/** The log odds in favor of the label that a pixel's region has. */
const LABEL_PRIOR = 0.7;
/** A component with a smaller share of the viewport is a speck or a pinhole. */
const MIN_COMPONENT_SHARE = 0.008;

export function createDetailViewport(rect: Rect): Viewport {
  return createViewport(rect, DETAIL_PIXEL_COUNT, 1);
}

/** Returns how far the boundary of a set of regions may move, in pixels of `viewport`. */
export function getBandRadius(analysis: Analysis, viewport: Viewport): number {
  const magnification = getViewportScale(viewport) / getViewportScale(analysis.viewport);
  return Math.min(MAX_BAND_RADIUS, Math.ceil(BAND_RADIUS * magnification));
}

interface Trimap {
  /** The pixels that may change their label. */
  freePixels: readonly number[];
  /** The pixels that the user pointed at. Their component is never a speck. */
  anchorPixels: readonly number[];
  /** Returns whether a pixel is under a brush that has `anchorPixels` as its center line. */
  isUnderBrush?: (pixel: number) => boolean;
}

/** Moves the boundary to the photo's edges, and removes specks and pinholes, in place. */
export async function refineBoundary(
  photo: PixelSource,
  { viewport, labels }: Labeling,
  { freePixels, anchorPixels, isUnderBrush }: Trimap,
): Promise<void> {
  await yieldToEventLoop();
  const image = convertToLab(photo.readPixels(viewport), viewport);
  const logOdds = getLocalLogOdds(image, labels, freePixels);
  const getBrushLogOdds = createBrushPrior(image, anchorPixels);
  for (let index = 0; index < freePixels.length; index++) {
    const pixel = freePixels[index];
    logOdds[index] += labels[pixel] ? LABEL_PRIOR : -LABEL_PRIOR;
    if (isUnderBrush?.(pixel)) logOdds[index] += getBrushLogOdds(pixel);
  }
  await yieldToEventLoop();
  cutBoundary(image, labels, freePixels, logOdds);
  const anchors = new Set(anchorPixels.filter((pixel) => labels[pixel]));
  const minArea = MIN_COMPONENT_SHARE * labels.length;
  for (const component of findSmallComponents(labels, viewport, freePixels, minArea)) {
    if (component.some((pixel) => anchors.has(pixel))) continue;
    for (const pixel of component) labels[pixel] ^= 1;
  }
}
