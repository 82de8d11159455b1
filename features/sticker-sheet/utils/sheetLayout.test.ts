import type { Rect } from '@/domain/geometry';
import { buildCamera, buildSticker, buildStickers } from '@/test/builders';
import { PAPER_NAMES, STICKER_SIZE_NAMES } from '../config/sheetFormats';
import { countPages, layOutPage } from './sheetLayout';

const cameraId = buildCamera().id;
const stickers = buildStickers(61, { cameraId, width: 500, height: 500 });
const formats = PAPER_NAMES.flatMap((paper) =>
  STICKER_SIZE_NAMES.map((stickerSize) => ({ paper, stickerSize })),
);
const TEN_MILLIMETERS = 118;

function isOverlapping(a: Rect, b: Rect) {
  return Math.abs(a.x - b.x) < a.width && Math.abs(a.y - b.y) < a.height;
}

test.each([
  ['a4', 2480, 3508],
  ['letter', 2550, 3300],
] as const)('sizes %s paper at 300 dpi', (paper, width, height) => {
  expect(layOutPage([], { paper, stickerSize: 'medium' }, 0)).toMatchObject({ width, height });
});

test('keeps the aspect ratio and prints the longer side at the chosen size', () => {
  const sticker = buildSticker({ cameraId, width: 100, height: 400 });
  const [{ rect }] = layOutPage([sticker], { paper: 'a4', stickerSize: 'large' }, 0).tiles;
  expect((rect.height / 300) * 25.4).toBeCloseTo(60, 0);
  expect(rect.height / rect.width).toBeCloseTo(4);
});

describe.each(formats)('$stickerSize stickers on $paper', (format) => {
  const pages = Array.from({ length: countPages(stickers.length, format) }, (_, pageIndex) =>
    layOutPage(stickers, format, pageIndex),
  );
  const { width, height, tiles } = pages[0];
  const rects = tiles.map((tile) => tile.rect);

  test('places each sticker once, in order', () => {
    expect(pages.flatMap((page) => page.tiles.map((tile) => tile.sticker))).toEqual(stickers);
  });

  test('keeps a margin of 10 mm', () => {
    const margins = rects.flatMap(({ x, y, ...size }) => [
      x,
      y,
      width - x - size.width,
      height - y - size.height,
    ]);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(TEN_MILLIMETERS);
  });

  test('overlaps no stickers', () => {
    expect(rects.filter((a) => rects.some((b) => a !== b && isOverlapping(a, b)))).toEqual([]);
  });
});
