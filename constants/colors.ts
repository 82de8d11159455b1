export const LIGHT_COLORS = {
  background: '#F7F7F7',
  surface: '#FFFFFF',
  /** Tracks, fields and inactive tool buttons on a surface. */
  surfaceMuted: '#EFEFEF',
  border: '#EAEAEA',
  text: '#3C403D',
  textSecondary: '#696969',
  primary: '#5E705A',
  onPrimary: '#FFFFFF',
  primaryTint: '#EFF3EE',
  track: '#758C71',
  trackInactive: '#D4D6D4',
  pro: '#E8A87C',
  onPro: '#3C2415',
  proTint: '#FBEFE6',
  rose: '#C38D9E',
  danger: '#DC3545',
  onDanger: '#FFFFFF',
  /** `danger` reaches 4.5:1 only on white; this also does on the background and its tint. */
  dangerText: '#C42B3A',
  dangerTint: '#FCECEE',
  toast: '#2A2C2B',
  onToast: '#F7F7F7',
  scrim: 'rgba(0, 0, 0, 0.4)',
  checker: '#F0F0F0',
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  background: '#1C1C1C',
  surface: '#2A2C2B',
  surfaceMuted: '#373A38',
  border: '#3C403D',
  text: '#F7F7F7',
  textSecondary: '#A9A9A9',
  primary: '#A2B59F',
  onPrimary: '#1C1C1C',
  primaryTint: '#343C33',
  track: '#758C71',
  trackInactive: '#555956',
  pro: '#E8A87C',
  onPro: '#3C2415',
  proTint: '#41352C',
  rose: '#D9A9B8',
  danger: '#FF8790',
  onDanger: '#1C1C1C',
  dangerText: '#FF8790',
  dangerTint: '#432B2D',
  toast: '#F7F7F7',
  onToast: '#1C1C1C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  checker: '#292B2A',
};

/** Colors that users pick for cameras and outlines. Each key has a name in `common.color`. */
export const SWATCH_COLORS = {
  white: '#FFFFFF',
  cream: '#F5EFE0',
  yellow: '#F2D56B',
  peach: '#E8A87C',
  red: '#D9564A',
  rose: '#D9A3B3',
  blue: '#8FB8DE',
  sage: '#8FA68B',
  forest: '#5E705A',
  charcoal: '#3C403D',
} as const;

export type SwatchName = keyof typeof SWATCH_COLORS;
