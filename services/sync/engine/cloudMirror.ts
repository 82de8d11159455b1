import { z } from 'zod';
import { mergeRecords } from '@/domain/merge';
import type { Library } from '@/domain/records';
import type { FileStorage } from '../../files/FileStorage';
import { parseJson } from '../../keyValue/KeyValueStorage';
import type { CloudChanges } from '../cloud/CloudStore';
import { decodeBatch, type Batch } from './cloudFormat';
import { createObjectIndex } from './objectIndex';

export const SYNC_DIRECTORY = 'sync';
const BATCH_DIRECTORY = `${SYNC_DIRECTORY}/batches`;
const CHECKPOINT_PATH = `${SYNC_DIRECTORY}/checkpoint.json`;
/** An old checkpoint stays valid, because listing from its cursor replays the later changes. */
const CHECKPOINT_INTERVAL = 200;

const checkpointSchema = z.object({
  cursor: z.string(),
  objects: z.array(z.tuple([z.string(), z.string()])),
});

export function getBatchPath(name: string): string {
  return `${BATCH_DIRECTORY}/${name}`;
}

/**
 * The local copy of the cloud's object list and record batches. It is only a cache: a sync
 * rebuilds whatever is missing from it.
 */
export function createCloudMirror(files: FileStorage) {
  const index = createObjectIndex();
  const batches = new Map<string, Batch>();
  let cursor: string | null = null;
  let remoteLibrary: Library | null = null;
  let unsavedChangeCount = Infinity;
  let isLoaded = false;

  function setBatch(name: string, batch: Batch): void {
    batches.set(name, batch);
    remoteLibrary = null;
  }

  async function loadCheckpoint(): Promise<void> {
    if (!(await files.hasFile(CHECKPOINT_PATH))) return;
    const text = new TextDecoder().decode(await files.readBytes(CHECKPOINT_PATH));
    const checkpoint = parseJson(text, checkpointSchema);
    if (!checkpoint) return;
    for (const [id, name] of checkpoint.objects) index.addObject({ id, name });
    cursor = checkpoint.cursor;
    unsavedChangeCount = 0;
  }

  function clearIndex(): void {
    index.clearObjects();
    cursor = null;
    unsavedChangeCount = Infinity;
  }

  return {
    index,
    batches: batches as ReadonlyMap<string, Batch>,
    setBatch,
    clearIndex,
    getCursor: () => cursor,

    /** The winning version of every record in the cloud. */
    getLibrary(): Library {
      remoteLibrary ??= mergeRecords([...batches.values()].map((batch) => batch.records));
      return remoteLibrary;
    },

    async loadMirror(): Promise<void> {
      if (isLoaded) return;
      await loadCheckpoint();
      for (const path of await files.listFiles(BATCH_DIRECTORY)) {
        const batch = decodeBatch(await files.readBytes(path));
        // An unreadable copy may be an interrupted download, so it is fetched again.
        if (batch.state !== 'unreadable') setBatch(path.slice(BATCH_DIRECTORY.length + 1), batch);
      }
      isLoaded = true;
    },

    applyPage(page: CloudChanges): void {
      index.applyPage(page);
      cursor = page.cursor;
      unsavedChangeCount += page.added.length + page.removedIds.length;
    },

    async saveCheckpoint(): Promise<void> {
      if (unsavedChangeCount < CHECKPOINT_INTERVAL) return;
      const objects = index.listObjects().map(({ id, name }) => [id, name]);
      const text = JSON.stringify({ cursor, objects });
      await files.writeBytes(CHECKPOINT_PATH, new TextEncoder().encode(text));
      unsavedChangeCount = 0;
    },

    /** Drops the copies of batches that the index no longer lists. */
    async pruneBatches(): Promise<void> {
      for (const name of [...batches.keys()].filter((name) => !index.hasKey(name))) {
        await files.removeFile(getBatchPath(name));
        batches.delete(name);
        remoteLibrary = null;
      }
    },

    async clearMirror(): Promise<void> {
      clearIndex();
      batches.clear();
      remoteLibrary = null;
      await files.removeDirectory(SYNC_DIRECTORY);
    },
  };
}

export type CloudMirror = ReturnType<typeof createCloudMirror>;
