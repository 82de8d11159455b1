import { CollectionDetail } from '@/features/collections/CollectionDetail';
import type { ScreenProps } from '../routes';

export function CollectionDetailScreen({ route }: ScreenProps<'CollectionDetail'>) {
  return <CollectionDetail {...route.params} />;
}
