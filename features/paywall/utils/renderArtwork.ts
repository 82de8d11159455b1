import { Skia, type SkImage } from '@shopify/react-native-skia';
import { SWATCH_COLORS, type SwatchName } from '@/constants';
import { renderImage } from '@/imaging/images';

const GRID_SIZE = 100;

type RoundedRect = [
  color: SwatchName,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
];

/** A camera, from back to front. */
const SHAPES: RoundedRect[] = [
  ['red', 15, 15, 16, 14, 4],
  ['cream', 39, 11, 34, 24, 8],
  ['cream', 4, 22, 92, 40, 14],
  ['sage', 4, 42, 92, 46, 14],
  ['sage', 4, 42, 92, 20, 0],
  ['forest', 4, 41, 92, 3, 0],
  ['blue', 49, 17, 14, 8, 3],
  ['yellow', 78, 28, 11, 8, 3],
  ['white', 29, 31, 52, 52, 26],
  ['peach', 32, 34, 46, 46, 23],
  ['charcoal', 38, 40, 34, 34, 17],
  ['blue', 45, 47, 20, 20, 10],
  ['charcoal', 50, 52, 10, 10, 5],
  ['white', 45, 46, 8, 8, 4],
  ['rose', 12, 52, 9, 9, 4.5],
];

/** Draws the subject that the paywall shows before the user has made a sticker. */
export function renderArtwork(side: number): SkImage {
  return renderImage({ width: side, height: side }, (canvas) => {
    const paint = Skia.Paint();
    canvas.scale(side / GRID_SIZE, side / GRID_SIZE);
    for (const [color, x, y, width, height, radius] of SHAPES) {
      paint.setColor(Skia.Color(SWATCH_COLORS[color]));
      canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(x, y, width, height), radius, radius), paint);
    }
    paint.dispose();
  });
}
