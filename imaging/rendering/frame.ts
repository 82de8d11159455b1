import { PaintStyle, type SkCanvas, type SkPaint, type SkPath } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { createLinearGradient, createPaint } from './drawing';
import { inflateRect } from './rects';
import { runWithResources } from './resources';

export const CARD_COLOR = '#FDFCF8';

// In style units, with the proportions of instant film. The window holds the widest outline.
const WINDOW_SIDE = 600;
const CARD_MARGIN = 38;
const CAPTION_HEIGHT = 160;
const CAPTION_PADDING = 22;
const CARD_RADIUS = 12;
const MIN_STANDING_HEIGHT = 320;
const PROBE_DEPTH = 2;

const PROBE_COUNT = 20;
const MIN_FLAT_FRACTION = 0.35;

export interface InstantFrame {
  card: Rect;
  window: Rect;
  captionBox: Rect;
}

/** True for a subject that the photo's lower edge cut off, such as a portrait. */
function hasFlatBottom(contour: SkPath, { width, height }: Rect): boolean {
  const coveredCount = Array.from({ length: PROBE_COUNT }).filter((_, index) =>
    contour.contains((width * (index + 0.5)) / PROBE_COUNT, height - PROBE_DEPTH),
  ).length;
  return coveredCount >= MIN_FLAT_FRACTION * PROBE_COUNT && height >= MIN_STANDING_HEIGHT;
}

/** Centers the subject in the window, or stands it on the window's lower edge if it is cut off. */
export function layOutFrame(contour: SkPath, subject: Rect): InstantFrame {
  const y = hasFlatBottom(contour, subject) ? subject.height - WINDOW_SIDE / 2 : subject.height / 2;
  const center = { x: subject.width / 2, y, width: 0, height: 0 };
  const window = inflateRect(center, WINDOW_SIDE / 2);
  const caption = { ...window, y: window.y + WINDOW_SIDE, height: CAPTION_HEIGHT };
  return {
    card: {
      ...inflateRect(window, CARD_MARGIN),
      height: CARD_MARGIN + WINDOW_SIDE + CAPTION_HEIGHT,
    },
    window,
    captionBox: inflateRect(caption, -CAPTION_PADDING),
  };
}

export function drawCard(canvas: SkCanvas, { card }: InstantFrame, paint: SkPaint): void {
  canvas.drawRRect({ rect: card, rx: CARD_RADIUS, ry: CARD_RADIUS }, paint);
}

/** Fills the window with a pastel opposite `subjectHue`, and marks the edges of the card. */
export function drawFrameDetails(canvas: SkCanvas, frame: InstantFrame, subjectHue: number): void {
  const hue = Math.round(subjectHue + 520) % 360;
  const backdropColors = [`hsl(${hue + 14}, 48%, 70%)`, `hsl(${hue}, 52%, 86%)`];
  runWithResources((track) => {
    const backdrop = createLinearGradient(track, { ...frame.window, width: 0 }, backdropColors);
    canvas.drawRect(frame.window, createPaint(track, { shader: backdrop }));

    const edgePaint = createPaint(track, { color: 'black', opacity: 0.11 });
    edgePaint.setStyle(PaintStyle.Stroke);
    edgePaint.setStrokeWidth(2);
    canvas.drawRect(inflateRect(frame.window, -1), edgePaint);
    drawCard(canvas, { ...frame, card: inflateRect(frame.card, -1) }, edgePaint);
  });
}
