import { listReferencedPaths } from '@/domain/deletion';
import { countRecords, isNewerRecord } from '@/domain/merge';
import { listStickerPaths } from '@/domain/paths';
import type { Library, RecordChanges, Sticker } from '@/domain/records';
import { selectStickers } from '@/domain/selectors';
import { planPush } from '@/domain/syncPlans';
import { createBatchName, encodeBatch, formatFileName } from './cloudFormat';
import { getBatchPath, SYNC_DIRECTORY } from './cloudMirror';
import type { SyncContext } from './SyncContext';
import { transferStickers, uploadObject } from './transfers';

const OUTGOING_BATCH_PATH = `${SYNC_DIRECTORY}/outgoing.json`;

interface StickerUpload {
  sticker: Sticker;
  paths: string[];
}

export async function uploadBatch(context: SyncContext, records: RecordChanges): Promise<void> {
  if (countRecords(records) === 0) return;
  const { files, mirror } = context;
  const name = createBatchName();
  await files.writeBytes(OUTGOING_BATCH_PATH, encodeBatch(records));
  await uploadObject(context, name, OUTGOING_BATCH_PATH);
  await files.moveFile(OUTGOING_BATCH_PATH, getBatchPath(name));
  mirror.setBatch(name, { state: 'readable', records, invalidCount: 0 });
}

/**
 * Lists the local files that the cloud lacks. Unchanged stickers count too: another device may
 * have removed the files of a version that won afterwards.
 */
async function planUploads({ files, mirror }: SyncContext, library: Library) {
  const uploads: StickerUpload[] = [];
  const plannedPaths = new Set<string>();
  for (const sticker of selectStickers(library)) {
    const paths: string[] = [];
    for (const path of listReferencedPaths(library, [sticker])) {
      if (mirror.index.hasKey(path) || plannedPaths.has(path)) continue;
      const remoteSticker = mirror.getLibrary().stickers.get(sticker.id);
      if (remoteSticker && isNewerRecord(remoteSticker, sticker)) break;
      if (!(await files.hasFile(path))) continue;
      plannedPaths.add(path);
      paths.push(path);
    }
    if (paths.length > 0) uploads.push({ sticker, paths });
  }
  return uploads;
}

async function uploadFiles(context: SyncContext, { sticker, paths }: StickerUpload): Promise<void> {
  for (const path of paths) {
    try {
      await uploadObject(context, formatFileName(path, sticker), path);
    } catch (error) {
      // An edit during the sync removes the previous images. The next sync sends the new ones.
      if (await context.files.hasFile(path)) throw error;
    }
  }
}

/** Uploads the library's newer records, each sticker after its images. */
export async function pushRecords(context: SyncContext): Promise<void> {
  const { local, mirror } = context;
  const library = local.getLibrary();
  const changes = planPush(library, mirror.getLibrary());
  const uploads = await planUploads(context, library);
  const changedStickers = new Set(changes.stickers);
  const uploadingStickers = new Set(uploads.map(({ sticker }) => sticker));
  const isPublishable = (sticker: Sticker) =>
    changedStickers.has(sticker) &&
    (sticker.deleted || listStickerPaths(sticker).every(mirror.index.hasKey));

  const readyStickers = changes.stickers.filter((sticker) => !uploadingStickers.has(sticker));
  await uploadBatch(context, { ...changes, stickers: readyStickers.filter(isPublishable) });
  await transferStickers(context, uploads, {
    direction: 'upload',
    transferFiles: (upload) => uploadFiles(context, upload),
    finishChunk: (chunk) =>
      uploadBatch(context, { stickers: chunk.map(({ sticker }) => sticker).filter(isPublishable) }),
  });
}
