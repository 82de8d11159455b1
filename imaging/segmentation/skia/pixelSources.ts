import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { getImageSize, renderImage } from '../../images';
import { readPixels } from '../../pixels';
import type { PixelSource, Viewport } from '../viewport';

/** What transparent parts of a photo look like to the stages: a color that few subjects have. */
export const BACKDROP_RGB = [1, 0, 1];

const BACKDROP_COLOR = Float32Array.of(...BACKDROP_RGB, 1);

function renderViewport(viewport: Viewport, image: SkImage | null, isPhoto: boolean): SkImage {
  const { rect, width, height } = viewport;
  return renderImage(viewport, (canvas) => {
    canvas.clear(isPhoto ? BACKDROP_COLOR : Skia.Color('transparent'));
    canvas.scale(width / rect.width, height / rect.height);
    // A mask is read once or twice, which does not repay building its mipmaps.
    const mipmapMode = isPhoto ? MipmapMode.Nearest : MipmapMode.None;
    if (image) canvas.drawImageOptions(image, -rect.x, -rect.y, FilterMode.Linear, mipmapMode);
  });
}

function consumeImage(image: SkImage): Uint8Array {
  const { bytes } = readPixels(image);
  image.dispose();
  return bytes;
}

/** Returns an opaque image. */
export function renderPhotoViewport(photo: SkImage, viewport: Viewport): SkImage {
  return renderViewport(viewport, photo, true);
}

export function createPhotoSource(photo: SkImage): PixelSource {
  return {
    ...getImageSize(photo),
    readPixels: (viewport) => consumeImage(renderPhotoViewport(photo, viewport)),
  };
}

/** A null `mask` is empty. */
export function createMaskSource(mask: SkImage | null): Pick<PixelSource, 'readPixels'> {
  return { readPixels: (viewport) => consumeImage(renderViewport(viewport, mask, false)) };
}
