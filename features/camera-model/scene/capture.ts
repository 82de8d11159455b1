import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import { WebGLRenderTarget, type Camera, type Scene, type WebGLRenderer } from 'three';
import type { Size } from '@/domain/geometry';
import { encodePng, renderImage } from '@/imaging/images';
import { BYTES_PER_PIXEL, createImageFromPixels, type Pixels } from '@/imaging/pixels';

/** expo-gl has no multisampled render targets, so edges are smoothed by downscaling. */
const SUPERSAMPLING = 2;

/** Draws `scene` off screen at a multiple of `size`, for `encodeCapture`. */
export function capturePixels(
  renderer: WebGLRenderer,
  scene: Scene,
  camera: Camera,
  size: Size,
): Pixels {
  const [width, height] = [size.width * SUPERSAMPLING, size.height * SUPERSAMPLING];
  const target = new WebGLRenderTarget(width, height);
  const bytes = new Uint8Array(BYTES_PER_PIXEL * width * height);
  try {
    renderer.setRenderTarget(target);
    renderer.render(scene, camera);
    renderer.readRenderTargetPixels(target, 0, 0, width, height, bytes);
  } finally {
    renderer.setRenderTarget(null);
    target.dispose();
  }
  return { width, height, bytes };
}

export function encodeCapture(pixels: Pixels): Uint8Array {
  const size = { width: pixels.width / SUPERSAMPLING, height: pixels.height / SUPERSAMPLING };
  const source = createImageFromPixels(pixels);
  const image = renderImage(size, (canvas) => {
    // GL rows run from the bottom up.
    canvas.translate(0, size.height);
    canvas.scale(1 / SUPERSAMPLING, -1 / SUPERSAMPLING);
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  source.dispose();
  const bytes = encodePng(image);
  image.dispose();
  return bytes;
}
