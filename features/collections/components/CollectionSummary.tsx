import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants';
import type { Collection, Sticker } from '@/domain/records';
import { useStickerSheet } from '@/features/sticker-sheet/useStickerSheet';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { CollectionCover } from './CollectionCover';

/** A longer name gets the smaller type. */
const MAX_TITLE_LENGTH = 12;

interface CollectionSummaryProps {
  collection: Collection;
  stickers: readonly Sticker[];
  /** Disables the actions, which apply to the whole collection. */
  isSelecting: boolean;
  onChooseCover(): void;
}

export function CollectionSummary({
  collection,
  stickers,
  isSelecting,
  onChooseCover,
}: CollectionSummaryProps) {
  const { t } = useTranslation();
  const openStickerSheet = useStickerSheet();
  const isStacked = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.column : styles.row}>
        <Touchable
          aria-label={t('collections.cover.choose')}
          disabled={isSelecting}
          onPress={onChooseCover}
        >
          <CollectionCover collection={collection} style={styles.cover} />
        </Touchable>
        <View style={!isStacked && styles.texts}>
          <Text
            role="heading"
            variant={collection.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {collection.name}
          </Text>
          <Text color="textSecondary">{t('common.stickerCount', { count: stickers.length })}</Text>
        </View>
      </View>
      <Button
        label={t('collections.sheet.open')}
        icon="printer"
        disabled={isSelecting}
        onPress={() => openStickerSheet(collection.name, stickers)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.sm },
  cover: { width: 88 },
  texts: { flex: 1 },
});
