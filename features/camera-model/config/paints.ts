import type { CameraAppearance } from '@/domain/cameras';
import type { CameraMaterial } from '@/domain/records';
import { mixColors, parseHexColor } from '../utils/colors';

export type PaintName = 'body' | 'plate' | 'accent' | 'trim' | 'black' | 'glass' | 'flash' | 'lens';

/** Every value is from 0 to 1. */
export interface Finish {
  /** Blurs reflections. */
  roughness: number;
  /** The strength of an uncolored reflective coat. */
  coat: number;
  metalness: number;
  /** Light that scatters inside the material, which makes its shadows pale and saturated. */
  scattering: number;
  /** A pebbled texture. */
  grain: number;
  /** Fine horizontal lines. */
  brushing: number;
}

export type Paint = Finish & { color: string };

const SMOOTH = { roughness: 0, coat: 0, metalness: 0, scattering: 0, grain: 0, brushing: 0 };
const LEATHERETTE = { ...SMOOTH, roughness: 1, coat: 0.1, grain: 1 };
const SATIN = { ...SMOOTH, roughness: 0.7, coat: 0.25 };
const LACQUER = { ...SMOOTH, roughness: 0.02, coat: 1 };
const SATIN_METAL = { ...SMOOTH, roughness: 0.75, metalness: 0.7 };
const BRUSHED_METAL = { ...SMOOTH, roughness: 0.45, coat: 0.15, metalness: 1, brushing: 1 };
const CHROME = { ...SMOOTH, roughness: 0.2, metalness: 1 };
const PLASTIC = { ...SMOOTH, roughness: 0.6, coat: 0.3, scattering: 1 };

const WHITE = '#FFFFFF';
const CHROME_TRIM = { ...CHROME, color: '#D4D5D6' };

/** Returns the color that the body shows: pastel plastic lightens the chosen one. */
export function getBodyTint(bodyColor: string, material: CameraMaterial): string {
  return material === 'pastel' ? mixColors(bodyColor, WHITE, 0.3) : bodyColor;
}

export function getPaints({
  bodyColor,
  accentColor,
  material,
}: CameraAppearance): Record<PaintName, Paint> {
  const color = getBodyTint(bodyColor, material);
  const paintsByMaterial = {
    matte: {
      body: { ...LEATHERETTE, color },
      plate: { ...SATIN_METAL, color: '#E2DCCE' },
      accent: { ...SATIN, color: accentColor },
      trim: CHROME_TRIM,
    },
    gloss: {
      body: { ...LACQUER, color },
      plate: { ...LACQUER, color },
      accent: { ...LACQUER, color: accentColor },
      trim: CHROME_TRIM,
    },
    metal: {
      body: { ...BRUSHED_METAL, color },
      plate: { ...BRUSHED_METAL, color: '#C4C8CD' },
      accent: { ...CHROME, roughness: 0.4, color: accentColor },
      trim: CHROME_TRIM,
    },
    pastel: {
      body: { ...PLASTIC, color },
      plate: { ...PLASTIC, color: mixColors(bodyColor, '#F2EEE7', 0.8) },
      accent: { ...PLASTIC, color: mixColors(accentColor, WHITE, 0.12) },
      trim: { ...PLASTIC, scattering: 0.4, color: '#F2EEE7' },
    },
  };
  return {
    ...paintsByMaterial[material],
    black: { ...SATIN, roughness: 0.45, color: '#1D1E20' },
    glass: { ...LACQUER, metalness: 0.5, color: '#173450' },
    flash: { ...LACQUER, metalness: 0.75, roughness: 0.2, color: '#DDE2E8' },
    lens: { ...LACQUER, color: '#0A0C18' },
  };
}

/** Returns an ink that is legible on a top plate of `plateColor`. */
export function getWordmarkColor(plateColor: string): string {
  const [red, green, blue] = parseHexColor(plateColor);
  return 0.3 * red + 0.6 * green + 0.1 * blue < 0.55 ? '#F2EEE7' : '#45474A';
}
