import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import type { Collection } from '@/domain/records';
import { MAX_COLLECTION_NAME_LENGTH } from '@/domain/text';

/** Returns a function that asks for a name and resolves to the collection, or null on Cancel. */
export function useCreateCollection(): (stickerIds: string[]) => Promise<Collection | null> {
  const { t } = useTranslation();
  const { library } = useStores();
  const { promptName } = useOverlays();
  return async (stickerIds) => {
    let collection: Collection | null = null;
    await promptName({
      title: t('collections.new'),
      placeholder: t('collections.namePlaceholder'),
      maxLength: MAX_COLLECTION_NAME_LENGTH,
      submitLabel: t('collections.create'),
      onSubmit: async (name) => {
        collection = await library.createCollection(name, stickerIds);
      },
    });
    return collection;
  };
}
