import { CollectionList } from '@/features/collections/CollectionList';

export function CollectionsScreen() {
  return <CollectionList />;
}
