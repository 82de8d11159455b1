import { Screen } from '@/components/Screen';
import { useLibrary } from '@/context/stores';
import { findLiveRecord } from '@/domain/selectors';
import { useExitWhen } from '@/hooks/useExitWhen';
import { useLastDefined } from '@/hooks/useLastDefined';
import { StudioWorkspace } from './components/StudioWorkspace';

/** Every choice is saved at once. The screen closes when its camera is deleted, here or by sync. */
export function CameraStudio({ cameraId }: { cameraId: string }) {
  const liveCamera = useLibrary((library) => findLiveRecord(library.cameras, cameraId));
  const camera = useLastDefined(liveCamera);
  useExitWhen(!liveCamera);
  return camera ? <StudioWorkspace savedCamera={camera} /> : <Screen />;
}
