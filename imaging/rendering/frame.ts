import { PaintStyle, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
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

export interface InstantFrame {
  card: Rect;
  window: Rect;
  captionBox: Rect;
}

export function layOutFrame(subject: Rect): InstantFrame {
  const center = { x: subject.width / 2, y: subject.height / 2, width: 0, height: 0 };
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
