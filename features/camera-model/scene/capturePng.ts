import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { WebGLRenderTarget, type Camera, type Scene, type WebGLRenderer } from 'three';
import type { Size } from '@/domain/geometry';
import { encodePng, renderImage } from '@/imaging/images';
import { PREMULTIPLIED_RGBA } from './decalImages';

/** expo-gl has no multisampled render targets, so edges are smoothed by downscaling. */
const SUPERSAMPLING = 2;

function readScenePixels(
  renderer: WebGLRenderer,
  scene: Scene,
  camera: Camera,
  { width, height }: Size,
) {
  const target = new WebGLRenderTarget(width, height);
  const pixels = new Uint8Array(4 * width * height);
  try {
    renderer.setRenderTarget(target);
    renderer.render(scene, camera);
    renderer.readRenderTargetPixels(target, 0, 0, width, height, pixels);
  } finally {
    renderer.setRenderTarget(null);
    target.dispose();
  }
  return pixels;
}

export function capturePng(
  renderer: WebGLRenderer,
  scene: Scene,
  camera: Camera,
  size: Size,
): Uint8Array {
  const sourceSize = { width: size.width * SUPERSAMPLING, height: size.height * SUPERSAMPLING };
  const data = Skia.Data.fromBytes(readScenePixels(renderer, scene, camera, sourceSize));
  const source = Skia.Image.MakeImage(
    { ...sourceSize, ...PREMULTIPLIED_RGBA },
    data,
    4 * sourceSize.width,
  );
  data.dispose();
  if (!source) throw new Error(`Cannot create a ${sourceSize.width} × ${sourceSize.height} image.`);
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
