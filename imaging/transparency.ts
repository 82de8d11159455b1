import { Skia, type SkImage } from '@shopify/react-native-skia';
import { readAlpha } from './alpha';
import { decodeImage, encodePng, getImageSize, renderImage } from './images';
import { createPaint } from './rendering/drawing';
import { runWithResources } from './rendering/resources';

/** A pixel with at least 1/16 alpha becomes opaque. Fainter ones have too few bits of color. */
const ALPHA_GAIN = 16;
// prettier-ignore
const OPAQUE_COLOR_MATRIX = [
  1, 0, 0, 0, 0,
  0, 1, 0, 0, 0,
  0, 0, 1, 0, 0,
  0, 0, 0, ALPHA_GAIN, 0,
];
// prettier-ignore
const WHITE_MASK_MATRIX = [
  0, 0, 0, 0, 1,
  0, 0, 0, 0, 1,
  0, 0, 0, 0, 1,
  0, 0, 0, 1, 0,
];

function encodeFilteredImage(image: SkImage, colorMatrix: number[], background: string) {
  return runWithResources((track) => {
    const colorFilter = track(Skia.ColorFilter.MakeMatrix(colorMatrix));
    const filteredImage = renderImage(getImageSize(image), (canvas) => {
      canvas.clear(Skia.Color(background));
      canvas.drawImage(image, 0, 0, createPaint(track, { colorFilter }));
    });
    return encodePng(track(filteredImage));
  });
}

/** Returns the fraction of the image's area that its alpha leaves uncovered, from 0 to 1. */
export function measureTransparency(pngBytes: Uint8Array): number {
  const image = decodeImage(pngBytes);
  const alpha = readAlpha(image);
  image.dispose();
  return 1 - alpha.reduce((sum, value) => sum + value, 0) / (255 * alpha.length);
}

/**
 * Returns two PNGs: an opaque photo that is white where the image was transparent, and the mask.
 * A half-transparent pixel keeps its own color, so the mask applied to the photo has no rim.
 */
export function splitAlpha(pngBytes: Uint8Array) {
  const image = decodeImage(pngBytes);
  const photoBytes = encodeFilteredImage(image, OPAQUE_COLOR_MATRIX, 'white');
  const maskBytes = encodeFilteredImage(image, WHITE_MASK_MATRIX, 'transparent');
  image.dispose();
  return { photoBytes, maskBytes };
}
