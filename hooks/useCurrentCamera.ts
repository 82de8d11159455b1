import { useStore } from 'zustand';
import { useLibrary, useStores } from '@/context/stores';
import type { Camera } from '@/domain/records';
import { findLiveRecord, selectCameras } from '@/domain/selectors';

/** Returns the camera that the shelf shows. A loaded library always has at least one. */
export function useCurrentCamera(): Camera {
  const cameraId = useStore(useStores().preferences, (state) => state.currentCameraId);
  return useLibrary(
    (library) => findLiveRecord(library.cameras, cameraId ?? '') ?? selectCameras(library)[0],
  );
}
