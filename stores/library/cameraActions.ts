import { createCameraRecord, type CameraAppearance } from '@/domain/cameras';
import { markDeleted, reviseRecord } from '@/domain/changes';
import { planStickerDeletion } from '@/domain/deletion';
import { checkAddCamera } from '@/domain/limits';
import { cameraSchema, type Camera } from '@/domain/records';
import { requireLiveRecord, selectCameras, selectCameraStickers } from '@/domain/selectors';
import { MAX_CAMERA_NAME_LENGTH, parseName } from '@/domain/text';
import { releaseDeletedFiles } from './fileCleanup';
import type { ActionResult, LibraryContext } from './libraryDatabase';

export function createCameraActions(context: LibraryContext) {
  const { database, isPro, getCameraName } = context;

  function createNextCamera(cameras: readonly Camera[], now: number): Camera {
    const usedNames = new Set(cameras.map((camera) => camera.name));
    let cameraNumber = cameras.length + 1;
    while (usedNames.has(getCameraName(cameraNumber))) cameraNumber++;
    return createCameraRecord(cameras, getCameraName(cameraNumber), now);
  }

  function updateCamera(cameraId: string, fields: Partial<Camera>): Promise<void> {
    return database.runTransaction(async ({ library, now, commitChanges }) => {
      const camera = reviseRecord(requireLiveRecord(library.cameras, cameraId), fields, now);
      await commitChanges({ cameras: [cameraSchema.parse(camera)] });
    });
  }

  return {
    /** Creates the default camera if the library has no camera. */
    ensureCamera: (): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        if (selectCameras(library).length > 0) return;
        await commitChanges({ cameras: [createNextCamera([], now)] });
      }),

    addCamera: (): Promise<ActionResult<Camera>> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const violation = isPro() ? null : checkAddCamera(library);
        if (violation) return { status: 'blocked', violation };
        const camera = createNextCamera(selectCameras(library), now);
        await commitChanges({ cameras: [camera] });
        return { status: 'done', value: camera };
      }),

    renameCamera: async (cameraId: string, name: string): Promise<void> =>
      updateCamera(cameraId, { name: parseName(name, MAX_CAMERA_NAME_LENGTH) }),

    setCameraAppearance: (cameraId: string, appearance: Partial<CameraAppearance>): Promise<void> =>
      updateCamera(cameraId, appearance),

    /** Also deletes the camera's stickers. Deleting the last camera creates an empty one. */
    deleteCamera: (cameraId: string): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const cameras = [markDeleted(requireLiveRecord(library.cameras, cameraId), now)];
        if (selectCameras(library).length === 1) cameras.push(createNextCamera([], now));
        const stickers = selectCameraStickers(library, cameraId);
        const changes = { ...planStickerDeletion(library, stickers, now), cameras };
        await releaseDeletedFiles(context, await commitChanges(changes), stickers);
      }),
  };
}
