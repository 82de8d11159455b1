import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { limitSize } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { getImageSize, renderImage, resizeImage } from '../images';
import { fitTransform } from './drawing';
import { drawSticker } from './drawSticker';
import { createSceneBuilder } from './scene';

const PREVIEW_RECT = { x: 0, y: 0, width: 168, height: 168 };

/** Renders small pictures of `cutout` in styles without text, once for each style. */
export function createStylePreviews(cutout: SkImage) {
  const smallCutout = resizeImage(cutout, limitSize(getImageSize(cutout), PREVIEW_RECT.width));
  const sceneBuilder = createSceneBuilder(smallCutout);
  const urisByStyle = new Map<string, string>();

  return {
    getPreviewUri: (style: StickerStyle): string | undefined =>
      urisByStyle.get(JSON.stringify(style)),

    renderPreview(style: StickerStyle): void {
      const scene = sceneBuilder.buildScene(style);
      const viewport = { ...fitTransform(scene.paintedBounds, PREVIEW_RECT), isGpuBacked: false };
      const image = renderImage(PREVIEW_RECT, (canvas) => drawSticker(canvas, scene, viewport));
      const uri = `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
      image.dispose();
      urisByStyle.set(JSON.stringify(style), uri);
    },

    dispose(): void {
      sceneBuilder.dispose();
      smallCutout.dispose();
    },
  };
}

export type StylePreviews = ReturnType<typeof createStylePreviews>;
