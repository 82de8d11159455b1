import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useLibrary } from '@/context/stores';
import { selectCollectionStickers } from '@/domain/collections';
import type { Collection } from '@/domain/records';
import { StickerBrowser } from '@/features/sticker-grid/components/StickerBrowser';
import { createSelectionStore } from '@/features/sticker-grid/utils/selectionStore';
import { useCollectionMenu } from '../hooks/useCollectionMenu';
import { CollectionSummary } from './CollectionSummary';

interface CollectionContentsProps {
  collection: Collection;
  onAddStickers(): void;
  onChooseCover(): void;
}

export function CollectionContents({
  collection,
  onAddStickers,
  onChooseCover,
}: CollectionContentsProps) {
  const { t } = useTranslation();
  const [selection] = useState(() => createSelectionStore());
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const stickers = useLibrary((library) => selectCollectionStickers(library, collection.id));
  const hasStickers = stickers.length > 0;
  const openMenu = useCollectionMenu({ collection, hasStickers, onChooseCover });
  const addButtonProps = {
    icon: 'plus',
    label: t('collections.addStickers'),
    onPress: onAddStickers,
  } as const;

  const headerActions = (
    <>
      {hasStickers && <IconButton {...addButtonProps} />}
      <IconButton icon="more-horizontal" label={t('collections.menu')} onPress={() => openMenu()} />
    </>
  );

  return (
    <StickerBrowser
      stickers={stickers}
      selection={selection}
      collection={collection}
      header={
        <ScreenHeader title={hasStickers ? undefined : collection.name} actions={headerActions} />
      }
      listHeader={
        <CollectionSummary
          collection={collection}
          stickers={stickers}
          isSelecting={isSelecting}
          onChooseCover={onChooseCover}
        />
      }
      emptyState={
        <EmptyState
          icon="folder"
          title={t('grid.empty.collection.title')}
          message={t('collections.emptyCollection')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      }
    />
  );
}
