export type Rgb = [red: number, green: number, blue: number];

/** Returns the sRGB channels of a `#RRGGBB` color, from 0 to 1. */
export function parseHexColor(hexColor: string): Rgb {
  const value = parseInt(hexColor.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

function formatHexColor(channels: Rgb): string {
  const digits = channels.map((channel) =>
    Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns `baseColor` at `fraction` 0 and `otherColor` at 1. */
export function mixColors(baseColor: string, otherColor: string, fraction: number): string {
  const other = parseHexColor(otherColor);
  const channels = parseHexColor(baseColor).map(
    (base, index) => base + (other[index] - base) * fraction,
  );
  return formatHexColor(channels as Rgb);
}
