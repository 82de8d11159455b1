import { StyleSheet, View } from 'react-native';
import { RADIUS, SWATCH_COLORS } from '@/constants';
import type { Camera } from '@/domain/records';

/** A flat picture of a camera in its colors. */
export function CameraBadge({ camera, width = 44 }: { camera: Camera; width?: number }) {
  const { bodyColor, accentColor } = camera;
  return (
    <View style={[styles.body, { width, borderRadius: width / 6, backgroundColor: bodyColor }]}>
      <View style={styles.topPlate} />
      <View style={[styles.lens, { borderWidth: width / 14, borderColor: accentColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    aspectRatio: 11 / 8,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: 'rgba(128, 128, 128, 0.3)',
  },
  topPlate: { alignSelf: 'stretch', height: '23%', backgroundColor: SWATCH_COLORS.cream },
  lens: {
    width: '42%',
    aspectRatio: 1,
    marginBottom: '7%',
    borderRadius: RADIUS.pill,
    backgroundColor: SWATCH_COLORS.charcoal,
  },
});
