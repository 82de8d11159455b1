import { limitSize, type Size } from '@/domain/geometry';
import { JPEG_QUALITY, type DecodedPhoto, type PhotoFormat } from '@/services/photos/PhotoService';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

/** Reads only the header, as a phone's picker does. The size is 0 × 0 if there is none. */
export function readImageSize(uri: string): Promise<Size> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.src = uri;
  });
}

async function encodeBitmap(bitmap: ImageBitmap, { width, height }: Size, format: PhotoFormat) {
  const canvas = new OffscreenCanvas(width, height);
  // The option selects a CPU canvas, which is faster to encode than a GPU one.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a ${width} × ${height} canvas.`);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: MIME_TYPES[format], quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function decodeBrowserPhoto(uri: string, maxSide = Infinity): Promise<DecodedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    ...limitSize(bitmap, maxSide),
    encodeImage: (size, format) => encodeBitmap(bitmap, size, format),
    release: () => bitmap.close(),
  };
}
