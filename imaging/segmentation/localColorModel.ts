import type { LabImage } from './colorSpace';
import { createQuantizer } from './palette';

const LOCAL_BIN_COUNT = 64;
/** A window is 3 × 3 cells of this side, in pixels. */
const CELL_SIDE = 20;
/** Every second pixel of every second row trains the models. */
const SAMPLE_STEP = 2;
/** The weight of the whole raster's model in each window's model, in samples. */
const GLOBAL_SAMPLE_COUNT = 60;
/** Bounds the log odds of a color that one label lacks. */
const MIN_PROBABILITY = 0.002;
/** A free pixel's label is uncertain, so it counts less in the models than a fixed pixel's. */
const FREE_WEIGHT = 1;
const FIXED_WEIGHT = 4;

/**
 * Returns the log odds of label 1 at each of `freePixels`, from the colors of each label in a
 * window around the pixel. Colors that overlap across a photo are usually distinct in a window.
 *
 * Bai, Wang, Simons and Sapiro, "Video SnapCut: Robust Video Object Cutout Using Localized
 * Classifiers", SIGGRAPH 2009.
 */
export function getLocalLogOdds(
  { width, height, l, a, b }: LabImage,
  labels: Uint8Array,
  freePixels: readonly number[],
): Float32Array {
  const getBin = createQuantizer([l, a, b], LOCAL_BIN_COUNT);
  const isFree = new Uint8Array(labels.length);
  for (const pixel of freePixels) isFree[pixel] = 1;

  // A ring of empty cells surrounds the grid. Each histogram ends with its sum.
  const columnCount = Math.ceil(width / CELL_SIDE) + 2;
  const cellCount = columnCount * (Math.ceil(height / CELL_SIDE) + 2);
  const stride = LOCAL_BIN_COUNT + 1;
  const getCell = (x: number, y: number) =>
    (((y / CELL_SIDE) | 0) + 1) * columnCount + ((x / CELL_SIDE) | 0) + 1;
  const models = [0, 1].map(() => ({
    cellCounts: new Int32Array(cellCount * stride),
    globalCounts: new Int32Array(stride),
  }));
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      const pixel = y * width + x;
      const { cellCounts, globalCounts } = models[labels[pixel]];
      const weight = isFree[pixel] ? FREE_WEIGHT : FIXED_WEIGHT;
      const bin = getBin(pixel);
      const offset = getCell(x, y) * stride;
      cellCounts[offset + bin] += weight;
      cellCounts[offset + LOCAL_BIN_COUNT] += weight;
      globalCounts[bin] += weight;
      globalCounts[LOCAL_BIN_COUNT] += weight;
    }
  }

  function getLikelihood(label: number, cell: number, bin: number): number {
    const { cellCounts, globalCounts } = models[label];
    let sum = GLOBAL_SAMPLE_COUNT * FIXED_WEIGHT;
    let count = (sum * globalCounts[bin]) / (globalCounts[LOCAL_BIN_COUNT] || 1);
    for (let center = cell - columnCount; center <= cell + columnCount; center += columnCount) {
      for (let neighbor = center - 1; neighbor <= center + 1; neighbor++) {
        count += cellCounts[neighbor * stride + bin];
        sum += cellCounts[neighbor * stride + LOCAL_BIN_COUNT];
      }
    }
    return count / sum + MIN_PROBABILITY;
  }

  const cachedOdds = new Float32Array(cellCount * stride);
  return Float32Array.from(freePixels, (pixel) => {
    const cell = getCell(pixel % width, pixel / width);
    const bin = getBin(pixel);
    cachedOdds[cell * stride + bin] ||= Math.log(
      getLikelihood(1, cell, bin) / getLikelihood(0, cell, bin),
    );
    return cachedOdds[cell * stride + bin];
  });
}
