import { CameraShelf } from '@/features/shelf/CameraShelf';
import type { ScreenProps } from '../routes';

export function ShelfScreen({ route, navigation }: ScreenProps<'Shelf'>) {
  return (
    <CameraShelf
      landingStickerId={route.params?.landingStickerId}
      onLandingEnd={() => navigation.setParams({ landingStickerId: undefined })}
    />
  );
}
