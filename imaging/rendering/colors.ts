import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { limitSize } from '@/domain/geometry';
import { getImageSize, resizeImage } from '../images';

/** Rec. 709 weights of red, green and blue. */
export const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

const SAMPLE_SIDE = 48;
/** A flat subject keeps its tones: a narrower range would amplify noise. */
const MIN_LUMA_RANGE = 0.55;

export interface ColorStatistics {
  /** The luma that stylized filters map to black and to white. */
  lumaRange: [number, number];
  /** The hue of the average color, in degrees. */
  hue: number;
}

function getLuma(rgb: ArrayLike<number>): number {
  return LUMA_WEIGHTS.reduce((sum, weight, channel) => sum + weight * rgb[channel], 0);
}

export function isDarkColor(color: string): boolean {
  return getLuma(Skia.Color(color)) < 0.5;
}

function listOpaqueColors(image: SkImage): number[][] {
  const size = limitSize(getImageSize(image), SAMPLE_SIDE);
  const sample = resizeImage(image, size);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = sample.readPixels(0, 0, { ...size, ...format }) ?? [];
  sample.dispose();
  const colors: number[][] = [];
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] < 128) continue;
    colors.push([pixels[offset] / 255, pixels[offset + 1] / 255, pixels[offset + 2] / 255]);
  }
  return colors;
}

export function measureColors(cutout: SkImage): ColorStatistics {
  const colors = listOpaqueColors(cutout);
  const lumas = colors.map(getLuma).sort((first, second) => first - second);
  const darkLuma = lumas[Math.floor(lumas.length * 0.03)] ?? 0;
  const lightLuma = lumas[Math.floor(lumas.length * 0.96)] ?? 1;
  const missingRange = Math.max(0, MIN_LUMA_RANGE - (lightLuma - darkLuma));
  const blackLuma = darkLuma - missingRange * (darkLuma + lightLuma) * 0.5;
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    colors.reduce((sum, color) => sum + color[channel], 0),
  );
  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return {
    lumaRange: [blackLuma, blackLuma + lightLuma - darkLuma + missingRange],
    hue: (hueRadians * 180) / Math.PI,
  };
}
