import type { SwatchName } from '@/constants';

export const COLOR_FIELDS = ['bodyColor', 'accentColor'] as const;

export type ColorField = (typeof COLOR_FIELDS)[number];

export const SWATCH_NAMES: Record<ColorField, SwatchName[]> = {
  bodyColor: ['sage', 'rose', 'peach', 'yellow', 'blue', 'cream', 'charcoal'],
  accentColor: ['peach', 'rose', 'forest', 'red', 'blue', 'white', 'charcoal'],
};
