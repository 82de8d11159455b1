import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLibrary, useStores } from '@/context/stores';
import { selectMemberIds } from '@/domain/collections';
import { selectStickers } from '@/domain/selectors';
import { useStartSticker } from '@/features/photo-source/hooks/useStartSticker';
import { DottedScreen } from '@/features/sticker-grid/components/DottedScreen';
import { SelectionHeader } from '@/features/sticker-grid/components/SelectionHeader';
import { StickerList } from '@/features/sticker-grid/components/StickerList';
import { useSelectedStickers } from '@/features/sticker-grid/hooks/useSelectedStickers';
import { createSelectionStore } from '@/features/sticker-grid/utils/selectionStore';
import { useAction } from '@/hooks/useAction';

interface MemberPickerProps {
  collectionId: string;
  onClose(): void;
}

/** Lists the stickers that are not in the collection, and adds the selected ones. */
export function MemberPicker({ collectionId, onClose }: MemberPickerProps) {
  const { t } = useTranslation();
  const store = useStores().library;
  const startSticker = useStartSticker();
  const [selection] = useState(() => createSelectionStore({ isSelecting: true }));
  const allStickers = useLibrary(selectStickers);
  const memberIds = useLibrary((library) => selectMemberIds(library, collectionId));
  const candidates = useMemo(
    () => allStickers.filter((sticker) => !memberIds.has(sticker.id)),
    [allStickers, memberIds],
  );
  const selectedIds = useSelectedStickers(selection, candidates).map((sticker) => sticker.id);
  const count = selectedIds.length;

  const [addStickers, isAdding] = useAction(async () => {
    await store.addToCollection(collectionId, selectedIds);
    onClose();
  });

  return (
    <DottedScreen>
      <SelectionHeader selection={selection} stickers={candidates} onClose={onClose} />
      {candidates.length === 0 ? (
        <EmptyState
          icon="scissors"
          title={t('collections.nothingToAdd.title')}
          message={t('collections.nothingToAdd.message')}
        >
          <Button label={t('grid.createSticker')} icon="plus" onPress={() => startSticker()} />
        </EmptyState>
      ) : (
        <>
          <StickerList stickers={candidates} selection={selection} />
          <BottomPanel>
            <Button
              label={
                count > 0 ? t('collections.addCount', { count }) : t('collections.addStickers')
              }
              disabled={count === 0}
              isBusy={isAdding}
              onPress={() => addStickers()}
            />
          </BottomPanel>
        </>
      )}
    </DottedScreen>
  );
}
