import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/theme';
import { mixColors } from '../utils/colors';

const TINT_STRENGTH = 0.3;
/** Graying the tint keeps a white or a black camera distinct from the background. */
const TINT_GRAYNESS = 0.25;
/** The tint's share at evenly spaced heights. It fades out where the screens have text. */
const TINT_PROFILE = [0, 0.25, 0.7, 1, 0.9, 0.45, 0.12, 0];

/** Fills its parent with the theme's background, tinted by the camera's body color. */
export function CameraBackdrop({ bodyColor }: { bodyColor: string }) {
  const { background } = useTheme().colors;
  const tint = mixColors(bodyColor, '#808080', TINT_GRAYNESS);
  const [first, second, ...rest] = TINT_PROFILE.map((share) =>
    mixColors(background, tint, share * TINT_STRENGTH),
  );
  return <LinearGradient colors={[first, second, ...rest]} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
