import type { Analysis } from './analysis';
import { compareColorModels, fitColorModel } from './colorModel';
import type { RegionGraph } from './regionGraph';

/** Measures of how much a set of regions looks like a whole object, or a whole mistake. */
export interface Cues {
  /** The logarithm of the mean edge strength along the open boundary. */
  edgeStrength: number;
  /** The color similarity, from 0 to 1, to the adjacent unpainted regions. */
  surroundSimilarity: number;
  /** The color similarity to the adjacent regions that are already painted. */
  paintedSimilarity: number;
  /** The color similarity to the top, left and right of the frame. */
  frameSimilarity: number;
  /** The share of the photo's pixels with the candidate's colors that are inside it. */
  colorCoverage: number;
  /** The length along the top, left and right of the frame, over √area. */
  frameContact: number;
  /** The distance from the press or stroke to the nearest boundary, over √area. */
  clearance: number;
  /** The same as a mean over the boundary, in which its nearest parts count most. */
  meanClearance: number;
  /** The logarithm of the share of the photo's area. */
  size: number;
  /** The share of the unpainted area. */
  unpaintedShare: number;
}

/** A press this deep inside is as good as one at the center. */
const MAX_CLEARANCE = 0.4;
/** The exponent of the power mean in `meanClearance`, and the offset that keeps it finite. */
const CLEARANCE_EXPONENT = -4;
const MIN_DISTANCE = 0.01;

function measureBoundary(
  graph: RegionGraph,
  candidate: Uint8Array,
  painted: Uint8Array,
  seedDistances: Float32Array,
) {
  const { nodeCount, firstArcs, nextArcs, arcTargets, edgeLengths, edgeStrengths } = graph;
  const unpaintedNeighbors = new Uint8Array(nodeCount);
  const paintedNeighbors = new Uint8Array(nodeCount);
  // Starting at 1 keeps the ratios finite for a candidate that has no open boundary.
  let [length, openLength, strengthSum] = [1, 1, 1];
  let [area, clearance, powerSum] = [0, Infinity, 0];
  for (let region = 0; region < nodeCount; region++) {
    if (!candidate[region]) continue;
    area += graph.areas[region];
    for (let arc = firstArcs[region]; arc >= 0; arc = nextArcs[arc]) {
      const neighbor = arcTargets[arc];
      if (candidate[neighbor]) continue;
      const edge = arc >> 1;
      const distance = (seedDistances[region] + seedDistances[neighbor]) / 2;
      clearance = Math.min(clearance, distance);
      length += edgeLengths[edge];
      powerSum += edgeLengths[edge] * (distance + MIN_DISTANCE) ** CLEARANCE_EXPONENT;
      if (painted[neighbor]) {
        paintedNeighbors[neighbor] = 1;
        continue;
      }
      unpaintedNeighbors[neighbor] = 1;
      openLength += edgeLengths[edge];
      strengthSum += edgeLengths[edge] * edgeStrengths[edge];
    }
  }
  const meanStrength = strengthSum / openLength;
  const meanDistance = (powerSum / length) ** (1 / CLEARANCE_EXPONENT);
  return {
    area,
    meanStrength,
    clearance,
    meanDistance,
    unpaintedNeighbors,
    paintedNeighbors,
  };
}

/**
 * Returns a function that measures a candidate. `painted` flags the regions that are selected
 * already; the boundary with any other region is the open boundary.
 *
 * Alexe, Deselaers and Ferrari, "What is an Object?", CVPR 2010.
 */
export function createCueMeter(
  { graph, histograms, frameRegions, viewport }: Analysis,
  seedDistances: Float32Array,
  painted: Uint8Array = new Uint8Array(graph.nodeCount),
) {
  // Subjects often stand on the bottom of the frame, so that side is no evidence.
  const frame = [...frameRegions.top, ...frameRegions.left, ...frameRegions.right];
  const frameFlags = new Uint8Array(graph.nodeCount);
  for (const region of frame) frameFlags[region] = 1;
  const frameModel = fitColorModel(histograms, frameFlags);
  const unpaintedArea = graph.areas.reduce(
    (sum, area, region) => sum + (painted[region] ? 0 : area),
    0,
  );

  return function measureCues(candidate: Uint8Array): Cues {
    const boundary = measureBoundary(graph, candidate, painted, seedDistances);
    const share = boundary.area / (viewport.width * viewport.height);
    const model = fitColorModel(histograms, candidate);
    const getSimilarity = (flags: Uint8Array) =>
      compareColorModels(model, fitColorModel(histograms, flags));
    return {
      edgeStrength: Math.log(boundary.meanStrength + 0.1),
      surroundSimilarity: getSimilarity(boundary.unpaintedNeighbors),
      paintedSimilarity: getSimilarity(boundary.paintedNeighbors),
      frameSimilarity: compareColorModels(model, frameModel),
      colorCoverage: model.reduce(
        (sum, value, bin) => sum + (value && (share * value ** 2) / histograms.totals[bin]),
        0,
      ),
      frameContact:
        frame.reduce((sum, region) => sum + candidate[region], 0) / Math.sqrt(boundary.area),
      clearance: Math.min(MAX_CLEARANCE, boundary.clearance / Math.sqrt(share)),
      meanClearance: Math.min(1, boundary.meanDistance / Math.sqrt(share)),
      size: Math.log(share),
      unpaintedShare: boundary.area / unpaintedArea,
    };
  };
}
