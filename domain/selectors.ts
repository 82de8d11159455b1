import type { Camera, Library, Sticker } from './records';

export const NO_STICKERS: readonly Sticker[] = [];

/** Caches `derive` per argument identity. Tables are immutable, so an entry is never stale. */
export function memoizeByIdentity<Input extends object, Output>(derive: (input: Input) => Output) {
  const cache = new WeakMap<Input, Output>();
  return (input: Input): Output => {
    if (!cache.has(input)) cache.set(input, derive(input));
    return cache.get(input) as Output;
  };
}

export function listLiveRecords<Versioned extends { deleted: boolean }>(
  table: ReadonlyMap<string, Versioned>,
): Versioned[] {
  return [...table.values()].filter((record) => !record.deleted);
}

export function findLiveRecord<Versioned extends { deleted: boolean }>(
  table: ReadonlyMap<string, Versioned>,
  id: string,
): Versioned | undefined {
  const record = table.get(id);
  return record?.deleted ? undefined : record;
}

export function requireLiveRecord<Versioned extends { deleted: boolean }>(
  table: ReadonlyMap<string, Versioned>,
  id: string,
): Versioned {
  const record = findLiveRecord(table, id);
  if (!record) throw new Error(`Record ${id} does not exist or is deleted.`);
  return record;
}

/** Ties are broken by ID, so every device shows the same order. */
export function compareNewestFirst(
  a: { id: string; createdAt: number },
  b: { id: string; createdAt: number },
): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

const sortCameras = memoizeByIdentity((table: Library['cameras']) =>
  listLiveRecords(table).sort(
    (a, b) => a.sortIndex - b.sortIndex || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  ),
);

const sortStickers = memoizeByIdentity((table: Library['stickers']) =>
  listLiveRecords(table).sort(compareNewestFirst),
);

const groupStickersByCamera = memoizeByIdentity((table: Library['stickers']) => {
  const groups = new Map<string, Sticker[]>();
  for (const sticker of sortStickers(table)) {
    const group = groups.get(sticker.cameraId);
    if (group) group.push(sticker);
    else groups.set(sticker.cameraId, [sticker]);
  }
  return groups;
});

/** Live cameras in shelf order. */
export function selectCameras(library: Library): readonly Camera[] {
  return sortCameras(library.cameras);
}

/** Live stickers, newest first. */
export function selectStickers(library: Library): readonly Sticker[] {
  return sortStickers(library.stickers);
}

/** Live stickers of one camera, newest first. */
export function selectCameraStickers(library: Library, cameraId: string): readonly Sticker[] {
  return groupStickersByCamera(library.stickers).get(cameraId) ?? NO_STICKERS;
}
