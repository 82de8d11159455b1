import { reviseRecord } from '@/domain/changes';
import { planStickerDeletion } from '@/domain/deletion';
import { checkMoveStickers } from '@/domain/limits';
import { createPlacements, getNextPlacedAt, listPlacements } from '@/domain/placement';
import { placementSchema, type Library, type Placement, type Sticker } from '@/domain/records';
import { findLiveRecord, requireLiveRecord } from '@/domain/selectors';
import { releaseDeletedFiles } from './fileCleanup';
import type { ActionResult, LibraryContext } from './libraryDatabase';

function findLiveStickers(library: Library, stickerIds: readonly string[]): Sticker[] {
  return [...new Set(stickerIds)].flatMap((id) => findLiveRecord(library.stickers, id) ?? []);
}

export function createStickerActions(context: LibraryContext) {
  const { database, isPro } = context;
  return {
    /** Also brings the sticker to the top of its camera's stack. */
    placeSticker: (stickerId: string, position: Omit<Placement, 'placedAt'>): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const sticker = requireLiveRecord(library.stickers, stickerId);
        const placedAt = getNextPlacedAt(listPlacements(library, sticker.cameraId), now);
        const placement = placementSchema.parse({ ...position, placedAt });
        await commitChanges({ stickers: [reviseRecord(sticker, { placement }, now)] });
      }),

    /** Resolves to the number of stickers that changed camera. */
    moveStickers: (
      stickerIds: readonly string[],
      cameraId: string,
    ): Promise<ActionResult<number>> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        requireLiveRecord(library.cameras, cameraId);
        const stickers = findLiveStickers(library, stickerIds);
        const liveIds = stickers.map((sticker) => sticker.id);
        const violation = isPro() ? null : checkMoveStickers(library, cameraId, liveIds);
        if (violation) return { status: 'blocked', violation };
        const incoming = stickers.filter((sticker) => sticker.cameraId !== cameraId);
        const placements = createPlacements(
          listPlacements(library, cameraId),
          incoming.length,
          now,
        );
        await commitChanges({
          stickers: incoming.map((sticker, index) =>
            reviseRecord(sticker, { cameraId, placement: placements[index] }, now),
          ),
        });
        return { status: 'done', value: incoming.length };
      }),

    deleteStickers: (stickerIds: readonly string[]): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const stickers = findLiveStickers(library, stickerIds);
        const changes = planStickerDeletion(library, stickers, now);
        await releaseDeletedFiles(context, await commitChanges(changes), stickers);
      }),
  };
}
