import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkColorFilter,
  type SkImage,
  type SkPaint,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { fitRect, type Point, type Rect } from '@/domain/geometry';
import { getImageSize } from '../images';
import { runWithResources, type TrackResource } from './resources';

/** An image and the rectangle that it covers. */
export interface PlacedImage {
  image: SkImage;
  rect: Rect;
  dispose(): void;
}

/** Maps a point to `point × scale + (x, y)`. */
export interface Transform extends Point {
  scale: number;
}

interface PaintOptions {
  color?: string;
  opacity?: number;
  shader?: SkShader;
  colorFilter?: SkColorFilter;
  blendMode?: BlendMode;
}

export function createPaint(track: TrackResource, options: PaintOptions = {}): SkPaint {
  const { color, opacity, shader, colorFilter, blendMode } = options;
  const paint = track(Skia.Paint());
  if (color) paint.setColor(Skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  if (shader) paint.setShader(shader);
  if (colorFilter) paint.setColorFilter(colorFilter);
  if (blendMode !== undefined) paint.setBlendMode(blendMode);
  return paint;
}

export function placeImage(image: SkImage, rect: Rect): PlacedImage {
  return { image, rect, dispose: () => image.dispose() };
}

/** Returns the transform that centers `bounds` in `target`, as large as it fits. */
export function fitTransform(bounds: Rect, target: Rect): Transform {
  const { x, y, width } = fitRect(bounds, target);
  const scale = width / bounds.width;
  return { x: x - bounds.x * scale, y: y - bounds.y * scale, scale };
}

export function drawTransformed(canvas: SkCanvas, transform: Transform, draw: () => void): void {
  canvas.save();
  canvas.translate(transform.x, transform.y);
  canvas.scale(transform.scale, transform.scale);
  draw();
  canvas.restore();
}

export function drawBlurred(canvas: SkCanvas, sigma: number, draw: () => void): void {
  runWithResources((track) => {
    const paint = createPaint(track);
    paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null)));
    canvas.saveLayer(paint);
    draw();
    canvas.restore();
  });
}

/** Resamples through mipmaps, so a large reduction does not alias. */
export function drawImageInRect(
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  paint: SkPaint | null = null,
): void {
  const source = { x: 0, y: 0, ...getImageSize(image) };
  canvas.drawImageRectOptions(image, source, rect, FilterMode.Linear, MipmapMode.Nearest, paint);
}

/** Replaces the pixels in `rect`, which is faster than blending with an empty canvas. */
export function copyImageToRect(canvas: SkCanvas, image: SkImage, rect: Rect, opacity = 1): void {
  runWithResources((track) =>
    drawImageInRect(canvas, image, rect, createPaint(track, { opacity, blendMode: BlendMode.Src })),
  );
}

/** Returns a shader that shows `image` in `rect` and repeats its edge pixels outside it. */
export function createImageShader(
  track: TrackResource,
  { image, rect }: Pick<PlacedImage, 'image' | 'rect'>,
  filterMode = FilterMode.Linear,
): SkShader {
  const matrix = track(Skia.Matrix());
  matrix.translate(rect.x, rect.y);
  matrix.scale(rect.width / image.width(), rect.height / image.height());
  return track(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None, matrix),
  );
}

export function createLinearGradient(
  track: TrackResource,
  { x, y, width, height }: Rect,
  colors: string[],
  tileMode = TileMode.Clamp,
): SkShader {
  const [start, end] = [Skia.Point(x, y), Skia.Point(x + width, y + height)];
  const stops = colors.map((color) => Skia.Color(color));
  return track(Skia.Shader.MakeLinearGradient(start, end, stops, null, tileMode));
}

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** Compiles each SkSL `source` once. `uniforms` and `children` are in declaration order. */
export function createRuntimeShader(
  track: TrackResource,
  source: string,
  uniforms: number[],
  children: SkShader[],
): SkShader {
  const effect = effectsBySource.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`Cannot compile SkSL source: ${source}`);
  effectsBySource.set(source, effect);
  return track(effect.makeShaderWithChildren(uniforms, children));
}
