import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import { selectCollections } from '@/domain/collections';
import { selectCameras } from '@/domain/selectors';
import type { GridFilter } from '../utils/gridFilter';

const FILTER_ICONS = { camera: 'camera', collection: 'folder' } as const;

interface FilterChipsProps {
  filter: GridFilter;
  onChange(filter: GridFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const cameras = useLibrary(selectCameras);
  const collections = useLibrary(selectCollections);

  const renderChip = (kind: keyof typeof FILTER_ICONS, id: string, name: string) => (
    <Chip
      key={id}
      label={name}
      aria-label={t(`grid.filter.${kind}`, { name })}
      icon={FILTER_ICONS[kind]}
      isSelected={filter?.id === id}
      onPress={() => onChange({ kind, id })}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('grid.filter.all')} isSelected={!filter} onPress={() => onChange(null)} />
      {cameras.map(({ id, name }) => renderChip('camera', id, name))}
      {collections.map(({ id, name }) => renderChip('collection', id, name))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
