import { CameraShelf } from '@/features/shelf/CameraShelf';
import type { ScreenProps } from '../routes';

export function ShelfScreen({ route }: ScreenProps<'Shelf'>) {
  return <CameraShelf {...route.params} />;
}
