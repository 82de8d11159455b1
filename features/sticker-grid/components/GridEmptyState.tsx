import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useStartSticker } from '@/features/photo-source/hooks/useStartSticker';
import type { GridFilter } from '../utils/gridFilter';

interface GridEmptyStateProps {
  isLibraryEmpty: boolean;
  filter: GridFilter;
  query: string;
  onClearFilter(): void;
}

export function GridEmptyState({
  isLibraryEmpty,
  filter,
  query,
  onClearFilter,
}: GridEmptyStateProps) {
  const { t } = useTranslation();
  const startSticker = useStartSticker();

  if (isLibraryEmpty) {
    return (
      <EmptyState
        icon="scissors"
        title={t('grid.empty.library.title')}
        message={t('grid.empty.library.message')}
      >
        <Button label={t('grid.createSticker')} icon="plus" onPress={() => startSticker()} />
      </EmptyState>
    );
  }
  if (query === '' && filter) {
    return (
      <EmptyState
        icon={filter.kind === 'camera' ? 'camera' : 'folder'}
        title={t(`grid.empty.${filter.kind}.title`)}
        message={t(`grid.empty.${filter.kind}.message`)}
      >
        <Button label={t('grid.empty.showAll')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('grid.empty.search.title', { query })}
      message={t('grid.empty.search.message')}
    >
      {filter && <Button label={t('grid.empty.search.everywhere')} onPress={onClearFilter} />}
    </EmptyState>
  );
}
