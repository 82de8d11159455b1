import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useLibrary } from '@/context/stores';
import { listStickerCollections, selectCollections } from '@/domain/collections';
import { useAction } from '@/hooks/useAction';
import { useCreateCollection } from '../hooks/useCreateCollection';
import { CollectionChecklist } from './CollectionChecklist';

/** Shows a sticker's collections as chips, with a control that edits them. */
export function StickerCollections({ stickerId }: { stickerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSheet } = useOverlays();
  const createCollection = useCreateCollection();
  const hasAnyCollection = useLibrary((library) => selectCollections(library).length > 0);
  const collections = useLibrary(
    useShallow((library) => listStickerCollections(library, stickerId)),
  );
  const isCollected = collections.length > 0;

  const [editCollections] = useAction(async () => {
    if (!hasAnyCollection) return createCollection([stickerId]);
    return showSheet({ title: t('collections.title') }, (close) => (
      <CollectionChecklist stickerId={stickerId} onDone={() => close()} />
    ));
  });

  return (
    <View style={styles.chips}>
      {collections.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon="folder"
          onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
        />
      ))}
      <Chip
        label={isCollected ? t('collections.edit') : t('collections.addTo')}
        icon={isCollected ? 'edit-2' : 'plus'}
        onPress={() => editCollections()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
