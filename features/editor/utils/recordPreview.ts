import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Size } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import { fitTransform } from '@/imaging/rendering/drawing';
import { drawSticker } from '@/imaging/rendering/drawSticker';
import { inflateRect, scaleRect } from '@/imaging/rendering/rects';
import type { SceneBuilder } from '@/imaging/rendering/scene';
import type { TextFonts } from '@/imaging/rendering/text';

/** In style units. The widest outline and shadow fit, so a slider does not move the sticker. */
const STYLE_MARGIN = 56;

interface PreviewRequest {
  style: StickerStyle;
  fonts: TextFonts | null;
  size: Size;
  /** Draws the plain cutout at the position that it has in `style`. */
  isComparing: boolean;
}

/** Records drawing commands, which the view replays on the GPU. */
export function recordPreview(
  sceneBuilder: SceneBuilder,
  { style, fonts, size, isComparing }: PreviewRequest,
): SkPicture {
  const styledScene = sceneBuilder.buildScene(style, fonts);
  const pixelRatio = PixelRatio.get();
  const viewRect = { x: 0, y: 0, ...size };
  const transform = fitTransform(
    inflateRect(styledScene.contentBounds, STYLE_MARGIN),
    scaleRect(viewRect, pixelRatio),
  );
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(viewRect);
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  const scene = isComparing ? sceneBuilder.buildScene(DEFAULT_STYLE) : styledScene;
  drawSticker(canvas, scene, { ...transform, isGpuBacked: true });
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
