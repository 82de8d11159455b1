import { listReferencedPaths } from '@/domain/deletion';
import { countRecords, listRecords, mergeRecords } from '@/domain/merge';
import { listLiveRecords } from '@/domain/selectors';
import { uploadBatch } from './pushRecords';
import type { SyncContext } from './SyncContext';
import { deleteObjects } from './transfers';

export const MAX_BATCH_COUNT = 24;

/**
 * Deletes the files of deleted stickers and of replaced images. A file whose owner is newer than
 * the cloud's record stays, because its batch is still to come.
 */
export async function deleteUnusedFiles(context: SyncContext): Promise<void> {
  const local = context.local.getLibrary();
  const remote = context.mirror.getLibrary();
  const isDeleted = (id: string) =>
    local.stickers.get(id)?.deleted || remote.stickers.get(id)?.deleted;
  const [localPaths, remotePaths] = [local, remote].map((library) =>
    listReferencedPaths(
      library,
      listLiveRecords(library.stickers).filter(({ id }) => !isDeleted(id)),
    ),
  );

  const unusedFiles = context.mirror.index.listObjects().filter(({ key, owner }) => {
    if (!owner || localPaths.has(key) || remotePaths.has(key)) return false;
    const remoteUpdatedAt = remote.stickers.get(owner.stickerId)?.updatedAt ?? -Infinity;
    return isDeleted(owner.stickerId) || owner.updatedAt <= remoteUpdatedAt;
  });
  await deleteObjects(
    context,
    unusedFiles.map(({ id }) => id),
  );
}

/**
 * Replaces many batches with one. A batch that would make up over a third of the result is left
 * out, so a few edits never rewrite the whole library. So is one that was not fully understood.
 */
export async function compactBatches(context: SyncContext): Promise<void> {
  const { mirror } = context;
  const batches = [...mirror.batches]
    .filter(([, { state, invalidCount }]) => state === 'readable' && invalidCount === 0)
    .map(([name, { records }]) => ({ name, records, recordCount: countRecords(records) }))
    .sort((a, b) => b.recordCount - a.recordCount);
  if (batches.length <= MAX_BATCH_COUNT) return;

  let totalRecordCount = batches.reduce((sum, batch) => sum + batch.recordCount, 0);
  while (batches.length > 0 && batches[0].recordCount > totalRecordCount / 3) {
    totalRecordCount -= batches[0].recordCount;
    batches.shift();
  }
  await uploadBatch(context, listRecords(mergeRecords(batches.map(({ records }) => records))));
  await deleteObjects(
    context,
    batches.flatMap(({ name }) => mirror.index.findIds(name)),
  );
  await mirror.pruneBatches();
}
