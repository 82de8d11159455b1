import type { FilterId } from '@/domain/filterTiers';
import { LUMA_WEIGHTS } from './colors';
import { FILTER_SOURCES } from './filterSources';

export type Filter =
  { kind: 'none' } | { kind: 'matrix'; matrix: number[] } | { kind: 'shader'; source: string };

interface ColorGrade {
  saturation?: number;
  contrast?: number;
  /** Multiplies red, green and blue. */
  gain?: [number, number, number];
  /** Is added to red, green and blue. */
  lift?: [number, number, number];
}

function createGradeFilter(grade: ColorGrade): Filter {
  const { saturation = 1, contrast = 1, gain = [1, 1, 1], lift = [0, 0, 0] } = grade;
  const colorRows = gain.flatMap((channelGain, row) => [
    ...LUMA_WEIGHTS.map(
      (weight, column) =>
        channelGain * contrast * (weight * (1 - saturation) + (row === column ? saturation : 0)),
    ),
    0,
    (channelGain * (1 - contrast)) / 2 + lift[row],
  ]);
  return { kind: 'matrix', matrix: [...colorRows, 0, 0, 0, 1, 0] };
}

export const FILTERS: Record<FilterId, Filter> = {
  original: { kind: 'none' },
  vivid: createGradeFilter({ saturation: 1.4, contrast: 1.12, lift: [0.03, 0.03, 0.03] }),
  warm: createGradeFilter({ saturation: 1.08, gain: [1.08, 1.01, 0.84], lift: [0.05, 0.02, 0] }),
  cool: createGradeFilter({ saturation: 0.94, gain: [0.88, 1, 1.08], lift: [0, 0.02, 0.07] }),
  faded: createGradeFilter({ saturation: 0.68, contrast: 0.8, lift: [0.09, 0.07, 0.055] }),
  mono: createGradeFilter({ saturation: 0, contrast: 1.2, lift: [0.04, 0.04, 0.04] }),
  comic: { kind: 'shader', source: FILTER_SOURCES.comic },
  halftone: { kind: 'shader', source: FILTER_SOURCES.halftone },
  duotone: { kind: 'shader', source: FILTER_SOURCES.duotone },
  risograph: { kind: 'shader', source: FILTER_SOURCES.risograph },
  pixel: { kind: 'shader', source: FILTER_SOURCES.pixel },
  poster: { kind: 'shader', source: FILTER_SOURCES.poster },
  sketch: { kind: 'shader', source: FILTER_SOURCES.sketch },
  neon: { kind: 'shader', source: FILTER_SOURCES.neon },
};
