import type { LabImage } from './colorSpace';
import { createQuantizer } from './palette';
import type { RegionGraph } from './regionGraph';
import type { Superpixels } from './superpixels';

/** A sparse histogram per region, whose entries are at `offsets[region]..offsets[region + 1]`. */
export interface RegionHistograms {
  offsets: Int32Array;
  bins: Int32Array;
  counts: Int32Array;
  /** The histogram of the whole raster. */
  totals: Float32Array;
}

const COLOR_BIN_COUNT = 96;
const CHROMATICITY_BIN_COUNT = 32;
/** The count of a region's chromaticity bin, per pixel. */
const CHROMATICITY_WEIGHT = 0.5;
/** The share of the whole raster's histogram in each model, which bounds the log ratios. */
const PRIOR_SHARE = 0.05;

/** Divides chroma by lightness, so that a surface falls into one bin both lit and shaded. */
function createChromaticityQuantizer({ l, a, b }: RegionGraph['meanColors']) {
  const removeShading = (chroma: number, region: number) => (chroma * 150) / (l[region] + 30);
  const channels = [l.map((value) => value / 5), a.map(removeShading), b.map(removeShading)];
  return createQuantizer(
    channels.map((channel) => Int16Array.from(channel)),
    CHROMATICITY_BIN_COUNT,
  );
}

export function createRegionHistograms(
  { l, a, b }: LabImage,
  { count, indices }: Superpixels,
  { areas, meanColors }: RegionGraph,
): RegionHistograms {
  const getColorBin = createQuantizer([l, a, b], COLOR_BIN_COUNT);
  const getChromaticityBin = createChromaticityQuantizer(meanColors);
  const denseCounts = new Int32Array(count * COLOR_BIN_COUNT);
  const binsByRegion: number[][] = Array.from({ length: count }, () => []);
  for (let pixel = 0; pixel < indices.length; pixel++) {
    const region = indices[pixel];
    const bin = getColorBin(pixel);
    if (denseCounts[region * COLOR_BIN_COUNT + bin]++ === 0) binsByRegion[region].push(bin);
  }
  const offsets = new Int32Array(count + 1);
  const bins: number[] = [];
  const counts: number[] = [];
  binsByRegion.forEach((regionBins, region) => {
    for (const bin of regionBins) counts.push(denseCounts[region * COLOR_BIN_COUNT + bin]);
    counts.push(Math.ceil(areas[region] * CHROMATICITY_WEIGHT));
    offsets[region + 1] = bins.push(...regionBins, COLOR_BIN_COUNT + getChromaticityBin(region));
  });
  const totals = new Float32Array(COLOR_BIN_COUNT + CHROMATICITY_BIN_COUNT);
  bins.forEach((bin, entry) => (totals[bin] += counts[entry]));
  return {
    offsets,
    bins: Int32Array.from(bins),
    counts: Int32Array.from(counts),
    totals: normalizeHistogram(totals),
  };
}

function normalizeHistogram(histogram: Float32Array): Float32Array {
  const sum = histogram.reduce((total, count) => total + count, 0) || 1;
  return histogram.map((count) => count / sum);
}

/** Returns the distribution of colors over the regions, each counted by its weight. */
export function fitColorModel(
  { offsets, bins, counts, totals }: RegionHistograms,
  weights: Uint8Array | Float32Array,
): Float32Array {
  const histogram = new Float32Array(totals.length);
  for (let region = 0; region < weights.length; region++) {
    const weight = weights[region];
    if (weight < 0.001) continue;
    for (let entry = offsets[region], end = offsets[region + 1]; entry < end; entry++) {
      histogram[bins[entry]] += weight * counts[entry];
    }
  }
  return normalizeHistogram(histogram);
}

/**
 * Returns, per region, the mean log likelihood ratio of its pixels under the two models.
 *
 * Boykov and Jolly, "Interactive Graph Cuts for Optimal Boundary and Region Segmentation of
 * Objects in N-D Images", ICCV 2001.
 */
export function getLogLikelihoodRatios(
  { offsets, bins, counts, totals }: RegionHistograms,
  insideModel: Float32Array,
  outsideModel: Float32Array,
): Float32Array {
  // Fixed point keeps the inner loop on integers, which interpreters do not box.
  const binRatios = Int32Array.from(totals, (total, bin) => {
    const prior = PRIOR_SHARE * total + 1e-9;
    return 256 * Math.log((insideModel[bin] + prior) / (outsideModel[bin] + prior));
  });
  const ratios = new Float32Array(offsets.length - 1);
  for (let region = 0; region < ratios.length; region++) {
    let sum = 0;
    let countSum = 0;
    for (let entry = offsets[region], end = offsets[region + 1]; entry < end; entry++) {
      const count = counts[entry];
      sum += binRatios[bins[entry]] * count;
      countSum += count;
    }
    ratios[region] = sum / (256 * countSum);
  }
  return ratios;
}

/** Returns the Bhattacharyya coefficient: 1 for equal models, 0 for disjoint ones. */
export function compareColorModels(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, probability, bin) => sum + Math.sqrt(probability * second[bin]), 0);
}
