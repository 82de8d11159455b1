import { isCloudError } from '../cloud/CloudStore';
import { decodeBatch, isBatchName } from './cloudFormat';
import { getBatchPath } from './cloudMirror';
import type { SyncContext } from './SyncContext';
import { downloadObject, runConcurrently } from './transfers';

async function listAllPages({ cloudStore, mirror }: SyncContext): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const page = await cloudStore.listChanges(mirror.getCursor());
    mirror.applyPage(page);
    hasMore = page.hasMore;
  }
}

async function refreshIndex(context: SyncContext): Promise<void> {
  const { cloudStore, mirror } = context;
  try {
    await listAllPages(context);
  } catch (error) {
    // Turning sync on starts without a cursor, and is the request to replace a deleted store.
    const needsStore =
      isCloudError(error, 'storeMissing') ||
      (isCloudError(error, 'storeDeleted') && mirror.getCursor() === null);
    if (!needsStore && !isCloudError(error, 'cursorExpired')) throw error;
    // The checkpoint is rewritten only after a complete listing, so a restart repeats this step.
    mirror.clearIndex();
    if (needsStore) await cloudStore.createStore();
    await listAllPages(context);
  }
  await mirror.saveCheckpoint();
}

/** Resolves to false if a listed batch was gone. */
async function downloadBatches(context: SyncContext): Promise<boolean> {
  const { files, mirror } = context;
  const names = mirror.index
    .listObjects()
    .filter(({ name, owner }) => !owner && isBatchName(name) && !mirror.batches.has(name))
    .map(({ name }) => name);
  await runConcurrently(new Set(names), async (name) => {
    const path = getBatchPath(name);
    if (!(await downloadObject(context, name, path))) return;
    mirror.setBatch(name, decodeBatch(await files.readBytes(path)));
  });
  return names.every((name) => mirror.batches.has(name));
}

/** Brings the mirror up to date with the cloud. */
export async function refreshMirror(context: SyncContext): Promise<void> {
  // A batch is gone when another device has compacted it. The next listing has its replacement.
  do await refreshIndex(context);
  while (!(await downloadBatches(context)));
  await context.mirror.pruneBatches();
}
