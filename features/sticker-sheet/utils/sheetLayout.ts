import { fitRect, type Rect, type Size } from '@/domain/geometry';
import type { Sticker } from '@/domain/records';
import { PAPER_SIZES, STICKER_SIDES, type SheetFormat } from '../config/sheetFormats';
import { PRINT_DPI } from './pngResolution';

const MILLIMETERS_PER_INCH = 25.4;

function convertToPixels(millimeters: number): number {
  return Math.round((millimeters / MILLIMETERS_PER_INCH) * PRINT_DPI);
}

/** Home printers cannot print up to the edge. */
const MARGIN = convertToPixels(10);
/** Room for scissors between two stickers. */
const GAP = convertToPixels(3);

/** All lengths are in pixels at `PRINT_DPI`. */
export interface SheetPage extends Size {
  tiles: { sticker: Sticker; rect: Rect }[];
}

/** Returns the offsets of as many cells as fit between the margins, centered on the page. */
function listCellOffsets(pageLength: number, cellSide: number): number[] {
  const stride = cellSide + GAP;
  const cellCount = Math.floor((pageLength - 2 * MARGIN + GAP) / stride);
  const firstOffset = Math.round((pageLength - (cellCount * stride - GAP)) / 2);
  return Array.from({ length: cellCount }, (_, index) => firstOffset + index * stride);
}

function createPageGrid({ paper, stickerSize }: SheetFormat): Size & { cells: Rect[] } {
  const width = convertToPixels(PAPER_SIZES[paper].width);
  const height = convertToPixels(PAPER_SIZES[paper].height);
  const side = convertToPixels(STICKER_SIDES[stickerSize]);
  const cells = listCellOffsets(height, side).flatMap((y) =>
    listCellOffsets(width, side).map((x) => ({ x, y, width: side, height: side })),
  );
  return { width, height, cells };
}

export function countPages(stickerCount: number, format: SheetFormat): number {
  return Math.ceil(stickerCount / createPageGrid(format).cells.length);
}

/** Places the stickers of page `pageIndex` row by row, each centered in a square cell. */
export function layOutPage(
  stickers: readonly Sticker[],
  format: SheetFormat,
  pageIndex: number,
): SheetPage {
  const { cells, ...size } = createPageGrid(format);
  const tiles = stickers
    .slice(pageIndex * cells.length, (pageIndex + 1) * cells.length)
    .map((sticker, index) => ({ sticker, rect: fitRect(sticker, cells[index]) }));
  return { ...size, tiles };
}
