import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';

/** The rounded surface at the bottom of a screen or sheet, clear of the home indicator. */
export function BottomPanel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return <View style={[styles.panel, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
