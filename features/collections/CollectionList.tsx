import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import { selectCollections } from '@/domain/collections';
import { DottedScreen } from '@/features/sticker-grid/components/DottedScreen';
import { useAction } from '@/hooks/useAction';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { CollectionCard } from './components/CollectionCard';
import { useCreateCollection } from './hooks/useCreateCollection';

const MIN_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_WIDTH = 190;
const MIN_LARGE_TEXT_COLUMN_WIDTH = 260;

export function CollectionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collections = useLibrary(selectCollections);
  const createCollection = useCreateCollection();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const { width } = useSafeAreaFrame();
  const columnCount = useHasLargeText()
    ? Math.max(1, Math.floor(width / MIN_LARGE_TEXT_COLUMN_WIDTH))
    : Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_TABLET_COLUMN_WIDTH));

  const [startCollection] = useAction(async () => {
    const collection = await createCollection([]);
    if (collection) navigation.navigate('CollectionDetail', { collectionId: collection.id });
  });

  const newButtonProps = {
    icon: 'plus',
    label: t('collections.new'),
    onPress: () => startCollection(),
  } as const;

  return (
    <DottedScreen>
      <ScreenHeader
        title={t('collections.title')}
        actions={collections.length > 0 && <IconButton {...newButtonProps} variant="active" />}
      />
      {collections.length === 0 ? (
        <EmptyState
          icon="folder"
          title={t('collections.emptyList.title')}
          message={t('collections.emptyList.message')}
        >
          <Button {...newButtonProps} />
        </EmptyState>
      ) : (
        <FlashList
          data={collections}
          numColumns={columnCount}
          renderItem={({ item }) => <CollectionCard collection={item} />}
          keyExtractor={(collection) => collection.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACING.sm, paddingBottom }}
        />
      )}
    </DottedScreen>
  );
}
