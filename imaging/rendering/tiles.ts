import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { readAlpha } from '../alpha';

const PIXELS_PER_WORD = 4;
const OPAQUE_WORD = 0xffffffff;
const TILES_PER_SIDE = 128;

type TileKind = 'transparent' | 'opaque' | 'edge';

/**
 * Divides `bounds` into the rectangles where `mask` is opaque and those where it has an edge, so
 * that a slow shader runs on the edges only. Compares four pixels at a time.
 */
export function listTiles(mask: SkImage, bounds: Rect): { opaqueRects: Rect[]; edgeRects: Rect[] } {
  const wordsPerTile = Math.ceil(
    Math.max(bounds.width, bounds.height) / TILES_PER_SIDE / PIXELS_PER_WORD,
  );
  const tileSide = wordsPerTile * PIXELS_PER_WORD;
  const columnCount = Math.ceil(bounds.width / tileSide);
  const rowCount = Math.ceil(bounds.height / tileSide);
  const alpha = readAlpha(mask, {
    ...bounds,
    width: columnCount * tileSide,
    height: rowCount * tileSide,
  });
  const words = new Uint32Array(alpha.buffer, alpha.byteOffset, alpha.length / PIXELS_PER_WORD);
  const wordsPerRow = columnCount * wordsPerTile;

  function classifyTile(column: number, row: number): TileKind {
    const firstIndex = row * tileSide * wordsPerRow + column * wordsPerTile;
    const firstWord = words[firstIndex];
    if (firstWord !== 0 && firstWord !== OPAQUE_WORD) return 'edge';
    const endIndex = firstIndex + tileSide * wordsPerRow;
    for (let rowIndex = firstIndex; rowIndex < endIndex; rowIndex += wordsPerRow) {
      for (let index = rowIndex; index < rowIndex + wordsPerTile; index++) {
        if (words[index] !== firstWord) return 'edge';
      }
    }
    return firstWord === 0 ? 'transparent' : 'opaque';
  }

  const rectsByKind: Record<TileKind, Rect[]> = { transparent: [], opaque: [], edge: [] };
  for (let row = 0; row < rowCount; row++) {
    let previousKind: TileKind | null = null;
    for (let column = 0; column < columnCount; column++) {
      const kind = classifyTile(column, row);
      const rects = rectsByKind[kind];
      if (kind === previousKind) {
        rects[rects.length - 1].width += tileSide;
      } else {
        const [x, y] = [bounds.x + column * tileSide, bounds.y + row * tileSide];
        rects.push({ x, y, width: tileSide, height: tileSide });
      }
      previousKind = kind;
    }
  }
  return { opaqueRects: rectsByKind.opaque, edgeRects: rectsByKind.edge };
}
