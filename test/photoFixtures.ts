import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@/domain/geometry';
import { decodeImage, encodePng, renderImage } from '@/imaging/images';
import { decodePng, getPixel } from './pngPixels';

export function createPaint(color: string) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function drawImageFile(size: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void) {
  const image = renderImage(size, draw);
  const bytes = image.encodeToBytes(format, 95);
  image.dispose();
  return bytes;
}

/** A blue photo whose top left quarter is red. */
export function buildPhotoFile(size: Size = { width: 120, height: 80 }, format = ImageFormat.JPEG) {
  return drawImageFile(size, format, (canvas) => {
    canvas.clear(Skia.Color('blue'));
    canvas.drawRect(Skia.XYWHRect(0, 0, size.width / 2, size.height / 2), createPaint('red'));
  });
}

/** A transparent square PNG with a disc that is 16 px from each edge, like a sticker's file. */
export function buildDiscFile(side = 128, color = 'red') {
  return drawImageFile({ width: side, height: side }, ImageFormat.PNG, (canvas) =>
    canvas.drawCircle(side / 2, side / 2, side / 2 - 16, createPaint(color)),
  );
}

/** Inserts an EXIF segment that has the orientation tag, followed by `trailingBytes`. */
export function addExif(jpegBytes: Uint8Array, orientation: number, trailingBytes = Buffer.of()) {
  const header = Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1');
  const directory = Buffer.of(0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0);
  const segment = Buffer.concat([Buffer.of(0xff, 0xe1, 0, 0), header, directory, trailingBytes]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return new Uint8Array(Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]));
}

/** Decodes any image file. `getPixel` returns unpremultiplied red, green, blue and alpha. */
export function readImageFile(bytes: Uint8Array) {
  const image = decodeImage(bytes);
  const png = decodePng(encodePng(image));
  image.dispose();
  return {
    size: { width: png.width, height: png.height },
    getPixel: (x: number, y: number) => getPixel(png, x, y),
  };
}
