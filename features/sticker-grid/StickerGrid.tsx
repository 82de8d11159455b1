import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useLibrary } from '@/context/stores';
import { searchStickers } from '@/domain/search';
import { selectStickers } from '@/domain/selectors';
import { FilterChips } from './components/FilterChips';
import { GridEmptyState } from './components/GridEmptyState';
import { SearchHeader } from './components/SearchHeader';
import { StickerBrowser } from './components/StickerBrowser';
import { resolveFilter, selectFilteredStickers, type GridFilter } from './utils/gridFilter';
import { createSelectionStore } from './utils/selectionStore';

export function StickerGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary((records) => records);
  const [selection] = useState(() => createSelectionStore());
  const [chosenFilter, setChosenFilter] = useState<GridFilter>(null);
  // Null while the search field is closed.
  const [typedQuery, setTypedQuery] = useState<string | null>(null);
  const query = useDeferredValue(typedQuery?.trim() ?? '');
  const filter = resolveFilter(library, chosenFilter);
  const isLibraryEmpty = selectStickers(library).length === 0;
  const stickers = useMemo(
    () => searchStickers(library, selectFilteredStickers(library, filter), query),
    [library, filter, query],
  );

  const headerActions = (
    <>
      {!isLibraryEmpty && (
        <IconButton icon="search" label={t('grid.search.open')} onPress={() => setTypedQuery('')} />
      )}
      <IconButton
        icon="folder"
        label={t('collections.title')}
        onPress={() => navigation.navigate('Collections')}
      />
    </>
  );

  return (
    <StickerBrowser
      stickers={stickers}
      selection={selection}
      collection={filter?.kind === 'collection' ? library.collections.get(filter.id) : undefined}
      scrollKey={`${filter?.id}/${query}`}
      header={
        typedQuery === null ? (
          <ScreenHeader title={t('grid.title')} actions={headerActions} />
        ) : (
          <SearchHeader
            query={typedQuery}
            onChangeQuery={setTypedQuery}
            onClose={() => setTypedQuery(null)}
          />
        )
      }
      filters={!isLibraryEmpty && <FilterChips filter={filter} onChange={setChosenFilter} />}
      emptyState={
        <GridEmptyState
          isLibraryEmpty={isLibraryEmpty}
          filter={filter}
          query={query}
          onClearFilter={() => setChosenFilter(null)}
        />
      }
    />
  );
}
