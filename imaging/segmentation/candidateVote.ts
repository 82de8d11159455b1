import type { Cues } from './candidateCues';

export type CueWeights = Partial<Cues>;

/** A candidate that scores this much less than the best one has 1/e of its votes. */
const TEMPERATURE = 1;
/** Below one half, because a missing part spoils a sticker more than an extra one does. */
const VOTE_THRESHOLD = 0.4;

export function scoreCues(cues: Cues, weights: CueWeights): number {
  const names = Object.keys(weights) as (keyof Cues)[];
  return names.reduce((score, name) => score + (weights[name] ?? 0) * cues[name], 0);
}

/**
 * Returns the regions on which the best-scoring candidates agree.
 *
 * Carreira and Sminchisescu, "Constrained Parametric Min-Cuts for Automatic Object
 * Segmentation", CVPR 2010.
 */
export function combineCandidates(
  candidates: readonly Uint8Array[],
  scores: readonly number[],
): Uint8Array {
  const bestScore = Math.max(...scores);
  const votes = new Float32Array(candidates[0].length);
  let voteCount = 0;
  candidates.forEach((labels, index) => {
    const weight = Math.exp((scores[index] - bestScore) / TEMPERATURE);
    if (weight < 0.01) return;
    voteCount += weight;
    for (let region = 0; region < labels.length; region++) votes[region] += weight * labels[region];
  });
  return Uint8Array.from(votes, (vote) => Number(vote > VOTE_THRESHOLD * voteCount));
}
