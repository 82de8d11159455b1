import { isCloudError } from '../cloud/CloudStore';
import type { SyncContext, SyncProgress } from './SyncContext';

const MAX_CONCURRENT_REQUESTS = 4;
const STICKERS_PER_CHUNK = 25;

/** After a failure, starts no further task and rejects once the running ones have ended. */
export async function runConcurrently<Item>(
  items: Iterable<Item>,
  runTask: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = [...items];
  const errors: unknown[] = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < queue.length && errors.length === 0) {
      await runTask(queue[nextIndex++]).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  if (errors.length > 0) throw errors[0];
}

export interface StickerTransfer<Item> {
  direction: SyncProgress['direction'];
  transferFiles(item: Item): Promise<void>;
  /** Publishes the records of a chunk, once all its files have been transferred. */
  finishChunk(items: Item[]): Promise<void>;
}

/** Works in chunks, so the stickers of a long sync appear gradually. */
export async function transferStickers<Item>(
  { reportProgress }: SyncContext,
  items: readonly Item[],
  { direction, transferFiles, finishChunk }: StickerTransfer<Item>,
): Promise<void> {
  let completedCount = 0;
  const totalCount = items.length;
  for (let start = 0; start < totalCount; start += STICKERS_PER_CHUNK) {
    const chunk = items.slice(start, start + STICKERS_PER_CHUNK);
    reportProgress({ direction, completedCount, totalCount });
    await runConcurrently(chunk, async (item) => {
      await transferFiles(item);
      reportProgress({ direction, completedCount: ++completedCount, totalCount });
    });
    await finishChunk(chunk);
  }
}

export async function uploadObject(
  { cloudStore, mirror }: SyncContext,
  name: string,
  path: string,
): Promise<void> {
  // The change feed can lag, so the index does not wait for it.
  mirror.index.addObject({ id: await cloudStore.uploadObject(name, path), name });
}

/** Resolves to false if the cloud holds no object for the index key `key`. */
export async function downloadObject(
  { cloudStore, mirror }: SyncContext,
  key: string,
  path: string,
): Promise<boolean> {
  for (const id of mirror.index.findIds(key)) {
    try {
      await cloudStore.downloadObject(id, path);
      return true;
    } catch (error) {
      if (!isCloudError(error, 'notFound')) throw error;
      mirror.index.removeObject(id);
    }
  }
  return false;
}

export function deleteObjects({ cloudStore, mirror }: SyncContext, ids: string[]): Promise<void> {
  return runConcurrently(ids, async (id) => {
    await cloudStore.deleteObject(id);
    mirror.index.removeObject(id);
  });
}
