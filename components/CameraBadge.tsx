import { StyleSheet, View } from 'react-native';
import { RADIUS, SWATCH_COLORS } from '@/constants';
import type { Camera } from '@/domain/records';

/** A flat miniature of a camera in its colors. */
export function CameraBadge({ camera }: { camera: Camera }) {
  return (
    <View style={[styles.body, { backgroundColor: camera.bodyColor }]}>
      <View style={styles.topPlate} />
      <View style={[styles.lens, { borderColor: camera.accentColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    width: 44,
    height: 32,
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: 'rgba(128, 128, 128, 0.3)',
    borderRadius: RADIUS.sm,
  },
  topPlate: { alignSelf: 'stretch', height: 7, backgroundColor: SWATCH_COLORS.cream },
  lens: {
    width: 18,
    height: 18,
    marginTop: 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: SWATCH_COLORS.charcoal,
  },
});
