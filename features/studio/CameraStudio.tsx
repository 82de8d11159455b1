import { Screen } from '@/components/Screen';
import { useScreenRecord } from '@/hooks/useScreenRecord';
import { StudioWorkspace } from './components/StudioWorkspace';

/** Every choice is saved at once. The screen closes when its camera is deleted, here or by sync. */
export function CameraStudio({ cameraId }: { cameraId: string }) {
  const camera = useScreenRecord((library) => library.cameras, cameraId);
  return camera ? <StudioWorkspace savedCamera={camera} /> : <Screen />;
}
