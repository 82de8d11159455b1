import type { Point } from '@/domain/geometry';
import { SIDES, type Analysis } from './analysis';
import { createCueMeter } from './candidateCues';
import { combineCandidates, scoreCues, type CueWeights } from './candidateVote';
import { findConnectedNodes } from './graph';
import { BLANK_CONTRAST, FAINT_CONTRAST, isPlainBackground } from './plainBackground';
import { createSeeds } from './positionPrior';
import { proposeSubjects } from './subjectCandidates';
import { getPixelIndex } from './viewport';

// A part of a subject resembles its surround much more than it resembles the frame, which is
// why the two similarities have opposite signs.
const SUBJECT_WEIGHTS: CueWeights = {
  edgeStrength: 6.5,
  surroundSimilarity: -11,
  frameSimilarity: 5,
  colorCoverage: 7,
  frameContact: -9,
  clearance: 10,
  meanClearance: 10,
};

/** From this score, a candidate is a subject even where it fades into a plain background. */
const CONFIDENT_SCORE = 13;
/** A hole with a smaller share of the subject's regions is an eye, a button or a highlight. */
const MIN_HOLE_SHARE = 0.025;

function fillSmallHoles({ graph, frameRegions }: Analysis, labels: Uint8Array): Uint8Array {
  const unselected = labels.map((label) => label ^ 1);
  const countRegions = (flags: Uint8Array) => flags.reduce((sum, flag) => sum + flag, 0);
  const minRegionCount = MIN_HOLE_SHARE * countRegions(labels);
  const visited = findConnectedNodes(
    graph,
    unselected,
    SIDES.flatMap((side) => frameRegions[side]),
  );
  const filled = labels.slice();
  for (let region = 0; region < labels.length; region++) {
    if (labels[region] || visited[region]) continue;
    const hole = findConnectedNodes(graph, unselected, [region]);
    const target = countRegions(hole) < minRegionCount ? filled : visited;
    for (let other = hole.indexOf(1); other >= 0; other = hole.indexOf(1, other + 1)) {
      target[other] = visited[other] = 1;
    }
  }
  return filled;
}

/** Returns 1 for each region of the subject at `point`, or null where there is none. */
export async function selectSubjectRegions(
  analysis: Analysis,
  point: Point,
): Promise<Uint8Array | null> {
  const seeds = createSeeds(analysis, [getPixelIndex(analysis.viewport, point)]);
  const [pressedRegion] = seeds.regions;
  if (isPlainBackground(analysis, pressedRegion, BLANK_CONTRAST)) return null;
  const candidates = await proposeSubjects(analysis, seeds);
  const cues = candidates.map(createCueMeter(analysis, seeds.distances));
  const scores = cues.map((candidateCues) => scoreCues(candidateCues, SUBJECT_WEIGHTS));
  const isDoubtful = Math.max(...scores) < CONFIDENT_SCORE;
  if (isDoubtful && isPlainBackground(analysis, pressedRegion, FAINT_CONTRAST)) return null;
  return fillSmallHoles(analysis, combineCandidates(candidates, scores));
}
