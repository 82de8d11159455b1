import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraBadge } from '@/components/CameraBadge';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import type { Camera } from '@/domain/records';

/** A flat picture of the camera, for a phone on which GL does not start. */
export function ModelUnavailable({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <CameraBadge camera={camera} width={176} />
      <Text variant="footnote" align="center" isInBar>
        {t('cameraModel.unavailable')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
});
