import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import { selectCollectionStickers } from '@/domain/collections';
import type { Collection } from '@/domain/records';
import { CollectionCover } from './CollectionCover';

export function CollectionCard({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLibrary((library) => selectCollectionStickers(library, collection.id).length);
  const countLabel = t('common.stickerCount', { count });
  return (
    <Touchable
      aria-label={`${collection.name}, ${countLabel}`}
      onPress={() => navigation.navigate('CollectionDetail', { collectionId: collection.id })}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <CollectionCover collection={collection} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {collection.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {countLabel}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: SPACING.sm },
  card: { flexGrow: 1, padding: SPACING.xs },
  cover: { width: '100%' },
  texts: { padding: SPACING.sm },
});
