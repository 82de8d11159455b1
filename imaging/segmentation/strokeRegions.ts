import { SIDES, type Analysis } from './analysis';
import { createCueMeter } from './candidateCues';
import { combineCandidates, scoreCues, type CueWeights } from './candidateVote';
import { createSeeds } from './positionPrior';
import { proposeExtensions } from './strokeCandidates';
import { readPaintedPixels, traceCenterLine, type StrokeRequest } from './strokes';

const KEEP_WEIGHTS: CueWeights = {
  gapLength: -5,
  surroundSimilarity: -11,
  frameContact: -3,
  clearance: 25,
  paintedSimilarity: 9,
};
const ERASE_WEIGHTS: CueWeights = {
  surroundSimilarity: -7,
  clearance: 15,
  clearance2: 14,
  size: 3,
  unpaintedShare: -14,
};

/** No region farther from the stroke changes. The unit is √(photo area). */
const MAX_REACH = 0.45;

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
  const weights = mode === 'keep' ? KEEP_WEIGHTS : ERASE_WEIGHTS;
  return combineCandidates(
    candidates,
    cues.map((candidateCues) => scoreCues(candidateCues, weights)),
  );
}
