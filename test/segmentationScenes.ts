import type { Point, Size } from '@/domain/geometry';
import type { Analysis } from '@/imaging/segmentation/analysis';
import { convertToLab } from '@/imaging/segmentation/colorSpace';
import { createSeeds } from '@/imaging/segmentation/positionPrior';
import {
  getPixelIndex,
  getViewportScale,
  type PixelSource,
  type Viewport,
} from '@/imaging/segmentation/viewport';

export type Shape = (x: number, y: number) => boolean;
type GetColor = (x: number, y: number) => number[];

export const RED = [210, 40, 40];
export const YELLOW = [240, 210, 40];
export const BLUE = [90, 150, 220];
export const SCENE_SIZE = { width: 240, height: 150 };
export const SCENE_VIEWPORT: Viewport = { ...SCENE_SIZE, rect: { x: 0, y: 0, ...SCENE_SIZE } };

export function createDisc(center: Point, radius: number): Shape {
  return (x, y) => Math.hypot(x - center.x, y - center.y) < radius;
}

export const DISC_CENTER = { x: 120, y: 75 };
export const DISC = createDisc(DISC_CENTER, 40);

/** Returns `getValue` at the center of each pixel of `viewport`, row by row. */
function sampleViewport<Value>(
  { rect, width, height }: Viewport,
  getValue: (x: number, y: number) => Value,
): Value[] {
  return Array.from({ length: width * height }, (_, pixel) =>
    getValue(
      rect.x + (((pixel % width) + 0.5) * rect.width) / width,
      rect.y + ((Math.floor(pixel / width) + 0.5) * rect.height) / height,
    ),
  );
}

export function createSource(getColor: GetColor, size: Size = SCENE_SIZE): PixelSource {
  function readPixels(viewport: Viewport): Uint8Array {
    const bytes = new Uint8Array(4 * viewport.width * viewport.height).fill(255);
    sampleViewport(viewport, getColor).forEach((color, pixel) => bytes.set(color, 4 * pixel));
    return bytes;
  }
  return { ...size, readPixels };
}

/** A red `shape` on blue. */
export function createScene(shape: Shape = DISC, size?: Size): PixelSource {
  return createSource((x, y) => (shape(x, y) ? RED : BLUE), size);
}

export function createShapeMask(shape: Shape): PixelSource {
  return createSource((x, y) => [0, 0, 0, shape(x, y) ? 255 : 0]);
}

export function readLabImage(source: PixelSource) {
  return convertToLab(source.readPixels(SCENE_VIEWPORT), SCENE_SIZE);
}

export function getPixelLabels(shape: Shape, viewport = SCENE_VIEWPORT): Uint8Array {
  return Uint8Array.from(sampleViewport(viewport, shape), Number);
}

/** Returns 1 for each region whose center is in `shape`. */
export function getRegionLabels({ graph, viewport }: Analysis, shape: Shape): Uint8Array {
  const scale = getViewportScale(viewport);
  return Uint8Array.from(graph.centerXs, (x, region) =>
    Number(shape((x + 0.5) / scale, (graph.centerYs[region] + 0.5) / scale)),
  );
}

export function getRegionAt({ pixelRegions, viewport }: Analysis, point: Point): number {
  return pixelRegions[getPixelIndex(viewport, point)];
}

export function createPointSeeds(analysis: Analysis, point: Point) {
  return createSeeds(analysis, [getPixelIndex(analysis.viewport, point)]);
}

export function countLabels(labels: Uint8Array): number {
  return labels.reduce((sum, label) => sum + label, 0);
}

export function getIou(first: Uint8Array, second: Uint8Array): number {
  const intersection = countLabels(first.map((label, index) => label & second[index]));
  return intersection / (countLabels(first) + countLabels(second) - intersection);
}
