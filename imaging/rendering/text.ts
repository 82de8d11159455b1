import {
  ClipOp,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkPath,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { getPathBounds } from './dieCut';
import { createPaint, drawTransformed } from './drawing';
import { inflateRect } from './rects';
import { runWithResources } from './resources';
import type { ScratchSurface } from './scratchSurface';

/** Text is shaped at this size and then scaled to its box. */
const LAYOUT_FONT_SIZE = 100;
const LINE_HEIGHT = 1.08;
const MAX_LINE_COUNT = 3;
/** A longer word may break across lines. */
const MAX_WORD_WIDTH = 12 * LAYOUT_FONT_SIZE;
/** Another line must enlarge the text by at least this factor. */
const MIN_LINE_GAIN = 1.25;
const CONNECTOR_HEIGHT = 0.45 * LAYOUT_FONT_SIZE;
const CONNECTOR_INSET = 0.25 * LAYOUT_FONT_SIZE;
const UNLIMITED_WIDTH = 100_000;
const GLYPH_TRACE_OPTIONS = { threshold: 0.25, minHoleArea: Infinity };
/** Matches text whose first letter is in the Hebrew or Arabic blocks. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

export interface TextFonts {
  provider: SkTypefaceFontProvider;
  /** In order of preference. On a phone, Skia continues with the system's fonts. */
  families: string[];
}

export interface TextRequest {
  text: string;
  fonts: TextFonts;
  color: string;
  box: Rect;
  /** The position in `box` of text that is shorter than it: 0 is the top and 0.5 the middle. */
  verticalAlignment: number;
  maxFontSize: number;
}

export interface TextBlock {
  /** The outer boundary of the text, emoji included. */
  contour: SkPath;
  fontSize: number;
  draw(canvas: SkCanvas): void;
  dispose(): void;
}

function buildParagraph({ text, fonts, color }: TextRequest): SkParagraph {
  const textDirection = RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const paragraphStyle = { textAlign: TextAlign.Center, textDirection };
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider);
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: fonts.families,
    fontSize: LAYOUT_FONT_SIZE,
    heightMultiplier: LINE_HEIGHT,
  });
  builder.addText(text);
  const paragraph = builder.build();
  // The native builder has no dispose method; it is garbage collected.
  builder.dispose?.();
  return paragraph;
}

/** Lays `paragraph` out with the line count that makes it largest in `box`. */
function breakLines(paragraph: SkParagraph, { box, maxFontSize }: TextRequest): void {
  paragraph.layout(UNLIMITED_WIDTH);
  const lineWidth = paragraph.getLongestLine();
  const wordWidth = Math.min(paragraph.getMinIntrinsicWidth(), MAX_WORD_WIDTH);
  let best = { width: lineWidth + 1, scale: 0 };
  for (let lineCount = 1; lineCount <= MAX_LINE_COUNT; lineCount++) {
    let width = Math.max(wordWidth, lineWidth / lineCount) + 1;
    paragraph.layout(width);
    while (paragraph.getLineMetrics().length > lineCount && width < lineWidth) {
      width += LAYOUT_FONT_SIZE / 2;
      paragraph.layout(width);
    }
    const scale = Math.min(
      maxFontSize / LAYOUT_FONT_SIZE,
      box.width / paragraph.getLongestLine(),
      box.height / paragraph.getHeight(),
    );
    if (scale > best.scale * MIN_LINE_GAIN) best = { width, scale };
  }
  paragraph.layout(best.width);
}

/** Paints bars along and between the lines, so that words and lines share one plate. */
function paintConnectors(canvas: SkCanvas, paragraph: SkParagraph): void {
  const bars = paragraph.getLineMetrics().map(({ left, width, baseline }) => ({
    x: left + CONNECTOR_INSET,
    y: baseline - CONNECTOR_HEIGHT,
    width: Math.max(0, width - 2 * CONNECTOR_INSET),
    height: CONNECTOR_HEIGHT,
  }));
  const bridges = bars.slice(1).map((bar, index) => {
    const barAbove = bars[index];
    const narrowerBar = bar.width < barAbove.width ? bar : barAbove;
    return { ...narrowerBar, y: barAbove.y, height: bar.y - barAbove.y };
  });
  runWithResources((track) => {
    const paint = createPaint(track);
    [...bars, ...bridges].forEach((rect) => canvas.drawRect(rect, paint));
  });
}

/** Fits the text by its painted pixels, because swashes and emoji exceed the font's metrics. */
export function layOutText(scratchSurface: ScratchSurface, request: TextRequest): TextBlock {
  const { box, verticalAlignment, maxFontSize } = request;
  const paragraph = buildParagraph(request);
  breakLines(paragraph, request);
  const layoutRect = { x: 0, y: 0, width: paragraph.getMaxWidth(), height: paragraph.getHeight() };
  const clipRect = inflateRect(layoutRect, 0.6 * LAYOUT_FONT_SIZE);
  const paintGlyphs = (canvas: SkCanvas) => {
    canvas.clipRect(clipRect, ClipOp.Intersect, false);
    paragraph.paint(canvas, 0, 0);
  };

  const layoutContour = scratchSurface.traceShape(clipRect, GLYPH_TRACE_OPTIONS, paintGlyphs);
  const ink = layoutContour.isEmpty() ? clipRect : getPathBounds(layoutContour);
  layoutContour.dispose();
  const scale = Math.min(
    maxFontSize / LAYOUT_FONT_SIZE,
    box.width / ink.width,
    box.height / ink.height,
  );
  const transform = {
    x: box.x + (box.width - ink.width * scale) / 2 - ink.x * scale,
    y: box.y + (box.height - ink.height * scale) * verticalAlignment - ink.y * scale,
    scale,
  };
  const draw = (canvas: SkCanvas) => drawTransformed(canvas, transform, () => paintGlyphs(canvas));
  const contour = scratchSurface.traceShape(box, GLYPH_TRACE_OPTIONS, (canvas) => {
    draw(canvas);
    drawTransformed(canvas, transform, () => paintConnectors(canvas, paragraph));
  });

  return {
    contour,
    fontSize: scale * LAYOUT_FONT_SIZE,
    draw,
    dispose() {
      paragraph.dispose();
      contour.dispose();
    },
  };
}
