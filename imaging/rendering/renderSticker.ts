import type { SkImage } from '@shopify/react-native-skia';
import { limitSize } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { THUMBNAIL_SIDE, type RenderedSticker } from '@/domain/renderedSticker';
import { normalizeStyle } from '@/domain/style';
import { encodePng, getImageSize, renderImage } from '../images';
import { createImageFromPixels, padPixels, readPixels } from '../pixels';
import { createCutout } from './cutout';
import { copyImageToRect } from './drawing';
import { drawSticker } from './drawSticker';
import { inflateRect, roundOutRect, scaleRect } from './rects';
import { runWithResources } from './resources';
import { createSceneBuilder, type Scene } from './scene';
import type { TextFonts } from './text';

const PADDING_PIXELS = 16;
/** Bounds the memory of a save. Only a frame or text on a large subject reaches it. */
const MAX_PAINTED_SIDE = 2560;
/** Pixels per style unit. A small subject is enlarged so that its text stays sharp. */
const MIN_TEXT_SCALE = 1;

/**
 * Returns the painted bounds of `scene` plus padding, at the subject's own resolution. A plain
 * sticker is the cutout itself, so its pixels are copied.
 */
export function renderScene(scene: Scene): SkImage {
  const { paintedBounds, style, subject, text } = scene;
  if (normalizeStyle(style) === null) {
    return createImageFromPixels(padPixels(readPixels(subject.image), PADDING_PIXELS));
  }
  const scale = Math.min(
    Math.max(subject.pixelsPerUnit, text ? MIN_TEXT_SCALE : 0),
    MAX_PAINTED_SIDE / Math.max(paintedBounds.width, paintedBounds.height),
  );
  const rect = inflateRect(roundOutRect(scaleRect(paintedBounds, scale)), PADDING_PIXELS);
  const viewport = { x: -rect.x, y: -rect.y, scale, isGpuBacked: false };
  return renderImage(rect, (canvas) => drawSticker(canvas, scene, viewport));
}

export function encodeScene(scene: Scene): RenderedSticker {
  return runWithResources((track) => {
    const image = track(renderScene(scene));
    const size = getImageSize(image);
    const thumbnailRect = { x: 0, y: 0, ...limitSize(size, THUMBNAIL_SIDE) };
    const thumbnail = track(
      renderImage(thumbnailRect, (canvas) => copyImageToRect(canvas, image, thumbnailRect)),
    );
    return { ...size, pngBytes: encodePng(image), thumbnailBytes: encodePng(thumbnail) };
  });
}

/** `mask` has the size of `photo`. `fonts` is required if `style` has text. */
export function renderSticker(
  photo: SkImage,
  mask: SkImage,
  style: StickerStyle,
  fonts: TextFonts | null = null,
): RenderedSticker {
  return runWithResources((track) => {
    const sceneBuilder = track(createSceneBuilder(track(createCutout(photo, mask))));
    return encodeScene(sceneBuilder.buildScene(style, fonts));
  });
}
