import { BlendMode, Skia, type SkImage, type SkPath } from '@shopify/react-native-skia';
import { clampNumber, type Point, type Rect } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { getVisibleText, MAX_SHADOW_OFFSET } from '@/domain/style';
import { isDarkColor } from './colors';
import { createDieCut, getPathBounds } from './dieCut';
import { createPaint, drawImageInRect, type PlacedImage } from './drawing';
import { drawCard, layOutFrame, type InstantFrame } from './frame';
import { layOutLabel } from './label';
import { inflateRect, offsetRect, uniteRects } from './rects';
import { createResourceCache, runWithResources } from './resources';
import { BLUR_EXTENT, createScratchSurface, type ScratchSurface } from './scratchSurface';
import { createSubject, type Subject } from './subject';
import { layOutText, type TextBlock, type TextFonts, type TextRequest } from './text';

// Lengths are in style units.
const SILHOUETTE_SIGMA = 7;
const MAX_FONT_SIZE = 104;
/** The plate that keeps a label legible over the subject, as a fraction of the font size. */
const LABEL_PLATE_RATIO = 0.17;
const DARK_INK = '#26292B';
const LIGHT_INK = '#FFFFFF';

/** Everything that `drawSticker` draws, in style units. The subject's top left is the origin. */
export interface Scene {
  style: StickerStyle;
  subject: Subject;
  frame: InstantFrame | null;
  outline: SkPath | null;
  /** A region that the outline covers completely, so nothing below it needs drawing. */
  coveredRegion: SkPath | null;
  text: TextBlock | null;
  textPlate: SkPath | null;
  /** The blurred shape of the sticker, for its shadow and material. */
  silhouette: PlacedImage | null;
  shadowOffset: Point;
  /** The subject, text and frame, which sliders do not change. */
  contentBounds: Rect;
  /** The sticker without its shadow. */
  bodyBounds: Rect;
  paintedBounds: Rect;
}

/** Builds the scenes of one cutout, and recomputes only the parts that a style change affects. */
export function createSceneBuilder(cutout: SkImage) {
  const subject = createSubject(cutout);
  const caches = {
    scratchSurface: createResourceCache<ScratchSurface>(),
    text: createResourceCache<TextBlock>(),
    textPlate: createResourceCache<SkPath>(),
    outline: createResourceCache<SkPath>(),
    silhouette: createResourceCache<PlacedImage>(),
  };
  const getScratchSurface = () => caches.scratchSurface.getValue([], createScratchSurface);
  const getContour = () => subject.getContour(getScratchSurface());

  function getText(style: StickerStyle, frame: InstantFrame | null, fonts: TextFonts | null) {
    const text = getVisibleText(style);
    if (!text) return null;
    if (!fonts) throw new Error(`fonts is required for style.text "${text}".`);
    const request: TextRequest = {
      text,
      fonts,
      color: !frame && isDarkColor(style.outlineColor) ? LIGHT_INK : DARK_INK,
      box: frame?.captionBox ?? layOutLabel(getContour(), subject.rect),
      verticalAlignment: frame ? 0.5 : 0,
      maxFontSize: frame ? 0.75 * MAX_FONT_SIZE : MAX_FONT_SIZE,
    };
    return caches.text.getValue([{ ...request, fonts: fonts.families }], () =>
      layOutText(getScratchSurface(), request),
    );
  }

  /** `shapeKey` lists the style fields that the paths depend on. */
  function getBorders(outlineWidth: number, label: TextBlock | null, shapeKey: unknown[]) {
    const labelShape = label && {
      contour: label.contour,
      borderWidth: Math.max(outlineWidth, LABEL_PLATE_RATIO * label.fontSize),
    };
    const labelShapes = labelShape ? [labelShape] : [];
    const cutPlate = () => createDieCut(getScratchSurface(), labelShapes);
    const cutOutline = () =>
      createDieCut(getScratchSurface(), [
        { contour: getContour(), borderWidth: outlineWidth },
        ...labelShapes,
      ]);
    return {
      textPlate: label && caches.textPlate.getValue(shapeKey, cutPlate),
      outline: outlineWidth > 0 ? caches.outline.getValue(shapeKey, cutOutline) : null,
    };
  }

  function blurSilhouette(
    frame: InstantFrame | null,
    { outline, textPlate }: Pick<Scene, 'outline' | 'textPlate'>,
    bounds: Rect,
  ) {
    return runWithResources((track) => {
      const colorFilter = track(Skia.ColorFilter.MakeBlend(Skia.Color('black'), BlendMode.SrcIn));
      const paint = createPaint(track, { colorFilter });
      return getScratchSurface().blurShape(bounds, SILHOUETTE_SIGMA, (canvas) => {
        if (frame) return drawCard(canvas, frame, paint);
        if (outline) return canvas.drawPath(outline, paint);
        drawImageInRect(canvas, cutout, subject.rect, paint);
        if (textPlate) canvas.drawPath(textPlate, paint);
      });
    });
  }

  return {
    /** The scene is valid until the next call. `fonts` is required if the style has text. */
    buildScene(style: StickerStyle, fonts: TextFonts | null = null): Scene {
      const frame = style.frame === 'instant' ? layOutFrame(getContour(), subject.rect) : null;
      const text = getText(style, frame, fonts);
      // A label is text on the subject, as opposed to a frame's caption.
      const label = text && !frame && !text.contour.isEmpty() ? text : null;
      const shapeKey = [style.outlineWidth, style.frame, style.text, fonts?.families];
      const { outline, textPlate } = getBorders(style.outlineWidth, label, shapeKey);
      const borders = [outline, textPlate].filter((path) => path !== null);

      const contentBounds = label
        ? uniteRects([subject.rect, getPathBounds(label.contour)])
        : (frame?.card ?? subject.rect);
      const borderBounds = borders.filter((path) => !path.isEmpty()).map(getPathBounds);
      const bodyBounds = uniteRects([contentBounds, ...borderBounds]);

      const hasShadow = style.shadowOpacity > 0;
      const silhouette =
        hasShadow || style.material !== 'none'
          ? caches.silhouette.getValue(shapeKey, () =>
              blurSilhouette(frame, { outline, textPlate }, bodyBounds),
            )
          : null;
      const [x, y] = [style.shadowOffset.x, style.shadowOffset.y].map((offset) =>
        clampNumber(offset, -MAX_SHADOW_OFFSET, MAX_SHADOW_OFFSET),
      );
      const blurBounds = inflateRect(bodyBounds, BLUR_EXTENT * SILHOUETTE_SIGMA);

      return {
        style,
        subject,
        frame,
        outline,
        coveredRegion: outline && !frame ? getContour() : null,
        text,
        textPlate,
        silhouette,
        shadowOffset: { x, y },
        contentBounds,
        bodyBounds,
        paintedBounds: hasShadow
          ? uniteRects([bodyBounds, offsetRect(blurBounds, x, y)])
          : bodyBounds,
      };
    },

    /** Leaves `cutout` to its owner. */
    dispose: (): void => [subject, ...Object.values(caches)].forEach((part) => part.dispose()),
  };
}

export type SceneBuilder = ReturnType<typeof createSceneBuilder>;
