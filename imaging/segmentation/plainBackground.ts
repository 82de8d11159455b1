import { SIDES, type Analysis } from './analysis';
import { findGeodesics } from './geodesic';

/** Contrasts up to these are free to cross: noise and gradients, and also haze and faint marks. */
export const BLANK_CONTRAST = 5;
export const FAINT_CONTRAST = 10;

/** A surface ends where the summed excess contrast reaches this share of the free contrast. */
const EXCESS_SHARE = 0.5;
/** The frame length over √area. A square in a corner of the frame has 2, and one on a side 1. */
const MIN_CONNECTIVITY = 1.4;

/**
 * Returns whether `region` is on a surface, such as sky or a wall, that runs along much of the
 * frame with no contrast above about `freeContrast`.
 *
 * Zhu, Liang, Wei and Sun, "Saliency Optimization from Robust Background Detection", CVPR 2014.
 */
export function isPlainBackground(
  { graph, frameRegions }: Analysis,
  region: number,
  freeContrast: number,
): boolean {
  const costs = graph.edgeContrasts.map((contrast) => Math.max(0, contrast - freeContrast));
  const distances = findGeodesics(graph, costs, [region], EXCESS_SHARE * freeContrast);
  const isOnSurface = (other: number) => distances[other] < Infinity;
  const area = graph.areas.reduce((sum, value, other) => sum + (isOnSurface(other) ? value : 0), 0);
  const frameLength = SIDES.flatMap((side) => frameRegions[side]).filter(isOnSurface).length;
  return frameLength / Math.sqrt(area) > MIN_CONNECTIVITY;
}
