import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function CameraStudio(_props: { cameraId: string }) {
  return (
    <Screen>
      <ScreenHeader title="Studio" />
    </Screen>
  );
}
