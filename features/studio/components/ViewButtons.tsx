import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants';
import type { Orbit } from '@/features/camera-model/utils/Orbit';

/** Do the job of the drag and of the pinch with a tap. */
export function ViewButtons({ orbit }: { orbit: Orbit }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="rotate-cw"
        label={t('studio.turn')}
        onPress={() => orbit.turnToAdjacentFace(1)}
      />
      <IconButton icon="maximize-2" label={t('studio.zoom')} onPress={() => orbit.toggleZoom()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
