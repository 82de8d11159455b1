import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CameraBadge } from '@/components/CameraBadge';
import { Checkerboard } from '@/components/Checkerboard';
import { ListRow } from '@/components/ListRow';
import { StickerImage } from '@/components/StickerImage';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import type { Sticker } from '@/domain/records';
import { StickerCollections } from '@/features/collections/components/StickerCollections';
import { formatDate } from '@/i18n/dates';
import { describeSticker } from '@/i18n/describeSticker';

/** The sticker with its date, camera and collections. The sticker takes the spare height. */
export function StickerSummary({ sticker }: { sticker: Sticker }) {
  const { t } = useTranslation();
  const camera = useLibrary((library) => library.cameras.get(sticker.cameraId));
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Checkerboard
        accessible
        role="img"
        aria-label={describeSticker(sticker)}
        style={styles.board}
      >
        <StickerImage sticker={sticker} resolution="full" style={styles.sticker} />
      </Checkerboard>
      <View style={styles.facts}>
        <ListRow
          leading={camera && <CameraBadge camera={camera} />}
          label={camera?.name ?? t('common.sticker')}
          description={t('detail.createdAt', { date: formatDate(sticker.createdAt, 'PPp') })}
        />
        <StickerCollections stickerId={sticker.id} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  board: { flexGrow: 1, minHeight: 168 },
  sticker: { flex: 1, margin: '5%' },
  facts: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
