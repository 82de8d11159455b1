import { CameraStudio } from '@/features/studio/CameraStudio';
import type { ScreenProps } from '../routes';

export function StudioScreen({ route }: ScreenProps<'Studio'>) {
  return <CameraStudio {...route.params} />;
}
