import { createCameraRecord } from './cameras';
import { applyChanges, markDeleted, reviseRecord } from './changes';
import { filterNewerRecords, listRecords, mergeRecords } from './merge';
import { createPlacements, listPlacements } from './placement';
import type { Camera, Library, RecordChanges, Sticker } from './records';
import { selectCameras, selectCameraStickers, selectStickers } from './selectors';

/** A default camera that is unedited, empty and absent from the cloud. */
function isUnusedDefaultCamera(camera: Camera, local: Library, remote: Library): boolean {
  return (
    camera.isDefault &&
    camera.updatedAt === camera.createdAt &&
    !remote.cameras.has(camera.id) &&
    selectCameraStickers(local, camera.id).length === 0
  );
}

/** Returns the local records that the cloud needs. This difference is the offline queue. */
export function planPush(local: Library, remote: Library): Required<RecordChanges> {
  const changes = filterNewerRecords(listRecords(local), remote);
  const cameras = changes.cameras.filter((camera) => !isUnusedDefaultCamera(camera, local, remote));
  return { ...changes, cameras };
}

/** Moves the live stickers of deleted cameras to the first camera. */
function relocateStickers(library: Library, now: number): Sticker[] {
  const stickers = selectStickers(library).filter(
    (sticker) => library.cameras.get(sticker.cameraId)?.deleted,
  );
  if (stickers.length === 0) return [];
  const cameraId = selectCameras(library)[0].id;
  const placements = createPlacements(listPlacements(library, cameraId), stickers.length, now);
  // `updatedAt` grows by the minimum, so a user's later edit on another device still wins.
  return stickers.map((sticker, index) =>
    reviseRecord(sticker, { cameraId, placement: placements[index] }, sticker.updatedAt),
  );
}

export interface PullState {
  local: Library;
  remote: Library;
  now: number;
  defaultCameraName: string;
}

/**
 * Returns the changes that apply `pulledRecords`. Afterwards the library has a live camera, and no
 * live sticker is on a deleted one.
 */
export function planPull(
  pulledRecords: RecordChanges,
  { local, remote, now, defaultCameraName }: PullState,
): Required<RecordChanges> {
  const changes = filterNewerRecords(pulledRecords, local);
  const hasNewCamera = changes.cameras.some(
    ({ id, deleted }) => !deleted && !local.cameras.has(id),
  );
  const cameras = selectCameras(local)
    .filter((camera) => hasNewCamera && isUnusedDefaultCamera(camera, local, remote))
    .map((camera) => markDeleted(camera, now));

  let library = applyChanges(applyChanges(local, changes), { cameras });
  if (selectCameras(library).length === 0) {
    cameras.push(createCameraRecord([], defaultCameraName, now));
    library = applyChanges(library, { cameras });
  }
  const stickers = relocateStickers(library, now);
  return listRecords(mergeRecords([changes, { cameras, stickers }]));
}
