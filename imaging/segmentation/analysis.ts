import type { Point, Rect, Size } from '@/domain/geometry';
import { yieldToEventLoop } from '../scheduling';
import { createRegionHistograms, type RegionHistograms } from './colorModel';
import { convertToLab } from './colorSpace';
import { createRegionGraph, type RegionGraph } from './regionGraph';
import { findSuperpixels } from './superpixels';
import {
  createViewport,
  getPaddedBounds,
  getViewportScale,
  type PixelSource,
  type Viewport,
} from './viewport';

export const SIDES = ['top', 'left', 'right', 'bottom'] as const;
export type Side = (typeof SIDES)[number];

/** What the stages know about a part of the photo before any press or stroke. */
export interface Analysis {
  viewport: Viewport;
  /** The region of each raster pixel. */
  pixelRegions: Int32Array;
  graph: RegionGraph;
  histograms: RegionHistograms;
  /** The region of each pixel along each side of the raster. */
  frameRegions: Record<Side, number[]>;
}

const ANALYSIS_PIXEL_COUNT = 36_000;
/** The mean side of a region, in raster pixels. */
const REGION_SIDE = 6;

function findFrameRegions(pixelRegions: Int32Array, { width, height }: Size) {
  const readLine = (start: number, step: number, length: number) =>
    Array.from({ length }, (_, index) => pixelRegions[start + index * step]);
  return {
    top: readLine(0, 1, width),
    left: readLine(0, width, height),
    right: readLine(width - 1, width, height),
    bottom: readLine((height - 1) * width, 1, width),
  };
}

/** Analyzes `rect` at a fixed pixel count, so the time does not depend on the photo's size. */
export async function analyzePhoto(
  photo: PixelSource,
  rect: Rect = { x: 0, y: 0, width: photo.width, height: photo.height },
): Promise<Analysis> {
  const viewport = createViewport(rect, ANALYSIS_PIXEL_COUNT);
  const image = convertToLab(photo.readPixels(viewport), viewport);
  await yieldToEventLoop();
  const superpixels = findSuperpixels(image, REGION_SIDE);
  await yieldToEventLoop();
  const graph = createRegionGraph(image, superpixels);
  await yieldToEventLoop();
  return {
    viewport,
    pixelRegions: superpixels.indices,
    graph,
    histograms: createRegionHistograms(image, superpixels, graph),
    frameRegions: findFrameRegions(superpixels.indices, viewport),
  };
}

/** Returns the rectangle of the photo that holds the regions labeled 1 and `extraPoints`. */
export function getRegionBounds(
  { viewport, graph }: Analysis,
  regionLabels: Uint8Array,
  photoSize: Size,
  extraPoints: readonly Point[] = [],
): Rect {
  const scale = getViewportScale(viewport);
  const points = [...extraPoints];
  regionLabels.forEach((label, region) => {
    if (!label) return;
    const x = viewport.rect.x + graph.centerXs[region] / scale;
    points.push({ x, y: viewport.rect.y + graph.centerYs[region] / scale });
  });
  return getPaddedBounds(points, (2.5 * REGION_SIDE) / scale, photoSize);
}

/** Returns the label of the region under each pixel of `target`, and 0 outside the analysis. */
export function projectRegionLabels(
  { viewport, pixelRegions }: Analysis,
  regionLabels: Uint8Array,
  target: Viewport,
): Uint8Array {
  const mapAxis = (origin: 'x' | 'y', extent: 'width' | 'height') =>
    Int32Array.from({ length: target[extent] }, (_, index) => {
      const position = target.rect[origin] + ((index + 0.5) * target.rect[extent]) / target[extent];
      const fraction = (position - viewport.rect[origin]) / viewport.rect[extent];
      return fraction >= 0 && fraction < 1 ? fraction * viewport[extent] : -1;
    });
  const columns = mapAxis('x', 'width');
  const labels = new Uint8Array(target.width * target.height);
  mapAxis('y', 'height').forEach((row, y) => {
    if (row < 0) return;
    const rowOffset = row * viewport.width;
    for (let x = 0, pixel = y * target.width; x < columns.length; x++, pixel++) {
      const column = columns[x];
      if (column >= 0) labels[pixel] = regionLabels[pixelRegions[rowOffset + column]];
    }
  });
  return labels;
}
