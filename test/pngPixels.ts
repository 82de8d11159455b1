import { PNG } from 'pngjs';

/** Decodes with pngjs, so that a test does not depend on the decoder of the code under test. */
export function decodePng(bytes: Uint8Array): PNG {
  return PNG.sync.read(Buffer.from(bytes));
}

/** Returns unpremultiplied red, green, blue and alpha, each from 0 to 255. */
export function getPixel({ data, width }: PNG, x: number, y: number): number[] {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(offset, offset + 4)];
}

export function getCornerAlphas(png: PNG): number[] {
  return [0, png.height - 1].flatMap((y) => [0, png.width - 1].map((x) => getPixel(png, x, y)[3]));
}
