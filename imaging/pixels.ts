import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/domain/geometry';

export const BYTES_PER_PIXEL = 4;
export const ALPHA_OFFSET = 3;

// The one 8-bit format that both native Skia and CanvasKit can read.
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

/** Premultiplied RGBA bytes, row by row. */
export interface Pixels extends Size {
  bytes: Uint8Array;
}

export function readPixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const bytes = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  if (!bytes) throw new Error(`Cannot read the pixels of a ${size.width} × ${size.height} image.`);
  return { ...size, bytes: bytes as Uint8Array };
}

export function createImageFromPixels({ width, height, bytes }: Pixels): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const info = { width, height, ...PIXEL_FORMAT };
  const image = Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image)
    throw new Error(`Cannot create a ${width} × ${height} image from ${bytes.length} bytes.`);
  return image;
}

/** Adds `padding` transparent pixels on every side. */
export function padPixels({ width, height, bytes }: Pixels, padding: number): Pixels {
  const size = { width: width + 2 * padding, height: height + 2 * padding };
  const paddedBytes = new Uint8Array(size.width * size.height * BYTES_PER_PIXEL);
  const bytesPerRow = width * BYTES_PER_PIXEL;
  for (let y = 0; y < height; y++) {
    const row = bytes.subarray(y * bytesPerRow, (y + 1) * bytesPerRow);
    paddedBytes.set(row, ((y + padding) * size.width + padding) * BYTES_PER_PIXEL);
  }
  return { ...size, bytes: paddedBytes };
}
