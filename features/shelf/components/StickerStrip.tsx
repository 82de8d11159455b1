import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StickerImage } from '@/components/StickerImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import type { Sticker } from '@/domain/records';
import { selectStickers } from '@/domain/selectors';
import { describeSticker } from '@/i18n/describeSticker';

const CELL_SIZE = 64;

interface StickerStripProps {
  stickers: readonly Sticker[];
  onStickerPress(stickerId: string): void;
}

function EmptyHint() {
  const { t } = useTranslation();
  const hasAnySticker = useLibrary((library) => selectStickers(library).length > 0);
  return (
    <View style={styles.hint}>
      <Icon name="scissors" size={24} color="primary" />
      <View style={styles.hintTexts}>
        <Text variant="bodyStrong" isInBar>
          {t(hasAnySticker ? 'shelf.emptyCameraTitle' : 'shelf.firstStickerTitle')}
        </Text>
        <Text variant="footnote" color="textSecondary" isInBar>
          {t('shelf.emptyMessage')}
        </Text>
      </View>
    </View>
  );
}

/** Every sticker of the current camera, newest first. */
export function StickerStrip({ stickers, onStickerPress }: StickerStripProps) {
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        {stickers.length === 0 ? (
          <EmptyHint />
        ) : (
          <FlatList
            horizontal
            data={stickers}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.list}
            renderItem={({ item: sticker }) => (
              <Touchable
                aria-label={describeSticker(sticker)}
                onPress={() => onStickerPress(sticker.id)}
                style={styles.cell}
              >
                <StickerImage sticker={sticker} style={styles.image} />
              </Touchable>
            )}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
  },
  card: { justifyContent: 'center', minHeight: CELL_SIZE + 2 * SPACING.sm },
  list: { padding: SPACING.sm },
  cell: { width: CELL_SIZE, height: CELL_SIZE, padding: 2 },
  image: { flex: 1 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  hintTexts: { flex: 1 },
});
