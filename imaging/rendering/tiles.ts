import type { Rect } from '@/domain/geometry';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, type Pixels } from '../pixels';

const TILES_PER_SIDE = 128;

type TileKind = 'transparent' | 'opaque' | 'edge';

function classifyTile({ width, bytes }: Pixels, tile: Rect): TileKind {
  const bytesPerRow = width * BYTES_PER_PIXEL;
  const firstOffset = tile.y * bytesPerRow + tile.x * BYTES_PER_PIXEL + ALPHA_OFFSET;
  const firstAlpha = bytes[firstOffset];
  if (firstAlpha !== 0 && firstAlpha !== 255) return 'edge';
  const lastOffset = firstOffset + (tile.height - 1) * bytesPerRow;
  for (let rowOffset = firstOffset; rowOffset <= lastOffset; rowOffset += bytesPerRow) {
    const endOffset = rowOffset + tile.width * BYTES_PER_PIXEL;
    for (let offset = rowOffset; offset < endOffset; offset += BYTES_PER_PIXEL) {
      if (bytes[offset] !== firstAlpha) return 'edge';
    }
  }
  return firstAlpha === 0 ? 'transparent' : 'opaque';
}

/** Divides `bounds` by the kind of `mask` in each tile, and merges equal neighbors in a row. */
export function groupTiles(mask: Pixels, bounds: Rect): Record<TileKind, Rect[]> {
  const tileSide = Math.ceil(Math.max(bounds.width, bounds.height) / TILES_PER_SIDE);
  const [right, bottom] = [bounds.x + bounds.width, bounds.y + bounds.height];
  const rectsByKind: Record<TileKind, Rect[]> = { transparent: [], opaque: [], edge: [] };
  for (let y = bounds.y; y < bottom; y += tileSide) {
    const height = Math.min(tileSide, bottom - y);
    let previousKind: TileKind | null = null;
    for (let x = bounds.x; x < right; x += tileSide) {
      const tile = { x, y, width: Math.min(tileSide, right - x), height };
      const kind = classifyTile(mask, tile);
      const rects = rectsByKind[kind];
      if (kind === previousKind) rects[rects.length - 1].width += tile.width;
      else rects.push(tile);
      previousKind = kind;
    }
  }
  return rectsByKind;
}
