import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import type { Collection } from '@/domain/records';
import { MAX_COLLECTION_NAME_LENGTH } from '@/domain/text';
import { useAction } from '@/hooks/useAction';

interface CollectionMenuOptions {
  collection: Collection;
  hasStickers: boolean;
  onChooseCover(): void;
}

/** Returns a function that opens the collection's menu and runs the chosen action. */
export function useCollectionMenu({
  collection: { id, name },
  hasStickers,
  onChooseCover,
}: CollectionMenuOptions): () => Promise<void> {
  const { t } = useTranslation();
  const { library } = useStores();
  const { chooseOption, confirmAction, promptName } = useOverlays();

  function renameCollection() {
    return promptName({
      title: t('collections.rename'),
      initialName: name,
      maxLength: MAX_COLLECTION_NAME_LENGTH,
      submitLabel: t('common.save'),
      onSubmit: (newName) => library.renameCollection(id, newName),
    });
  }

  async function deleteCollection() {
    const isConfirmed = await confirmAction({
      title: t('collections.delete.title', { name }),
      message: t('collections.delete.message'),
      confirmLabel: t('collections.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await library.deleteCollection(id);
  }

  const [openMenu] = useAction(async () => {
    const action = await chooseOption(name, [
      { id: 'cover', icon: 'image', label: t('collections.cover.choose'), disabled: !hasStickers },
      { id: 'rename', icon: 'edit-2', label: t('common.rename') },
      { id: 'delete', icon: 'trash-2', label: t('collections.delete.confirm'), tone: 'danger' },
    ]);
    if (action === 'cover') onChooseCover();
    if (action === 'rename') await renameCollection();
    if (action === 'delete') await deleteCollection();
  });
  return openMenu;
}
