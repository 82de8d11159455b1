import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ToolButton } from '@/components/ToolButton';
import { MAX_CONTENT_WIDTH, SHADOWS, SPACING } from '@/constants';
import { useStartSticker } from '@/features/photo-source/hooks/useStartSticker';

export function ShelfActions({ cameraId }: { cameraId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSticker = useStartSticker();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ToolButton
        variant="surface"
        icon="grid"
        label={t('shelf.collection')}
        onPress={() => navigation.navigate('StickerGrid')}
        style={styles.tool}
      />
      <Button
        label={t('common.sticker')}
        aria-label={t('shelf.addSticker')}
        icon="plus"
        size="compact"
        onPress={() => startSticker()}
        style={styles.mainAction}
      />
      <ToolButton
        variant="surface"
        icon="sliders"
        label={t('shelf.customize')}
        onPress={() => navigation.navigate('Studio', { cameraId })}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  tool: { minWidth: 72 },
  mainAction: {
    flex: 1,
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    boxShadow: SHADOWS.raised,
  },
});
