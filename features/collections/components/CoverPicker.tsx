import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useLibrary, useStores } from '@/context/stores';
import { selectCollectionStickers } from '@/domain/collections';
import { DottedScreen } from '@/features/sticker-grid/components/DottedScreen';
import { StickerList } from '@/features/sticker-grid/components/StickerList';
import { createSelectionStore } from '@/features/sticker-grid/utils/selectionStore';
import { useAction } from '@/hooks/useAction';
import { useBackHandler } from '@/hooks/useBackHandler';

interface CoverPickerProps {
  collectionId: string;
  onClose(): void;
}

export function CoverPicker({ collectionId, onClose }: CoverPickerProps) {
  const { t } = useTranslation();
  const store = useStores().library;
  const [selection] = useState(() => createSelectionStore());
  const stickers = useLibrary((library) => selectCollectionStickers(library, collectionId));
  useBackHandler(true, onClose);

  const [setCover] = useAction(async (stickerId: string | null) => {
    await store.setCollectionCover(collectionId, stickerId);
    onClose();
  });

  return (
    <DottedScreen>
      <ScreenHeader title={t('collections.cover.choose')} backKind="close" onBack={onClose} />
      <StickerList
        stickers={stickers}
        selection={selection}
        isSelectable={false}
        onPressSticker={(sticker) => setCover(sticker.id)}
      />
      <BottomPanel>
        <Button
          label={t('collections.cover.useMosaic')}
          icon="grid"
          variant="secondary"
          onPress={() => setCover(null)}
        />
      </BottomPanel>
    </DottedScreen>
  );
}
