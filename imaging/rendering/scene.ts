import { BlendMode, Skia, type SkImage, type SkPath } from '@shopify/react-native-skia';
import { clampNumber, type Point, type Rect } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { getVisibleText, MAX_SHADOW_OFFSET } from '@/domain/style';
import { isDarkColor } from './colors';
import { createDieCut, getPathBounds, type BorderedShape } from './dieCut';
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

  function getText(style: StickerStyle, frame: InstantFrame | null, fonts: TextFonts | null) {
    const text = getVisibleText(style);
    if (!text) return null;
    if (!fonts) throw new Error(`fonts is required for style.text "${text}".`);
    const request: TextRequest = {
      text,
      fonts,
      color: !frame && isDarkColor(style.outlineColor) ? LIGHT_INK : DARK_INK,
      box: frame?.captionBox ?? layOutLabel(subject.getContour(getScratchSurface()), subject.rect),
      verticalAlignment: frame ? 0.5 : 0,
      maxFontSize: frame ? 0.75 * MAX_FONT_SIZE : MAX_FONT_SIZE,
    };
    return caches.text.getValue([{ ...request, fonts: fonts.families }], () =>
      layOutText(getScratchSurface(), request),
    );
  }

  function blurSilhouette({ frame, outline, textPlate, bodyBounds }: SilhouetteParts) {
    return runWithResources((track) => {
      const colorFilter = track(Skia.ColorFilter.MakeBlend(Skia.Color('black'), BlendMode.SrcIn));
      const paint = createPaint(track, { colorFilter });
      return getScratchSurface().blurShape(bodyBounds, SILHOUETTE_SIGMA, (canvas) => {
        if (frame) return drawCard(canvas, frame, paint);
        drawImageInRect(canvas, cutout, subject.rect, paint);
        [outline, textPlate].forEach((path) => path && canvas.drawPath(path, paint));
      });
    });
  }

  return {
    /** The scene is valid until the next call. `fonts` is required if the style has text. */
    buildScene(style: StickerStyle, fonts: TextFonts | null = null): Scene {
      const frame = style.frame === 'instant' ? layOutFrame(subject.rect) : null;
      const text = getText(style, frame, fonts);
      const shapeKey = [style.outlineWidth, style.frame, style.text, fonts?.families];

      const labelShapes: BorderedShape[] = [];
      if (text && !frame && !text.contour.isEmpty()) {
        const borderWidth = Math.max(style.outlineWidth, LABEL_PLATE_RATIO * text.fontSize);
        labelShapes.push({ contour: text.contour, borderWidth });
      }
      const textPlate =
        labelShapes.length > 0
          ? caches.textPlate.getValue(shapeKey, () =>
              createDieCut(getScratchSurface(), labelShapes),
            )
          : null;
      const outline =
        style.outlineWidth > 0
          ? caches.outline.getValue(shapeKey, () =>
              createDieCut(getScratchSurface(), [
                {
                  contour: subject.getContour(getScratchSurface()),
                  borderWidth: style.outlineWidth,
                },
                ...labelShapes,
              ]),
            )
          : null;

      const labelBounds = labelShapes.map(({ contour }) => getPathBounds(contour));
      const contentBounds = frame?.card ?? uniteRects([subject.rect, ...labelBounds]);
      const borderBounds = [outline, textPlate].flatMap((path) =>
        path ? getPathBounds(path) : [],
      );
      const bodyBounds = uniteRects([contentBounds, ...borderBounds]);

      const hasShadow = style.shadowOpacity > 0;
      const parts = { frame, outline, textPlate, bodyBounds };
      const silhouette =
        hasShadow || style.material !== 'none'
          ? caches.silhouette.getValue(shapeKey, () => blurSilhouette(parts))
          : null;
      const [x, y] = [style.shadowOffset.x, style.shadowOffset.y].map((offset) =>
        clampNumber(offset, -MAX_SHADOW_OFFSET, MAX_SHADOW_OFFSET),
      );
      const shadowBounds = offsetRect(
        inflateRect(bodyBounds, BLUR_EXTENT * SILHOUETTE_SIGMA),
        x,
        y,
      );
      const paintedBounds = hasShadow ? uniteRects([bodyBounds, shadowBounds]) : bodyBounds;

      return {
        ...parts,
        style,
        subject,
        text,
        silhouette,
        shadowOffset: { x, y },
        contentBounds,
        paintedBounds,
      };
    },

    /** Leaves `cutout` to its owner. */
    dispose: (): void => [subject, ...Object.values(caches)].forEach((part) => part.dispose()),
  };
}

type SilhouetteParts = Pick<Scene, 'frame' | 'outline' | 'textPlate' | 'bodyBounds'>;

export type SceneBuilder = ReturnType<typeof createSceneBuilder>;
