import {
  AlphaType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Rect, Size } from '@/domain/geometry';
import { createImageFromPixels, readPixels } from './pixels';

// Every function that returns an SkImage transfers ownership: the caller disposes it.

export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Cannot decode an image from ${bytes.length} bytes.`);
  return image;
}

export function encodePng(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.PNG);
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns a CPU surface, whose snapshot, unlike a GPU one, is valid on every thread. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a ${width} × ${height} surface.`);
  return surface;
}

/** CanvasKit's surfaces are not premultiplied, and resampling such an image darkens its edges. */
export function snapshotSurface(surface: SkSurface, rect?: Rect): SkImage {
  const snapshot = surface.makeImageSnapshot(rect);
  if (snapshot.getImageInfo().alphaType === AlphaType.Premul) return snapshot;
  const pixels = readPixels(snapshot);
  snapshot.dispose();
  return createImageFromPixels(pixels);
}

export function renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(size);
  try {
    draw(surface.getCanvas());
    return snapshotSurface(surface);
  } finally {
    surface.dispose();
  }
}

/** Resamples through mipmaps, so a large reduction does not alias. */
export function resizeImage(image: SkImage, size: Size): SkImage {
  return renderImage(size, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      Skia.XYWHRect(0, 0, size.width, size.height),
      FilterMode.Linear,
      MipmapMode.Linear,
    ),
  );
}
