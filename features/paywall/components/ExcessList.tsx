import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import type { LimitViolation } from '@/domain/limits';

/** Lists what a library must lose to be within the free limits. */
export function ExcessList({
  violation: { excessCameraCount, overfullCameras },
}: {
  violation: Extract<LimitViolation, { kind: 'overLimit' }>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = overfullCameras.map(({ camera, excessStickerCount }) =>
    t('paywall.excess.stickers', { count: excessStickerCount, name: camera.name }),
  );
  if (excessCameraCount > 0) {
    steps.unshift(t('paywall.excess.cameras', { count: excessCameraCount }));
  }

  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <Icon name="minus-circle" size={16} />
          <Text variant="label" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: SPACING.sm,
    padding: 12,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepText: { flex: 1 },
}));
