/** The tier of every filter. imaging/ holds each filter's rendering parameters. */
export const FILTER_TIERS = {
  original: 'free',
  vivid: 'free',
  warm: 'free',
  cool: 'free',
  faded: 'free',
  mono: 'free',
  comic: 'pro',
  halftone: 'pro',
  duotone: 'pro',
  risograph: 'pro',
  pixel: 'pro',
  poster: 'pro',
  sketch: 'pro',
  neon: 'pro',
} as const satisfies Record<string, 'free' | 'pro'>;

export type FilterId = keyof typeof FILTER_TIERS;

export const FILTER_IDS = Object.keys(FILTER_TIERS) as FilterId[];

/** A style that was synced from a newer version can name a filter that this one lacks. */
export function resolveFilterId(filterId: string): FilterId {
  return FILTER_IDS.find((id) => id === filterId) ?? 'original';
}

export function isFreeFilter(filterId: string): boolean {
  return FILTER_TIERS[filterId as FilterId] === 'free';
}
