import { selectCollectionStickers } from '@/domain/collections';
import type { Library, Sticker } from '@/domain/records';
import { findLiveRecord, selectCameraStickers, selectStickers } from '@/domain/selectors';

/** Null shows all stickers. */
export type GridFilter = { kind: 'camera' | 'collection'; id: string } | null;

/** Returns null in place of a filter whose camera or collection was deleted. */
export function resolveFilter(library: Library, filter: GridFilter): GridFilter {
  if (!filter) return null;
  const table = filter.kind === 'camera' ? library.cameras : library.collections;
  return findLiveRecord<{ deleted: boolean }>(table, filter.id) ? filter : null;
}

export function selectFilteredStickers(library: Library, filter: GridFilter): readonly Sticker[] {
  if (!filter) return selectStickers(library);
  return filter.kind === 'camera'
    ? selectCameraStickers(library, filter.id)
    : selectCollectionStickers(library, filter.id);
}
