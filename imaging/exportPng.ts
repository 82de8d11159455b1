import { FilterMode, type SkImage } from '@shopify/react-native-skia';
import { scaleSize, type Size } from '@/domain/geometry';
import { decodeImage, encodePng, getImageSize, renderImage, resizeImage } from './images';
import { createImageFromPixels, readPixels } from './pixels';
import { createImageShader, createPaint, createRuntimeShader } from './rendering/drawing';
import { runWithResources } from './rendering/resources';

export interface ExportLimits {
  /** The exact length of the longer side. A smaller sticker is enlarged. */
  longerSide: number;
  /** Pads the shorter side with transparent pixels. */
  isSquare: boolean;
  maxBytes: number;
}

/** Distances between the color values that remain, from lossless to coarse. Each keeps white. */
const COLOR_STEPS = [1, 3, 5, 8, 16, 32, 64, 128];

// Fewer distinct values compress better. Alpha has finer steps, so edges and shadows stay smooth.
const QUANTIZE_SHADER = `
uniform shader image;
uniform float4 steps;

half4 main(float2 position) {
  float4 color = image.eval(position);
  float4 straightColor = float4(color.rgb / max(color.a, 0.0001), color.a);
  float4 quantizedColor = min(floor(straightColor * 255.0 / steps + 0.5) * steps / 255.0, 1.0);
  return half4(quantizedColor.rgb * quantizedColor.a, quantizedColor.a);
}`;

/** Centers `image` in a PNG of `size`. */
function encodeQuantizedPng(image: SkImage, size: Size, colorStep: number): Uint8Array {
  return runWithResources((track) => {
    const x = Math.floor((size.width - image.width()) / 2);
    const y = Math.floor((size.height - image.height()) / 2);
    const rect = { ...getImageSize(image), x, y };
    const steps = [colorStep, colorStep, colorStep, Math.ceil(colorStep / 4)];
    const imageShader = createImageShader(track, { image, rect }, FilterMode.Nearest);
    const shader = createRuntimeShader(track, QUANTIZE_SHADER, steps, [imageShader]);
    const paint = createPaint(track, { shader });
    return encodePng(track(renderImage(size, (canvas) => canvas.drawRect(rect, paint))));
  });
}

/** Resizes a sticker, and reduces its color precision only as far as `maxBytes` requires. */
export function exportPng(pngBytes: Uint8Array, limits: ExportLimits): Uint8Array {
  const { longerSide, isSquare, maxBytes } = limits;
  return runWithResources((track) => {
    // A decoded PNG may not be premultiplied, and resampling it would then darken its edges.
    const original = track(createImageFromPixels(readPixels(track(decodeImage(pngBytes)))));
    const image = track(resizeImage(original, scaleSize(getImageSize(original), longerSide)));
    const size = isSquare ? { width: longerSide, height: longerSide } : getImageSize(image);
    for (const colorStep of COLOR_STEPS) {
      const bytes = encodeQuantizedPng(image, size, colorStep);
      if (bytes.length <= maxBytes) return bytes;
    }
    throw new Error(`Cannot encode ${size.width} × ${size.height} pixels in ${maxBytes} bytes.`);
  });
}
