import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { OverlayLayer, type OverlayProps } from './OverlayLayer';
import { Text } from './Text';

export function Dialog({ title, children, ...layerProps }: OverlayProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  return (
    <OverlayLayer progress={progress} {...layerProps}>
      <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
        <Animated.View role="dialog" aria-label={title} style={[styles.card, appearStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {title !== undefined && (
              <Text role="heading" variant="heading" align="center" style={styles.title}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  content: { padding: SPACING.lg },
  title: { marginBottom: SPACING.sm },
}));
