import { OriginalPhoto } from '@/features/sticker-detail/OriginalPhoto';
import type { ScreenProps } from '../routes';

export function OriginalPhotoScreen({ route }: ScreenProps<'OriginalPhoto'>) {
  return <OriginalPhoto {...route.params} />;
}
