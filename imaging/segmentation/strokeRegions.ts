import { SIDES, type Analysis } from './analysis';
import { createCueMeter, type Cues } from './candidateCues';
import { combineCandidates, scoreCues, type CueWeights } from './candidateVote';
import { createSeeds } from './positionPrior';
import { proposeExtensions } from './strokeCandidates';
import {
  readPaintedPixels,
  traceCenterLine,
  type BrushStroke,
  type StrokeRequest,
} from './strokes';

const EXTENSION_WEIGHTS: CueWeights = {
  surroundSimilarity: -10,
  paintedSimilarity: 5,
  clearance: 13,
  meanClearance: 15,
  size: 2.3,
  unpaintedShare: -9,
};

/** No region farther from the stroke changes. The unit is √(photo area). */
const MAX_REACH = 0.4;
/** An Erase stroke corrects a part of the mask, so it never extends to more than this share. */
const MAX_ERASED_SHARE = 0.4;
/** An Erase extension above this share of the photo must have the colors of the background. */
const MAX_UNSUPPORTED_SHARE = 0.025;
/** How much more it may resemble the kept regions around it than the erased ones. */
const SIMILARITY_MARGIN = 0.25;

/** Returns whether erasing a candidate would take away a large part of the subject itself. */
function isErasureExcessive(cues: Cues): boolean {
  const resemblesSubject = cues.surroundSimilarity > cues.paintedSimilarity + SIMILARITY_MARGIN;
  const isLarge = Math.exp(cues.size) > MAX_UNSUPPORTED_SHARE;
  return (isLarge && resemblesSubject) || cues.unpaintedShare > MAX_ERASED_SHARE;
}

function scoreExtension(cues: Cues, mode: BrushStroke['mode']): number {
  if (mode === 'erase' && isErasureExcessive(cues)) return -Infinity;
  return scoreCues(cues, EXTENSION_WEIGHTS);
}

function findPaintedRegions(
  { graph, pixelRegions }: Analysis,
  paintedPixels: Uint8Array,
): Uint8Array {
  const paintedAreas = new Int32Array(graph.nodeCount);
  for (let pixel = 0; pixel < paintedPixels.length; pixel++) {
    paintedAreas[pixelRegions[pixel]] += paintedPixels[pixel];
  }
  return Uint8Array.from(paintedAreas, (area, region) => Number(2 * area > graph.areas[region]));
}

/** Returns 1 for each region that a stroke paints, of those that are not painted already. */
export function selectStrokeRegions(analysis: Analysis, request: StrokeRequest): Uint8Array {
  const { viewport, pixelRegions, frameRegions } = analysis;
  const { mode, points } = request.stroke;
  const paintedPixels = readPaintedPixels(request, viewport);
  const painted = findPaintedRegions(analysis, paintedPixels);
  const seedPixels = traceCenterLine(viewport, points).filter(
    (pixel) => !paintedPixels[pixel] && !painted[pixelRegions[pixel]],
  );
  if (seedPixels.length === 0) return new Uint8Array(painted.length);

  const seeds = createSeeds(analysis, seedPixels);
  const blocked = Uint8Array.from(seeds.distances, (distance) => Number(distance > MAX_REACH));
  for (const earlier of request.earlierStrokes.filter((other) => other.mode !== mode)) {
    for (const pixel of traceCenterLine(viewport, earlier.points)) blocked[pixelRegions[pixel]] = 1;
  }
  const backgroundRegions = mode === 'keep' ? SIDES.flatMap((side) => frameRegions[side]) : [];
  const candidates = proposeExtensions(analysis, seeds, { painted, blocked }, backgroundRegions);
  const cues = candidates.map(createCueMeter(analysis, seeds.distances, painted));
  const scores = cues.map((candidateCues) => scoreExtension(candidateCues, mode));
  return scores.some(Number.isFinite)
    ? combineCandidates(candidates, scores)
    : new Uint8Array(painted.length);
}
