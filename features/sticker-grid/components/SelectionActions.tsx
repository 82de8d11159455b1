import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomPanel } from '@/components/BottomPanel';
import { ToolButton } from '@/components/ToolButton';
import { SPACING } from '@/constants';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Collection, Sticker } from '@/domain/records';
import { useAddToCollection } from '@/features/collections/hooks/useAddToCollection';
import { useStickerSheet } from '@/features/sticker-sheet/useStickerSheet';
import { useAction } from '@/hooks/useAction';
import { useMoveStickers } from '../hooks/useMoveStickers';
import { useSelectedStickers } from '../hooks/useSelectedStickers';
import type { SelectionStore } from '../utils/selectionStore';

interface SelectionActionsProps {
  selection: SelectionStore;
  stickers: readonly Sticker[];
  /** The collection that is listed, if any. */
  collection?: Collection;
}

export function SelectionActions({ selection, stickers, collection }: SelectionActionsProps) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { haptics } = useServices();
  const { confirmAction, showToast } = useOverlays();
  const moveStickers = useMoveStickers();
  const addToCollection = useAddToCollection();
  const openStickerSheet = useStickerSheet();
  const selectedStickers = useSelectedStickers(selection, stickers);
  const selectedIds = selectedStickers.map((sticker) => sticker.id);
  const count = selectedIds.length;

  // A batch resolves to true once it is applied. Otherwise the selection is kept.
  const [runBatch] = useAction(async (applyBatch: () => Promise<boolean>) => {
    if (!(await applyBatch())) return;
    haptics.playHaptic('success');
    selection.stopSelecting();
  });

  async function removeFromCollection({ id, name }: Collection) {
    await library.removeFromCollection(id, selectedIds);
    showToast(t('grid.remove.done', { count, name }), 'success');
    return true;
  }

  async function deleteStickers() {
    const isConfirmed = await confirmAction({
      title: t('grid.delete.title', { count }),
      message: t('grid.delete.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await library.deleteStickers(selectedIds);
    return isConfirmed;
  }

  const buttonProps = { disabled: count === 0, style: styles.button };
  return (
    <BottomPanel role="toolbar" style={styles.panel}>
      <ToolButton
        {...buttonProps}
        icon="camera"
        label={t('grid.move.button')}
        aria-label={t('grid.move.title')}
        onPress={() => runBatch(() => moveStickers(selectedStickers))}
      />
      <ToolButton
        {...buttonProps}
        icon="folder-plus"
        label={t('grid.addButton')}
        aria-label={t('collections.addTo')}
        onPress={() => runBatch(() => addToCollection(selectedIds))}
      />
      {collection && (
        <ToolButton
          {...buttonProps}
          icon="folder-minus"
          label={t('grid.remove.button')}
          aria-label={t('grid.remove.label')}
          onPress={() => runBatch(() => removeFromCollection(collection))}
        />
      )}
      <ToolButton
        {...buttonProps}
        icon="printer"
        label={t('grid.sheetButton')}
        aria-label={t('collections.sheet.open')}
        onPress={() => openStickerSheet(t('grid.title'), selectedStickers)}
      />
      <ToolButton
        {...buttonProps}
        icon="trash-2"
        label={t('common.delete')}
        isDestructive
        onPress={() => runBatch(deleteStickers)}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', bottom: 0, flexDirection: 'row', paddingHorizontal: SPACING.sm },
  button: { flex: 1 },
});
