import type { SwatchName } from '@/constants';
import type { StickerStyle } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';

export interface ShowcaseSlot {
  style: StickerStyle;
  /** The subject's longer side in pixels. Rendering time grows with its square. */
  subjectSide: number;
  /** The size, and the center's offset from the middle, as fractions of the showcase's height. */
  size: number;
  x: number;
  y: number;
  rotationDeg: number;
}

const SHADOWED_STYLE: StickerStyle = { ...DEFAULT_STYLE, shadowOpacity: 0.3 };

/** In rendering order. The first slot is in front. */
export const SHOWCASE_SLOTS: ShowcaseSlot[] = [
  {
    style: { ...SHADOWED_STYLE, filterId: 'vivid', outlineWidth: 20 },
    subjectSide: 384,
    size: 1.08,
    x: 0,
    y: 0,
    rotationDeg: -4,
  },
  {
    style: { ...SHADOWED_STYLE, filterId: 'duotone', frame: 'instant' },
    subjectSide: 256,
    size: 0.8,
    x: -0.64,
    y: 0.04,
    rotationDeg: -12,
  },
  {
    style: { ...SHADOWED_STYLE, filterId: 'comic', outlineWidth: 20, material: 'holo' },
    subjectSide: 256,
    size: 0.76,
    x: 0.66,
    y: 0.08,
    rotationDeg: 12,
  },
];

/** The width that the slots need, divided by the showcase's height. */
export const SHOWCASE_ASPECT_RATIO = 2.2;

/** Dots behind the stickers. `x` and `y` are as in a slot, and `size` is in points. */
export const CONFETTI: { color: SwatchName; x: number; y: number; size: number }[] = [
  { color: 'peach', x: -0.5, y: -0.44, size: 10 },
  { color: 'sage', x: -0.98, y: 0.44, size: 8 },
  { color: 'yellow', x: -0.34, y: 0.5, size: 6 },
  { color: 'rose', x: 0.52, y: -0.42, size: 8 },
  { color: 'blue', x: 0.96, y: -0.3, size: 10 },
  { color: 'peach', x: 0.98, y: 0.46, size: 6 },
];
