import type { Analysis } from './analysis';
import {
  createAffinityMeter,
  getPositionPriors,
  getProximities,
  type Seeds,
} from './positionPrior';
import { createRegionCutter, type RegionConstraints } from './regionCut';

/** Offsets the graph cut's preference for short boundaries, in log odds per pixel. */
const GROWTH_BIAS = 0.4;
/** In units of √(photo area). */
const RADII = [0.025, 0.04, 0.07, 0.12, 0.2, 0.35];
const PRIOR_WEIGHTS = { geodesic: 1, radial: 0.6 };
/** The weight in the extension's color model of a nearby region that is already painted. */
const PAINTED_WEIGHT = 0.3;
/** Unpainted regions beyond this multiple of the radius are the sample of what stays as it is. */
const OUTSIDE_RADIUS_MULTIPLE = 2.5;
/** At this distance, a region has half its weight in the color model of what stays. */
const CONTEXT_RADIUS = 0.2;

/**
 * Returns candidate extensions of a stroke, one for each guess at the size of the mistake that
 * it corrects. The color models come from the stroke's vicinity. `backgroundRegions` are
 * unlikely to be a part of the extension.
 *
 * Liu, Sun and Shum, "Paint Selection", SIGGRAPH 2009.
 */
export function proposeExtensions(
  analysis: Analysis,
  seeds: Seeds,
  constraints: RegionConstraints,
  backgroundRegions: readonly number[],
): Uint8Array[] {
  const { painted, blocked } = constraints;
  const { distances } = seeds;
  const cutRegions = createRegionCutter(analysis, seeds.regions, constraints);
  const { measureAffinities } = createAffinityMeter(analysis, seeds);
  const unpaintedRegions = [...painted.keys()].filter((region) => !painted[region]);

  return RADII.map((radius) => {
    const affinities = measureAffinities([
      ...unpaintedRegions.filter(
        (region) => blocked[region] || distances[region] > OUTSIDE_RADIUS_MULTIPLE * radius,
      ),
      ...backgroundRegions.filter((region) => !painted[region] && distances[region] > radius),
    ]);
    const wideProximities = getProximities(seeds, 2 * radius);
    const insideWeights = getProximities(seeds, radius).map((proximity, region) =>
      painted[region] ? PAINTED_WEIGHT * wideProximities[region] : proximity * affinities[region],
    );
    for (const region of seeds.regions) insideWeights[region] = 1;
    return cutRegions({
      priors: getPositionPriors(seeds, affinities, radius, PRIOR_WEIGHTS).map(
        (prior) => prior + GROWTH_BIAS,
      ),
      insideWeights,
      outsideWeights: affinities.map((affinity, region) =>
        painted[region] ? 0 : (1 - affinity) ** 2 / (1 + (distances[region] / CONTEXT_RADIUS) ** 2),
      ),
    });
  });
}
