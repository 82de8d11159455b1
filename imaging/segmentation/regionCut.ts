import type { Analysis } from './analysis';
import { fitColorModel, getLogLikelihoodRatios } from './colorModel';
import { findConnectedNodes } from './graph';
import { findMinCut, HARD_CONSTRAINT } from './minCut';
import type { RegionGraph } from './regionGraph';

export interface RegionConstraints {
  /** 1 for a region that is selected already: it attracts its neighbors, and is not returned. */
  painted: Uint8Array;
  /** 1 for a region that must not be added. */
  blocked: Uint8Array;
}

interface CutEvidence {
  /** The weight of each region in the color models of the selection and of the rest. */
  insideWeights: Uint8Array | Float32Array;
  outsideWeights: Uint8Array | Float32Array;
  /** The log odds per pixel that each region is selected, before its colors are considered. */
  priors: Float32Array;
}

/** Costs are integers in units of 1 / COST_SCALE. */
const COST_SCALE = 10;
/** The cost per pixel of a boundary that follows no edge. */
const SMOOTHNESS = 16;
/** The share of that cost which remains on the strongest edge. */
const MIN_BOUNDARY_COST = 0.03;

/**
 * Returns a function that selects the regions connected to `seeds` by one round of color modeling
 * and graph cut.
 *
 * Rother, Kolmogorov and Blake, "GrabCut: Interactive Foreground Extraction using Iterated Graph
 * Cuts", SIGGRAPH 2004.
 */
export function createRegionCutter(
  { graph, histograms }: Analysis,
  seeds: readonly number[],
  constraints?: RegionConstraints,
) {
  const { areas, nodeCount } = graph;
  const capacities = getBoundaryCosts(graph);
  const fixedPreferences = new Int32Array(nodeCount).map((_, region) => {
    if (constraints?.painted[region]) return HARD_CONSTRAINT;
    return constraints?.blocked[region] ? -HARD_CONSTRAINT : 0;
  });
  for (const seed of seeds) fixedPreferences[seed] = HARD_CONSTRAINT;

  return function cutRegions({ insideWeights, outsideWeights, priors }: CutEvidence): Uint8Array {
    const ratios = getLogLikelihoodRatios(
      histograms,
      fitColorModel(histograms, insideWeights),
      fitColorModel(histograms, outsideWeights),
    );
    const preferences = fixedPreferences.slice();
    for (let region = 0; region < nodeCount; region++) {
      preferences[region] ||= COST_SCALE * areas[region] * (ratios[region] + priors[region]);
    }
    const labels = findMinCut(graph, preferences, capacities);
    const addedLabels = constraints
      ? labels.map((label, region) => label & ~constraints.painted[region])
      : labels;
    return findConnectedNodes(graph, addedLabels, seeds);
  };
}

function getBoundaryCosts({ edgeCount, edgeLengths, edgeStrengths }: RegionGraph): Int32Array {
  const capacities = new Int32Array(2 * edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const cost = SMOOTHNESS * (MIN_BOUNDARY_COST + Math.exp(-edgeStrengths[edge]));
    capacities[2 * edge] = capacities[2 * edge + 1] = COST_SCALE * edgeLengths[edge] * cost;
  }
  return capacities;
}
