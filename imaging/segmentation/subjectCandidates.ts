import { yieldToEventLoop } from '../scheduling';
import { SIDES, type Analysis, type Side } from './analysis';
import {
  createAffinityMeter,
  getPositionPriors,
  getProximities,
  type Seeds,
} from './positionPrior';
import { createRegionCutter } from './regionCut';

const PRIOR_WEIGHTS = { geodesic: 2, radial: 0.5 };
/** The weight in the background's color model of a region that is not on the frame. */
const INTERIOR_WEIGHT = 0.3;
/** The second cut trusts the colors that the first one found more than it trusts position. */
const SECOND_CUT_PRIOR_SHARE = 0.3;

/** Returns the top, left or right side: the one that a subject at the seeds most likely touches. */
function findNearestSide({ frameRegions }: Analysis, seedGeodesics: Float32Array): Side {
  const getNearness = (side: Side) =>
    frameRegions[side].reduce((sum, region) => sum + (seedGeodesics[region] + 1) ** -2, 0) /
    frameRegions[side].length;
  const sides: Side[] = ['top', 'left', 'right'];
  return sides.reduce((nearest, side) =>
    getNearness(side) > getNearness(nearest) ? side : nearest,
  );
}

/**
 * Returns candidate subjects around `seeds`, one pair for each guess at the subject's radius and
 * at the sides of the frame that it touches. The other sides are the sample of the background.
 *
 * Wei, Wen, Zhu and Sun, "Geodesic Saliency Using Background Priors", ECCV 2012.
 */
export async function proposeSubjects(analysis: Analysis, seeds: Seeds): Promise<Uint8Array[]> {
  const cutRegions = createRegionCutter(analysis, seeds.regions);
  const { seedGeodesics, measureAffinities } = createAffinityMeter(analysis, seeds);
  const hypotheses: { touchedSides: Side[]; radii: number[] }[] = [
    { touchedSides: [], radii: [0.06, 0.14, 0.3] },
    { touchedSides: ['bottom'], radii: [0.1, 0.2, 0.45] },
    { touchedSides: ['bottom', findNearestSide(analysis, seedGeodesics)], radii: [0.3, 0.7] },
  ];
  const candidates: Uint8Array[] = [];
  for (const { touchedSides, radii } of hypotheses) {
    const backgroundSides = SIDES.filter((side) => !touchedSides.includes(side));
    const affinities = measureAffinities(
      backgroundSides.flatMap((side) => analysis.frameRegions[side]),
    );
    for (const radius of radii) {
      const priors = getPositionPriors(seeds, affinities, radius, PRIOR_WEIGHTS);
      const firstLabels = cutRegions({
        priors,
        insideWeights: getProximities(seeds, radius).map(
          (proximity, region) => proximity * affinities[region],
        ),
        outsideWeights: getProximities(seeds, 2 * radius).map((proximity, region) => {
          const affinity = affinities[region];
          return affinity === 0 ? 1 : INTERIOR_WEIGHT * (1 - affinity) ** 2 * (1 - proximity);
        }),
      });
      const secondLabels = cutRegions({
        priors: priors.map((prior) => SECOND_CUT_PRIOR_SHARE * prior),
        insideWeights: firstLabels,
        outsideWeights: firstLabels.map((label) => label ^ 1),
      });
      candidates.push(firstLabels, secondLabels);
    }
    await yieldToEventLoop();
  }
  return candidates;
}
