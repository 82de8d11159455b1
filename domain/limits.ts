import type { Camera, Library } from './records';
import { selectCameras, selectCameraStickers } from './selectors';

export const FREE_CAMERA_LIMIT = 3;
export const FREE_STICKER_LIMIT = 24;

/** The reason why a free user's action is refused. */
export type LimitViolation =
  | { kind: 'cameraLimit' }
  | { kind: 'stickerLimit'; cameraId: string; camerasWithRoom: Camera[] }
  | {
      kind: 'overLimit';
      excessCameraCount: number;
      overfullCameras: { camera: Camera; excessStickerCount: number }[];
    }
  | { kind: 'proStyle' };

/** Reports a library that exceeds the free limits, which happens after Pro lapses. */
function checkOverLimit(library: Library): LimitViolation | null {
  const cameras = selectCameras(library);
  const excessCameraCount = Math.max(0, cameras.length - FREE_CAMERA_LIMIT);
  const overfullCameras = cameras
    .map((camera) => ({
      camera,
      excessStickerCount: selectCameraStickers(library, camera.id).length - FREE_STICKER_LIMIT,
    }))
    .filter(({ excessStickerCount }) => excessStickerCount > 0);
  if (excessCameraCount === 0 && overfullCameras.length === 0) return null;
  return { kind: 'overLimit', excessCameraCount, overfullCameras };
}

export function checkAddCamera(library: Library): LimitViolation | null {
  const isAtLimit = selectCameras(library).length >= FREE_CAMERA_LIMIT;
  return checkOverLimit(library) ?? (isAtLimit ? { kind: 'cameraLimit' } : null);
}

export function checkAddSticker(library: Library, cameraId: string): LimitViolation | null {
  return checkOverLimit(library) ?? checkCameraRoom(library, cameraId, [null]);
}

export function checkMoveStickers(
  library: Library,
  cameraId: string,
  stickerIds: readonly string[],
): LimitViolation | null {
  const sourceCameraIds = stickerIds.map((id) => library.stickers.get(id)?.cameraId ?? null);
  return checkCameraRoom(library, cameraId, sourceCameraIds);
}

/** `sourceCameraIds` holds each incoming sticker's current camera, or null for a new sticker. */
function checkCameraRoom(
  library: Library,
  cameraId: string,
  sourceCameraIds: (string | null)[],
): LimitViolation | null {
  const countIncoming = (targetId: string) =>
    sourceCameraIds.filter((sourceId) => sourceId !== targetId).length;
  const hasRoom = (targetId: string) =>
    selectCameraStickers(library, targetId).length + countIncoming(targetId) <= FREE_STICKER_LIMIT;

  if (countIncoming(cameraId) === 0 || hasRoom(cameraId)) return null;
  const camerasWithRoom = selectCameras(library).filter(
    (camera) => countIncoming(camera.id) > 0 && hasRoom(camera.id),
  );
  return { kind: 'stickerLimit', cameraId, camerasWithRoom };
}
