import {
  BlendMode,
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import { resolveFilterId } from '@/domain/filterTiers';
import type { Rect } from '@/domain/geometry';
import { renderImage } from '../images';
import {
  copyImageToRect,
  createImageShader,
  createPaint,
  drawImageInRect,
  drawTransformed,
  type Transform,
} from './drawing';
import { FILTERS } from './filters';
import { CARD_COLOR, drawCard, drawFrameDetails } from './frame';
import { createFinishShader, createFoilShader } from './materials';
import { inflateRect, offsetRect, roundOutRect, scaleRect } from './rects';
import { runWithResources, type TrackResource } from './resources';
import type { Scene } from './scene';

// The pixels per style unit above which a CPU surface enlarges a runtime shader's result.
const MAX_FILTER_SCALE = 2;
const MAX_MATERIAL_SCALE = 1.25;

/** Maps style units to the canvas's pixels. */
export interface Viewport extends Transform {
  /** False for a CPU surface, where runtime shaders are slow. */
  isGpuBacked: boolean;
}

interface DrawContext {
  canvas: SkCanvas;
  scene: Scene;
  viewport: Viewport;
  track: TrackResource;
}

function getShaderScale({ scale, isGpuBacked }: Viewport, maxScale: number): number {
  return isGpuBacked ? scale : Math.min(scale, maxScale);
}

/** Returns `shader` evaluated within `bounds` at `scale` pixels per style unit. */
function resampleShader(
  { viewport, track }: DrawContext,
  shader: SkShader,
  bounds: Rect,
  scale: number,
) {
  if (scale === viewport.scale) return shader;
  const pixelRect = inflateRect(roundOutRect(scaleRect(bounds, scale)), 2);
  const image = renderImage(pixelRect, (canvas) =>
    drawTransformed(canvas, { x: -pixelRect.x, y: -pixelRect.y, scale }, () =>
      canvas.drawPaint(createPaint(track, { shader, blendMode: BlendMode.Src })),
    ),
  );
  return createImageShader(track, { image: track(image), rect: scaleRect(pixelRect, 1 / scale) });
}

/** The paint of the parts that carry no print: the outline, the text's plate and the card. */
function createBackingPaint({ scene, track }: DrawContext, color: string): SkPaint {
  if (scene.style.material !== 'holo') return createPaint(track, { color });
  const base = track(Skia.Shader.MakeColor(Skia.Color(color)));
  const foil = createFoilShader(track, scene.bodyBounds);
  const shader = track(Skia.Shader.MakeBlend(BlendMode.Modulate, base, foil));
  return createPaint(track, { shader });
}

function drawBacking(context: DrawContext): void {
  const { canvas, scene } = context;
  if (scene.frame) {
    drawCard(canvas, scene.frame, createBackingPaint(context, CARD_COLOR));
    drawFrameDetails(canvas, scene.frame, scene.subject.getColors().hue);
    // The outline of a standing subject must not reach into the caption.
    canvas.clipRect(scene.frame.window, ClipOp.Intersect, true);
  }
  if (scene.outline) {
    canvas.drawPath(scene.outline, createBackingPaint(context, scene.style.outlineColor));
  }
}

function drawSubject(context: DrawContext): void {
  const { canvas, scene, viewport, track } = context;
  const { subject } = scene;
  const filter = FILTERS[resolveFilterId(scene.style.filterId)];
  // Without a canvas transform, a full-size cutout is copied to whole pixels and not resampled.
  const pixelRect = offsetRect(scaleRect(subject.rect, viewport.scale), viewport.x, viewport.y);
  if (filter.kind !== 'shader') {
    const colorFilter =
      filter.kind === 'matrix' ? track(Skia.ColorFilter.MakeMatrix(filter.matrix)) : undefined;
    drawImageInRect(canvas, subject.image, pixelRect, createPaint(track, { colorFilter }));
    return;
  }
  const scale = getShaderScale(viewport, MAX_FILTER_SCALE);
  const colors = subject.createFilterShader(track, filter.source, 1 / scale);
  const shader = resampleShader(context, colors, subject.rect, scale);
  canvas.saveLayer();
  drawImageInRect(canvas, subject.image, pixelRect);
  drawTransformed(canvas, viewport, () => coverRect(context, shader, subject.rect));
  canvas.restore();
}

/** Paints over what is already in `rect`, and leaves its alpha unchanged. */
function coverRect({ canvas, viewport, track }: DrawContext, shader: SkShader, rect: Rect): void {
  const paint = createPaint(track, { shader, blendMode: BlendMode.SrcATop });
  paint.setAntiAlias(false);
  canvas.drawRect(inflateRect(rect, 1 / viewport.scale), paint);
}

function drawText(context: DrawContext): void {
  const { canvas, scene } = context;
  if (scene.textPlate) {
    canvas.drawPath(scene.textPlate, createBackingPaint(context, scene.style.outlineColor));
  }
  scene.text?.draw(canvas);
}

function drawMaterial(context: DrawContext): void {
  const { style, silhouette, bodyBounds } = context.scene;
  if (style.material === 'none' || !silhouette) return;
  const finish = createFinishShader(context.track, style.material, bodyBounds, silhouette);
  const scale = getShaderScale(context.viewport, MAX_MATERIAL_SCALE);
  coverRect(context, resampleShader(context, finish, bodyBounds, scale), bodyBounds);
}

function drawShadow({ canvas, scene }: DrawContext): void {
  const { style, silhouette, shadowOffset, coveredRegion } = scene;
  if (style.shadowOpacity === 0 || !silhouette) return;
  const rect = offsetRect(silhouette.rect, shadowOffset.x, shadowOffset.y);
  if (coveredRegion) canvas.clipPath(coveredRegion, ClipOp.Difference, false);
  copyImageToRect(canvas, silhouette.image, rect, style.shadowOpacity);
}

/** Draws the live preview, the saved PNG and every thumbnail. `canvas` must be transparent. */
export function drawSticker(canvas: SkCanvas, scene: Scene, viewport: Viewport): void {
  runWithResources((track) => {
    const context = { canvas, scene, viewport, track };
    drawTransformed(canvas, viewport, () => drawShadow(context));
    // A material covers everything in its layer, and must not cover the shadow.
    if (scene.style.material === 'none') canvas.save();
    else canvas.saveLayer();
    drawTransformed(canvas, viewport, () => drawBacking(context));
    drawSubject(context);
    drawTransformed(canvas, viewport, () => {
      drawText(context);
      drawMaterial(context);
    });
    canvas.restore();
  });
}
