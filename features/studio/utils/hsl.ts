import { Color, SRGBColorSpace, type HSL } from 'three';

/** Returns hue, saturation and lightness, each from 0 to 1. */
export function convertHexToHsl(hexColor: string): HSL {
  return new Color(hexColor).getHSL({ h: 0, s: 0, l: 0 }, SRGBColorSpace);
}

export function convertHslToHex({ h, s, l }: HSL): string {
  return `#${new Color().setHSL(h, s, l, SRGBColorSpace).getHexString().toUpperCase()}`;
}
