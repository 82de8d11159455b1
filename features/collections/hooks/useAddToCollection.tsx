import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { selectCollections, selectCollectionStickers } from '@/domain/collections';
import type { Collection } from '@/domain/records';
import { CollectionCover } from '../components/CollectionCover';
import { useCreateCollection } from './useCreateCollection';

const NEW_COLLECTION_ID = 'new';

/** Returns a function that asks for a collection and resolves to true if it holds the stickers. */
export function useAddToCollection(): (stickerIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStores().library;
  const { chooseOption, showToast } = useOverlays();
  const createCollection = useCreateCollection();

  /** Resolves to undefined on a dismissal. */
  async function chooseCollection(): Promise<Collection | typeof NEW_COLLECTION_ID | undefined> {
    const { library } = store.getState();
    const collections = selectCollections(library);
    if (collections.length === 0) return NEW_COLLECTION_ID;
    const chosenId = await chooseOption(t('collections.addTo'), [
      { id: NEW_COLLECTION_ID, icon: 'plus', label: t('collections.new') },
      ...collections.map((collection) => ({
        id: collection.id,
        label: collection.name,
        description: t('common.stickerCount', {
          count: selectCollectionStickers(library, collection.id).length,
        }),
        leading: <CollectionCover collection={collection} />,
      })),
    ]);
    return chosenId === NEW_COLLECTION_ID
      ? chosenId
      : collections.find(({ id }) => id === chosenId);
  }

  function reportAddition({ name }: Collection, count: number) {
    if (count === 0) showToast(t('collections.alreadyAdded', { name }));
    else showToast(t('collections.added', { count, name }), 'success');
  }

  return async (stickerIds) => {
    const choice = await chooseCollection();
    if (choice === NEW_COLLECTION_ID) {
      const collection = await createCollection(stickerIds);
      if (collection) reportAddition(collection, stickerIds.length);
      return collection !== null;
    }
    if (choice) reportAddition(choice, await store.addToCollection(choice.id, stickerIds));
    return choice !== undefined;
  };
}
