import {
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { StickerStyle } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import { renderImage } from '@/imaging/images';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { createPaint } from './photoFixtures';
import { decodePng } from './pngPixels';
import { createTestFonts } from './testFonts';

export interface TestSubject {
  photo: SkImage;
  mask: SkImage;
}

const fontService = createTestFonts();

/** Returns a square image on which `draw` paints with `color`, blurred by `sigma` pixels. */
export function drawSquareImage(
  side: number,
  draw: (canvas: SkCanvas, paint: SkPaint) => void,
  { color = 'white', background = 'transparent', sigma = 0 } = {},
): SkImage {
  const paint = createPaint(color);
  if (sigma > 0)
    paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null));
  return renderImage({ width: side, height: side }, (canvas) => {
    canvas.clear(Skia.Color(background));
    draw(canvas, paint);
  });
}

export function createFlatImage(side: number, color: string): SkImage {
  return drawSquareImage(side, () => undefined, { background: color });
}

/** A red disc of `diameter` pixels in a photo that is 40 pixels wider. */
export function createDiscSubject(diameter = 128): TestSubject {
  const center = diameter / 2 + 20;
  return {
    photo: createFlatImage(2 * center, 'red'),
    mask: drawSquareImage(2 * center, (canvas, paint) =>
      canvas.drawCircle(center, center, diameter / 2, paint),
    ),
  };
}

/** Lists every pixel with its position and its unpremultiplied channels. */
export function decodePixels(pngBytes: Uint8Array) {
  const { width, height, data } = decodePng(pngBytes);
  const pixels = Array.from({ length: width * height }, (_, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    red: data[4 * index],
    green: data[4 * index + 1],
    blue: data[4 * index + 2],
    alpha: data[4 * index + 3],
  }));
  return {
    width,
    height,
    data,
    pixels,
    getPixel: (x: number, y: number) => pixels[Math.floor(y) * width + Math.floor(x)],
    /** The smallest distance from a pixel that is not transparent to an edge of the image. */
    getMargin: () =>
      pixels.reduce(
        (margin, { x, y, alpha }) =>
          alpha > 0 ? Math.min(margin, x, y, width - 1 - x, height - 1 - y) : margin,
        Infinity,
      ),
  };
}

export async function renderTestSticker(
  { photo, mask }: TestSubject,
  fields: Partial<StickerStyle> = {},
) {
  const style = { ...DEFAULT_STYLE, ...fields };
  return renderSticker(photo, mask, style, await loadTextFonts(fontService, style));
}

export async function renderPixels(subject: TestSubject, fields: Partial<StickerStyle> = {}) {
  return decodePixels((await renderTestSticker(subject, fields)).pngBytes);
}
