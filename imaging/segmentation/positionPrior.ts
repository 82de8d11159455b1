import type { Analysis } from './analysis';
import { findGeodesics } from './geodesic';

/** Where the user pointed. Distances are in units of √(raster area). */
export interface Seeds {
  regions: number[];
  /** Each region's straight distance to the nearest seed pixel. */
  distances: Float32Array;
}

/** The log odds per unit of each term of a position prior. */
interface PriorWeights {
  geodesic: number;
  radial: number;
}

const MAX_SEED_PIXEL_COUNT = 16;
/** Above 1, one strong edge separates more than many weak ones, such as those of fur. */
const EDGE_EXPONENT = 3;
const STEP_COST = 0.1;
const NEUTRAL_AFFINITY = 0.4;
/** The radial term stops falling at this multiple of the radius. */
const MAX_RADIUS_MULTIPLE = 4;

export function createSeeds(
  { graph, viewport, pixelRegions }: Analysis,
  pixels: readonly number[],
): Seeds {
  const { width, height } = viewport;
  const distances = new Float32Array(graph.nodeCount).fill(Infinity);
  const unit = Math.sqrt(width * height);
  const step = Math.ceil(pixels.length / MAX_SEED_PIXEL_COUNT);
  for (let index = 0; index < pixels.length; index += step) {
    const x = pixels[index] % width;
    const y = (pixels[index] - x) / width;
    for (let region = 0; region < distances.length; region++) {
      const distance = Math.hypot(graph.centerXs[region] - x, graph.centerYs[region] - y) / unit;
      if (distance < distances[region]) distances[region] = distance;
    }
  }
  return { regions: [...new Set(pixels.map((pixel) => pixelRegions[pixel]))], distances };
}

/**
 * `measureAffinities` returns each region's affinity to `seeds` rather than to `outsideRegions`,
 * from 0 to 1, by the edges that lie between them.
 *
 * Price, Morse and Cohen, "Geodesic Graph Cut for Interactive Image Segmentation", CVPR 2010.
 */
export function createAffinityMeter({ graph }: Analysis, seeds: Seeds) {
  const costs = graph.edgeStrengths.map((strength) => strength ** EDGE_EXPONENT + STEP_COST);
  const seedGeodesics = findGeodesics(graph, costs, seeds.regions);
  function measureAffinities(outsideRegions: readonly number[]): Float32Array {
    return findGeodesics(graph, costs, outsideRegions).map((outsideDistance, region) => {
      const insideDistance = seedGeodesics[region];
      return insideDistance === 0 ? 1 : 1 - insideDistance / (insideDistance + outsideDistance);
    });
  }
  return { seedGeodesics, measureAffinities };
}

/** Returns each region's log odds of being in a selection that extends about `radius`. */
export function getPositionPriors(
  { distances }: Seeds,
  affinities: Float32Array,
  radius: number,
  { geodesic, radial }: PriorWeights,
): Float32Array {
  return affinities.map(
    (affinity, region) =>
      geodesic * (affinity - NEUTRAL_AFFINITY) +
      radial * (1 - Math.min(MAX_RADIUS_MULTIPLE, distances[region] / radius)),
  );
}

/** Returns a Gaussian weight per region: 1 at the seeds, and 1/e at `radius`. */
export function getProximities({ distances }: Seeds, radius: number): Float32Array {
  return distances.map((distance) => Math.exp(-(distance * distance) / (radius * radius)));
}
