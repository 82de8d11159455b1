import { reviseRecord, type LibraryTransaction } from '@/domain/changes';
import { listReferencedPaths } from '@/domain/deletion';
import { countRecords, filterNewerRecords, isNewerRecord, listRecords } from '@/domain/merge';
import { listStickerPaths } from '@/domain/paths';
import { TABLE_NAMES, type RecordChanges, type Sticker } from '@/domain/records';
import { compareNewestFirst, findLiveRecord } from '@/domain/selectors';
import { planPull } from '@/domain/syncPlans';
import { SYNC_DIRECTORY } from './cloudMirror';
import { listIncompleteStickers, listMissingPaths, removeStickerFiles } from './localFiles';
import type { SyncContext } from './SyncContext';
import { downloadObject, transferStickers } from './transfers';

/** Outside the library's directories, where a file without a record would be removed. */
const STAGING_DIRECTORY = `${SYNC_DIRECTORY}/downloads`;

interface StickerDownload {
  sticker: Sticker;
  paths: string[];
}

function listIncomingRecords({ local, mirror }: SyncContext): Required<RecordChanges> {
  const changes = filterNewerRecords(listRecords(mirror.getLibrary()), local.getLibrary());
  const tables = TABLE_NAMES.map((tableName) => [
    tableName,
    changes[tableName].filter((record) => local.isWritable(tableName, record.id)),
  ]);
  return Object.fromEntries(tables);
}

/** Commits the `records` that still win, then removes the files of the stickers they replace. */
async function commitRecords(
  { files, local, mirror }: SyncContext,
  { library, now, commitChanges }: LibraryTransaction,
  records: RecordChanges,
): Promise<void> {
  const changes = planPull(records, {
    local: library,
    remote: mirror.getLibrary(),
    now,
    defaultCameraName: local.getDefaultCameraName(),
  });
  const replacedStickers = changes.stickers.flatMap(({ id }) => library.stickers.get(id) ?? []);
  await removeStickerFiles(files, await commitChanges(changes), replacedStickers);
}

async function applyRecords(context: SyncContext, records: RecordChanges): Promise<void> {
  if (countRecords(records) === 0) return;
  await context.local.runTransaction((transaction) => commitRecords(context, transaction, records));
}

/** Returns whether each of the sticker's images is on this device or in the cloud. */
async function hasObtainableImages({ files, mirror }: SyncContext, sticker: Sticker) {
  const missingPaths = await listMissingPaths(files, listStickerPaths(sticker));
  return missingPaths.every(mirror.index.hasKey);
}

/** A local sticker whose images are lost takes those of its version in the cloud. */
async function recoverImages(context: SyncContext, sticker: Sticker): Promise<Sticker> {
  const remoteSticker = findLiveRecord(context.mirror.getLibrary().stickers, sticker.id);
  if (!remoteSticker || (await hasObtainableImages(context, sticker))) return sticker;
  const { maskPath, pngPath, thumbPath, width, height, style } = remoteSticker;
  const imageFields = { maskPath, pngPath, thumbPath, width, height, style };
  return reviseRecord(sticker, imageFields, sticker.updatedAt);
}

/**
 * Lists the live stickers to apply or repair, newest first. One whose camera or images have not
 * arrived is left for a later sync. A missing source photo does not delay it.
 */
async function planDownloads(context: SyncContext, incomingStickers: Sticker[]) {
  const { files, local, mirror } = context;
  const library = local.getLibrary();
  const stickers = new Map<string, Sticker>();
  for (const sticker of await listIncompleteStickers(context)) {
    stickers.set(sticker.id, await recoverImages(context, sticker));
  }
  for (const sticker of incomingStickers) {
    if (
      library.cameras.has(sticker.cameraId) ||
      mirror.getLibrary().cameras.has(sticker.cameraId)
    ) {
      stickers.set(sticker.id, sticker);
    }
  }

  const downloads: StickerDownload[] = [];
  const plannedPaths = new Set<string>();
  for (const sticker of [...stickers.values()].sort(compareNewestFirst)) {
    const isIncoming = sticker !== library.stickers.get(sticker.id);
    if (isIncoming && !(await hasObtainableImages(context, sticker))) continue;
    const missingPaths = await listMissingPaths(files, listReferencedPaths(library, [sticker]));
    const paths = missingPaths.filter(
      (path) => mirror.index.hasKey(path) && !plannedPaths.has(path),
    );
    for (const path of paths) plannedPaths.add(path);
    if (isIncoming || paths.length > 0) downloads.push({ sticker, paths });
  }
  return downloads;
}

/** A staged file gets its name only when it is complete, so an interrupted pull can reuse it. */
async function stageFiles(context: SyncContext, { paths }: StickerDownload): Promise<void> {
  for (const path of paths) {
    const stagedPath = `${STAGING_DIRECTORY}/${path}`;
    if (await context.files.hasFile(stagedPath)) continue;
    const partialPath = `${stagedPath}.part`;
    if (await downloadObject(context, path, partialPath)) {
      await context.files.moveFile(partialPath, stagedPath);
    }
  }
}

/** Moves staged files into the library, then commits the stickers that have all their images. */
function installStickers(context: SyncContext, downloads: StickerDownload[]): Promise<void> {
  const { files, local } = context;
  return local.runTransaction(async (transaction) => {
    const { library } = transaction;
    const stickers: Sticker[] = [];
    for (const { sticker } of downloads) {
      const currentSticker = library.stickers.get(sticker.id);
      if (currentSticker && isNewerRecord(currentSticker, sticker)) continue;
      for (const path of listReferencedPaths(library, [sticker])) {
        const stagedPath = `${STAGING_DIRECTORY}/${path}`;
        if (await files.hasFile(stagedPath)) await files.moveFile(stagedPath, path);
      }
      const missingImages = await listMissingPaths(files, listStickerPaths(sticker));
      if (missingImages.length === 0) stickers.push(sticker);
    }
    await commitRecords(context, transaction, { stickers });
  });
}

/** Applies the mirror's newer records to the library, and downloads the files that it lacks. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { cameras, stickers, sourcePhotos, ...collectionRecords } = listIncomingRecords(context);
  await applyRecords(context, {
    sourcePhotos,
    cameras: cameras.filter((camera) => !camera.deleted),
    stickers: stickers.filter((sticker) => sticker.deleted),
  });

  const liveStickers = stickers.filter((sticker) => !sticker.deleted);
  await transferStickers(context, await planDownloads(context, liveStickers), {
    direction: 'download',
    transferFiles: (download) => stageFiles(context, download),
    finishChunk: (downloads) => installStickers(context, downloads),
  });
  await context.files.removeDirectory(STAGING_DIRECTORY);

  // Cameras are deleted last, so that a sticker that was moved off one is not relocated as well.
  const deletedCameras = cameras.filter((camera) => camera.deleted);
  await applyRecords(context, { ...collectionRecords, cameras: deletedCameras });
}
